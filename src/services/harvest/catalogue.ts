import type {DraftOf} from '../../entities/core/entity';
import {Crop} from '../../entities/Crop';
import type {PlanInput} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Product} from '../../entities/Product';
import {byId} from '../../lib/lists';
import {inputsCostCents} from '../../rules/harvest/inputs';
import {fold} from '../../lib/text';
import {today} from '../session/clock';
import {db, sql, write} from '../database';
import {atCataloguePrices} from './costing';

const byName = (a: {name: string}, b: {name: string}) => fold(a.name).localeCompare(fold(b.name));

/** The whole catalogue, retired crops included. */
export async function listCrops(): Promise<Crop[]> {
    return (await db.find(Crop)).sort(byName);
}

/** A price that someone types is dated, and is no longer an example. */
export function saveCrop(id: string, changes: Partial<DraftOf<typeof Crop>>): Promise<Crop> {
    const priced = changes.priceCents === undefined ? {} : {priceDate: today(), priceIsExample: false};
    return write(async transaction => {
        const stored = await transaction.get(Crop, id);
        return transaction.save(Crop, {...stored, ...changes, ...priced, id} as DraftOf<typeof Crop>);
    });
}

export async function productsOf(lines: {productId: string}[]): Promise<Map<string, Product>> {
    return byId(await db.find(Product, sql`id IN ${[...new Set(lines.map(line => line.productId))]}`));
}

export interface PricedPackage extends InputPackage {
    /** Its lines at today's prices, ready for a plan. */
    inputs: PlanInput[];
    centsPerHa: number;
}

export async function listPackages(cropId: string): Promise<PricedPackage[]> {
    const packages = (await db.find(InputPackage, sql`cropId = ${cropId}`)).sort(byName);
    const products = await productsOf(packages.flatMap(recipe => recipe.lines));
    return packages.map(recipe => {
        const inputs = atCataloguePrices(recipe.lines, products);
        return {
            ...recipe,
            inputs,
            centsPerHa: inputsCostCents({inputs, areaHa: 1, startDate: today(), lostDate: null}),
        };
    });
}
