import {RowsIfAny} from '../../../components/detail/Section';
import {Row} from '../../../components/lists/Row';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {dateAt} from '../../../rules/dates';
import {answeredProjects} from '../../../services/projects/pipeline';

export default function AnswersCard() {
    const {go} = useNavigator();
    const {data: answered = []} = useRead(answeredProjects, 10);
    return (
        <RowsIfAny title={t('projects.answered')}>
            {answered.map(({id, at, title, customerName, move, reason}) => (
                <Row
                    key={id}
                    date={dateAt(at)}
                    title={`${t(`projects.moved.${move}`)}: ${title}`}
                    subtitle={joinDetails(customerName, reason)}
                    onPress={() => go('Projects/Detail', {id})}
                />
            ))}
        </RowsIfAny>
    );
}
