// The container of an `.osm.pbf` file: typed, compressed blocks, one after another. A finished road pack uses it too.
import {concatBytes, createView} from '@noble/hashes/utils.js';
import {zlibSync} from 'fflate';
import {PbfReader, PbfWriter} from 'pbf';
import {type FileSource, MEGABYTE} from '../../files';
import {Refusal, refuse} from '../../refusal';
import {inflate, uint32At} from './inflate';

/** Both limits are the format's own. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * MEGABYTE;

export interface Block {
    type: string;
    offset: number;
    length: number;
}

export type FieldReaders = Record<number, () => unknown>;

/** Reads the fields that have a reader, by their numbers, and skips the others. */
export function readFields(pbf: PbfReader, readers: FieldReaders, end?: number): void {
    pbf.readFields(field => readers[field]?.(), null, end);
}

export const readMessage = (pbf: PbfReader, readers: FieldReaders) =>
    readFields(pbf, readers, pbf.readVarint() + pbf.pos);

export const refuseDamaged = ({name}: {name: string}) => refuse('roads.errors.damaged', '', {name});

/** Whatever goes wrong in decoding is the file's fault. */
function decoding<Result>(file: FileSource, decode: () => Result): Result {
    try {
        return decode();
    } catch (error) {
        if (error instanceof Refusal) {
            throw error;
        }
        return refuseDamaged(file);
    }
}

/** Where each block lies. Only their headers are read, so a wrong file, or one cut short, is refused at once. */
export async function listBlocks(file: FileSource, firstTypes: string[]): Promise<Block[]> {
    const opening = String.fromCharCode(...(await file.read(0, Math.min(file.size, 32))));
    if (!firstTypes.some(type => opening.includes(type))) {
        refuse('roads.errors.wrongFile', '', {name: file.name});
    }
    const take = (offset: number, length: number, most: number) =>
        length > most || offset + length > file.size ? refuseDamaged(file) : file.read(offset, length);
    const blocks: Block[] = [];
    for (let offset = 0; offset < file.size; ) {
        const headerLength = uint32At(await take(offset, 4, 4), 0);
        const pbf = new PbfReader(await take(offset + 4, headerLength, MAX_HEADER_BYTES));
        const block = {type: '', offset: offset + 4 + headerLength, length: 0};
        decoding(file, () =>
            readFields(pbf, {1: () => (block.type = pbf.readString()), 3: () => (block.length = pbf.readVarint())}),
        );
        offset = block.offset + block.length;
        blocks.push(
            block.length > 0 && block.length <= MAX_BLOCK_BYTES && offset <= file.size ? block : refuseDamaged(file),
        );
    }
    return blocks;
}

export async function readBlock<Result>(file: FileSource, block: Block, decode: (bytes: Uint8Array) => Result) {
    const pbf = new PbfReader(await file.read(block.offset, block.length));
    return decoding(file, () => {
        const found: {raw?: Uint8Array; zlib?: Uint8Array; size: number} = {size: 0};
        const unknown = () => refuse('roads.errors.compression', '', {name: file.name});
        readFields(pbf, {
            1: () => (found.raw = pbf.readBytes()),
            2: () => (found.size = pbf.readVarint()),
            3: () => (found.zlib = pbf.readBytes()),
            ...{4: unknown, 5: unknown, 6: unknown, 7: unknown},
        });
        const {raw, zlib, size} = found;
        return decode(raw ?? (zlib && size <= MAX_BLOCK_BYTES ? inflate(zlib, size) : refuseDamaged(file)));
    });
}

export function encode(write: (pbf: PbfWriter) => void): Uint8Array {
    const pbf = new PbfWriter();
    write(pbf);
    return pbf.finish();
}

export function writeBlock(type: string, bytes: Uint8Array): Uint8Array {
    const body = encode(pbf => {
        pbf.writeVarintField(2, bytes.length);
        pbf.writeBytesField(3, zlibSync(bytes));
    });
    const header = encode(pbf => {
        pbf.writeStringField(1, type);
        pbf.writeVarintField(3, body.length);
    });
    const block = concatBytes(new Uint8Array(4), header, body);
    createView(block).setUint32(0, header.length);
    return block;
}
