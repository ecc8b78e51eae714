import {type CalendarDate, dateAt, type Instant} from '../dates';

type StoredStatus = 'planned' | 'in_progress' | 'done' | 'cancelled';
export type ShownStatus = StoredStatus | 'missed';

/** A visit that is still planned once its day has ended, in the time zone that it was planned in, is missed. */
export function shownStatus(
    visit: {status: StoredStatus; date: CalendarDate; zone: string},
    now: Instant,
): ShownStatus {
    return visit.status === 'planned' && visit.date < dateAt(now, visit.zone) ? 'missed' : visit.status;
}
