import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {onNewTap} from '../controls/doubleTap';
import {layout} from '../../styles/layout';
import {TOUCH_TARGET} from '../../styles/theme';
import {Hint} from '../text/Hint';
import {Text} from '../text/Text';
import {Meter} from './Meter';

export interface Bar {
    label: string;
    amount: number;
    /** The amount as the user reads it. */
    text: string;
    detail?: string;
    color?: string;
    onPress?(): void;
}

/** Rows with a bar each, drawn against `full`, or else against the largest. */
export function BarList({bars, full = Math.max(...bars.map(bar => bar.amount))}: {bars: Bar[]; full?: number}) {
    return bars.map(({label, amount, text, detail, color, onPress}, index) => {
        const content = (
            <View key={index} style={styles.bar}>
                <View style={layout.row}>
                    <Text variant="bodyMedium" style={layout.fill}>
                        {label}
                    </Text>
                    <Text variant="titleSmall">{text}</Text>
                </View>
                <Meter label={label} fraction={amount / full} color={color} />
                {!!detail && <Hint small>{detail}</Hint>}
            </View>
        );
        return onPress ? (
            <TouchableRipple key={index} role="button" onPress={onNewTap(onPress)}>
                {content}
            </TouchableRipple>
        ) : (
            content
        );
    });
}

const styles = StyleSheet.create({bar: {minHeight: TOUCH_TARGET, paddingHorizontal: 16, paddingVertical: 8, gap: 4}});
