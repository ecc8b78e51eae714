import {readPosition, savePosition} from '../../src/services/sync/link';
import type {Device} from './devices';

/** What an older version does not know: record types, and fields of any record or of its parts. */
export interface Lacking {
    types: string[];
    fields: string[];
}

const OLDER = 'older';

/** The call or reply as that version would have it. Review entries are kept as they came. */
function strip<Message>(message: Message, {types, fields}: Lacking): Message {
    const isUnknown = (key: string, value: unknown) =>
        fields.includes(key) || (types.includes(key) && Array.isArray(value));
    const text = JSON.stringify(message, (key, value) =>
        key === 'copy' ? JSON.stringify(value) : isUnknown(key, value) ? undefined : value,
    );
    return JSON.parse(text, (key, value) => (key === 'copy' ? JSON.parse(value) : value));
}

/** Makes the device talk as an older app would. Returns the way to update it. */
export function withOlderApp({run}: Device, lacking: Lacking): () => Promise<void> {
    const {api} = run;
    run.api = {
        ...api,
        push: async request => strip(await api.push({...strip(request, lacking), shape: OLDER}), lacking),
        pull: async request => strip(await api.pull(request), lacking),
    };
    return async () => {
        run.api = api;
        const position = await readPosition(run.link);
        await (position && savePosition(run.link, position.cursor, null, {...position.shapes, app: OLDER}));
    };
}

/** Makes the server answer this device as an older server would. Returns the way to update it. */
export function withOlderServer({run}: Device, lacking: Lacking): () => void {
    const {api} = run;
    run.api = {
        ...api,
        async push(request) {
            const changes = strip(request.changes, lacking).map(change =>
                lacking.types.includes(change.type) ? {...change, type: 'unheardOf'} : change,
            );
            return {...strip(await api.push({...request, changes, shape: 'newer'}), lacking), shape: OLDER};
        },
        pull: async request => ({...strip(await api.pull(request), lacking), shape: OLDER}),
    };
    return () => void (run.api = api);
}
