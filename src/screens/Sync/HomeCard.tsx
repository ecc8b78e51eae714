import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {syncNow} from '../../services/sync/scheduler';
import {useSyncState} from './useSyncState';

export default function HomeCard() {
    const {go} = useNavigator();
    const {link, label, detail, icon, tone, counts} = useSyncState();
    return (
        <Section rows>
            <Row
                {...{icon, tone}}
                title={label}
                subtitle={[counts && t('sync.unsynced', {count: counts.total}), detail].filter(Boolean).join('\n')}
                actions={[link && {label: t('sync.now'), icon: 'sync', onPress: syncNow}]}
                onPress={() => go('Sync/Status')}
            />
            {!!counts?.reviews && (
                <Row
                    icon="file-compare"
                    tone="warning"
                    title={t('sync.reviews.title')}
                    subtitle={t('sync.reviews.new', {count: counts.reviews})}
                    onPress={() => go('Sync/Reviews')}
                />
            )}
        </Section>
    );
}
