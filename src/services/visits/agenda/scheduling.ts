import type {DraftOf} from '../../../entities/core/entity';
import {parseFields} from '../../../entities/core/parse';
import {Customer} from '../../../entities/Customer';
import {DayRoute, dayRouteId} from '../../../entities/DayRoute';
import {timesInUse, Visit} from '../../../entities/Visit';
import {addDays, type CalendarDate, dateAt, daysBetween} from '../../../rules/dates';
import {refuse} from '../../../rules/refusal';
import type {DayOrder} from '../../../rules/visits/dayPlan';
import type {Repeat} from '../../../rules/visits/repeats';
import {deviceZone, today} from '../../session/clock';
import {db, type Reader, sql, type Transaction, type Undo, undoable, write, writeWithUndo} from '../../database';
import {addSeries, laterInSeries} from './series';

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

/** Times typed under one kind of timing and then hidden by another must not be refused. */
const parseVisit = (draft: Partial<Visit>) => parseFields(Visit, {...draft, ...timesInUse(draft as Visit)}) as Visit;

const LATE_ENTRY_DAYS = 14;

/** The missed visit that a late entry is the record of: the agent's to that farm on the nearest day. */
export async function missedVisitFor(
    {customerId, propertyId, agentId, date}: Pick<Visit, 'customerId' | 'propertyId' | 'agentId' | 'date'>,
    reader: Reader = db,
): Promise<Visit | null> {
    const daysApart = sql`abs(julianday(date) - julianday(${date}))`;
    const [missed = null] = await reader.find(
        Visit,
        sql`customerId = ${customerId} AND status = 'planned' AND +agentId = ${agentId} AND kind != 'call'
            AND coalesce(propertyId = ${propertyId}, 1) AND (date < ${today()} OR date = ${date})
            AND ${daysApart} <= ${LATE_ENTRY_DAYS} ORDER BY ${daysApart} LIMIT 1`,
    );
    return missed;
}

async function enterLate(transaction: Transaction, visit: Visit): Promise<Visit> {
    const missed = await missedVisitFor(visit, transaction);
    if (!missed) {
        return transaction.save(Visit, visit);
    }
    return transaction.update(Visit, missed.id, {
        status: 'done',
        date: visit.date,
        durationMin: visit.durationMin,
        propertyId: visit.propertyId ?? missed.propertyId,
        actionId: visit.actionId ?? missed.actionId,
        purpose: visit.purpose || missed.purpose,
        notes: [missed.notes, visit.notes].filter(Boolean).join('\n'),
    });
}

/** Adds a visit, or a whole series, in the device's time zone. */
export function enterVisit(draft: VisitDraft, repeat?: Repeat | null) {
    return undoable(async transaction => {
        const visit = parseVisit({...draft, zone: deviceZone()} as Partial<Visit>);
        if (visit.lateEntry) {
            return [await enterLate(transaction, visit)];
        }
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
    return [visit, ...(reach === 'later' ? await laterInSeries(id, transaction) : [])];
}

/** Later visits of a series take only the fields that changed, and move by as many days as this one. */
export function changeVisit(id: string, changes: VisitChanges, reach: Reach = 'one'): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const visits = await plannedFrom(transaction, id, reach);
        const [first] = visits;
        const wanted = parseVisit({...first, ...changes});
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

/** What `backToPlanned` needs, for a visit that is about to be checked in to or cancelled. */
export async function plannedAsOf(reader: Reader, {customerId, agentId, date}: Visit): Promise<Visit['plannedAs']> {
    const {ownerId} = await reader.require(Customer, customerId);
    return {date, assigneeId: agentId === ownerId ? null : agentId};
}

/** Takes back a check-in or a cancellation. What was typed stays, and after a handover the new agent gets the visit. */
export function backToPlanned(id: string): Promise<Visit> {
    return write(async transaction => {
        const {customerId, date, plannedAs, checkIn, signature} = await transaction.require(Visit, id);
        if (checkIn && signature) {
            refuse('visits.record.errors.signed');
        }
        const {ownerId} = await transaction.require(Customer, customerId);
        return transaction.update(Visit, id, {
            status: 'planned',
            checkIn: null,
            plannedAs: null,
            date: plannedAs?.date ?? date,
            agentId: plannedAs?.assigneeId ?? ownerId,
        });
    });
}

export async function cancelVisit(id: string, cancelReason: string, reach: Reach = 'one') {
    const {result, undo} = await undoable(async transaction => {
        const cancelled: DraftOf<typeof Visit>[] = [];
        for (const visit of await plannedFrom(transaction, id, reach)) {
            cancelled.push({
                ...visit,
                status: 'cancelled',
                cancelReason,
                plannedAs: await plannedAsOf(transaction, visit),
            });
        }
        return transaction.saveMany(Visit, cancelled);
    });
    return {count: result.length, undo};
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
