import {type CalendarDate, daysBetween} from '../dates';
import type {Problem} from '../refusal';
import {type Season, startYearOf} from '../seasons';
import {tidy} from '../units';
import {sumOf} from '../../lib/lists';

export const PLAN_STATUSES = ['planned', 'planted', 'harvested', 'lost'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export interface PlanDates {
    season: Season;
    status: PlanStatus;
    /** Null for a perennial. */
    plantDate: CalendarDate | null;
    harvestDate: CalendarDate;
    actualPlantDate: CalendarDate | null;
    actualHarvestDate: CalendarDate | null;
    lostDate: CalendarDate | null;
}

/** The end day is free for the next planting. */
export interface Span {
    startDate: CalendarDate;
    endDate: CalendarDate;
}

/** Winter crops are planted before their season's July, and second crops are harvested after its June. */
const MAX_DAYS_OUTSIDE_SEASON = 365;

/** Two areas may be one field, measured or planned again, while the smaller is this much of the larger. */
export const SAME_FIELD_SHARE = 0.85;

export function areaOf({plots, areaHa}: {plots: {areaHa: number}[]; areaHa: number}): number {
    return plots.length > 0 ? tidy(sumOf(plots, use => use.areaHa)) : areaHa;
}

export function expectedKgOf(plan: {areaHa: number; yieldKgHa: number}): number {
    return tidy(plan.areaHa * plan.yieldKgHa);
}

export function seasonSpan(season: Season): Span {
    const year = startYearOf(season);
    return {startDate: `${year}-07-01`, endDate: `${year + 1}-07-01`};
}

export function spanOf(plan: PlanDates): Span {
    if (plan.plantDate === null) {
        return seasonSpan(plan.season);
    }
    return {
        startDate: plan.actualPlantDate ?? plan.plantDate,
        endDate: plan.actualHarvestDate ?? plan.lostDate ?? plan.harvestDate,
    };
}

export function isOpenPlan({status}: {status: PlanStatus}): boolean {
    return status === 'planned' || status === 'planted';
}

function isFarFromSeason(date: CalendarDate, season: Season): boolean {
    const {startDate, endDate} = seasonSpan(season);
    const daysOutside =
        date < startDate ? daysBetween(date, startDate) : date > endDate ? daysBetween(endDate, date) : 0;
    return daysOutside > MAX_DAYS_OUTSIDE_SEASON;
}

export function dateProblems(plan: PlanDates): (Problem | false)[] {
    const {plantDate, harvestDate, actualPlantDate, actualHarvestDate, lostDate, status, season} = plan;
    const planted = actualPlantDate ?? plantDate ?? '';
    const key = 'harvest.errors.harvestBeforePlanting';
    return [
        (harvestDate <= (plantDate ?? '') || (isOpenPlan(plan) && harvestDate <= planted)) && {
            path: 'harvestDate',
            key,
        },
        actualHarvestDate !== null && actualHarvestDate <= planted && {path: 'actualHarvestDate', key},
        lostDate !== null && lostDate < planted && {path: 'lostDate', key: 'harvest.errors.lostBeforePlanting'},
        status === 'harvested' && actualHarvestDate === null && {path: 'actualHarvestDate', key: 'errors.required'},
        status === 'lost' && lostDate === null && {path: 'lostDate', key: 'errors.required'},
        isFarFromSeason(plantDate ?? harvestDate, season) && {
            path: plantDate ? 'plantDate' : 'harvestDate',
            key: 'harvest.errors.farFromSeason',
            params: {season},
        },
    ];
}
