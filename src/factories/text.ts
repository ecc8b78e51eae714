import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';

/**
 * The detector's name for each encoding, and the decoder's. There is one 8-bit encoding, since among several it only
 * guesses, and "JOSÉ" becomes "JOS…".
 */
const ENCODINGS: Record<string, string> = {
    ascii: 'utf-8',
    'utf-8': 'utf-8',
    'utf-16': 'utf-16le',
    'utf-16-le': 'utf-16le',
    'utf-16-be': 'utf-16be',
    cp1252: 'windows-1252',
};

export function encodingOf(bytes: Uint8Array): string {
    const options = {includeEncodings: Object.keys(ENCODINGS), compatNames: false, maxBytes: Number.MAX_SAFE_INTEGER};
    // It names none for 8-bit text with control codes, such as the end mark of DOS.
    return ENCODINGS[chardet.detect(bytes, options).encoding ?? 'cp1252'];
}

/** Not the platform's decoder: Node 20's reads the dashes and quotes of Windows-1252 as control codes. */
export function decodeText(bytes: Uint8Array, encoding = encodingOf(bytes)): string {
    return legacyHookDecode(bytes, encoding);
}
