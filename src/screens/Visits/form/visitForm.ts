import {calendarDate} from '../../../entities/core/fields';
import {Customer} from '../../../entities/Customer';
import {Visit} from '../../../entities/Visit';
import {blankOf} from '../../../components/form';
import type {Routes} from '../../../navigation/routes';
import {addDays, addMonths, type CalendarDate, weekdayOf} from '../../../rules/dates';
import type {Repeat} from '../../../rules/visits/repeats';
import {mainPropertyOf} from '../../../services/visits/agenda/agenda';
import {enterVisit, type Reach} from '../../../services/visits/agenda/scheduling';
import {today} from '../../../services/session/clock';
import {db} from '../../../services/database';
import {currentSession} from '../../../services/session';

export const MODES = ['plan', 'unplanned', 'call', 'late'] as const;
export type Mode = (typeof MODES)[number];

const CALL_MIN = 10;
const SERIES_MONTHS = 3;

export type VisitValues = Visit & {
    mode: Mode;
    reach: Reach;
    rhythm: Repeat['rhythm'] | 'none';
    /** Null for as long as it follows the date. */
    weekday: number | null;
    until: CalendarDate;
};

export function repeatOf({rhythm, weekday, until, date}: VisitValues): Repeat | null {
    return rhythm === 'none' ? null : {rhythm, until, weekday: weekday ?? weekdayOf(date || today())};
}

export function defaultsFor(mode: Mode): Partial<Visit> {
    return {date: mode === 'late' ? addDays(today(), -1) : today(), durationMin: mode === 'call' ? CALL_MIN : 60};
}

/** A supervisor's visit for a customer goes to its owner, unless she is looking at someone's agenda. */
export async function followingFrom(customerId: string | null | undefined, mode: Mode, agentId?: string) {
    const {user} = currentSession();
    const ownerId = mode === 'plan' && user.role !== 'agent' ? (await db.get(Customer, customerId))?.ownerId : null;
    return {agentId: agentId ?? ownerId ?? user.id, propertyId: customerId ? await mainPropertyOf(customerId) : null};
}

export async function loadValues(params: Routes['Visits/Form']): Promise<VisitValues> {
    const {id, customerId, propertyId, date, purpose, actionId, projectId} = params;
    const mode = MODES.find(known => known === params.mode) ?? 'plan';
    const given = {customerId, propertyId, date: calendarDate().safeParse(date).data, purpose, actionId, projectId};
    const visit = id
        ? await db.require(Visit, id)
        : ({
              ...blankOf(Visit),
              ...defaultsFor(mode),
              ...(await followingFrom(customerId, mode, params.agentId)),
              ...Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
          } as Visit);
    return {...visit, mode, reach: 'one', rhythm: 'none', weekday: null, until: addMonths(visit.date, SERIES_MONTHS)};
}

export function addFromValues(values: VisitValues) {
    const untimed = {...values, timing: 'free' as const};
    switch (values.mode) {
        case 'unplanned':
            return enterVisit({...untimed, kind: 'unplanned', date: today(), notes: ''});
        case 'call':
            return enterVisit({...untimed, kind: 'call', status: 'done', propertyId: null});
        case 'late':
            return enterVisit({...untimed, status: 'done'});
        case 'plan':
            return enterVisit({...values, notes: ''}, repeatOf(values));
    }
}
