import {useState} from 'react';
import {RowsIfAny} from '../../components/detail/Section';
import {TaskForm} from '../../components/tasks/TaskForm';
import {TaskRow} from '../../components/tasks/TaskRow';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {countTasks, listTasks} from '../../services/tasks/tasks';
import {PermissionBanner} from './Reminders';

const SHOWN = {limit: 3, offset: 0};

export default function HomeCard() {
    const {go} = useNavigator();
    const [editing, setEditing] = useState<string>();
    const due = {done: false, ownerId: useSession().user.id, dueBy: today()};
    const tasks = useRead(listTasks, due, SHOWN).data ?? [];
    const count = useRead(countTasks, due).data ?? 0;
    return (
        <>
            <RowsIfAny
                title={t('tasks.reminders.tasksDue', {count})}
                actions={[{label: t('common.seeAll'), onPress: () => go('Tasks/List', {whose: 'mine'})}]}>
                {tasks.map(task => (
                    <TaskRow
                        key={task.id}
                        task={task}
                        subtitle={task.customerName}
                        onEdit={() => setEditing(task.id)}
                    />
                ))}
            </RowsIfAny>
            <PermissionBanner />
            {!!editing && <TaskForm id={editing} onClose={() => setEditing(undefined)} />}
        </>
    );
}
