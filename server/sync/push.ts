import type {FastifyBaseLogger} from 'fastify';
import {type AnyRecord, customerIdOf, type Entity} from '../../src/entities/core/entity';
import {parse, parseFields} from '../../src/entities/core/parse';
import {referencesOf} from '../../src/entities/core/references';
import {entityNamed} from '../../src/entities/registry';
import {pushedStamp, type PushReply, type PushRequest} from '../../src/entities/sync/protocol';
import {filesNamedBy} from '../../src/entities/sync/records';
import {forbid, Refusal, refuse} from '../../src/rules/refusal';
import type {Caller} from '../accounts';
import type {Context} from '../context';
import {forAll, upsert} from '../database';
import type {ReceiptRow} from '../database/schema';
import {Batch, keyOf} from './batch';
import {undoBlindDeletions} from './deletions';
import {assertEpoch} from './epochs';
import {grantsOn, updateGrants} from './grants';
import {judge} from './judge';
import {isLostCopy, takeBack} from './offers';
import {senderOf} from './pull';
import {recheckOrders} from './rechecks';
import {type Change, resultsOf} from './results';

type Log = Pick<FastifyBaseLogger, 'error'>;

/** A record that trips a bug in a rule is refused too, or it would block its device for good. */
function asRefusal(error: unknown, log: Log): Refusal {
    if (error instanceof TypeError || error instanceof RangeError) {
        log.error({error: error.stack}, 'a record could not be checked');
        return new Refusal([{path: '', key: 'sync.errors.serverFailed'}]);
    }
    if (error instanceof Refusal) {
        return error;
    }
    throw error;
}

function read({type, record}: PushRequest['changes'][number], orgId: string, log: Log): Change {
    try {
        const entity = entityNamed(type) ?? refuse('errors.invalid');
        const stamp = parse(pushedStamp, record);
        if (stamp.orgId !== orgId) {
            forbid();
        }
        return {type, id: stamp.id, sent: {entity, copy: Object.assign(parseFields(entity, record) as object, stamp)}};
    } catch (error) {
        return {type, id: pushedStamp.shape.id.safeParse(record?.id).data, refusal: asRefusal(error, log)};
    }
}

/** Loads the records and their parents with a query per type. */
async function preload({lookup}: Batch, sent: {entity: Entity; copy: AnyRecord}[]): Promise<void> {
    const wanted: Record<string, string[]> = {};
    for (const {entity, copy} of sent) {
        for (const {field, parent} of [{field: 'id', parent: entity.name}, ...referencesOf(entity)]) {
            if (copy[field]) {
                (wanted[parent] ??= []).push(copy[field] as string);
            }
        }
    }
    for (const [type, ids] of Object.entries(wanted)) {
        await lookup.preload(entityNamed(type) as Entity, ids);
    }
}

async function loadReceipts({tx, actor}: Batch, sender: string, changes: Change[]) {
    const ofSender = tx
        .selectFrom('receipts')
        .selectAll()
        .where('orgId', '=', actor.orgId)
        .where('sender', '=', sender);
    const known = changes.filter(change => change.sent);
    const types = [...new Set(known.map(change => change.type))];
    const rows = await forAll(
        known.map(change => change.id as string),
        ids => ofSender.where('type', 'in', types).where('id', 'in', ids).execute(),
    );
    return new Map(rows.map(row => [keyOf(row.type, row.id), row]));
}

const isRepeat = (copy: AnyRecord, last: ReceiptRow) =>
    (copy.baseVersion - last.baseVersion || copy.updatedAt - last.updatedAt) <= 0;

