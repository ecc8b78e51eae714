import {View} from 'react-native';
import {t} from '../../locales';
import {currencySymbol, decimalMark, formatAmount, formatNumber} from '../../locales/format';
import type {Unit} from '../../locales/measures';
import {parseNumber} from '../../rules/input/number';
import {toCents} from '../../rules/money';
import {fromStored, toStored} from '../../rules/units';
import {FieldNote} from './FieldNote';
import {TextBox} from './TextField';
import {type FieldProps, type InputProps, type Named, useField} from './useField';
import {useTypedText} from './useTypedText';

interface Extras {
    /** The unit that is typed and shown; the value is in the stored unit. */
    unit?: Unit;
    suffix?: string;
    /** A phone's decimal keypad has no minus sign. */
    signed?: boolean;
    /** The value is whole cents. */
    isMoney?: boolean;
    /** The most that are shown of a value that was not typed. It keeps the rest. */
    decimals?: number;
}

/** With spaces between thousands, since `30.000` shown back as `30.000` would not say how it was read. */
const unmistakable = (printed: string) => printed.replace(decimalMark() === ',' ? /\./g : /,/g, '\u00a0');

/** The one number input. Empty is null; what cannot be read is NaN, which every schema refuses. */
export function NumberInput({
    value,
    onChange,
    name,
    unit,
    suffix,
    signed,
    isMoney,
    decimals = 6,
    ...props
}: InputProps<number | null> & Extras & Named) {
    const factor = isMoney ? 100 : unit?.factor ?? 1;
    const format = (stored: number) =>
        isMoney && Number.isInteger(stored) && stored % 100 !== 0
            ? formatAmount(stored)
            : formatNumber(fromStored(stored, factor), decimals);
    const [text, setText, isTyped] = useTypedText(value, onChange, {
        name,
        read(typed) {
            const number = parseNumber(typed, decimalMark());
            return Number.isNaN(number) ? NaN : isMoney ? toCents(number) : toStored(number, factor);
        },
        print: stored => (Number.isNaN(stored) ? '' : format(stored)),
    });
    const isUnreadable = Number.isNaN(value);
    const needsReadBack = isTyped && /[.,]/.test(text) && value !== null && !isUnreadable;

    return (
        <View>
            <TextBox
                {...props}
                inputMode={signed ? 'text' : 'decimal'}
                value={text}
                onChange={typed => setText(typed ?? '')}
                suffix={suffix ?? (isMoney ? currencySymbol() : unit?.label)}
                error={isUnreadable && /\d$/.test(text) ? t('errors.number') : props.error}
            />
            {needsReadBack && <FieldNote hint={t('common.readAs', {value: unmistakable(format(value))})} />}
        </View>
    );
}

export function NumberField({name, ...props}: FieldProps & Extras) {
    return <NumberInput {...props} name={name} {...useField<number | null>(name)} />;
}

export function MoneyField(props: FieldProps) {
    return <NumberField {...props} isMoney />;
}
