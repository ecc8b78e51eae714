import {t} from '../../locales';
import {currencySymbol, decimalMark, formatNumber} from '../../locales/format';
import type {Unit} from '../../locales/measures';
import {parseNumber} from '../../rules/input/number';
import {toCents} from '../../rules/money';
import {fromStored, toStored} from '../../rules/units';
import {TextBox} from './TextField';
import {type FieldProps, type InputProps, useField} from './useField';
import {useTypedText} from './useTypedText';

interface Extras {
    /** The unit that is typed and shown; the value is in the stored unit. */
    unit?: Unit;
    suffix?: string;
    /** A phone's decimal keypad has no minus sign. */
    signed?: boolean;
    /** The value is whole cents. */
    isMoney?: boolean;
}

/** The one number input. Empty is null; what cannot be read is NaN, which every schema refuses. */
export function NumberInput({
    value,
    onChange,
    unit,
    suffix,
    signed,
    isMoney,
    ...props
}: InputProps<number | null> & Extras) {
    const factor = isMoney ? 100 : unit?.factor ?? 1;
    const [text, setText] = useTypedText(value, onChange, {
        read(typed) {
            const number = parseNumber(typed, decimalMark());
            return Number.isNaN(number) ? NaN : isMoney ? toCents(number) : toStored(number, factor);
        },
        print: stored => (Number.isNaN(stored) ? '' : formatNumber(fromStored(stored, factor), 6)),
    });
    const isUnreadable = Number.isNaN(value);
    const shownBack = value === null || isUnreadable ? '' : formatNumber(fromStored(value, factor), 6);
    const withoutZeros = text
        .trim()
        .replace(new RegExp(`(\\${decimalMark()}\\d*?)0*$`), '$1')
        .replace(/[.,]$/, '');
    // Where a separator could be taken two ways, say which way it was.
    const needsReadBack = /[.,]/.test(text) && shownBack !== '' && withoutZeros !== shownBack;

    return (
        <TextBox
            {...props}
            inputMode={signed ? 'text' : 'decimal'}
            value={text}
            onChange={typed => setText(typed ?? '')}
            suffix={suffix ?? (isMoney ? currencySymbol() : unit?.label)}
            hint={needsReadBack ? t('common.readAs', {value: shownBack}) : props.hint}
            error={isUnreadable && /\d$/.test(text) ? t('errors.number') : props.error}
        />
    );
}

export function NumberField({name, ...props}: FieldProps & Extras) {
    return <NumberInput {...props} {...useField<number | null>(name)} />;
}

export function MoneyField(props: FieldProps & Pick<Extras, 'suffix' | 'signed'>) {
    return <NumberField {...props} isMoney />;
}
