import type {RowProps} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import {type CreditProposal, proposalStanding} from '../../entities/CreditProposal';
import {t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import type {ProposalRow} from '../../services/credit/credit';

const TONES = {draft: 'neutral', submitted: 'warning', approved: 'good', expired: 'neutral', rejected: 'bad'} as const;

export function proposalStatus(proposal: CreditProposal): StatusProps {
    const shown = proposalStanding(proposal, Date.now());
    return {label: t(`credit.status.${shown}`), tone: TONES[shown]};
}

export function proposalRow(proposal: ProposalRow): RowProps {
    const {date, customerName, termDays, assessment, amountCents, syncState} = proposal;
    return {
        date,
        title: customerName,
        subtitle: joinDetails(
            t('orders.dayCount', {count: termDays}),
            assessment && t('credit.scoreOf', {score: assessment.score}),
        ),
        value: formatMoney(amountCents),
        status: proposalStatus(proposal),
        syncState,
    };
}
