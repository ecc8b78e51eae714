import {Mutex} from 'async-mutex';
import {RoadClosure} from '../../entities/RoadClosure';
import {runWatched, takingTurns, type Watcher} from '../../lib/steps';
import {type LatLng, toVertex} from '../../rules/geo';
import {boundsOf} from '../../rules/geo/shapes';
import {areaAround, overlap} from '../../rules/roads/area';
import type {Drives} from '../../rules/roads/driving';
import {openRouter, type Pairing, type Router} from '../../rules/roads/network/router';
import type {Piece} from '../../rules/roads/pack/piece';
import {db, sql} from '../database';
import {currentSession} from '../session';
import {centreOf, fewEnough, MOST_OPEN_PIECES, openPiece, type PieceEntry, roadPack} from './pieces';
import {roadSpeeds} from './speeds';

/** Opening a network takes far longer than asking it, so the last one is kept while it serves. */
let kept: {terms: string; closed: string; pieces: Map<string, Piece>; router: Router} | null = null;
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

/** Null while a piece that lies among the places has yet to arrive, since a network with a hole would give false detours. */
async function routerAround(places: LatLng[]): Promise<Router | null> {
    const [pack, speeds, closures] = await Promise.all([
        roadPack(),
        roadSpeeds(),
        db.find(RoadClosure, sql`1 ORDER BY id`),
    ]);
    const barriers = closures.map(closure => closure.point);
    const terms = JSON.stringify([currentSession().store.name, pack?.loadedAt, speeds]);
    const closed = JSON.stringify(barriers);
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
    const both = new Map([...(kept?.pieces ?? []), ...here]);
    if (both.size !== kept?.pieces.size) {
        const pieces = both.size <= MOST_OPEN_PIECES ? both : here;
        // The old network's memory is let go before the new one takes its own.
        kept = null;
        const router = await runWatched(openRouter([...pieces.values()], speeds, barriers), takingTurns());
        kept = {terms, closed, pieces, router};
    } else if (kept.closed !== closed) {
        const changed = {...kept, closed};
        // It changes in place, so it must not be in use, nor be kept if the change fails halfway.
        kept = null;
        await Promise.allSettled([...answering]);
        await runWatched(changed.router.setClosures(barriers), takingTurns());
        kept = changed;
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
