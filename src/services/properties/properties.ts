import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {Plot} from '../../entities/Plot';
import {Property, propertyAreaHa} from '../../entities/Property';
import type {LatLng} from '../../rules/geo';
import {db, sql, type Undo, writeWithUndo} from '../database';
import {townLabel} from './municipalities';

export interface Farm extends Property {
    municipality: string;
    plots: Plot[];
    /** From the boundary, else as typed, else the sum of the plots. */
    totalHa: number | null;
}

/** So that "T2" comes before "T10". */
const byName = new Intl.Collator('pt-BR', {numeric: true});
const sorted = <Item extends {name: string}>(items: Item[]) => items.sort((a, b) => byName.compare(a.name, b.name));

async function withLand(properties: Property[]): Promise<Farm[]> {
    const plots = sorted(await db.find(Plot, sql`propertyId IN ${properties.map(({id}) => id)}`));
    const towns = await db.find(Municipality, sql`id IN ${properties.map(({municipalityId}) => municipalityId ?? '')}`);
    return sorted(properties).map(property => {
        const own = plots.filter(plot => plot.propertyId === property.id);
        const town = towns.find(({id}) => id === property.municipalityId);
        return {
            ...property,
            plots: own,
            municipality: town ? townLabel(town) : '',
            totalHa: propertyAreaHa(property, own),
        };
    });
}

export async function farmsOfCustomer(customerId: string | null | undefined): Promise<Farm[]> {
    return customerId ? withLand(await db.find(Property, sql`customerId = ${customerId}`)) : [];
}

export async function getFarm(propertyId: string): Promise<(Farm & {customer: Customer}) | null> {
    const property = await db.get(Property, propertyId);
    return property && {...(await withLand([property]))[0], customer: await db.require(Customer, property.customerId)};
}

/** Somewhere to open a map for land that has no place yet: in its town, else at its owner's, else at any customer's. */
export async function placeNear(customerId: string, municipalityId: string | null): Promise<LatLng | null> {
    for (const condition of [sql`municipalityId = ${municipalityId}`, sql`customerId = ${customerId}`, sql`1`]) {
        const [place] = await db.rows<LatLng>(
            sql`SELECT lat, lng FROM ${Property} WHERE ${condition} AND lat IS NOT NULL LIMIT 1`,
        );
        if (place) {
            return place;
        }
    }
    return null;
}

/** Deletes a property with its plots, and returns the way to undo it. */
export function removeProperty(id: string): Promise<Undo> {
    return writeWithUndo(async tx => {
        await tx.remove(Property, id);
        await tx.updateWhere(Plot, sql`propertyId = ${id}`, {deleted: true});
    });
}
