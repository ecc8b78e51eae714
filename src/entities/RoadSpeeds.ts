import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {ROAD_CLASSES, type RoadClass, STARTER_SPEEDS} from '../rules/roads/kinds';
import {defineEntity, type RecordOf} from './core/entity';

const kmh = z.number().min(5).max(130);
const byClass = Object.fromEntries(ROAD_CLASSES.map(roadClass => [roadClass, kmh])) as Record<RoadClass, typeof kmh>;

/** How fast the organisation's pickups go on each class of road. */
export const RoadSpeeds = defineEntity({
    name: 'roadSpeeds',
    scope: 'organization',
    fields: {
        classKmh: z.object(byClass).default(() => ({...STARTER_SPEEDS.classKmh})),
        unpavedKmh: kmh.default(STARTER_SPEEDS.unpavedKmh),
    },
    writers: ['supervisor'],
});
export type RoadSpeeds = RecordOf<typeof RoadSpeeds>;

export const ROAD_SPEEDS_ID = derivedId(RoadSpeeds.name);
