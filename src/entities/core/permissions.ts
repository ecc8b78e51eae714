import {z} from 'zod';
import {forbid} from '../../rules/refusal';
import {actsAs, type Role} from '../../rules/roles';
import type {Change} from './check';
import type {AnyRecord, Entity} from './entity';

export function mayWrite(entity: Entity, role: Role): boolean {
    return actsAs(role, entity.writers);
}

export function mayChange(entity: Entity, role: Role, field: string): boolean {
    return actsAs(role, entity.guarded?.[field] ?? entity.writers);
}

/** Whether the role can move the status there in one step: what a screen asks before it shows a button. */
export function mayStep(entity: Entity, role: Role, from: string, to: string): boolean {
    return !!entity.steps?.moves.some(move => move.from === from && move.to === to && actsAs(role, move.roles));
}

/** An import of what another system has already decided. Steps, freezing and decisions do not apply to it. */
export function isImport({before, after}: Pick<Change<object>, 'before' | 'after'>): boolean {
    const [from, to] = [before, after].map(record => (record as AnyRecord | null)?.importedAt ?? null);
    return to !== null && to !== from;
}

/** Work done offline skips steps, so any status that the role can get to by its own moves is accepted. */
function mayReach(entity: Entity, role: Role, from: string, to: string): boolean {
    const reached = new Set([from]);
    for (const status of reached) {
        entity.steps?.moves
            .filter(move => move.from === status && actsAs(role, move.roles))
            .forEach(move => reached.add(move.to));
    }
    return reached.has(to);
}

function valueBefore(entity: Entity, before: AnyRecord | null, field: string): unknown {
    const schema = entity.fields[field];
    return before ? before[field] : schema instanceof z.ZodDefault ? schema.def.defaultValue : undefined;
}

/** Refuses a change of a field, a status or a frozen record that the actor's role does not allow. */
export function assertRoleMayMake(entity: Entity, {actor: {role}, before, after}: Change<AnyRecord>): void {
    const isChanged = (field: string) => {
        const previous = valueBefore(entity, before, field);
        return previous !== after[field] && JSON.stringify(previous) !== JSON.stringify(after[field]);
    };
    const isWriter = mayWrite(entity, role);
    const statusField = entity.steps?.field;

    if (isImport({before, after})) {
        return mayChange(entity, role, 'importedAt') ? undefined : forbid();
    }
    if (!isWriter && (!before || before.deleted !== after.deleted)) {
        forbid();
    }
    const restricted = Object.keys(isWriter ? entity.guarded ?? {} : entity.fields);
    for (const field of restricted) {
        if (field !== statusField && !mayChange(entity, role, field) && isChanged(field)) {
            forbid('errors.notAllowed', field);
        }
    }
    if (!isWriter && !restricted.some(isChanged)) {
        forbid();
    }
    if (statusField) {
        const from = valueBefore(entity, before, statusField) as string;
        if (!mayReach(entity, role, from, after[statusField] as string)) {
            forbid('errors.stepNotAllowed');
        }
    }
    const frozenField = before && entity.frozen?.(before).find(isChanged);
    if (frozenField) {
        forbid('errors.frozen', frozenField);
    }
}
