import {addAction} from '../../components/controls/commonActions';
import {useParamFilter} from '../../components/lists/useParamFilter';
import {sumOf} from '../../lib/lists';
import {EVERY_ROW} from '../../services/database';
import {useExport} from '../../components/exporting';
import {View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {EmptyState, type EmptyStateProps} from '../../components/lists/EmptyState';
import {FilterBar} from '../../components/lists/FilterBar';
import {SelectInput} from '../../components/form';
import {Loaded} from '../../components/page/Loaded';
import {ListHeading, PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {usePages, useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {Project} from '../../entities/Project';
import {ProjectTemplate} from '../../entities/ProjectTemplate';
import {optionsOf, t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {PROJECT_TYPES, STAGES} from '../../rules/projects/stages';
import {
    listProjects,
    pipelineChoices,
    type PipelineFilter,
    type ProjectCard,
    type StageTotal,
    stageTotals,
} from '../../services/projects/pipeline';
import {layout, useIsWide} from '../../styles/layout';
import {Board, describeTotal} from './parts/Board';
import {ProjectRow, stageStatus} from './parts/ProjectRow';

function StageList({totals, filter, empty}: {totals: StageTotal[]; filter: PipelineFilter; empty: EmptyStateProps}) {
    const chosen = totals.find(total => total.stage === filter.stage);
    const heading = chosen
        ? describeTotal(chosen)
        : `${t('common.total')}: ${formatMoney(
              sumOf(totals, total => total.budgetCents),
              0,
          )}`;
    return (
        <PagedList
            isFiltered
            pages={usePages(listProjects, filter)}
            empty={empty}
            header={<ListHeading>{heading}</ListHeading>}
            row={card => <ProjectRow card={card} />}
        />
    );
}

export default function List({agentId, season, ...params}: Routes['Projects/List']) {
    const {go, setParams} = useNavigator();
    const {role} = useSession().actor;
    const isWide = useIsWide();
    const filter = {
        agentId,
        season,
        type: PROJECT_TYPES.find(type => type === params.type),
        stage: STAGES.find(stage => stage === params.stage),
    };
    const reading = useRead(stageTotals, filter);
    const choices = useRead(pipelineChoices).data;
    const add = mayWrite(Project, role) && addAction(t('projects.add'), () => go('Projects/New'));
    const empty = {
        icon: 'clipboard-text-outline',
        title: t('projects.empty'),
        message: t('projects.emptyHint'),
        actions: [add],
    };
    const filterBy = useParamFilter();
    const [exportAction, exportDialog] = useExport<ProjectCard>(async () => ({
        name: t('projects.title'),
        rows: await listProjects(filter, EVERY_ROW),
        columns: [
            {title: t('common.customer'), value: card => card.customerName},
            {title: t('actions.name'), value: card => card.title},
            {title: t('common.season'), value: card => card.season},
            {title: t('projects.stage'), value: card => stageStatus(card).label},
            {title: t('projects.tabs.budget'), value: card => card.budgetCents, kind: 'money'},
        ],
    }));
    const menu = [
        exportAction,
        {label: t('projects.alerts.title'), icon: 'calendar-alert-outline', onPress: () => go('Projects/Deadlines')},
        {label: t('finance.lines.title'), icon: 'bank-outline', onPress: () => go('Projects/CreditLines')},
        mayWrite(ProjectTemplate, role) && {
            label: t('projects.templates.title'),
            icon: 'clipboard-list-outline',
            onPress: () => go('Projects/Templates'),
        },
    ];

    return (
        <Screen title={t('projects.title')} actions={[add]} menu={menu} body="fill">
            {choices?.seasons.length === 0 ? (
                <EmptyState {...empty} />
            ) : (
                <Loaded reading={reading}>
                    {totals => (
                        <>
                            <FilterBar>
                                <View style={layout.wrap}>
                                    {role !== 'agent' && (
                                        <SelectInput
                                            {...filterBy('agentId', agentId)}
                                            label={t('common.agent')}
                                            options={choices?.agents.map(({id, name}) => ({value: id, label: name}))}
                                        />
                                    )}
                                    <SelectInput
                                        {...filterBy('type', filter.type)}
                                        label={t('projects.type')}
                                        options={optionsOf('projects.types', PROJECT_TYPES)}
                                    />
                                    <SelectInput
                                        {...filterBy('season', season)}
                                        label={t('common.season')}
                                        options={choices?.seasons.map(value => ({value, label: value}))}
                                    />
                                </View>
                                {!isWide && (
                                    <Chips<string | undefined>
                                        scrolls
                                        label={t('projects.stage')}
                                        value={filter.stage}
                                        options={[
                                            {value: undefined, label: t('common.all')},
                                            ...totals.map(({stage, count}) => ({
                                                value: stage,
                                                label: `${t(`projects.stages.${stage}`)} ${count}`,
                                            })),
                                        ]}
                                        onPress={stage => setParams({stage})}
                                    />
                                )}
                            </FilterBar>
                            {isWide ? (
                                <Board totals={totals} filter={filter} />
                            ) : (
                                <StageList totals={totals} filter={filter} empty={empty} />
                            )}
                        </>
                    )}
                </Loaded>
            )}
            {exportDialog}
        </Screen>
    );
}
