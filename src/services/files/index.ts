import {sha256} from '../../device/crypto/digest';
import {fileStore} from '../../device/files/fileStore';
import type {StoredFile} from '../../entities/core/fields';
import {assertFileSize, checkedMimeOf, MAX_ATTACHMENT_BYTES, type NamedBytes, safeFileName} from '../../rules/files';
import {forbid, Refusal, refuse} from '../../rules/refusal';
import {currentSession} from '../session';

/** Gets a file's bytes from the server, or null when it cannot. */
export type FileFetcher = (hash: string) => Promise<Uint8Array | null>;

let fetchMissing: FileFetcher | null = null;

/** Sync sets this while it is on, so that a file added on another device is downloaded when it is first opened. */
export function setFileFetcher(fetcher: FileFetcher | null): void {
    fetchMissing = fetcher;
}

/** Copies a photo or document into app storage, and returns what a record keeps of it. */
export async function storeFile({name, bytes}: NamedBytes): Promise<StoredFile> {
    const {store, isDemo} = currentSession();
    if (isDemo) {
        forbid('errors.demo');
    }
    assertFileSize(bytes.length, MAX_ATTACHMENT_BYTES, name);
    const mime = checkedMimeOf({name, bytes});
    const hash = await sha256(bytes);
    await fileStore.write(store.name, hash, bytes);
    return {hash, name: safeFileName(name), mime, size: bytes.length};
}

/** Downloads the file if it is not here yet, and returns the name of the store that holds it. */
async function bringHere(hash: string): Promise<string> {
    const {store, isDemo} = currentSession();
    if (!(await fileStore.has(store.name, hash))) {
        const bytes = (isDemo ? null : await fetchMissing?.(hash)) ?? refuse('files.notHere');
        if ((await sha256(bytes)) !== hash) {
            refuse('files.damaged');
        }
        await fileStore.write(store.name, hash, bytes);
    }
    return store.name;
}

/** Refuses when the file is not on this device and cannot be downloaded. */
export async function readFile({hash, name}: StoredFile): Promise<NamedBytes> {
    return {name, bytes: (await fileStore.read(await bringHere(hash), hash)) ?? refuse('files.notHere')};
}

export function bytesIfHere(file: StoredFile): Promise<Uint8Array | null> {
    return readFile(file).then(
        ({bytes}) => bytes,
        error => (error instanceof Refusal ? null : Promise.reject(error)),
    );
}

/** An address for an `Image`, to be released when it leaves the screen. */
export async function showFile(hash: string): Promise<{uri: string; release(): void}> {
    return fileStore.show(await bringHere(hash), hash);
}

/** Writes `sample.files`, each of which is named by its hash. */
export async function storeSampleFiles(storeName: string, files: NamedBytes[]): Promise<void> {
    for (const {name, bytes} of files) {
        await fileStore.write(storeName, name, bytes);
    }
}

export function deleteStoreFiles(storeName: string): Promise<void> {
    return fileStore.clear(storeName);
}
