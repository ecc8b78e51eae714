import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {visitsAroundToday} from '../../services/visits/agenda/agenda';
import {CustomerVisitRow} from './History';
import {usePlanningLinks} from './usePlanningLinks';

export default function CustomerVisits({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const links = usePlanningLinks();
    const reading = useRead(visitsAroundToday, customerId);
    const isEmpty = reading.data?.length === 0;
    const mayPlan = useMayWrite(Visit);
    return (
        <Section
            title={t('visits.agenda.visits')}
            rows
            emptyText={isEmpty && t('visits.agenda.noneYet')}
            actions={[
                !isEmpty && {label: t('common.seeAll'), onPress: () => go('Visits/History', {customerId})},
                mayPlan && links.newVisit({customerId}),
            ]}>
            <Loaded reading={reading}>
                {visits => visits.map(visit => <CustomerVisitRow key={visit.id} visit={visit} />)}
            </Loaded>
        </Section>
    );
}
