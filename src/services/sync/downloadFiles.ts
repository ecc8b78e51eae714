import {Mutex} from 'async-mutex';
import type {FileFetcher} from '../files';
import type {Api} from './api';
import type {Progress} from './run';

/** Downloads each file that is asked for. One that could not be finished carries on when it is next asked for. */
export function fileFetcherOf(connect: () => Promise<Api>, show: (progress: Progress | null) => void): FileFetcher {
    const unfinished = new Map<string, {pieces: Uint8Array[]; whole?: Uint8Array; turn: Mutex}>();
    return hash => {
        const file = unfinished.get(hash) ?? {pieces: [], turn: new Mutex()};
        unfinished.set(hash, file);
        return file.turn.runExclusive(async () => {
            try {
                const api = await connect();
                file.whole ??= await api.download(hash, file.pieces, (done, total) =>
                    show({step: 'file', done, total}),
                );
                unfinished.delete(hash);
                return file.whole;
            } catch {
                return null;
            } finally {
                show(null);
            }
        });
    };
}
