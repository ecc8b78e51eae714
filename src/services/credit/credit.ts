import {assessCredit, creditPosition, ordersToConfirm, pendingOrders} from '../../entities/credit';
import {CreditComment} from '../../entities/CreditComment';
import {type Assessment, CreditProposal} from '../../entities/CreditProposal';
import {Customer} from '../../entities/Customer';
import {Organization} from '../../entities/Organization';
import {SalesOrder} from '../../entities/SalesOrder';
import {User} from '../../entities/User';
import {sumOf} from '../../lib/lists';
import type {Cents} from '../../rules/money';
import {type CreditPosition, headroomOf} from '../../rules/trade/credit';
import {allOf, db, type Page, sql, type Transaction, write} from '../database';
import {type DocumentFilter, listDocuments, type WithCustomer} from '../trade/documents';
import {lookupThrough} from '../trade/lookup';

export type ProposalRow = WithCustomer<typeof CreditProposal>;

export interface ProposalFilter extends DocumentFilter {
    status?: CreditProposal['status'];
}

/** Confirms the pending orders that the credit now covers. With sync on, the server does it instead. */
export async function recheckOrders(transaction: Transaction, customerId: string): Promise<void> {
    if (!(await transaction.require(Organization, transaction.actor.orgId)).syncEnabled) {
        for (const {id} of await ordersToConfirm(customerId, lookupThrough(transaction), transaction.now)) {
            await transaction.update(SalesOrder, id, {status: 'confirmed'});
        }
    }
}

export async function recheckAllOrders(transaction: Transaction): Promise<void> {
    const waiting = sql`SELECT DISTINCT customerId FROM ${SalesOrder} WHERE status = 'pending_credit'`;
    for (const customerId of await transaction.column(waiting)) {
        await recheckOrders(transaction, customerId);
    }
}

export function listProposals({status, ...filter}: ProposalFilter, page?: Page): Promise<ProposalRow[]> {
    return listDocuments(CreditProposal, filter, allOf(status && sql`d.status = ${status}`), page);
}

export function readCreditPosition(customerId: string): Promise<CreditPosition> {
    return creditPosition(customerId, lookupThrough(db), Date.now());
}

/** What a pending order waits for. Credit goes to the orders ahead of it first, so they count in what is short. */
export async function readShortfall({id, customerId, createdAt}: SalesOrder) {
    const queue = await pendingOrders(customerId, lookupThrough(db));
    const ahead = queue.findIndex(order => order.id === id);
    const neededCents = sumOf(queue.slice(0, ahead + 1), order => order.totalCents);
    const proposals = await db.find(
        CreditProposal,
        sql`customerId = ${customerId} AND +status <> 'draft' ORDER BY createdAt DESC`,
    );
    const waiting = proposals.filter(({status}) => status === 'submitted');
    const [latest] = proposals;
    return {
        ahead,
        shortCents: neededCents - headroomOf(await readCreditPosition(customerId)),
        proposedCents: sumOf(waiting, proposal => proposal.amountCents),
        waitingId: waiting[0]?.id,
        rejected: latest?.status === 'rejected' && (latest.decidedAt ?? 0) >= createdAt ? latest : null,
    };
}

export function previewAssessment(customerId: string, amountCents: Cents): Promise<Assessment> {
    return assessCredit(customerId, amountCents, lookupThrough(db), Date.now());
}

export async function readProposal(id: string) {
    const proposal = await db.get(CreditProposal, id);
    if (!proposal) {
        return null;
    }
    const {customerId, amountCents, decidedAt, assessment} = proposal;
    return {
        proposal,
        customer: await db.require(Customer, customerId),
        agent: await db.get(User, proposal.agentId),
        decider: await db.get(User, proposal.decidedBy),
        // The analyst decides on today's figures; afterwards they stay as they were. Imported credit has none.
        assessment: decidedAt !== null ? assessment : await previewAssessment(customerId, amountCents),
        comments: await db.rows<CreditComment & {author: string}>(sql`SELECT c.*, u.name AS author
            FROM ${CreditComment} c JOIN ${User} u ON u.id = c.updatedBy WHERE c.proposalId = ${id} ORDER BY c.createdAt`),
    };
}

export function decideProposal(
    seen: CreditProposal,
    status: 'approved' | 'rejected',
    reason = '',
): Promise<CreditProposal> {
    return write(async transaction => {
        const decision = {status, reason, decidedBy: transaction.actor.userId, decidedAt: transaction.now};
        const proposal = await transaction.decide(CreditProposal, seen, decision);
        await recheckOrders(transaction, proposal.customerId);
        return proposal;
    });
}
