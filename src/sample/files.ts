import {toHex} from '@exodus/bytes/hex.js';
import {sha256} from '@noble/hashes/sha2.js';
import type {StoredFile} from '../entities/core/fields';
import {mimeOf, type NamedBytes} from '../rules/files';
import type {Sample} from './sample';

/** Adds a photo or document to the sample, and returns what a record keeps of it. */
export function addSampleFile(sample: Sample, {name, bytes}: NamedBytes): StoredFile {
    const hash = toHex(sha256(bytes));
    if (!sample.files.some(file => file.name === hash)) {
        sample.files.push({name: hash, bytes});
    }
    return {hash, name, mime: mimeOf(name), size: bytes.length};
}
