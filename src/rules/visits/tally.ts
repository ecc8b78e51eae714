import {addDays, addMonths, type CalendarDate, type Instant, mondayOf} from '../dates';
import {shownStatus} from './status';

export const PERIODS = ['last7', 'last30', 'thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

export interface Period {
    from: CalendarDate;
    to: CalendarDate;
}

/** Both ends are included. A name that is not among the periods gives the last 30 days. */
export function datesOf(period: string, today: CalendarDate): Period {
    const first = `${today.slice(0, 8)}01`;
    const week = (weeks: number) => ({
        from: addDays(mondayOf(today), weeks * 7),
        to: addDays(mondayOf(today), weeks * 7 + 6),
    });
    const month = (months: number) => ({from: addMonths(first, months), to: addDays(addMonths(first, months + 1), -1)});
    switch (period) {
        case 'thisWeek':
        case 'lastWeek':
            return week(period === 'thisWeek' ? 0 : -1);
        case 'thisMonth':
        case 'lastMonth':
            return month(period === 'thisMonth' ? 0 : -1);
        default:
            return {from: addDays(today, period === 'last7' ? -6 : -29), to: today};
    }
}

/** So many visits that are alike in all of this. */
export type VisitCount = Parameters<typeof shownStatus>[0] & {
    agentId: string;
    kind: 'visit' | 'unplanned' | 'call';
    checkInFlag: 'manual' | 'far' | null;
    lateEntry: number;
    count: number;
};

const NONE = {done: 0, missed: 0, cancelled: 0, ahead: 0, unplanned: 0, calls: 0, manual: 0, far: 0, late: 0};
export type Tally = typeof NONE;

function headingOf(visits: VisitCount, now: Instant): keyof Tally | null {
    const status = shownStatus(visits, now);
    if (visits.kind !== 'visit') {
        return status !== 'done' ? null : visits.kind === 'call' ? 'calls' : 'unplanned';
    }
    return status === 'planned' || status === 'in_progress' ? 'ahead' : status;
}

export function tallyByAgent(counts: VisitCount[], now: Instant): Map<string, Tally> {
    const tallies = new Map<string, Tally>();
    for (const visits of counts) {
        const tally = tallies.get(visits.agentId) ?? {...NONE};
        tallies.set(visits.agentId, tally);
        for (const heading of [
            headingOf(visits, now),
            visits.checkInFlag,
            visits.lateEntry ? ('late' as const) : null,
        ]) {
            if (heading) {
                tally[heading] += visits.count;
            }
        }
    }
    return tallies;
}

export function sumTallies(tallies: Tally[]): Tally {
    const total = {...NONE};
    (Object.keys(NONE) as (keyof Tally)[]).forEach(key => tallies.forEach(tally => (total[key] += tally[key])));
    return total;
}

export const plannedIn = ({done, missed, cancelled, ahead}: Tally) => done + missed + cancelled + ahead;

/** Of the planned visits that should have happened by now, the share that did. Null when there were none. */
export function shareDone({done, missed}: Tally): number | null {
    return done + missed > 0 ? done / (done + missed) : null;
}
