import {z} from 'zod';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {applicationsOf} from '../../rules/harvest/inputs';
import {defineProjection} from '../database/localTable';

/** One row for each application of each input. A lost crop needs nothing after the day it was lost. */
export const PlanApplication = defineProjection({
    name: 'planApplication',
    source: HarvestPlan,
    columns: {
        season: z.string(),
        cropId: z.string(),
        productId: z.string(),
        date: z.string(),
        /** In the product's dose unit. */
        quantity: z.number(),
        /** In the unit that the product is sold in, not rounded. */
        packs: z.number(),
        valueCents: z.int(),
    },
    indexes: [['customerId', 'date'], ['season']],
    rows: ({inputs, areaHa, startDate, season, cropId, lostDate}) =>
        inputs.flatMap(line =>
            applicationsOf(line, areaHa, startDate)
                .filter(({date}) => lostDate === null || date <= lostDate)
                .map(application => ({...application, season, cropId, productId: line.productId})),
        ),
});

export const PlanPlot = defineProjection({
    name: 'planPlot',
    source: HarvestPlan,
    columns: {plotId: z.string()},
    indexes: [['plotId']],
    rows: plan => plan.plots.map(({plotId}) => ({plotId})),
});
