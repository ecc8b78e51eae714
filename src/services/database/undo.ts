import {type AnyRecord, customerIdOf, type Entity} from '../../entities/core/entity';
import {referencesOf} from '../../entities/core/references';
import {ENTITIES} from '../../entities/registry';
import {differingFields} from '../../entities/core/edits';
import {PARENTS_FIRST} from '../../entities/sync/records';
import {inChunks} from '../../lib/chunks';
import {refuse} from '../../rules/refusal';
import {storedCopies} from './changes';
import type {Reader} from './reader';
import {allOf, rawSql, sql} from './sql';
import type {Transaction} from './writer';

export type Undo = () => Promise<void>;

type Change = Transaction['changes'][number];

/** The last first. Deleted parents return before their children, or the server takes a child for someone's new work. */
function inUndoOrder(changes: Change[]): Change[] {
    const lastFirst = [...changes].reverse();
    const deletions = changes
        .filter(({after}) => after.deleted)
        .sort((a, b) => PARENTS_FIRST.indexOf(b.entity) - PARENTS_FIRST.indexOf(a.entity));
    return lastFirst.map(change => (change.after.deleted ? (deletions.pop() as Change) : change));
}

/** The changes to take back, in batches of one entity that hold no record twice. */
function batchesOf(changes: Change[]) {
    const batches: {entity: Entity; byRecord: Map<string, Change>}[] = [];
    for (const change of inUndoOrder(changes)) {
        const last = batches[batches.length - 1];
        if (last?.entity === change.entity && !last.byRecord.has(change.after.id)) {
            last.byRecord.set(change.after.id, change);
        } else {
            batches.push({entity: change.entity, byRecord: new Map([[change.after.id, change]])});
        }
    }
    return batches;
}

/** Values are compared, not stamps, since sync restamps a record that nobody has changed. */
function reverted(entity: Entity, {before, after}: Change, current: AnyRecord): AnyRecord[] {
    const wanted = before ?? {...after, deleted: true};
    const changed = differingFields(entity, wanted, after);
    const draft = {...current, ...Object.fromEntries(changed.map(field => [field, wanted[field]]))};
    if (differingFields(entity, draft, current).length === 0) {
        return [];
    }
    // An edit of another field stays, unless it moved the record to another status.
    const blocks = (field: string) => !before || [...changed, 'deleted', entity.steps?.field].includes(field);
    return differingFields(entity, after, current).some(blocks) ? refuse('errors.undo.changed') : [draft];
}

async function assertNothingBuiltOn(reader: Reader, entity: Entity, created: AnyRecord[]): Promise<void> {
    for (const chunk of inChunks(created)) {
        for (const child of ENTITIES) {
            for (const {field} of referencesOf(child).filter(({parent}) => parent === entity.name)) {
                const sharesCustomer = entity.scope === 'customer' && child.scope === 'customer';
                const condition = allOf(
                    sharesCustomer && sql`customerId IN ${chunk.map(record => customerIdOf(entity, record))}`,
                    sql`${rawSql(field)} IN ${chunk.map(record => record.id)}`,
                );
                if (await reader.exists(sql`${child} WHERE ${condition}`)) {
                    refuse('errors.undo.builtOn');
                }
            }
        }
    }
}

/** Takes back what an earlier transaction saved, with the checks of any other write. */
export async function revert(transaction: Transaction, saved: Change[]): Promise<void> {
    for (const {entity, byRecord} of batchesOf(saved)) {
        const changes = [...byRecord.values()];
        const current = await storedCopies(transaction, entity, [...byRecord.keys()]);
        const drafts = changes.flatMap(change =>
            reverted(entity, change, (current.get(change.after.id) as AnyRecord) ?? refuse('errors.notFound')),
        );
        const created = changes.flatMap(({before, after}) => (before && !before.deleted ? [] : [after]));
        await assertNothingBuiltOn(transaction, entity, created);
        await transaction.saveMany(entity, drafts);
    }
}
