import type {Entity, RecordOf, Table} from '../../entities/core/entity';
import {refuse} from '../../rules/refusal';
import type {Actor} from '../../rules/roles';
import {decode} from './columns';
import {render, type Sql, sql} from './sql';
import type {Run} from './store';

export interface Page {
    limit: number;
    offset: number;
}

/** For an export. */
export const EVERY_ROW: Page = {limit: -1, offset: 0};

export const paged = ({limit, offset}: Page = EVERY_ROW): Sql => sql`LIMIT ${limit} OFFSET ${offset}`;

/** The one way to read. Every query carries the actor's scope. */
export interface Reader {
    /** Rows as SQLite gives them. */
    rows<Row>(query: Sql): Promise<Row[]>;
    /** The first column of each row. */
    column(query: Sql): Promise<string[]>;
    /** The first column of the first row, or 0: for counts and sums. */
    total(query: Sql): Promise<number>;
    /** Whether there is any row. `source` is what follows FROM. */
    exists(source: Sql): Promise<boolean>;
    /** Rows in which the table's own columns are decoded, beside any joined ones. */
    decoded<Row>(table: Table, query: Sql): Promise<Row[]>;
    /** Records that meet a condition, which may end in ORDER BY and LIMIT. */
    find<E extends Entity>(entity: E, condition?: Sql): Promise<RecordOf<E>[]>;
    get<E extends Entity>(entity: E, id: string | null | undefined): Promise<RecordOf<E> | null>;
    /** Like `get`, but a record that is missing or out of scope is a refusal. */
    require<E extends Entity>(entity: E, id: string): Promise<RecordOf<E>>;
}

export function createReader(run: Run, currentActor: () => Actor | null): Reader {
    const query = async (statement: Sql) => {
        const {text, params} = render(statement, currentActor());
        // Android's plugin picks how to run a statement by its first word.
        return run(text.trim(), params);
    };
    const reader: Reader = {
        rows: async <Row>(statement: Sql) => (await query(statement)) as Row[],
        column: async statement => (await query(statement)).map(row => Object.values(row)[0] as string),
        total: async statement => Number(Object.values((await query(statement))[0] ?? {})[0] ?? 0),
        exists: async source => (await query(sql`SELECT 1 FROM ${source} LIMIT 1`)).length > 0,
        decoded: async (table, statement) => decode(table, await query(statement)),
        find: (entity, condition = sql`1`) => reader.decoded(entity, sql`SELECT * FROM ${entity} WHERE ${condition}`),
        get: async (entity, id) => (id ? (await reader.find(entity, sql`id = ${id}`))[0] ?? null : null),
        require: async (entity, id) => (await reader.get(entity, id)) ?? refuse('errors.notFound'),
    };
    return reader;
}

/** With no actor nothing is out of scope: for signing in, sync and checks. */
export const unscopedReader = ({run}: {run: Run}) => createReader(run, () => null);
