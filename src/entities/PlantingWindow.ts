import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {
    CULTIVAR_GROUPS,
    MANAGEMENT_LEVELS,
    PERIODS,
    SOIL_CLASSES,
    WATER_REGIMES,
} from '../rules/harvest/plantingWindows';
import {FIELD_STAFF} from '../rules/roles';
import {plainWords} from '../rules/customers/words';
import {defineEntity, type FieldsOf, type RecordOf} from './core/entity';
import {flag, name, optional, ref, season, text} from './core/fields';

/** One row of a ZARC table, or a window typed by hand. Whatever it leaves empty, it holds for any. */
export const PlantingWindow = defineEntity({
    name: 'plantingWindow',
    scope: 'organization',
    fields: {
        cropId: ref('crop'),
        secondCrop: flag(),
        /** By name, because a state's table lists hundreds of towns where the organisation has no customer. */
        town: name(),
        townKey: text(400),
        state: text(40),
        season: optional(season()),
        cultivarGroup: optional(z.enum(CULTIVAR_GROUPS)),
        soil: optional(z.enum(SOIL_CLASSES)),
        water: optional(z.enum(WATER_REGIMES)),
        managementLevel: optional(z.enum(MANAGEMENT_LEVELS)),
        /** Anything else that the table tells rows apart by, such as a climate or frost control. */
        variant: text(),
        /** The % risk of loss in each ten-day period from 1 January; 0 where planting is not recommended. */
        risks: z.array(z.int().min(0).max(100)).length(PERIODS),
        isExample: flag(),
    },
    indexes: [['townKey', 'cropId']],
    writers: FIELD_STAFF,
    derive: ({town, state}) => ({townKey: plainWords(town), state: state.toUpperCase()}),
});
export type PlantingWindow = RecordOf<typeof PlantingWindow>;

export type WindowIdentity = Omit<FieldsOf<typeof PlantingWindow>, 'townKey' | 'risks' | 'isExample'>;

/** One case has one window, on whichever device it is typed or imported. */
export function plantingWindowId(row: WindowIdentity): string {
    const parts = [
        row.secondCrop,
        row.town,
        row.state,
        row.season,
        row.cultivarGroup,
        row.soil,
        row.water,
        row.variant,
        ...(row.managementLevel ? [row.managementLevel] : []),
    ];
    return derivedId('plantingWindow', row.cropId, ...parts.map(part => plainWords(String(part ?? ''))));
}
