import {RowsIfAny} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {threatsTo} from '../../services/visits/due/urgent';

/** Tells an agent of an outbreak near her growers, until she has booked them. */
export default function ThreatsCard() {
    const {go} = useNavigator();
    const threats = useRead(threatsTo, useSession().user.id).data ?? [];
    return (
        <RowsIfAny title={t('scouting.outbreaks.title')}>
            {threats.map(({name, growers}) => (
                <Row
                    key={name}
                    icon="alert-decagram-outline"
                    tone="bad"
                    title={name}
                    subtitle={t('scouting.outbreaks.nearMine', {count: growers})}
                    onPress={() => go('Visits/Due', {})}
                />
            ))}
        </RowsIfAny>
    );
}
