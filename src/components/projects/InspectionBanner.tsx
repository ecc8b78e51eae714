import {Project} from '../../entities/Project';
import {hasTakenPlace, type Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {hasBeenApproved} from '../../rules/projects/stages';
import {Banner} from '../detail/Banner';
import {useRecord} from '../../hooks/useRead';

/** On a visit that is linked to a project: the way to the project and, once the visit has begun, to its report. */
export function InspectionBanner({visit}: {visit: Visit}) {
    const {go} = useNavigator();
    const {data: project} = useRecord(Project, visit.projectId);
    if (!project) {
        return null;
    }
    const action =
        hasBeenApproved(project) && hasTakenPlace(visit)
            ? {label: t('projects.inspections.report'), onPress: () => go('Projects/Inspection', {visitId: visit.id})}
            : {label: t('projects.project'), onPress: () => go('Projects/Detail', {id: project.id})};
    return <Banner action={action}>{t('projects.inspections.of', {title: project.title})}</Banner>;
}
