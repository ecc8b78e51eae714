import {ChoiceField, DateField, FieldRow, MoneyField, NumberField} from '../../../components/form';
import type {Loan} from '../../../entities/projectParts';
import {optionsOf, t} from '../../../locales';
import {GRACE_MODES} from '../../../rules/finance/amortise';
import {FREQUENCIES, LOAN_SYSTEMS} from '../../../rules/finance/loan';

/** A loan's terms, at a path of the form. A credit line sets the rate. */
export function TermsFields({at, terms}: {at: string; terms: Loan}) {
    const isSingle = terms.system === 'single';
    const months = t('finance.monthsUnit');
    return (
        <>
            <ChoiceField
                name={`${at}.system`}
                label={t('finance.system')}
                hint={t(`finance.systemHints.${terms.system}`)}
                options={optionsOf('finance.systems', LOAN_SYSTEMS)}
            />
            <FieldRow basis={170}>
                <NumberField
                    name={`${at}.yearlyRatePct`}
                    label={t('finance.yearlyRate')}
                    suffix="%"
                    disabled={!!terms.creditLineId}
                />
                <DateField name={`${at}.releaseDate`} label={t('finance.releaseDate')} />
            </FieldRow>
            {isSingle ? (
                <DateField name={`${at}.dueDate`} label={t('finance.dueDate')} />
            ) : (
                <>
                    <ChoiceField
                        name={`${at}.frequency`}
                        label={t('finance.frequency')}
                        options={optionsOf('finance.frequencies', FREQUENCIES)}
                    />
                    <FieldRow>
                        <NumberField name={`${at}.termMonths`} label={t('finance.term')} suffix={months} />
                        <NumberField name={`${at}.graceMonths`} label={t('finance.grace')} suffix={months} />
                    </FieldRow>
                    {terms.graceMonths > 0 && (
                        <ChoiceField
                            name={`${at}.graceMode`}
                            label={t('finance.graceMode')}
                            options={optionsOf('finance.graceModes', GRACE_MODES)}
                        />
                    )}
                </>
            )}
            <FieldRow>
                <NumberField name={`${at}.insurancePct`} label={t('finance.insurance')} suffix="%" />
                <MoneyField name={`${at}.feeCents`} label={t('finance.fee')} />
            </FieldRow>
        </>
    );
}
