import {TaskSection} from '../../components/tasks/TaskSection';
import {useRead} from '../../components/useRead';
import {t} from '../../locales';
import {listTasks} from '../../services/farm/tasks';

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
