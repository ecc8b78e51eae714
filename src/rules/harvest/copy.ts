import {addMonths} from '../dates';
import {derivedId} from '../../lib/ids';
import {type Season, shiftSeason} from '../seasons';
import type {Land, LandUser} from './landUse';
import {areaOf, expectedKgOf, type PlanDates, spanOf} from './plan';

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
        lostDate: null,
        lostReason: '',
        priceCents: null,
        notes: '',
    };
    return {...copy, ...spanOf(copy), expectedKg: expectedKgOf(copy)};
}
