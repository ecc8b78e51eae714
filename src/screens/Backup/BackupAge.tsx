import {Row} from '../../components/lists/Row';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatInstant} from '../../locales/format';
import {STALE_BACKUP_DAYS} from '../../rules/files/backups';
import {lastFullBackup} from '../../services/backup/lastBackup';

/** How old the last full backup is. It warns only while there is no server. */
export function BackupAge({onPress}: {onPress?(): void}) {
    const {organization} = useSession();
    const {data: last} = useRead(lastFullBackup);
    if (!last) {
        return null;
    }
    const isAtRisk = !organization.syncEnabled && (last === 'never' || last.days > STALE_BACKUP_DAYS);
    return (
        <Row
            icon={isAtRisk ? 'shield-alert-outline' : 'shield-check-outline'}
            tone={isAtRisk ? 'warning' : 'good'}
            title={
                last === 'never'
                    ? t('backup.never')
                    : t(last.days === 0 ? 'backup.today' : 'backup.age', {count: last.days})
            }
            subtitle={isAtRisk ? t('backup.onlyCopy') : last === 'never' ? undefined : formatInstant(last.madeAt)}
            onPress={onPress}
        />
    );
}
