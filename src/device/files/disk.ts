import {appendFile, read, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {MEGABYTE} from '../../rules/files';

// Bytes reach the file library as base64 text, so large files cross in pieces.
const PIECE = 3 * MEGABYTE;

export async function readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let done = 0; done < length; done += PIECE) {
        bytes.set(toByteArray(await read(path, Math.min(PIECE, length - done), offset + done, 'base64')), done);
    }
    return bytes;
}

export function createEmptyFile(path: string): Promise<void> {
    return writeFile(path, '', 'base64');
}

export async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    for (let done = 0; done < bytes.length; done += PIECE) {
        await appendFile(path, fromByteArray(bytes.subarray(done, done + PIECE)), 'base64');
    }
}

/** Removes a file or a whole folder. The library reports one that is already gone as an error. */
export async function removePath(path: string): Promise<void> {
    await unlink(path).catch((error: {code?: string; message?: string}) => {
        if (!/ENOENT|not exist|no such file/i.test(`${error.code} ${error.message}`)) {
            throw error;
        }
    });
}

export const uriOfPath = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const pathOfUri = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
