import {TextDecoder} from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

/** Left open, chardet takes a short Portuguese file for Central European text, and "Inês" becomes "Inęs". */
const ENCODINGS = ['ASCII', 'UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];

/** Not the platform's decoder: Node 20's reads the dashes and quotes of Windows-1252 as control codes. */
export function decodeText(bytes: Uint8Array): string {
    const encoding = chardet.analyse(bytes).find(({name}) => ENCODINGS.includes(name));
    return new TextDecoder(encoding?.name ?? 'windows-1252').decode(bytes);
}
