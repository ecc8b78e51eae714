import {useDeleteAction} from '../../components/controls/commonActions';
import {
    CheckField,
    ChoiceField,
    DateField,
    FieldRow,
    MoneyField,
    NumberField,
    RecordForm,
    TextField,
} from '../../components/form';
import {Section} from '../../components/detail/Section';
import {Hint} from '../../components/text/Hint';
import {CREDIT_LINE_KINDS, CreditLine} from '../../entities/CreditLine';
import {optionsOf, t} from '../../locales';
import {addDays, addMonths} from '../../rules/dates';
import {today} from '../../services/session/clock';

const blankLine = () => ({
    kind: 'cropCosts' as const,
    validFrom: today(),
    validTo: addDays(addMonths(today(), 12), -1),
});

export default function CreditLineForm({id}: {id?: string}) {
    const remove = useDeleteAction(CreditLine, id);
    const months = t('finance.monthsUnit');
    return (
        <RecordForm
            entity={CreditLine}
            id={id}
            title={t(id ? 'finance.creditLine' : 'finance.lines.add')}
            initial={blankLine}
            actions={[remove]}>
            <Section>
                <TextField name="name" label={t('common.name')} />
                <ChoiceField
                    name="kind"
                    label={t('projects.kind')}
                    options={optionsOf('projects.kinds', CREDIT_LINE_KINDS)}
                />
                <FieldRow>
                    <DateField name="validFrom" label={t('finance.lines.validFrom')} />
                    <DateField name="validTo" label={t('finance.lines.validTo')} />
                </FieldRow>
                <NumberField name="yearlyRatePct" label={t('finance.yearlyRate')} suffix="%" />
                <FieldRow>
                    <NumberField name="maxTermMonths" label={t('finance.lines.maxTerm')} suffix={months} />
                    <NumberField name="maxGraceMonths" label={t('finance.lines.maxGrace')} suffix={months} />
                </FieldRow>
                <FieldRow>
                    <MoneyField name="ceilingCents" label={t('finance.lines.ceiling')} />
                    <NumberField name="maxSharePct" label={t('finance.lines.maxShare')} suffix="%" />
                </FieldRow>
                {!!id && <CheckField name="isExample" label={t('finance.lines.isExample')} />}
            </Section>
            <Section title={t('lender.fit.conditions')}>
                <Hint>{t('lender.fit.conditionsHint')}</Hint>
                <FieldRow basis={240}>
                    <MoneyField name="maxIncomeCents" label={t('lender.fit.kinds.income')} />
                    <NumberField name="minFarmSharePct" label={t('lender.fit.kinds.farmShare')} suffix="%" />
                    <NumberField name="maxFiscalModules" label={t('lender.fit.kinds.modules')} />
                    <MoneyField name="seasonCeilingCents" label={t('lender.fit.kinds.seasonCeiling')} />
                </FieldRow>
                <CheckField name="needsFamilyRegister" label={t('lender.fit.kinds.register')} />
                <TextField name="source" label={t('lender.fit.source')} multiline />
            </Section>
        </RecordForm>
    );
}
