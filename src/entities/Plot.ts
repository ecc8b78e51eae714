import {z} from 'zod';
import {areaHaOf} from '../rules/geo';
import {SOIL_CLASSES} from '../rules/harvest/plantingWindows';
import {FIELD_STAFF} from '../rules/roles';
import {boundary, hectares} from './core/boundary';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {name, notes, optional, ref} from './core/fields';

export const TENURES = ['owned', 'rented'] as const;

export const Plot = defineEntity({
    name: 'plot',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        propertyId: ref('property'),
        name: name(),
        tenure: z.enum(TENURES).default('owned'),
        /** The boundary's area, else the typed one. */
        areaHa: hectares().default(0),
        /** For the planting windows of plans that state none. */
        soil: optional(z.enum(SOIL_CLASSES)),
        notes: notes(),
        boundary: optional(boundary()),
    },
    indexes: [['propertyId', 'id', 'areaHa', 'deleted'], ['customerId']],
    writers: FIELD_STAFF,
    together: [['boundary', 'areaHa']],
    naturalKey: plot => [plot.propertyId, fold(plot.name), plot.areaHa],
    frozen: () => ['propertyId'],
    derive: plot => (plot.boundary ? {areaHa: areaHaOf(plot.boundary)} : {}),
    validate: plot => [plot.areaHa <= 0 && {path: 'areaHa', key: 'properties.plotNeedsArea'}],
});
export type Plot = RecordOf<typeof Plot>;
