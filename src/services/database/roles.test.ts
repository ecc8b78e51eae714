// Both tables are written out from the product's rules, not read from the entities, so that a slip in either shows.
import {copyFileSync} from 'node:fs';
import {beforeAll, describe, expect, test} from 'vitest';
import {openProjectWorkspace} from '../../../testing/projects';
import {scratchPath} from '../../device/files/scratch.node';
import * as E from '../../entities';
import {ENTITIES} from '../../entities/registry';
import {newId} from '../../lib/ids';
import {Refusal} from '../../rules/refusal';
import {today} from '../session/clock';
import {deleteCustomer, listCustomers} from '../customers/customers';
import {db, saveRecord, updateRecord} from '.';
import {openStore} from './store';
import {checkIn} from '../visits/record/checkIn';
import {handOver} from '../team/handover';
import {listTasks} from '../tasks/tasks';
import {listPlans} from '../harvest/plans';
import {listProducts} from '../products/products';
import {listProjects} from '../projects/pipeline';
import {moveProject} from '../projects/projects';
import {beginSession} from '../session';
import {decideProposal, listProposals} from '../credit/credit';
import {listLoads} from '../logistics/logistics';
import {approvePrices, cancelOrder, listOrders, markPaid, refusePrices, releaseOrder} from '../orders/orders';
import {listReceipts} from '../receipts/receipts';
import {decideTrip, listTrips} from '../trips/trips';

/** `agent` owns the customer and the trips below, and `otherAgent` has nothing to do with them. */
const EVERYONE = ['agent', 'otherAgent', 'supervisor', 'analyst', 'admin'];
const FIELD = ['agent', 'otherAgent', 'supervisor', 'admin'];
const OWNER_AND_SUPERVISORS = ['agent', 'supervisor', 'admin'];
const SUPERVISORS = ['supervisor', 'admin'];

const date = today();
let w, given;

const first = entity => w.sample.all(entity)[0];
const forGrower = () => ({customerId: given.customerId, agentId: w.users.agent.id, date});
const order = (shareOfList, status = 'pending_credit') => {
    const {id: productId, listPriceCents} = first(E.Product);
    const lines = [{productId, quantity: 1, unitPriceCents: Math.round(listPriceCents * shareOfList)}];
    return saveRecord(E.SalesOrder, {...forGrower(), deliveryDate: date, season: '2026/27', status, lines});
};
const propose = () =>
    saveRecord(E.CreditProposal, {...forGrower(), amountCents: 100, termDays: 9, status: 'submitted'});
const planVisit = () => saveRecord(E.Visit, {...forGrower(), zone: 'UTC'});
const copyOf = (entity, changes = {}) => saveRecord(entity, {...first(entity), id: newId(), ...changes});
const setOrganization = changes => updateRecord(E.Organization, w.sample.orgId, changes);

beforeAll(async () => {
    w = await openProjectWorkspace();
    const {id: agentId} = w.users.agent;
    await w.store.run(`UPDATE visit SET status = 'cancelled' WHERE status = 'in_progress'`);
    await w.store.run(`UPDATE trip SET deleted = 1 WHERE status = 'open'`);
    given = {customerId: (await saveRecord(E.Customer, {name: 'Grower', ownerId: agentId})).id};
    Object.assign(given, {
        prospect: await saveRecord(E.Customer, {name: 'Prospect', ownerId: agentId}),
        visit: await planVisit(),
        done: await saveRecord(E.Visit, {...forGrower(), zone: 'UTC', date: '2020-01-06', status: 'done'}),
        pending: await order(1),
        cheap: await order(0.5),
        confirmed: await order(1),
        proposal: await propose(),
        trip: await saveRecord(E.Trip, {agentId, date, startOdo: 1, endOdo: 9, status: 'closed'}),
        idea: await w.complete(await w.start()),
        financing: await moveProject(await w.complete(await w.start()), 'submit'),
        technical: w.sample.all(E.Project).find(({type}) => type === 'technical'),
    });
    await w.store.run(`UPDATE project SET stage = 'submitted' WHERE id = ?`, [given.technical.id]);
    await w.actAs('analyst');
    await releaseOrder(given.confirmed, 'Paid in advance');
});

