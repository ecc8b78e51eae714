import {ROAD_PACK_ID, RoadPack} from '../../entities/RoadPack';
import type {Watcher} from '../../lib/steps';
import {sumOf} from '../../lib/lists';
import {assertFileSize, type FileSource, MEGABYTE, safeFileName} from '../../rules/files';
import {areaAround, EVERYWHERE} from '../../rules/roads/area';
import {readRoadFile} from '../../rules/roads/pack/roadFile';
import {rehearse, type Undo, writeWithUndo} from '../database';
import {storeFile} from '../files';
import {workplaces} from './pack';
import {myPieces, type PieceEntry, roadPack} from './pieces';

export const MAX_ROAD_FILE_BYTES = 100 * MEGABYTE;
const READING_SHARE = 0.9;

/** Replaces the organisation's roads. With no farm located yet, it keeps the whole file. */
export async function loadRoads(file: FileSource, onProgress: Watcher = () => {}): Promise<Undo> {
    assertFileSize(file.size, MAX_ROAD_FILE_BYTES, file.name);
    const pack = {id: ROAD_PACK_ID, name: safeFileName(file.name), loadedAt: Date.now(), pieces: [] as PieceEntry[]};
    // Whoever may not save it is told before the long part.
    await rehearse(transaction => transaction.save(RoadPack, pack));
    const places = await workplaces();
    const found = await readRoadFile(file, places.length > 0 ? areaAround(places) : EVERYWHERE, share =>
        onProgress(share * READING_SHARE),
    );
    for (const {content, ...entry} of found) {
        await onProgress(READING_SHARE + ((1 - READING_SHARE) * pack.pieces.length) / found.length);
        pack.pieces.push({...entry, file: await storeFile(content)});
    }
    return writeWithUndo(transaction => transaction.save(RoadPack, pack));
}

export async function packSummary() {
    const pack = await roadPack();
    if (!pack) {
        return null;
    }
    const {needed, missing} = await myPieces(pack);
    const [neededBytes, missingBytes] = [needed, missing].map(entries => sumOf(entries, ({file}) => file.size));
    return {
        name: pack.name,
        loadedAt: pack.loadedAt,
        km: sumOf(pack.pieces, piece => piece.km),
        neededBytes,
        missingBytes,
    };
}
