import {useState} from 'react';
import {Buttons} from '../../../components/controls/Buttons';
import {Meter} from '../../../components/charts/Meter';
import {addAction, deleteAction} from '../../../components/controls/commonActions';
import {CheckField, DateField, FieldRow, NumberField, RecordForm, TextField} from '../../../components/form';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {useMayWrite} from '../../../hooks/useSession';
import {Milestone} from '../../../entities/Milestone';
import {cropEvents} from '../../../factories/projects/drafts';
import type {ProjectFile} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {RUNNING_STAGES} from '../../../rules/projects/stages';

export function Milestones({file}: {file: ProjectFile}) {
    const {project, milestones, today} = file;
    const timeline = [...cropEvents(file), ...milestones].sort((a, b) => a.dueDate.localeCompare(b.dueDate));
    const [editing, setEditing] = useState<{id?: string}>();
    const isRunning = RUNNING_STAGES.includes(project.stage);
    const mayEdit = useMayWrite(Milestone) && (isRunning || project.stage === 'idea');
    const close = () => setEditing(undefined);
    const milestoneRow = ({id, title, dueDate, progressPct, syncState}: Milestone) => (
        <Row
            key={id}
            date={dueDate}
            title={title}
            subtitle={formatDate(dueDate)}
            value={progressPct < 100 ? `${progressPct}%` : undefined}
            status={
                progressPct === 100
                    ? {label: t('projects.milestones.done'), tone: 'good'}
                    : isRunning && dueDate < today && {label: t('projects.milestones.late'), tone: 'bad'}
            }
            syncState={syncState}
            onPress={mayEdit ? () => setEditing({id}) : undefined}>
            {progressPct > 0 && progressPct < 100 && (
                <Meter label={t('projects.milestones.progress')} fraction={progressPct / 100} />
            )}
        </Row>
    );

    return (
        <>
            <Section
                rows
                title={t('projects.milestones.title')}
                actions={[mayEdit && addAction(t('projects.milestones.add'), () => setEditing({}))]}
                emptyText={timeline.length === 0 && t('projects.milestones.none')}>
                {timeline.map((item, index) =>
                    'id' in item ? (
                        milestoneRow(item)
                    ) : (
                        <Row key={index} date={item.dueDate} title={item.title} subtitle={formatDate(item.dueDate)} />
                    ),
                )}
            </Section>
            {editing && (
                <RecordForm
                    entity={Milestone}
                    id={editing.id}
                    title={t('projects.milestones.milestone')}
                    initial={() => ({customerId: project.customerId, projectId: project.id, dueDate: today})}
                    onClose={close}>
                    <TextField name="title" label={t('projects.projectTitle')} />
                    <FieldRow>
                        <DateField name="dueDate" label={t('common.date')} />
                        <NumberField name="progressPct" label={t('projects.milestones.progress')} suffix="%" />
                    </FieldRow>
                    <CheckField name="isInspection" label={t('projects.milestones.isInspection')} />
                    <Buttons quiet actions={[!!editing.id && deleteAction(Milestone, editing.id, close)]} />
                </RecordForm>
            )}
        </>
    );
}
