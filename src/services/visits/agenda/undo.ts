import type {DraftOf, Entity} from '../../../entities/core/entity';
import {sql, type Transaction, write} from '../../database';

export type Undo = () => Promise<void>;
export type SaveAll = <E extends Entity>(entity: E, drafts: DraftOf<E>[]) => Promise<{id: string}[]>;

/**
 * A write that can be taken back: what it saved through `saveAll` returns to how it was, and what it created is
 * deleted. A record that has changed again since, by a check-in say, is left alone.
 */
export async function writeWithUndo(
    work: (transaction: Transaction, saveAll: SaveAll) => Promise<unknown>,
): Promise<Undo> {
    const reversals: ((transaction: Transaction) => Promise<unknown>)[] = [];
    await write(transaction =>
        work(transaction, async (entity, drafts) => {
            const earlier = await transaction.find(entity, sql`id IN ${drafts.flatMap(draft => draft.id ?? [])}`);
            const saved = await transaction.saveMany(entity, drafts);
            reversals.unshift(async later => {
                const current = await later.find(entity, sql`id IN ${saved.map(record => record.id)}`);
                const untouched = current.filter(({id, updatedAt}) =>
                    saved.some(record => record.id === id && record.updatedAt === updatedAt),
                );
                const restored = untouched.map(
                    record => earlier.find(({id}) => id === record.id) ?? {...record, deleted: true},
                );
                await later.saveMany(entity, restored as DraftOf<typeof entity>[]);
            });
            return saved;
        }),
    );
    return () =>
        write(async transaction => {
            for (const reverse of reversals) {
                await reverse(transaction);
            }
        });
}
