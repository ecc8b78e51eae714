import {z} from 'zod';
import {storedFile} from '../../../entities/core/fields';
import {defineLocalTable} from '../../database/localTable';

/** The report of a visit to a colleague's customer, made while its agent could still read the customer. */
export const KeptReport = defineLocalTable({
    name: 'keptReport',
    columns: {
        visitId: z.string(),
        agentId: z.string(),
        customerName: z.string(),
        date: z.string(),
        keptAt: z.int(),
        file: storedFile(),
    },
    key: ['visitId'],
});
export type KeptReport = NonNullable<(typeof KeptReport)['row']>;
