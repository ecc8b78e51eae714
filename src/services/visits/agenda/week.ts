import {DayRoute} from '../../../entities/DayRoute';
import {Visit} from '../../../entities/Visit';
import {type CalendarDate, minuteOfDayAt} from '../../../rules/dates';
import {refuse} from '../../../rules/refusal';
import {runWatched} from '../../../rules/routes/problem';
import type {DayPlan, Restart} from '../../../rules/visits/dayPlan';
import {type Candidate, planWeek, type WeekPlan} from '../../../rules/visits/weekPlan';
import {roadKm, type Working} from '../../../rules/visits/workingDay';
import {today} from '../../session/clock';
import {type DueCustomer, visitDraftsFor} from '../due';
import {type AgendaDay, type AgendaVisit, loadAgenda, visitsBetween} from './agenda';
import {assertNotPast, routeDraft} from './scheduling';
import {type Undo, writeWithUndo} from '../../database';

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
    /** Where and when the rest of today's route runs from, if that is not as usual. */
    restart: Restart | null;
    /** Tells whether the agenda has changed since. */
    basis: string;
}

const basisOf = (visits: AgendaVisit[]) => String(visits.map(visit => visit.id + visit.updatedAt).sort());

export const isWanted = (item: AgendaVisit | WantedVisit): item is WantedVisit => 'due' in item;

export function newVisitCount({days}: WeekProposal): number {
    return days.flatMap(day => day.stops).filter(stop => isWanted(stop.item)).length;
}

/** The planner starts every day at the base, so an agent who is already out is first given the time to get there. */
function departureToday({depart, start, working}: DayPlan<AgendaVisit>, minute: number): number {
    return Math.max(depart, minute) + (roadKm(working, start, working.base) * 60) / working.speedKmh;
}

function restartOf({plan: {start, depart}, order}: AgendaDay, minute: number): Restart | null {
    return start && minute > depart ? {lat: start.lat, lng: start.lng, minute} : order.restart;
}

/** Works out a week and saves nothing. */
export async function proposeWeek(request: WeekRequest, onProgress: (share: number) => unknown): Promise<WeekProposal> {
    const agenda = await loadAgenda(request.agentId, request.dates);
    const {working} = agenda[0].plan;
    const minute = minuteOfDayAt(Date.now());
    const days = agenda.map(({date, visits, plan}) => ({
        date,
        depart: date === today() ? departureToday(plan, minute) : undefined,
        booked: visits.filter(visit => visit.status === 'planned'),
    }));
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
    const plan = await runWatched(planWeek(days, wanted, working, request.mostPerDay), onProgress);
    const restart = agenda[0].date === today() ? restartOf(agenda[0], minute) : null;
    return {...plan, request, working, restart, basis: basisOf(agenda.flatMap(day => day.visits))};
}

/** Adds the proposal's visits and saves each day's order, all or nothing. */
export function acceptWeek({request, days, restart, basis}: WeekProposal): Promise<Undo> {
    const {agentId, dates, durationMin, actionId} = request;
    return writeWithUndo(async transaction => {
        assertNotPast(dates[0], transaction.now);
        const current = await visitsBetween(agentId, dates[0], dates[dates.length - 1], transaction);
        if (basisOf(current.filter(visit => dates.includes(visit.date))) !== basis) {
            refuse('visits.planning.errors.agendaChanged');
        }
        for (const {date, stops} of days.filter(day => day.stops.length > 0)) {
            const items = stops.map((stop): AgendaVisit | WantedVisit => stop.item);
            const added = items.filter(isWanted);
            const customers = added.map(item => item.due);
            const drafts = await visitDraftsFor(transaction, customers, {agentId, date, durationMin, actionId});
            const saved = await transaction.saveMany(Visit, drafts);
            const visitIds = items.map(item => (isWanted(item) ? saved[added.indexOf(item)].id : item.id));
            await transaction.saveMany(DayRoute, [
                routeDraft(agentId, date, {visitIds, restart: date === dates[0] ? restart : null}),
            ]);
        }
    });
}
