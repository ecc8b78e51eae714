import {createView} from '@noble/hashes/utils.js';
import {unzlibSync} from 'fflate';

const MODULUS = 65_521;
/** So many bytes can be summed before the sums outgrow a small integer. */
const RUN = 2048;

function adler32(bytes: Uint8Array): number {
    let [low, high] = [1, 0];
    for (let at = 0; at < bytes.length; low %= MODULUS, high %= MODULUS) {
        for (const end = Math.min(at + RUN, bytes.length); at < end; at++) {
            low += bytes[at];
            high += low;
        }
    }
    return high * 2 ** 16 + low;
}

export const uint32At = (bytes: Uint8Array, at: number) => createView(bytes).getUint32(at);

/** Unpacks zlib data of a known size. fflate skips the checksum, without which a damaged byte would move a road. */
export function inflate(packed: Uint8Array, size: number): Uint8Array {
    const bytes = unzlibSync(packed, {out: new Uint8Array(size)});
    if (adler32(bytes) !== uint32At(packed, packed.length - 4)) {
        throw new RangeError('The checksum differs');
    }
    return bytes;
}
