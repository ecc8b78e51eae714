import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {Glyph} from '../../components/Glyph';
import {useSession} from '../../components/useSession';
import {t} from '../../locales';
import {menuFor} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import {TABS} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {RADIUS, useAppTheme} from '../../styles/theme';

/** A tile for every module that this user works in. */
export function Tiles() {
    const {go} = usePlace();
    const {colors} = useAppTheme();
    const modules = menuFor(useSession().user.role).filter(entry => entry.group === 'work');
    const tabs = TABS.slice(1, -1).map(({name, root, icon}) => ({
        route: root,
        icon: `${icon}-outline`,
        title: `common.tabs.${name}` as const,
    }));

    return (
        <View style={styles.grid}>
            {[...tabs, ...modules].map(({route, icon, title}) => (
                <View key={route} style={styles.cell}>
                    <TouchableRipple
                        role="button"
                        borderless
                        onPress={() => go(route)}
                        style={[styles.tile, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}>
                        <>
                            <Glyph name={icon} size={28} color={colors.primary} />
                            <Text variant="labelLarge" style={layout.centredText}>
                                {t(title)}
                            </Text>
                        </>
                    </TouchableRipple>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
    cell: {width: '33.33%', padding: 4},
    tile: {
        flexGrow: 1,
        minHeight: 92,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        padding: 4,
        borderWidth: 1,
        borderRadius: RADIUS,
    },
});
