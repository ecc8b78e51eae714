import type {AnyRecord} from '../../src/entities/core/entity';
import {parseFields} from '../../src/entities/core/parse';
import {Property} from '../../src/entities/Property';
import {ROAD_PACK_ID, RoadPack} from '../../src/entities/RoadPack';
import {WorkProfile} from '../../src/entities/WorkProfile';
import {mimeOf, safeFileName} from '../../src/rules/files';
import {type LatLng, placeOf} from '../../src/rules/geo';
import {forbid} from '../../src/rules/refusal';
import type {NewPiece} from '../../src/rules/roads/pack/piece';
import type {Actor} from '../../src/rules/roles';
import type {Database} from '../database';
import {type Files, sha256} from '../files';
import {Batch} from '../sync/batch';
import {storeFileUses} from '../sync/fileUses';
import {inTurn} from '../sync/turn';

const PAGE = 500;

/** Its farms and its agents' bases. Properties hold their boundaries, so they are read a page at a time. */
export async function workplacesOf(db: Database, orgId: string): Promise<LatLng[]> {
    const places: (LatLng | null)[] = [];
    for (const {name} of [Property, WorkProfile]) {
        const all = db
            .selectFrom('documents')
            .select(['id', 'body'])
            .where('orgId', '=', orgId)
            .where('type', '=', name);
        const pageAfter = (id: string) => all.where('id', '>', id).orderBy('id').limit(PAGE).execute();
        for (let page = await pageAfter(''); page.length > 0; page = await pageAfter(page[page.length - 1].id)) {
            const records = page
                .map(({body}): Property | WorkProfile => JSON.parse(body))
                .filter(record => !record.deleted);
            places.push(...records.map(record => ('base' in record ? record.base : placeOf(record))));
        }
    }
    return places.filter(place => place !== null);
}

/** The pieces go in first, so that no device is told of one that it cannot fetch. */
export async function storePack(
    db: Database,
    files: Files,
    actor: Actor,
    name: string,
    found: NewPiece[],
): Promise<void> {
    const {orgId, userId} = actor;
    const pieces: RoadPack['pieces'] = [];
    for (const {content, ...entry} of found) {
        const bytes = Buffer.from(content.bytes);
        const file = {hash: sha256(bytes), name: content.name, mime: mimeOf(content.name), size: bytes.length};
        await files.write(orgId, file.hash, bytes);
        pieces.push({...entry, file});
    }
    await inTurn(db, orgId, async turn => {
        const [organization, now] = [turn.organization, Date.now()];
        if (organization.uploaderId) {
            forbid('sync.errors.uploadPending');
        }
        const batch = new Batch(turn, {actor, sender: 'command', seen: organization.counter}, now, [], []);
        const createdAt = (await batch.get(RoadPack, ROAD_PACK_ID))?.createdAt ?? now;
        const record: AnyRecord = {
            ...parseFields(RoadPack, {name: safeFileName(name), loadedAt: now, pieces}),
            ...{id: ROAD_PACK_ID, orgId, createdAt, updatedAt: now, updatedBy: userId},
            ...{baseVersion: 0, seal: '', syncState: 'synced', deleted: false},
        };
        await batch.write(RoadPack, record);
        // The command has the bytes, so it has no claim on a stored file to prove.
        await storeFileUses(batch, () => false);
        await batch.store(new Set());
    });
}
