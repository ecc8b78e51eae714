import type {Cursor} from '../../entities/sync/protocol';
import {newId} from '../../lib/ids';
import {putRows} from '../database/put';
import {unscopedReader} from '../database/reader';
import {sql} from '../database/sql';
import type {Store} from '../database/store';
import {preference} from '../settings/preferences';
import {SyncLink} from './tables';

export type Link = NonNullable<typeof SyncLink.row>;

export interface Position {
    epoch: number;
    cursor: Cursor;
    /** When a pull last reached the end. */
    syncedAt: number | null;
    /** What each side knew of record types and fields at that pull. */
    shapes?: {app: string; server?: string};
}

/** Keyed by the database's own id, so that a new database never inherits an old one's place. */
const positionOf = ({deviceId}: Link) => preference<Position>(`sync.position.${deviceId}`);

export async function readLink(store: Store): Promise<Link | null> {
    const [link] = await unscopedReader(store).decoded<Link>(SyncLink, sql`SELECT * FROM ${SyncLink}`);
    return link ?? null;
}

export function saveLink(store: Store, link: Link): Promise<void> {
    return store.transact(connection => putRows(connection, SyncLink, [link]));
}

export function newLink(address: string, userId: string): Link {
    return {deviceId: newId(), address, userId, epoch: 0, isUploading: false};
}

export async function readPosition(link: Link): Promise<Position | null> {
    const position = await positionOf(link).read();
    return position?.epoch === link.epoch ? position : null;
}

/** Only after the page that it follows has been committed. Pulling a page twice is harmless. */
export function savePosition(link: Link, cursor: Cursor, syncedAt: number | null, shapes?: Position['shapes']) {
    return positionOf(link).write({epoch: link.epoch, cursor, syncedAt, shapes});
}
