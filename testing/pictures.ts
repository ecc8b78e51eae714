import {crc32, deflateSync} from 'node:zlib';

/** The headers of a JPEG, with an EXIF orientation. */
export function jpegHeaders(width: number, height: number, orientation = 1): Uint8Array {
    const exif = [0x45, 0x78, 0x69, 0x66, 0, 0, 0x4d, 0x4d, 0, 42, 0, 0, 0, 8, 0, 1];
    const entry = [1, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
    const size = [height, width].flatMap(side => [Math.floor(side / 256), side % 256]);
    const frame = [0xff, 0xc0, 0, 11, 8, ...size, 1, 1, 0x11, 0];
    return new Uint8Array([0xff, 0xd8, 0xff, 0xe1, 0, 34, ...exif, ...entry, ...frame, 0xff, 0xd9]);
}

function word(value: number): Buffer {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(value);
    return bytes;
}

function chunk(type: string, ...parts: Buffer[]): Buffer {
    const body = Buffer.concat([Buffer.from(type), ...parts]);
    return Buffer.concat([word(body.length - 4), body, word(crc32(body))]);
}

/** A black PNG of one bit a pixel, which is a small file however large the picture. */
export function blankPng(width: number, height: number): Uint8Array {
    const file = Buffer.concat([
        Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
        chunk('IHDR', word(width), word(height), Buffer.of(1, 0, 0, 0, 0)),
        chunk('IDAT', deflateSync(Buffer.alloc(height * (1 + Math.ceil(width / 8))))),
        chunk('IEND'),
    ]);
    return new Uint8Array(file);
}
