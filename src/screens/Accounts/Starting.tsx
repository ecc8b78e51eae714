import {useStore} from 'zustand';
import {EmptyState} from '../../components/lists/EmptyState';
import {NotLoaded} from '../../components/page/Loaded';
import {explain, t} from '../../locales';
import {startUp, startUpState} from '../../services/accounts/startUp';

export default function Starting() {
    const {phase, error} = useStore(startUpState);
    if (phase === 'waitingForOtherTab') {
        return <EmptyState icon="tab" title={t('accounts.otherTab')} message={t('accounts.otherTabHint')} />;
    }
    if (phase === 'failed') {
        const retry = {label: t('common.retry'), onPress: startUp};
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={t('accounts.startFailed')}
                message={explain(error)}
                actions={[retry]}
            />
        );
    }
    return <NotLoaded data={undefined} error={null} />;
}
