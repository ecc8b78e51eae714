import {parse} from '../../entities/core/parse';
import {InputPackage} from '../../entities/InputPackage';
import {Leaflet, leafletId} from '../../entities/Leaflet';
import {Product, type ProductCategory} from '../../entities/Product';
import {SprayApplication, sprayApplicationId} from '../../entities/SprayApplication';
import {SprayMix} from '../../entities/SprayMix';
import {Visit} from '../../entities/Visit';
import {type Spray, spray as sprayFields, type SprayProduct} from '../../entities/visitRecord';
import {derivedId} from '../../lib/ids';
import {fold} from '../../lib/text';
import type {CalendarDate} from '../../rules/dates';
import {convertDose} from '../../rules/scouting/doses';
import {db, sql, type Undo, write, writeWithUndo} from '../database';

export const SPRAYED_CATEGORIES: ProductCategory[] = ['fungicide', 'insecticide', 'herbicide', 'adjuvant'];

export type OfferedProduct = Pick<SprayProduct, 'productId' | 'productName' | 'doseUnit'> & {dosePerHa: number | null};

const MOST_OFFERED = 12;

/** What a spray on this crop can start from: the saved mixes, and the products that its packages and leaflets name. */
export async function sprayGuide(cropId: string | null) {
    const ofCrop = sql`cropId = ${cropId}`;
    const [packages, leaflets, mixes] = await Promise.all([
        db.find(InputPackage, sql`${ofCrop} ORDER BY name`),
        db.find(Leaflet, ofCrop),
        db.find(SprayMix, sql`${ofCrop} ORDER BY name`),
    ]);
    const lines = packages.flatMap(recipe => recipe.lines);
    const idsOf = (named: {productId: string}[]) => named.map(({productId}) => productId);
    const [likely, mixed] = await Promise.all([
        db.find(
            Product,
            sql`active = 1 AND category IN ${SPRAYED_CATEGORIES}
                ORDER BY id IN ${idsOf(lines)} DESC, id IN ${idsOf(leaflets)} DESC, sortName LIMIT ${MOST_OFFERED}`,
        ),
        db.find(Product, sql`id IN ${idsOf(mixes.flatMap(mix => mix.products))}`),
    ]);
    const usualDoses = Object.fromEntries(lines.map(line => [line.productId, line.doseHa]));
    /** In today's names and units, since a product's may have changed since the mix was saved. */
    const current = ({productId, dosePerHa, doseUnit}: SprayMix['products'][number]) =>
        mixed
            .filter(({id}) => id === productId)
            .map(product => offerOf(product, convertDose(dosePerHa, doseUnit, product.doseUnit)));
    return {
        leaflets,
        usualDoses,
        products: likely.map(product => offerOf(product, usualDoses[product.id])),
        mixes: mixes.map(mix => ({...mix, products: mix.products.flatMap(current)})),
    };
}

export function offerOf({id, name, doseUnit}: Product, dosePerHa: number | null = null): OfferedProduct {
    return {productId: id, productName: name, doseUnit, dosePerHa};
}

/** The water rate and tank of the grower's last spray, since he seldom changes his sprayer. */
export async function lastSprayer(customerId: string): Promise<Pick<Spray, 'waterLHa' | 'tankL'>> {
    const [visit] = await db.find(
        Visit,
        sql`customerId = ${customerId} AND sprays != '[]' ORDER BY +date DESC LIMIT 1`,
    );
    const {waterLHa = null, tankL = null} = visit?.sprays.slice(-1)[0] ?? {};
    return {waterLHa, tankL};
}

/** Adds a spray to a visit or replaces it, with its leaflets' intervals. With `mixName`, its products are kept as a mix. */
export function saveSpray(visitId: string, draft: unknown, mixName = ''): Promise<Visit> {
    return write(async transaction => {
        const spray = parse(sprayFields, draft);
        for (const product of spray.products) {
            const leaflet = await transaction.get(Leaflet, leafletId(product.productId, spray.cropId));
            product.preHarvestDays = leaflet?.preHarvestDays ?? null;
            product.reentryHours = leaflet?.reentryHours ?? null;
        }
        if (mixName.trim()) {
            const id = derivedId(SprayMix.name, spray.cropId, fold(mixName));
            await transaction.save(SprayMix, {...spray, id, name: mixName});
        }
        const {sprays} = await transaction.require(Visit, visitId);
        const replaced = sprays.map(other => (other.id === spray.id ? spray : other));
        return transaction.update(Visit, visitId, {sprays: replaced.includes(spray) ? replaced : [...sprays, spray]});
    });
}

export function removeSpray(visitId: string, sprayId: string): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const {sprays} = await transaction.require(Visit, visitId);
        await transaction.update(Visit, visitId, {sprays: sprays.filter(({id}) => id !== sprayId)});
    });
}

export function markApplied(
    {id: visitId, customerId}: Pick<Visit, 'id' | 'customerId'>,
    sprayId: string,
    date: CalendarDate,
): Promise<Undo> {
    const application = {id: sprayApplicationId(sprayId), customerId, visitId, sprayId, date};
    return writeWithUndo(transaction => transaction.save(SprayApplication, application));
}

export function listMixes(): Promise<SprayMix[]> {
    return db.find(SprayMix, sql`1 ORDER BY cropId, name`);
}
