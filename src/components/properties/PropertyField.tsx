import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {farmsOfCustomer} from '../../services/properties/properties';
import {type SelectExtras, SelectField} from '../form';
import {useRead} from '../../hooks/useRead';

type Props = Omit<SelectExtras, 'options'> & {customerId: string | null | undefined};

/** One of a customer's properties. */
export function PropertyField({customerId, ...props}: Props) {
    const options = useRead(farmsOfCustomer, customerId).data?.map(({id, name, municipality, totalHa}) => ({
        value: id,
        label: name,
        detail: joinDetails(municipality, totalHa !== null && formatArea(totalHa)),
    }));
    return (
        <SelectField
            name="propertyId"
            label={t('common.property')}
            disabled={!customerId}
            {...props}
            options={options}
        />
    );
}
