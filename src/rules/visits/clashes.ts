import {driveBetween} from '../roads/driving';
import {type Appointment, stopOf, type Working} from './workingDay';

function canFollow(first: Appointment, second: Appointment, working: Working): boolean {
    const {earliest, serviceMin} = stopOf(first);
    const driveMin = driveBetween(working, first.place, second.place).minutes;
    return earliest + serviceMin + driveMin <= stopOf(second).latest;
}

/** The visits of the same day that this one cannot be kept with, whichever goes first, counting the drive between. */
export function clashesWith<Item extends Appointment>(visit: Appointment, sameDay: Item[], working: Working): Item[] {
    return sameDay.filter(
        other => other.id !== visit.id && !canFollow(visit, other, working) && !canFollow(other, visit, working),
    );
}
