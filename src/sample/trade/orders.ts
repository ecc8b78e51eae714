import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Product} from '../../entities/Product';
import {SalesOrder} from '../../entities/SalesOrder';
import {addDays} from '../../rules/dates';
import {byId, groupBy} from '../../lib/lists';
import {packsToBuy} from '../../rules/harvest/inputs';
import type {Sample} from '../sample';

const TERM_DAYS = 180;

/** Each plan's grower buys part of its inputs from us, some weeks before planting. */
export function addOrders(sample: Sample): void {
    const {random, today} = sample;
    const customers = byId(sample.all(Customer));
    const products = byId(sample.all(Product));
    const packages = groupBy(sample.all(InputPackage), recipe => recipe.cropId);
    let recent = 0;

    for (const plan of sample.all(HarvestPlan)) {
        const date = addDays(plan.startDate, -random.int(20, 50));
        const needs = plan.inputs.length > 0 ? plan.inputs : packages.get(plan.cropId)?.[0].lines ?? [];
        const bought = needs.filter(() => random.chance(0.6));
        if (date > today || bought.length === 0 || random.chance(0.17)) {
            continue;
        }
        const turn =
            date > addDays(today, -30) || (recent < 5 && date > addDays(today, -TERM_DAYS)) ? recent++ % 8 : -1;
        const awaitsPriceApproval = turn === 2;
        const dueDate = addDays(date, TERM_DAYS);
        const status =
            turn === 0
                ? 'pending_credit'
                : turn === 2 || turn === 4
                ? 'draft'
                : random.chance(0.03)
                ? 'cancelled'
                : 'confirmed';
        sample.add(SalesOrder, {
            customerId: plan.customerId,
            agentId: (customers.get(plan.customerId) as Customer).ownerId,
            date,
            season: plan.season,
            status,
            awaitsPriceApproval,
            paymentTermDays: TERM_DAYS,
            deliveryDate: addDays(plan.startDate, -7),
            paidDate: status === 'confirmed' && dueDate <= today ? dueDate : null,
            createdAt: Date.parse(date),
            lines: bought.map((line, index) => {
                const {packSize, listPriceCents} = products.get(line.productId) as Product;
                const percent = awaitsPriceApproval && index === 0 ? 76 : random.pick([100, 100, 97, 95]);
                return {
                    productId: line.productId,
                    quantity: packsToBuy(line.doseHa * line.applications * plan.areaHa, packSize),
                    unitPriceCents: Math.round((listPriceCents * percent) / 100),
                };
            }),
        });
    }
}
