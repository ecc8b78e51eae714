import type {PlanInput} from '../../entities/HarvestPlan';
import type {DoseUnit, Product} from '../../entities/Product';
import {formulaIn} from '../../rules/soil/doses';

export const KG_PER_DOSE_UNIT: Partial<Record<DoseUnit, number>> = {g: 0.001, kg: 1, t: 1000};

/** A fertiliser's name often holds its formula. */
export function formulaOf(product: Product | undefined) {
    return product?.category === 'fertiliser' ? formulaIn(product.formula || product.name) : null;
}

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
