import type {Kysely} from 'kysely';
import type {Scope} from '../../src/entities/core/entity';
import type {Role} from '../../src/rules/roles';

export interface OrganizationRow {
    id: string;
    /** Raised inside each write's transaction, so that versions appear in the order of their commits. */
    counter: number;
    /** JSON of the version ranges lost in restores. */
    gaps: string;
    /** Signs the organisation's tokens and seals. */
    secret: string;
    /** The registering administrator, until the first upload is complete. */
    uploaderId: string | null;
}

export interface AccountRow {
    orgId: string;
    userId: string;
    email: string;
    role: Role;
    active: number;
    passwordHash: string | null;
    /** JSON of the hash of an administrator's recovery code. */
    recoveryHash: string | null;
    /** Changed to end the account's tokens. */
    tokenSalt: string | null;
}

export interface DocumentRow {
    orgId: string;
    type: string;
    id: string;
    /** Its place in the stream of changes: its version, or higher once it has been offered to a new reader. */
    sequence: number;
    /** Its place for those who read everything, which no handover moves. */
    written: number;
    scope: Scope;
    customerId: string | null;
    agentId: string | null;
    sharedWithId: string | null;
    /** 1 if a new device needs it before it is usable. */
    essential: number;
    /** The device that holds this version because it sent it. */
    sender: string | null;
    /** JSON of who wrote each field, and when. */
    history: string | null;
    /** Shared by the records that were deleted together. */
    deletionId: string | null;
    /** The record as devices get it. */
    body: string;
}

/** What a user is, or has been, to a customer. */
export interface GrantRow {
    orgId: string;
    customerId: string;
    userId: string;
    access: 'owner' | 'visitor' | 'none';
    sequence: number;
    ownedUntil: number;
    visitedUntil: number;
}

export interface Schema {
    organizations: OrganizationRow;
    contracts: {codeHash: string; orgId: string | null};
    accounts: AccountRow;
    resetCodes: {codeHash: string; orgId: string; userId: string; expiresAt: number};
    attempts: {key: string; count: number; expiresAt: number};
    documents: DocumentRow;
    grants: GrantRow;
    /** The changes that have been taken. */
    receipts: {orgId: string; id: string};
    /** Ids that turned out to be another record's. */
    aliases: {orgId: string; id: string; sameAs: string};
    /** Values that records have, or had, in their `lookedUpBy` fields. */
    lookupKeys: {orgId: string; type: string; field: string; value: string; id: string};
    /** A use that is `claimedBy` someone opens the file to nobody until she has uploaded it. */
    fileUses: {orgId: string; type: string; id: string; hash: string; claimedBy: string | null};
}

export type Database = Kysely<Schema>;

export const PRIMARY_KEYS: {[Table in keyof Schema]: (keyof Schema[Table] & string)[]} = {
    organizations: ['id'],
    contracts: ['codeHash'],
    accounts: ['orgId', 'userId'],
    resetCodes: ['codeHash'],
    attempts: ['key'],
    documents: ['orgId', 'type', 'id'],
    grants: ['orgId', 'customerId', 'userId'],
    receipts: ['orgId', 'id'],
    aliases: ['orgId', 'id'],
    lookupKeys: ['orgId', 'type', 'field', 'value', 'id'],
    fileUses: ['orgId', 'type', 'id', 'hash'],
};
