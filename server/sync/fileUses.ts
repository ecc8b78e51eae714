import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {filesNamedBy} from '../../src/entities/sync/records';
import type {Actor} from '../../src/rules/roles';
import {type Database, forAll, upsert} from '../database';
import type {Batch} from './batch';
import {readableFiles} from './scope';

const hashesIn = (entity: Entity, record: AnyRecord | null | undefined) =>
    record ? [...new Set(filesNamedBy(entity, record).map(file => file.hash))] : [];

/** Knowing a hash is no proof of having the file: of these, an agent must upload those that only others may read. */
async function othersFiles({tx, actor}: Batch, hashes: string[], isStored: (hash: string) => boolean) {
    if (actor.role !== 'agent') {
        return new Set<string>();
    }
    const uses = tx.selectFrom('fileUses').select('hash').where('orgId', '=', actor.orgId);
    const used = await forAll(hashes, chunk => uses.where('hash', 'in', chunk).execute());
    const known = new Set([...used.map(({hash}) => hash), ...hashes.filter(isStored)]);
    const hers = await forAll(known, chunk => readableFiles(tx, actor).where('hash', 'in', chunk).execute());
    hers.forEach(({hash}) => known.delete(hash));
    return known;
}

/** Notes which records name which files. Call it before the batch is stored. */
export async function storeFileUses(batch: Batch, isStored: (hash: string) => boolean): Promise<void> {
    const {orgId, userId} = batch.actor;
    const added = [];
    for (const {entity, before, record} of batch.writes.values()) {
        const key = {orgId, type: entity.name, id: record.id};
        const [had, has] = [hashesIn(entity, before), hashesIn(entity, record)];
        const uses = batch.tx.deleteFrom('fileUses').where(eb => eb.and(key));
        await forAll(
            had.filter(hash => !has.includes(hash)),
            dropped => uses.where('hash', 'in', dropped).execute(),
        );
        // A copy that is brought back after a restore keeps its version, and its seal is the proof.
        const claimedBy = record.baseVersion > batch.organization.counter ? userId : null;
        added.push(...has.filter(hash => !had.includes(hash)).map(hash => ({...key, hash, claimedBy})));
    }
    const claimed = await othersFiles(
        batch,
        added.map(({hash}) => hash),
        isStored,
    );
    const rows = added.map(use => ({...use, claimedBy: claimed.has(use.hash) ? use.claimedBy : null}));
    await upsert(batch.tx, 'fileUses', rows);
}

/** Of these files, those that the user has named and not yet shown that she has. */
export async function claimsOf(
    db: Database,
    {orgId, userId}: Omit<Actor, 'role'>,
    hashes: string[],
): Promise<string[]> {
    const claims = db
        .selectFrom('fileUses')
        .select('hash')
        .where(eb => eb.and({orgId, claimedBy: userId}));
    return (await forAll(hashes, chunk => claims.where('hash', 'in', chunk).execute())).map(({hash}) => hash);
}

/** For when the user has uploaded the whole file. */
export async function honourClaims(db: Database, {orgId, userId}: Omit<Actor, 'role'>, hash: string): Promise<void> {
    await db
        .updateTable('fileUses')
        .set({claimedBy: null})
        .where(eb => eb.and({orgId, hash, claimedBy: userId}))
        .execute();
}
