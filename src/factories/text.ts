import {TextDecoder} from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

/** Among 8-bit encodings chardet only guesses, and in a short file "Inês" becomes "Inęs". */
const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const SURE = 20;
const SAMPLE_BYTES = 16_384;

/** chardet takes seconds a megabyte on a phone, so it is shown the part where the text stops being plain ASCII. */
export function encodingOf(bytes: Uint8Array): string {
    const start = Math.max(
        0,
        bytes.findIndex(byte => byte > 127),
    );
    const matches = chardet.analyse(bytes.subarray(start, start + SAMPLE_BYTES));
    return matches.find(({name, confidence}) => UNICODE.includes(name) && confidence > SURE)?.name ?? 'windows-1252';
}

/** Not the platform's decoder: Node 20's reads the dashes and quotes of Windows-1252 as control codes. */
export function decodeText(bytes: Uint8Array): string {
    return new TextDecoder(encodingOf(bytes)).decode(bytes);
}
