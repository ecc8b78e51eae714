import {Banner} from '../../components/detail/Banner';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listDuplicates} from '../../services/customers/merge';

export function DuplicateBanner({id}: {id: string}) {
    const {go} = useNavigator();
    const [pair] = useRead(listDuplicates, id, {limit: 1, offset: 0}).data ?? [];
    const compare = () => go('Customers/Merge', {id: pair.firstId, otherId: pair.laterId});
    return (
        pair && (
            <Banner
                tone={pair.isCertain ? 'warning' : 'neutral'}
                action={{label: t('customers.merge.compare'), onPress: compare}}>
                {t('customers.merge.maybeTwice', {name: pair.firstId === id ? pair.laterName : pair.firstName})}
            </Banner>
        )
    );
}
