import {z} from 'zod';
import {defineLocalTable} from '../../database/localTable';

/** What this device has put in calendar files. A calendar keeps an event until a later file cancels it. */
export const ExportedVisit = defineLocalTable({
    name: 'exportedVisit',
    columns: {agentId: z.string(), id: z.string(), date: z.string(), sequence: z.int()},
    key: ['agentId', 'id'],
});
export type ExportedVisit = NonNullable<(typeof ExportedVisit)['row']>;
