import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {myOpenTrip} from '../../services/trips/trips';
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
