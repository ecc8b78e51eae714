import {ProjectContract} from '../../entities/ProjectContract';
import {ProjectEntry} from '../../entities/ProjectEntry';
import {groupBy} from '../../lib/lists';
import type {CalendarDate} from '../../rules/dates';
import {accountOf, type LoanAccount} from '../../rules/finance/account';
import {db, sql} from '../database';
import {today} from '../session/clock';

type Movement = Pick<ProjectEntry, 'projectId' | 'kind' | 'date' | 'amountCents'>;

/** Null until the contract is signed. */
export function loanAccount(
    contract: ProjectContract | null,
    entries: Movement[],
    day: CalendarDate,
): LoanAccount | null {
    return contract?.signedOn && contract.terms ? accountOf(contract.amountCents, contract.terms, entries, day) : null;
}

export async function accountsOf(projectIds: string[]): Promise<Map<string, LoanAccount | null>> {
    const [contracts, entries] = await Promise.all([
        db.find(ProjectContract, sql`projectId IN ${projectIds}`),
        db.rows<Movement>(
            sql`SELECT projectId, kind, date, amountCents FROM ${ProjectEntry} WHERE projectId IN ${projectIds} AND kind != 'spending'`,
        ),
    ]);
    const entriesOf = groupBy(entries, entry => entry.projectId);
    const day = today();
    return new Map(
        contracts.map(contract => [
            contract.projectId,
            loanAccount(contract, entriesOf.get(contract.projectId) ?? [], day),
        ]),
    );
}
