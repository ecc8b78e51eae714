import type {ExpressionBuilder} from 'kysely';
import {type AnyRecord, customerIdOf, type Entity} from '../../src/entities/core/entity';
import {isOpen, Visit} from '../../src/entities/Visit';
import type {Actor} from '../../src/rules/roles';
import type {Database} from '../database';
import type {DocumentRow, GrantRow, Schema} from '../database/schema';

const ESSENTIAL_TYPES = ['customer', 'property'];

type Placement = Pick<DocumentRow, 'scope' | 'customerId' | 'agentId' | 'sharedWithId' | 'essential'>;

/** The columns that decide who reads a record, and how soon a new device gets it. */
export function placementOf(entity: Entity, record: AnyRecord): Placement {
    const {scope} = entity;
    const isOnAgenda = entity === Visit && isOpen(record as Visit);
    return {
        scope,
        customerId: scope === 'customer' ? customerIdOf(entity, record) : null,
        agentId: scope === 'personal' ? (record.agentId as string) : null,
        sharedWithId: scope === 'personal' ? (record.sharedWithId as string | undefined) ?? null : null,
        essential: Number(scope === 'organization' || ESSENTIAL_TYPES.includes(entity.name) || isOnAgenda),
    };
}

export function grantedCustomers(db: Database, {orgId, userId}: Actor) {
    return db
        .selectFrom('grants')
        .select('grants.customerId')
        .where('grants.orgId', '=', orgId)
        .where('grants.userId', '=', userId)
        .where('grants.access', 'in', ['owner', 'visitor']);
}

/** The documents that the actor may read. Every read on a caller's behalf starts here. */
export function readableDocuments(db: Database, actor: Actor) {
    const inAgentScope = (eb: ExpressionBuilder<Schema, 'documents'>) =>
        eb.or([
            eb('scope', '=', 'organization'),
            eb('agentId', '=', actor.userId),
            eb('sharedWithId', '=', actor.userId),
            eb('customerId', 'in', grantedCustomers(db, actor)),
        ]);
    const ofOrganization = db.selectFrom('documents').where('documents.orgId', '=', actor.orgId);
    return actor.role === 'agent' ? ofOrganization.where(inAgentScope) : ofOrganization;
}

/** The same rule, for records at hand, given the grants on their customers. */
export function readerOf({role, userId}: Actor, grants: GrantRow[]): (place: Placement) => boolean {
    const hers = new Set(
        grants.flatMap(grant => (grant.userId === userId && grant.access !== 'none' ? grant.customerId : [])),
    );
    return ({scope, agentId, sharedWithId, customerId}) =>
        role !== 'agent' ||
        scope === 'organization' ||
        [agentId, sharedWithId].includes(userId) ||
        hers.has(customerId ?? '');
}

/** The files that those documents name. */
export function readableFiles(db: Database, actor: Actor) {
    return db
        .selectFrom('fileUses')
        .select('hash')
        .where('fileUses.orgId', '=', actor.orgId)
        .where('claimedBy', 'is', null)
        .where(eb =>
            eb.exists(
                readableDocuments(db, actor)
                    .select('documents.id')
                    .where('documents.type', '=', eb.ref('fileUses.type'))
                    .where('documents.id', '=', eb.ref('fileUses.id')),
            ),
        );
}
