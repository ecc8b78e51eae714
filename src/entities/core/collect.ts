import {z} from 'zod';
import {bareField} from './fields';

type Collect<Found> = (value: unknown) => Found[];

/**
 * Gathers values of one kind, however deep in a field. `ofKind` knows that kind's schemas. The result is null for a
 * field that cannot hold any, so that most fields cost nothing per record.
 */
export function collectorOf<Found>(
    field: z.core.$ZodType,
    ofKind: (bare: z.ZodType) => ((value: unknown) => Found) | false,
): Collect<Found> | null {
    const bare = bareField(field);
    const take = ofKind(bare);
    if (take) {
        return value => (value ? [take(value)] : []);
    }
    if (bare instanceof z.ZodArray) {
        const ofItem = collectorOf(bare.element, ofKind);
        return ofItem && (items => ((items ?? []) as unknown[]).flatMap(ofItem));
    }
    const parts = Object.entries(bare instanceof z.ZodObject ? bare.shape : {}).flatMap(([name, part]) => {
        const collect = collectorOf(part, ofKind);
        return collect ? [{name, collect}] : [];
    });
    return parts.length === 0
        ? null
        : value => parts.flatMap(({name, collect}) => collect((value as Record<string, unknown> | null)?.[name]));
}
