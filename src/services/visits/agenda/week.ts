import {Customer} from '../../../entities/Customer';
import {DayRoute, dayRouteId} from '../../../entities/DayRoute';
import type {Property} from '../../../entities/Property';
import {Visit} from '../../../entities/Visit';
import {asPart, runWatched, type Watcher} from '../../../lib/steps';
import {addDays, type CalendarDate, minuteOfDayAt, mondayOf} from '../../../rules/dates';
import {placeOf} from '../../../rules/geo';
import {refuse} from '../../../rules/refusal';
import {driveBetween} from '../../../rules/roads/driving';
import type {DayPlan} from '../../../rules/visits/dayPlan';
import {type Candidate, planWeek, triedOf, type WeekPlan} from '../../../rules/visits/weekPlan';
import type {Working} from '../../../rules/visits/workingDay';
import {db, type Reader, sql, type Undo, writeWithUndo} from '../../database';
import {driveFinderOf} from '../../roads/drives';
import {today} from '../../session/clock';
import {type DueCustomer, visitDraftsFor} from '../due';
import {type AgendaVisit, loadDays, MAIN_PROPERTY_FIRST, visitsBetween} from './agenda';
import {assertNotPast, routeDraft} from './scheduling';

export interface WeekRequest {
    agentId: string;
    /** In order, and none in the past. */
    dates: CalendarDate[];
    /** The most urgent first. */
    customers: DueCustomer[];
    durationMin: number;
    mostPerDay?: number;
    /** The tactical action that the new visits count towards. */
    actionId?: string;
}

export type WantedVisit = Candidate & {customerName: string; propertyName: string | null; due: DueCustomer};

export interface WeekProposal extends WeekPlan<AgendaVisit, WantedVisit> {
    request: WeekRequest;
    working: Working;
    /** Customers who were asked for and have a visit that week, with its day. They get no second one. */
    alreadyBooked: (WantedVisit & {date: CalendarDate})[];
    /** When it was worked out, if it starts today. */
    notBeforeMinute: number | null;
    /** Tells whether the agenda has changed since. */
    basis: string;
}

const basisOf = (visits: AgendaVisit[]) => String(visits.map(visit => visit.id + visit.updatedAt).sort());

export const isWanted = (item: AgendaVisit | WantedVisit): item is WantedVisit => 'due' in item;

export const newVisitsOf = ({days}: WeekProposal) =>
    days.flatMap(day => day.stops.map((stop): AgendaVisit | WantedVisit => stop.item)).filter(isWanted);

/** The planner starts every day at the base, so an agent who is already out is first given the time to get there. */
function departureToday({depart, start}: DayPlan<AgendaVisit>, working: Working, minute: number): number {
    return Math.max(depart, minute) + driveBetween(working, start, working.base).minutes;
}

/** Where each of an agent's customers farms, by the property that a visit goes to unless another is asked for. */
export async function customerPlaces(agentId: string) {
    const rows = await db.rows<Pick<Property, 'id' | 'name' | 'lat' | 'lng'> & {town: string | null}>(sql`
        SELECT c.id AS id, c.name AS name, p.lat AS lat, p.lng AS lng,
            (SELECT name FROM municipality WHERE id = p.municipalityId) AS town
        FROM ${Customer} c CROSS JOIN property p ON p.id = (
            SELECT id FROM property WHERE customerId = c.id AND deleted = 0 ORDER BY ${MAIN_PROPERTY_FIRST} LIMIT 1)
        WHERE c.ownerId = ${agentId} AND c.status != 'inactive' ORDER BY c.id`);
    return rows.map(({lat, lng, ...customer}) => ({...customer, place: placeOf({lat, lng})}));
}

/** The day of each customer's first visit still ahead from a date on, whoever makes it. */
export async function nextBookings(customerIds: string[], from: CalendarDate, reader: Reader = db) {
    const rows = await reader.rows<Pick<Visit, 'customerId' | 'date'>>(sql`
        SELECT customerId, min(date) AS date FROM ${Visit} WHERE customerId IN ${customerIds} AND kind != 'call'
            AND status IN ('planned', 'in_progress') AND date >= ${from} GROUP BY customerId`);
    return Object.fromEntries<CalendarDate | undefined>(rows.map(row => [row.customerId, row.date]));
}

