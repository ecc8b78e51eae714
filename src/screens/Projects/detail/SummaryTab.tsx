import {useMemo} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {Facts} from '../../../components/detail/Figures';
import {MapView} from '../../../components/map/MapView';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import {cropFacts} from '../../../factories/projects/cropSheet';
import {financedAreasTable} from '../../../factories/projects/landPages';
import {describeLiability} from '../../../factories/projects/parties';
import {cropLabel, orNotGiven, userIn} from '../../../factories/projects/projectFile';
import {areasOf} from '../../../factories/projects/tables';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {useIsWide} from '../../../styles/layout';
import {FigureGrid} from '../parts/FigureGrid';
import {Changes} from './Changes';
import {Findings, Gaps} from './Gaps';
import {History} from './History';
import {Parties} from './Parties';
import type {TabProps} from './tab';

export function SummaryTab({file, mayEdit}: TabProps) {
    const {project, properties, gaps, findings, versionChanges} = file;
    const isFinancing = project.type === 'financing';
    const adviser = userIn(file, project.agentId);
    const shapes = useMemo(
        () => areasOf(file).map(({name, boundary}, index) => ({id: String(index), label: name, boundary})),
        [file],
    );
    const isWide = useIsWide();

    return (
        <>
            {mayEdit && gaps.length + findings.length === 0 && <Banner tone="good">{t('projects.ready')}</Banner>}
            {mayEdit && gaps.length > 0 && (
                <Section rows title={t('projects.missing')}>
                    <Gaps file={file} />
                </Section>
            )}
            {(findings.length > 0 || (isFinancing && ['idea', 'submitted'].includes(project.stage))) && (
                <Section
                    rows
                    title={t('lender.desk.title')}
                    emptyText={findings.length === 0 && t('lender.desk.clear')}>
                    <Findings file={file} />
                </Section>
            )}
            {versionChanges && (
                <Section title={t('lender.changes.title', {version: project.version - 1})}>
                    <Changes changes={versionChanges} />
                </Section>
            )}
            <Section title={t('projects.technicalPlan')}>
                {!!project.technicalPlan && <Text variant="bodyMedium">{project.technicalPlan}</Text>}
                <Facts
                    facts={[
                        [
                            t('projects.adviser'),
                            joinDetails(adviser?.name, adviser?.registration, describeLiability(project)),
                        ],
                    ]}
                />
            </Section>
            {isFinancing && <Parties file={file} mayEdit={mayEdit} />}
            {project.asks.includes('cropSheets') &&
                project.crops.map(crop => (
                    <Section key={crop.key} title={cropLabel(file, crop)}>
                        <Facts facts={cropFacts(crop, file.cropSheets)} />
                    </Section>
                ))}
            {properties.length > 0 && (
                <Section title={t('projectPapers.land')}>
                    {shapes.length > 0 && <MapView label={t('projectPapers.land')} shapes={shapes} height={220} />}
                    {properties.map(({id, name, municipality, landRegistry, ruralRegistry}) => (
                        <Facts
                            key={id}
                            facts={[
                                [t('common.property'), joinDetails(name, municipality)],
                                [t('projectPapers.landRegistry'), orNotGiven(landRegistry)],
                                [t('projectPapers.ruralRegistry'), orNotGiven(ruralRegistry)],
                            ]}
                        />
                    ))}
                </Section>
            )}
            {file.financedAreas.some(area => area.part[0].length < area.drawnVertices) && (
                <Section rows title={t('lender.areas.title')}>
                    <FigureGrid table={financedAreasTable(file.financedAreas)} />
                </Section>
            )}
            {!isWide && <History file={file} />}
        </>
    );
}
