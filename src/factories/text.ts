import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';

/** The encodings that a file may be in: the detector's name for each, and the decoder's. */
export type Encodings = Record<string, string>;

export const USUAL_ENCODINGS: Encodings = {
    ascii: 'utf-8',
    'utf-8': 'utf-8',
    'utf-16': 'utf-16le',
    'utf-16-le': 'utf-16le',
    'utf-16-be': 'utf-16be',
    cp1252: 'windows-1252',
};

export function encodingOf(bytes: Uint8Array, among = USUAL_ENCODINGS): string | undefined {
    const options = {includeEncodings: Object.keys(among), compatNames: false, maxBytes: Number.MAX_SAFE_INTEGER};
    return among[String(chardet.detect(bytes, options).encoding)];
}

/** Not the platform's decoder: Node 20's reads the dashes and quotes of Windows-1252 as control codes. */
export function decodeText(bytes: Uint8Array, encoding = encodingOf(bytes)): string {
    return legacyHookDecode(bytes, encoding);
}
