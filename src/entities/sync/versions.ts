import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {derivedId} from '../../lib/ids';
import {memoize} from '../../lib/lists';
import type {Values} from '../core/edits';
import type {Entity} from '../core/entity';
import {bareField} from '../core/fields';

type Fill = (value: unknown, other: unknown, isWhole?: boolean) => void;

const isObject = (value: unknown): value is Values => typeof value === 'object' && value !== null;

/** The line of the other list that this one was made from: the same line, else the one with its first field. */
function counterpart(item: Values, others: Values[]): Values | undefined {
    const known = Object.keys(item);
    const alike = others.filter(other => isEqual(other?.[known[0]], item[known[0]]));
    return alike.find(other => known.every(field => isEqual(other?.[field], item[field]))) ?? alike[0];
}

const fillerOf = memoize((field: z.core.$ZodType): Fill | null => {
    const bare = bareField(field);
    if (bare instanceof z.ZodArray) {
        const fillItem = fillerOf(bare.element);
        const itemsOf = (list: unknown) => (Array.isArray(list) ? list.filter(isObject) : []);
        return (
            fillItem &&
            ((list, otherList) => {
                const [items, others] = [itemsOf(list), itemsOf(otherList)];
                const inPlace = items.length === others.length ? others : [];
                items.forEach((item, index) => fillItem(item, counterpart(item, others) ?? inPlace[index]));
            })
        );
    }
    if (!(bare instanceof z.ZodObject)) {
        return null;
    }
    const parts = Object.entries(bare.shape).map(([name, part]) => ({name, part, fill: fillerOf(part)}));
    return (value, other, isWhole) => {
        let hasGrown = false;
        for (const {name, part, fill} of isObject(value) ? parts : []) {
            const own = value as Values;
            const [given, known] = [own[name], (other as Values | null)?.[name]];
            if (given === undefined) {
                const filling = known === undefined ? z.safeParse(part, undefined).data : known;
                hasGrown ||= filling !== undefined;
                Object.assign(own, filling !== undefined && {[name]: filling});
                continue;
            }
            fill?.(given, known);
            // Checks compare parts as text, so their keys stay in the schema's order.
            if (hasGrown && !isWhole) {
                delete own[name];
                own[name] = given;
            }
        }
    };
});

/** Fills in place, at any depth, the fields that a copy lacks: from the `other` copy, else with their defaults. */
export function fillUnknown<Copy>(entity: Entity, copy: Copy, other?: Values | null): Copy {
    fillerOf(entity.schema)?.(copy, other, true);
    return copy;
}

function outline(field: z.core.$ZodType): string {
    const bare = bareField(field);
    if (bare instanceof z.ZodArray) {
        return outline(bare.element);
    }
    const parts = Object.entries(bare instanceof z.ZodObject ? bare.shape : {});
    return parts.map(([name, part]) => `${name}(${outline(part)})`).join('');
}

/** The same for two programs only if they know the same record types and fields. */
export const shapeOf = memoize((entities: readonly Entity[]) =>
    derivedId(...entities.map(({name, schema}) => name + outline(schema)).sort()),
);