const ACTIONS = [
    ['add a customer of their own', FIELD, me => saveRecord(E.Customer, {name: 'New', ownerId: me})],
    ['edit a customer', OWNER_AND_SUPERVISORS, () => updateRecord(E.Customer, given.customerId, {phone: '1'})],
    ['delete a customer', OWNER_AND_SUPERVISORS, () => deleteCustomer(given.prospect.id)],
    [
        'set a credit limit',
        ['analyst', 'admin'],
        () => updateRecord(E.Customer, given.customerId, {creditLimitCents: 5}),
    ],
    [
        'hand a customer over',
        SUPERVISORS,
        () => handOver({fromId: w.users.agent.id, toId: w.users.otherAgent.id, customerIds: [given.customerId]}),
    ],
    ['add a property', OWNER_AND_SUPERVISORS, () => saveRecord(E.Property, {...forGrower(), name: 'Farm'})],
    ['plan a visit', OWNER_AND_SUPERVISORS, planVisit],
    [
        'send another agent to a customer',
        SUPERVISORS,
        () => updateRecord(E.Visit, given.visit.id, {agentId: w.users.otherAgent.id}),
    ],
    ['check in to a visit', OWNER_AND_SUPERVISORS, () => checkIn(given.visit.id, {time: Date.now(), position: null})],
    ['add a task', OWNER_AND_SUPERVISORS, () => saveRecord(E.Task, {...forGrower(), text: 'Call', dueDate: date})],
    [
        'review a visit',
        SUPERVISORS,
        me => saveRecord(E.VisitReview, {...forGrower(), visitId: given.done.id, reviewerId: me}),
    ],
    ['edit a harvest plan', OWNER_AND_SUPERVISORS, () => updateRecord(E.HarvestPlan, w.plan.id, {yieldKgHa: 3001})],
    ['submit an order', OWNER_AND_SUPERVISORS, () => order(1)],
    ['approve a price under 80% of list', SUPERVISORS, () => approvePrices(given.cheap)],
    ['refuse such a price', SUPERVISORS, () => refusePrices(given.cheap, 'Too low')],
    ['release a pending order', ['analyst'], () => releaseOrder(given.pending, 'Known grower')],
    ['cancel a confirmed order', OWNER_AND_SUPERVISORS, () => cancelOrder(given.confirmed.id)],
    ['mark an order paid', ['analyst', 'admin'], () => markPaid(given.confirmed.id, date)],
    [
        'change a confirmed order’s amounts',
        [],
        () => updateRecord(E.SalesOrder, given.confirmed.id, {lines: given.cheap.lines}),
    ],
    ['record a receipt', OWNER_AND_SUPERVISORS, () => copyOf(E.ProductionReceipt, {...forGrower(), planId: null})],
    ['propose credit', OWNER_AND_SUPERVISORS, propose],
    [
        'comment on a proposal',
        ['supervisor', 'analyst', 'admin'],
        () => saveRecord(E.CreditComment, {...forGrower(), proposalId: given.proposal.id, text: 'Sound'}),
    ],
    ['approve credit', ['analyst'], () => decideProposal(given.proposal, 'approved')],
    ['reject credit', ['analyst'], () => decideProposal(given.proposal, 'rejected', 'No guarantees')],
    ['start a trip of their own', FIELD, agentId => saveRecord(E.Trip, {agentId, date, startOdo: 1})],
    ['change a closed trip', [], () => updateRecord(E.Trip, given.trip.id, {endOdo: 900})],
    ['approve a trip', SUPERVISORS, () => decideTrip(given.trip, 'approved')],
    ['reject a trip', SUPERVISORS, () => decideTrip(given.trip, 'rejected', 'No receipts')],
    ['submit a project', OWNER_AND_SUPERVISORS, () => moveProject(given.idea, 'submit')],
    ['approve a financing project', ['analyst'], () => moveProject(given.financing, 'approve')],
    ['approve a technical project', SUPERVISORS, () => moveProject(given.technical, 'approve')],
    ['assign a load', SUPERVISORS, () => copyOf(E.Load, {status: 'planned'})],
    ['set a tactical action', SUPERVISORS, () => copyOf(E.TacticalAction)],
    ['close a road', FIELD, () => saveRecord(E.RoadClosure, {point: {lat: 0, lng: 0}})],
    ['change the road speeds', SUPERVISORS, () => saveRecord(E.RoadSpeeds, {unpavedKmh: 20})],
    ['load a road pack', ['admin'], () => saveRecord(E.RoadPack, {name: 'west.osm.pbf', loadedAt: 0})],
    ['add a user', ['admin'], () => saveRecord(E.User, {name: 'New', email: 'new@example.com', role: 'agent'})],
    ['change a role', ['admin'], () => updateRecord(E.User, w.users.otherAgent.id, {role: 'analyst'})],
    ['change a list price', ['admin'], () => updateRecord(E.Product, first(E.Product).id, {listPriceCents: 1})],
    ['add a warehouse', ['admin'], () => copyOf(E.Warehouse, {name: 'New silo'})],
    ['change the discount table', ['admin'], () => setOrganization({moistureBase: 13.5})],
    ['change the km rate', ['admin'], () => setOrganization({kmRateCents: 999})],
    ['switch sync on', ['admin'], () => setOrganization({syncEnabled: true})],
];

