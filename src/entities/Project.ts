import {z} from 'zod';
import {sumOf} from '../lib/lists';
import {lineCents} from '../rules/projects/budget';
import {OUTCOMES, PROJECT_KINDS, PROJECT_STAFF, PROJECT_TYPES, STAGES, typeOf} from '../rules/projects/stages';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {cents, id, instant, list, name, notes, optional, ref, season, text} from './core/fields';
import {dossierCopy, guarantor, lenderWants, liability, pledge} from './lenderParts';
import {
    budgetLine,
    checklistFields,
    household,
    investment,
    loanProblems,
    loanTerms,
    MAX_CHECKLIST_ITEMS,
    projectCrop,
    repeatedItems,
} from './projectParts';

/** What the approver decides on. Submitting freezes it. */
const content = {
    /** The adviser who signs it. */
    agentId: ref('user'),
    title: name(),
    kind: z.enum(PROJECT_KINDS),
    season: season(),
    /** Typed for an idea; the sum of the lines once any has a price. */
    budgetCents: cents().default(0),
    technicalPlan: notes(),
    ...lenderWants,
    liability: liability.prefault({}),
    /** In words, beside the listed guarantors and pledges. */
    guarantees: notes(),
    guarantors: list(guarantor, 10),
    pledges: list(pledge, 30),
    propertyIds: list(id(), 50),
    crops: list(projectCrop, 50),
    lines: list(budgetLine, 1000),
    ownCents: cents().default(0),
    financedCents: cents().default(0),
    loan: optional(loanTerms),
    /** A second option, for comparing. */
    alternative: optional(loanTerms),
    household: household.prefault({}),
    investment: investment.prefault({}),
    checklist: list(z.object({...checklistFields, documentId: optional(id())}), MAX_CHECKLIST_ITEMS),
    /** The customer and the SubmittedLand records, as they were when it was last submitted. */
    applicant: optional(z.object({name: name(), taxId: text(), phone: text()})),
    landIds: list(id(), 20_000),
    /** Likewise the borrower and the crop sheets. A version submitted without them prints in the first layout. */
    dossier: optional(dossierCopy),
};
export const projectContent = z.object({...content, agentId: id()});
export type ProjectContent = z.output<typeof projectContent>;
export const PROJECT_CONTENT = Object.keys(content) as (keyof typeof content)[];

/** Who may move it between stages depends on its type, so that rule is in checks/projects.ts. */
export const Project = defineEntity({
    name: 'project',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        ...content,
        type: z.enum(PROJECT_TYPES).default('financing'),
        stage: z.enum(STAGES).default('idea'),
        outcome: optional(z.enum(OUTCOMES)),
        stageSince: optional(instant()),
        /** Why it was last moved. */
        stageReason: text(1000),
        /** How many times it has been submitted. */
        version: z.int().min(0).default(0),
    },
    indexes: [
        ['customerId'],
        ['stage', 'stageSince', 'id', 'budgetCents', 'customerId', 'deleted'],
        ['stageSince', 'id'],
        ['season', 'deleted'],
        ['agentId', 'stage'],
    ],
    writers: FIELD_STAFF,
    together: [
        ['stage', 'outcome', 'stageSince', 'stageReason', 'version'],
        ['crops', 'lines', 'budgetCents'],
        ['ownCents', 'financedCents'],
    ],
    decisions: [
        {field: 'stage', on: PROJECT_CONTENT},
        {field: 'version', on: PROJECT_CONTENT},
    ],
    guarded: {stage: PROJECT_STAFF, outcome: PROJECT_STAFF, stageSince: PROJECT_STAFF, stageReason: PROJECT_STAFF},
    frozen: ({stage}) => {
        if (stage === 'closed') {
            return ['deleted', 'stage', 'outcome', 'stageSince', 'stageReason'];
        }
        return stage === 'idea' ? [] : ['deleted'];
    },
    derive: project => ({
        type: typeOf(project.kind),
        budgetCents: sumOf(project.lines, lineCents) || project.budgetCents,
        propertyIds: [...new Set([...project.propertyIds, ...project.crops.flatMap(crop => crop.propertyId ?? [])])],
        ...(project.kind === 'technical' && {ownCents: 0, financedCents: 0, loan: null, alternative: null}),
    }),
    validate: project => [
        ...loanProblems(project.loan, 'loan'),
        ...loanProblems(project.alternative, 'alternative'),
        ...repeatedItems(project.checklist),
        ...project.lines.map(
            ({cropKey}, index) =>
                cropKey !== null &&
                !project.crops.some(crop => crop.key === cropKey) && {
                    path: `lines.${index}.cropKey`,
                    key: 'errors.missingParent' as const,
                },
        ),
        !cents().safeParse(project.budgetCents).success && {path: 'lines', key: 'projects.errors.budgetTooLarge'},
        (project.stage === 'closed') !== (project.outcome !== null) && {path: 'outcome', key: 'errors.invalid'},
    ],
});
export type Project = RecordOf<typeof Project>;
