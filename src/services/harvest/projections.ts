import {z} from 'zod';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {scheduleOf} from '../../rules/harvest/inputs';
import {defineProjection} from '../database/localTable';

/** One row for each application of each input. */
export const PlanApplication = defineProjection({
    name: 'planApplication',
    source: HarvestPlan,
    columns: {
        season: z.string(),
        cropId: z.string(),
        productId: z.string(),
        date: z.string(),
        month: z.string(),
        /** In the product's dose unit. */
        quantity: z.number(),
        /** In the unit that the product is sold in, not rounded. */
        packs: z.number(),
        valueCents: z.int(),
    },
    // Each holds all that is summed from it, already in its groups: by the needs, and by the dashboard.
    indexes: [
        ['season', 'customerId', 'productId', 'date', 'quantity', 'cropId', 'packs'],
        ['season', 'month', 'productId', 'cropId', 'quantity', 'valueCents'],
    ],
    rows: plan =>
        scheduleOf(plan).map(({line: {productId}, date, quantity, packs, valueCents}) => ({
            season: plan.season,
            cropId: plan.cropId,
            productId,
            date,
            month: date.slice(0, 7),
            quantity,
            packs,
            valueCents,
        })),
});

/** What each plan takes of each plot, and when. */
export const PlanPlot = defineProjection({
    name: 'planPlot',
    source: HarvestPlan,
    columns: {plotId: z.string(), areaHa: z.number(), startDate: z.string(), endDate: z.string()},
    indexes: [['plotId', 'startDate', 'endDate', 'areaHa']],
    rows: ({plots, status, startDate, endDate}) =>
        status === 'lost' ? [] : plots.map(({plotId, areaHa}) => ({plotId, areaHa, startDate, endDate})),
});
