import {expect, test} from 'vitest';
import {formatPath, unpackDatabase} from '../../../testing/formats';
import {printedLines} from '../../../testing/projects';
import {scratchPath} from '../../device/files/scratch.node';
import {Project, User} from '../../entities';
import {dossierContent} from '../../factories/projects/dossier';
import {newId} from '../../lib/ids';
import {db, sql} from '../database';
import {openStore} from '../database/store';
import {beginSession} from '../session';
import {loadProject} from './projectFile';

// The snapshot was printed by the release that wrote this database. Never update it.
test('versions that an earlier release submitted print as they did', async () => {
    const name = newId();
    unpackDatabase(formatPath(2, 'device.sqlite.gz'), scratchPath(name));
    const store = await openStore(name);
    const [admin] = await store.run(`SELECT id FROM "${User.name}" WHERE role = 'admin'`);
    await beginSession(store, String(admin.id));
    const lines: string[] = [];
    for (const {id} of await db.find(Project, sql`stage != 'idea' ORDER BY id`)) {
        lines.push(...printedLines(dossierContent({...(await loadProject(id)), today: '2027-01-06'}, [])));
    }
    // Whether a paper is still valid depends on the day of printing.
    const timeless = lines.join('\n').replace(/ \| (Valid|Expiring|Expired) \|/g, ' |');
    await expect(`${timeless}\n`).toMatchFileSnapshot(`../../../${formatPath(2, 'dossiers.txt')}`);
});
