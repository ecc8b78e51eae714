import {refuse} from '../refusal';

export interface NamedBytes {
    name: string;
    bytes: Uint8Array;
}

/** A file that is read a piece at a time, because it may not fit in memory. */
export interface FileSource {
    name: string;
    size: number;
    read(offset: number, length: number): Promise<Uint8Array>;
}

export function sourceOf({name, bytes}: NamedBytes): FileSource {
    return {name, size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length)};
}

export const MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 20 * MEGABYTE;
export const MAX_PICKED_BYTES = 50 * MEGABYTE;

// Sixty characters of any script fit in the 255 bytes that file systems allow.
const MAX_STEM_LENGTH = 60;

const MIME_TYPES = new Map(
    Object.entries({
        csv: 'text/csv',
        doc: 'application/msword',
        docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
        geojson: 'application/geo+json',
        gpx: 'application/gpx+xml',
        ics: 'text/calendar',
        jpeg: 'image/jpeg',
        jpg: 'image/jpeg',
        kml: 'application/vnd.google-earth.kml+xml',
        kmz: 'application/vnd.google-earth.kmz',
        pdf: 'application/pdf',
        png: 'image/png',
        txt: 'text/plain',
        xls: 'application/vnd.ms-excel',
        xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        zip: 'application/zip',
    }),
);

function splitName(name: string): {stem: string; extension: string} {
    const [, stem = name, extension = ''] = /^([^]*)\.([a-z0-9]{1,10})$/i.exec(name) ?? [];
    return {stem, extension};
}

export function mimeOf(name: string): string {
    return MIME_TYPES.get(splitName(name).extension.toLowerCase()) ?? 'application/octet-stream';
}

/** Whether screens and reports can draw it. */
export function isPicture(mime: string): boolean {
    return mime === 'image/jpeg' || mime === 'image/png';
}

/** Keeps a name readable in any script, without what a file system would take as a folder or refuse. */
export function safeFileName(name: string): string {
    const {stem, extension} = splitName(name);
    const plain = stem.replace(/[\\/:*?"<>|]/g, '-').replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ');
    const short = [...plain.replace(/^[. ]+/, '')].slice(0, MAX_STEM_LENGTH).join('');
    return [short.replace(/[. ]+$/, '') || 'file', extension].filter(Boolean).join('.');
}

export function assertFileSize(size: number, maxBytes: number, name: string): void {
    if (size > maxBytes) {
        refuse('files.tooLarge', '', {name, limit: maxBytes / MEGABYTE});
    }
}

const headOf = (bytes: Uint8Array, length: number) => String.fromCharCode(...bytes.subarray(0, length));

/** What a picture is by its first bytes, whatever it is called. */
export function pictureExtensionOf(bytes: Uint8Array): 'jpg' | 'png' | null {
    const head = headOf(bytes, 4);
    return head.startsWith('\xff\xd8\xff') ? 'jpg' : head === '\x89PNG' ? 'png' : null;
}

/** The type to keep a file under. One that is empty, or is not the picture or PDF that its name says, is refused. */
export function checkedMimeOf({name, bytes}: NamedBytes): string {
    const mime = mimeOf(name);
    if (isPicture(mime)) {
        return mimeOf(`.${pictureExtensionOf(bytes) ?? refuse('files.notAPhoto', '', {name})}`);
    }
    // PDF readers look for the header in the first kilobyte.
    const isBroken = bytes.length === 0 || (mime === 'application/pdf' && !headOf(bytes, 1024).includes('%PDF-'));
    return isBroken ? refuse('files.broken', '', {name}) : mime;
}
