import {TaskSection} from '../../components/tasks/TaskSection';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {listTasks} from '../../services/tasks/tasks';

export default function CustomerTasks({customerId}: {customerId: string}) {
    const tasks = useRead(listTasks, {customerId, done: false}).data;
    return (
        !!tasks && (
            <TaskSection
                title={t('tasks.openTasks')}
                emptyText={t('tasks.noneOpen')}
                addLabel={t('tasks.new')}
                tasks={tasks}
                about={{customerId}}
            />
        )
    );
}
