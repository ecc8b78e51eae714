import {useStore} from 'zustand';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatInstant, formatNumber} from '../../locales/format';
import {MEGABYTE} from '../../rules/files';
import {readSyncCounts} from '../../services/sync/overview';
import type {Progress} from '../../services/sync/run';
import {syncStatus} from '../../services/sync/scheduler';
import type {Tone} from '../../styles/theme';

const LOOKS = {
    off: {icon: 'cloud-off-outline', tone: 'neutral'},
    idle: {icon: 'cloud-check-outline', tone: 'good'},
    waiting: {icon: 'cloud-upload-outline', tone: 'info'},
    attention: {icon: 'cloud-alert-outline', tone: 'bad'},
    syncing: {icon: 'cloud-sync-outline', tone: 'info'},
    offline: {icon: 'cloud-off-outline', tone: 'warning'},
    failed: {icon: 'cloud-alert-outline', tone: 'warning'},
    signInNeeded: {icon: 'cloud-lock-outline', tone: 'bad'},
} satisfies Record<string, {icon: string; tone: Tone}>;

function describeProgress({step, done, total}: Progress): string {
    const unit = step === 'files' || step === 'file' ? MEGABYTE : 1;
    return t(`sync.steps.${step}`, {done: formatNumber(done / unit), total: formatNumber((total ?? 0) / unit)});
}

/** The sync state in words, with the counts that go beside it. */
export function useSyncState() {
    const status = useStore(syncStatus);
    const counts = useRead(readSyncCounts).data;
    const {phase, progress, syncedAt} = status;
    const atRest = counts?.conflicts ? 'attention' : counts?.total ? 'waiting' : 'idle';
    const shown = phase === 'idle' ? atRest : phase;
    const detail = progress
        ? describeProgress(progress)
        : syncedAt
        ? t('sync.lastSynced', {time: formatInstant(syncedAt)})
        : undefined;
    return {...status, ...LOOKS[shown], counts, detail, label: t(`sync.phases.${shown}`)};
}
