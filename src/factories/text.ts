import {TextDecoder} from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

/** Left open, chardet takes a short Portuguese file for Central European text, and "Inês" becomes "Inęs". */
const ENCODINGS = ['ASCII', 'UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];
const SAMPLE_BYTES = 16_384;

/** chardet takes seconds a megabyte on a phone, so it is shown the part where the text stops being plain ASCII. */
export function encodingOf(bytes: Uint8Array): string {
    const start = Math.max(
        0,
        bytes.findIndex(byte => byte > 127),
    );
    const matches = chardet.analyse(bytes.subarray(start, start + SAMPLE_BYTES));
    return matches.find(({name}) => ENCODINGS.includes(name))?.name ?? 'windows-1252';
}

/** Not the platform's decoder: Node 20's reads the dashes and quotes of Windows-1252 as control codes. */
export function decodeText(bytes: Uint8Array): string {
    return new TextDecoder(encodingOf(bytes)).decode(bytes);
}
