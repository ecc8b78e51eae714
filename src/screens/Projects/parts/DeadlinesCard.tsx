import {RowsIfAny} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import {listAlerts} from '../../../services/projects/alerts';
import {DeadlineRow} from './DeadlineRow';

const SHOWN = 3;

export default function DeadlinesCard() {
    const {go} = useNavigator();
    const {data: alerts = []} = useRead(listAlerts, {limit: SHOWN + 1, offset: 0});
    return (
        <RowsIfAny
            title={t('projects.alerts.title')}
            actions={[alerts.length > SHOWN && {label: t('common.seeAll'), onPress: () => go('Projects/Deadlines')}]}>
            {alerts.slice(0, SHOWN).map(alert => (
                <DeadlineRow key={alert.id} alert={alert} />
            ))}
        </RowsIfAny>
    );
}
