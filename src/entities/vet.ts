import {groupBy} from '../lib/lists';
import {forbid, refuse} from '../rules/refusal';
import {actsAs} from '../rules/roles';
import * as declaredChecks from './checks';
import type {BatchLookup} from './core/batchLookup';
import type {Change, Check, Lookup} from './core/check';
import {decisionsIn, pick} from './core/edits';
import {type AnyRecord, customerIdOf, type Entity} from './core/entity';
import {assertRoleMayMake} from './core/permissions';
import {referencesOf} from './core/references';
import {Customer} from './Customer';
import {entityNamed} from './registry';
import {isOpen, Visit} from './Visit';

const CHECKS: Check[] = Object.values(declaredChecks);
const SHARED = CHECKS.filter(check => !check.isDeviceOnly);

async function assertInAgentScope(entity: Entity, record: AnyRecord, agentId: string, lookup: Lookup) {
    if (entity.scope === 'personal' && record.agentId !== agentId) {
        forbid();
    }
    if (entity.scope !== 'customer') {
        return;
    }
    const customerId = customerIdOf(entity, record);
    const customer = entity === Customer ? record : await lookup.get(Customer, customerId);
    if (customer?.ownerId === agentId) {
        return;
    }
    const visits = entity.openToVisitors ? await lookup.ofCustomer(Visit, customerId) : [];
    if (!visits.some(visit => visit.agentId === agentId && isOpen(visit))) {
        forbid('errors.notYourCustomer');
    }
}

function isForeign(entity: Entity, record: AnyRecord, parentEntity: Entity, parent: AnyRecord): boolean {
    return (
        parentEntity.scope === 'customer' &&
        entity.scope === 'customer' &&
        customerIdOf(parentEntity, parent) !== customerIdOf(entity, record)
    );
}

/** A record changes customer only when theirs has been merged into another, and then nothing else about it changes. */
async function movedInMerge(entity: Entity, change: Change<AnyRecord> & {before: AnyRecord}, lookup: Lookup) {
    const {actor, before, after} = change;
    const merged = await lookup.get(Customer, before.customerId as string);
    const deleted = before.deleted && after.deleted;
    return actsAs(actor.role, ['supervisor']) && merged?.mergedIntoId === after.customerId
        ? {...after, ...pick(before, Object.keys(entity.fields)), customerId: after.customerId, deleted}
        : forbid('errors.frozen', 'customerId');
}

interface Gate {
    checks: Map<Entity, Check[]>;
    revivesParents: boolean;
}

/**
 * The one gate for a change, on the device and again on the server: role, scope, status steps, references and the
 * rules that need other records. `after` has been through `parseFields`. Returns the record to store.
 */
async function vetChange(entity: Entity, change: Change<AnyRecord>, lookup: BatchLookup, gate: Gate) {
    const {actor, before, after} = change;
    if (before && entity.scope === 'customer' && customerIdOf(entity, before) !== customerIdOf(entity, after)) {
        return movedInMerge(entity, {...change, before}, lookup);
    }
    assertRoleMayMake(entity, change);
    if (decisionsIn(entity, before, after).some(({by}) => (by?.(after) ?? actor.userId) !== actor.userId)) {
        forbid();
    }
    if (before && entity.scope === 'personal' && before.agentId !== after.agentId) {
        forbid('errors.frozen', 'agentId');
    }
    const hadAccess = change.access === 'owner' || (change.access === 'visitor' && entity.openToVisitors);
    if (actor.role === 'agent' && !hadAccess) {
        for (const record of before ? [before, after] : [after]) {
            await assertInAgentScope(entity, record, actor.userId, lookup);
        }
    }
    for (const {field, parent: parentName} of referencesOf(entity)) {
        const parentId = after[field] as string | null;
        if (parentId !== null && parentId !== before?.[field]) {
            const parentEntity = entityNamed(parentName) as Entity;
            const parent = lookup.peek(parentEntity, parentId) ?? (await lookup.get(parentEntity, parentId));
            if (
                !parent ||
                (parent.deleted && !gate.revivesParents) ||
                isForeign(entity, after, parentEntity, parent as AnyRecord)
            ) {
                refuse('errors.missingParent', field);
            }
        }
    }
    let vetted = change;
    for (const check of gate.checks.get(entity) ?? []) {
        const answer = check.run(vetted, lookup);
        const decided = answer && (await answer);
        if (decided) {
            vetted = {...change, after: {...vetted.after, ...decided}};
        }
    }
    return vetted.after;
}

function gateOf(checks: Check[], revivesParents: boolean) {
    const gate = {checks: groupBy(checks, check => check.entity), revivesParents};
    return (entity: Entity, change: Change<AnyRecord>, lookup: BatchLookup) => vetChange(entity, change, lookup, gate);
}

export const vetOnDevice = gateOf([...CHECKS.filter(check => check.isDeviceOnly), ...SHARED], false);
/** The server brings back a parent that was deleted while its child was being made offline. */
export const vetOnServer = gateOf(SHARED, true);
