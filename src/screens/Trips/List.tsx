import {View} from 'react-native';
import {SelectInput, useAgentOptions} from '../../components/form';
import {useParamFilter} from '../../components/lists/useParamFilter';
import {DocumentList} from '../../components/trade/DocumentList';
import {StatusChips} from '../../components/trade/StatusChips';
import type {SheetExport} from '../../factories/sheets/writeSheet';
import {useSession} from '../../hooks/useSession';
import {Trip, TRIP_STATUSES} from '../../entities/Trip';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listTrips, type TripRow} from '../../services/trips/trips';
import {layout} from '../../styles/layout';
import {tripRow, tripStatus} from './tripRow';

export default function List({status, agentId}: Routes['Trips/List']) {
    const {go} = useNavigator();
    const filterBy = useParamFilter();
    const agents = useAgentOptions();
    const seesTeam = useSession().user.role !== 'agent';
    return (
        <DocumentList
            entity={Trip}
            title={t('trips.title')}
            detail="Trips/Detail"
            add={{label: t('trips.start'), onPress: () => go('Trips/Form')}}
            empty={{icon: 'car-pickup', title: t('trips.empty'), message: t('trips.emptyHint')}}
            list={listTrips}
            filter={{status, agentId}}
            isFiltered={!!status || !!agentId}
            withoutSearch
            rowOf={tripRow}
            sheetOf={async (rows): Promise<SheetExport<TripRow>> => ({
                name: t('trips.title'),
                rows,
                columns: [
                    {title: t('common.agent'), value: trip => trip.agentName},
                    {title: t('common.date'), value: trip => trip.date, kind: 'date'},
                    {title: t('trips.purpose'), value: trip => trip.purpose},
                    {title: t('common.status'), value: trip => tripStatus(trip).label},
                    {title: t('trips.startOdo'), value: trip => trip.startOdo},
                    {title: t('trips.endOdo'), value: trip => trip.endOdo},
                    {title: `${t('trips.distance')} (km)`, value: trip => trip.km},
                    {title: t('trips.kmRate'), value: trip => trip.kmRateCents, kind: 'money'},
                    {title: t('trips.reimbursement'), value: trip => trip.reimbursementCents, kind: 'money'},
                ],
            })}>
            <StatusChips statuses={TRIP_STATUSES} labelOf={each => t(`trips.status.${each}`)} />
            {seesTeam && (
                <View style={layout.wrap}>
                    <SelectInput {...filterBy('agentId', agentId)} label={t('common.agent')} options={agents} />
                </View>
            )}
        </DocumentList>
    );
}
