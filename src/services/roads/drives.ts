import {LegCorrection} from '../../entities/LegCorrection';
import type {Watcher} from '../../lib/steps';
import type {LatLng} from '../../rules/geo';
import {type Drives, type Driving, placeKey} from '../../rules/roads/driving';
import type {Pairing} from '../../rules/roads/network/router';
import {db, sql} from '../database';
import {announceRoads, roadsVersion} from './pack';

/** How long a screen waits for the roads before it shows estimates. It is drawn again when they are ready. */
const PATIENCE_MS = 700;

export type Places = (LatLng | null | undefined)[];

export interface Asking {
    /** For a screen that only shows. Whatever is decided or saved waits for the roads. */
    isInAHurry?: boolean;
    onProgress?: Watcher;
}

/** Looks up the drives from each of some places to each of others, and back. */
export type DriveFinder = (pairings: [Places, Places][], asking?: Asking) => Promise<Pick<Driving, 'drives' | 'roads'>>;

function unlessSlow(finding: Promise<Drives | null>): Promise<Drives | null> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            resolve(null);
            finding.then(drives => drives && announceRoads(), reject);
        }, PATIENCE_MS);
        finding.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
}

/** It reads what it needs before it is told the places, so that its queries can go out with those that find them. */
export async function driveFinderOf(agentId: string): Promise<DriveFinder> {
    const [hasRoads, corrections] = await Promise.all([
        roadsVersion(),
        db.find(LegCorrection, sql`agentId = ${agentId}`),
    ]);
    return async (given, {isInAHurry, onProgress} = {}) => {
        const pairings = given
            .map(sides => sides.map(places => places.filter(place => !!place)) as Pairing)
            .filter(([ones, others]) => ones.some(one => others.some(other => other !== one)));
        const finding =
            hasRoads &&
            pairings.length > 0 &&
            import('./routing').then(({drivesByRoad}) => drivesByRoad(pairings, onProgress));
        const found = finding ? await (isInAHurry ? unlessSlow(finding) : finding) : {};
        const drives: Drives = found ?? {};
        for (const {origin, destination, minutes, km} of corrections) {
            const [one, other] = [origin, destination].map(placeKey);
            (drives[one] ??= {})[other] = (drives[other] ??= {})[one] = {minutes, km, source: 'corrected'};
        }
        return hasRoads ? {drives, roads: found ? 'ready' : 'opening'} : {drives};
    };
}

/** Each path's legs as they are drawn: along the roads, or straight where those give no way. */
export async function legsToDraw(paths: LatLng[][]): Promise<LatLng[][][]> {
    const isByRoad = paths.some(path => path.length > 1) && (await roadsVersion());
    const lines = isByRoad ? await (await import('./routing')).linesByRoad(paths) : null;
    return paths.map((path, index) => path.slice(1).map((to, at) => lines?.[index][at] ?? [path[at], to]));
}
