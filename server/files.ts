import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

/** Each organisation's files, named by their SHA-256. */
export interface Files {
    has(orgId: string, hash: string): boolean;
    read(orgId: string, hash: string): Promise<Buffer>;
    write(orgId: string, hash: string, bytes: Buffer): Promise<void>;
}

export function sha256(content: string | Buffer): string {
    return createHash('sha256').update(content).digest('hex');
}

export function filesIn(folder: string): Files {
    return {
        has: (orgId, hash) => existsSync(join(folder, orgId, hash)),
        read: (orgId, hash) => readFile(join(folder, orgId, hash)),
        async write(orgId, hash, bytes) {
            // A file gets its name only once it is whole and on disk.
            const partial = join(folder, orgId, `${randomUUID()}.partial`);
            await mkdir(join(folder, orgId), {recursive: true, mode: 0o700});
            await writeFile(partial, bytes, {flush: true});
            await rename(partial, join(folder, orgId, hash));
        },
    };
}
