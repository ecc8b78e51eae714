import {Banner} from '../../components/detail/Banner';
import {Facts} from '../../components/detail/Figures';
import {Section} from '../../components/detail/Section';
import {type Backup, countRecords} from '../../factories/backup/backupFile';
import {t} from '../../locales';
import {formatInstant} from '../../locales/format';
import {makesFullBackup} from '../../rules/files/backups';
import {describeContents} from './describeContents';

export function BackupFacts({backup}: {backup: Backup}) {
    return (
        <Section title={backup.organization.name}>
            <Facts
                facts={[
                    [t('backup.madeAt'), formatInstant(backup.madeAt)],
                    [t('backup.madeBy'), backup.madeBy.name],
                    [t('backup.holds'), describeContents(countRecords(backup), backup.files.length)],
                ]}
            />
            {!makesFullBackup(backup.madeBy.role) && <Banner tone="warning">{t('backup.isPartial')}</Banner>}
        </Section>
    );
}
