import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {onNewTap} from '../controls/doubleTap';
import {t} from '../../locales';
import {menuFor} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import {TABS} from '../../navigation/routes';
import {layout, useHasRail} from '../../styles/layout';
import {RADIUS, useAppTheme} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {Text} from '../text/Text';
import {useSession} from '../../hooks/useSession';

const LARGE_TEXT = 1.15;

/** A tile for every module that this user works in: a grid, or one line that scrolls sideways. */
export function ModuleTiles({scrolls, withTabs}: {scrolls?: boolean; withTabs?: boolean}) {
    const {go} = usePlace();
    const {colors} = useAppTheme();
    const {fontScale} = useWindowDimensions();
    const hasRail = useHasRail();
    const modules = menuFor(useSession().user.role).filter(entry => entry.group === 'work');
    const tabs = (withTabs ? TABS.slice(1, -1) : []).map(({name, root, icon}) => ({
        route: root,
        icon: `${icon}-outline`,
        title: `common.tabs.${name}` as const,
    }));

    const tiles = [...modules, ...tabs].map(({route, icon, title}) => (
        <View key={route} style={[styles.cell, !scrolls && (fontScale > LARGE_TEXT ? styles.half : styles.third)]}>
            <TouchableRipple
                role="button"
                borderless
                onPress={onNewTap(() => go(route))}
                style={[
                    styles.tile,
                    scrolls && styles.inLine,
                    {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
                ]}>
                <>
                    <Glyph name={icon} size={26} color={colors.primary} />
                    <Text variant="labelLarge" style={[layout.centredText, styles.label]}>
                        {t(title)}
                    </Text>
                </>
            </TouchableRipple>
        </View>
    ));

    return scrolls ? (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={hasRail}
            style={styles.line}
            contentContainerStyle={styles.ends}>
            {tiles}
        </ScrollView>
    ) : (
        <View style={styles.grid}>{tiles}</View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
    // It runs to the screen's edges, so that a cut tile shows there are more.
    line: {flexGrow: 0, marginHorizontal: -12, marginVertical: -4},
    ends: {paddingHorizontal: 8},
    cell: {padding: 4},
    third: {width: '33.33%'},
    half: {width: '50%'},
    tile: {
        flexGrow: 1,
        minHeight: 80,
        alignItems: 'center',
        paddingTop: 14,
        gap: 4,
        padding: 4,
        borderWidth: 1,
        borderRadius: RADIUS,
    },
    inLine: {minHeight: 68, paddingTop: 10, minWidth: 88, paddingHorizontal: 12},
    label: {maxWidth: '100%', letterSpacing: 0},
});
