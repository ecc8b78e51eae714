import {z} from 'zod';
import {Project} from '../../entities/Project';
import {fold} from '../../lib/text';
import {defineProjection} from '../database/localTable';

/** The papers that open projects ask for, so that only those are watched for expiry. */
export const ChecklistName = defineProjection({
    name: 'checklistName',
    source: Project,
    columns: {nameKey: z.string()},
    indexes: [['customerId', 'nameKey']],
    rows: ({stage, checklist}) => (stage === 'closed' ? [] : checklist.map(item => ({nameKey: fold(item.name)}))),
});
