import type {Store} from '../database/store';
import type {Api} from './api';
import type {Link} from './link';

export interface Progress {
    /** Records are counted; `files` going out and a `file` coming in are measured in bytes. */
    step: 'sending' | 'receiving' | 'files' | 'file';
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
    /** Whether another sync is waiting, whose records should not wait for this one's files. */
    isAnotherDue?(): boolean;
    onProgress?(progress: Progress): void;
}
