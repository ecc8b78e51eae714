import {parseFields} from '../../../entities/core/parse';
import {Customer} from '../../../entities/Customer';
import {DayRoute} from '../../../entities/DayRoute';
import {Property} from '../../../entities/Property';
import {Visit} from '../../../entities/Visit';
import {WorkProfile, workProfileId} from '../../../entities/WorkProfile';
import {type CalendarDate, minuteOfDayAt} from '../../../rules/dates';
import {type LatLng, placeOf} from '../../../rules/geo';
import {clashesWith} from '../../../rules/visits/clashes';
import {type DayOrder, type DayPlan, nearestNextOrder, planDay} from '../../../rules/visits/dayPlan';
import type {Appointment, Working} from '../../../rules/visits/workingDay';
import {today} from '../../session/clock';
import {db, type Page, paged, rawSql, type Reader, type Sql, sql} from '../../database';
import {type Asking, driveFinderOf, type Places} from '../../roads/drives';
import {currentSession} from '../../session';

const COLUMNS = [
    ...(['id', 'customerId', 'propertyId', 'agentId', 'kind', 'date', 'zone', 'timing', 'startMinute'] as const),
    ...(['windowEndMinute', 'durationMin', 'purpose', 'status', 'cancelReason', 'seriesId', 'checkIn'] as const),
    ...(['checkOut', 'lateEntry', 'syncState', 'createdAt', 'updatedAt'] as const),
];

/** A visit as lists show it: without its record, and with its names and its place. */
export type AgendaVisit = Pick<Visit, (typeof COLUMNS)[number]> & {
    customerName: string;
    propertyName: string | null;
    place: LatLng | null;
};

export interface AgendaDay {
    date: CalendarDate;
    /** In the order of the day: made, ahead, then those off the route. */
    visits: AgendaVisit[];
    order: DayOrder;
    plan: DayPlan<AgendaVisit>;
    /** For each visit that clashes, the name of a customer that it clashes with. */
    clashes: Record<string, string>;
}

/** The condition may end in ORDER BY and LIMIT, and calls the visit `v`. */
export async function findAgendaVisits(condition: Sql, reader: Reader = db): Promise<AgendaVisit[]> {
    const ofProperty = (column: string) =>
        sql`(SELECT ${rawSql(column)} FROM property WHERE id = v.propertyId AND deleted = 0)`;
    const rows = await reader.decoded<AgendaVisit & Pick<Property, 'lat' | 'lng'>>(
        Visit,
        sql`SELECT ${rawSql(COLUMNS.map(column => `v.${column}`).join())}, c.name AS customerName,
                ${ofProperty('name')} AS propertyName, ${ofProperty('lat')} AS lat, ${ofProperty('lng')} AS lng
            FROM ${Visit} v CROSS JOIN ${Customer} c ON c.id = v.customerId WHERE ${condition}`,
    );
    return rows.map(({lat, lng, ...visit}) => ({...visit, place: visit.kind === 'call' ? null : placeOf({lat, lng})}));
}

export function visitsBetween(agentId: string, from: CalendarDate, to: CalendarDate, reader: Reader = db) {
    const condition = sql`v.agentId = ${agentId} AND v.date BETWEEN ${from} AND ${to} ORDER BY v.date, v.createdAt, v.id`;
    return findAgendaVisits(condition, reader);
}

export function visitsOfCustomer(customerId: string, page: Page): Promise<AgendaVisit[]> {
    return findAgendaVisits(sql`v.customerId = ${customerId} ORDER BY v.date DESC, v.id DESC ${paged(page)}`);
}

/** A customer's next two visits and last three, the latest first. */
export async function visitsAroundToday(customerId: string): Promise<AgendaVisit[]> {
    const ofCustomer = sql`v.customerId = ${customerId} AND v.status != 'cancelled'`;
    const next = await findAgendaVisits(sql`${ofCustomer} AND v.date >= ${today()} ORDER BY v.date LIMIT 2`);
    const last = await findAgendaVisits(sql`${ofCustomer} AND v.date < ${today()} ORDER BY v.date DESC LIMIT 3`);
    return [...next.reverse(), ...last];
}

/** An agent who has set nothing works ordinary hours from no base. */
export async function workingOf(agentId: string): Promise<Working & Pick<WorkProfile, 'base'>> {
    const {roadFactor, speedKmh} = currentSession().organization;
    const profile = (await db.get(WorkProfile, workProfileId(agentId))) ?? parseFields(WorkProfile, {agentId});
    return {...profile, roadFactor, speedKmh};
}

