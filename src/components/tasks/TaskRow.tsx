import {View} from 'react-native';
import {Task} from '../../entities/Task';
import {t} from '../../locales';
import {today} from '../../services/session/clock';
import {updateWithUndo} from '../../services/database';
import {layout} from '../../styles/layout';
import {type Actions, notifyWithUndo} from '../overlays/feedback';
import {Row} from '../lists/Row';
import {Status} from '../detail/Status';
import {useMayWrite} from '../../hooks/useSession';

interface Props {
    task: Task;
    subtitle?: string;
    actions?: Actions;
    onEdit(): void;
}

export function TaskRow({task: {id, text, dueDate, done, syncState}, subtitle, actions = [], onEdit}: Props) {
    const mayEdit = useMayWrite(Task);
    async function toggle() {
        notifyWithUndo(t(done ? 'tasks.reopened' : 'tasks.finished'), await updateWithUndo(Task, id, {done: !done}));
    }
    const tick = {
        label: t(done ? 'tasks.reopen' : 'tasks.finish', {text}),
        icon: done ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline',
        disabled: !mayEdit,
        onPress: toggle,
    };
    return (
        <Row
            date={dueDate}
            title={text}
            subtitle={subtitle}
            syncState={syncState}
            actions={[...actions, tick]}
            onPress={mayEdit ? onEdit : undefined}>
            {!done && dueDate < today() && (
                <View style={layout.wrap}>
                    <Status label={t('tasks.overdue')} tone="bad" />
                </View>
            )}
        </Row>
    );
}
