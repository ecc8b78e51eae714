export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

export interface Engine {
    run(sql: string, params: SqlValue[]): Row[] | Promise<Row[]>;
    close(): unknown;
}

type Fail = (error: unknown) => void;

/** Dresses an engine as react-native-sqlite-storage, so that TypeORM's one driver serves every platform. */
export function asSqliteStorage(open: (name: string) => Promise<Engine>) {
    const connectionOf = (engine: Engine) => ({
        executeSql(sql: string, params: SqlValue[] | undefined, done: (result: unknown) => void, fail: Fail) {
            Promise.resolve()
                .then(() => engine.run(sql, params ?? []))
                .then(rows => done({rows: {length: rows.length, item: (index: number) => rows[index]}}), fail);
        },
        close(done: () => void, fail: Fail) {
            Promise.resolve(engine.close()).then(done, fail);
        },
    });
    return {
        openDatabase({name}: {name: string}, done: (connection: unknown) => void, fail: Fail) {
            open(name).then(engine => done(connectionOf(engine)), fail);
        },
    };
}
