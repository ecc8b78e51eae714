import {z} from 'zod';
import {MOVE_NAMES, MOVES, PROJECT_STAFF} from '../rules/projects/stages';
import {defineEntity, type RecordOf} from './core/entity';
import {cents, instant, optional, ref, text} from './core/fields';
import {projectContent} from './Project';

const fields = {
    customerId: ref('customer'),
    projectId: ref('project'),
    move: z.enum(MOVE_NAMES),
    userId: ref('user'),
    at: instant(),
    reason: text(1000),
    /** The version that was moved, and its amounts. */
    version: z.int().min(0),
    budgetCents: cents(),
    financedCents: cents(),
    /** What a submission held, to compare the next one with. */
    content: optional(projectContent),
};

/** One line of a project's history. It never changes. */
export const ProjectEvent = defineEntity({
    name: 'projectEvent',
    scope: 'customer',
    fields,
    indexes: [['projectId'], ['customerId']],
    writers: PROJECT_STAFF,
    frozen: () => [...(Object.keys(fields) as (keyof typeof fields)[]), 'deleted'],
    validate: ({move, reason}) => [!!MOVES[move].needsReason && !reason && {path: 'reason', key: 'errors.required'}],
});
export type ProjectEvent = RecordOf<typeof ProjectEvent>;
