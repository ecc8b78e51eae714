import {CustomerField} from '../../components/customers/CustomerField';
import {FieldRow, MoneyField, NumberField, RecordForm, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {useDocumentForm} from '../../components/trade/useDocumentForm';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {CreditProposal} from '../../entities/CreditProposal';
import {t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {today} from '../../services/session/clock';
import {previewAssessment} from '../../services/credit/credit';
import {AssessmentCard} from './AssessmentCard';

const USUAL_TERM_DAYS = 180;

function Preview({customerId, amountCents}: Pick<CreditProposal, 'customerId' | 'amountCents'>) {
    const {data} = useRead(previewAssessment, customerId, amountCents);
    return data && <AssessmentCard assessment={data} />;
}

export default function ProposalForm({id, customerId, projectId, amountCents, termDays}: Routes['Credit/Form']) {
    const {user} = useSession();
    const {saveWith, onSaved} = useDocumentForm(CreditProposal, id, 'Credit/Detail');
    return (
        <RecordForm
            entity={CreditProposal}
            id={id}
            title={t(id ? 'credit.edit' : 'credit.add')}
            initial={() => ({
                customerId,
                projectId,
                agentId: user.id,
                date: today(),
                amountCents: Number(amountCents) || undefined,
                termDays: Number(termDays) || USUAL_TERM_DAYS,
            })}
            saveLabel={t('orders.submit')}
            save={saveWith({status: 'submitted'})}
            alternative={{label: t('orders.saveDraft'), save: saveWith({status: 'draft'})}}
            onSaved={onSaved}>
            {proposal => (
                <>
                    <Section>
                        <CustomerField disabled={!!id || !!projectId} />
                        <FieldRow>
                            <MoneyField name="amountCents" label={t('credit.amount')} />
                            <NumberField name="termDays" label={t('credit.term')} suffix={t('orders.days')} />
                        </FieldRow>
                        <TextField name="guarantees" label={t('credit.guarantees')} multiline />
                    </Section>
                    {!!proposal.customerId && proposal.amountCents > 0 && <Preview {...proposal} />}
                </>
            )}
        </RecordForm>
    );
}
