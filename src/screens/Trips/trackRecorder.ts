import {report} from '../../components/overlays/feedback';
import {type Fix, watchLocation} from '../../device/location';
import {Trip} from '../../entities/Trip';
import type {Session} from '../../services/session';
import {refreshReads} from '../../hooks/useRead';
import {extendTrack, joinStoppedTrack} from '../../services/trips/track';
import {myOpenTrip} from '../../services/trips/trips';

/** A fix from a distant mast would draw a road that was never taken. */
const WORST_ACCURACY_M = 200;

/** Follows the GPS for as long as the user has a trip under way that asks for a track, whichever screen is open. */
export function recordOpenTrip({store, isDemo}: Session): () => void {
    let watching: {tripId: string; stop(): void} | null = null;
    let hasEnded = false;

    function follow(tripId: string | undefined) {
        const keep = (fix: Fix) => {
            if (tripId && fix.position && (fix.position.accuracyM ?? 0) <= WORST_ACCURACY_M) {
                extendTrack(tripId, [fix.position.lng, fix.position.lat, fix.time]).then(refreshReads, report);
            }
        };
        if (tripId !== watching?.tripId) {
            watching?.stop();
            watching = tripId ? {tripId, stop: watchLocation(keep)} : null;
        }
    }

    const check = () =>
        joinStoppedTrack()
            .catch(error => hasEnded || report(error))
            .then(myOpenTrip)
            .then(
                trip => follow(trip?.recordsTrack && !hasEnded && !isDemo ? trip.id : undefined),
                error => hasEnded || report(error),
            );
    const stopListening = store.onChange(tables => tables.has(Trip.name) && void check());
    void check();

    return () => {
        hasEnded = true;
        stopListening();
        follow(undefined);
    };
}
