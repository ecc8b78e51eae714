import {offlineManager} from '@rnmapbox/maps';
import {sumOf} from '../../lib/lists';
import type {Watcher} from '../../lib/steps';
import type {LatLng} from '../../rules/geo';
import {Refusal} from '../../rules/refusal';
import {mapboxReady} from './mapbox';
import {MAP_STYLE} from './scene';

/** Imagery is kept in squares of this many degrees, so that a far farm adds one square and not all that lies between. */
const SQUARE = 0.25;
/** About 5 m to a pixel. Mapbox stores deeper zooms in many more packs, of which a device may hold 750. */
const MAX_ZOOM = 14;
/** A place stands for the farms within a tenth of a degree. */
const AROUND = [-0.1, 0.1];

async function keptPacks() {
    await mapboxReady;
    return offlineManager.getPacks();
}

async function downloadSquare(name: string, onProgress: Watcher): Promise<void> {
    const earlier = (await keptPacks()).find(pack => pack.name === name);
    if (earlier && (await earlier.status()).percentage >= 100) {
        return;
    }
    await offlineManager.deletePack(name);
    const [west, south] = name.split(' ').map(Number);
    try {
        await new Promise<void>((resolve, reject) => {
            offlineManager
                .createPack(
                    {
                        name,
                        styleURL: MAP_STYLE,
                        minZoom: 0,
                        maxZoom: MAX_ZOOM,
                        bounds: [
                            [west + SQUARE, south + SQUARE],
                            [west, south],
                        ],
                    },
                    (_, {percentage}) =>
                        percentage >= 100 ? resolve() : Promise.resolve(onProgress(percentage / 100)).catch(reject),
                    (_, {message}) =>
                        reject(new Refusal([{path: '', key: 'roads.errors.imagery', params: {reason: message}}])),
                )
                .catch(reject);
        });
    } catch (error) {
        await offlineManager.deletePack(name);
        throw error;
    } finally {
        offlineManager.unsubscribe(name);
    }
}

/** Keeps the imagery around the places. Squares that are already whole are not fetched again. */
export async function download(places: LatLng[], onProgress: Watcher): Promise<void> {
    const edge = (degrees: number) => Math.floor(degrees / SQUARE) * SQUARE;
    const names = [
        ...new Set(
            places.flatMap(({lat, lng}) =>
                AROUND.flatMap(east => AROUND.map(north => `${edge(lng + east)} ${edge(lat + north)}`)),
            ),
        ),
    ];
    for (const [done, name] of names.entries()) {
        await onProgress(done / names.length);
        await downloadSquare(name, share => onProgress((done + share) / names.length));
    }
}

export async function keptBytes(): Promise<number> {
    const statuses = await Promise.all((await keptPacks()).map(pack => pack.status()));
    return sumOf(statuses, status => status.completedResourceSize);
}

export async function remove(): Promise<void> {
    for (const {name} of await keptPacks()) {
        await offlineManager.deletePack(name);
    }
}
