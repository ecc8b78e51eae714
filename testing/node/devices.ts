import {copyFileSync, existsSync, rmSync} from 'node:fs';
import {afterAll, inject, vi} from 'vitest';
import {scratchPath} from '../../src/device/files/scratch.node';

// Most tests open several new devices, and migrating each took longer than the tests did.
vi.mock('../../src/services/database/store', async importReal => {
    const real = await importReal();
    function openStore(name, isThrowaway) {
        if (!isThrowaway && !existsSync(scratchPath(name))) {
            copyFileSync(inject('emptyDatabase'), scratchPath(name));
        }
        return real.openStore(name, isThrowaway);
    }
    return {...real, openStore};
});

// Vitest kills its workers, so their own clean-up at exit never runs.
afterAll(() => rmSync(scratchPath(), {recursive: true, force: true}));
