import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {seasonOf} from '../../rules/seasons';
import {listConverted} from '../../services/insights/glance';
import {today} from '../../services/session/clock';

export default function Converted({season = seasonOf(today())}: {season?: string}) {
    const {go} = useNavigator();
    return (
        <Screen title={t('evaluation.glance.converted')} subtitle={season} body="fill">
            <PagedList
                pages={usePages(listConverted, season)}
                empty={{
                    icon: 'account-check-outline',
                    title: t('evaluation.glance.noneConverted'),
                    actions: [{label: t('customers.title'), onPress: () => go('Customers/List')}],
                }}
                row={({id, name, convertedOn}) => (
                    <Row date={convertedOn} title={name} onPress={() => go('Customers/Detail', {id})} />
                )}
            />
        </Screen>
    );
}
