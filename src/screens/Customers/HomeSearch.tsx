import {useState} from 'react';
import {CustomerRow} from '../../components/customers/CustomerRow';
import {SearchBox} from '../../components/lists/FilterBar';
import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listCustomers} from '../../services/customers/customers';

const SHOWN = 5;

function Matches({search}: {search: string}) {
    const {go} = useNavigator();
    const {data: found} = useRead(listCustomers, {search}, {limit: SHOWN + 1, offset: 0});
    return (
        !!found && (
            <Section rows emptyText={found.length === 0 && t('common.noMatches')}>
                {found.slice(0, SHOWN).map(customer => (
                    <CustomerRow
                        key={customer.id}
                        customer={customer}
                        onPress={() => go('Customers/Detail', {id: customer.id})}
                    />
                ))}
                {found.length > SHOWN && (
                    <Row icon="arrow-right" title={t('common.seeAll')} onPress={() => go('Customers/List', {search})} />
                )}
            </Section>
        )
    );
}

export default function HomeSearch() {
    const [search, setSearch] = useState('');
    return (
        <>
            <SearchBox label={t('customers.find')} value={search} onChange={setSearch} />
            {search.trim() !== '' && <Matches search={search} />}
        </>
    );
}
