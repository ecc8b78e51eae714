import {Pressable, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import {Chips, type Option} from '../controls/Chips';
import {onNewTap} from '../controls/doubleTap';
import {Glyph} from '../text/Glyph';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';
import {FieldNote} from './FieldNote';
import {FieldLabel} from './TextField';
import {type FieldProps, type InputProps, useField} from './useField';

/** A few options as chips. If the field holds a list, each chip is switched on or off. */
export function ChoiceField<Value>({name, label, hint, options}: FieldProps & {options: Option<Value>[]}) {
    const {value, onChange, error} = useField<Value | Value[] | null>(name);
    const toggled = (list: Value[], item: Value) =>
        list.includes(item) ? list.filter(other => other !== item) : [...list, item];
    return (
        <View>
            <FieldLabel>{label}</FieldLabel>
            <Chips
                label={label}
                options={options}
                value={value}
                onPress={pressed => onChange(Array.isArray(value) ? toggled(value, pressed) : pressed)}
            />
            <FieldNote error={error} hint={hint} />
        </View>
    );
}

export function CheckInput({
    label,
    value,
    onChange,
    error,
    hint,
    disabled,
    detail,
}: InputProps<boolean> & {detail?: string}) {
    const {colors} = useAppTheme();
    return (
        <View>
            <Pressable
                role="checkbox"
                aria-checked={!!value}
                disabled={disabled}
                onPress={onNewTap(() => onChange(!value))}
                style={({pressed}) => [layout.row, styles.target, (pressed || disabled) && styles.dimmed]}>
                <Glyph
                    name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    color={value ? colors.primary : undefined}
                />
                <View style={[layout.fill, !!detail && styles.detailed]}>
                    <Text variant="bodyLarge">{label}</Text>
                    {!!detail && <Hint small>{detail}</Hint>}
                </View>
            </Pressable>
            <FieldNote error={error} hint={hint} />
        </View>
    );
}

export function CheckField({name, ...props}: FieldProps) {
    return <CheckInput {...props} {...useField<boolean>(name)} />;
}

const styles = StyleSheet.create({
    target: {minHeight: TOUCH_TARGET},
    detailed: {paddingVertical: 6},
    dimmed: {opacity: 0.6},
});
