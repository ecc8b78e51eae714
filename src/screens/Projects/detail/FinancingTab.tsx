import {editAction} from '../../../components/controls/commonActions';
import {Banner} from '../../../components/detail/Banner';
import {Buttons} from '../../../components/controls/Buttons';
import {Facts} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import {Section} from '../../../components/detail/Section';
import {monthlyFlowTable, releasesTable} from '../../../factories/projects/budgetTables';
import {lineName, sourceFacts} from '../../../factories/projects/facts';
import type {FigureTable} from '../../../factories/projects/figureTable';
import {describeProblem, t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import {layout} from '../../../styles/layout';
import {FigureGrid} from '../parts/FigureGrid';
import {optionOf} from '../parts/options';
import {CapacityResults, LoanResults, ReturnResults, Schedule} from '../parts/Results';
import {LineFits} from './LineFits';
import {Proposals} from './Proposals';
import type {TabProps} from './tab';

function NotedTable({table, note}: {table: FigureTable; note: string}) {
    return (
        table.rows.length > 0 && (
            <Section rows title={table.title}>
                <FigureGrid table={table} inWholeUnits />
                <Hint small style={layout.padded}>
                    {note}
                </Hint>
            </Section>
        )
    );
}

export function FinancingTab({file, mayEdit}: TabProps) {
    const {go} = useNavigator();
    const {project, simulation, capacity, appraisal} = file;
    const {id, loan} = project;
    const line = file.creditLines.find(candidate => candidate.id === loan?.creditLineId);
    const editLoan = mayEdit && editAction(t('finance.setUp'), () => go('Projects/Financing', {id}));
    const editFigures = mayEdit && editAction(t('finance.editFigures'), () => go('Projects/Capacity', {id}));
    const problems = file.gaps.filter(gap => /Cents$|^loan\./.test(gap.path));

    return (
        <>
            {problems.map(problem => (
                <Banner key={problem.path} tone="warning" action={editLoan}>
                    {describeProblem(problem)}
                </Banner>
            ))}
            {loan && simulation ? (
                <>
                    <Section title={t('finance.sources')} actions={[editLoan]}>
                        <Facts facts={[...sourceFacts(project), line && [t('finance.creditLine'), lineName(line)]]} />
                    </Section>
                    <LoanResults
                        option={{terms: loan, simulation, capacity, appraisal}}
                        other={optionOf(project, project.alternative)}
                    />
                </>
            ) : (
                <Section title={t('finance.title')}>
                    <Hint>{t('finance.noLoan')}</Hint>
                    <Buttons actions={[editLoan]} />
                </Section>
            )}
            {['idea', 'submitted'].includes(project.stage) && <LineFits file={file} mayEdit={mayEdit} />}
            {capacity && <CapacityResults capacity={capacity} project={project} actions={[editFigures]} />}
            {project.kind === 'investment' && (
                <ReturnResults
                    appraisal={appraisal}
                    discountRatePct={project.investment.discountRatePct}
                    actions={[editFigures]}
                />
            )}
            <NotedTable table={releasesTable(file)} note={t('lender.flow.releasesNote')} />
            <NotedTable table={monthlyFlowTable(file)} note={t('lender.flow.monthlyNote')} />
            {loan && simulation && <Schedule terms={loan} rows={simulation.rows} />}
            {simulation && <Proposals file={file} />}
        </>
    );
}
