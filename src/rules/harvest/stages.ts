import {addDays, type CalendarDate, daysBetween} from '../dates';
import {fold} from '../../lib/text';
import type {PlanDates, Span} from './plan';

export interface StageTiming {
    code: string;
    name: string;
    day: number;
    key: boolean;
}

export interface Sighting {
    date: CalendarDate;
    stageCode: string;
}

export type DatedStage = StageTiming & {date: CalendarDate};

export interface StageCalendar {
    stages: DatedStage[];
    /** How many days behind the plan the crop was seen to be; negative when ahead. */
    shiftDays: number;
    /** The sighting that the dates rest on. */
    sighting: Sighting | null;
}

type Growing = Span & Pick<PlanDates, 'plantDate' | 'harvestDate' | 'status'>;

export function inOrder(stages: StageTiming[]): StageTiming[] {
    return [...stages].sort((a, b) => a.day - b.day);
}

/**
 * The day each stage should begin. The crop's usual timing is stretched to the plan's own cycle. If the latest sighting
 * falls outside the days expected for its stage, every stage moves so that this one begins on the day it was seen.
 */
export function stageCalendar(
    plan: Growing,
    crop: {cycleDays: number; stages: StageTiming[]},
    sightings: Sighting[],
): StageCalendar {
    const cycleDays = plan.plantDate === null ? crop.cycleDays : daysBetween(plan.startDate, plan.harvestDate);
    const timings = inOrder(crop.stages);
    const days = timings.map(({day}) => Math.round((day * cycleDays) / crop.cycleDays));
    const codes = timings.map(({code}) => fold(code));
    const indexOf = ({stageCode}: Sighting) => codes.indexOf(fold(stageCode));
    const sighting = sightings
        .filter(seen => seen.date >= plan.startDate && indexOf(seen) >= 0)
        .reduce<Sighting | null>((latest, seen) => (latest && latest.date > seen.date ? latest : seen), null);

    let shiftDays = 0;
    if (sighting) {
        const [index, seenDay] = [indexOf(sighting), daysBetween(plan.startDate, sighting.date)];
        const isAsExpected = seenDay >= days[index] && seenDay < (days[index + 1] ?? Infinity);
        shiftDays = isAsExpected ? 0 : seenDay - days[index];
    }
    const stages = timings.map((stage, index) => ({
        ...stage,
        date: addDays(plan.startDate, Math.max(0, days[index] + shiftDays)),
    }));
    return {stages, shiftDays, sighting};
}

/** The stage that the crop should be in on a day; null before the first, and once the plan is closed. */
export function stageOn(date: CalendarDate, plan: Pick<Growing, 'status'>, {stages}: StageCalendar): DatedStage | null {
    const isClosed = plan.status === 'harvested' || plan.status === 'lost';
    return isClosed ? null : stages.filter(stage => stage.date <= date).pop() ?? null;
}

/** A visit this many days before a stage still counts for it. */
const EARLY_VISIT_DAYS = 3;
const WORTH_A_VISIT_DAYS = 14;

/** The first key stage that calls for a visit: it begins by `until` or began in the last 14 days, and nobody has been. */
export function keyStageDue(
    {stages}: StageCalendar,
    lastSeen: CalendarDate | null,
    today: CalendarDate,
    until: CalendarDate,
): DatedStage | null {
    const isDue = ({key, date}: DatedStage) =>
        key &&
        date <= until &&
        daysBetween(date, today) <= WORTH_A_VISIT_DAYS &&
        (lastSeen ?? '') < addDays(date, -EARLY_VISIT_DAYS);
    return stages.find(isDue) ?? null;
}
