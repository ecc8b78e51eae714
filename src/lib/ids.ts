import {v5, v7} from 'uuid';

const NAMESPACE = '6d1f0c52-8a3e-4b7d-9c41-2f5e7a90b3c6';

/** Finds every id in a text. */
export const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Time-ordered, so that bulk inserts append to the table's index. */
export function newId(): string {
    return v7();
}

/** The same parts give the same id on every device, so two devices cannot make one record twice. */
export function derivedId(...parts: string[]): string {
    return v5(parts.join('\n'), NAMESPACE);
}
