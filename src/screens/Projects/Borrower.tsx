import {Section} from '../../components/detail/Section';
import {ChoiceField, DateField, FieldRow, Form, MoneyField, NumberField, TextField} from '../../components/form';
import {RepeatedFields} from '../../components/harvest/RepeatedFields';
import {Hint} from '../../components/text/Hint';
import {CIVIL_STATUSES} from '../../entities/Borrower';
import {Customer} from '../../entities/Customer';
import {useRecord} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {optionsOf, t} from '../../locales';
import type {Routes} from '../../navigation/routes';
import {borrowerToEdit, saveBorrower} from '../../services/projects/borrower';

function WealthFields() {
    return (
        <>
            <Section title={t('lender.borrower.assets')}>
                <RepeatedFields
                    name="assets"
                    addLabel={t('lender.borrower.addAsset')}
                    blank={{description: '', valueCents: null}}>
                    {path => (
                        <FieldRow>
                            <TextField name={path('description')} label={t('lender.description')} />
                            <MoneyField name={path('valueCents')} label={t('lender.value')} />
                        </FieldRow>
                    )}
                </RepeatedFields>
            </Section>
            <Section title={t('lender.borrower.debts')}>
                <RepeatedFields
                    name="debts"
                    addLabel={t('lender.borrower.addDebt')}
                    blank={{description: '', valueCents: null, dueDate: null}}>
                    {path => (
                        <FieldRow>
                            <TextField name={path('description')} label={t('lender.borrower.creditor')} />
                            <MoneyField name={path('valueCents')} label={t('finance.balance')} />
                            <DateField name={path('dueDate')} label={t('finance.dueDate')} />
                        </FieldRow>
                    )}
                </RepeatedFields>
            </Section>
        </>
    );
}

export default function BorrowerForm({customerId}: Routes['Projects/Borrower']) {
    const isCustomerLocked = !useMayWrite(Customer);
    return (
        <Form
            title={t('lender.asks.borrower')}
            subtitle={useRecord(Customer, customerId).data?.name}
            draftKey={`borrower/${customerId}`}
            load={() => borrowerToEdit(customerId)}
            save={(_, changes) => saveBorrower(customerId, changes)}>
            {({civilStatus}) => (
                <>
                    <Section>
                        <Hint>{t('lender.borrower.hint')}</Hint>
                        <TextField name="taxId" label={t('projectPapers.taxId')} disabled={isCustomerLocked} />
                        <TextField name="address" label={t('lender.borrower.address')} disabled={isCustomerLocked} />
                        <ChoiceField
                            name="civilStatus"
                            label={t('lender.borrower.civilStatus')}
                            options={optionsOf('lender.borrower.civilStatuses', CIVIL_STATUSES)}
                        />
                        {civilStatus === 'married' && (
                            <FieldRow>
                                <TextField name="spouseName" label={t('lender.borrower.spouse')} />
                                <TextField name="spouseTaxId" label={t('lender.borrower.spouseTaxId')} />
                            </FieldRow>
                        )}
                    </Section>
                    <Section title={t('lender.borrower.bankAccount')}>
                        <TextField name="bank" label={t('lender.borrower.bank')} />
                        <FieldRow>
                            <TextField name="branch" label={t('lender.borrower.branch')} />
                            <TextField name="account" label={t('lender.borrower.account')} />
                        </FieldRow>
                    </Section>
                    <Section title={t('lender.borrower.size')}>
                        <FieldRow basis={240}>
                            <MoneyField name="farmIncomeCents" label={t('lender.borrower.farmIncome')} />
                            <MoneyField name="otherIncomeCents" label={t('lender.borrower.otherIncome')} />
                            <TextField name="familyRegister" label={t('lender.borrower.register')} />
                            <DateField name="familyRegisterUntil" label={t('projects.documents.expiresOn')} />
                        </FieldRow>
                        <NumberField
                            name="fiscalModules"
                            label={t('lender.borrower.modules')}
                            hint={t('lender.borrower.modulesHint')}
                        />
                    </Section>
                    <WealthFields />
                </>
            )}
        </Form>
    );
}
