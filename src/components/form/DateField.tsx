import {t} from '../../locales';
import {formatDate, formatTime} from '../../locales/format';
import type {CalendarDate} from '../../rules/dates';
import {parseDate} from '../../rules/input/date';
import {parseTime} from '../../rules/input/time';
import {today} from '../../services/session/clock';
import {PickerButton} from './PickerButton';
import {TextBox} from './TextField';
import {type FieldProps, type InputProps, type Named, useField} from './useField';
import {useTypedText} from './useTypedText';

/** The value of a date that is half typed or cannot be read. It is falsy, and every schema refuses it. */
const UNREADABLE = '';

/** The one date input: typed day first, or picked. The date as read is shown back in words. */
export function DateInput({value, onChange, name, ...props}: InputProps<CalendarDate | null> & Named) {
    const [text, setText] = useTypedText(value, onChange, {
        name,
        read: typed => parseDate(typed, today()) ?? UNREADABLE,
        print: date => date && formatDate(date, 'numeric'),
    });
    return (
        <TextBox
            {...props}
            value={text}
            onChange={typed => setText(typed ?? '')}
            placeholder={t('common.datePattern')}
            hint={[value && formatDate(value, 'long'), props.hint].filter(Boolean).join(' · ')}
            error={props.error && value === UNREADABLE ? t('errors.date') : props.error}
            trailing={
                !props.disabled && (
                    <PickerButton mode="date" label={t('common.pickDate')} value={value || today()} onPick={onChange} />
                )
            }
        />
    );
}

/** The value is minutes after midnight. */
export function TimeInput({value, onChange, name, ...props}: InputProps<number | null> & Named) {
    const isUnreadable = Number.isNaN(value);
    const [text, setText] = useTypedText(value, onChange, {name, read: parseTime, print: formatTime});
    const start = formatTime(value === null || isUnreadable ? 8 * 60 : value ?? 0);
    return (
        <TextBox
            {...props}
            value={text}
            onChange={typed => setText(typed ?? '')}
            placeholder="hh:mm"
            error={props.error && isUnreadable ? t('errors.time') : props.error}
            trailing={
                !props.disabled && (
                    <PickerButton
                        mode="time"
                        label={t('common.pickTime')}
                        value={start}
                        onPick={time => onChange(parseTime(time))}
                    />
                )
            }
        />
    );
}

export function DateField({name, ...props}: FieldProps) {
    return <DateInput {...props} name={name} {...useField<CalendarDate | null>(name)} />;
}

export function TimeField({name, ...props}: FieldProps) {
    return <TimeInput {...props} name={name} {...useField<number | null>(name)} />;
}
