export interface NamedBytes {
    name: string;
    bytes: Uint8Array;
}
