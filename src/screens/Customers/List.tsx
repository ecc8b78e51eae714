import {useState} from 'react';
import {View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {addAction, importAction} from '../../components/controls/commonActions';
import {CustomerRow} from '../../components/customers/CustomerRow';
import {useExport} from '../../components/exporting';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {SelectInput, useAgentOptions} from '../../components/form';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {SplitView} from '../../components/page/SplitView';
import {usePages} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayChange, mayWrite} from '../../entities/core/permissions';
import {Customer, CUSTOMER_STATUSES} from '../../entities/Customer';
import {optionsOf, t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listCustomers} from '../../services/customers/customers';
import {layout} from '../../styles/layout';

export default function CustomerList(params: {search?: string}) {
    const {go} = useNavigator();
    const {role} = useSession().user;
    const [search, setSearch] = useState(params.search ?? '');
    const [status, setStatus] = useState<Customer['status'] | null>(null);
    const [ownerId, setOwnerId] = useState<string | null>(null);
    const filter = {search, status, ownerId};
    const pages = usePages(listCustomers, filter);
    const agents = useAgentOptions();
    const [exportAction, exportDialog] = useExport(async () =>
        (await import('../../services/importing/customers')).customerSheet(filter),
    );

    const mayAdd = mayWrite(Customer, role);
    const add = mayAdd && addAction(t('customers.add'), () => go('Customers/Form'));
    const bringIn = mayAdd && importAction(t('customers.import.action'), () => go('Customers/Import'));
    const duplicates = mayChange(Customer, role, 'mergedIntoId') && {
        label: t('customers.merge.duplicates'),
        icon: 'file-compare',
        onPress: () => go('Customers/Duplicates'),
    };
    const importBoundaries = mayAdd && {
        label: t('erp.boundaries.action'),
        icon: 'vector-polygon',
        onPress: () => go('Customers/ImportBoundaries'),
    };
    const statuses = [{value: null, label: t('common.all')}, ...optionsOf('customers.statuses', CUSTOMER_STATUSES)];

    return (
        <SplitView detail="Customers/Detail">
            {(open, selectedId) => (
                <Screen
                    title={t('customers.title')}
                    body="fill"
                    actions={[add]}
                    menu={[bringIn, importBoundaries, exportAction, duplicates]}>
                    <FilterBar>
                        <SearchBox label={t('customers.search')} value={search} onChange={setSearch} />
                        <Chips
                            scrolls
                            label={t('common.status')}
                            options={statuses}
                            value={status}
                            onPress={setStatus}
                        />
                        {role !== 'agent' && (agents?.length ?? 0) > 1 && (
                            <View style={layout.wrap}>
                                <SelectInput
                                    compact
                                    label={t('common.agent')}
                                    noneLabel={t('common.all')}
                                    options={agents}
                                    value={ownerId}
                                    onChange={setOwnerId}
                                />
                            </View>
                        )}
                    </FilterBar>
                    <PagedList
                        pages={pages}
                        isFiltered={!!(search || status || ownerId)}
                        empty={{
                            icon: 'account-group-outline',
                            title: t('customers.empty'),
                            message: t('customers.emptyHint'),
                            actions: [add, bringIn],
                        }}
                        row={customer => (
                            <CustomerRow
                                customer={customer}
                                selected={customer.id === selectedId}
                                onPress={() => open(customer.id)}
                            />
                        )}
                    />
                    {exportDialog}
                </Screen>
            )}
        </SplitView>
    );
}
