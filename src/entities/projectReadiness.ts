import {lineProblems} from '../rules/finance/creditLine';
import {isUsable, matchChecklist} from '../rules/projects/checklist';
import type {Problem} from '../rules/refusal';
import type {CalendarDate} from '../rules/dates';
import type {FieldsOf} from './core/entity';
import type {CreditLine} from './CreditLine';
import type {Project} from './Project';
import type {ProjectDocument} from './ProjectDocument';

type Fields = FieldsOf<typeof Project>;

const given = (problems: (Problem | false)[]) => problems.filter(problem => problem !== false);

/** Sources that do not add up, and terms beyond their credit line. */
export function financingProblems(project: Fields, lines: CreditLine[]): Problem[] {
    const {ownCents, financedCents, budgetCents} = project;
    const beyondLines = (['loan', 'alternative'] as const).flatMap((at): Problem[] => {
        const terms = project[at];
        if (!terms?.creditLineId) {
            return [];
        }
        const line = lines.find(({id, kind}) => id === terms.creditLineId && kind === project.kind);
        return line
            ? lineProblems(line, terms, project, at)
            : [{path: `${at}.creditLineId`, key: 'finance.errors.wrongLine'}];
    });
    return given([
        project.type === 'financing' &&
            ownCents + financedCents !== budgetCents && {
                path: 'ownCents',
                key: 'projects.errors.sourcesDiffer',
                params: {sumCents: ownCents + financedCents, budgetCents},
            },
        ...beyondLines,
    ]);
}

/** What the project's own fields lack before it can be submitted. */
export function contentGaps(project: Fields, lines: CreditLine[]): Problem[] {
    const isFinancing = project.type === 'financing';
    return given([
        project.budgetCents === 0 && {path: 'lines', key: 'projects.gaps.budget'},
        project.kind === 'cropCosts' && project.crops.length === 0 && {path: 'crops', key: 'projects.gaps.crops'},
        !isFinancing && !project.technicalPlan && {path: 'technicalPlan', key: 'projects.gaps.technicalPlan'},
        ...(isFinancing && (!project.loan || project.financedCents === 0)
            ? [{path: 'loan', key: 'projects.gaps.loan' as const}]
            : financingProblems({...project, alternative: null}, lines)),
    ]);
}

export function documentGaps(project: Project, documents: ProjectDocument[], today: CalendarDate): Problem[] {
    return matchChecklist(project, documents, today)
        .filter(({item, state}) => item.required && !isUsable(state))
        .map(({item, state}) => ({
            path: 'checklist',
            key: state === 'expired' ? 'projects.gaps.expired' : 'projects.gaps.document',
            params: {name: item.name},
        }));
}
