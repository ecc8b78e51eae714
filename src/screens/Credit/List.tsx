import {DocumentList} from '../../components/trade/DocumentList';
import {StatusChips} from '../../components/trade/StatusChips';
import {CreditProposal, PROPOSAL_STATUSES} from '../../entities/CreditProposal';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {dateAt} from '../../rules/dates';
import {exposureOf} from '../../rules/trade/credit';
import {listProposals} from '../../services/credit/credit';
import {proposalRow, proposalStatus} from './proposalRow';

export default function List({customerId, status}: Routes['Credit/List']) {
    const {go} = useNavigator();
    return (
        <DocumentList
            entity={CreditProposal}
            title={t('credit.title')}
            detail="Credit/Detail"
            add={{label: t('credit.add'), onPress: () => go('Credit/Form', {customerId})}}
            empty={{icon: 'bank-outline', title: t('credit.empty'), message: t('credit.emptyHint')}}
            list={listProposals}
            filter={{customerId, status}}
            isFiltered={!!status}
            rowOf={proposalRow}
            columns={[
                {title: t('common.customer'), value: proposal => proposal.customerName},
                {title: t('common.date'), value: proposal => proposal.date, kind: 'date'},
                {title: t('common.status'), value: proposal => proposalStatus(proposal).label},
                {title: t('credit.amount'), value: proposal => proposal.amountCents, kind: 'money'},
                {title: `${t('credit.term')} (${t('orders.days')})`, value: proposal => proposal.termDays},
                {
                    title: t('credit.exposure'),
                    value: ({assessment}) => assessment && exposureOf(assessment),
                    kind: 'money',
                },
                {title: t('credit.score'), value: proposal => proposal.assessment?.score},
                {title: t('credit.openUntil'), value: ({openUntil}) => openUntil && dateAt(openUntil), kind: 'date'},
                {title: t('credit.guarantees'), value: proposal => proposal.guarantees},
                {title: t('common.reason'), value: proposal => proposal.reason},
            ]}>
            <StatusChips statuses={PROPOSAL_STATUSES} labelOf={each => t(`credit.status.${each}`)} />
        </DocumentList>
    );
}
