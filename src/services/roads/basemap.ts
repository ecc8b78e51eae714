import {runWatched, takingTurns, type Watcher} from '../../lib/steps';
import {t} from '../../locales';
import {roads} from '../../locales/roads';
import type {LatLng} from '../../rules/geo';
import type {Camera, Size} from '../../rules/geo/projection';
import {boundsAround} from '../../rules/roads/area';
import {type Basemap, boundsInView, drawBasemap} from '../../rules/roads/basemap';
import {placesOf} from '../../rules/roads/lines';
import {roadsNear} from '../../rules/roads/network/nearby';
import {piecesWithin, roadPack} from './pieces';

const TAP_REACH_KM = 1.5;

/** Null where this device has no piece. */
export async function basemapFor(
    camera: Camera,
    size: Size,
    onProgress: Watcher = takingTurns(),
): Promise<Basemap | null> {
    const pack = await roadPack();
    const pieces = await piecesWithin(pack, boundsInView(camera, size));
    const credit = t(roads.madeUp.some(name => name === pack?.name) ? 'roads.madeUp' : 'roads.credit');
    return pieces.length > 0 ? {...(await runWatched(drawBasemap(pieces, camera, size), onProgress)), credit} : null;
}

/** The point of road nearest to a tap, and that road from one junction to the next. */
export async function roadNear(tapped: LatLng): Promise<{point: LatLng; line: LatLng[]} | null> {
    const pieces = await piecesWithin(await roadPack(), boundsAround(tapped, TAP_REACH_KM));
    const [spot] = roadsNear(pieces, tapped, TAP_REACH_KM);
    return spot ? {point: spot.place, line: placesOf(spot.piece.runsOf(spot.feature)[0])} : null;
}
