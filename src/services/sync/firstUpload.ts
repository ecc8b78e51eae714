import {ENTITIES} from '../../entities/registry';
import {putRows} from '../database/put';
import {sql} from '../database/sql';
import type {Store} from '../database/store';
import {type Link, newLink, savePosition} from './link';
import {SyncChange, SyncLink, SyncRefusal} from './tables';
import {execute, tableOf} from './unsent';

/** Ties a local organisation's database to the server on which it was just registered, and queues all that it holds. */
export async function beginFirstUpload(store: Store, address: string, userId: string): Promise<Link> {
    const link = {...newLink(address, userId), isUploading: true};
    await savePosition(link, {role: 'admin', part: 'changes', after: 0, upTo: 0}, null);
    await store.transact(async connection => {
        for (const entity of ENTITIES) {
            await execute(
                connection,
                sql`UPDATE ${tableOf(entity)} SET syncState = 'local', baseVersion = 0, seal = ''`,
            );
            connection.touch(entity);
        }
        for (const {name} of [SyncLink, SyncChange, SyncRefusal]) {
            await connection.run(`DELETE FROM "${name}"`);
        }
        await putRows(connection, SyncLink, [link]);
    });
    return link;
}
