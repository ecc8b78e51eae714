import type {Store} from '../database/store';
import type {Api} from './api';
import type {Link} from './link';

export interface Progress {
    step: 'sending' | 'receiving' | 'files';
    done: number;
    /** Unknown while receiving. */
    total: number | null;
}

/** What one sync works on. It holds no globals, so that a test can run many devices at once. */
export interface Run {
    store: Store;
    api: Api;
    link: Link;
    now(): number;
    onProgress?(progress: Progress): void;
}
