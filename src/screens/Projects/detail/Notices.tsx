import {Banner} from '../../../components/detail/Banner';
import {t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import {fillFromPlans} from '../../../services/projects/plans';
import type {TabProps} from './tab';

export function Notices({file, mayEdit}: TabProps) {
    const {go} = useNavigator();
    const {
        project,
        events: [lastEvent],
    } = file;
    const planIds = project.crops.filter(crop => crop.planMarks).map(crop => crop.key);
    const update = mayEdit && {label: t('projects.plans.update'), onPress: () => fillFromPlans(project.id, planIds)};
    return (
        <>
            {project.stage === 'submitted' && (
                <Banner>{t(`projects.waitingFor.${project.type}`, {version: project.version})}</Banner>
            )}
            {(lastEvent?.move === 'return' || lastEvent?.move === 'reject') && (
                <Banner tone="warning">{`${t(`projects.moved.${lastEvent.move}`)}: ${lastEvent.reason}`}</Banner>
            )}
            {project.stage === 'executing' && project.type === 'financing' && !file.contract?.signedOn && (
                <Banner tone="warning">{t('projects.unsigned')}</Banner>
            )}
            {file.changedSinceSubmitted.length > 0 && (
                <Banner tone="warning">
                    {t('projects.changedSinceSubmitted', {
                        version: project.version,
                        names: file.changedSinceSubmitted.join(', '),
                    })}
                </Banner>
            )}
            {file.planChanges.map(({name, aspects}, index) => (
                <Banner key={index} tone="warning" action={update}>
                    {t('projects.plans.changed', {
                        name,
                        aspects: aspects.map(aspect => t(`projects.plans.aspects.${aspect}`)).join(', '),
                    })}
                </Banner>
            ))}
            {file.financedTwice.map(({projectId, ...clash}, index) => (
                <Banner
                    key={index}
                    tone="warning"
                    action={{label: t('projects.openOther'), onPress: () => go('Projects/Detail', {id: projectId})}}>
                    {t('projects.financedTwice', clash)}
                </Banner>
            ))}
        </>
    );
}
