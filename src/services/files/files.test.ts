import fc from 'fast-check';
import {afterEach, expect, test} from 'vitest';
import {z} from 'zod';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {defineEntity} from '../../entities/core/entity';
import {list, optional, storedFile, text} from '../../entities/core/fields';
import {storedFilesOf} from '../../entities/core/storedFiles';
import {MAX_ATTACHMENT_BYTES, safeFileName} from '../../rules/files';
import {deleteStoreFiles, readFile, setFileFetcher, storeFile} from '.';
import {beginSession} from '../session';

const file = {name: 'Laudo.PDF', bytes: new TextEncoder().encode('%PDF-1.7')};

afterEach(() => setFileFetcher(null));

test('a stored file reads back, until its store is deleted', async () => {
    const {store} = await openEmptyWorkspace();
    const stored = await storeFile(file);
    expect(stored).toMatchObject({mime: 'application/pdf', size: 8});
    expect(await readFile(stored)).toEqual(file);
    await deleteStoreFiles(store.name);
    await expect(readFile(stored)).rejects.toThrow('files.notHere');
});

test('a missing file is fetched once, and kept only if it matches its hash', async () => {
    const {store} = await openEmptyWorkspace();
    const stored = await storeFile(file);
    await deleteStoreFiles(store.name);
    const replies = [new TextEncoder().encode('<html>Wi-Fi login'), file.bytes];
    setFileFetcher(async () => replies.shift() ?? null);
    await expect(readFile(stored)).rejects.toThrow('files.damaged');
    expect([await readFile(stored), await readFile(stored)]).toEqual([file, file]);
});

test('refuses a file past the limit, and any file in the demo', async () => {
    const {store, users} = await openEmptyWorkspace();
    await expect(storeFile({...file, bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1)})).rejects.toThrow('tooLarge');
    await beginSession(store, users.agent.id, true);
    await expect(storeFile(file)).rejects.toThrow('errors.demo');
});

test.each([
    ['scan.pdf', '<html>Sign in to download'],
    ['ticket.jpg', 'not a picture'],
    ['notes.txt', ''],
])('refuses %s, by name, when it holds "%s"', async (name, content) => {
    await openEmptyWorkspace();
    const storing = storeFile({name, bytes: new TextEncoder().encode(content)});
    await expect(storing).rejects.toMatchObject({problems: [{params: {name}}]});
});

test('a PNG that is called a JPEG is kept as a PNG', async () => {
    await openEmptyWorkspace();
    expect((await storeFile({name: 'a.jpg', bytes: Uint8Array.of(137, 80, 78, 71)})).mime).toBe('image/png');
});

test('finds files at any depth of a record', () => {
    const fields = {
        note: text(),
        cover: optional(storedFile()),
        lines: list(z.object({photo: optional(storedFile())})),
    };
    const entity = defineEntity({name: 'any', scope: 'organization', fields, writers: []});
    const photo = {hash: 'a'};
    expect(storedFilesOf(entity, {cover: null, lines: [{photo}, {photo: null}]})).toEqual([photo]);
});

test('a file name keeps its letters and loses what a file system refuses', () => {
    expect(safeFileName('Safra 2026/27: São João 田.pdf')).toBe('Safra 2026-27- São João 田.pdf');
    fc.assert(
        fc.property(fc.string({unit: 'binary', maxLength: 300, size: 'max'}), stem => {
            const name = safeFileName(`${stem}.pdf`);
            expect(name).toMatch(/^[^.\\/\0][^\\/\0]*\.pdf$/);
            expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        }),
        {seed: 1},
    );
});