/** Tries it on a copy of the database. A refusal for any reason but role or scope fails the test. */
async function isAllowed(who, action) {
    const name = newId();
    copyFileSync(scratchPath(w.store.name), scratchPath(name));
    await beginSession(await openStore(name), w.users[who].id);
    try {
        await action(w.users[who].id);
        return true;
    } catch (error) {
        if (error instanceof Refusal && (error.kind === 'forbidden' || error.message === 'errors.notFound')) {
            return false;
        }
        throw error;
    }
}

test.each(ACTIONS)('who may %s: %j', async (_, expected, action) => {
    const allowed = [];
    for (const who of EVERYONE) {
        if (await isAllowed(who, action)) {
            allowed.push(who);
        }
    }
    expect(allowed).toEqual(expected);
});

const SCOPES = {
    'her customers': [
        ...[E.Customer, E.Property, E.Plot, E.Visit, E.VisitReview, E.Task, E.Attachment],
        ...[E.HarvestPlan, E.SprayApplication, E.YieldEstimate, E.StageSighting, E.SoilAnalysis],
        ...[E.SalesOrder, E.ProductionReceipt, E.CreditProposal, E.CreditComment],
        ...[E.Project, E.ProjectContract, E.ProjectDocument, E.ProjectEntry, E.ProjectEvent, E.Milestone, E.Inspection],
        ...[E.SubmittedLand, E.Borrower],
    ],
    'her own': [E.Trip, E.WorkProfile, E.DayRoute, E.LegCorrection, E.ReviewEntry],
    all: [
        ...[E.Target, E.Outbreak, E.Leaflet, E.SprayMix],
        ...[E.Organization, E.User, E.Product, E.Warehouse, E.TacticalAction, E.Municipality],
        ...[E.Crop, E.Cultivar, E.NutrientTable, E.InputPackage, E.PlantingWindow, E.CreditLine, E.ProjectTemplate],
        ...[E.RoadPack, E.RoadSpeeds, E.RoadClosure],
    ],
    none: [E.Load],
};

const PAGE = {limit: 5000, offset: 0};
const LISTS = new Map([
    [E.Customer, () => listCustomers({}, PAGE)],
    [E.Task, async () => [...(await listTasks({done: false}, PAGE)), ...(await listTasks({done: true}, PAGE))]],
    [E.HarvestPlan, () => listPlans({}, PAGE)],
    [E.Project, () => listProjects({}, PAGE)],
    [E.SalesOrder, () => listOrders({}, PAGE)],
    [E.ProductionReceipt, () => listReceipts({}, PAGE)],
    [E.CreditProposal, () => listProposals({}, PAGE)],
    [E.Trip, () => listTrips({}, PAGE)],
    [E.Load, () => listLoads({}, PAGE)],
    [E.Product, () => listProducts({search: ''}, PAGE)],
]);

test('the table of scopes leaves no record out', () => {
    const namesOf = entities => entities.map(({name}) => name).sort();
    expect(namesOf(Object.values(SCOPES).flat())).toEqual(namesOf(ENTITIES));
});

describe.each(Object.entries(SCOPES))('an agent reads %s, and other roles everything', (scope, entities) => {
    const idsOf = rows => rows.map(({id}) => id).sort();

    test.each(entities)('$name', async entity => {
        const stored = name => w.store.run(`SELECT * FROM "${name}" WHERE deleted = 0`);
        const [rows, customers, visits] = await Promise.all([entity.name, 'customer', 'visit'].map(stored));
        const serves = (me, customerId) =>
            customers.some(({id, ownerId}) => id === customerId && ownerId === me) ||
            visits.some(visit => visit.customerId === customerId && visit.agentId === me && visit.status === 'planned');

        for (const who of EVERYONE) {
            const {id: me, role} = w.users[who];
            const agentReads = {
                'her customers': row => serves(me, row.customerId ?? row.id),
                'her own': row => row.agentId === me,
                all: () => true,
                none: () => false,
            }[scope];
            const expected = idsOf(role === 'agent' ? rows.filter(agentReads) : rows);
            await w.actAs(who);
            expect(idsOf(await db.find(entity)), who).toEqual(expected);
            if (LISTS.has(entity)) {
                expect(rows).not.toEqual([]);
                expect(idsOf(await LISTS.get(entity)()), `${who}’s list`).toEqual(expected);
            }
        }
    });
});
