export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface Engine {
    run(sql: string, params: SqlValue[]): Row[] | Promise<Row[]>;
    close(): void | Promise<void>;
}

/** For a new database on a notebook. Larger pages speed up totals, but too few would fit the cache for an agent's day. */
export const LARGE_PAGES = 'PRAGMA page_size = 16384';
