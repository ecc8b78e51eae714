import {crc32} from '@exodus/bytes/crc.js';
import {createView} from '@noble/hashes/utils.js';
import {Inflate, Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {type FileSource, MEGABYTE} from '../../rules/files';
import {refuse} from '../../rules/refusal';

// A zip without its 64-bit extension counts entries in 16 bits, and Android reads at 31-bit offsets.
export const MAX_ARCHIVE_BYTES = 2000 * MEGABYTE;
export const MAX_ENTRIES = 65_000;
const MAX_ENTRY_BYTES = 32 * MEGABYTE;

const END = {signature: 0x06054b50, length: 22, maxComment: 0xffff};
/** Its end record and that record's locator come just before the plain one. */
const ZIP64 = {endSignature: 0x06064b50, endLength: 56 + 20, extraId: 1, marker: 0xffffffff};
const [DIRECTORY_HEADER, LOCAL_HEADER] = [46, 30];
/** Deflate can grow a thousandfold, so a step is at most 16 MB. */
const INFLATE_STEP = 16 * 1024;

export const tooLarge = (): never =>
    refuse('backup.tooLarge', '', {megabytes: MAX_ARCHIVE_BYTES / MEGABYTE, files: MAX_ENTRIES});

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
                tooLarge();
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

export interface ArchiveEntry {
    /** As the zip states it. The entry is never inflated past it. */
    size: number;
    read(): Promise<Uint8Array>;
}

const uint64At = (view: DataView, at: number) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

/** Unpacked size, packed size and offset. Some programs put them in the 64-bit extension however small they are. */
function extentOf(header: DataView): number[] {
    let at = DIRECTORY_HEADER + header.getUint16(28, true);
    while (at < header.byteLength - 4 && header.getUint16(at, true) !== ZIP64.extraId) {
        at += 4 + header.getUint16(at + 2, true);
    }
    at -= 4;
    return [24, 20, 42]
        .map(field => header.getUint32(field, true))
        .map(figure =>
            figure === ZIP64.marker && at + 16 <= header.byteLength ? uint64At(header, (at += 8)) : figure,
        );
}

function entryOf(source: FileSource, header: DataView): ArchiveEntry {
    const [isDeflated, crc] = [header.getUint16(10, true) !== 0, header.getUint32(16, true)];
    const [size, packedSize, offset] = extentOf(header);
    async function read() {
        if (Math.max(size, packedSize) > MAX_ENTRY_BYTES || offset + LOCAL_HEADER + packedSize > source.size) {
            damaged();
        }
        const local = createView(await source.read(offset, LOCAL_HEADER));
        const start = offset + LOCAL_HEADER + local.getUint16(26, true) + local.getUint16(28, true);
        const packed = await source.read(start, packedSize);
        const bytes = isDeflated ? inflate(packed, size) : packed;
        return bytes.length === size && crc32(bytes) === crc ? bytes : damaged();
    }
    return {size, read};
}

/** Empty when the file has none. */
async function directoryOf(source: FileSource): Promise<Uint8Array> {
    const tailLength = Math.min(source.size, END.length + END.maxComment);
    const tail = createView(await source.read(source.size - tailLength, tailLength));
    let end = tail.byteLength - END.length;
    while (end >= 0 && tail.getUint32(end, true) !== END.signature) {
        end--;
    }
    const end64 = end - ZIP64.endLength;
    const [length, offset] =
        end64 >= 0 && tail.getUint32(end64, true) === ZIP64.endSignature
            ? [40, 48].map(field => uint64At(tail, end64 + field))
            : [12, 16].map(field => (end < 0 ? Infinity : tail.getUint32(end + field, true)));
    return length > MAX_ENTRY_BYTES || offset + length > source.size ? new Uint8Array() : source.read(offset, length);
}

/**
 * The entries that the zip's directory lists, up to one more than `most`. fflate needs either the whole file in memory
 * or to guess where entries end, and it guesses wrong when an attachment is itself a zip.
 */
export async function readArchive(source: FileSource, most: number): Promise<Map<string, ArchiveEntry>> {
    const directory = await directoryOf(source);
    const entries = new Map<string, ArchiveEntry>();
    const decoder = new TextDecoder();
    for (let at = 0; at + DIRECTORY_HEADER <= directory.length && entries.size <= most; ) {
        const header = createView(directory.subarray(at));
        const [nameLength, extraLength, commentLength] = [28, 30, 32].map(field => header.getUint16(field, true));
        const nameEnd = at + DIRECTORY_HEADER + nameLength;
        const name = decoder.decode(directory.subarray(at + DIRECTORY_HEADER, nameEnd));
        entries.set(name, entryOf(source, createView(directory.subarray(at, nameEnd + extraLength))));
        at = nameEnd + extraLength + commentLength;
    }
    return entries;
}
