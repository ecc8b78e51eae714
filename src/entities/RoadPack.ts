import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {MOST_PIECES} from '../rules/roads/roadMap';
import {defineEntity, type RecordOf} from './core/entity';
import {instant, list, name, storedFile} from './core/fields';

/** The organisation's roads, water and towns. The record only lists the pieces; a device fetches those that it needs. */
export const RoadPack = defineEntity({
    name: 'roadPack',
    scope: 'organization',
    fields: {
        /** Of the file that it was made from. */
        name: name(),
        loadedAt: instant(),
        pieces: list(
            z.object({
                file: storedFile(),
                /** West, south, east and north. */
                bounds: z.array(z.number().min(-180).max(180)).length(4),
                roads: z.int().min(0),
                km: z.int().min(0),
            }),
            MOST_PIECES,
        ),
    },
    writers: ['admin'],
});
export type RoadPack = RecordOf<typeof RoadPack>;

export const ROAD_PACK_ID = derivedId(RoadPack.name);
