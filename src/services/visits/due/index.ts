import type {DraftOf} from '../../../entities/core/entity';
import {Customer} from '../../../entities/Customer';
import {DayRoute} from '../../../entities/DayRoute';
import {Property} from '../../../entities/Property';
import {Visit} from '../../../entities/Visit';
import {addDays, type CalendarDate} from '../../../rules/dates';
import {type LatLng, placeOf} from '../../../rules/geo';
import {groupBy} from '../../../lib/lists';
import {detourTo, orderOf} from '../../../rules/visits/dayPlan';
import {type DueReason, LOOK_AHEAD_DAYS, weighReasons} from '../../../rules/visits/due';
import {fittingActions} from '../../actions/fitting';
import {loadDayToPlan, MAIN_PROPERTY_FIRST} from '../agenda/agenda';
import {assertNotPast, routeDraft} from '../agenda/scheduling';
import {deviceZone, today} from '../../session/clock';
import {db, type Reader, type Sql, sql, type Undo, writeWithUndo} from '../../database';
import * as sources from './sources';
import {cannotWait, comingVisitsTo} from './urgent';

/** A visit planned this soon takes a customer off the list. It spans the three weeks that the planner offers. */
const COVERED_DAYS = 21;
export const PURPOSE_LENGTH = 200;

export interface DueCustomer extends Pick<Customer, 'id' | 'name' | 'class'> {
    /** The most urgent first; none for a customer that is not due. */
    reasons: DueReason[];
    score: number;
    /** Where the visit would go. */
    property: {id: string; name: string; place: LatLng | null} | null;
}

/** Each source is given the ids, so that none has to find them again. More than these could outgrow a statement. */
const MOST_LISTED = 1000;

const byCustomer = <Row extends {customerId: string}>(rows: Row[]) => groupBy(rows, row => row.customerId);

async function rank(agentId: string, condition: Sql, until: CalendarDate): Promise<DueCustomer[]> {
    const customers = await db.rows<Pick<Customer, 'id' | 'name' | 'class'>>(
        sql`SELECT id, name, class FROM ${Customer} WHERE ${condition} ORDER BY sortName, id`,
    );
    const ids = customers.map(customer => customer.id);
    const customerIds = ids.length <= MOST_LISTED ? sql`${ids}` : sql`(SELECT id FROM ${Customer} WHERE ${condition})`;
    const query = {agentId, today: today(), until, customerIds};
    const [found, properties] = await Promise.all([
        Promise.all(Object.values(sources).map(source => source(query))),
        db
            .rows<Pick<Property, 'id' | 'customerId' | 'name' | 'lat' | 'lng'>>(
                sql`SELECT id, customerId, name, lat, lng FROM ${Property} WHERE customerId IN ${customerIds}
                    ORDER BY ${MAIN_PROPERTY_FIRST}`,
            )
            .then(byCustomer),
    ]);
    const reasons = byCustomer(found.flat().filter(reason => reason.dueDate <= until));
    const ranked = customers.map(customer => {
        const weighed = weighReasons(reasons.get(customer.id) ?? [], customer.class, query.today);
        const owned = properties.get(customer.id) ?? [];
        const wanted = weighed.reasons.find(reason => reason.visit?.propertyId)?.visit?.propertyId;
        const chosen = owned.find(property => property.id === wanted) ?? owned[0];
        return {
            ...customer,
            ...weighed,
            property: chosen ? {id: chosen.id, name: chosen.name, place: placeOf(chosen)} : null,
        };
    });
    return ranked.sort((a, b) => b.score - a.score);
}

/** The agent's customers that are due by a day and have no visit planned soon enough, the most urgent first. */
export async function listDue(agentId: string, until = addDays(today(), LOOK_AHEAD_DAYS)): Promise<DueCustomer[]> {
    const day = today();
    const coveredUntil = [until, addDays(day, COVERED_DAYS)].sort()[1];
    const ownOrSentTo = sql`SELECT id FROM ${Customer} WHERE ownerId = ${agentId} UNION
        SELECT customerId FROM ${Visit} WHERE agentId = ${agentId} AND status = 'planned' AND +date < ${day}`;
    const [ranked, visitsTo] = await Promise.all([
        rank(agentId, sql`status != 'inactive' AND id IN (${ownOrSentTo})`, until),
        comingVisitsTo(sql`(${ownOrSentTo})`),
    ]);
    const due = ranked.filter(customer => customer.reasons.length > 0);
    return due.filter(({id, reasons}) => {
        const coming = visitsTo.get(id);
        return (
            !coming?.some(({date}) => date <= coveredUntil) || reasons.some(reason => cannotWait(reason, day, coming))
        );
    });
}

