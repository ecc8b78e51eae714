import {PLAN_STATUSES} from '../../rules/harvest/plan';
import {parseSeason, type Season, seasonOf} from '../../rules/seasons';
import {today} from '../../services/session/clock';
import type {PlanFilter} from '../../services/harvest/filter';

/** What the dashboard's totals narrow the list by. Its own filter bar cannot set them. */
export const NARROWINGS = ['municipalityId', 'agentId', 'harvestMonth', 'inputMonth', 'productId', 'flagged'] as const;

export type FilterParams = {
    [Name in (typeof NARROWINGS)[number] | 'season' | 'cropId' | 'status']?: string;
} & {
    /** Says in words what the list was narrowed by. */
    label?: string;
};

export function seasonParam(season?: string): Season {
    return parseSeason(season ?? '') ?? seasonOf(today());
}

export function filterOf(params: FilterParams): PlanFilter & {season: Season} {
    const {cropId, municipalityId, agentId, harvestMonth, inputMonth, productId} = params;
    const status = PLAN_STATUSES.find(each => each === params.status);
    return {
        season: seasonParam(params.season),
        status,
        cropId,
        municipalityId,
        agentId,
        harvestMonth,
        inputMonth,
        productId,
    };
}
