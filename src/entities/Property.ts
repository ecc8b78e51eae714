import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {name, notes, optional, point, position, ref, text} from './core/fields';

export const Property = defineEntity({
    name: 'property',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        name: name(),
        municipalityId: optional(ref('municipality')),
        point: optional(position()),
        gate: optional(point()),
        areaHa: optional(z.number().positive()),
        /** How to get in: the road, the gate, the dogs. */
        access: notes(),
        landRegistry: text(),
        ruralRegistry: text(),
        /** Where a visit goes: the gate, else the point, else a point inside the boundary. */
        lat: optional(z.number()),
        lng: optional(z.number()),
    },
    indexes: [['customerId'], ['municipalityId']],
    writers: FIELD_STAFF,
    derive: property => {
        const place = property.gate ?? property.point;
        return {lat: place?.lat ?? null, lng: place?.lng ?? null};
    },
});
export type Property = RecordOf<typeof Property>;
