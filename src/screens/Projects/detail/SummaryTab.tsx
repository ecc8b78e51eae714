import {useMemo} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {Facts} from '../../../components/detail/Figures';
import {MapView} from '../../../components/map/MapView';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import {userIn} from '../../../factories/projects/projectFile';
import {areasOf} from '../../../factories/projects/tables';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {useIsWide} from '../../../styles/layout';
import {Gaps} from './Gaps';
import {History} from './History';
import type {TabProps} from './tab';

export function SummaryTab({file, mayEdit}: TabProps) {
    const {project, properties, gaps} = file;
    const adviser = userIn(file, project.agentId);
    const shapes = useMemo(
        () => areasOf(file).map(({name, boundary}, index) => ({id: String(index), label: name, boundary})),
        [file],
    );
    const isWide = useIsWide();
    const notGiven = t('projectPapers.notGiven');

    return (
        <>
            {mayEdit && gaps.length === 0 && <Banner tone="good">{t('projects.ready')}</Banner>}
            {mayEdit && gaps.length > 0 && (
                <Section rows title={t('projects.missing')}>
                    <Gaps file={file} />
                </Section>
            )}
            <Section title={t('projects.technicalPlan')}>
                {!!project.technicalPlan && <Text variant="bodyMedium">{project.technicalPlan}</Text>}
                <Facts
                    facts={[
                        [t('projects.adviser'), joinDetails(adviser?.name, adviser?.registration)],
                        project.type === 'financing' && [t('projects.guarantees'), project.guarantees || notGiven],
                    ]}
                />
            </Section>
            {properties.length > 0 && (
                <Section title={t('projectPapers.land')}>
                    {shapes.length > 0 && <MapView label={t('projectPapers.land')} shapes={shapes} height={220} />}
                    {properties.map(({id, name, municipality, landRegistry, ruralRegistry}) => (
                        <Facts
                            key={id}
                            facts={[
                                [t('common.property'), joinDetails(name, municipality)],
                                [t('projectPapers.landRegistry'), landRegistry || notGiven],
                                [t('projectPapers.ruralRegistry'), ruralRegistry || notGiven],
                            ]}
                        />
                    ))}
                </Section>
            )}
            {!isWide && <History file={file} />}
        </>
    );
}
