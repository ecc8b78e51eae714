// The last road network that was opened, kept among the device's files so that a start need not work it out again.
import {sha256} from '../../device/crypto/digest';
import {fileStore} from '../../device/files/fileStore';
import {MEGABYTE} from '../../rules/files';
import type {LatLng} from '../../rules/geo';
import {preference} from '../settings/preferences';

/** Hashing and storing copy what they are given, and a closure leaves most parts as they were. */
const PART_BYTES = 2 * MEGABYTE;

interface StoredNetwork {
    /** All that it depends on besides its closures and pieces. */
    terms: string;
    closures: LatLng[];
    /** Of its pieces, in their order. */
    hashes: string[];
    timed: Uint8Array;
}

const noteOf = (store: string) =>
    preference<Omit<StoredNetwork, 'timed'> & {size: number; parts: string[]}>(`road-network/${store}`);

/** `timed` must not change meanwhile. */
export async function storeNetwork(store: string, {timed, ...about}: StoredNetwork): Promise<void> {
    const partAt = (at: number) => timed.slice(at * PART_BYTES, (at + 1) * PART_BYTES);
    const parts: string[] = [];
    while (parts.length * PART_BYTES < timed.length) {
        parts.push(await sha256(partAt(parts.length)));
    }
    // In this order, an interruption leaves no file that the note does not name.
    for (const hash of (await noteOf(store).read())?.parts ?? []) {
        if (!parts.includes(hash)) {
            await fileStore.remove(store, hash);
        }
    }
    await noteOf(store).write({...about, size: timed.length, parts});
    for (const [at, hash] of parts.entries()) {
        await fileStore.write(store, hash, partAt(at));
    }
}

/** Null unless one was stored on these terms, and is whole. */
export async function readNetwork(store: string, terms: string): Promise<StoredNetwork | null> {
    const note = await noteOf(store).read();
    if (note?.terms !== terms) {
        return null;
    }
    const timed = new Uint8Array(note.size);
    for (const [at, hash] of note.parts.entries()) {
        const part = await fileStore.read(store, hash);
        if (!part || (await sha256(part)) !== hash) {
            // A phone does not write over a file that is there.
            await fileStore.remove(store, hash);
            return null;
        }
        timed.set(part, at * PART_BYTES);
    }
    return {...note, timed};
}
