import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {myOpenTrip} from '../../services/trade/trips';
import {tripStatus} from './tripRow';

export default function OpenTripCard() {
    const {go} = useNavigator();
    const {data: trip} = useRead(myOpenTrip);
    return (
        trip && (
            <Section rows>
                <Row
                    icon="car-pickup"
                    title={t('trips.one')}
                    subtitle={trip.purpose}
                    status={tripStatus(trip)}
                    onPress={() => go('Trips/Detail', {id: trip.id})}
                />
            </Section>
        )
    );
}
