import {Mutex} from 'async-mutex';
import {Trip} from '../../entities/Trip';
import {isWorthKeeping, MAX_TRACK_POINTS, pointsMissingFrom, type TrackPoint} from '../../rules/trade/trips';
import {db, write} from '../database';
import {currentSession} from '../session';
import {preference} from '../settings/preferences';

const JOIN_EVERY_MS = 30 * 60_000;

/** The user's latest points wait beside her trip, since each change to its track sends the whole of it. */
function waitingPoints() {
    const {store, user} = currentSession();
    return preference<{tripId: string; points: TrackPoint[]}>(`track/${store.name}/${user.id}`);
}
const changing = new Mutex();

async function pointsToJoin({id, track}: Trip): Promise<TrackPoint[]> {
    const waiting = await waitingPoints().read();
    return waiting?.tripId === id ? pointsMissingFrom(track, waiting.points) : [];
}

/** In order of time, since another device of hers may have added later points. */
export async function wholeTrack(trip: Trip): Promise<TrackPoint[]> {
    return [...trip.track, ...(await pointsToJoin(trip)).slice(0, MAX_TRACK_POINTS - trip.track.length)].sort(
        (a, b) => a[2] - b[2],
    );
}

function saveWithTrack(id: string, changes: Partial<Trip> = {}): Promise<Trip> {
    return write(async transaction =>
        transaction.update(Trip, id, {...changes, track: await wholeTrack(await transaction.require(Trip, id))}),
    );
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
            const waiting = [...(await pointsToJoin(trip)), point];
            await waitingPoints().write({tripId, points: waiting});
            if (point[2] - waiting[0][2] >= JOIN_EVERY_MS) {
                await saveWithTrack(tripId);
            }
        }
    });
}

/** Gives a trip that was stopped, on whichever device, the points that still wait on this one. */
export function joinStoppedTrack(): Promise<void> {
    return changing.runExclusive(async () => {
        const trip = await db.get(Trip, (await waitingPoints().read())?.tripId);
        if (trip && trip.status !== 'open') {
            if ((await pointsToJoin(trip)).length > 0) {
                await saveWithTrack(trip.id);
            }
            await waitingPoints().clear();
        }
    });
}

export function stopTrip(id: string, endOdo: number | null): Promise<Trip> {
    return changing.runExclusive(() => saveWithTrack(id, {endOdo, status: 'closed'}));
}
