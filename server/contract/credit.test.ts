import {expect, test} from 'vitest';
import {CreditProposal, SalesOrder} from '../../src/entities';
import {waysOut} from '../../src/services/sync/conflicts';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {syncInTurn} from '../../testing/sync/devices';
import {approvalBy, orderFor, proposalFor} from '../../testing/sync/drafts';

describeContract('credit', scene => {
    async function approveCredit(amountCents) {
        const {ana, analyst, supervisor, customer} = scene;
        const proposal = await ana.save(CreditProposal, proposalFor(customer, ana, amountCents));
        await syncInTurn(ana, analyst);
        await analyst.update(CreditProposal, proposal.id, approvalBy(analyst));
        await syncInTurn(analyst, supervisor);
        return proposal;
    }

    test('an approval confirms the pending orders that it covers', async () => {
        const {ana, customer} = scene;
        const fits = await ana.save(SalesOrder, orderFor(customer, ana, 10));
        const waits = await ana.save(SalesOrder, orderFor(customer, ana, 1));
        await approveCredit(1000_00);
        await ana.sync();
        expect(await ana.get(SalesOrder, fits.id)).toMatchObject({status: 'confirmed', syncState: 'synced'});
        expect(await ana.get(SalesOrder, waits.id)).toMatchObject({status: 'pending_credit'});
    });

    test('two devices cannot spend the same credit; the agent is told, and a payment frees it', async () => {
        const {ana, analyst, supervisor, customer} = scene;
        await approveCredit(1000_00);
        await ana.sync();
        const first = await supervisor.save(SalesOrder, orderFor(customer, ana, 6));
        const second = await ana.save(SalesOrder, orderFor(customer, ana, 6));
        expect([first.status, second.status]).toEqual(['confirmed', 'confirmed']);
        await syncInTurn(supervisor, ana, analyst);
        expect(await ana.get(SalesOrder, second.id)).toMatchObject({status: 'pending_credit', syncState: 'synced'});
        expect(await ana.reviews()).toMatchObject([{reason: 'decided', recordId: second.id}]);

        await analyst.update(SalesOrder, first.id, {paidDate: '2025-01-05'});
        await syncInTurn(analyst, ana);
        expect(await ana.get(SalesOrder, second.id)).toMatchObject({status: 'confirmed'});
    });

    test('a later, stale edit does not undo an approval', async () => {
        const {ana} = scene;
        const proposal = await approveCredit(1000_00);
        await ana.update(CreditProposal, proposal.id, {amountCents: 9000_00});
        await ana.sync();
        expect(await ana.conflicts()).toMatchObject([{serverCopy: {status: 'approved', amountCents: 1000_00}}]);
    });

    test('an approval does not carry over to an amount that the analyst never saw', async () => {
        const {ana, analyst, customer} = scene;
        const proposal = await ana.save(CreditProposal, proposalFor(customer, ana, 1000_00));
        await syncInTurn(ana, analyst);
        await ana.update(CreditProposal, proposal.id, {amountCents: 9000_00});
        await analyst.update(CreditProposal, proposal.id, approvalBy(analyst));
        await syncInTurn(ana, analyst);
        const [conflict] = await analyst.conflicts();
        expect(conflict.serverCopy).toMatchObject({status: 'submitted', amountCents: 9000_00});
        expect(await waysOut(analyst.store, conflict, analyst.actor)).toEqual({passesNow: false, allowed: []});
    });

    test('an approval opened on one amount is refused on the amount that sync has brought since', async () => {
        const {ana, analyst, customer} = scene;
        const {id} = await ana.save(CreditProposal, proposalFor(customer, ana, 5000_00));
        await syncInTurn(ana, analyst);
        const seen = await analyst.get(CreditProposal, id);
        await ana.update(CreditProposal, id, {amountCents: 500_000_00});
        await syncInTurn(ana, analyst);
        await expect(analyst.write(tx => tx.decide(CreditProposal, seen, approvalBy(analyst)))).rejects.toThrow(
            'overtaken',
        );
    });

    test('a release cannot bear another’s name', async () => {
        const {ana, admin, analyst, customer} = scene;
        const {id} = await ana.save(SalesOrder, orderFor(customer, ana, 2));
        await syncInTurn(ana, analyst);
        const order = {...(await analyst.get(SalesOrder, id)), status: 'confirmed'};
        const releaseAs = user =>
            pushUnchecked(analyst, SalesOrder, {...order, release: {userId: user.id, reason: 'Pays'}});
        expect([...(await releaseAs(admin)), ...(await releaseAs(analyst))]).toMatchObject([
            {code: 403},
            {status: 'settled'},
        ]);
    });

    test('a modified app can set neither a total, a confirmation nor an approval', async () => {
        const {ana, customer} = scene;
        const order = await ana.save(SalesOrder, orderFor(customer, ana, 10));
        const proposal = await ana.save(CreditProposal, proposalFor(customer, ana, 1000_00));
        expect(await pushUnchecked(ana, CreditProposal, {...proposal, ...approvalBy(ana)})).toMatchObject([
            {code: 403},
        ]);
        expect(await pushUnchecked(ana, SalesOrder, {...order, status: 'confirmed', totalCents: 0})).toMatchObject([
            {current: {status: 'pending_credit', totalCents: 1000_00}},
        ]);
    });
});
