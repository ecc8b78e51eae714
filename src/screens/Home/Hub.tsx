import {useNavigator} from '../../navigation/context';
import {StyleSheet, View} from 'react-native';
import {ModuleTiles} from '../../components/menus/ModuleTiles';
import {Parts} from '../../components/page/Parts';
import {Screen} from '../../components/page/Screen';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {today} from '../../services/session/clock';
import {layout, useIsWide} from '../../styles/layout';

export default function Hub() {
    const {user, organization} = useSession();
    const {go} = useNavigator();
    const isWide = useIsWide();

    return (
        <Screen
            title={t('home.hello', {name: user.name.split(' ')[0]})}
            subtitle={joinDetails(formatDate(today(), 'weekdayDayMonth'), organization.name)}
            actions={[{label: t('settings.title'), icon: 'cog-outline', onPress: () => go('Settings/Menu')}]}
            body={isWide ? 'wide' : 'column'}>
            <View style={[layout.stack, isWide && styles.columns]}>
                <View style={[layout.stack, isWide && layout.fill]}>
                    <Parts slot="home" props={{}} />
                </View>
                {isWide && (
                    <View style={styles.side}>
                        <ModuleTiles withTabs />
                    </View>
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row', alignItems: 'flex-start'}, side: {width: 400}});
