import SQLite from 'react-native-sqlite-storage';

export const sqliteDriver: unknown = SQLite;

export function deleteDatabase(name: string): Promise<void> {
    // The library reports a file that is already gone as an error.
    return new Promise(done => SQLite.deleteDatabase({name, location: 'default'}, done, () => done()));
}

/** A phone runs one copy of the app, so it never has to wait. */
export async function claimDatabases(_onWait: () => void): Promise<void> {}
