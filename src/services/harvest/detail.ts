import isDeepEqual from 'fast-deep-equal';
import {overuseProblem} from '../../entities/checks/overuse';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {YieldEstimate} from '../../entities/YieldEstimate';
import {planEconomics} from '../../rules/harvest/economics';
import {overusesOf} from '../../rules/harvest/landUse';
import {db, sql} from '../database';
import {listCrops, loadCatalogue, productsOf} from './catalogue';
import {loadLand} from './land';
import {getPlan} from './plans';
import {reseeded, seedOf} from './revision';
import {placePlans} from './seasonMap';

/** Everything that a plan's page and its PDF show. */
export async function planDetail(id: string) {
    const plan = await getPlan(id);
    const here = await loadLand(plan?.propertyId);
    if (!plan || !here) {
        return null;
    }
    const [crops, catalogue] = await Promise.all([listCrops(), loadCatalogue()]);
    const seed = seedOf(plan, catalogue);
    const sold = catalogue.cultivars.filter(({productId}) => productId === seed.line?.productId);
    const priceCents = plan.priceCents ?? plan.crop.priceCents;
    const market = {yieldKgHa: plan.currentYieldKgHa, priceCents: priceCents ?? 0, sackKg: plan.crop.sackKg};
    const [place] = await placePlans([plan]);
    return {
        plan,
        here,
        place,
        cultivar: seed.cultivar,
        seedProduct: seed.product,
        /** The cultivar whose seed the plan buys, where it plants another. */
        otherSeed: plan.cultivar && !sold.some(each => each === seed.cultivar) ? sold[0]?.name : undefined,
        /** The inputs do not hold the seed that the population asks for. */
        isSeedStale: !!plan.plantsHa && !isDeepEqual(reseeded(plan, catalogue), plan.inputs),
        plotNames: here.land.plots
            .filter(plot => plan.plots.some(use => use.plotId === plot.id))
            .map(plot => plot.name),
        flags: overusesOf(plan, here.plans, here.land).map(overuse => overuseProblem(overuse, crops)),
        next: here.plans.filter(other => other.previousPlanId === id),
        estimates: await db.find(YieldEstimate, sql`planId = ${id} ORDER BY date, createdAt`),
        receipts: await db.find(ProductionReceipt, sql`planId = ${id} ORDER BY date DESC`),
        products: await productsOf(plan.inputs),
        /** Null while the crop has no price. */
        market: priceCents === null ? null : market,
        economics: planEconomics(plan, market),
    };
}
export type PlanDetail = NonNullable<Awaited<ReturnType<typeof planDetail>>>;
