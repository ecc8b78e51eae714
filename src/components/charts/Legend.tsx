import {StyleSheet, View} from 'react-native';
import {Hint} from '../text/Hint';

export function Legend({items}: {items: {label: string; color: string}[]}) {
    return (
        <View style={styles.legend}>
            {items.map(({label, color}) => (
                <View key={label} style={styles.item}>
                    <View style={[styles.swatch, {backgroundColor: color}]} />
                    <Hint small>{label}</Hint>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4},
    item: {flexDirection: 'row', alignItems: 'center', gap: 6},
    swatch: {width: 10, height: 10, borderRadius: 3},
});
