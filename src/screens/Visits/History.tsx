import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/page/Screen';
import {usePages, useRecord} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {VisitRow} from '../../components/visits/VisitRow';
import {Customer} from '../../entities/Customer';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {type AgendaVisit, visitsOfCustomer} from '../../services/visits/agenda/agenda';
import {usePlanningLinks} from './usePlanningLinks';

export function CustomerVisitRow({visit}: {visit: AgendaVisit}) {
    return (
        <VisitRow
            dated
            visit={visit}
            title={visit.purpose || t(visit.kind === 'call' ? 'visits.agenda.call' : 'visits.agenda.visit')}
        />
    );
}

export default function History({customerId}: Routes['Visits/History']) {
    const links = usePlanningLinks();
    const add = useMayWrite(Visit) && links.newVisit({customerId});
    return (
        <Screen
            title={t('visits.agenda.visits')}
            subtitle={useRecord(Customer, customerId).data?.name}
            actions={[add]}
            body="fill">
            <PagedList
                pages={usePages(visitsOfCustomer, customerId)}
                row={visit => <CustomerVisitRow visit={visit} />}
                sectionOf={visit => visit.date.slice(0, 4)}
                empty={{icon: 'calendar-blank-outline', title: t('visits.agenda.noneYet'), actions: [add]}}
            />
        </Screen>
    );
}
