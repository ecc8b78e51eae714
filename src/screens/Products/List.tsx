import {useState} from 'react';
import {Chips} from '../../components/controls/Chips';
import {addAction, importAction} from '../../components/controls/commonActions';
import {useExport} from '../../components/exporting';
import {FilterBar, SearchBox} from '../../components/lists/FilterBar';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {Product, PRODUCT_CATEGORIES, type ProductCategory} from '../../entities/Product';
import {optionsOf, t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {productSheet} from '../../services/importing/products';
import {listProducts} from '../../services/products/products';

export default function ProductList() {
    const {go} = useNavigator();
    const mayEdit = useMayWrite(Product);
    const [search, setSearch] = useState('');
    const [category, setCategory] = useState<ProductCategory | null>(null);
    const pages = usePages(listProducts, {search, category});
    const [exportAction, exportDialog] = useExport(async () => productSheet(await listProducts({search, category})));

    const add = mayEdit && addAction(t('products.add'), () => go('Products/Form'));
    const bringIn = mayEdit && importAction(t('products.import'), () => go('Products/Import'));
    const categories = [{value: null, label: t('common.all')}, ...optionsOf('products.categories', PRODUCT_CATEGORIES)];

    return (
        <Screen title={t('products.title')} body="fill" actions={[add]} menu={[bringIn, exportAction]}>
            <FilterBar>
                <SearchBox label={t('products.search')} value={search} onChange={setSearch} />
                <Chips
                    scrolls
                    label={t('products.category')}
                    options={categories}
                    value={category}
                    onPress={setCategory}
                />
            </FilterBar>
            <PagedList
                pages={pages}
                isFiltered={!!(search || category)}
                empty={{
                    icon: 'package-variant-closed',
                    title: t('products.empty'),
                    message: t(mayEdit ? 'products.emptyHint' : 'products.emptyForOthers'),
                    actions: [add, bringIn],
                }}
                row={product => (
                    <Row
                        title={product.name}
                        subtitle={joinDetails(
                            t(`products.categories.${product.category}`),
                            product.unit,
                            product.erpCode,
                        )}
                        value={formatMoney(product.listPriceCents)}
                        status={!product.active && {label: t('products.inactive')}}
                        syncState={product.syncState}
                        onPress={mayEdit ? () => go('Products/Form', {id: product.id}) : undefined}
                    />
                )}
            />
            {exportDialog}
        </Screen>
    );
}
