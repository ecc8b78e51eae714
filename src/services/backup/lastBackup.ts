import type {Origin} from '../../factories/backup/backupFile';
import {makesFullBackup} from '../../rules/files/backups';
import {dateAt, daysBetween, type Instant} from '../../rules/dates';
import {preference} from '../settings/preferences';
import {currentSession} from '../session';

const lastBackupOf = (orgId: string) => preference<Instant>(`last-backup/${orgId}`);

/** Call it once the file has left the app, or has been restored from. */
export async function noteBackup({madeAt, madeBy, organization}: Origin): Promise<void> {
    if (makesFullBackup(madeBy.role)) {
        await lastBackupOf(organization.id).write(madeAt);
    }
}

export async function lastFullBackup(): Promise<{madeAt: Instant; days: number} | 'never'> {
    const madeAt = await lastBackupOf(currentSession().organization.id).read();
    return madeAt === null ? 'never' : {madeAt, days: Math.max(0, daysBetween(dateAt(madeAt), dateAt(Date.now())))};
}
