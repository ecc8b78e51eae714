import {useState} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {t} from '../../../locales';
import {PlansSheet} from './BudgetSheets';
import type {TabProps} from './tab';

export function Notices({file, mayEdit}: TabProps) {
    const [isUpdating, setIsUpdating] = useState(false);
    const {
        project,
        events: [lastEvent],
    } = file;
    const update = mayEdit && {label: t('projects.plans.update'), onPress: () => setIsUpdating(true)};
    return (
        <>
            {project.stage === 'submitted' && (
                <Banner>{t(`projects.waitingFor.${project.type}`, {version: project.version})}</Banner>
            )}
            {(lastEvent?.move === 'return' || lastEvent?.move === 'reject') && (
                <Banner tone="warning">{`${t(`projects.moved.${lastEvent.move}`)}: ${lastEvent.reason}`}</Banner>
            )}
            {project.stage === 'approved' && file.contract?.answer === 'refused' && (
                <Banner tone="warning">{t('projects.lenderRefused', {lender: file.contract.lender})}</Banner>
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
            {isUpdating && <PlansSheet file={file} onClose={() => setIsUpdating(false)} />}
        </>
    );
}
