import {Pressable, StyleSheet, View} from 'react-native';
import {Badge} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {t} from '../../locales';
import {tabBadges} from '../../navigation/badges';
import {usePlace} from '../../navigation/context';
import {TABS} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {onNewTap} from '../controls/doubleTap';
import {Glyph} from '../text/Glyph';
import {Text} from '../text/Text';

/** The side rail on wide screens, and the notebook app's bottom bar on narrow ones. */
export function TabLinks({direction}: {direction: 'row' | 'column'}) {
    const {tab: current, go} = usePlace();
    const {colors} = useAppTheme();
    const insets = useSafeAreaInsets();
    const badges = useStore(tabBadges);
    const shape =
        direction === 'row'
            ? [styles.bar, {paddingBottom: insets.bottom}]
            : [styles.rail, {paddingTop: insets.top + 12, paddingLeft: insets.left}];

    return (
        <View role="navigation" style={[shape, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}>
            {TABS.map(({name, root, icon}) => {
                const isCurrent = name === current;
                const color = isCurrent ? colors.primary : colors.onSurfaceVariant;
                return (
                    <Pressable
                        key={name}
                        role="link"
                        aria-label={t(`common.tabs.${name}`)}
                        aria-current={isCurrent ? 'page' : undefined}
                        onPress={onNewTap(() => go(root))}
                        style={({pressed}) => [
                            styles.link,
                            direction === 'row' ? layout.fill : styles.railLink,
                            pressed && layout.pressed,
                        ]}>
                        <View style={[styles.pill, isCurrent && {backgroundColor: colors.primaryContainer}]}>
                            <Glyph name={isCurrent ? icon : `${icon}-outline`} size={24} color={color} />
                            {!!badges[name] && (
                                <Badge size={18} style={styles.badge}>
                                    {badges[name]}
                                </Badge>
                            )}
                        </View>
                        <Text variant="labelMedium" numberOfLines={1} color={color} style={isCurrent && layout.strong}>
                            {t(`common.tabs.${name}`)}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', borderTopWidth: 1},
    rail: {borderRightWidth: 1, gap: 8},
    link: {alignItems: 'center', paddingVertical: 8, gap: 2},
    railLink: {width: 88},
    pill: {width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center'},
    badge: {position: 'absolute', top: -4, right: 2},
});
