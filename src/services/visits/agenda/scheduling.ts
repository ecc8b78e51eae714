import type {DraftOf} from '../../../entities/core/entity';
import {parseFields} from '../../../entities/core/parse';
import {DayRoute, dayRouteId} from '../../../entities/DayRoute';
import {Visit} from '../../../entities/Visit';
import {addDays, type CalendarDate, dateAt, daysBetween} from '../../../rules/dates';
import {derivedId} from '../../../lib/ids';
import {refuse} from '../../../rules/refusal';
import type {DayOrder} from '../../../rules/visits/dayPlan';
import {type Repeat, repeatDates} from '../../../rules/visits/repeats';
import {deviceZone} from '../../session/clock';
import {sql, type Transaction, write, type Undo, writeWithUndo} from '../../database';

export type VisitDraft = Omit<DraftOf<typeof Visit>, 'zone'>;
/** How much of a series a change applies to. */
export type Reach = 'one' | 'later';

const PLANNING_FIELDS = [
    ...(['propertyId', 'agentId', 'kind', 'timing', 'startMinute', 'windowEndMinute'] as const),
    ...(['durationMin', 'purpose', 'actionId', 'projectId'] as const),
];
export type VisitChanges = Partial<Pick<Visit, (typeof PLANNING_FIELDS)[number] | 'date'>>;

export function assertNotPast(date: CalendarDate, now: number): void {
    if (date < dateAt(now)) {
        refuse('visits.planning.errors.past', 'date');
    }
}

export function routeDraft(agentId: string, date: CalendarDate, order: Partial<DayOrder>): DraftOf<typeof DayRoute> {
    return {id: dayRouteId(agentId, date), agentId, date, ...order};
}

export function saveDayOrder(agentId: string, date: CalendarDate, order: DayOrder): Promise<DayRoute> {
    return write(transaction => transaction.save(DayRoute, routeDraft(agentId, date, order)));
}

/** Every device gives the same series the same ids, so planning it twice still makes one visit per date. */
async function addSeries(transaction: Transaction, visit: Omit<Visit, 'id'>, repeat: Repeat): Promise<Visit[]> {
    const {customerId, propertyId, agentId, kind, startMinute} = visit;
    const parts = [customerId, propertyId, agentId, kind, startMinute, repeat.rhythm, repeat.weekday];
    const seriesId = derivedId('series', ...parts.map(String));
    const kept = await transaction.find(
        Visit,
        sql`customerId = ${customerId} AND seriesId = ${seriesId} AND status != 'cancelled'`,
    );
    const dates = repeatDates(visit.date, repeat).filter(date => !kept.some(other => other.seriesDate === date));
    if (dates.length === 0) {
        refuse('visits.planning.errors.seriesExists', 'rhythm');
    }
    const drafts = dates.map(date => ({...visit, id: derivedId(seriesId, date), date, seriesId, seriesDate: date}));
    return transaction.saveMany(Visit, drafts);
}

/** Adds a visit, or a whole series, in the device's time zone. */
export function addVisit(draft: VisitDraft, repeat?: Repeat | null): Promise<Visit[]> {
    return write(async transaction => {
        const visit = parseFields(Visit, {...draft, zone: deviceZone()}) as Visit;
        if (visit.status === 'planned') {
            assertNotPast(visit.date, transaction.now);
        }
        return repeat ? addSeries(transaction, visit, repeat) : [await transaction.save(Visit, visit)];
    });
}

/** The visit, which must still be planned, then the planned ones after it in its series if they are wanted. */
async function plannedFrom(transaction: Transaction, id: string, reach: Reach): Promise<Visit[]> {
    const visit = await transaction.require(Visit, id);
    if (visit.status !== 'planned') {
        refuse('visits.planning.errors.notPlanned');
    }
    const later = sql`customerId = ${visit.customerId} AND seriesId = ${visit.seriesId}
        AND seriesDate > ${visit.seriesDate} AND status = 'planned'`;
    return [visit, ...(reach === 'later' ? await transaction.find(Visit, later) : [])];
}

/** Later visits of a series take only the fields that changed, and move by as many days as this one. */
export function changeVisit(id: string, changes: VisitChanges, reach: Reach = 'one'): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const visits = await plannedFrom(transaction, id, reach);
        const [first] = visits;
        const wanted = parseFields(Visit, {...first, ...changes});
        const daysMoved = daysBetween(first.date, wanted.date);
        if (daysMoved !== 0) {
            assertNotPast(wanted.date, transaction.now);
        }
        const timeFields = ['timing', 'startMinute', 'windowEndMinute'] as const;
        const differs = (field: (typeof PLANNING_FIELDS)[number]) => wanted[field] !== first[field];
        const fields = [...PLANNING_FIELDS.filter(differs), ...(timeFields.some(differs) ? timeFields : [])];
        const changed = Object.fromEntries(fields.map(field => [field, wanted[field]]));
        await transaction.saveMany(
            Visit,
            visits.map(visit => ({...visit, ...changed, date: addDays(visit.date, daysMoved)})),
        );
    });
}

export function cancelVisit(id: string, cancelReason: string, reach: Reach = 'one'): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const visits = await plannedFrom(transaction, id, reach);
        await transaction.saveMany(
            Visit,
            visits.map(visit => ({...visit, status: 'cancelled' as const, cancelReason})),
        );
    });
}

/** Moves every visit still planned on a day to another, with its time. An empty day takes over the order too. */
export function moveDay(agentId: string, from: CalendarDate, to: CalendarDate): Promise<Undo> {
    return writeWithUndo(async transaction => {
        assertNotPast(to, transaction.now);
        if (from === to) {
            refuse('visits.planning.errors.sameDay', 'date');
        }
        const plannedOn = (date: CalendarDate) =>
            transaction.find(Visit, sql`agentId = ${agentId} AND date = ${date} AND status = 'planned'`);
        const [moving, waiting] = [await plannedOn(from), await plannedOn(to)];
        await transaction.saveMany(
            Visit,
            moving.map(visit => ({...visit, date: to})),
        );
        const route = await transaction.get(DayRoute, dayRouteId(agentId, from));
        if (route && waiting.length === 0) {
            await transaction.saveMany(DayRoute, [routeDraft(agentId, to, {visitIds: route.visitIds})]);
        }
    });
}
