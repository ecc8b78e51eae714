import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {onNewTap} from '../controls/doubleTap';
import {layout} from '../../styles/layout';
import {TOUCH_TARGET, type Tone, useAppTheme} from '../../styles/theme';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';

export interface Figure {
    label: string;
    value: string;
    note?: string;
    tone?: Tone;
    /** Opens the records behind it. */
    onPress?(): void;
}

type Listed<Item> = (Item | false | null | undefined | '')[];

const DIGIT_WIDTH = 10.5;

/** The few large numbers of a page, side by side. `compact` fits three short ones across a phone. */
export function Figures({figures, compact}: {figures: Listed<Figure>; compact?: boolean}) {
    const {fontScale} = useWindowDimensions();
    const {colors, tones} = useAppTheme();
    return (
        <View style={styles.grid}>
            {figures
                .filter((figure): figure is Figure => !!figure)
                .map(({label, value, note, tone, onPress}) => {
                    const color = tone ? tones[tone].ink : onPress ? colors.primary : colors.onSurface;
                    // A figure takes a wider place rather than break in the middle.
                    const flexBasis =
                        Math.max(compact ? 84 : 140, /\d/.test(value) ? value.length * DIGIT_WIDTH : 0) * fontScale;
                    const size = [styles.figure, {flexBasis}];
                    const content = (
                        <>
                            <Hint small>{label}</Hint>
                            <Text color={color} style={styles.value}>
                                {value}
                            </Text>
                            {!!note && <Hint small>{note}</Hint>}
                        </>
                    );
                    return onPress ? (
                        <Pressable
                            key={label}
                            role="button"
                            onPress={onNewTap(onPress)}
                            style={({pressed}) => [size, pressed && layout.pressed]}>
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

const [SHORT_VALUE, LONG_VALUE] = [14, 70];
const LONG_WORD = /\S{30}/;

/** Labelled lines of a record. One with no value is left out, and a long one goes under its label. */
export function Facts({facts}: {facts: Listed<[label: string, value: string | false | null | undefined]>}) {
    const given = facts.filter((fact): fact is [string, string] => !!fact && !!fact[1]);
    const areShort = given.every(([, value]) => value.length <= SHORT_VALUE);
    return (
        <View style={styles.facts}>
            {given.map(([label, value]) => {
                const isLong = value.length > LONG_VALUE || LONG_WORD.test(value);
                return (
                    <View key={label} style={!isLong && styles.fact}>
                        <Hint style={!isLong && layout.fill}>{label}</Hint>
                        <Text
                            variant="bodyMedium"
                            selectable
                            style={!isLong && (areShort ? styles.shortValue : styles.factValue)}>
                            {value}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
    // A browser enlarges text without telling its scale, but there 'auto' is the width of the longest word.
    figure: {flexGrow: 1, flexShrink: 1, minWidth: 'auto', maxWidth: '100%', minHeight: TOUCH_TARGET},
    value: {fontSize: 19, lineHeight: 26, fontWeight: '700'},
    facts: {gap: 8},
    shortValue: {flex: 0.7},
    factValue: {flex: 1.3},
    fact: {flexDirection: 'row', gap: 12},
});
