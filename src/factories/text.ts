import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';

// Among several 8-bit encodings the detector only guesses, and "JOSÉ" becomes "JOS…".
const DETECTED = {includeEncodings: ['utf-8', 'utf-16', 'cp1252'], maxBytes: Number.MAX_SAFE_INTEGER};

/** The detector is not shown control codes, such as a table's padding, for which it would call the file binary. */
export const encodingOf = (bytes: Uint8Array) =>
    chardet.detect(
        bytes.map(byte => Math.max(byte, 0x20)),
        DETECTED,
    ).encoding ?? undefined;

/** Not the platform's decoder: Node 20's reads the dashes and quotes of Windows-1252 as control codes. */
export const decodeText = (bytes: Uint8Array, encoding = encodingOf(bytes)) => legacyHookDecode(bytes, encoding);
