// Every action that offers Undo, but for those of harvest plans and projects, which have tests of their own.
import {describeUndo} from '../../../testing/undo';
import * as E from '../../entities';
import {newId} from '../../lib/ids';
import {addDays} from '../../rules/dates';
import {datesOf} from '../../rules/visits/tally';
import {openSampleWorkspace} from '../../../testing/workspace';
import {deleteCustomer} from '../customers/customers';
import {setClasses} from '../insights/classes';
import {bookVisitForNeed} from '../insights/followUp';
import {removeProperty} from '../properties/properties';
import {markApplied, removeSpray} from '../scouting/sprays';
import {today} from '../session/clock';
import {handOver} from '../team/handover';
import {approveVisits, unflaggedToReview} from '../team/team';
import {removeExpense} from '../trips/trips';
import {backToPlanned, cancelVisit, changeVisit, enterVisit, moveDay} from '../visits/agenda/scheduling';
import {acceptWeek, proposeWeek} from '../visits/agenda/week';
import {listDue, scheduleDue} from '../visits/due';
import {checkIn} from '../visits/record/checkIn';
import {bookNextVisit} from '../visits/record/nextVisit';
import {fileOf} from '../visits/record/visitFile';
import {db, removeRecord, saveRecord, sql, updateWithUndo} from '.';

const some = async (random, entity, condition = sql`1`) =>
    random.pick(await db.find(entity, sql`${condition} ORDER BY id`));
const planned = random => some(random, E.Visit, sql`status = 'planned' AND projectId IS NULL`);
const sprayed = random => some(random, E.Visit, sql`sprays != '[]'`);
const prospect = random => some(random, E.Customer, sql`name = 'Prospect'`);
const someAgent = async random => (await some(random, E.User, sql`role = 'agent'`)).id;
const someDay = random => addDays(today(), random.int(1, 20));
const someReach = random => random.pick(['one', 'later']);

/** The sample, with what it lacks: a series, an open trip, a spray, and a prospect who can be deleted. */
async function open() {
    const workspace = await openSampleWorkspace({customers: 30});
    const agentId = workspace.users.supervisor.id;
    await workspace.actAs('supervisor');
    const {id: customerId} = await saveRecord(E.Customer, {name: 'Prospect', ownerId: workspace.users.agent.id});
    const {id: propertyId} = await saveRecord(E.Property, {customerId, name: 'Farm', areaHa: 50});
    await saveRecord(E.Plot, {customerId, propertyId, name: 'Plot', areaHa: 10});
    await enterVisit(
        {customerId, agentId, date: today()},
        {rhythm: 'weekly', weekday: 2, until: addDays(today(), 120)},
    );
    const products = [{productId: newId(), productName: 'Oil', doseUnit: 'L', dosePerHa: 1}];
    const sprays = [{id: newId(), cropId: newId(), areaHa: 5, applyBy: today(), products}];
    await saveRecord(E.Visit, {customerId, agentId, date: addDays(today(), -1), zone: 'UTC', status: 'done', sprays});
    const expenses = [1, 2, 3].map(amountCents => ({id: newId(), type: 'toll', amountCents}));
    const trip = await saveRecord(E.Trip, {agentId, date: today(), startOdo: 1, expenses});
    return {...workspace, trip, customerId};
}

const DELETED = [
    E.Task,
    E.Attachment,
    E.PlantingWindow,
    E.InputPackage,
    E.Load,
    E.Leaflet,
    E.SprayMix,
    E.TacticalAction,
];

describeUndo(
    'field work',
    {
        async 'planning a series'(random) {
            const {customerId, agentId} = await planned(random);
            const date = someDay(random);
            const repeat = {rhythm: 'weekly', weekday: 3, until: addDays(date, 30)};
            return (await enterVisit({customerId, agentId, date}, repeat)).undo;
        },
        'cancelling a visit': async random =>
            (await cancelVisit((await planned(random)).id, 'Rain', someReach(random))).undo,
        'moving a visit': async random =>
            changeVisit((await planned(random)).id, {date: someDay(random)}, someReach(random)),
        'deleting a visit': async random => removeRecord(E.Visit, (await planned(random)).id),
        async 'moving a day'(random) {
            const {agentId, date} = await planned(random);
            return moveDay(agentId, date, someDay(random));
        },
        async 'checking in'(random) {
            const {id} = await checkIn((await planned(random)).id, {time: Date.now(), position: null});
            return () => backToPlanned(id);
        },
        'booking the next visit': async random =>
            bookNextVisit(await fileOf(await planned(random)), {date: someDay(random), purpose: 'Again'}),
        async 'scheduling who is due'(random) {
            const agentId = await someAgent(random);
            const due = random.pick(await listDue(agentId));
            return due && scheduleDue(due, {agentId, date: someDay(random)}, random.chance(0.5));
        },
        async 'accepting a week'(random) {
            const agentId = await someAgent(random);
            const request = {
                agentId,
                dates: [someDay(random)],
                customers: await listDue(agentId),
                durationMin: 45,
                mostPerDay: 4,
            };
            return acceptWeek(await proposeWeek(request, () => {}));
        },
        async 'booking a visit for a need'(random) {
            const {id: customerId, ownerId: agentId} = await some(random, E.Customer);
            return (await bookVisitForNeed({customerId, agentId}, 'Urea')).undo;
        },
        async 'handing over'(random) {
            const fromId = await someAgent(random);
            const toId = (await some(random, E.User, sql`role != 'analyst' AND id != ${fromId}`)).id;
            return (await handOver({fromId, toId, customerIds: null})).undo;
        },
        'approving visits together': async () =>
            (await approveVisits(await unflaggedToReview(datesOf('last30', today())))).undo,
        async 'recording a spray as applied'(random) {
            const visit = await sprayed(random);
            return markApplied(visit, visit.sprays[0].id, visit.date);
        },
        async 'removing a spray'(random, {customerId}) {
            const visit = await some(random, E.Visit, sql`customerId = ${customerId} AND sprays != '[]'`);
            return visit && removeSpray(visit.id, visit.sprays[0].id);
        },
        async 'ticking a task'(random) {
            const {id, done} = await some(random, E.Task);
            return updateWithUndo(E.Task, id, {done: !done});
        },
        'advancing a load': async random => updateWithUndo(E.Load, (await some(random, E.Load)).id, {status: 'loaded'}),
        'setting classes': async random =>
            setClasses([{id: (await some(random, E.Customer)).id, class: random.pick(['A', 'B', 'C'])}]),
        'removing an expense': (random, {trip}) => removeExpense(trip.id, random.pick(trip.expenses).id),
        async 'deleting a customer'(random) {
            const customer = await prospect(random);
            return customer && deleteCustomer(customer.id);
        },
        async 'deleting a property'(random, {customerId}) {
            const property = await some(random, E.Property, sql`customerId = ${customerId}`);
            return property && removeProperty(property.id);
        },
        async 'deleting a plot'(random, {customerId}) {
            const plot = await some(random, E.Plot, sql`customerId = ${customerId}`);
            return plot && removeRecord(E.Plot, plot.id);
        },
        async 'deleting any other record'(random) {
            const undos = [];
            for (const entity of DELETED) {
                const record = await some(random, entity);
                undos.unshift(record && (await removeRecord(entity, record.id)));
            }
            return () => undos.reduce((done, undo) => done.then(undo), Promise.resolve());
        },
    },
    {open, seeds: 2},
);
