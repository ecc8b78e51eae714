import {Mutex} from 'async-mutex';
import {fileStore} from '../../device/files/fileStore';
import {ROAD_PACK_ID, RoadPack} from '../../entities/RoadPack';
import {distanceKm, type LatLng} from '../../rules/geo';
import type {Bounds} from '../../rules/geo/shapes';
import {areaAround, overlap} from '../../rules/roads/area';
import {type Piece, readPiece} from '../../rules/roads/pack/piece';
import {db} from '../database';
import {readFile} from '../files';
import {currentSession} from '../session';
import {announceRoads, workplaces} from './pack';

/** In memory at once: about 30 MB. */
export const MOST_OPEN_PIECES = 200;

export type PieceEntry = RoadPack['pieces'][number];

/** By hash, the least recently used first. */
const opened = new Map<string, Piece>();
const fetching = new Mutex();

export const roadPack = () => db.get(RoadPack, ROAD_PACK_ID);

export const centreOf = ([west, south, east, north]: readonly number[]): LatLng => ({
    lat: (south + north) / 2,
    lng: (west + east) / 2,
});

/** Keeps their order, and drops the farthest if they are too many to open. */
export function fewEnough(entries: PieceEntry[], centre: LatLng): PieceEntry[] {
    const distances = entries.map(entry => distanceKm(centreOf(entry.bounds), centre));
    const limit = [...distances].sort((a, b) => a - b)[MOST_OPEN_PIECES] ?? Infinity;
    return entries.filter((_, at) => distances[at] < limit);
}

/** Null for a piece that is not on this device. Nothing waits for the network here. */
export async function openPiece({file: {hash}}: PieceEntry): Promise<Piece | null> {
    const {name} = currentSession().store;
    const key = `${name} ${hash}`;
    const bytes = opened.has(key) ? null : await fileStore.read(name, hash);
    const piece = opened.get(key) ?? (bytes && readPiece(bytes));
    opened.delete(key);
    if (piece && opened.set(key, piece).size > MOST_OPEN_PIECES) {
        opened.delete(opened.keys().next().value as string);
    }
    return piece;
}

export async function piecesWithin(pack: RoadPack | null, bounds: Bounds): Promise<Piece[]> {
    const entries = pack?.pieces.filter(entry => overlap(entry.bounds, bounds)) ?? [];
    const pieces: (Piece | null)[] = [];
    for (const entry of fewEnough(entries, centreOf(bounds))) {
        pieces.push(await openPiece(entry));
    }
    return pieces.filter(piece => piece !== null);
}

/** The pieces around the user's own farms and base, and those of them that are not on this device. */
export async function myPieces(pack: RoadPack | null): Promise<{needed: PieceEntry[]; missing: PieceEntry[]}> {
    const area = areaAround(await workplaces());
    const needed = pack?.pieces.filter(entry => area.touches(entry.bounds)) ?? [];
    const areHere = await Promise.all(needed.map(({file}) => fileStore.has(currentSession().store.name, file.hash)));
    return {needed, missing: needed.filter((_, at) => !areHere[at])};
}

/** Each piece is kept as it arrives. It refuses at the first that cannot be had. */
export function fetchMyPieces(): Promise<void> {
    return fetching.runExclusive(async () => {
        let hasNews = false;
        try {
            for (const {file} of (await myPieces(await roadPack())).missing) {
                await readFile(file);
                hasNews = true;
            }
        } finally {
            if (hasNews) {
                announceRoads();
            }
        }
    });
}
