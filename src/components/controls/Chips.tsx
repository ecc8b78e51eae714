import {memo} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {layout, useHasRail} from '../../styles/layout';
import {edgeOf, groundOf} from '../../styles/paint';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {Text} from '../text/Text';
import {onNewTap} from './doubleTap';
import {useStableCallback} from '../../hooks/useStableCallback';

export interface Option<Value = string> {
    value: Value;
    label: string;
    detail?: string;
}

export interface ChipsProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: Option<Value>[];
    /** With a list, several can be on at once. */
    value: Value | Value[] | null | undefined;
    onPress(value: Value): void;
    /** On a phone, one line that scrolls sideways; for filters. */
    scrolls?: boolean;
}

interface ChipProps {
    index: number;
    label: string;
    isOn: boolean;
    isMultiple: boolean;
    onPress(index: number): void;
}

const Chip = memo(({index, label, isOn, isMultiple, onPress}: ChipProps) => {
    const {colors} = useAppTheme();
    const ink = isOn ? colors.onPrimaryContainer : colors.onSurfaceVariant;
    const look = isOn
        ? [groundOf(colors.primaryContainer), edgeOf(colors.primary)]
        : [groundOf(colors.surface), edgeOf(colors.outlineVariant)];
    return (
        <Pressable
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            onPress={onNewTap(() => onPress(index))}
            style={({pressed}) => [styles.target, pressed && layout.pressed]}>
            <View style={[styles.chip, look]}>
                {isOn && isMultiple && <Glyph name="check" size={16} color={ink} />}
                <Text variant="labelLarge" color={ink} style={styles.label}>
                    {label}
                </Text>
            </View>
        </Pressable>
    );
});

/** A few choices, all in view. */
export function Chips<Value>({label, options, value, onPress, ...props}: ChipsProps<Value>) {
    // A mouse cannot drag a line sideways.
    const scrolls = !useHasRail() && props.scrolls;
    const press = useStableCallback((index: number) => onPress(options[index].value));
    const isMultiple = Array.isArray(value);
    const chips = (
        <View
            role={isMultiple ? 'group' : 'radiogroup'}
            aria-label={label}
            style={[styles.group, !scrolls && styles.wrap]}>
            {options.map((option, index) => (
                <Chip
                    key={String(option.value)}
                    index={index}
                    label={option.label}
                    isOn={isMultiple ? value.includes(option.value) : value === option.value}
                    isMultiple={isMultiple}
                    onPress={press}
                />
            ))}
        </View>
    );
    return scrolls ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.line}>
            {chips}
        </ScrollView>
    ) : (
        chips
    );
}

const styles = StyleSheet.create({
    line: {flexGrow: 0, flexShrink: 0},
    group: {flexDirection: 'row', columnGap: 8},
    wrap: {flexWrap: 'wrap'},
    target: {minHeight: TOUCH_TARGET, justifyContent: 'center', maxWidth: '100%'},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        minHeight: 38,
        minWidth: TOUCH_TARGET,
        paddingHorizontal: 14,
        borderRadius: 10,
        borderWidth: 1,
    },
    label: {flexShrink: 1},
});
