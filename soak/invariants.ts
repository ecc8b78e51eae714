import {isDeepStrictEqual} from 'node:util';
import {bodyFor} from '../server/accounts/users';
import type {AnyRecord, Entity} from '../src/entities/core/entity';
import {ENTITIES} from '../src/entities/registry';
import type {Device} from '../testing/sync/devices';
import {LACKING, type World} from './world';

export type Holdings = (type: string) => AnyRecord[];

export async function serverHoldings({server}: World): Promise<Holdings> {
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
        ...holdings('customer').flatMap(customer =>
            customer.ownerId === userId && !customer.mergedIntoId ? customer.id : [],
        ),
        ...open.flatMap(visit => (visit.agentId === userId ? visit.customerId : [])),
    ]);
    return ({scope}, record) =>
        scope === 'organization' ||
        (scope === 'personal' && [record.agentId, record.sharedWithId].includes(userId)) ||
        (scope === 'customer' && customers.has(record.customerId ?? record.id));
}

/** Just after a sync, a device holds exactly what the server has within its scope. */
export async function checkDevice(world: World, device: Device): Promise<void> {
    const holdings = await serverHoldings(world);
    const mayRead = scopeOf(device.id, holdings);
    const fault = (kind: string, entity: Entity, id: string) =>
        world.faults.push(`${kind}: ${entity.name} ${id} on device ${world.devices.indexOf(device)}`);

    const isOlder = world.older?.device === device;
    const unknown = ['syncState', ...(isOlder ? [...LACKING.types, ...LACKING.fields, 'outlets'] : [])];

    for (const entity of ENTITIES.filter(({name}) => !unknown.includes(name))) {
        const expected = new Map(
            holdings(entity.name)
                .filter(row => mayRead(entity, row))
                .map(row => [
                    row.id,
                    JSON.parse(bodyFor(device.actor, {type: entity.name, body: JSON.stringify(row)})),
                ]),
        );
        for (const record of (await device.all(entity)) as AnyRecord[]) {
            const {syncState} = record;
            const fields = Object.keys(record).filter(
                key => !unknown.includes(key) && !isDeepStrictEqual(record[key], expected.get(record.id)?.[key]),
            );
            if (!expected.has(record.id)) {
                fault('leak', entity, record.id);
            } else if (fields.length > 0 || syncState === 'local') {
                fault(`divergence (${syncState}, in ${fields})`, entity, record.id);
            }
            expected.delete(record.id);
        }
        expected.forEach(({id}) => fault('divergence (missing)', entity, id));
    }
}
