import {Crop} from '../../entities/Crop';
import {InputPackage} from '../../entities/InputPackage';
import {Product} from '../../entities/Product';
import {byId} from '../../rules/harvest/collections';
import {fold} from '../../rules/text';
import {db, type Reader, sql} from '../database';

const byName = (a: {name: string}, b: {name: string}) => fold(a.name).localeCompare(fold(b.name));

/** The whole catalogue, retired crops included. */
export async function listCrops(reader: Reader = db): Promise<Crop[]> {
    return (await reader.find(Crop)).sort(byName);
}

export async function listPackages(cropId: string): Promise<InputPackage[]> {
    return (await db.find(InputPackage, sql`cropId = ${cropId}`)).sort(byName);
}

export async function productsOf(lines: {productId: string}[], reader: Reader = db): Promise<Map<string, Product>> {
    return byId(await reader.find(Product, sql`id IN ${[...new Set(lines.map(line => line.productId))]}`));
}
