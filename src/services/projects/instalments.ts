import {z} from 'zod';
import {ProjectContract} from '../../entities/ProjectContract';
import {dueDateOf, scheduleOf} from '../../rules/finance/loan';
import {defineProjection} from '../database/localTable';

export function instalmentsOf({terms, signedOn, amountCents}: ProjectContract) {
    return terms && signedOn
        ? scheduleOf(amountCents, terms)
              .filter(row => row.paymentCents > 0)
              .map(({number, paymentCents}) => ({number, paymentCents, dueDate: dueDateOf(terms, number)}))
        : [];
}

export const Instalment = defineProjection({
    name: 'instalment',
    source: ProjectContract,
    columns: {projectId: z.string(), number: z.int(), dueDate: z.string(), paymentCents: z.int()},
    indexes: [['dueDate'], ['customerId']],
    rows: contract => instalmentsOf(contract).map(row => ({...row, projectId: contract.projectId})),
});
