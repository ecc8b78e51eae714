import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {usePages, useRecord} from '../../components/useRead';
import {VisitRow} from '../../components/visits/VisitRow';
import {Customer} from '../../entities/Customer';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {type AgendaVisit, visitsOfCustomer} from '../../services/agenda/agenda';

export function CustomerVisitRow({visit}: {visit: AgendaVisit}) {
    return (
        <VisitRow
            dated
            visit={visit}
            title={visit.purpose || t(visit.kind === 'call' ? 'agenda.call' : 'agenda.visit')}
        />
    );
}

export default function History({customerId}: Routes['Visits/History']) {
    return (
        <Screen title={t('agenda.visits')} subtitle={useRecord(Customer, customerId).data?.name} body="fill">
            <PagedList
                pages={usePages(visitsOfCustomer, customerId)}
                row={visit => <CustomerVisitRow visit={visit} />}
                sectionOf={visit => visit.date.slice(0, 4)}
                empty={{icon: 'calendar-blank', title: t('agenda.noneYet')}}
            />
        </Screen>
    );
}
