import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, useIsWide} from '../../../styles/layout';

/** Two columns of cards where there is room, else one after the other. */
export function Panes({first, second}: {first: ReactNode; second: ReactNode}) {
    const isWide = useIsWide();
    return (
        <View style={[layout.stack, isWide && styles.columns]}>
            <View style={[layout.stack, isWide && styles.first]}>{first}</View>
            <View style={[layout.stack, isWide && styles.second]}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: {flexDirection: 'row', alignItems: 'flex-start'},
    first: {flex: 2, minWidth: 0},
    second: {flex: 3.6, minWidth: 0},
});
