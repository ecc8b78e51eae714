import {z} from 'zod';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, name, optional, ref, text} from './core/fields';

export const LOAD_STATUSES = ['planned', 'loaded', 'delivered'] as const;

export const Load = defineEntity({
    name: 'load',
    scope: 'office',
    fields: {
        cropId: ref('crop'),
        date: calendarDate(),
        volumeKg: z.number().positive().max(1e11),
        truck: name(60),
        /** Each end is one of our warehouses, or else a place by its name. */
        originId: optional(ref('warehouse')),
        origin: text(),
        destinationId: optional(ref('warehouse')),
        destination: text(),
        status: z.enum(LOAD_STATUSES).default('planned'),
    },
    indexes: [['date'], ['status', 'date']],
    writers: ['supervisor'],
    together: [
        ['originId', 'origin'],
        ['destinationId', 'destination'],
    ],
    steps: {
        field: 'status',
        moves: [
            {from: 'planned', to: 'loaded', roles: ['supervisor']},
            {from: 'loaded', to: 'delivered', roles: ['supervisor']},
            {from: 'loaded', to: 'planned', roles: ['supervisor']},
            {from: 'delivered', to: 'loaded', roles: ['supervisor']},
        ],
    },
    derive: load => ({
        origin: load.originId ? '' : load.origin,
        destination: load.destinationId ? '' : load.destination,
    }),
    validate: load => [
        !load.originId && !load.origin && {path: 'origin', key: 'errors.required'},
        !load.destinationId && !load.destination && {path: 'destination', key: 'errors.required'},
        !!load.originId && load.originId === load.destinationId && {path: 'destinationId', key: 'logistics.sameEnds'},
    ],
});
export type Load = RecordOf<typeof Load>;
