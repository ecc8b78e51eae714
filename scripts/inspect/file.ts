import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {fileSourceAt} from '../../server/fileSource';
import type {FileSource, NamedBytes} from '../../src/rules/files';

/** It is read whole only if its `bytes` are asked for. */
export type InspectedFile = NamedBytes & FileSource & {beside(name: string): InspectedFile};

export function fileAt(location: string): InspectedFile {
    return {
        ...fileSourceAt(location),
        beside: name => fileAt(resolve(location, '..', name)),
        get bytes() {
            return new Uint8Array(readFileSync(location));
        },
    };
}
