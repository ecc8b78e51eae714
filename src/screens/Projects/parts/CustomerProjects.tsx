import {addAction} from '../../../components/controls/commonActions';
import {Section} from '../../../components/detail/Section';
import {useRead} from '../../../hooks/useRead';
import {useMayWrite} from '../../../hooks/useSession';
import {Project} from '../../../entities/Project';
import {t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import {listProjects} from '../../../services/projects/pipeline';
import {ProjectRow} from './ProjectRow';

export default function CustomerProjects({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const {data: cards} = useRead(listProjects, {customerId}, {limit: 100, offset: 0});
    const add = useMayWrite(Project) && addAction(t('projects.add'), () => go('Projects/New', {customerId}));
    return (
        <Section
            rows
            title={t('projects.title')}
            actions={[add]}
            emptyText={cards?.length === 0 && t('projects.empty')}>
            {cards?.map(card => (
                <ProjectRow key={card.id} card={card} hidesCustomer />
            ))}
        </Section>
    );
}
