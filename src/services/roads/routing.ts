import {Mutex} from 'async-mutex';
import {RoadClosure} from '../../entities/RoadClosure';
import {runWatched, takingTurns, type Watcher} from '../../lib/steps';
import {type LatLng, toVertex} from '../../rules/geo';
import {boundsOf} from '../../rules/geo/shapes';
import {areaAround, overlap} from '../../rules/roads/area';
import type {Drives} from '../../rules/roads/driving';
import type {Speeds} from '../../rules/roads/kinds';
import {HIERARCHY_FORMAT} from '../../rules/roads/network/hierarchy';
import {openRouter, type Pairing, type Router} from '../../rules/roads/network/router';
import type {Piece} from '../../rules/roads/pack/piece';
import {db, sql} from '../database';
import {currentSession} from '../session';
import {centreOf, fewEnough, MOST_OPEN_PIECES, openPiece, type PieceEntry, roadPack} from './pieces';
import {roadSpeeds} from './speeds';
import {readNetwork, storeNetwork} from './storedNetwork';

interface Opened {
    terms: string;
    closures: LatLng[];
    pieces: Map<string, Piece>;
    router: Router;
}

/** Opening a network takes far longer than asking it, so the last one is kept while it serves. */
let kept: Opened | null = null;
let storing: Promise<unknown> | undefined;
const opening = new Mutex();
const answering = new Set<Promise<unknown>>();

async function openAll(entries: PieceEntry[]): Promise<Map<string, Piece>> {
    const pieces = new Map<string, Piece>();
    for (const entry of entries) {
        const piece = kept?.pieces.get(entry.file.hash) ?? (await openPiece(entry));
        if (piece) {
            pieces.set(entry.file.hash, piece);
        }
    }
    return pieces;
}

/** The network that was open last before this start, if it still serves. */
async function reopen(store: string, terms: string, entries: PieceEntry[], speeds: Speeds): Promise<Opened | null> {
    const stored = await readNetwork(store, terms);
    if (!stored) {
        return null;
    }
    const {closures, hashes, timed} = stored;
    const pieces = await openAll(hashes.flatMap(hash => entries.find(({file}) => file.hash === hash) ?? []));
    if (pieces.size !== hashes.length) {
        return null;
    }
    const router = await runWatched(openRouter([...pieces.values()], speeds, closures, timed), takingTurns());
    return {terms, closures, pieces, router};
}

/** Null while a piece that lies among the places has yet to arrive, since a network with a hole would give false detours. */
async function routerAround(places: LatLng[]): Promise<Router | null> {
    const {store, isDemo} = currentSession();
    const [pack, speeds, closed] = await Promise.all([
        roadPack(),
        roadSpeeds(),
        db.find(RoadClosure, sql`1 ORDER BY id`),
    ]);
    const closures = closed.map(closure => closure.point);
    const terms = JSON.stringify([HIERARCHY_FORMAT, store.name, pack?.loadedAt, speeds]);
    kept = kept?.terms === terms ? kept : null;

    const [area, among, entries] = [areaAround(places), boundsOf(places.map(toVertex)), pack?.pieces ?? []];
    const wanted = fewEnough(
        entries.filter(entry => area.touches(entry.bounds)),
        centreOf(among),
    );
    const here = await openAll(wanted);
    if (wanted.some(({file, bounds}) => !here.has(file.hash) && overlap(bounds, among))) {
        return null;
    }
    kept ??= await reopen(store.name, terms, entries, speeds).catch(() => null);
    const both = new Map([...(kept?.pieces ?? []), ...here]);
    if (both.size === kept?.pieces.size && JSON.stringify(kept.closures) === JSON.stringify(closures)) {
        return kept.router;
    }

    await storing;
    if (both.size !== kept?.pieces.size) {
        const pieces = both.size <= MOST_OPEN_PIECES ? both : here;
        // The old network's memory is let go before the new one takes its own.
        kept = null;
        const router = await runWatched(openRouter([...pieces.values()], speeds, closures), takingTurns());
        kept = {terms, closures, pieces, router};
    } else {
        const changed = {...kept, closures};
        // It changes in place, so it must not be in use, nor be kept if the change fails halfway.
        kept = null;
        await Promise.allSettled([...answering]);
        await runWatched(changed.router.setClosures(closures), takingTurns());
        kept = changed;
    }
    if (!isDemo) {
        const network = {terms, closures, hashes: [...kept.pieces.keys()], timed: kept.router.timed};
        // No answer waits for it, and on a full disk the next start only takes longer.
        storing = storeNetwork(store.name, network).catch(() => {});
    }
    return kept.router;
}

/** Questions wait their turn for the router, and are then answered side by side. */
async function askRouter<Answer>(places: LatLng[], ask: (router: Router | null) => Promise<Answer>): Promise<Answer> {
    const started = await opening.runExclusive(async () => {
        const answer = ask(await routerAround(places));
        answering.add(answer);
        return {answer};
    });
    return started.answer.finally(() => answering.delete(started.answer));
}

export function drivesByRoad(pairings: Pairing[], onProgress: Watcher = takingTurns()): Promise<Drives | null> {
    return askRouter(pairings.flat(2), async router => router && runWatched(router.drives(pairings), onProgress));
}

/** For each path, the way by road of each of its legs, or null where there is none. */
export function linesByRoad(paths: LatLng[][]): Promise<(LatLng[] | null)[][]> {
    return askRouter(paths.flat(), async router => {
        const rest = takingTurns();
        const lines = paths.map((): (LatLng[] | null)[] => []);
        for (const [index, path] of paths.entries()) {
            for (let at = 1; at < path.length; at++) {
                lines[index].push(router && router.line(path[at - 1], path[at]));
                await rest(0);
            }
        }
        return lines;
    });
}
