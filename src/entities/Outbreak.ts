import {derivedId} from '../lib/ids';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, point, ref} from './core/fields';

/** A spreading target was found around here. Every agent reads it, so it names no customer, farm or visit. */
export const Outbreak = defineEntity({
    name: 'outbreak',
    scope: 'organization',
    fields: {targetId: id(), date: calendarDate(), ...point().shape, agentId: ref('user')},
    indexes: [['date']],
    writers: FIELD_STAFF,
});
export type Outbreak = RecordOf<typeof Outbreak>;

/** A hash, so only someone who can read the observation can tell which outbreak it raised. */
export const outbreakId = (observationId: string) => derivedId(Outbreak.name, observationId);
