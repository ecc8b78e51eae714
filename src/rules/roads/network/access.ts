import type {LatLng} from '../../geo';
import {type Drive, driveAt} from '../../routes/problem';
import {isOneWay, kmhOf} from '../kinds';
import {type RoadSpot, roadsNear, waterCheckFrom} from './nearby';
import type {Network} from './openNetwork';

export const FARTHEST_FROM_ROAD_KM = 10;
/** A place this close to a junction is at it, and so may leave by any of its roads. */
const AT_JUNCTION_KM = 0.0005;

/** A junction at the end of a place's road, and the drive between the two. */
export interface Ramp extends Drive {
    junction: number;
    /** 0 for the road's start, 1 for its end. */
    share: number;
}

/** Where a place joins the roads. */
export interface Access {
    spot: RoadSpot;
    road: number;
    /** From the place to its road, straight, at the speed of a track. */
    track: Drive;
    exits: Ramp[];
    entries: Ramp[];
}

/** The drive between two shares of a road's length, or null if it is one-way against that, or barred between them. */
export function alongRoad(network: Network, spot: RoadSpot, from: number, to: number): Drive | null {
    const kind = spot.piece.kinds[spot.feature];
    const km = Math.abs(to - from) * spot.piece.km[spot.feature];
    const isBarred = network.barriers.get(network.roadAt(spot))?.some(share => (share - from) * (share - to) <= 0);
    return km > AT_JUNCTION_KM && (isBarred || (to < from && isOneWay(kind)))
        ? null
        : driveAt(kmhOf(network.speeds, kind), km);
}

/** The nearest road that leads somewhere and back, on the place's own side of any river or lake. */
export function accessOf(network: Network, place: LatLng): Access | null {
    const isOverWater = waterCheckFrom(network.pieces, place);
    for (const spot of roadsNear(network.pieces, place, FARTHEST_FROM_ROAD_KM)) {
        const road = network.roadAt(spot);
        const ramps = (driveOf: (share: number) => Drive | null) =>
            [network.from[road], network.to[road]].flatMap((junction, share) => {
                const drive = network.isConnected(junction) && driveOf(share);
                return drive ? [{...drive, junction, share}] : [];
            });
        const exits = ramps(share => alongRoad(network, spot, spot.share, share));
        const entries = ramps(share => alongRoad(network, spot, share, spot.share));
        if (exits.length > 0 && entries.length > 0 && !isOverWater(spot)) {
            return {spot, road, exits, entries, track: driveAt(network.speeds.classKmh.track, spot.awayKm)};
        }
    }
    return null;
}
