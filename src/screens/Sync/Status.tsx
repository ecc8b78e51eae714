import {Banner} from '../../components/detail/Banner';
import {Meter} from '../../components/charts/Meter';
import {EmptyState} from '../../components/lists/EmptyState';
import {Facts} from '../../components/detail/Figures';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Summary} from '../../components/detail/Summary';
import {useSession} from '../../hooks/useSession';
import {explain, t} from '../../locales';
import {formatNumber} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {syncNow} from '../../services/sync/scheduler';
import {useSyncState} from './useSyncState';

function NotContracted() {
    const {go} = useNavigator();
    const {user, isDemo} = useSession();
    const maySwitchOn = user.role === 'admin' && !isDemo;
    const next = isDemo ? t('sync.demoHint') : maySwitchOn ? '' : t('sync.askAdministrator');
    return (
        <Screen title={t('sync.title')} body="fill">
            <EmptyState
                icon="cloud-off-outline"
                title={t('sync.phases.off')}
                message={`${t('sync.offHint')} ${next}`.trim()}
                actions={[maySwitchOn && {label: t('sync.switchOn'), onPress: () => go('Sync/SwitchOn')}]}
            />
        </Screen>
    );
}

export default function SyncStatus() {
    const {go} = useNavigator();
    const {user} = useSession();
    const {link, phase, label, detail, progress, error, counts} = useSyncState();
    if (!link) {
        return <NotContracted />;
    }
    const {total = 0, files = 0, conflicts = 0, reviews = 0} = counts ?? {};

    return (
        <Screen title={t('sync.title')}>
            <Summary
                title={label}
                subtitle={detail}
                figures={[
                    {label: t('sync.unsentRecords'), value: formatNumber(total - files)},
                    {label: t('sync.unsentFiles'), value: formatNumber(files)},
                ]}
                actions={[
                    phase === 'signInNeeded'
                        ? {label: t('accounts.signIn'), icon: 'login', onPress: () => go('Sync/SignIn')}
                        : {label: t('sync.now'), icon: 'sync', onPress: syncNow},
                ]}>
                {!!progress?.total && <Meter label={label} fraction={progress.done / progress.total} />}
                {phase === 'offline' && <Banner tone="warning">{t('sync.offlineHint')}</Banner>}
                {phase === 'failed' && <Banner tone="warning">{`${explain(error)} ${t('sync.retryHint')}`}</Banner>}
                {link.isUploading && <Banner>{t('sync.uploadingHint')}</Banner>}
            </Summary>
            <Section rows>
                <Row
                    icon="cloud-alert-outline"
                    title={t('sync.conflicts.title')}
                    subtitle={t('sync.conflicts.hint')}
                    status={conflicts > 0 && {label: formatNumber(conflicts), tone: 'bad'}}
                    onPress={() => go('Sync/Conflicts')}
                />
                <Row
                    icon="file-compare"
                    title={t('sync.reviews.title')}
                    subtitle={t('sync.reviews.hint')}
                    status={reviews > 0 && {label: formatNumber(reviews), tone: 'warning'}}
                    onPress={() => go('Sync/Reviews')}
                />
            </Section>
            <Section>
                <Facts facts={[[t('sync.server'), link.address]]} />
                {user.role === 'admin' && !link.isUploading && (
                    <Banner action={{label: t('accounts.users'), onPress: () => go('Users/List')}}>
                        {t('sync.inviteHint')}
                    </Banner>
                )}
            </Section>
        </Screen>
    );
}
