import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {confirm, notify} from '../../components/overlays/feedback';
import {Screen} from '../../components/page/Screen';
import {ActionButton} from '../../components/controls/Buttons';
import {usePages} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listDuplicates, mergeCertainDuplicates} from '../../services/customers/merge';

async function mergeAll() {
    const [title, message] = [t('customers.merge.allCertain'), t('customers.merge.allCertainHint')];
    if (await confirm({title, message, yes: t('customers.merge.submit')})) {
        notify(t('customers.merge.done', {count: await mergeCertainDuplicates()}));
    }
}

export default function Duplicates() {
    const {go} = useNavigator();
    const pages = usePages(listDuplicates, null);
    return (
        <Screen
            title={t('customers.merge.duplicates')}
            body="fill"
            footer={
                !!pages.data?.[0]?.isCertain && (
                    <ActionButton label={t('customers.merge.allCertain')} onPress={mergeAll} />
                )
            }>
            <PagedList
                pages={pages}
                empty={{icon: 'account-group-outline', title: t('customers.merge.none')}}
                row={({firstId, firstName, laterId, laterName, isCertain}) => (
                    <Row
                        title={firstName}
                        subtitle={laterName}
                        status={{
                            label: t(isCertain ? 'customers.merge.sameTaxId' : 'customers.merge.sameName'),
                            tone: isCertain ? 'warning' : 'neutral',
                        }}
                        onPress={() => go('Customers/Merge', {id: firstId, otherId: laterId})}
                    />
                )}
            />
        </Screen>
    );
}
