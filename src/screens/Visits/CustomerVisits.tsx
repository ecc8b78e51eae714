import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {useSession} from '../../components/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {visitsAroundToday} from '../../services/agenda/agenda';
import {CustomerVisitRow} from './History';

export default function CustomerVisits({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const reading = useRead(visitsAroundToday, customerId);
    const isEmpty = reading.data?.length === 0;
    const mayPlan = mayWrite(Visit, useSession().user.role);
    return (
        <Section
            title={t('agenda.visits')}
            rows
            emptyText={isEmpty && t('agenda.noneYet')}
            actions={[
                !isEmpty && {label: t('common.seeAll'), onPress: () => go('Visits/History', {customerId})},
                mayPlan && {label: t('agenda.newVisit'), icon: 'plus', onPress: () => go('Visits/Form', {customerId})},
            ]}>
            <Loaded reading={reading}>
                {visits => visits.map(visit => <CustomerVisitRow key={visit.id} visit={visit} />)}
            </Loaded>
        </Section>
    );
}
