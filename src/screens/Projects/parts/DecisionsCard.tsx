import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {awaitingMyDecision} from '../../../services/projects/pipeline';
import {ProjectRow} from './ProjectRow';

export default function DecisionsCard() {
    const {go} = useNavigator();
    const {count = 0, projects = []} = useRead(awaitingMyDecision, 4).data ?? {};
    const seeAll = () =>
        go('Projects/List', {stage: 'submitted', type: projects[0].kind === 'technical' ? 'technical' : 'financing'});
    return count === 0 ? null : (
        <Section
            rows
            title={joinDetails(t('projects.toDecide'), String(count))}
            actions={[count > projects.length && {label: t('common.seeAll'), onPress: seeAll}]}>
            {projects.map(card => (
                <ProjectRow key={card.id} card={card} />
            ))}
        </Section>
    );
}
