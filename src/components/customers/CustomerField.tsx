import {useState} from 'react';
import {Customer} from '../../entities/Customer';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {listCustomers} from '../../services/customers/customers';
import {type FieldProps, type InputProps, type SelectExtras, SelectInput, useField} from '../form';
import {useReadWhen, useRecord} from '../../hooks/useRead';

/** One more than the picker shows, so that it knows to ask for a narrower search. */
const FIRST_PAGE = {limit: 51, offset: 0};

type Extras = Pick<SelectExtras, 'noneLabel' | 'onChosen' | 'compact'> & {label?: string};

export function CustomerInput({
    label = t('common.customer'),
    ...props
}: Omit<InputProps<string | null>, 'label'> & Extras) {
    const [search, setSearch] = useState<string>();
    const {data: found} = useReadWhen(search !== undefined, listCustomers, {search}, FIRST_PAGE);
    const {data: chosen} = useRecord(Customer, props.value);
    const options = found?.map(({id, name, town, taxId, status}) => ({
        value: id,
        label: name,
        detail: joinDetails(town, taxId, status === 'inactive' && t('customers.statuses.inactive')),
    }));
    return <SelectInput {...props} label={label} options={options} onSearch={setSearch} chosenLabel={chosen?.name} />;
}

export function CustomerField({name = 'customerId', ...props}: Partial<FieldProps> & Extras) {
    return <CustomerInput {...props} {...useField<string | null>(name)} />;
}
