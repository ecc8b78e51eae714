import {expect, test} from 'vitest';
import {CreditProposal, Crop, Organization, ProductionReceipt, SalesOrder, Trip} from '../../src/entities';
import {newId} from '../../src/lib/ids';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {addDevice, PRODUCT_ID, syncInTurn} from '../../testing/sync/devices';
import {approvalBy, orderFor, proposalFor} from '../../testing/sync/drafts';

const date = '2025-01-04';
const bagsAt = (quantity, unitPriceCents) => [{productId: PRODUCT_ID, quantity, unitPriceCents}];

describeContract('trade documents', scene => {
    async function changeTables(changes) {
        await scene.admin.update(Organization, scene.admin.actor.orgId, changes);
        await scene.admin.sync();
    }

    /** Ana's order of 10 bags at 70% of list, which the supervisor approved a minute ago without syncing. */
    async function approveLowPrice() {
        const {ana, supervisor, customer} = scene;
        const {id, lines} = await ana.save(SalesOrder, {...orderFor(customer, ana, 1), lines: bagsAt(10, 70_00)});
        await syncInTurn(ana, supervisor);
        supervisor.conditions.clockErrorMs = -60_000;
        await supervisor.update(SalesOrder, id, {
            status: 'pending_credit',
            priceApproval: {userId: supervisor.id, lines},
        });
        supervisor.conditions.clockErrorMs = 0;
        return id;
    }

    test('an agent who cancels an order that was paid meanwhile is told that it changed, and nothing of her role', async () => {
        const {ana, analyst, customer} = scene;
        const {id, date: paidDate} = await ana.save(SalesOrder, orderFor(customer, ana, 1));
        await syncInTurn(ana, analyst);
        await analyst.update(SalesOrder, id, {status: 'confirmed', release: {userId: analyst.id, reason: 'Cash'}});
        await syncInTurn(analyst, ana);
        await analyst.update(SalesOrder, id, {paidDate});
        await ana.update(SalesOrder, id, {status: 'cancelled'});
        await syncInTurn(analyst, ana);
        expect(await ana.conflicts()).toMatchObject([{problems: [{key: 'sync.errors.overtaken'}]}]);
    });

    test('so is one who withdraws a proposal that was approved meanwhile', async () => {
        const {ana, analyst, customer} = scene;
        const {id} = await ana.save(CreditProposal, proposalFor(customer, ana, 1000_00));
        await syncInTurn(ana, analyst);
        await analyst.update(CreditProposal, id, approvalBy(analyst));
        await ana.update(CreditProposal, id, {status: 'draft'});
        await syncInTurn(analyst, ana);
        expect(await ana.conflicts()).toMatchObject([{problems: [{key: 'sync.errors.overtaken'}]}]);
    });

    test('an order drafted and submitted offline is confirmed by credit that its device had not heard of', async () => {
        const {ana, analyst, customer} = scene;
        const proposal = await ana.save(CreditProposal, proposalFor(customer, ana, 1000_00));
        await syncInTurn(ana, analyst);
        await analyst.update(CreditProposal, proposal.id, approvalBy(analyst));
        await analyst.sync();
        const {id} = await ana.save(SalesOrder, {...orderFor(customer, ana, 10), status: 'draft'});
        expect((await ana.update(SalesOrder, id, {status: 'pending_credit'})).status).toBe('pending_credit');
        expect(await ana.unsynced()).toBe(1);
        await ana.sync();
        expect(await ana.get(SalesOrder, id)).toMatchObject({status: 'confirmed', syncState: 'synced'});
        expect(await ana.reviews()).toMatchObject([{reason: 'decided', recordId: id}]);
    });

    test('a price approval does not cover a lower price that the agent typed meanwhile', async () => {
        const {ana, supervisor} = scene;
        const id = await approveLowPrice();
        await ana.update(SalesOrder, id, {lines: bagsAt(10, 50_00), status: 'pending_credit'});
        await syncInTurn(supervisor, ana, supervisor);
        expect(await supervisor.get(SalesOrder, id)).toMatchObject({
            status: 'draft',
            awaitsPriceApproval: true,
            totalCents: 500_00,
        });
    });

    test('a supervisor whose approval lost to the agent’s later edit is asked again', async () => {
        const {ana, supervisor} = scene;
        const id = await approveLowPrice();
        await ana.update(SalesOrder, id, {lines: bagsAt(10, 50_00), status: 'pending_credit'});
        await syncInTurn(ana, supervisor);
        expect(await supervisor.get(SalesOrder, id)).toMatchObject({
            awaitsPriceApproval: true,
            totalCents: 500_00,
            syncState: 'conflict',
        });
        expect(await supervisor.reviews()).toMatchObject([{reason: 'refused', recordId: id}]);
    });

    test('two devices cannot each have a trip under way, and the second is taken once it is stopped', async () => {
        const {ana, server, supervisor} = scene;
        const notebook = await addDevice(server, ana.actor);
        await notebook.sync();
        await notebook.save(Trip, {agentId: ana.id, date, startOdo: 10});
        const second = await ana.save(Trip, {agentId: ana.id, date, startOdo: 20});
        await syncInTurn(notebook, ana);
        expect(await ana.conflicts()).toMatchObject([{problems: [{key: 'trips.alreadyOpen'}]}]);

        await ana.save(Trip, {...second, endOdo: 50, status: 'closed'});
        await syncInTurn(ana, supervisor);
        expect(await supervisor.get(Trip, second.id)).toMatchObject({km: 30});
        await notebook.store.close();
    });

    test('a whole trip made offline arrives though another was left open elsewhere', async () => {
        const {ana, server, supervisor} = scene;
        const notebook = await addDevice(server, ana.actor);
        await notebook.sync();
        await notebook.save(Trip, {agentId: ana.id, date, startOdo: 10});
        const {id} = await ana.save(Trip, {agentId: ana.id, date, startOdo: 20});
        await ana.save(SalesOrder, orderFor(scene.customer, ana, 1));
        await ana.update(Trip, id, {endOdo: 50, status: 'closed'});
        await syncInTurn(notebook, ana, supervisor);
        expect([(await supervisor.get(Trip, id)).km, await ana.conflicts()]).toEqual([30, []]);
        await notebook.store.close();
    });

    test('a rejected trip is corrected offline at the rate that it was stopped with', async () => {
        const {ana, supervisor} = scene;
        await changeTables({kmRateCents: 120});
        await ana.sync();
        await changeTables({kmRateCents: 150});
        const {id} = await ana.save(Trip, {agentId: ana.id, date, startOdo: 1000});
        await ana.update(Trip, id, {status: 'closed', endOdo: 1210});
        await syncInTurn(ana, supervisor);
        await supervisor.update(Trip, id, {status: 'rejected', reason: 'Too far', decidedBy: supervisor.id});
        await syncInTurn(supervisor, ana);

        await ana.update(Trip, id, {endOdo: 1120, expenses: [{id: newId(), type: 'toll', amountCents: 30_00}]});
        await ana.update(Trip, id, {status: 'closed'});
        await syncInTurn(ana, supervisor);
        await supervisor.update(Trip, id, {status: 'approved', reason: ''});
        await syncInTurn(supervisor, ana);
        expect(await ana.get(Trip, id)).toMatchObject({
            status: 'approved',
            reimbursementCents: 174_00,
            syncState: 'synced',
        });
    });

    test('a stale approval does not override a trip’s rejection and correction', async () => {
        const {admin, ana, supervisor} = scene;
        const {id} = await ana.save(Trip, {agentId: ana.id, date, startOdo: 1000, endOdo: 1900, status: 'closed'});
        await syncInTurn(ana, admin, supervisor);
        await supervisor.update(Trip, id, {status: 'rejected', reason: 'Too far', decidedBy: supervisor.id});
        await syncInTurn(supervisor, ana);
        await ana.update(Trip, id, {endOdo: 1090, status: 'closed'});
        await admin.update(Trip, id, {status: 'approved', decidedBy: admin.id});
        await syncInTurn(ana, admin);
        expect(await admin.conflicts()).toMatchObject([
            {problems: [{key: 'sync.errors.overtaken'}], serverCopy: {status: 'closed', km: 90}},
        ]);
    });

    test('a rate or a discount table that the organisation never had is refused', async () => {
        const {admin, ana, customer} = scene;
        const crop = await admin.save(Crop, {name: 'Soy', cycleDays: 120});
        await syncInTurn(admin, ana);
        const trip = await ana.save(Trip, {agentId: ana.id, date, startOdo: 0, endOdo: 9, status: 'closed'});
        const receipt = {
            ...{...trip, id: newId(), customerId: customer.id, cropId: crop.id, season: '2024/25'},
            ...{grossKg: 30_000, tareKg: 10_000, moisturePct: 16, impurityPct: 2},
            ...{moistureBase: 14, moistureFactor: 0, impurityBase: 1},
        };
        expect([
            ...(await pushUnchecked(ana, Trip, {...trip, kmRateCents: 1000_00})),
            ...(await pushUnchecked(ana, ProductionReceipt, receipt)),
        ]).toMatchObject(Array(2).fill({problems: [{key: 'sync.errors.notOurRate'}]}));
    });

    test.each(['before', 'after'])('a receipt made offline %s the discounts changed keeps its weight', async when => {
        const {ana, admin, customer} = scene;
        const crop = await admin.save(Crop, {name: 'Soy', cycleDays: 120});
        await syncInTurn(admin, ana);
        const receive = () =>
            ana.save(ProductionReceipt, {
                ...{customerId: customer.id, cropId: crop.id, date, season: '2024/25'},
                ...{grossKg: 30_000, tareKg: 10_000, moisturePct: 16, impurityPct: 2},
                ...{moistureBase: 14, moistureFactor: 1.5, impurityBase: 1},
            });
        const early = when === 'before' && (await receive());
        await changeTables({moistureBase: 13});
        const {id} = early || (await receive());
        await syncInTurn(ana, admin);
        expect(await admin.get(ProductionReceipt, id)).toMatchObject({netKg: 19_200, moistureBase: 14});
        expect((await receive()).netKg).toBe(18_900);
    });
});
