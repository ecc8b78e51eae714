import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {id, instant, optional, point, text} from './core/fields';

/** A road that cannot be driven, for the whole team. It is kept as a point on the road, so that it outlasts the pack. */
export const RoadClosure = defineEntity({
    name: 'roadClosure',
    scope: 'organization',
    fields: {
        point: point(),
        reason: text(),
        /** Empty on older closures, whose last change stands in. */
        closedBy: optional(id()),
        closedAt: optional(instant()),
    },
    writers: FIELD_STAFF,
    together: [['reason', 'closedBy', 'closedAt']],
});
export type RoadClosure = RecordOf<typeof RoadClosure>;
