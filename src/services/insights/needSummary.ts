import {z} from 'zod';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {SalesOrder} from '../../entities/SalesOrder';
import {defineLocalTable} from '../database/localTable';
import type {Summary} from '../database/summaries';

/** Holds nothing of the product, so that a new price outdates no row. */
export const NeedSummary: Summary = {
    ...defineLocalTable({
        name: 'needSummary',
        columns: {
            customerId: z.string(),
            season: z.string(),
            productId: z.string(),
            needed: z.number(),
            firstDate: z.string().nullable(),
            lastDate: z.string().nullable(),
            packs: z.number(),
            agentId: z.string(),
            soldCents: z.int(),
        },
        key: ['season', 'agentId', 'productId', 'customerId'],
    }),
    sources: [Customer, HarvestPlan, SalesOrder],
};
