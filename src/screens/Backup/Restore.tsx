import {type ReactNode, useEffect, useState} from 'react';
import {Banner} from '../../components/detail/Banner';
import {EmptyState} from '../../components/lists/EmptyState';
import {type OnProgress, useLongWork} from '../../components/overlays/LongWork';
import {Screen} from '../../components/page/Screen';
import {useOptionalSession} from '../../hooks/useSession';
import {type PickedFile, pickLargeFile} from '../../device/files/files';
import {MAX_ARCHIVE_BYTES} from '../../factories/backup/archive';
import {openBackupFile} from '../../factories/backup/backupFile';
import {explain, t} from '../../locales';
import {previewMerge} from '../../services/backup/restore';
import {administratorFor} from '../../services/backup/setUp';
import {MergePreview} from './MergePreview';
import {SetUpForm} from './SetUpForm';

export default function Restore() {
    const isSignedIn = !!useOptionalSession();
    const [run, progress] = useLongWork();
    const [file, setFile] = useState<PickedFile | null>(null);
    const [nextStep, setNextStep] = useState<ReactNode>();
    const [failure, setFailure] = useState('');
    useEffect(() => () => void file?.release(), [file]);

    async function stepFor(picked: PickedFile, onProgress: OnProgress): Promise<ReactNode> {
        const backup = await openBackupFile(picked);
        return isSignedIn ? (
            <MergePreview backup={backup} counts={await previewMerge(backup, onProgress)} />
        ) : (
            <SetUpForm backup={backup} administrator={await administratorFor(backup)} />
        );
    }

    async function choose() {
        setFailure('');
        try {
            const picked = await pickLargeFile(MAX_ARCHIVE_BYTES);
            setFile(picked);
            setNextStep(picked && (await run(t('backup.checking'), onProgress => stepFor(picked, onProgress))));
        } catch (error) {
            setFailure(explain(error));
        }
    }

    return (
        nextStep ?? (
            <Screen title={t('backup.restoreTitle')}>
                {failure !== '' && <Banner tone="bad">{failure}</Banner>}
                <EmptyState
                    icon="backup-restore"
                    title={t('backup.chooseHint')}
                    message={t(isSignedIn ? 'backup.restoreHint' : 'backup.restoreFreshHint')}
                    actions={[{label: t('backup.choose'), icon: 'folder-open-outline', onPress: choose}]}
                />
                {progress}
            </Screen>
        )
    );
}
