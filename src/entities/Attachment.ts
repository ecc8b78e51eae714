import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {id, optional, position, ref, storedFile, text} from './core/fields';

/** A photo or file on a customer's record. It stands alone, so adding one never displaces another person's edit. */
export const Attachment = defineEntity({
    name: 'attachment',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        /** The visit, project or other record that it belongs to. */
        recordId: id(),
        /** A part of that record, such as one observation. */
        partId: optional(id()),
        file: storedFile(),
        caption: text(500),
        position: optional(position()),
    },
    indexes: [['recordId'], ['customerId']],
    writers: FIELD_STAFF,
    openToVisitors: true,
});
export type Attachment = RecordOf<typeof Attachment>;