/** Those of the visits whose customer already has one in the week of these dates, on a chosen day or not. */
async function bookedThatWeek(wanted: WantedVisit[], dates: CalendarDate[], reader: Reader = db) {
    const [from, to] = [[today(), mondayOf(dates[0])].sort()[1], addDays(mondayOf(dates[dates.length - 1]), 6)];
    const bookings = await nextBookings(
        wanted.map(visit => visit.id),
        from,
        reader,
    );
    return wanted.flatMap(visit => {
        const date = bookings[visit.id];
        return date && date <= to ? [{...visit, date}] : [];
    });
}

/** Works out a week and saves nothing. */
export async function proposeWeek(request: WeekRequest, onProgress: Watcher): Promise<WeekProposal> {
    const agenda = await loadDays(request.agentId, request.dates);
    const wanted = request.customers.map(
        (due): WantedVisit => ({
            id: due.id,
            customerName: due.name,
            propertyName: due.property?.name ?? null,
            place: due.property?.place ?? null,
            timing: 'free',
            startMinute: null,
            windowEndMinute: null,
            durationMin: request.durationMin,
            score: due.score,
            due,
        }),
    );
    const alreadyBooked = await bookedThatWeek(wanted, request.dates);
    const unbooked = wanted.filter(visit => !alreadyBooked.some(({id}) => id === visit.id));

    const {working: hours, start} = agenda[0].plan;
    const booked = agenda.map(({visits}) => visits.filter(visit => visit.status === 'planned'));
    const places = [hours.base, start, ...[...booked.flat(), ...triedOf(unbooked)].map(visit => visit.place)];
    const findDrives = await driveFinderOf(request.agentId);
    const roadsShare = hours.roads ? 0.4 : 0;
    const working = {
        ...hours,
        ...(await findDrives([[places, places]], {onProgress: share => onProgress(share * roadsShare)})),
    };

    const minute = minuteOfDayAt(Date.now());
    const days = agenda.map(({date, plan}, at) => ({
        date,
        depart: date === today() ? departureToday(plan, working, minute) : undefined,
        booked: booked[at],
    }));
    const plan = await runWatched(
        asPart(planWeek(days, unbooked, working, request.mostPerDay), roadsShare, 1),
        onProgress,
    );
    const notBeforeMinute = agenda[0].date === today() ? minute : null;
    return {
        ...plan,
        request,
        working,
        alreadyBooked,
        notBeforeMinute,
        basis: basisOf(agenda.flatMap(day => day.visits)),
    };
}

/** Adds the proposal's visits and saves each day's order, all or nothing. */
export function acceptWeek(proposal: WeekProposal): Promise<Undo> {
    const {request, days, notBeforeMinute, basis} = proposal;
    const {agentId, dates, durationMin, actionId} = request;
    return writeWithUndo(async transaction => {
        assertNotPast(dates[0], transaction.now);
        const current = await visitsBetween(agentId, dates[0], dates[dates.length - 1], transaction);
        const bookedSince = await bookedThatWeek(newVisitsOf(proposal), dates, transaction);
        if (bookedSince.length > 0 || basisOf(current.filter(visit => dates.includes(visit.date))) !== basis) {
            refuse('visits.planning.errors.agendaChanged');
        }
        for (const {date, stops} of days.filter(day => day.stops.length > 0)) {
            const items = stops.map((stop): AgendaVisit | WantedVisit => stop.item);
            const added = items.filter(isWanted);
            const customers = added.map(item => item.due);
            const drafts = await visitDraftsFor(transaction, customers, {agentId, date, durationMin, actionId});
            const saved = await transaction.saveMany(Visit, drafts);
            const visitIds = items.map(item => (isWanted(item) ? saved[added.indexOf(item)].id : item.id));
            const earlier = await transaction.get(DayRoute, dayRouteId(agentId, date));
            await transaction.saveMany(DayRoute, [
                routeDraft(agentId, date, {
                    visitIds,
                    restart: earlier?.restart,
                    notBeforeMinute: date === dates[0] ? notBeforeMinute : null,
                }),
            ]);
        }
    });
}
