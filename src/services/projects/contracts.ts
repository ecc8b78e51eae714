import {Project} from '../../entities/Project';
import {contractIdOf, ProjectContract} from '../../entities/ProjectContract';
import {today} from '../session/clock';
import {db} from '../database';

/** The contract, with whatever it does not say yet taken from the approved simulation. */
export async function contractToEdit(projectId: string) {
    const {customerId, financedCents, loan} = await db.require(Project, projectId);
    const id = contractIdOf(projectId);
    const stored = await db.get(ProjectContract, id);
    return {
        ...{lender: '', answer: 'granted' as ProjectContract['answer'], note: '', number: '', signedOn: null},
        ...stored,
        ...{id, projectId, customerId},
        answeredOn: stored?.answeredOn ?? today(),
        amountCents: stored?.amountCents || financedCents,
        terms: stored?.terms ?? (loan && {...loan, creditLineId: null}),
    };
}
