import {z} from 'zod';
import {ProjectContract} from '../../entities/ProjectContract';
import {dueDateOf, scheduleOf} from '../../rules/finance/loan';
import {defineProjection} from '../database/localTable';

/** The signed schedule, by which SQL finds the loans that may have something due. */
export const Instalment = defineProjection({
    name: 'instalment',
    source: ProjectContract,
    columns: {projectId: z.string(), number: z.int(), dueDate: z.string(), paymentCents: z.int()},
    indexes: [['dueDate'], ['customerId']],
    rows: ({projectId, terms, signedOn, amountCents}) =>
        terms && signedOn
            ? scheduleOf(amountCents, terms)
                  .filter(row => row.paymentCents > 0)
                  .map(({number, paymentCents}) => ({
                      projectId,
                      number,
                      paymentCents,
                      dueDate: dueDateOf(terms, number),
                  }))
            : [],
});
