import {addAction} from '../../../components/controls/commonActions';
import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {useMayWrite} from '../../../hooks/useSession';
import {CreditProposal} from '../../../entities/CreditProposal';
import {t} from '../../../locales';
import {formatMoney} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {termDaysOf} from '../../../rules/finance/loan';
import type {ProjectView} from '../../../services/projects/projectFile';
import {layout} from '../../../styles/layout';
import {proposalStatus} from '../../Credit/proposalRow';

export function Proposals({file: {project, proposals}}: {file: ProjectView}) {
    const {go} = useNavigator();
    const {id: projectId, customerId, loan, financedCents} = project;
    const mayRaise = useMayWrite(CreditProposal) && project.stage !== 'closed';
    const raise =
        mayRaise &&
        loan &&
        addAction(t('projects.raiseCredit'), () =>
            go('Credit/Form', {
                customerId,
                projectId,
                amountCents: String(financedCents),
                termDays: String(termDaysOf(loan)),
            }),
        );
    return (
        <Section rows title={t('projects.creditProposals')} actions={[raise]}>
            {proposals.map(proposal => (
                <Row
                    key={proposal.id}
                    date={proposal.date}
                    title={formatMoney(proposal.amountCents)}
                    status={proposalStatus(proposal)}
                    syncState={proposal.syncState}
                    onPress={() => go('Credit/Detail', {id: proposal.id})}
                />
            ))}
            <Hint style={layout.padded}>{t('projects.creditHint')}</Hint>
        </Section>
    );
}
