import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {layout} from '../styles/layout';
import {TOUCH_TARGET, type Tone, useAppTheme} from '../styles/theme';
import {Hint} from './Hint';

export interface Figure {
    label: string;
    value: string;
    note?: string;
    tone?: Tone;
    /** Opens the records behind it. */
    onPress?(): void;
}

type Listed<Item> = (Item | false | null | undefined | '')[];

/** The few large numbers of a page, side by side. `compact` fits three short ones across a phone. */
export function Figures({figures, compact}: {figures: Listed<Figure>; compact?: boolean}) {
    const size = [styles.figure, compact && styles.compact];
    const {colors, tones} = useAppTheme();
    return (
        <View style={styles.grid}>
            {figures
                .filter((figure): figure is Figure => !!figure)
                .map(({label, value, note, tone, onPress}) => {
                    const color = tone ? tones[tone].ink : onPress ? colors.primary : colors.onSurface;
                    const content = (
                        <>
                            <Hint small>{label}</Hint>
                            <Text style={[styles.value, {color}]}>{value}</Text>
                            {!!note && <Hint small>{note}</Hint>}
                        </>
                    );
                    return onPress ? (
                        <Pressable
                            key={label}
                            role="button"
                            onPress={onPress}
                            style={({pressed}) => [size, pressed && styles.pressed]}>
                            {content}
                        </Pressable>
                    ) : (
                        <View key={label} style={size}>
                            {content}
                        </View>
                    );
                })}
        </View>
    );
}

/** Labelled lines of a record. One with no value is left out. */
export function Facts({facts}: {facts: Listed<[label: string, value: string | false | null | undefined]>}) {
    return (
        <View style={styles.facts}>
            {facts.map(
                fact =>
                    !!fact &&
                    !!fact[1] && (
                        <View key={fact[0]} style={styles.fact}>
                            <Hint style={layout.fill}>{fact[0]}</Hint>
                            <Text variant="bodyMedium" selectable style={styles.factValue}>
                                {fact[1]}
                            </Text>
                        </View>
                    ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
    figure: {flexGrow: 1, flexBasis: 140, minHeight: TOUCH_TARGET},
    compact: {flexBasis: 84},
    pressed: {opacity: 0.6},
    value: {fontSize: 19, lineHeight: 26, fontWeight: '700'},
    facts: {gap: 8},
    fact: {flexDirection: 'row', gap: 12},
    factValue: {flex: 1.3},
});
