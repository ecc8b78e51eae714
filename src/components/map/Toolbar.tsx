import {Pressable, StyleSheet, View} from 'react-native';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import type {Action} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {Text} from '../text/Text';

/** The drawing tools, each with its name under its icon. */
export function Toolbar({tools}: {tools: (Action & {icon: string})[]}) {
    const {colors} = useAppTheme();
    return (
        <View style={styles.bar}>
            {tools.map(({label, icon, disabled, onPress}, index) => (
                <Pressable
                    key={index}
                    role="button"
                    aria-label={label}
                    disabled={disabled}
                    onPress={onPress}
                    style={({pressed}) => [styles.tool, (pressed || disabled) && styles.dimmed]}>
                    <Glyph name={icon} color={colors.primary} />
                    <Text variant="labelSmall" style={styles.name}>
                        {label}
                    </Text>
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 4},
    tool: {flex: 1, maxWidth: 130, minHeight: TOUCH_TARGET, alignItems: 'center', paddingVertical: 6},
    dimmed: {opacity: 0.4},
    name: {textAlign: 'center', letterSpacing: 0, lineHeight: 13},
});
