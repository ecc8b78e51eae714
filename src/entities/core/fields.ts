import {z} from 'zod';
import {memoizeLast} from '../../lib/lists';
import {parseSeason} from '../../rules/seasons';

const MAX_CENTS = 100_000_000_000_00;

export const name = (max = 200) => z.string().trim().min(1).max(max);
export const text = (max = 200) => z.string().trim().max(max).default('');
export const notes = () => text(10_000);
export const flag = (initial = false) => z.boolean().default(initial);
export const list = <Item extends z.ZodType>(item: Item, max = 500) =>
    z
        .array(item)
        .max(max)
        .default(() => []);
/** Null until it is given. Records never hold `undefined`. */
export const optional = <Value extends z.ZodType>(value: Value) => value.nullable().default(null);

export const id = () => z.uuid();
/** The id of another record, which must exist and, if it has a customer, have the same one. */
export const ref = (entityName: string) => z.uuid().meta({ref: entityName});

/** What the organisation's ERP calls the record. Imports match by it before anything else. */
export const erpCode = () => text(60);

export const calendarDate = () => z.iso.date();
export const instant = () => z.int().min(0);
export const minuteOfDay = () => z.int().min(0).max(1440);
const isSeason = memoizeLast((value: string) => parseSeason(value) === value);
export const season = () => z.string().refine(isSeason, 'errors.season');
export const cents = () => z.int().min(0).max(MAX_CENTS);
export const percent = (max = 100) => z.number().min(0).max(max);

const coordinates = {lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180)};
export const point = () => z.object(coordinates);
/** Where someone stood: from GPS with its accuracy, or typed in and flagged as manual. */
export const position = () => z.object({...coordinates, accuracyM: optional(z.number().min(0)), manual: flag()});
export type Position = z.output<ReturnType<typeof position>>;

/** A photo or document in app storage, named by the SHA-256 of its content. */
export const storedFile = () =>
    z.object({hash: z.string().regex(/^[0-9a-f]{64}$/), name: name(), mime: name(100), size: z.int().min(0)});
export type StoredFile = z.output<ReturnType<typeof storedFile>>;

/** The field under its default, nullable and optional wrappers. */
export function bareField(field: z.core.$ZodType): z.ZodType {
    return field instanceof z.ZodDefault ||
        field instanceof z.ZodNullable ||
        field instanceof z.ZodOptional ||
        field instanceof z.ZodPrefault
        ? bareField(field.unwrap())
        : (field as z.ZodType);
}
