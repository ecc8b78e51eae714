import type {TextKey, TextParams} from '../../locales/keys';
import {addDays, type CalendarDate, daysBetween, type Instant} from '../dates';

export type CustomerClass = 'A' | 'B' | 'C';

/** Why a customer should be seen. */
export interface DueReason {
    customerId: string;
    /** The day by which the visit should be made. */
    dueDate: CalendarDate;
    /** Urgency on the due day: 10 for the ordinary cadence, 20 for a task, 30 for a missed visit. */
    weight: number;
    /** One short line, such as "Soybean at R1 on Fazenda Aurora". */
    key: TextKey;
    params?: TextParams;
    /** What a visit scheduled for this reason starts with. */
    visit?: {propertyId?: string | null; purpose?: string; actionId?: string; projectId?: string};
    /** A missed visit, which scheduling moves instead of making another. */
    missedVisitId?: string;
    /** When it arose, for a reason that cannot wait for a later visit which was booked before then. */
    urgentSince?: Instant;
}

export const LOOK_AHEAD_DAYS = 7;

const CLASS_FACTORS = {A: 1.5, B: 1, C: 0.75};
const DAYS_TO_DOUBLE = 14;
const MOST_DAYS_LATE = 42;
const LESSER_REASON_SHARE = 0.25;

export function cadenceDueDate(lastVisit: CalendarDate, cadenceDays: number): CalendarDate {
    return addDays(lastVisit, cadenceDays);
}

/** A reason counts for less before its day, and for up to four times its weight as it grows late. */
export function urgencyOf({weight, dueDate}: DueReason, today: CalendarDate): number {
    const daysLate = daysBetween(dueDate, today);
    return daysLate >= 0
        ? weight * (1 + Math.min(daysLate, MOST_DAYS_LATE) / DAYS_TO_DOUBLE)
        : weight / (1 - daysLate / DAYS_TO_DOUBLE);
}

/** One customer's reasons, findings first and then by urgency, and the score that ranks the customer among others. */
export function weighReasons(reasons: DueReason[], customerClass: CustomerClass, today: CalendarDate) {
    const weighed = reasons
        .map(reason => ({reason, urgency: urgencyOf(reason, today)}))
        .sort((a, b) => b.urgency - a.urgency);
    const sum = weighed.reduce((total, {urgency}, rank) => total + urgency * (rank === 0 ? 1 : LESSER_REASON_SHARE), 0);
    const byUrgency = weighed.map(({reason}) => reason);
    const findings = byUrgency.filter(reason => reason.urgentSince);
    return {reasons: [...new Set([...findings, ...byUrgency])], score: sum * CLASS_FACTORS[customerClass]};
}
