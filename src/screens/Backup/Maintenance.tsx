import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/detail/Banner';
import {Buttons} from '../../components/controls/Buttons';
import {Hint} from '../../components/text/Hint';
import {type OnProgress, useLongWork} from '../../components/overlays/LongWork';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {refreshReads, useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {shareLargeFile} from '../../device/files/files';
import {keepStorage} from '../../device/database/persistence';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {makesFullBackup} from '../../rules/files/backups';
import {backupFileName, type BackupSummary, writeBackup} from '../../services/backup/backUp';
import {noteBackup} from '../../services/backup/lastBackup';
import {mayRestore} from '../../services/backup/restore';
import {layout} from '../../styles/layout';
import {BackupAge} from './BackupAge';
import {describeContents} from './describeContents';

/** Gives nothing when the share sheet is closed without sharing, since then there is no backup. */
async function shareBackup(onProgress: OnProgress): Promise<BackupSummary | undefined> {
    let summary: BackupSummary | undefined;
    const isShared = await shareLargeFile(backupFileName(), async append => {
        summary = await writeBackup(append, onProgress);
    });
    if (isShared && summary) {
        await noteBackup(summary);
        await refreshReads();
        return summary;
    }
}

export default function Maintenance() {
    const session = useSession();
    const {go} = useNavigator();
    const [run, progress] = useLongWork();
    const [made, setMade] = useState<BackupSummary>();
    const {data: isKept} = useRead(keepStorage);
    const backUp = async () => setMade(await run(t('backup.backingUp'), shareBackup));

    return (
        <Screen title={t('backup.title')}>
            {isKept === false && !session.isDemo && <Banner tone="warning">{t('backup.mayBeCleared')}</Banner>}
            <Section rows>
                <BackupAge />
                <View style={layout.padded}>
                    {session.organization.syncEnabled && <Hint>{t('backup.synced')}</Hint>}
                    <Hint>{t('backup.contents')}</Hint>
                    {!makesFullBackup(session.actor.role) && <Banner>{t('backup.partial')}</Banner>}
                    {made && (
                        <Banner tone="good">
                            {t('backup.made', {contents: describeContents(made.records, made.files)})}
                        </Banner>
                    )}
                    {!!made?.missingFiles && (
                        <Banner tone="warning">{t('backup.missingFiles', {count: made.missingFiles})}</Banner>
                    )}
                    <Buttons actions={[{label: t('backup.backUp'), icon: 'content-save-outline', onPress: backUp}]} />
                </View>
            </Section>
            <Section title={t('backup.restoreTitle')}>
                <Hint>{t(mayRestore(session) || session.isDemo ? 'backup.restoreHint' : 'backup.adminRestores')}</Hint>
                <Buttons
                    quiet
                    actions={[
                        mayRestore(session) && {
                            label: t('backup.restore'),
                            icon: 'backup-restore',
                            onPress: () => go('Backup/Restore'),
                        },
                    ]}
                />
            </Section>
            {progress}
        </Screen>
    );
}
