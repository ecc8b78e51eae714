import {type AnyRecord, customerIdOf, type Entity} from '../../entities/core/entity';
import {referencesOf} from '../../entities/core/references';
import {ENTITIES} from '../../entities/registry';
import {differingFields} from '../../entities/core/edits';
import {inChunks} from '../../lib/chunks';
import {byId} from '../../lib/lists';
import {refuse} from '../../rules/refusal';
import type {Reader} from './reader';
import {allOf, rawSql, sql} from './sql';
import type {Transaction} from './writer';

export type Undo = () => Promise<void>;

/** What one save did. `before` is null for a record that it created. */
export interface Saved {
    entity: Entity;
    changes: {before: AnyRecord | null; after: AnyRecord}[];
}

/** Deleted records too, and those that the change took out of the user's scope. */
async function storedCopies(reader: Reader, entity: Entity, ids: string[]): Promise<Map<string, AnyRecord>> {
    const found: AnyRecord[][] = [];
    for (const chunk of inChunks(ids)) {
        found.push(await reader.decoded(entity, sql`SELECT * FROM "${rawSql(entity.name)}" WHERE id IN ${chunk}`));
    }
    return byId(found.flat());
}

/** The same transaction, noting each of its saves in `journal`. */
export function journalled(transaction: Transaction, journal: Saved[]): Transaction {
    async function noting<Result>(entity: Entity, drafts: {id?: string}[], save: () => Promise<Result>) {
        const ids = drafts.flatMap(draft => draft.id ?? []);
        const earlier = await storedCopies(transaction, entity, ids);
        const result = await save();
        const saved = [result].flat() as AnyRecord[];
        journal.push({entity, changes: saved.map(after => ({before: earlier.get(after.id) ?? null, after}))});
        return result;
    }
    const {save, saveMany, update, remove} = transaction;
    return {
        ...transaction,
        save: (entity, draft) => noting(entity, [draft], () => save(entity, draft)),
        saveMany: (entity, drafts, onRefused) => noting(entity, drafts, () => saveMany(entity, drafts, onRefused)),
        update: (entity, id, changes) => noting(entity, [{id}], () => update(entity, id, changes)),
        remove: (entity, id) => noting(entity, [{id}], () => remove(entity, id)),
    };
}

/** Values are compared, not stamps, since sync restamps a record that nobody has changed. */
function reverted(entity: Entity, {before, after}: Saved['changes'][number], current: AnyRecord): AnyRecord[] {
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
                if (await reader.total(sql`SELECT 1 FROM ${child} WHERE ${condition} LIMIT 1`)) {
                    refuse('errors.undo.builtOn');
                }
            }
        }
    }
}

/** Takes back every save of a journal, the last first, with the checks of any other write. */
export async function revert(transaction: Transaction, journal: Saved[]): Promise<void> {
    for (const {entity, changes} of [...journal].reverse()) {
        const ids = changes.map(({after}) => after.id);
        const current = await storedCopies(transaction, entity, ids);
        const drafts = changes.flatMap(change =>
            reverted(entity, change, current.get(change.after.id) ?? refuse('errors.notFound')),
        );
        const created = changes.flatMap(({before, after}) => (before && !before.deleted ? [] : [after]));
        await assertNothingBuiltOn(transaction, entity, created);
        await transaction.saveMany(entity, drafts.reverse());
    }
}
