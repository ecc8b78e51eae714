import {useState} from 'react';
import {Product} from '../../entities/Product';
import {t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import {listProducts} from '../../services/products/products';
import {type InputProps, SelectInput, useField} from '../form';
import {useRead, useRecord} from '../../hooks/useRead';

const FIRST_PAGE = {limit: 51, offset: 0};

interface Props extends Omit<InputProps<string | null>, 'label'> {
    compact?: boolean;
    label?: string;
    noneLabel?: string;
    /** Called after the user's own choice, to fill in its price or pack. */
    onChosen?(product: Product | null): void;
}

/** Offers the products on sale. One that was chosen earlier keeps its name after it is withdrawn. */
export function ProductInput({label = t('products.one'), onChosen, ...props}: Props) {
    const [search, setSearch] = useState('');
    const {data: found} = useRead(listProducts, {search, onlyActive: true}, FIRST_PAGE);
    const {data: chosen} = useRecord(Product, props.value);
    const options = found?.map(product => ({
        value: product.id,
        label: product.name,
        detail: joinDetails(formatMoney(product.listPriceCents), product.unit),
    }));
    return (
        <SelectInput
            {...props}
            label={label}
            options={options}
            onSearch={setSearch}
            chosenLabel={chosen?.name}
            hint={
                found?.length === 0 && search === '' && !props.compact
                    ? `${t('products.empty')}. ${t('products.emptyForOthers')}`
                    : props.hint
            }
            onChosen={id => onChosen?.(found?.find(product => product.id === id) ?? null)}
        />
    );
}

export function ProductField({name, ...props}: Omit<Props, 'value' | 'onChange'> & {name: string}) {
    return <ProductInput {...props} {...useField<string | null>(name)} />;
}
