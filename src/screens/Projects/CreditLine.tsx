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
import {CREDIT_LINE_KINDS, CreditLine} from '../../entities/CreditLine';
import {t} from '../../locales';
import {addDays, addMonths} from '../../rules/dates';
import {today} from '../../services/session/clock';

const blankLine = () => ({
    kind: 'cropCosts' as const,
    validFrom: today(),
    validTo: addDays(addMonths(today(), 12), -1),
});

export default function CreditLineForm({id}: {id?: string}) {
    const months = t('finance.monthsUnit');
    return (
        <RecordForm
            entity={CreditLine}
            id={id}
            title={t(id ? 'finance.creditLine' : 'finance.lines.add')}
            initial={blankLine}>
            <Section>
                <TextField name="name" label={t('common.name')} />
                <ChoiceField
                    name="kind"
                    label={t('projects.kind')}
                    options={CREDIT_LINE_KINDS.map(value => ({value, label: t(`projects.kinds.${value}`)}))}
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
        </RecordForm>
    );
}
