import {z} from 'zod';
import type {Values} from '../src/entities/core/edits';
import type {AnyRecord, Entity} from '../src/entities/core/entity';
import {bareField} from '../src/entities/core/fields';
import {referencesOf} from '../src/entities/core/references';
import {LegCorrection, legCorrectionId} from '../src/entities/LegCorrection';
import {entityNamed} from '../src/entities/registry';
import {derivedId, newId} from '../src/lib/ids';

function valueFor(field: z.core.$ZodType): unknown {
    const bare = bareField(field);
    if (z.safeParse(field, undefined).success) {
        return undefined;
    }
    if (bare instanceof z.ZodObject) {
        return Object.fromEntries(Object.entries(bare.shape).map(([name, part]) => [name, valueFor(part)]));
    }
    if (bare instanceof z.ZodArray || bare instanceof z.ZodTuple) {
        return (bare instanceof z.ZodArray ? [bare.element] : bare.def.items).map(valueFor);
    }
    const options = bare instanceof z.ZodEnum ? bare.options : [];
    return [...options, 'Soak', 10, 1, '2025-01-04', '2024/25', newId(), 'f'.repeat(64)].find(
        value => z.safeParse(field, value).success,
    );
}

/** A draft of a record type that the sample lacks, made from its schema alone. */
export async function invent(entity: Entity, any: (parent: Entity) => Promise<AnyRecord>): Promise<Values> {
    const draft = valueFor(entity.schema) as Values;
    for (const {field, parent} of referencesOf(entity).filter(reference => draft[reference.field])) {
        const {id, customerId = draft.customerId} = await any(entityNamed(parent) as Entity);
        Object.assign(draft, {customerId, [field]: id});
    }
    const key = [draft.agentId ?? draft.customerId, draft.date].filter(Boolean) as string[];
    const {agentId, origin, destination} = draft as LegCorrection;
    return {
        ...draft,
        id: entity === LegCorrection ? legCorrectionId(agentId, origin, destination) : derivedId(entity.name, ...key),
    };
}
