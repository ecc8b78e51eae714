/** The same zip, with its directory stating another unpacked size for one entry. */
export function statingSize(zip: Uint8Array, path: string, size: number): Uint8Array {
    const bytes = Buffer.from(zip);
    const SIZE_BEFORE_NAME = 22;
    bytes.writeUInt32LE(size, bytes.lastIndexOf(path) - SIZE_BEFORE_NAME);
    return new Uint8Array(bytes);
}
