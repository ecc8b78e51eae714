export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** One open SQLite connection. */
export interface Engine {
    run(sql: string, params: SqlValue[]): Row[] | Promise<Row[]>;
    close(): void | Promise<void>;
}
