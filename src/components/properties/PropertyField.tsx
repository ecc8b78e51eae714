import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {farmsOfCustomer} from '../../services/properties/properties';
import {type FieldProps, type SelectExtras, SelectField} from '../form';
import {useRead} from '../../hooks/useRead';

type Props = FieldProps & Omit<SelectExtras, 'options'> & {customerId: string | null | undefined};

/** One of a customer's properties. */
export function PropertyField({customerId, ...props}: Props) {
    const options = useRead(farmsOfCustomer, customerId).data?.map(({id, name, municipality, totalHa}) => ({
        value: id,
        label: name,
        detail: joinDetails(municipality, totalHa !== null && formatArea(totalHa)),
    }));
    return <SelectField disabled={!customerId} {...props} options={options} />;
}
