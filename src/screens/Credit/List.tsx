import {DocumentList} from '../../components/trade/DocumentList';
import {StatusChips} from '../../components/trade/StatusChips';
import {CreditProposal, PROPOSAL_STATUSES} from '../../entities/CreditProposal';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listProposals} from '../../services/credit/credit';
import {creditSheet} from '../../services/trade/sheets';
import {proposalRow} from './proposalRow';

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
            sheetOf={creditSheet}
            imports={[{route: 'Credit/Import', label: t('erp.credit.action'), field: 'importedAt'}]}>
            <StatusChips statuses={PROPOSAL_STATUSES} labelOf={each => t(`credit.status.${each}`)} />
        </DocumentList>
    );
}
