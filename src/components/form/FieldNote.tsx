import {type ReactNode, Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../styles/theme';
import {Hint} from '../Hint';

/** A field's error, or else its hint. */
export function FieldNote({error, hint}: {error?: string; hint?: string}) {
    const {colors} = useAppTheme();
    return error || hint ? (
        <Hint small role={error ? 'alert' : undefined} style={[styles.note, !!error && {color: colors.error}]}>
            {error ?? hint}
        </Hint>
    ) : null;
}

/** Short fields side by side, as far as they fit. */
export function FieldRow({children, basis = 150}: {children: ReactNode; basis?: number}) {
    return (
        <View style={styles.row}>
            {Children.map(children, child => !!child && <View style={[styles.cell, {flexBasis: basis}]}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    note: {paddingHorizontal: 4, paddingTop: 4},
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
    cell: {flexGrow: 1, flexShrink: 1},
});
