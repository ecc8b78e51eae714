import {createContext, memo, type ReactNode, useContext, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {edgeOf, groundOf, inkOf} from '../../styles/paint';
import {useAppTheme} from '../../styles/theme';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';
import {useStableCallback} from '../../hooks/useStableCallback';
import {FieldNote} from './FieldNote';
import {type FieldProps, type InputProps, useField} from './useField';

type Extras = Pick<
    TextInputProps,
    | 'inputMode'
    | 'multiline'
    | 'placeholder'
    | 'secureTextEntry'
    | 'autoComplete'
    | 'autoCapitalize'
    | 'autoFocus'
    | 'onBlur'
> & {
    /** A unit, after the value. */
    suffix?: string;
    trailing?: ReactNode;
};

/** Lets Enter in a one-line field submit a short form, such as signing in. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/**
 * The empty view puts a field's baseline at the foot of its label, for `FieldRow`. A phone must be told its height, since
 * Yoga measures the row before it stretches the view.
 */
export function FieldLabel({children}: {children: string}) {
    const {colors} = useAppTheme();
    const [height, setHeight] = useState<number>();
    return (
        <View style={fieldStyles.labelRow}>
            <View style={{height}} />
            <Text
                variant="labelLarge"
                color={colors.onSurfaceVariant}
                style={fieldStyles.label}
                onLayout={event => setHeight(event.nativeEvent.layout.height)}>
                {children}
            </Text>
        </View>
    );
}

type BoxProps = InputProps<string | null> & Extras;

/** Memoised, since a form with live figures is drawn again on each keystroke. */
const Box = memo(({label, value, onChange, error, hint, disabled, suffix, trailing, onBlur, ...input}: BoxProps) => {
    const {colors} = useAppTheme();
    const [hasFocus, setHasFocus] = useState(false);
    const submit = useContext(SubmitContext);
    const borderColor = error ? colors.error : hasFocus ? colors.primary : colors.outline;

    return (
        <View>
            <FieldLabel>{label}</FieldLabel>
            <View
                style={[
                    fieldStyles.box,
                    edgeOf(borderColor),
                    groundOf(disabled ? colors.surfaceVariant : colors.surface),
                    hasFocus && {boxShadow: `0 0 0 1px ${borderColor}`},
                ]}>
                <TextInput
                    {...input}
                    aria-label={label}
                    aria-invalid={!!error}
                    readOnly={disabled}
                    value={value ?? ''}
                    placeholderTextColor={colors.outline}
                    onChangeText={onChange}
                    onSubmitEditing={input.multiline ? undefined : submit}
                    onFocus={() => setHasFocus(true)}
                    onBlur={event => {
                        setHasFocus(false);
                        onBlur?.(event);
                    }}
                    style={[
                        fieldStyles.input,
                        input.multiline && fieldStyles.lines,
                        !!trailing && fieldStyles.beforeButton,
                        inkOf(colors.onSurface),
                    ]}
                />
                {!!suffix && <Hint style={fieldStyles.suffix}>{suffix}</Hint>}
                {trailing}
            </View>
            <FieldNote error={error} hint={hint} />
        </View>
    );
});

/** The label stands above the box, where a long one can wrap and sunlight cannot wash it out. */
export function TextBox({onChange, onBlur, ...props}: BoxProps) {
    const blur = useStableCallback<Parameters<NonNullable<Extras['onBlur']>>, void>(event => onBlur?.(event));
    return <Box {...props} onChange={useStableCallback(onChange)} onBlur={blur} />;
}

export function TextField({name, ...props}: FieldProps & Extras) {
    return <TextBox {...props} {...useField<string | null>(name)} />;
}

export const fieldStyles = StyleSheet.create({
    labelRow: {flexDirection: 'row', maxWidth: '100%'},
    label: {flexShrink: 1, alignSelf: 'flex-end', paddingBottom: 4, paddingHorizontal: 2},
    box: {flexDirection: 'row', alignItems: 'center', minHeight: 50, borderWidth: 1, borderRadius: 8},
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: 12,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    lines: {minHeight: 96, paddingVertical: 12, textAlignVertical: 'top'},
    beforeButton: {paddingRight: 0},
    suffix: {paddingRight: 12},
});
