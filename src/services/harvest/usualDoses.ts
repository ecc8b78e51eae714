import type {HarvestPlan} from '../../entities/HarvestPlan';
import type {InputPackage} from '../../entities/InputPackage';

export const dosesIn = (lines: InputPackage['lines'], productId: string) =>
    lines.filter(line => line.productId === productId).map(line => line.doseHa);

export const packedDoses = (packages: InputPackage[], productId: string) =>
    packages.flatMap(recipe => dosesIn(recipe.lines, productId));

/** A dose from the soil fits only its own land, so it is no guide to another. */
export const plannedDoses = (plan: HarvestPlan, productId: string) =>
    plan.soilProductIds.includes(productId) ? [] : dosesIn(plan.inputs, productId);