export function ownsCustomers(agentId: string): Promise<boolean> {
    return db.exists(sql`${Customer} WHERE ownerId = ${agentId}`);
}

/** Any customers, due or not, ranked in the same way. */
function rankCustomers(agentId: string, customerIds: string[]): Promise<DueCustomer[]> {
    return rank(agentId, sql`id IN ${customerIds}`, addDays(today(), LOOK_AHEAD_DAYS));
}

/** The due customers by the km that each would add to a day's route, the least first. */
export async function listDueNear(agentId: string, date: CalendarDate): Promise<(DueCustomer & {addedKm: number})[]> {
    const due = await listDue(agentId);
    const {plan} = await loadDayToPlan(
        agentId,
        date,
        due.map(customer => customer.property?.place),
    );
    const near = due.flatMap(customer => {
        const detour = customer.property?.place && detourTo(plan, customer.property.place);
        return detour ? [{...customer, addedKm: detour.km}] : [];
    });
    return near.sort((a, b) => a.addedKm - b.addedKm);
}

interface Booking {
    agentId: string;
    date: CalendarDate;
    durationMin?: number;
    actionId?: string;
}

/** A visit for each customer, carrying what its reasons ask for. A missed visit is moved, not made again. */
export async function visitDraftsFor(reader: Reader, customers: DueCustomer[], booking: Booking) {
    const missedIds = customers.flatMap(({reasons}) => reasons.flatMap(reason => reason.missedVisitId ?? []));
    const missed = await reader.find(Visit, sql`id IN ${missedIds} AND status = 'planned'`);
    const fitting = await Promise.all(
        customers.map(({id}) => fittingActions({customerId: id, date: booking.date}, reader)),
    );
    return customers.map(({id: customerId, reasons, property}, at): DraftOf<typeof Visit> => {
        const asked = <Field extends 'purpose' | 'actionId' | 'projectId'>(field: Field) =>
            reasons.find(reason => reason.visit?.[field])?.visit?.[field];
        const earlier = missed.find(visit => visit.customerId === customerId);
        return {
            ...earlier,
            customerId,
            agentId: booking.agentId,
            date: booking.date,
            zone: deviceZone(),
            timing: 'free',
            propertyId: property?.id,
            durationMin: booking.durationMin ?? earlier?.durationMin,
            purpose: earlier?.purpose || asked('purpose')?.slice(0, PURPOSE_LENGTH),
            actionId:
                fitting[at].find(({id}) => id === booking.actionId)?.id ??
                earlier?.actionId ??
                asked('actionId') ??
                fitting[at][0]?.id,
            projectId: earlier?.projectId ?? asked('projectId'),
        };
    });
}

/** Books one visit at a free time. With `onTheWay`, it goes into the day's route where it adds the least. */
export async function scheduleDue(customer: DueCustomer, booking: Booking, onTheWay = false): Promise<Undo> {
    const {plan, order} = await loadDayToPlan(booking.agentId, booking.date, [customer.property?.place]);
    const detour = onTheWay && customer.property?.place && detourTo(plan, customer.property.place);
    return writeWithUndo(async transaction => {
        assertNotPast(booking.date, transaction.now);
        const [visit] = await transaction.saveMany(Visit, await visitDraftsFor(transaction, [customer], booking));
        if (detour) {
            const visitIds = orderOf(plan);
            visitIds.splice(detour.at, 0, visit.id);
            await transaction.saveMany(DayRoute, [routeDraft(booking.agentId, booking.date, {...order, visitIds})]);
        }
    });
}

/** What a week is planned from: the chosen customers, or else those due by its end, and any added by hand. */
export async function weekCandidates(
    agentId: string,
    until: CalendarDate,
    chosenIds: string[] | null,
    addedIds: string[],
) {
    const listed = chosenIds ? await rankCustomers(agentId, chosenIds) : await listDue(agentId, until);
    const extraIds = addedIds.filter(id => !listed.some(customer => customer.id === id));
    return [...(extraIds.length > 0 ? await rankCustomers(agentId, extraIds) : []), ...listed];
}
