import {actsAs, FIELD_STAFF, type Role} from '../roles';

export const PROJECT_KINDS = ['cropCosts', 'investment', 'technical'] as const;
export type ProjectKind = (typeof PROJECT_KINDS)[number];

export const PROJECT_TYPES = ['financing', 'technical'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

export const STAGES = ['idea', 'submitted', 'approved', 'executing', 'closed'] as const;
export type Stage = (typeof STAGES)[number];
export const RUNNING_STAGES: Stage[] = ['approved', 'executing'];

export const OUTCOMES = ['completed', 'rejected', 'cancelled'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const PROJECT_STAFF: readonly Role[] = [...FIELD_STAFF, 'analyst'];

export interface Standing {
    type: ProjectType;
    stage: Stage;
    outcome: Outcome | null;
}

export const MOVE_NAMES = [
    'submit',
    'approve',
    'start',
    'complete',
    'return',
    'reject',
    'withdraw',
    'refusedByLender',
    'cancel',
] as const;
export type MoveName = (typeof MOVE_NAMES)[number];

interface Move {
    from: Stage[];
    to: Stage;
    outcome?: Outcome;
    by: 'approver' | 'field' | 'anyone';
    needsReason?: boolean;
    only?: ProjectType;
}

export const MOVES: Record<MoveName, Move> = {
    submit: {from: ['idea'], to: 'submitted', by: 'field'},
    approve: {from: ['submitted'], to: 'approved', by: 'approver'},
    start: {from: ['approved'], to: 'executing', by: 'field'},
    complete: {from: ['executing'], to: 'closed', outcome: 'completed', by: 'field'},
    return: {from: ['submitted'], to: 'idea', by: 'approver', needsReason: true},
    reject: {from: ['submitted'], to: 'closed', outcome: 'rejected', by: 'approver', needsReason: true},
    withdraw: {from: ['submitted'], to: 'idea', by: 'field', needsReason: true},
    refusedByLender: {
        from: ['approved'],
        to: 'closed',
        outcome: 'rejected',
        by: 'anyone',
        needsReason: true,
        only: 'financing',
    },
    cancel: {
        from: ['idea', 'approved', 'executing'],
        to: 'closed',
        outcome: 'cancelled',
        by: 'field',
        needsReason: true,
    },
};

export const typeOf = (kind: ProjectKind): ProjectType => (kind === 'technical' ? 'technical' : 'financing');

export const approverOf = (type: ProjectType): Role => (type === 'financing' ? 'analyst' : 'supervisor');

export function mayMake(name: MoveName, type: ProjectType, role: Role): boolean {
    const {by, only = type} = MOVES[name];
    return only === type && actsAs(role, {approver: [approverOf(type)], field: FIELD_STAFF, anyone: PROJECT_STAFF}[by]);
}

export function movesFor({type, stage}: Pick<Standing, 'type' | 'stage'>, role: Role): MoveName[] {
    return MOVE_NAMES.filter(name => MOVES[name].from.includes(stage) && mayMake(name, type, role));
}

/** Leaves out the moves that the lender's answer rules out. */
export function movesAfter(moves: MoveName[], contract: {answer: string; signedOn: string | null} | null): MoveName[] {
    const ruledOut = contract?.signedOn ? 'refusedByLender' : contract?.answer === 'refused' && 'start';
    return moves.filter(name => name !== ruledOut);
}

/** Work done offline skips steps, so the role's own moves may be chained. */
export function mayArrive(from: Stage, {type, stage, outcome}: Standing, role: Role): boolean {
    const reached = new Set([from]);
    const made: Move[] = [];
    for (const at of reached) {
        for (const name of movesFor({type, stage: at}, role)) {
            made.push(MOVES[name]);
            reached.add(MOVES[name].to);
        }
    }
    return made.some(move => move.to === stage && (move.outcome ?? null) === outcome);
}

export function isAbandoned({outcome}: Pick<Standing, 'outcome'>): boolean {
    return outcome === 'rejected' || outcome === 'cancelled';
}

export function hasBeenApproved({stage, outcome}: Pick<Standing, 'stage' | 'outcome'>): boolean {
    return RUNNING_STAGES.includes(stage) || outcome === 'completed';
}

/** Whether a project can have got to where it is by way of this move, made on that version. */
export function hasTakenEffect(name: MoveName, version: number, project: Standing & {version: number}): boolean {
    const {to, outcome} = MOVES[name];
    if (project.version !== version) {
        return project.version > version && (to === 'idea' || to === 'submitted');
    }
    if (to === 'idea') {
        return project.stage === 'idea' || project.outcome === 'cancelled';
    }
    return outcome
        ? project.outcome === outcome
        : to === 'submitted' || STAGES.indexOf(project.stage) >= STAGES.indexOf(to);
}