async function takeAll(batch: Batch, changes: Change[], request: PushRequest, sender: string, log: Log) {
    const {actor, now, organization} = batch;
    const receipts = await loadReceipts(batch, sender, changes);
    const issued = new Map<string, ReceiptRow>();
    const ownGrants = (await grantsOn(batch, batch.customerIds)).filter(grant => grant.userId === actor.userId);
    const grants = new Map(ownGrants.map(grant => [grant.customerId, grant]));

    const cameWith = new Set(changes.flatMap(change => change.id ?? []));

    async function take(entity: Entity, sent: AnyRecord): Promise<void> {
        if (isLostCopy(batch, entity, sent)) {
            return takeBack(batch, entity, sent);
        }
        const key = keyOf(entity.name, sent.id);
        const last = issued.get(key) ?? receipts.get(key);
        if (last && isRepeat(sent, last)) {
            return;
        }
        let version: number;
        if (organization.uploaderId) {
            // The first upload holds other people's work and approvals, which no role could make alone.
            version = (await batch.write(entity, {...sent, updatedAt: Math.min(sent.updatedAt, now)}, sender))
                .baseVersion;
        } else {
            const updatedAt = Math.min(sent.updatedAt + now - request.sentAt, now);
            const copy = {...sent, updatedAt, updatedBy: actor.userId};
            const base = Math.max(sent.baseVersion, last?.version ?? 0);
            version = await judge(batch, {
                entity,
                copy,
                base,
                sender,
                cameWith,
                grant: grants.get(customerIdOf(entity, sent)),
            });
        }
        const {id, orgId, baseVersion, updatedAt} = sent;
        issued.set(key, {orgId, sender, type: entity.name, id, baseVersion, updatedAt, version});
    }

    // A change may need one that comes after it, so the refused get a second turn.
    let pending = changes.filter(change => change.sent);
    for (let turn = 0; turn < 2; turn++) {
        for (const change of pending) {
            const {entity, copy} = change.sent as Required<Change>['sent'];
            change.refusal = await take(entity, copy).then(
                () => undefined,
                error => asRefusal(error, log),
            );
        }
        pending = pending.filter(change => change.refusal);
    }
    await upsert(batch.tx, 'receipts', [...issued.values()]);
}

/** Takes a device's changes in one transaction. Nothing is acknowledged before it has committed. */
export function push(
    {db, files, now: clock}: Context,
    caller: Caller,
    request: PushRequest,
    log: Log,
): Promise<PushReply> {
    const {orgId, userId, role} = caller;
    const now = clock();
    const sender = senderOf(caller, request.deviceId);
    const changes = request.changes.map(change => read(change, orgId, log));
    const sent = changes.flatMap(change => change.sent ?? []);
    const ofCustomers = sent.filter(({entity}) => entity.scope === 'customer');
    const customerIds = [...new Set(ofCustomers.map(({entity, copy}) => customerIdOf(entity, copy)))];

    return db.transaction().execute(async tx => {
        // Writing the organisation's row locks it: its pushes take turns, across instances too.
        const thisOrganization = tx.updateTable('organizations').where('id', '=', orgId);
        const organization = await thisOrganization
            .set(eb => ({counter: eb.ref('counter')}))
            .returningAll()
            .executeTakeFirstOrThrow();
        await assertEpoch(tx, files, caller, organization, request.epoch);
        if (organization.uploaderId && organization.uploaderId !== userId) {
            forbid('sync.errors.uploadPending');
        }

        const batch = new Batch(tx, organization, {orgId, userId, role}, now, customerIds);
        await preload(batch, sent);
        await takeAll(batch, changes, request, sender, log);
        if (!organization.uploaderId) {
            await undoBlindDeletions(batch, request.seen);
            await recheckOrders(batch);
        }
        await updateGrants(batch);
        await batch.store();
        if (request.completesUpload) {
            await thisOrganization.set({uploaderId: null}).execute();
        }

        const taken = changes.flatMap(change => (change.refusal ? [] : change.sent ?? []));
        const hashes = new Set(taken.flatMap(({entity, copy}) => filesNamedBy(entity, copy)).map(file => file.hash));
        return {
            results: await resultsOf(batch, changes),
            missingFiles: [...hashes].filter(hash => !files.has(orgId, hash)),
            startedAt: organization.counter,
        };
    });
}
