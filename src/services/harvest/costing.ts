import type {PlanInput} from '../../entities/HarvestPlan';
import type {Product} from '../../entities/Product';

/** Input lines at today's catalogue packs and prices. A line whose product is unknown keeps what it had, or is left out. */
export function atCataloguePrices(
    lines: (Omit<PlanInput, 'packSize' | 'packPriceCents'> | PlanInput)[],
    products: Map<string, Product>,
): PlanInput[] {
    return lines.flatMap(line => {
        const product = products.get(line.productId);
        if (!product) {
            return 'packSize' in line ? [line] : [];
        }
        return [{...line, packSize: product.packSize, packPriceCents: product.listPriceCents}];
    });
}
