import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {boundary} from './core/boundary';
import {defineEntity, type RecordOf} from './core/entity';
import {id, name, optional, ref, text} from './core/fields';
import {TENURES} from './Plot';

const parcel = {id: id(), name: name(), boundary: optional(boundary())};

export const projectProperty = z.object({
    ...parcel,
    areaHa: optional(z.number()),
    municipality: optional(z.string().max(300)),
    landRegistry: text(),
    ruralRegistry: text(),
    lat: optional(z.number()),
    lng: optional(z.number()),
});
export type ProjectProperty = z.output<typeof projectProperty>;

export const projectPlot = z.object({...parcel, areaHa: z.number(), propertyId: id(), tenure: z.enum(TENURES)});
export type ProjectPlot = z.output<typeof projectPlot>;

/** A property or a plot as a project was submitted with it. It stands alone, since a boundary can be large. */
export const SubmittedLand = defineEntity({
    name: 'submittedLand',
    scope: 'customer',
    fields: {customerId: ref('customer'), property: optional(projectProperty), plot: optional(projectPlot)},
    indexes: [['customerId']],
    writers: FIELD_STAFF,
    frozen: () => ['property', 'plot', 'deleted'],
});
export type SubmittedLand = RecordOf<typeof SubmittedLand>;
