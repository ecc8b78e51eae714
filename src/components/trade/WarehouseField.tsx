import {listWarehouses} from '../../services/logistics/logistics';
import {type FieldProps, SelectInput, useField} from '../form';
import {useRead} from '../../hooks/useRead';

export function WarehouseField({name, ...props}: FieldProps & {noneLabel: string}) {
    const field = useField<string | null>(name);
    const options = useRead(listWarehouses)
        .data?.filter(({id, active}) => active || id === field.value)
        .map(warehouse => ({value: warehouse.id, label: warehouse.name}));
    return <SelectInput {...props} {...field} options={options} />;
}
