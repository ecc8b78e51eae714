import {DayRoute} from '../../entities/DayRoute';
import {Visit} from '../../entities/Visit';
import {type CalendarDate, minuteOfDayAt} from '../../rules/dates';
import {refuse} from '../../rules/refusal';
import {runWatched} from '../../rules/routes/problem';
import {planWeek, type WeekPlan} from '../../rules/visits/weekPlan';
import type {Appointment, Working} from '../../rules/visits/workingDay';
import {today} from '../clock';
import {type DueCustomer, visitDraftsFor} from '../due';
import {type AgendaVisit, loadAgenda, visitsBetween} from './agenda';
import {assertNotPast, routeDraft} from './scheduling';
import {type Undo, writeWithUndo} from './undo';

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

export type WantedVisit = Appointment & {customerName: string; propertyName: string | null; due: DueCustomer};

export interface WeekProposal extends WeekPlan<AgendaVisit, WantedVisit> {
    request: WeekRequest;
    working: Working;
    /** Tells whether the agenda has changed since. */
    basis: string;
}

const basisOf = (visits: AgendaVisit[]) => String(visits.map(visit => visit.id + visit.updatedAt).sort());

export const isWanted = (item: AgendaVisit | WantedVisit): item is WantedVisit => 'due' in item;

export function newVisitCount({days}: WeekProposal): number {
    return days.flatMap(day => day.stops).filter(stop => isWanted(stop.item)).length;
}

/** Works out a week and saves nothing. */
export async function proposeWeek(request: WeekRequest, onProgress: (share: number) => unknown): Promise<WeekProposal> {
    const agenda = await loadAgenda(request.agentId, request.dates);
    const {working} = agenda[0].plan;
    const days = agenda.map(({date, visits, plan}) => ({
        date,
        depart: date === today() ? Math.max(plan.depart, minuteOfDayAt(Date.now())) : undefined,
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
            due,
        }),
    );
    const plan = await runWatched(planWeek(days, wanted, working, request.mostPerDay), onProgress);
    return {...plan, request, working, basis: basisOf(agenda.flatMap(day => day.visits))};
}

/** Adds the proposal's visits and saves each day's order, all or nothing. */
export function acceptWeek({request, days, working, basis}: WeekProposal): Promise<Undo> {
    const {agentId, dates, durationMin, actionId} = request;
    return writeWithUndo(async (transaction, saveAll) => {
        assertNotPast(dates[0], transaction.now);
        const current = await visitsBetween(agentId, dates[0], dates[dates.length - 1], transaction);
        if (basisOf(current.filter(visit => dates.includes(visit.date))) !== basis) {
            refuse('planning.errors.agendaChanged');
        }
        for (const {date, stops, depart} of days.filter(day => day.stops.length > 0)) {
            const items = stops.map((stop): AgendaVisit | WantedVisit => stop.item);
            const added = items.filter(isWanted);
            const customers = added.map(item => item.due);
            const drafts = await visitDraftsFor(transaction, customers, {agentId, date, durationMin, actionId});
            const saved = await saveAll(Visit, drafts);
            const visitIds = items.map(item => (isWanted(item) ? saved[added.indexOf(item)].id : item.id));
            const restart =
                working.base && depart > working.startMinute
                    ? {...working.base, minute: Math.min(depart, working.endMinute)}
                    : null;
            await saveAll(DayRoute, [routeDraft(agentId, date, {visitIds, restart})]);
        }
    });
}
