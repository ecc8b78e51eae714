import {Banner} from '../../components/detail/Banner';
import {Buttons} from '../../components/controls/Buttons';
import {notify} from '../../components/overlays/feedback';
import {useLongWork} from '../../components/overlays/LongWork';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import type {Backup} from '../../factories/backup/backupFile';
import {t} from '../../locales';
import {formatNumber} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {mergeBackup, type MergeCounts} from '../../services/backup/restore';
import {BackupFacts} from './BackupFacts';

const LINES = [
    {outcome: 'added', icon: 'plus-circle-outline', tone: 'good'},
    {outcome: 'files', icon: 'image-plus-outline', tone: 'good'},
    {outcome: 'updated', icon: 'swap-horizontal', tone: 'warning'},
    {outcome: 'kept', icon: 'shield-check-outline', tone: 'info'},
    {outcome: 'same', icon: 'equal', tone: 'neutral'},
] as const;

/** The restore into the organisation that is open. */
export function MergePreview({backup, counts}: {backup: Backup; counts: MergeCounts}) {
    const {back} = useNavigator();
    const [run, progress] = useLongWork();
    const hasChanges = counts.added + counts.updated + counts.files > 0;

    async function restore() {
        if (await run(t('backup.restoring'), onProgress => mergeBackup(backup, onProgress))) {
            notify(t('backup.restored'));
            back();
        }
    }
    const action = hasChanges
        ? {label: t('backup.restore'), onPress: restore}
        : {label: t('common.done'), onPress: back};

    return (
        <Screen title={t('backup.restoreTitle')} footer={<Buttons centred actions={[action]} />}>
            <BackupFacts backup={backup} />
            {!hasChanges && <Banner tone="good">{t('backup.nothingNew')}</Banner>}
            <Section title={t('backup.changes')} rows>
                {LINES.filter(({outcome}) => counts[outcome] > 0).map(({outcome, icon, tone}) => (
                    <Row
                        key={outcome}
                        icon={icon}
                        tone={tone}
                        title={t(`backup.outcomes.${outcome}`)}
                        value={formatNumber(counts[outcome])}
                    />
                ))}
            </Section>
            {progress}
        </Screen>
    );
}
