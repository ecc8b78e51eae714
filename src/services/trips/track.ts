import {Mutex} from 'async-mutex';
import {Trip} from '../../entities/Trip';
import {isWorthKeeping, MAX_TRACK_POINTS, type TrackPoint} from '../../rules/trade/trips';
import {db, write} from '../database';
import {currentSession} from '../session';
import {preference} from '../settings/preferences';

const JOIN_EVERY_MS = 30 * 60_000;

/** The latest points wait beside the trip, since each change to its track sends the whole of it. */
const waitingPoints = (tripId: string) => preference<TrackPoint[]>(`track/${currentSession().store.name}/${tripId}`);
const changing = new Mutex();

export async function wholeTrack({id, status, track}: Trip): Promise<TrackPoint[]> {
    const joinedUpTo = track[track.length - 1]?.[2] ?? -1;
    const waiting = (status === 'open' && (await waitingPoints(id).read())) || [];
    return [...track, ...waiting.filter(([, , time]) => time > joinedUpTo)];
}

async function saveWithTrack(id: string, changes: Partial<Trip>): Promise<Trip> {
    const trip = await write(async transaction =>
        transaction.update(Trip, id, {...changes, track: await wholeTrack(await transaction.require(Trip, id))}),
    );
    await waitingPoints(id).clear();
    return trip;
}

/** Stores each point as it comes, so that the track survives the app being closed. */
export function extendTrack(tripId: string, point: TrackPoint): Promise<void> {
    return changing.runExclusive(async () => {
        const trip = await db.require(Trip, tripId);
        const track = await wholeTrack(trip);
        if (
            trip.status === 'open' &&
            track.length < MAX_TRACK_POINTS &&
            isWorthKeeping(track[track.length - 1], point)
        ) {
            const waiting = [...track.slice(trip.track.length), point];
            await waitingPoints(tripId).write(waiting);
            if (point[2] - waiting[0][2] >= JOIN_EVERY_MS) {
                await saveWithTrack(tripId, {});
            }
        }
    });
}

export function stopTrip(id: string, endOdo: number | null): Promise<Trip> {
    return changing.runExclusive(() => saveWithTrack(id, {endOdo, status: 'closed'}));
}
