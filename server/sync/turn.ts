import DataLoader from 'dataloader';
import {groupBy} from '../../src/lib/lists';
import {type Database, forAll, upsert} from '../database';
import type {OrganizationRow, Schema} from '../database/schema';

/**
 * One transaction under an organisation's lock. Several pushes may run in it side by side, and what they ask for at the
 * same moment goes in one statement.
 */
export class Turn {
    counter: number;
    private readonly loaders = new Map<string, DataLoader<unknown[], unknown>>();
    private readonly claims = new Map<string, object>();

    constructor(readonly tx: Database, readonly organization: OrganizationRow) {
        this.counter = organization.counter;
    }

    /** Ends the turn if two of its pushes turn out to bear on one record, as through a merged customer. */
    claim(push: object, ids: string[]): void {
        for (const id of ids) {
            if ((this.claims.get(id) ?? push) !== push) {
                throw new Error('These pushes cannot share a commit');
            }
            this.claims.set(id, push);
        }
    }

    /** Answers at once all who ask under this `name` at the same moment, each in her place. */
    gather<Item, Answer>(name: string, items: Item[], answer: (asks: readonly Item[][]) => Promise<Answer[]>) {
        const loader = (this.loaders.get(name) as DataLoader<Item[], Answer>) ?? new DataLoader(answer, {cache: false});
        this.loaders.set(name, loader);
        return loader.load(items);
    }

    /** The rows whose `column` has one of the values. Calls that share a `name` must give the same query. */
    async read<Row>(
        name: string,
        column: keyof Row,
        values: Iterable<string>,
        query: (chunk: string[]) => Promise<Row[]>,
    ) {
        return this.gather(name, [...new Set(values)], async asks => {
            const found = groupBy(await forAll(asks.flat(), query), row => row[column] as string);
            return asks.map(ask => ask.flatMap(value => found.get(value) ?? []));
        });
    }

    async write<Table extends keyof Schema>(table: Table, rows: Schema[Table][]): Promise<void> {
        await this.gather(`write ${table}`, rows, asks => upsert(this.tx, table, asks.flat()).then(() => [...asks]));
    }
}

/** Writing the organisation's row locks it, so its pushes take turns, across instances too. */
export function inTurn<Result>(db: Database, orgId: string, work: (turn: Turn) => Promise<Result>): Promise<Result> {
    return db.transaction().execute(async tx => {
        const row = tx.updateTable('organizations').where('id', '=', orgId);
        const locked = row.set(eb => ({counter: eb.ref('counter')})).returningAll();
        const turn = new Turn(tx, await locked.executeTakeFirstOrThrow());
        const result = await work(turn);
        await row.set({counter: turn.counter}).execute();
        return result;
    });
}
