import {useState} from 'react';
import {MessageSheet} from '../../../components/customers/MessageSheet';
import {Row} from '../../../components/lists/Row';
import {Sheet} from '../../../components/overlays/Sheet';
import {Customer} from '../../../entities/Customer';
import {confirmationText} from '../../../factories/visits/visitWording';
import {useRecord} from '../../../hooks/useRead';
import {useSession} from '../../../hooks/useSession';
import {t} from '../../../locales';
import type {AgendaVisit} from '../../../services/visits/agenda/agenda';

/** A day's planned visits, each with a message that asks its grower to confirm. */
export function ConfirmSheet({
    visits,
    agentName,
    onClose,
}: {
    visits: AgendaVisit[];
    agentName?: string;
    onClose(): void;
}) {
    const {user, organization} = useSession();
    const [chosen, setChosen] = useState<AgendaVisit>();
    const customer = useRecord(Customer, chosen?.customerId).data;
    if (chosen && customer?.id === chosen.customerId) {
        const names = {customer: customer.name, agent: agentName ?? user.name, organization: organization.name};
        return (
            <MessageSheet
                customer={customer}
                text={confirmationText(chosen, names)}
                onClose={() => setChosen(undefined)}
            />
        );
    }
    return (
        <Sheet title={t('messages.confirm')} onClose={onClose}>
            {visits.map(visit => (
                <Row
                    key={visit.id}
                    icon="message-text-outline"
                    title={visit.customerName}
                    subtitle={visit.purpose}
                    onPress={() => setChosen(visit)}
                />
            ))}
        </Sheet>
    );
}
