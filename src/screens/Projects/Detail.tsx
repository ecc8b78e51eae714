import {useState} from 'react';
import {Chips} from '../../components/controls/Chips';
import {deleteAction, editAction, useOpenCustomer} from '../../components/controls/commonActions';
import type {Action} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {Project} from '../../entities/Project';
import {formatCover, verdictOf} from '../../factories/projects/facts';
import {optionsOf, t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {type MoveName, MOVES, movesAfter, movesFor} from '../../rules/projects/stages';
import {startNextSeason} from '../../services/projects/nextSeason';
import {loadProject, type ProjectView} from '../../services/projects/projectFile';
import {useIsWide} from '../../styles/layout';
import {BudgetTab} from './detail/BudgetTab';
import {DocumentsTab} from './detail/DocumentsTab';
import {usePapers} from './detail/usePapers';
import {FinancingTab} from './detail/FinancingTab';
import {FollowUpTab} from './detail/FollowUpTab';
import {History} from './detail/History';
import {MoveSheet} from './detail/MoveSheet';
import {Notices} from './detail/Notices';
import {SummaryTab} from './detail/SummaryTab';
import {Panes} from './parts/Panes';
import {stageStatus} from './parts/ProjectRow';
import {VERDICT_TONES} from './parts/Results';

const TABS = {
    summary: SummaryTab,
    budget: BudgetTab,
    financing: FinancingTab,
    documents: DocumentsTab,
    followUp: FollowUpTab,
};
type Tab = keyof typeof TABS;

const IN_MENU: MoveName[] = ['withdraw', 'refusedByLender', 'cancel'];

function Page({file, tab}: {file: ProjectView; tab?: string}) {
    const {go, back, setParams} = useNavigator();
    const {role} = useSession().actor;
    const isWide = useIsWide();
    const [move, setMove] = useState<MoveName>();
    const [openExport, exporting] = usePapers(file);
    const {project, customer, capacity} = file;
    const openCustomer = useOpenCustomer(customer.id, customer.name);
    const mayEdit = project.stage === 'idea' && mayWrite(Project, role);
    const tabs = (Object.keys(TABS) as Tab[]).filter(name => name !== 'financing' || project.type === 'financing');
    const shown = tabs.find(name => name === tab) ?? 'summary';
    const Content = TABS[shown];
    const moves = movesAfter(movesFor(project, role), file.contract);
    const isInMenu = (name: MoveName) =>
        IN_MENU.includes(name) && !(name === 'refusedByLender' && file.contract?.answer === 'refused');
    const actionFor = (name: MoveName): Action => ({
        label: t(`projects.moves.${name}`),
        destructive: !!MOVES[name].outcome && name !== 'complete',
        onPress: () => setMove(name),
    });

    return (
        <Screen
            title={t('projects.project')}
            subtitle={customer.name}
            body="wide"
            actions={[mayEdit && editAction(t('common.edit'), () => go('Projects/Form', {id: project.id}))]}
            menu={[
                openCustomer,
                project.kind !== 'investment' &&
                    mayWrite(Project, role) && {
                        label: t('projects.nextSeason'),
                        icon: 'calendar-plus-outline',
                        onPress: async () => go('Projects/Detail', {id: (await startNextSeason(project.id)).id}),
                    },
                ...moves
                    .filter(isInMenu)
                    .map(name => ({...actionFor(name), icon: name === 'withdraw' ? 'undo' : 'cancel'})),
                mayEdit && project.version === 0 && deleteAction(Project, project.id, back),
            ]}>
            <Panes
                first={
                    <>
                        <Summary
                            title={project.title}
                            subtitle={joinDetails(
                                t(`projects.kinds.${project.kind}`),
                                project.season,
                                project.stage !== 'idea' &&
                                    project.version > 0 &&
                                    t('projects.version', {version: project.version}),
                            )}
                            statuses={[stageStatus(project)]}
                            syncState={project.syncState}
                            figures={[
                                {
                                    label: t('projects.budget.title'),
                                    value: formatMoney(project.budgetCents),
                                    note: capacity
                                        ? `${t('finance.financed')}: ${formatMoney(project.financedCents, 0)}`
                                        : undefined,
                                },

                                capacity && {
                                    label: t('finance.worstCover'),
                                    value: formatCover(capacity.worst),
                                    tone: VERDICT_TONES[verdictOf(capacity)],
                                },
                            ]}
                            actions={[
                                ...moves.filter(name => !isInMenu(name)).map(actionFor),
                                {label: t('projectPapers.dossier'), icon: 'file-export-outline', onPress: openExport},
                            ]}
                        />
                        <Notices file={file} mayEdit={mayEdit} />
                        {isWide && <History file={file} />}
                    </>
                }
                second={
                    <>
                        <Chips
                            label={t('projects.project')}
                            value={shown}
                            options={optionsOf('projects.tabs', tabs)}
                            onPress={name => setParams({tab: name})}
                        />
                        <Content file={file} mayEdit={mayEdit} />
                    </>
                }
            />
            {move && <MoveSheet file={file} move={move} onClose={() => setMove(undefined)} />}
            {exporting}
        </Screen>
    );
}

export default function Detail({id, tab}: Routes['Projects/Detail']) {
    return (
        <Loaded reading={useRead(loadProject, id)} screenTitle={t('projects.project')}>
            {file => <Page file={file} tab={tab} />}
        </Loaded>
    );
}
