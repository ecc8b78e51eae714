import {Row} from '../../components/lists/Row';
import {Section} from '../../components/detail/Section';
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
        overdue.length > 0 && (
            <Section title={t('actions.overdue')} rows>
                {overdue.map(action => (
                    <Row key={action.id} {...actionRow(action)} onPress={() => go('Actions/Detail', {id: action.id})} />
                ))}
            </Section>
        )
    );
}
