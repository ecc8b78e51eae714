import {z} from 'zod';
import {Attachment, CreditProposal, Customer, Project, Property, SalesOrder, Trip, Visit} from '../src/entities';
import {decisionsIn, editedFields, groupOf, pick} from '../src/entities/core/edits';
import type {AnyRecord, Entity} from '../src/entities/core/entity';
import {mayWrite} from '../src/entities/core/permissions';
import {ENTITIES} from '../src/entities/registry';
import {memoize} from '../src/lib/lists';
import {Refusal} from '../src/rules/refusal';
import {mergeIn} from '../src/services/customers/merge';
import {type Sql, sql} from '../src/services/database/sql';
import {type Transaction, writeAs} from '../src/services/database/writer';
import type {Device} from '../testing/sync/devices';
import {approvalBy, orderFor, proposalFor, VISITED, visitTo} from '../testing/sync/drafts';
import {invent} from './invent';
import {LACKING, MARKS, marksIn, type World} from './world';

export const WRITTEN_TYPES = ENTITIES.filter(entity => entity.writers.length > 0);

/** The free texts of a record type, other than a customer's keys and the reasons of decisions. */
const textsOf = memoize((entity: Entity) => {
    const deciding = entity.decisions?.flatMap(({field}) => groupOf(entity, field)) ?? [];
    const isText = (field: string) => z.safeParse(entity.fields[field], '#1 '.repeat(15)).success;
    return Object.keys(entity.fields).filter(field => isText(field) && ![...deciding, 'erpCode'].includes(field));
});

class NothingToEdit extends Error {}

function editsBy(world: World, device: Device, tx: Transaction, mark: string): (() => Promise<unknown>)[] {
    const {random, agents, edits, older} = world;
    const {role} = device.actor;
    const any = async (entity: Entity, condition: Sql = sql`1`) => {
        // The few oldest are chosen most, so that devices meet on the same records.
        const records = await tx.find(entity, sql`${condition} ORDER BY id LIMIT ${random.pick([1, 3, 1000])}`);
        if (records.length === 0) {
            throw new NothingToEdit();
        }
        return random.pick(records) as AnyRecord;
    };
    const marked = (entity: Entity, record: Partial<AnyRecord>) => {
        const derived = record.createdAt ? entity.derive?.(record) ?? {} : {};
        const isKnown = (field: string) => older?.device !== device || !LACKING.fields.includes(field);
        const texts = textsOf(entity).filter(field => isKnown(field) && !(field in derived));
        const field = random.pick(texts.slice(random.pick([0, -1])));
        return field ? {[field]: `${record[field] ?? ''} ${mark}`} : {};
    };
    const add = (entity: Entity, draft: object) => tx.save(entity, {...draft, ...marked(entity, draft)});
    const change = async (entity: Entity, changes: object = {}) => {
        const record = await any(entity);
        return tx.update(entity, record.id, {...marked(entity, record), ...changes});
    };
    const decide = (entity: Entity, condition: Sql, decision: object) => async () =>
        tx.decide(entity, await any(entity, condition), decision);
    const agent = () => (role === 'agent' ? device : random.pick(agents));

    // Any record type. Those that nobody has edited yet come first.
    const writable = WRITTEN_TYPES.filter(entity => mayWrite(entity, role));
    const untouched = writable.filter(entity => !edits.some(edit => edit.entity === entity));
    const type = random.pick(untouched.length > 0 && random.chance(0.8) ? untouched : writable);
    const ofAnyType = [
        ...Array(4).fill(async () =>
            (await tx.total(sql`SELECT count(*) FROM ${type}`)) ? change(type) : add(type, await invent(type, any)),
        ),
        async () => tx.update(type, (await any(type)).id, {}),
        async () => tx.remove(type, (await any(type)).id),
        async () => add(type, {...JSON.parse(JSON.stringify(await any(type)).replace(MARKS, '')), id: undefined}),
        async () => {
            const record = await any(type);
            const field = random.pick(Object.keys(type.fields).filter(name => typeof record[name] === 'number'));
            return tx.update(type, record.id, field ? {[field]: (record[field] as number) + 1} : {});
        },
    ];
    const fieldWork = [
        async () => {
            const grower = {name: 'Grower', taxId: `T${random.int(1, 6)}`, ownerId: agent().id, notes: mark};
            return tx.save(Property, {customerId: (await tx.save(Customer, grower)).id, name: 'Farm'});
        },
        async () => add(Visit, visitTo(await any(Customer), agent())),
        async () => add(SalesOrder, orderFor(await any(Customer), agent(), random.int(1, 9000))),
        async () => add(CreditProposal, proposalFor(await any(Customer), agent(), 1000_00)),
        async () => {
            const {id} = await any(Customer);
            return add(Attachment, {customerId: id, recordId: id, file: await device.addFile(mark)});
        },
        ...[Customer, Customer, Customer, Property, Visit, SalesOrder].map(entity => () => change(entity)),
        async () =>
            tx.update(CreditProposal, (await any(CreditProposal, sql`status = 'submitted'`)).id, {
                amountCents: random.int(1, 1e7),
            }),
        async () => {
            const {id} = await tx.remove(Customer, (await any(Customer, sql`status = 'prospect'`)).id);
            for (const property of await tx.find(Property, sql`customerId = ${id}`)) {
                await tx.remove(Property, property.id);
            }
        },
        // Once the order is decided elsewhere, its notes can be kept and its lines cannot.
        ...Array(3).fill(async () => {
            const {id, lines, notes} = (await any(SalesOrder, sql`status = 'pending_credit'`)) as SalesOrder;
            const more = lines.map(line => ({...line, quantity: line.quantity + 1}));
            return tx.update(SalesOrder, id, {lines: more, notes: `${notes} ${mark}`});
        }),
        () => change(Visit, VISITED),
        () => change(Visit, {status: 'cancelled', cancelReason: 'Rain'}),
        () => change(SalesOrder, {status: 'cancelled'}),
        decide(Visit, sql`signature IS NULL`, {signature: {name: mark, time: tx.now, strokes: [[1, 1]]}}),
    ];
    const supervision = [
        ...Array(3).fill(() => change(Customer, {ownerId: agent().id})),
        decide(Trip, sql`status = 'closed'`, {status: 'approved', decidedBy: device.id, reason: mark}),
        async () => {
            const {id, taxId} = await any(
                Customer,
                sql`taxId IN (SELECT taxId FROM ${Customer} WHERE taxId <> '' GROUP BY 1 HAVING count(*) > 1)`,
            );
            return mergeIn(tx, id, (await any(Customer, sql`taxId = ${taxId as string} AND id <> ${id}`)).id);
        },
    ];
    const creditWork = [
        async () => tx.update(Customer, (await any(Customer)).id, {creditLimitCents: random.int(1, 1e6)}),
        async () => tx.update(SalesOrder, (await any(SalesOrder)).id, {paidDate: '2025-01-05'}),
        decide(CreditProposal, sql`status = 'submitted'`, {...approvalBy(device), reason: mark}),
        decide(SalesOrder, sql`status = 'pending_credit'`, {
            status: 'confirmed',
            release: {userId: device.id, reason: mark},
        }),
        decide(Project, sql`stage = 'submitted'`, {stage: 'approved', stageSince: tx.now, stageReason: mark}),
    ];
    return {
        agent: [...ofAnyType, ...fieldWork],
        supervisor: [...ofAnyType, ...fieldWork, ...supervision],
        analyst: [ofAnyType[0], ...creditWork],
        admin: ofAnyType,
    }[role];
}

