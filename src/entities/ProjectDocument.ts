import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, name, optional, ref, storedFile, text} from './core/fields';

export const MAX_DOCUMENT_FILES = 30;

/** A paper on a checklist. A renewal is a new record, so what an approver saw stays as it was. */
export const ProjectDocument = defineEntity({
    name: 'projectDocument',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        /** Null when it serves any project of the customer. */
        projectId: optional(ref('project')),
        name: name(),
        nameKey: text(400),
        files: z.array(storedFile()).min(1).max(MAX_DOCUMENT_FILES),
        expiresOn: optional(calendarDate()),
    },
    indexes: [['customerId', 'nameKey'], ['expiresOn']],
    writers: FIELD_STAFF,
    derive: paper => ({nameKey: fold(paper.name)}),
});
export type ProjectDocument = RecordOf<typeof ProjectDocument>;
