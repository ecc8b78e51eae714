import {openSync, readSync, statSync} from 'node:fs';
import {basename} from 'node:path';
import type {FileSource} from '../src/rules/files';

/** A file named on the command line. It stays open until the command ends. */
export function fileSourceAt(path: string): FileSource {
    const descriptor = openSync(path, 'r');
    return {
        name: basename(path),
        size: statSync(path).size,
        async read(position, length) {
            const piece = new Uint8Array(length);
            return piece.subarray(0, readSync(descriptor, piece, {position}));
        },
    };
}
