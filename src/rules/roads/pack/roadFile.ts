import {PbfReader} from 'pbf';
import {asPart, runWatched, type Watcher} from '../../../lib/steps';
import type {FileSource} from '../../files';
import {refuse} from '../../refusal';
import {type Area, EVERYWHERE} from '../area';
import {type Block, encode, listBlocks, readBlock, refuseDamaged, writeBlock} from '../extract/blocks';
import {EXTRACT_HEADER, readExtract} from '../extract/readExtract';
import {MOST_PIECES} from '../roadMap';
import {buildPack} from './buildPack';
import {describePiece, type NewPiece} from './piece';

const [PACK_HEADER, PACK_PIECE] = ['FieldCrmRoads', 'Piece'];
const READING_SHARE = 0.7;

async function readFinishedPack(file: FileSource, [header, ...blocks]: Block[], onProgress: Watcher) {
    if ((await readBlock(file, header, bytes => new PbfReader(bytes).readVarint())) !== blocks.length) {
        refuseDamaged(file);
    }
    const pieces: NewPiece[] = [];
    for (const block of blocks) {
        await onProgress(pieces.length / blocks.length);
        pieces.push(await readBlock(file, block, describePiece));
    }
    return pieces;
}

async function packExtract(file: FileSource, blocks: Block[], area: Area, onProgress: Watcher) {
    const map = await readExtract(file, blocks, area, share => onProgress(share * READING_SHARE));
    return map.roads.length === 0
        ? []
        : (await runWatched(asPart(buildPack(map), READING_SHARE, 1), onProgress)).map(describePiece);
}

/** The pieces for an area, from an OpenStreetMap extract or a finished pack. The content decides which it is. */
export async function readRoadFile(file: FileSource, area: Area, onProgress: Watcher = () => {}): Promise<NewPiece[]> {
    const blocks = await listBlocks(file, [EXTRACT_HEADER, PACK_HEADER]);
    const all = await (blocks[0].type === PACK_HEADER
        ? readFinishedPack(file, blocks, onProgress)
        : packExtract(file, blocks, area, onProgress));
    const pieces = all.filter(piece => area.touches(piece.bounds));
    if (pieces.every(piece => piece.roads === 0)) {
        refuse(area === EVERYWHERE ? 'roads.errors.noRoads' : 'roads.errors.elsewhere', '', {name: file.name});
    }
    return pieces.length > MOST_PIECES ? refuse('roads.errors.tooMuch') : pieces;
}

/** A finished pack, a block at a time. */
export function* packBlocks(pieces: Uint8Array[]): Generator<Uint8Array> {
    yield writeBlock(
        PACK_HEADER,
        encode(pbf => pbf.writeVarint(pieces.length)),
    );
    for (const piece of pieces) {
        yield writeBlock(PACK_PIECE, piece);
    }
}
