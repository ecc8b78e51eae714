import type {Season} from '../seasons';
import {tidy} from '../units';
import {sumOf} from '../../lib/lists';
import {type LandUser, mayShareGround} from './landUse';

/** The best and worst real harvests are well within this; a sack typed as a kg is 15 to 60 times off. */
const UNUSUAL_RATIO = 3;
const SEASONS_OF_HISTORY = 3;
/** Half a 60 kg sack, so that a proposal is a round figure in kg and in sacks. */
const PROPOSAL_STEP_KG = 30;

export function isUnusualYield(yieldKgHa: number, usualYieldKgHa: number | null): boolean {
    return (
        usualYieldKgHa !== null &&
        (yieldKgHa > usualYieldKgHa * UNUSUAL_RATIO || yieldKgHa < usualYieldKgHa / UNUSUAL_RATIO)
    );
}

interface PastPlan extends Pick<LandUser, 'plots' | 'areaHa'> {
    cropId: string;
    secondCrop: boolean;
    season: Season;
    harvestedKg: number | null;
}

export interface YieldProposal {
    yieldKgHa: number;
    basis: 'plots' | 'property' | 'catalogue';
    seasons: number;
}

/** The area-weighted yield of the crop's last three harvested seasons on those plots, else on the property. */
export function proposeYield(
    plan: Pick<PastPlan, 'cropId' | 'secondCrop' | 'plots'>,
    propertyPlans: PastPlan[],
    usualYieldKgHa: number | null,
): YieldProposal | null {
    const ofCrop = propertyPlans.filter(past => past.cropId === plan.cropId && past.harvestedKg !== null);
    const ofSameKind = ofCrop.filter(past => past.secondCrop === plan.secondCrop);
    const onProperty = ofSameKind.length > 0 ? ofSameKind : ofCrop;
    const onPlots = onProperty.filter(past => plan.plots.length * past.plots.length > 0 && mayShareGround(plan, past));
    const history = onPlots.length > 0 ? onPlots : onProperty;
    if (history.length === 0) {
        return usualYieldKgHa === null ? null : {yieldKgHa: usualYieldKgHa, basis: 'catalogue', seasons: 0};
    }
    const seasons = [...new Set(history.map(past => past.season))].sort().slice(-SEASONS_OF_HISTORY);
    const recent = history.filter(past => seasons.includes(past.season));
    const kg = recent.reduce((sum, past) => sum + (past.harvestedKg ?? 0), 0);
    return {
        yieldKgHa: Math.round(kg / sumOf(recent, past => past.areaHa) / PROPOSAL_STEP_KG) * PROPOSAL_STEP_KG,
        basis: onPlots.length > 0 ? 'plots' : 'property',
        seasons: seasons.length,
    };
}

export interface FieldCounts {
    plantsPerMetre: number;
    rowSpacingCm: number;
    /** Pods, ears or heads. */
    fruitsPerPlant: number;
    grainsPerFruit: number;
    thousandGrainG: number;
    lossPercent: number;
}

export function plantsPerHa({plantsPerMetre, rowSpacingCm}: Pick<FieldCounts, 'plantsPerMetre' | 'rowSpacingCm'>) {
    return tidy((plantsPerMetre * 10_000) / (rowSpacingCm / 100));
}

export function yieldFromCounts(counts: FieldCounts): number {
    const grainsPerHa = plantsPerHa(counts) * counts.fruitsPerPlant * counts.grainsPerFruit;
    return Math.round(((grainsPerHa * counts.thousandGrainG) / 1e6) * (1 - counts.lossPercent / 100));
}
