import {useStore} from 'zustand';
import {Banner} from '../../components/detail/Banner';
import {t} from '../../locales';
import {formatNumber} from '../../locales/format';
import {joiningState} from '../../services/accounts/server';

export function Joining() {
    const {progress} = useStore(joiningState);
    return progress && <Banner>{t('sync.steps.receiving', {done: formatNumber(progress.done)})}</Banner>;
}
