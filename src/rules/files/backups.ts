import type {Role} from '../roles';

interface Copy {
    updatedAt: number;
    baseVersion: number;
    syncState: 'local' | 'synced' | 'conflict';
}

/** `kept`: the backup's copy differs, and the one on the device stays. */
export type Outcome = 'added' | 'updated' | 'kept' | 'same';

/** A backup older than this is shown as a warning. */
export const STALE_BACKUP_DAYS = 7;

/** An agent sees only her own customers, so her backup cannot bring the organisation back. */
export const makesFullBackup = (role: Role) => role !== 'agent';

/** With no server, the later edit wins. */
export function outcomeOnDevice(backedUp: Copy, here: Copy | undefined): Outcome {
    if (!here) {
        return 'added';
    }
    return backedUp.updatedAt === here.updatedAt ? 'same' : backedUp.updatedAt > here.updatedAt ? 'updated' : 'kept';
}

/** On a device that has just synced, takes only what the server lacks. */
export function outcomeWithServer(backedUp: Copy, here: Copy | undefined, role: Role): Outcome {
    const wasUnsent = backedUp.syncState === 'local';
    if (!here) {
        // What an agent once synced and no longer has was handed to someone else.
        return wasUnsent || role !== 'agent' ? 'added' : 'kept';
    }
    if (backedUp.updatedAt === here.updatedAt) {
        return 'same';
    }
    const isUntouchedSince = here.syncState === 'synced' && here.baseVersion === backedUp.baseVersion;
    return wasUnsent && isUntouchedSince ? 'updated' : 'kept';
}
