import {ChoiceField, DateField, FieldRow, Form, MoneyField, TextField} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {LENDER_ANSWERS, ProjectContract} from '../../entities/ProjectContract';
import {optionsOf, t} from '../../locales';
import {saveRecord} from '../../services/database';
import {contractToEdit} from '../../services/projects/contracts';
import {TermsFields} from './parts/TermsFields';

export default function ContractForm({id}: {id: string}) {
    return (
        <Form
            title={t('projects.contract.title')}
            draftKey={`project/${id}/contract`}
            load={() => contractToEdit(id)}
            save={values => saveRecord(ProjectContract, values)}>
            {({answer, terms}) => (
                <>
                    <Section>
                        <TextField name="lender" label={t('projects.contract.lender')} />
                        <ChoiceField
                            name="answer"
                            label={t('projects.contract.answer')}
                            options={optionsOf('projects.contract.answers', LENDER_ANSWERS)}
                        />
                        {answer !== 'waiting' && (
                            <DateField name="answeredOn" label={t('projects.contract.answeredOn')} />
                        )}
                        {answer === 'granted' && (
                            <>
                                <MoneyField name="amountCents" label={t('projects.contract.amount')} />
                                <FieldRow>
                                    <TextField name="number" label={t('projects.contract.number')} />
                                    <DateField
                                        name="signedOn"
                                        label={t('projects.contract.signedOn')}
                                        hint={t('projects.contract.signedHint')}
                                    />
                                </FieldRow>
                            </>
                        )}
                        <TextField name="note" label={t('common.notes')} multiline />
                    </Section>
                    {answer === 'granted' && terms && (
                        <Section title={t('finance.terms')}>
                            <TermsFields at="terms" terms={terms} />
                        </Section>
                    )}
                </>
            )}
        </Form>
    );
}