function dayOf(date: CalendarDate, visits: AgendaVisit[], saved: DayOrder | undefined, working: Working): AgendaDay {
    const order = {
        visitIds: saved?.visitIds ?? [],
        restart: saved?.restart ?? null,
        notBeforeMinute: saved?.notBeforeMinute ?? null,
    };
    const plan = planDay(visits, order, working);
    const planned = visits.filter(visit => visit.status === 'planned');
    const clashes = planned.flatMap(visit => {
        const [other] = clashesWith(visit, planned, working);
        return other ? [[visit.id, other.customerName]] : [];
    });
    const inOrder = [
        ...plan.made,
        ...plan.stops.map(stop => stop.visit),
        ...visits.filter(visit => visit.status !== 'cancelled'),
        ...visits,
    ];
    return {date, visits: [...new Set(inOrder)], order, plan, clashes: Object.fromEntries(clashes)};
}

/** Each of the given days, which are in order, even one with nothing on it. Their drives reach the `further` places too. */
export async function loadDays(
    agentId: string,
    dates: CalendarDate[],
    further: Places = [],
    asking?: Asking,
): Promise<AgendaDay[]> {
    const [from, to] = [dates[0], dates[dates.length - 1]];
    const [visits, routes, working, findDrives] = await Promise.all([
        visitsBetween(agentId, from, to),
        db.find(DayRoute, sql`agentId = ${agentId} AND date BETWEEN ${from} AND ${to}`),
        workingOf(agentId),
        driveFinderOf(agentId),
    ]);
    const days = dates.map(date => {
        const onDate = (record: {date: CalendarDate}) => record.date === date;
        return {date, ofDay: visits.filter(onDate), saved: routes.find(onDate)};
    });
    const pairings = days.map(({ofDay, saved}): [Places, Places] => {
        const places = [working.base, saved?.restart, ...ofDay.map(visit => visit.place)];
        const isDriven = further.length > 0 || ofDay.some(visit => visit.status === 'planned');
        return [isDriven ? [...places, ...further] : [], places];
    });
    const driving = {...working, ...(await findDrives(pairings, asking))};
    return days.map(({date, ofDay, saved}) => dayOf(date, ofDay, saved, driving));
}

/** To show. While the roads are slow to open, its figures are estimates. */
export const loadAgenda = (agentId: string, dates: CalendarDate[]) => loadDays(agentId, dates, [], {isInAHurry: true});

export const loadDay = async (agentId: string, date: CalendarDate) => (await loadAgenda(agentId, [date]))[0];

/** To decide on, so it waits for the roads. */
export const loadDayToPlan = async (agentId: string, date: CalendarDate, further?: Places) =>
    (await loadDays(agentId, [date], further))[0];

/** A route that is planned on its own day leaves no earlier than now. */
export function fromNow(order: DayOrder, date: CalendarDate): DayOrder {
    return date === today() ? {...order, notBeforeMinute: minuteOfDayAt(Date.now())} : order;
}

/** The day ordered nearest-next. */
export function builtOrder({date, visits, order, plan}: AgendaDay): DayOrder {
    return {...fromNow(order, date), visitIds: nearestNextOrder(planDay(visits, order, plan.working))};
}

/** The customers whose visits clash with one that is still being typed. */
export async function clashingCustomers(
    visit: Omit<Appointment, 'place'> & Pick<Visit, 'agentId' | 'date' | 'propertyId'>,
): Promise<string[]> {
    const sameDay = await visitsBetween(visit.agentId, visit.date, visit.date);
    const property = await db.get(Property, visit.propertyId);
    const appointment = {...visit, place: property && placeOf(property)};
    const planned = sameDay.filter(other => other.status === 'planned');
    const [working, findDrives] = await Promise.all([workingOf(visit.agentId), driveFinderOf(visit.agentId)]);
    const driving = await findDrives([[[appointment.place], planned.map(other => other.place)]]);
    return clashesWith(appointment, planned, {...working, ...driving}).map(other => other.customerName);
}

/** Of a customer's properties, a visit goes by default to the largest that has a location. */
export const MAIN_PROPERTY_FIRST = sql`lat IS NULL, areaHa DESC, id`;

export async function mainPropertyOf(customerId: string): Promise<string | null> {
    const [main] = await db.rows<{id: string}>(
        sql`SELECT id FROM ${Property} WHERE customerId = ${customerId} ORDER BY ${MAIN_PROPERTY_FIRST} LIMIT 1`,
    );
    return main?.id ?? null;
}
