import {useLongWork} from '../../../components/overlays/LongWork';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {useMayWrite} from '../../../hooks/useSession';
import {shareFile} from '../../../device/files/files';
import {Inspection} from '../../../entities/Inspection';
import type {Visit} from '../../../entities/Visit';
import type {ProjectFile} from '../../../factories/projects/projectFile';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {reportDueDate} from '../../../rules/projects/checklist';
import {RUNNING_STAGES} from '../../../rules/projects/stages';

export function Inspections({file: {project, visits, inspections, today}}: {file: ProjectFile}) {
    const {go} = useNavigator();
    const [run, progress] = useLongWork();
    const mayReport = useMayWrite(Inspection);
    const plan = () =>
        go('Visits/Form', {
            customerId: project.customerId,
            propertyId: project.propertyIds[0],
            projectId: project.id,
            purpose: t('projects.inspections.inspection'),
        });

    async function share(visitId: string) {
        const pdf = await run(t('projects.inspections.report'), async onProgress =>
            (await import('../../../services/projects/papers')).buildInspectionReport(visitId, onProgress),
        );
        return pdf && shareFile(pdf);
    }

    function row({id, date, purpose, status}: Visit) {
        const report = inspections.find(inspection => inspection.visitId === id);
        const dueDate = reportDueDate(date);
        const isMade = status !== 'planned';
        const mayEdit = isMade && mayReport && !(report && project.stage === 'closed');
        const openVisit = () => go('Visits/Detail', {id});
        return (
            <Row
                key={id}
                date={date}
                title={purpose || t('projects.inspections.inspection')}
                subtitle={
                    report
                        ? t(`projects.inspections.uses.${report.useOfFunds}`)
                        : isMade
                        ? t('projects.inspections.reportBy', {date: formatDate(dueDate)})
                        : t('visits.planning.status.planned')
                }
                status={isMade && !report && dueDate < today && {label: t('projects.milestones.late'), tone: 'bad'}}
                syncState={report?.syncState}
                actions={[
                    mayEdit && {
                        label: t('projects.inspections.openVisit'),
                        icon: 'map-marker-check-outline',
                        onPress: openVisit,
                    },
                    report && {
                        label: t('projects.inspections.reportPdf'),
                        icon: 'file-pdf-box',
                        onPress: () => share(id),
                    },
                ]}
                onPress={mayEdit ? () => go('Projects/Inspection', {visitId: id}) : openVisit}
            />
        );
    }

    return (
        <>
            <Section
                rows
                title={t('projects.inspections.title')}
                actions={[
                    mayReport &&
                        RUNNING_STAGES.includes(project.stage) && {
                            label: t('projects.inspections.plan'),
                            icon: 'calendar-plus-outline',
                            onPress: plan,
                        },
                ]}
                emptyText={visits.length === 0 && t('projects.inspections.none')}>
                {visits.map(row)}
            </Section>
            {progress}
        </>
    );
}
