import {addMonths, daysBetween} from '../dates';
import {derivedId} from '../../lib/ids';
import {type Season, shiftSeason} from '../seasons';
import {type Land, type LandUser, mayShareGround, overlapInTime} from './landUse';
import {areaOf, expectedKgOf, SAME_FIELD_SHARE, type PlanDates, spanOf} from './plan';

type Source = LandUser & PlanDates & {yieldKgHa: number; previousPlanId: string | null};

const copyId = (sourceId: string, season: Season) => derivedId('harvestPlan', sourceId, season);

/** The same planting a year on, on the days that it really took, with nothing of how last season went. */
export function copiedToNextSeason<Plan extends Source>(source: Plan, land: Land): Plan {
    const season = shiftSeason(source.season, 1);
    const plots = source.plots.filter(use => land.plots.some(plot => plot.id === use.plotId));
    const copy: Plan = {
        ...source,
        id: copyId(source.id, season),
        previousPlanId: source.previousPlanId && copyId(source.previousPlanId, season),
        season,
        plots,
        areaHa: areaOf({...source, plots}),
        status: source.plantDate ? 'planned' : 'planted',
        plantDate: source.plantDate && addMonths(source.startDate, 12),
        harvestDate: addMonths(source.actualHarvestDate ?? source.harvestDate, 12),
        actualPlantDate: null,
        actualHarvestDate: null,
        harvestedKg: null,
        plotHarvests: [],
        shifts: [],
        soilProductIds: [],
        dosing: null,
        lostDate: null,
        lostReason: '',
        priceCents: null,
        notes: '',
    };
    return {...copy, ...spanOf(copy), expectedKg: expectedKgOf(copy)};
}

type Planting = LandUser & {cropId: string; season: Season; secondCrop: boolean};

/** The copies that a property's own plans already stand for. Each plan covers no more than its area, the likest copy first. */
export function alreadyPlanned<Plan extends Planting>(copies: Plan[], plans: Planting[]): Set<Plan> {
    const covered = new Set(copies.filter(copy => plans.some(plan => plan.id === copy.id)));
    const pairs = plans
        .filter(plan => plan.season === copies[0]?.season && !copies.some(copy => copy.id === plan.id))
        .flatMap(plan =>
            copies
                .filter(copy => copy.cropId === plan.cropId && mayShareGround(plan, copy))
                .filter(copy => copy.secondCrop === plan.secondCrop || overlapInTime(plan, copy))
                .map(copy => ({
                    plan,
                    copy,
                    isApart: Number(!overlapInTime(plan, copy)),
                    haOff: Math.abs(plan.areaHa - copy.areaHa),
                    daysOff: Math.abs(daysBetween(plan.startDate, copy.startDate)),
                })),
        )
        .sort((a, b) => a.isApart - b.isApart || a.haOff - b.haOff || a.daysOff - b.daysOff);
    const leftHa = new Map<Planting, number>();
    for (const {plan, copy} of pairs) {
        if (!covered.has(copy) && (leftHa.get(plan) ?? Infinity) >= copy.areaHa * SAME_FIELD_SHARE) {
            covered.add(copy);
            leftHa.set(plan, (leftHa.get(plan) ?? plan.areaHa) - copy.areaHa);
        }
    }
    return covered;
}
