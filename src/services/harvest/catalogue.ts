import type {DraftOf} from '../../entities/core/entity';
import {Crop} from '../../entities/Crop';
import {Cultivar, cultivarKey} from '../../entities/Cultivar';
import type {PlanInput} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Product} from '../../entities/Product';
import {byId, memoize} from '../../lib/lists';
import {inputsCostCents} from '../../rules/harvest/inputs';
import {fold} from '../../lib/text';
import {today} from '../session/clock';
import {db, type Reader, sql, write} from '../database';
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

/** What it takes to give any number of plans a package, a cultivar or their seed. */
export function catalogueOf(cultivars: Cultivar[], packages: InputPackage[], products: Product[]) {
    const keyOf = memoize(cultivarKey);
    const byKey = new Map(cultivars.map(cultivar => [cultivar.cropId + keyOf(cultivar.name), cultivar]));
    return {
        cultivars,
        packages,
        products: byId(products),
        cultivarOf: (plan: {cropId: string; cultivar: string}) => byKey.get(plan.cropId + keyOf(plan.cultivar)),
    };
}
export type Catalogue = ReturnType<typeof catalogueOf>;

export async function loadCatalogue(reader: Reader = db): Promise<Catalogue> {
    const [cultivars, packages] = await Promise.all([reader.find(Cultivar), reader.find(InputPackage)]);
    const named = [...cultivars, ...packages.flatMap(recipe => recipe.lines)].flatMap(({productId}) => productId ?? []);
    return catalogueOf(
        cultivars,
        packages,
        await reader.find(Product, sql`category IN ('seed', 'fertiliser') OR id IN ${named}`),
    );
}
