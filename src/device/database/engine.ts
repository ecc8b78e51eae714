export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface Engine {
    run(sql: string, params: SqlValue[]): Row[] | Promise<Row[]>;
    close(): void | Promise<void>;
}

/** For a new database on a notebook, where a read costs about the same whatever its size. */
export const LARGE_PAGES = 'PRAGMA page_size = 32768';
