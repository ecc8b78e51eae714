import {type ReactNode, useState} from 'react';
import type {Entity} from '../../entities/core/entity';
import {mayChange, mayWrite} from '../../entities/core/permissions';
import {Customer} from '../../entities/Customer';
import {type SheetExport} from '../../factories/sheets/writeSheet';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {RouteName} from '../../navigation/routes';
import type {Page} from '../../services/database';
import type {DocumentFilter} from '../../services/trade/documents';
import {importAction} from '../controls/commonActions';
import type {EmptyStateProps} from '../lists/EmptyState';
import {useExport} from '../exporting';
import type {Action} from '../overlays/feedback';
import {FilterBar, SearchBox} from '../lists/FilterBar';
import {PagedList} from '../lists/PagedList';
import {Row, type RowProps} from '../lists/Row';
import {Screen} from '../page/Screen';
import {SplitView} from '../page/SplitView';
import {usePages, useRecord} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';

interface Props<Filter, Item, Line> {
    entity: Entity;
    title: string;
    detail: RouteName;
    add: Action;
    empty: EmptyStateProps;
    /** Gives every match when there is no page. */
    list(filter: Filter, page?: Page): Promise<Item[]>;
    filter: Filter;
    isFiltered: boolean;
    rowOf(item: Item): RowProps;
    sheetOf(items: Item[]): Promise<SheetExport<Line>>;
    /** Each is offered to those who may change its field. */
    imports?: {
        route: Extract<RouteName, `${'Orders' | 'Receipts' | 'Credit'}/Import${string}`>;
        label: string;
        field: string;
    }[];
    /** For documents that have no customer to search by. */
    withoutSearch?: boolean;
    /** The filter's controls. */
    children: ReactNode;
}

/** The list that orders, receipts, proposals and trips share: search, filters, export, and the detail beside it. */
export function DocumentList<Filter extends object, Item extends {id: string}, Line>(
    props: Props<Filter & DocumentFilter, Item, Line>,
) {
    const {entity, title, list, sheetOf} = props;
    const {go} = useNavigator();
    const {role} = useSession().user;
    const [search, setSearch] = useState('');
    const filter = {...props.filter, search};
    const pages = usePages(list, filter);
    const {data: customer} = useRecord(Customer, filter.customerId);
    const add = mayWrite(entity, role) && {...props.add, icon: 'plus'};
    const [exportAction, exportDialog] = useExport(async () => sheetOf(await list(filter)));
    const menu = props.imports?.map(
        ({route, label, field}) => mayChange(entity, role, field) && importAction(label, () => go(route)),
    );

    return (
        <SplitView detail={props.detail}>
            {(open, selectedId) => (
                <Screen title={title} subtitle={customer?.name} actions={[exportAction, add]} menu={menu} body="fill">
                    <FilterBar>
                        {!props.withoutSearch && !filter.customerId && (
                            <SearchBox label={t('orders.searchCustomer')} value={search} onChange={setSearch} />
                        )}
                        {props.children}
                    </FilterBar>
                    <PagedList
                        pages={pages}
                        isFiltered={props.isFiltered || search !== ''}
                        empty={{...props.empty, actions: [add]}}
                        sectionOf={item => props.rowOf(item).date?.slice(0, 4) ?? ''}
                        row={item => (
                            <Row
                                {...props.rowOf(item)}
                                selected={item.id === selectedId}
                                onPress={() => open(item.id)}
                            />
                        )}
                    />
                    {exportDialog}
                </Screen>
            )}
        </SplitView>
    );
}
