import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {t} from '../../locales';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import {ActionIcon} from '../controls/Buttons';
import {Glyph} from '../text/Glyph';

interface SearchProps {
    value: string;
    onChange(text: string): void;
    label?: string;
    autoFocus?: boolean;
}

export function SearchBox({value, onChange, label = t('common.search'), autoFocus}: SearchProps) {
    const {colors} = useAppTheme();
    return (
        <View style={[styles.box, {backgroundColor: colors.surfaceVariant}]}>
            <View style={styles.icon}>
                <Glyph name="magnify" />
            </View>
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                autoCorrect={false}
                autoFocus={autoFocus}
                maxLength={100}
                value={value}
                onChangeText={onChange}
                style={[styles.input, {color: colors.onSurface}]}
            />
            {value !== '' && <ActionIcon label={t('common.clear')} icon="close" onPress={() => onChange('')} />}
        </View>
    );
}

/** Holds a list's search box and chips, under the top bar. */
export function FilterBar({children}: {children: ReactNode}) {
    const {colors} = useAppTheme();
    return (
        <View style={[styles.bar, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingHorizontal: 12, paddingVertical: 6, gap: 2, borderBottomWidth: 1},
    box: {flexDirection: 'row', alignItems: 'center', borderRadius: 12, marginVertical: 2},
    icon: {position: 'absolute', left: 12},
    input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingLeft: 46, fontSize: 16, borderRadius: 12},
});
