import SQLite from 'react-native-sqlite-storage';
import {withPlainNames} from './columnNames';
import type {Engine, Row, SqlValue} from './engine';

/** Outside a transaction the library answers with the result alone, which its published types do not say. */
type Execute = (
    sql: string,
    params: SqlValue[],
    done: (result: {rows: {raw(): Row[]}}) => void,
    fail: (error: {message: string}) => void,
) => void;

export async function openDatabase(name: string, _isThrowaway = false): Promise<Engine> {
    const database = await new Promise<SQLite.SQLiteDatabase>((opened, failed) => {
        const opening: SQLite.SQLiteDatabase = SQLite.openDatabase(
            {name, location: 'default'},
            () => opened(opening),
            failed,
        );
    });
    const execute = database.executeSql.bind(database) as unknown as Execute;
    return {
        run: (sql, params) =>
            new Promise((done, fail) =>
                execute(
                    sql,
                    params,
                    ({rows}) => done(withPlainNames(rows.raw())),
                    ({message}) => fail(new Error(message)),
                ),
            ),
        close: () => new Promise((done, fail) => database.close(done, fail)),
    };
}

export function deleteDatabase(name: string): Promise<void> {
    // The library reports a file that is already gone as an error.
    return new Promise(done => SQLite.deleteDatabase({name, location: 'default'}, done, () => done()));
}

/** A phone runs one copy of the app, so it never has to wait. */
export async function claimDatabases(_onWait: () => void): Promise<void> {}
