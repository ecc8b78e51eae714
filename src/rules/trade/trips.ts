import Big from 'big.js';
import {sumOf} from '../../lib/lists';
import type {Instant} from '../dates';
import {distanceKm, type LatLng} from '../geo';
import {type Cents, multiplyCents} from '../money';

export const MAX_TRACK_POINTS = 10_000;
const STEP_KM = 0.25;
/** Further than this between two fixes, with time gone by, and the road taken is unknown. */
const GAP = {km: 1, ms: 2 * 60_000};

export type TrackPoint = [lng: number, lat: number, time: Instant];

export interface Travelled {
    startOdo: number;
    endOdo: number | null;
    kmRateCents: Cents;
    expenses: readonly {amountCents: Cents}[];
}

export function tripTotals({startOdo, endOdo, kmRateCents, expenses}: Travelled) {
    const km = endOdo === null ? 0 : Big(endOdo).minus(startOdo).toNumber();
    const expensesCents = sumOf(expenses, expense => expense.amountCents);
    return {km, reimbursementCents: multiplyCents(kmRateCents, km) + expensesCents};
}

const placeOf = ([lng, lat]: TrackPoint): LatLng => ({lat, lng});

export function isWorthKeeping(last: TrackPoint | undefined, next: TrackPoint): boolean {
    return !last || distanceKm(placeOf(last), placeOf(next)) >= STEP_KM;
}

export function pointsMissingFrom(track: readonly TrackPoint[], points: readonly TrackPoint[]): TrackPoint[] {
    const held = new Set(track.map(String));
    return points.filter(point => !held.has(String(point)));
}

/** The stretches that were recorded, and the straight gaps between them. */
export function splitTrack(track: readonly TrackPoint[]): {stretches: LatLng[][]; gaps: LatLng[][]} {
    const stretches: LatLng[][] = [];
    const gaps: LatLng[][] = [];
    track.forEach((point, index) => {
        const last = track[index - 1];
        const isGap = last && point[2] - last[2] > GAP.ms && distanceKm(placeOf(last), placeOf(point)) > GAP.km;
        if (isGap) {
            gaps.push([placeOf(last), placeOf(point)]);
        }
        if (!last || isGap) {
            stretches.push([]);
        }
        stretches[stretches.length - 1].push(placeOf(point));
    });
    return {stretches, gaps};
}