/**
 * Edits are dated in the past, ten seconds apart in their real order, so that no delay of the link or the machine can
 * change which is the later.
 */
const FIRST_EDIT_AT = Date.now() - 48 * 3600_000;
let lastMark = 0;

/** Runs a write of the device's user at the next of those times, and notes what it changed. */
export async function noteEdit(
    world: World,
    device: Device,
    write: (now: number, mark: string) => Promise<Transaction['changes']>,
): Promise<boolean> {
    const mark = `#${++lastMark}`;
    try {
        const changes = await write(FIRST_EDIT_AT + lastMark * 10_000 + device.conditions.clockErrorMs, mark);
        for (const {entity, before, after, overrules} of changes) {
            const fields = before ? editedFields(entity, before, after) : Object.keys(entity.fields);
            // Making a record anew under the id of a deleted one gives up what that one held.
            marksIn(before?.deleted ? pick(before, fields) : null).forEach(old => world.waived.add(old));
            const hasMark = marksIn(after).includes(mark);
            const decided = decisionsIn(entity, before, after).filter(({field}) =>
                marksIn(pick(after, groupOf(entity, field))).includes(mark),
            );
            const content = decided.flatMap(({on = Object.keys(entity.fields)}) => on);
            world.edits.push({
                ...{
                    device,
                    entity,
                    fields,
                    recordId: after.id,
                    epoch: world.restores,
                    mark: hasMark ? mark : undefined,
                },
                content: before && content.length > 0 ? pick(after, content) : undefined,
                isPlain: hasMark && fields.length === 1 && !overrules,
            });
        }
        return true;
    } catch (error) {
        if (!(error instanceof Refusal || error instanceof NothingToEdit)) {
            throw error;
        }
        return false;
    }
}

export function editOn(world: World, device: Device, work: (tx: Transaction, mark: string) => Promise<unknown>) {
    return noteEdit(world, device, (now, mark) =>
        writeAs(device.store, device.actor, tx => work(tx, mark).then(() => tx.changes), now),
    );
}

/** Tries one thing that the device's user might do, through the app's write path. */
export const makeEdit = (world: World, device: Device) =>
    editOn(world, device, (tx, mark) => world.random.pick(editsBy(world, device, tx, mark))());
