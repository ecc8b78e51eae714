import {useState} from 'react';
import {Task} from '../../entities/Task';
import {addAction} from '../controls/commonActions';
import {Section} from '../detail/Section';
import {useMayWrite} from '../../hooks/useSession';
import {TaskForm, type TaskSubject} from './TaskForm';
import {TaskRow} from './TaskRow';

interface Props {
    title: string;
    emptyText: string;
    addLabel: string;
    tasks: Task[];
    /** What a task added here is about. */
    about: TaskSubject;
}

export function TaskSection({title, emptyText, addLabel, tasks, about}: Props) {
    const [form, setForm] = useState<{id?: string} | null>(null);
    const mayAdd = useMayWrite(Task);
    return (
        <>
            <Section
                rows
                title={title}
                emptyText={tasks.length === 0 && emptyText}
                actions={[mayAdd && addAction(addLabel, () => setForm({}))]}>
                {tasks.map(task => (
                    <TaskRow key={task.id} task={task} onEdit={() => setForm({id: task.id})} />
                ))}
            </Section>
            {form && <TaskForm id={form.id} about={about} onClose={() => setForm(null)} />}
        </>
    );
}
