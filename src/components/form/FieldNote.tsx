import {type ReactNode, Children, useContext, useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppTheme} from '../../styles/theme';
import {Hint} from '../text/Hint';
import {FormStateContext} from './useField';

function ErrorNote({children}: {children: string}) {
    const {colors} = useAppTheme();
    const {errorNotes} = useContext(FormStateContext);
    const note = useRef<View>(null);
    useEffect(() => {
        const view = note.current as View;
        errorNotes.add(view);
        return () => void errorNotes.delete(view);
    }, [errorNotes]);
    return (
        <View ref={note}>
            <Hint small role="alert" style={[styles.note, {color: colors.error}]}>
                {children}
            </Hint>
        </View>
    );
}

/** A field's error, or else its hint. */
export function FieldNote({error, hint}: {error?: string; hint?: string}) {
    if (error) {
        return <ErrorNote>{error}</ErrorNote>;
    }
    return hint ? (
        <Hint small style={styles.note}>
            {hint}
        </Hint>
    ) : null;
}

/** Short fields side by side, as far as they fit, with their boxes level however their labels wrap. */
export function FieldRow({children, basis = 150}: {children: ReactNode; basis?: number}) {
    const flexBasis = basis * useWindowDimensions().fontScale;
    return (
        <View style={styles.row}>
            {Children.map(children, child => !!child && <View style={[styles.cell, {flexBasis}]}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    note: {paddingHorizontal: 4, paddingTop: 4},
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: 12},
    cell: {flexGrow: 1, flexShrink: 1},
});
