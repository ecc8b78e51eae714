import {Row} from '../../components/lists/Row';
import {RowsIfAny} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listOverdueActions} from '../../services/actions/actions';
import {today} from '../../services/session/clock';
import {actionRow} from './actionRow';

export default function OverdueCard() {
    const {go} = useNavigator();
    const {data: overdue = []} = useRead(listOverdueActions, today());
    return (
        <RowsIfAny title={t('actions.overdue')}>
            {overdue.map(action => (
                <Row key={action.id} {...actionRow(action)} onPress={() => go('Actions/Detail', {id: action.id})} />
            ))}
        </RowsIfAny>
    );
}
