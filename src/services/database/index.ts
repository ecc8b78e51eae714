import DataLoader from 'dataloader';
import type {DraftOf, Entity, RecordOf} from '../../entities/core/entity';
import {byId, memoize} from '../../lib/lists';
import {transactOrAsk} from '../doubts';
import {currentSession} from '../session';
import {withConsequences} from './consequences';
import {createReader, type Reader} from './reader';
import {type Sql, sql} from './sql';
import {revert, type Undo} from './undo';
import {rehearseAs, type Transaction, writeAs} from './writer';

export {EVERY_ROW, type Page, paged, type Reader} from './reader';
export {allOf, contains, joinSql, rawSql, type Sql, sql} from './sql';
export type {Undo} from './undo';
export type {Transaction} from './writer';

/** Reads as the signed-in user. Inside `write`, read through the transaction instead. */
export const db: Reader = createReader(
    (text, params) => currentSession().store.run(text, params),
    () => currentSession().actor,
);

/** Counting a queue stops here, so that Home costs the same however long the queues are. */
export const COUNT_LIMIT = 100;

/** `source` is what follows FROM. */
export function countQueue(source: Sql): Promise<number> {
    return db.total(sql`SELECT count(*) FROM (SELECT 1 FROM ${source} LIMIT ${COUNT_LIMIT})`);
}

/** Writes as the signed-in user. */
export async function write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const {store, actor} = currentSession();
    return transactOrAsk(checked => writeAs(store, actor, checked), withConsequences(work));
}

/** Finds out what `write` would do, and keeps nothing. */
export async function rehearse<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const {store, actor} = currentSession();
    return rehearseAs(store, actor, withConsequences(work));
}

const loaderOf = memoize(
    (entity: Entity) =>
        new DataLoader(
            async (ids: readonly string[]) => {
                const found = byId(await db.find(entity, sql`id IN ${ids}`));
                return ids.map(id => found.get(id) ?? null);
            },
            // In a browser it would wait for a timer.
            {cache: false, batchScheduleFn: send => void Promise.resolve().then(send)},
        ),
);

/** Records that are asked for together, such as the products of a form's lines, share one query. */
export async function getRecord<E extends Entity>(entity: E, id: string | null | undefined) {
    return (id ? await loaderOf(entity).load(id) : null) as RecordOf<E> | null;
}

export function saveRecord<E extends Entity>(entity: E, draft: DraftOf<E>): Promise<RecordOf<E>> {
    return write(transaction => transaction.save(entity, draft));
}

export function updateRecord<E extends Entity>(entity: E, id: string, changes: Partial<DraftOf<E>>) {
    return write(transaction => transaction.update(entity, id, changes));
}

/** A write, and the way to put back exactly the fields that it changed: all of them, or none and a refusal that says why. */
export async function undoable<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const {result, changes} = await write(async transaction => ({
        result: await work(transaction),
        changes: transaction.changes,
    }));
    // The write's consequences are among its changes, so taking them back has none of its own.
    const undo: Undo = async () => {
        const {store, actor} = currentSession();
        return writeAs(store, actor, transaction => revert(transaction, changes));
    };
    return {result, changes, undo};
}

export async function writeWithUndo(work: (transaction: Transaction) => Promise<unknown>): Promise<Undo> {
    return (await undoable(work)).undo;
}

export function updateWithUndo<E extends Entity>(entity: E, id: string, changes: Partial<DraftOf<E>>): Promise<Undo> {
    return writeWithUndo(transaction => transaction.update(entity, id, changes));
}

export function removeRecord(entity: Entity, id: string): Promise<Undo> {
    return writeWithUndo(transaction => transaction.remove(entity, id));
}
