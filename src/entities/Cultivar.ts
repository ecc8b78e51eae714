import {z} from 'zod';
import {plainWords} from '../rules/customers/words';
import {CULTIVAR_GROUPS} from '../rules/harvest/plantingWindows';
import {defineEntity, type RecordOf} from './core/entity';
import {name, optional, ref} from './core/fields';

export const plantsHa = () => z.number().positive().max(20_000_000);

/** The same for "VV 6410", "vv6410" and "VV-6410". */
export const cultivarKey = (typed: string) => plainWords(typed).replace(/ /g, '');

/** Plans name their cultivar, so one that is typed or imported before it is catalogued joins it once it is. */
export const Cultivar = defineEntity({
    name: 'cultivar',
    scope: 'organization',
    fields: {
        cropId: ref('crop'),
        name: name(80),
        cycleDays: optional(z.int().min(1).max(1095)),
        cultivarGroup: optional(z.enum(CULTIVAR_GROUPS)),
        thousandSeedG: optional(z.number().positive().max(5000)),
        /** The population that its breeder advises. */
        plantsHa: optional(plantsHa()),
        /** Its seed, as it is sold. */
        productId: optional(ref('product')),
    },
    writers: ['supervisor'],
    naturalKey: cultivar => [cultivar.cropId, cultivarKey(cultivar.name)],
    frozen: () => ['cropId'],
});
export type Cultivar = RecordOf<typeof Cultivar>;
