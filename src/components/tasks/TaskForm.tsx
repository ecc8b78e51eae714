import {Task} from '../../entities/Task';
import {t} from '../../locales';
import {addDays} from '../../rules/dates';
import {today} from '../../services/session/clock';
import {Buttons} from '../controls/Buttons';
import {Chips} from '../controls/Chips';
import {CustomerField} from '../customers/CustomerField';
import {DateField, RecordForm, TextField, useField} from '../form';
import {removeWithUndo} from '../overlays/removeWithUndo';

const QUICK_DATES = {today: 0, tomorrow: 1, inAWeek: 7, inTwoWeeks: 14};

export type TaskSubject = Partial<Pick<Task, 'customerId' | 'visitId'>>;

function QuickDates() {
    const {value, onChange} = useField<string>('dueDate');
    const options = (Object.keys(QUICK_DATES) as (keyof typeof QUICK_DATES)[]).map(key => ({
        value: addDays(today(), QUICK_DATES[key]),
        label: t(`tasks.quick.${key}`),
    }));
    return <Chips label={t('tasks.quick.label')} options={options} value={value} onPress={onChange} />;
}

export function TaskForm({id, about = {}, onClose}: {id?: string; about?: TaskSubject; onClose(): void}) {
    const remove = (taskId: string) => removeWithUndo(Task, taskId, onClose);
    return (
        <RecordForm
            entity={Task}
            id={id}
            title={t(id ? 'tasks.edit' : 'tasks.new')}
            draftKey={`task/${id ?? JSON.stringify(about)}`}
            initial={() => ({...about, dueDate: addDays(today(), QUICK_DATES.inAWeek)})}
            onClose={onClose}>
            {!id && !about.customerId && <CustomerField />}
            <TextField name="text" label={t('tasks.text')} autoFocus={!id && !!about.customerId} />
            <DateField name="dueDate" label={t('tasks.dueDate')} />
            <QuickDates />
            {!!id && (
                <Buttons quiet actions={[{label: t('common.delete'), destructive: true, onPress: () => remove(id)}]} />
            )}
        </RecordForm>
    );
}
