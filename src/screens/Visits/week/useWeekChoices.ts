import {useState} from 'react';
import {z} from 'zod';
import {useRead, useReadWhen} from '../../../hooks/useRead';
import {parse} from '../../../entities/core/parse';
import {Visit} from '../../../entities/Visit';
import {describeProblem} from '../../../locales';
import type {Routes} from '../../../navigation/routes';
import {addDays, type CalendarDate, minuteOfDayAt, mondayOf, weekdayOf} from '../../../rules/dates';
import {Refusal, refuse} from '../../../rules/refusal';
import {firstDayToPlan, workingDaysFrom} from '../../../rules/visits/workingDay';
import {workingOf} from '../../../services/visits/agenda/agenda';
import {customerPlaces, type WeekRequest} from '../../../services/visits/agenda/week';
import {today} from '../../../services/session/clock';
import {weekCandidates} from '../../../services/visits/due';
import {linkedDate} from '../useAgendaOwner';
import {weekOf} from '../weekdays';

const limits = z.object({
    durationMin: Visit.fields.durationMin as z.ZodType<number>,
    mostPerDay: z.int().min(1).nullable(),
});

interface Chosen {
    monday?: CalendarDate;
    dates?: CalendarDate[];
    durationMin: number | null;
    mostPerDay: number | null;
    skippedIds: string[];
    addedIds: string[];
    towns: string[];
}

/** What the user has chosen so far, over defaults that follow from her working days and from who is due. */
export function useWeekChoices(agentId: string, params: Routes['Visits/Week']) {
    const [state, setState] = useState<Chosen>({
        durationMin: 60,
        mostPerDay: null,
        skippedIds: [],
        addedIds: [],
        towns: [],
    });
    const [errors, setErrors] = useState<Partial<Record<string, string>>>({});
    const {data: working} = useRead(workingOf, agentId);
    const {data: portfolio} = useRead(customerPlaces, agentId);
    const weekdays = working?.weekdays ?? [1];
    const firstFree = working ? firstDayToPlan(today(), minuteOfDayAt(Date.now()), working) : today();
    const from = [linkedDate(params.date), firstFree].sort()[1];
    const monday = state.monday ?? mondayOf(workingDaysFrom(from, weekdays, 1)[0]);
    const openDates = weekOf(monday).filter(date => date >= today());
    const dates = state.dates ?? openDates.filter(date => date >= firstFree && weekdays.includes(weekdayOf(date)));
    const chosenIds = params.customerIds?.split(',') ?? null;
    const {data: candidates, error} = useReadWhen(
        !!working,
        weekCandidates,
        agentId,
        addDays(monday, 6),
        chosenIds,
        state.addedIds,
    );
    const chosen = candidates?.filter(customer => !state.skippedIds.includes(customer.id)) ?? [];

    function request(): WeekRequest {
        try {
            const {durationMin, mostPerDay} = parse(limits, state);
            return {
                agentId,
                dates: dates.length > 0 ? dates : refuse('visits.route.week.chooseDay'),
                customers: chosen.length > 0 ? chosen : refuse('visits.route.week.chooseSomeone'),
                durationMin,
                mostPerDay: mostPerDay ?? undefined,
                actionId: params.actionId,
            };
        } catch (refusal) {
            const problems = refusal instanceof Refusal ? refusal.problems : [];
            setErrors(Object.fromEntries(problems.map(problem => [problem.path, describeProblem(problem)])));
            throw refusal;
        }
    }

    function change(changes: Partial<Chosen>) {
        setErrors({});
        setState({...state, ...changes});
    }

    function include(ids: string[], isIncluded: boolean) {
        const skippedIds = state.skippedIds.filter(id => !ids.includes(id));
        const unlisted = ids.filter(id => !candidates?.some(customer => customer.id === id));
        change(
            isIncluded
                ? {skippedIds, addedIds: [...state.addedIds, ...unlisted]}
                : {skippedIds: [...skippedIds, ...ids]},
        );
    }

    return {
        ...state,
        portfolio,
        include,
        working,
        monday,
        openDates,
        dates,
        candidates,
        error,
        chosen,
        errors,
        change,
        request,
    };
}

export type WeekChoices = ReturnType<typeof useWeekChoices>;
