import {customerIdOf, type Entity} from '../../src/entities/core/entity';
import {referencesOf} from '../../src/entities/core/references';
import {ENTITIES, entityNamed} from '../../src/entities/registry';
import type {PushedChange, PushReply, PushRequest} from '../../src/entities/sync/protocol';
import {shapeOf} from '../../src/entities/sync/versions';
import {UUIDS} from '../../src/lib/ids';
import {addTo} from '../../src/lib/lists';
import {forbid} from '../../src/rules/refusal';
import type {Caller} from '../accounts';
import type {Context} from '../context';
import {Batch, keyOf} from './batch';
import {type Change, isId} from './change';
import {assertEpoch} from './epochs';
import {claimsOf, storeFileUses} from './fileUses';
import {passOnPlannedVisits} from './formerAccess';
import {grantsOn, updateGrants} from './grants';
import {senderOf} from './pull';
import {recheckOrders} from './rechecks';
import type {Log} from './refusals';
import {replay} from './replay';
import {resultsOf} from './results';
import type {Turn} from './turn';
import {Aliases, flagSharedTaxIds} from './twins';

const HASHES = /(?<="hash":")[\da-f]{64}/g;

function asChange(pushed: PushedChange): Change {
    return {...pushed, entity: entityNamed(pushed.type), recordId: isId(pushed.record?.id) ? pushed.record.id : ''};
}

/** Leaves out the changes that an earlier push brought, whose reply was lost. */
async function withoutRepeats(turn: Turn, changes: Change[]): Promise<Change[]> {
    const receipts = turn.tx.selectFrom('receipts').select('id').where('orgId', '=', turn.organization.id);
    const sent = changes.map(({id}) => id);
    const rows = await turn.read('receipts', 'id', sent, ids => receipts.where('id', 'in', ids).execute());
    const taken = new Set(rows.map(({id}) => id));
    return changes.filter(({id}) => !taken.has(id) && taken.add(id));
}

/** Loads the records and their parents with a query per type. */
async function preload({lookup}: Batch, changes: Change[]): Promise<void> {
    const wanted = new Map<string, string[]>();
    for (const {type, entity, record} of changes) {
        for (const {field, parent} of [{field: 'id', parent: type}, ...referencesOf(entity as Entity)]) {
            if (record[field] && isId(record[field])) {
                addTo(wanted, parent, record[field]);
            }
        }
    }
    for (const [type, ids] of wanted) {
        await lookup.preload(entityNamed(type) as Entity, ids);
    }
}

export interface Call {
    caller: Caller;
    request: PushRequest;
    /** When it began to arrive. The time that its body took, and its wait here, are no error of the device's clock. */
    arrivedAt: number;
    log: Log;
}

/** Takes a device's changes. */
export async function push({files, now: clock}: Context, turn: Turn, call: Call): Promise<PushReply> {
    const {caller, request, arrivedAt, log} = call;
    const {tx, organization} = turn;
    const {orgId, userId, role} = caller;
    const [now, shape] = [clock(), shapeOf(ENTITIES)];
    const pusher = {actor: {orgId, userId, role}, sender: senderOf(caller, request.deviceId), seen: request.seen};
    const changes = request.changes.map(asChange);
    const text = JSON.stringify(changes.map(({record, was}) => [record, was]));
    const hashes = [...new Set(text.match(HASHES))];
    const isStored = (hash: string) => files.has(orgId, hash);

    await assertEpoch(tx, files, caller, organization, request.epoch);
    if (organization.uploaderId && organization.uploaderId !== userId) {
        forbid('sync.errors.uploadPending');
    }
    const isFirstUpload = !!organization.uploaderId;

    const known = changes.filter(change => change.entity);
    const fresh = isFirstUpload ? known : await withoutRepeats(turn, known);
    const aliases = new Aliases(turn);
    await aliases.load(isFirstUpload ? [] : text.match(UUIDS) ?? []);
    const records = fresh.filter(change => change.recordId);
    records.forEach(change => aliases.rewrite(change));
    const customerIds = records.flatMap(({entity, record}) =>
        entity?.scope === 'customer' ? customerIdOf(entity, record) : [],
    );
    const drafts = records.map(({record}) => record);
    const batch = new Batch(turn, pusher, now, [...new Set(customerIds)].filter(isId), drafts);
    await preload(batch, records);
    const ownGrants = (await grantsOn(batch, batch.customerIds)).filter(grant => grant.userId === userId);
    const grants = new Map(ownGrants.map(grant => [grant.customerId, grant]));

    await replay(batch, fresh, {
        aliases,
        grants,
        clockError: arrivedAt - request.sentAt,
        isOtherVersion: request.shape !== shape,
        log,
    });
    if (!isFirstUpload) {
        await passOnPlannedVisits(batch, grants);
        await flagSharedTaxIds(batch);
        await recheckOrders(batch);
        const taken = fresh.filter(change => !change.refusal && !change.hasFallen);
        await turn.write(
            'receipts',
            taken.map(({id}) => ({orgId, id})),
        );
    }
    await storeFileUses(batch, isStored);
    await updateGrants(batch);
    await aliases.store();
    await batch.store(new Set(changes.map(({type, recordId}) => keyOf(type, recordId))));
    if (request.completesUpload) {
        await tx.updateTable('organizations').where('id', '=', orgId).set({uploaderId: null}).execute();
    }

    const claimed = await claimsOf(tx, pusher.actor, hashes.filter(isStored));
    return {
        results: await resultsOf(batch, changes, request.changes),
        missingFiles: hashes.filter(hash => !isStored(hash) || claimed.includes(hash)),
        startedAt: organization.counter,
        shape,
    };
}
