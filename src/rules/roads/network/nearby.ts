import type {LatLng} from '../../geo';
import {boundsAround} from '../area';
import {crossesRun, nearestOnRun, runKm, type Spot} from '../lines';
import {LAKE, type Piece, RIVER} from '../pack/piece';

const FIRST_LOOK_KM = 0.1;
/** The drawn bank and a GPS fix are each out by some metres. */
const ROADSIDE_KM = 0.05;
/** Water with a shorter shore is a pond, which a track goes round. */
const POND_SHORE_KM = 3;

export interface RoadSpot extends Spot {
    piece: Piece;
    feature: number;
}

/** The nearest point of each road within so many km, the nearest first. It looks only as far as it is asked to go on. */
export function* roadsNear(pieces: Piece[], place: LatLng, withinKm: number): Generator<RoadSpot> {
    for (let inner = -1, outer = Math.min(FIRST_LOOK_KM, withinKm); inner < withinKm; ) {
        const bounds = boundsAround(place, outer);
        const spots = pieces.flatMap(piece =>
            piece
                .featuresIn(bounds)
                .filter(feature => feature < piece.km.length)
                .map(feature => Object.assign(nearestOnRun(piece.runsOf(feature)[0], place), {piece, feature})),
        );
        yield* spots.filter(({awayKm}) => awayKm > inner && awayKm <= outer).sort((a, b) => a.awayKm - b.awayKm);
        [inner, outer] = [outer, Math.min(outer * 2.5, withinKm)];
    }
}

/** Gives a function that tells whether a river or a lake lies between a place and a spot near it. */
export function waterCheckFrom(pieces: Piece[], place: LatLng): (spot: Spot) => boolean {
    let looked = {km: 0, banks: [] as number[][]};
    const banksWithin = (km: number) =>
        pieces.flatMap(piece =>
            piece.featuresIn(boundsAround(place, km)).flatMap(feature => {
                const kind = piece.kinds[feature];
                return kind === RIVER || kind === LAKE
                    ? piece.runsOf(feature).filter(run => kind === RIVER || runKm(run) > POND_SHORE_KM)
                    : [];
            }),
        );
    return spot => {
        if (spot.awayKm < ROADSIDE_KM) {
            return false;
        }
        looked = spot.awayKm > looked.km ? {km: spot.awayKm * 1.5, banks: banksWithin(spot.awayKm * 1.5)} : looked;
        return looked.banks.some(run => crossesRun(run, place, spot.place));
    };
}
