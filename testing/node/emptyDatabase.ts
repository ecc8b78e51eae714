import {rmSync} from 'node:fs';
import {scratchPath} from '../../src/device/files/scratch.node';
import {openStore} from '../../src/services/database/store';

/** Runs the migrations once for all tests. With a phone's small pages the file is an eighth of the size. */
export default async function setup({provide}) {
    const store = await openStore('empty');
    await store.run('PRAGMA page_size = 4096');
    await store.run('VACUUM');
    await store.close();
    provide('emptyDatabase', scratchPath(store.name));
    return () => rmSync(scratchPath(), {recursive: true});
}
