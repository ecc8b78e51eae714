import {DataSource} from 'typeorm';
import type {Engine, SqlValue} from '../../device/database/engine';
import * as migrations from '../../migrations';

type Done = (result: unknown) => void;

/** Dresses an open engine as react-native-sqlite-storage, so that TypeORM's one driver serves every platform. */
function asSqliteStorage(engine: Engine) {
    const connection = {
        executeSql(sql: string, params: SqlValue[] | undefined, done: Done, fail: Done) {
            Promise.resolve()
                .then(() => engine.run(sql, params ?? []))
                .then(rows => done({rows: {length: rows.length, item: (index: number) => rows[index]}}), fail);
        },
    };
    return {openDatabase: (_options: unknown, done: Done) => done(connection)};
}

/** Runs the migrations that the database lacks, all or none. The engine stays the caller's to close. */
export async function migrate(engine: Engine): Promise<void> {
    const source = new DataSource({
        type: 'react-native',
        database: 'open',
        location: 'default',
        driver: asSqliteStorage(engine),
        migrations: Object.values(migrations),
    });
    await source.initialize();
    await source.runMigrations({transaction: 'all'});
}
