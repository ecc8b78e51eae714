import {Attachment, CreditProposal, Customer, Property, SalesOrder, Task, Visit} from '../src/entities';
import type {AnyRecord, Entity} from '../src/entities/core/entity';
import {sql} from '../src/services/database/sql';
import {Refusal} from '../src/rules/refusal';
import type {Transaction} from '../src/services/database/writer';
import type {Device} from '../testing/sync/devices';
import {approvalBy, orderFor, proposalFor, taskFor, VISITED, visitTo} from '../testing/sync/drafts';
import type {World} from './world';

/** The field of each entity that collects the marks. */
const TEXT_FIELDS = new Map<Entity, string>([
    [Customer, 'notes'],
    [Property, 'access'],
    [Visit, 'internalNotes'],
    [Task, 'text'],
    [SalesOrder, 'notes'],
    [CreditProposal, 'guarantees'],
    [Attachment, 'caption'],
]);

class NothingToEdit extends Error {}

function editsBy({random, agents}: World, device: Device, tx: Transaction, mark: string) {
    const any = async (entity: Entity) => {
        // The few oldest are chosen most, so that devices meet on the same records.
        const records = await tx.find(entity, sql`1 ORDER BY id LIMIT ${random.pick([2, 6, 1000])}`);
        if (records.length === 0) {
            throw new NothingToEdit();
        }
        return random.pick(records) as AnyRecord;
    };
    const add = (entity: Entity, draft: object) =>
        tx.save(entity, {...draft, [TEXT_FIELDS.get(entity) as string]: mark});
    const change = async (entity: Entity, changes: object = {}) => {
        const [record, field] = [await any(entity), TEXT_FIELDS.get(entity) as string];
        return tx.update(entity, record.id, {...changes, [field]: `${record[field]} ${mark}`});
    };
    const agent = () => (device.actor.role === 'agent' ? device : random.pick(agents));

    const fieldWork = [
        () => add(Customer, {name: 'Grower', ownerId: agent().id}),
        async () => add(Property, {customerId: (await any(Customer)).id, name: 'Farm'}),
        async () => add(Visit, visitTo(await any(Customer), agent())),
        async () =>
            any(Property).then(({id, customerId}) =>
                add(Visit, {...visitTo({id: customerId as string}, agent()), propertyId: id}),
            ),
        async () => add(Task, taskFor(await any(Customer))),
        async () => add(SalesOrder, orderFor(await any(Customer), agent(), random.int(1, 9))),
        async () => add(CreditProposal, proposalFor(await any(Customer), agent(), 1000_00)),
        async () =>
            any(Customer).then(async ({id}) =>
                add(Attachment, {customerId: id, recordId: id, file: await device.addFile(mark)}),
            ),
        ...[Customer, Customer, Customer, Property, Visit, Task, SalesOrder, CreditProposal].map(
            entity => () => change(entity),
        ),
        ...[Customer, Property, Visit, Task].map(entity => () => change(entity, {deleted: true})),
        () => change(Visit, VISITED),
        () => change(Visit, {status: 'cancelled', cancelReason: 'Rain'}),
        () => change(SalesOrder, {status: 'cancelled'}),
    ];
    const handover = () => change(Customer, {ownerId: agent().id});
    const creditWork = [
        async () => tx.update(Customer, (await any(Customer)).id, {creditLimitCents: random.int(1, 1e6)}),
        async () => tx.update(CreditProposal, (await any(CreditProposal)).id, approvalBy(device)),
        async () => tx.update(SalesOrder, (await any(SalesOrder)).id, {paidDate: '2025-01-05'}),
    ];
    const byRole = {
        agent: fieldWork,
        supervisor: [...fieldWork, ...Array(6).fill(handover)],
        analyst: creditWork,
        admin: [],
    };
    return byRole[device.actor.role] as (() => Promise<unknown>)[];
}

let lastMark = 0;

/** Tries one thing that the device's user might do, through the app's write path. */
export async function makeEdit(world: World, device: Device): Promise<void> {
    const mark = `#${++lastMark}`;
    try {
        const saved = await device.write(tx => world.random.pick(editsBy(world, device, tx, mark))());
        if (JSON.stringify(saved).includes(mark)) {
            world.edits.set(mark, device);
        }
    } catch (error) {
        if (!(error instanceof Refusal || error instanceof NothingToEdit)) {
            throw error;
        }
    }
}
