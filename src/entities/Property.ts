import {sumOf} from '../lib/lists';
import {areaHaOf, innerPoint} from '../rules/geo';
import {z} from 'zod';
import type {Land} from '../rules/harvest/landUse';
import {FIELD_STAFF} from '../rules/roles';
import {boundary, hectares} from './core/boundary';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {erpCode, name, notes, optional, point, position, ref, text} from './core/fields';

export const Property = defineEntity({
    name: 'property',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        name: name(),
        erpCode: erpCode(),
        municipalityId: optional(ref('municipality')),
        point: optional(position()),
        gate: optional(point()),
        /** The boundary's area, else the typed one. With neither, see `propertyAreaHa`. */
        areaHa: optional(hectares().positive()),
        /** How to get in: the road, the gate, the dogs. */
        access: notes(),
        landRegistry: text(),
        ruralRegistry: text(),
        /** Where a visit goes: the gate, else the point, else a point inside the boundary. */
        lat: optional(z.number()),
        lng: optional(z.number()),
        boundary: optional(boundary()),
    },
    indexes: [
        ['customerId', 'id', 'municipalityId', 'areaHa', 'deleted'],
        ['municipalityId'],
        ['lat', 'lng', 'customerId', 'deleted'],
        ['erpCode'],
    ],
    writers: FIELD_STAFF,
    together: [['boundary', 'areaHa']],
    naturalKey: property => [fold(property.name)],
    tellsApart: ['erpCode', 'municipalityId'],
    derive: property => {
        const place = property.gate ?? property.point ?? (property.boundary && innerPoint(property.boundary));
        const areaHa = property.boundary ? areaHaOf(property.boundary) : property.areaHa;
        return {areaHa, lat: place?.lat ?? null, lng: place?.lng ?? null};
    },
});
export type Property = RecordOf<typeof Property>;

/** The boundary's area, else the typed one, else the sum of the property's plots; null when nothing is known. */
export function propertyAreaHa(property: Pick<Property, 'areaHa'>, itsPlots: {areaHa: number}[]): number | null {
    return property.areaHa ?? (sumOf(itsPlots, plot => plot.areaHa) || null);
}

export function landOf(property: Pick<Property, 'name' | 'areaHa'>, itsPlots: Land['plots']): Land {
    return {name: property.name, areaHa: propertyAreaHa(property, itsPlots), plots: itsPlots};
}
