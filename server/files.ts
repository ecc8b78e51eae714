import {createHash, randomUUID} from 'node:crypto';
import {constants, existsSync, statSync} from 'node:fs';
import {mkdir, open, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {DAY_MS} from '../src/rules/dates';
import {refuse} from '../src/rules/refusal';

const PARTIAL = '.partial';
const PARTIAL_LIFE_MS = 7 * DAY_MS;

export function sha256(content: string | Buffer): string {
    return createHash('sha256').update(content).digest('hex');
}

interface Piece {
    /** Each user's pieces are kept apart, so that nobody can spoil another's. */
    userId: string;
    offset: number;
    /** Of the whole file. */
    size: number;
    bytes: Buffer;
}

async function writeAt(path: string, offset: number, bytes: Buffer): Promise<void> {
    const file = await open(path, constants.O_WRONLY + constants.O_CREAT);
    try {
        for (let done = 0; done < bytes.length; ) {
            done += (await file.write(bytes, done, bytes.length - done, offset + done)).bytesWritten;
        }
    } finally {
        await file.close();
    }
}

export type Files = ReturnType<typeof filesIn>;

/** Each organisation's files, named by their SHA-256. */
export function filesIn(folder: string) {
    const has = (orgId: string, hash: string) => existsSync(join(folder, orgId, hash));
    const everyPath = async () => (existsSync(folder) ? readdir(folder, {recursive: true}) : []);

    /** Runs work on a file that has no name yet, and leaves nothing of it if the work fails. */
    async function withPartial<Result>(orgId: string, name: string, work: (path: string) => Promise<Result>) {
        const path = join(folder, orgId, name + PARTIAL);
        await mkdir(dirname(path), {recursive: true, mode: 0o700});
        return work(path).catch(async error => {
            await rm(path, {force: true});
            throw error;
        });
    }

    /** A file gets its name only once it is whole and on disk. */
    const write = (orgId: string, hash: string, bytes: Buffer) =>
        withPartial(orgId, randomUUID(), async path => {
            await writeFile(path, bytes, {flush: true});
            await rename(path, join(folder, orgId, hash));
        });

    return {
        folder,
        has,
        write,
        read: (orgId: string, hash: string) => readFile(join(folder, orgId, hash)),

        /** Returns how much of the file is here. A piece may come twice; one that would leave a gap is dropped. */
        async addPiece(
            orgId: string,
            hash: string,
            {userId, offset, size, bytes}: Piece,
            isProof = false,
        ): Promise<number> {
            if (has(orgId, hash) && !isProof) {
                return size;
            }
            return withPartial(orgId, `${hash}.${userId}`, async path => {
                const held = statSync(path, {throwIfNoEntry: false})?.size ?? 0;
                if (offset > held) {
                    return held;
                }
                await writeAt(path, offset, bytes);
                const received = Math.max(held, offset + bytes.length);
                if (received >= size) {
                    const whole = await readFile(path);
                    await (sha256(whole) === hash ? write(orgId, hash, whole) : refuse('files.damaged'));
                    await rm(path, {force: true});
                }
                return received;
            });
        },

        list: async () =>
            (await everyPath())
                .map(path => ({orgId: dirname(path), hash: basename(path)}))
                .filter(({hash}) => /^[0-9a-f]{64}$/.test(hash)),

        /** Removes the uploads that nobody has come back to finish. */
        async sweep(now: number): Promise<void> {
            for (const path of (await everyPath()).filter(name => name.endsWith(PARTIAL))) {
                const changedAt = statSync(join(folder, path), {throwIfNoEntry: false})?.mtimeMs ?? now;
                if (now - changedAt > PARTIAL_LIFE_MS) {
                    await rm(join(folder, path), {force: true});
                }
            }
        },

        tryWriting: () =>
            withPartial('', randomUUID(), async path => {
                await writeFile(path, Buffer.alloc(64 * 1024));
                await rm(path);
            }),
    };
}
