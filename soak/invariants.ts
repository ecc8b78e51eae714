import {isDeepStrictEqual} from 'node:util';
import {bodyFor} from '../server/accounts/users';
import {sha256} from '../server/files';
import {Attachment, ReviewEntry} from '../src/entities';
import type {AnyRecord, Entity} from '../src/entities/core/entity';
import {ENTITIES} from '../src/entities/registry';
import type {Device} from '../testing/sync/devices';
import {marksIn, type World} from './world';

type Holdings = (type: string) => AnyRecord[];

async function serverHoldings({server}: World): Promise<Holdings> {
    const rows = await server.db.selectFrom('documents').select(['type', 'body']).execute();
    return type => rows.filter(row => row.type === type).map(row => JSON.parse(row.body));
}

/** The scope rules said again, from the records alone, so as not to share a mistake with the server's grants. */
function scopeOf(userId: string, holdings: Holdings): (entity: Entity, record: AnyRecord) => boolean {
    if (holdings('user').find(user => user.id === userId)?.role !== 'agent') {
        return () => true;
    }
    const open = holdings('visit').filter(
        visit => !visit.deleted && /planned|in_progress/.test(visit.status as string),
    );
    const customers = new Set([
        ...holdings('customer').flatMap(customer => (customer.ownerId === userId ? customer.id : [])),
        ...open.flatMap(visit => (visit.agentId === userId ? visit.customerId : [])),
    ]);
    return ({scope}, record) =>
        scope === 'organization' ||
        (scope === 'personal' && [record.agentId, record.sharedWithId].includes(userId)) ||
        (scope === 'customer' && customers.has(record.customerId ?? record.id));
}

/** Just after a sync, a device holds exactly what the server has within its scope, besides its refused work. */
export async function checkDevice(world: World, device: Device): Promise<void> {
    const holdings = await serverHoldings(world);
    const mayRead = scopeOf(device.id, holdings);
    const fault = (kind: string, entity: Entity, id: string) =>
        world.faults.push(`${kind}: ${entity.name} ${id} on device ${world.devices.indexOf(device)}`);

    for (const entity of ENTITIES) {
        const expected = new Map(
            holdings(entity.name)
                .filter(row => mayRead(entity, row))
                .map(row => [
                    row.id,
                    JSON.parse(bodyFor(device.actor, {type: entity.name, body: JSON.stringify(row)})),
                ]),
        );
        for (const record of (await device.all(entity)) as AnyRecord[]) {
            if (record.syncState === 'synced' && !expected.has(record.id)) {
                fault('leak', entity, record.id);
            } else if (record.syncState !== 'conflict' && !isDeepStrictEqual({...record}, expected.get(record.id))) {
                const fields = Object.keys(record).filter(
                    key => !isDeepStrictEqual(record[key], expected.get(record.id)?.[key]),
                );
                fault(`divergence (${record.syncState}, in ${fields})`, entity, record.id);
            }
            expected.delete(record.id);
        }
        expected.forEach(({id}) => fault('divergence (missing)', entity, id));
    }
}

/** Every saved edit is in a current record, in the review log, or refused and still on its device. */
export async function checkEdits(world: World): Promise<void> {
    const holdings = await serverHoldings(world);
    const current = ENTITIES.filter(entity => entity !== ReviewEntry).flatMap(({name}) => marksIn(holdings(name)));
    const conflicts = (await Promise.all(world.devices.map(device => device.conflicts()))).flat();
    const logged = holdings(ReviewEntry.name);
    const kept = new Set([...current, ...marksIn(logged), ...marksIn(conflicts.map(({record}) => record))]);

    const lost = [...world.edits.keys()].filter(mark => !kept.has(mark) && !world.waived.has(mark));
    const repeated = current.filter((mark, index) => current.indexOf(mark) !== index);
    world.faults.push(...lost.map(mark => `loss: edit ${mark}`), ...repeated.map(mark => `duplicate: edit ${mark}`));

    for (const {id, file} of holdings(Attachment.name) as Attachment[]) {
        const bytes = await world.admin.api.download(file.hash).catch(() => new Uint8Array());
        if (sha256(Buffer.from(bytes)) !== file.hash) {
            world.faults.push(`loss: the file of attachment ${id}`);
        }
    }
    Object.assign(world.tally, {
        'edits saved': world.edits.size,
        'copies logged': logged.length,
        'still refused': conflicts.length,
    });
}
