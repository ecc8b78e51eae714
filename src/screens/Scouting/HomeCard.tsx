import {RowsIfAny} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {activeOutbreaks} from '../../services/scouting/outbreaks';
import {today} from '../../services/session/clock';

export default function HomeCard() {
    const {go} = useNavigator();
    const outbreaks = useRead(activeOutbreaks, today()).data ?? [];
    return (
        <RowsIfAny title={t('scouting.outbreaks.title')}>
            {outbreaks.map(({id, name, count, latest}) => (
                <Row
                    key={id}
                    icon="alert-decagram-outline"
                    tone="bad"
                    title={name}
                    subtitle={t('scouting.outbreaks.summary', {count, date: formatDate(latest, 'dayMonth')})}
                    onPress={() => go('Scouting/Outbreaks', {targetId: id})}
                />
            ))}
        </RowsIfAny>
    );
}
