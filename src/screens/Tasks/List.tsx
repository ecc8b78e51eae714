import {addAction} from '../../components/controls/commonActions';
import {EVERY_ROW} from '../../services/database';
import {useExport} from '../../components/exporting';
import {useState} from 'react';
import {View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {FilterBar} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {TaskForm} from '../../components/tasks/TaskForm';
import {TaskRow} from '../../components/tasks/TaskRow';
import {usePages} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {optionsOf, t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {daysBetween} from '../../rules/dates';
import {today} from '../../services/session/clock';
import {listTasks, type TaskItem} from '../../services/tasks/tasks';
import {layout} from '../../styles/layout';

function headingOf({dueDate}: TaskItem): string {
    const days = daysBetween(today(), dueDate);
    return t(
        days < 0 ? 'tasks.overdue' : days === 0 ? 'common.today' : days <= 7 ? 'tasks.nextSevenDays' : 'tasks.later',
    );
}

export default function List({show = 'open', whose = 'team'}: Routes['Tasks/List']) {
    const {go, setParams} = useNavigator();
    const {user} = useSession();
    const [form, setForm] = useState<{id?: string} | null>(null);
    const isAgent = user.role === 'agent';
    const done = show === 'done';
    const filter = {done, ownerId: !isAgent && whose === 'mine' ? user.id : undefined};
    const pages = usePages(listTasks, filter);
    const [exportAction, exportDialog] = useExport<TaskItem>(async () => ({
        name: t('tasks.title'),
        rows: await listTasks(filter, EVERY_ROW),
        columns: [
            {title: t('common.customer'), value: task => task.customerName},
            {title: t('tasks.text'), value: task => task.text},
            {title: t('tasks.dueDate'), value: task => task.dueDate, kind: 'date'},
        ],
    }));
    const add = addAction(t('tasks.new'), () => setForm({}));

    return (
        <Screen
            title={t('tasks.title')}
            body="fill"
            actions={[
                {label: t('tasks.reminders.title'), icon: 'bell-outline', onPress: () => go('Tasks/Reminders')},
                exportAction,
                add,
            ]}>
            <FilterBar>
                <View style={layout.wrap}>
                    <Chips
                        label={t('common.status')}
                        options={optionsOf('tasks.filters', ['open', 'done'])}
                        value={show}
                        onPress={next => setParams({show: next})}
                    />
                    {!isAgent && (
                        <Chips
                            label={t('common.agent')}
                            options={optionsOf('tasks.filters', ['team', 'mine'])}
                            value={whose}
                            onPress={next => setParams({whose: next})}
                        />
                    )}
                </View>
            </FilterBar>
            <PagedList
                pages={pages}
                sectionOf={done ? undefined : headingOf}
                empty={{
                    icon: 'check-all',
                    title: t(done ? 'tasks.noneDone' : 'tasks.noneOpen'),
                    message: t('tasks.emptyHint'),
                    actions: [add],
                }}
                row={task => (
                    <TaskRow
                        task={task}
                        subtitle={task.customerName}
                        onEdit={() => setForm({id: task.id})}
                        actions={[
                            {
                                label: task.customerName,
                                icon: 'account-arrow-right-outline',
                                onPress: () => go('Customers/Detail', {id: task.customerId}),
                            },
                        ]}
                    />
                )}
            />
            {form && <TaskForm id={form.id} onClose={() => setForm(null)} />}
            {exportDialog}
        </Screen>
    );
}
