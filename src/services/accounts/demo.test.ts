import {expect, test} from 'vitest';
import {Customer} from '../../entities';
import {db} from '../database';
import {openStore} from '../database/store';
import {currentSession} from '../session';
import {leaveDemo, openDemo} from './demo';

const SCHEMA = "SELECT name, sql FROM sqlite_master WHERE name NOT IN ('migrations', 'sqlite_sequence') ORDER BY name";

test('the demo has the tables and indexes of a migrated database, each time it is opened', async () => {
    const migrated = await (await openStore('migrated')).run(SCHEMA);
    for (const role of ['admin', 'supervisor'] as const) {
        await openDemo(role);
        expect(await currentSession().store.run(SCHEMA)).toEqual(migrated);
        expect(await db.find(Customer)).toHaveLength(40);
        await leaveDemo();
    }
});
