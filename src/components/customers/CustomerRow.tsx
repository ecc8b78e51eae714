import type {Customer} from '../../entities/Customer';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import type {ListedCustomer} from '../../services/customers/customers';
import {Row, type RowProps} from '../lists/Row';
import type {StatusProps} from '../detail/Status';

const TONES = {prospect: 'info', active: 'good', inactive: 'neutral'} as const;

export function customerStatus({status}: Pick<Customer, 'status'>): StatusProps {
    return {label: t(`customers.statuses.${status}`), tone: TONES[status]};
}

export function CustomerRow({customer, ...props}: {customer: ListedCustomer} & Pick<RowProps, 'selected' | 'onPress'>) {
    const {name, town, lastVisit, syncState} = customer;
    const visited = lastVisit ? t('customers.lastVisit', {date: formatDate(lastVisit)}) : t('customers.neverVisited');
    return (
        <Row
            {...props}
            title={name}
            subtitle={joinDetails(town, visited)}
            status={customerStatus(customer)}
            syncState={syncState}
        />
    );
}
