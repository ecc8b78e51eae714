import {crc32} from '@exodus/bytes/crc.js';
import {Inflate, Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {type FileSource, MEGABYTE} from '../../rules/files';
import {refuse} from '../../rules/refusal';

// A zip without its 64-bit extension counts entries in 16 bits, and Android reads at 31-bit offsets.
export const MAX_ARCHIVE_BYTES = 2000 * MEGABYTE;
export const MAX_ENTRIES = 65_000;
const MAX_ENTRY_BYTES = 32 * MEGABYTE;

const END = {signature: 0x06054b50, length: 22, maxComment: 0xffff};
const [DIRECTORY_HEADER, LOCAL_HEADER] = [46, 30];
const INFLATE_STEP = 64 * 1024;

export interface ArchiveWriter {
    add(name: string, bytes: Uint8Array, how: 'compressed' | 'stored'): Promise<void>;
    finish(): Promise<void>;
}

/** Writes a zip an entry at a time, so that a season of photos never has to fit in memory. */
export function writeArchive(append: (bytes: Uint8Array) => Promise<void>): ArchiveWriter {
    const pending: Uint8Array[] = [];
    let [size, entries] = [0, 0];
    const zip = new Zip((error, piece) => {
        if (error) {
            throw error;
        }
        pending.push(piece);
    });
    async function flush() {
        for (const piece of pending.splice(0)) {
            size += piece.length;
            if (size > MAX_ARCHIVE_BYTES || entries > MAX_ENTRIES) {
                refuse('backup.tooLarge', '', {megabytes: MAX_ARCHIVE_BYTES / MEGABYTE, files: MAX_ENTRIES});
            }
            await append(piece);
        }
    }
    return {
        add(name, bytes, how) {
            const entry = how === 'compressed' ? new ZipDeflate(name, {level: 1}) : new ZipPassThrough(name);
            entries++;
            zip.add(entry);
            entry.push(bytes, true);
            return flush();
        },
        finish() {
            zip.end();
            return flush();
        },
    };
}

export const damaged = (): never => refuse('backup.damaged');

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Stops as soon as the output outgrows its stated size. */
function inflate(packed: Uint8Array, size: number): Uint8Array {
    const bytes = new Uint8Array(size);
    let filled = 0;
    const stream = new Inflate(piece => {
        bytes.set(piece, filled);
        filled += piece.length;
    });
    try {
        for (let at = 0; at < packed.length; at += INFLATE_STEP) {
            stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
        }
    } catch {
        damaged();
    }
    return bytes;
}

function entryReader(source: FileSource, header: DataView) {
    const isDeflated = header.getUint16(10, true) !== 0;
    const [crc, packedSize, size, offset] = [16, 20, 24, 42].map(at => header.getUint32(at, true));
    return async () => {
        if (Math.max(size, packedSize) > MAX_ENTRY_BYTES || offset + LOCAL_HEADER + packedSize > source.size) {
            damaged();
        }
        const local = viewOf(await source.read(offset, LOCAL_HEADER));
        const start = offset + LOCAL_HEADER + local.getUint16(26, true) + local.getUint16(28, true);
        const packed = await source.read(start, packedSize);
        const bytes = isDeflated ? inflate(packed, size) : packed;
        return crc32(bytes) === crc ? bytes : damaged();
    };
}

/**
 * A reader for each entry, found through the zip's directory; none when the file has no directory. fflate needs either
 * the whole file in memory or to guess where entries end, and it guesses wrong when an attachment is itself a zip.
 */
export async function readArchive(source: FileSource): Promise<Map<string, () => Promise<Uint8Array>>> {
    const tailLength = Math.min(source.size, END.length + END.maxComment);
    const tail = viewOf(await source.read(source.size - tailLength, tailLength));
    let end = tail.byteLength - END.length;
    while (end >= 0 && tail.getUint32(end, true) !== END.signature) {
        end--;
    }
    const entries = new Map<string, () => Promise<Uint8Array>>();
    if (end < 0 || tail.getUint32(end + 12, true) > MAX_ENTRY_BYTES) {
        return entries;
    }
    const directory = await source.read(tail.getUint32(end + 16, true), tail.getUint32(end + 12, true));
    const decoder = new TextDecoder();
    for (let at = 0; at + DIRECTORY_HEADER <= directory.length; ) {
        const header = viewOf(directory.subarray(at));
        const [nameLength, extraLength, commentLength] = [28, 30, 32].map(field => header.getUint16(field, true));
        at += DIRECTORY_HEADER;
        entries.set(decoder.decode(directory.subarray(at, at + nameLength)), entryReader(source, header));
        at += nameLength + extraLength + commentLength;
    }
    return entries;
}
