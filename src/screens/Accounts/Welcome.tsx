import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {Banner} from '../../components/detail/Banner';
import {ActionButton} from '../../components/controls/Buttons';
import {Hint} from '../../components/text/Hint';
import {LanguageChips} from '../../components/settings/LanguageChips';
import {Text} from '../../components/text/Text';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {openDemo} from '../../services/accounts/demo';
import {closedState} from '../../services/accounts/signIn';
import {layout} from '../../styles/layout';
import {FieldsPicture} from './FieldsPicture';

export default function Welcome() {
    const {go} = useNavigator();
    const {top, bottom} = useSafeAreaInsets();
    const {wasDeactivated} = useStore(closedState);
    return (
        <ScrollView contentContainerStyle={[styles.page, {paddingTop: top + 20, paddingBottom: bottom + 20}]}>
            <View style={styles.picture}>
                <FieldsPicture />
            </View>
            <Text variant="headlineLarge" role="heading" style={layout.strong}>
                {t('common.appName')}
            </Text>
            <Hint style={styles.tagline}>{t('accounts.tagline')}</Hint>
            {wasDeactivated && (
                <Banner tone="bad">{`${t('accounts.deactivated')} ${t('accounts.signOutHint')}`}</Banner>
            )}
            <ActionButton mode="contained" label={t('accounts.signIn')} onPress={() => go('Accounts/SignIn')} />
            <ActionButton label={t('accounts.createOrganization')} onPress={() => go('Accounts/Register')} />
            <ActionButton label={t('accounts.openDemo')} onPress={() => openDemo()} />
            <ActionButton mode="text" label={t('backup.restoreTitle')} onPress={() => go('Backup/Restore')} />
            <View style={styles.language}>
                <LanguageChips />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: 440,
        paddingHorizontal: 20,
        gap: 12,
    },
    picture: {borderRadius: 20, overflow: 'hidden', marginBottom: 8},
    tagline: {fontSize: 16, lineHeight: 24, marginBottom: 12},
    language: {alignItems: 'center'},
});
