import {z} from 'zod';
import {derivedId} from '../lib/ids';
import type {LatLng} from '../rules/geo';
import {placeKey} from '../rules/roads/driving';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {point, ref, text} from './core/fields';

const FASTEST_KMH = 150;

/** What a drive between two places really takes, either way. It is the agent's own, since it tells where her growers live. */
export const LegCorrection = defineEntity({
    name: 'legCorrection',
    scope: 'personal',
    fields: {
        agentId: ref('user'),
        origin: point(),
        destination: point(),
        title: text(500),
        minutes: z.number().min(1).max(720),
        km: z.number().min(0).max(1000),
    },
    indexes: [['agentId']],
    writers: FIELD_STAFF,
    validate: ({km, minutes}) => [(km * 60) / minutes > FASTEST_KMH && {path: 'minutes', key: 'roads.errors.tooFast'}],
});
export type LegCorrection = RecordOf<typeof LegCorrection>;

export const legCorrectionId = (agentId: string, ...ends: [LatLng, LatLng]) =>
    derivedId(LegCorrection.name, agentId, ...ends.map(placeKey).sort());
