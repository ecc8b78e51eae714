import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {point, text} from './core/fields';

/** A road that cannot be driven, for the whole team. It is kept as a point on the road, so that it outlasts the pack. */
export const RoadClosure = defineEntity({
    name: 'roadClosure',
    scope: 'organization',
    fields: {point: point(), reason: text()},
    writers: FIELD_STAFF,
});
export type RoadClosure = RecordOf<typeof RoadClosure>;
