import {z} from 'zod';
import type {Entity} from '../../entities/core/entity';
import {bareField, type Position} from '../../entities/core/fields';
import {describeProblem, t, type TextKey} from '../../locales';
import * as areas from '../../locales/areas';
import {formatDate, formatInstant, formatMoney, formatNumber, formatTime, joinDetails} from '../../locales/format';
import type {Texts} from '../../locales/keys';
import {recordNames} from '../../locales/recordNames';
import {describeRisks} from '../../locales/windowWords';
import {PERIODS} from '../../rules/harvest/plantingWindows';
import type {Problem} from '../../rules/refusal';
import {type Names, TITLE_FIELDS} from './recordNames';

type Fields = Record<string, unknown>;

const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;
const INSTANT_FIELD = /^(at|time)$|At$/;

function nameOf(group: keyof typeof recordNames, key: string): string | null {
    return key in recordNames[group] ? t(`recordNames.${group}.${key}` as TextKey) : null;
}

export const typeLabel = (type: string) => nameOf('types', type) ?? type;

/** Null for the app's own bookkeeping, such as sort keys, which is not worth a line. */
export const fieldLabel = (field: string) =>
    nameOf('fields', field) ?? nameOf('fields', field.replace(/(Ids?|Cents)$/, ''));

/** A line for each, led by its field. */
export const describeProblems = (problems: Problem[]) =>
    problems
        .map(one => [fieldLabel(one.path.split('.')[0]), describeProblem(one)].filter(Boolean).join(': '))
        .join('\n');

/** The screens already word each choice, in the group of texts that has keys for most of its options. */
function choiceLabel(options: unknown[], choice: string): string {
    const groups: [string, Texts][] = Object.entries(areas);
    let best = {matches: 1, path: ''};
    for (const [path, texts] of groups) {
        const isWorded = (key: unknown) => Array.isArray(texts[key as string]);
        const matches = isWorded(choice) ? options.filter(isWorded).length : 0;
        best = matches > best.matches ? {matches, path} : best;
        const inner = Object.keys(texts).filter(key => !isWorded(key));
        groups.push(...inner.map((key): [string, Texts] => [`${path}.${key}`, texts[key] as Texts]));
    }
    return best.path ? t(`${best.path}.${choice}` as TextKey, {value: ''}).trim() : choice;
}

function describeNumber(field: string, value: number): string {
    if (/cents/i.test(field)) {
        return formatMoney(value);
    }
    if (/minute$/i.test(field)) {
        return formatTime(value);
    }
    return INSTANT_FIELD.test(field) ? formatInstant(value) : formatNumber(value, field === 'areaHa' ? 2 : 6);
}

function describeText(value: string, names: Names): string {
    const text = names[value] ?? (z.uuid().safeParse(value).success ? `#${value.slice(-6)}` : value);
    return CALENDAR_DATE.test(text) ? formatDate(text) : text;
}

function describeObject(shape: z.ZodRawShape, value: Fields, names: Names): string {
    if ('hash' in shape) {
        return value.name as string;
    }
    if ('lat' in shape && Object.keys(shape).length <= 4) {
        const {lat, lng} = value as Position;
        return `${formatNumber(lat, 5)}; ${formatNumber(lng, 5)}`;
    }
    const parts = Object.entries(shape).map(([field, schema]) => {
        const [label, text] = [fieldLabel(field), describeValue(field, schema, value[field], names)];
        return label && text && value[field] !== false && `${label}: ${text}`;
    });
    return joinDetails(...parts);
}

/** Any field's value as a person reads it. */
export function describeValue(field: string, schema: z.core.$ZodType, value: unknown, names: Names): string {
    const bare = bareField(schema);
    if (value === null || value === undefined) {
        return '';
    }
    if (field === 'risks' && Array.isArray(value) && value.length === PERIODS) {
        return describeRisks(value);
    }
    if (Array.isArray(value)) {
        return Array.isArray(value[0]) || !(bare instanceof z.ZodArray)
            ? t('sync.copies.points', {count: value.flat(3).length / 2})
            : value
                  .map(item => describeValue(field, bare.element, item, names))
                  .join(typeof value[0] === 'object' ? '\n' : ', ');
    }
    if (bare instanceof z.ZodObject) {
        return describeObject(bare.shape, value as Fields, names);
    }
    if (bare instanceof z.ZodEnum) {
        return choiceLabel(bare.options, String(value));
    }
    if (typeof value === 'boolean') {
        return t(value ? 'sync.copies.yes' : 'sync.copies.no');
    }
    return typeof value === 'number' ? describeNumber(field, value) : describeText(String(value), names);
}

/** A line for each field that differs: "Area: 100 → 110". */
export function describeChanges(entity: Entity, before: Fields, after: Fields, names: Names): string[] {
    return Object.entries(entity.fields).flatMap(([field, schema]) => {
        const [label, was, is] = [
            fieldLabel(field),
            ...[before, after].map(copy => describeValue(field, schema, copy[field], names) || t('replacements.empty')),
        ];
        return label && was !== is ? `${label}: ${was} → ${is}` : [];
    });
}

/** "Visit · João Becker · 4 Jan 2027" */
export function recordTitle(type: Entity['name'], record: Fields, names: Names): string {
    const own =
        (TITLE_FIELDS.map(field => record[field]).find(Boolean) as string | undefined) ?? names[record.id as string];
    return joinDetails(typeLabel(type), names[record.customerId as string], own && describeText(own, names));
}
