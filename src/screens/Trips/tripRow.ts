import type {RowProps} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import type {Trip} from '../../entities/Trip';
import {t} from '../../locales';
import {formatMoney, formatNumber, joinDetails} from '../../locales/format';
import type {TripRow} from '../../services/trips/trips';

const TONES = {open: 'info', closed: 'warning', approved: 'good', rejected: 'bad'} as const;

export function tripStatus({status}: Pick<Trip, 'status'>): StatusProps {
    return {label: t(`trips.status.${status}`), tone: TONES[status]};
}

/** To the tenth that an odometer shows, so that it multiplies out to the reimbursement. */
export const formatDistance = (km: number) => `${formatNumber(km, 1)} km`;

export function tripRow(trip: TripRow): RowProps {
    return {
        date: trip.date,
        title: trip.purpose || t('trips.one'),
        subtitle: joinDetails(trip.agentName, trip.endOdo !== null && formatDistance(trip.km)),
        value: formatMoney(trip.reimbursementCents),
        status: tripStatus(trip),
        syncState: trip.syncState,
    };
}
