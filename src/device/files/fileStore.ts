import {DocumentDirectoryPath, exists, mkdir, moveFile, readdir, stat} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import {appendBytes, createEmptyFile, readBytes, removePath, uriOfPath} from './disk';

/** Bytes kept under their SHA-256, in a folder for each database. */
export interface FileStore {
    has(store: string, hash: string): Promise<boolean>;
    hashes(store: string): Promise<string[]>;
    /** 0 for a file that is not here. */
    sizeOf(store: string, hash: string): Promise<number>;
    read(store: string, hash: string): Promise<Uint8Array | null>;
    write(store: string, hash: string, bytes: Uint8Array): Promise<void>;
    /** An address at which an `Image` can show a file that is there. */
    show(store: string, hash: string): Promise<{uri: string; release(): void}>;
    remove(store: string, hash: string): Promise<void>;
    clear(store: string): Promise<void>;
}

// Worked out on every start, because iOS moves the app's folder when it updates.
const folderOf = (store: string) => `${DocumentDirectoryPath}/files/${encodeURIComponent(store)}`;
// iOS's image loader adds ".png" to a path that has no extension.
const pathOf = (store: string, hash: string) => `${folderOf(store)}/${hash}.bin`;

const writing = new Mutex();

export const fileStore: FileStore = {
    has: (store, hash) => exists(pathOf(store, hash)),

    async hashes(store) {
        const names = (await exists(folderOf(store))) ? await readdir(folderOf(store)) : [];
        return names.flatMap(name => /^(.+)\.bin$/.exec(name)?.[1] ?? []);
    },

    sizeOf: async (store, hash) => ((await fileStore.has(store, hash)) ? (await stat(pathOf(store, hash))).size : 0),

    async read(store, hash) {
        const path = pathOf(store, hash);
        return (await exists(path)) ? readBytes(path, 0, (await stat(path)).size) : null;
    },

    write: (store, hash, bytes) =>
        writing.runExclusive(async () => {
            if (await fileStore.has(store, hash)) {
                return;
            }
            // A file gets its name only once it is whole.
            const partial = `${folderOf(store)}/partial`;
            await mkdir(folderOf(store), {NSURLIsExcludedFromBackupKey: true});
            await createEmptyFile(partial);
            await appendBytes(partial, bytes);
            await moveFile(partial, pathOf(store, hash));
        }),

    show: async (store, hash) => ({uri: uriOfPath(pathOf(store, hash)), release() {}}),

    remove: (store, hash) => writing.runExclusive(() => removePath(pathOf(store, hash))),

    clear: store => writing.runExclusive(() => removePath(folderOf(store))),
};
