import {MenuGroups} from '../../components/menus/MenuGroups';
import {Avatar} from 'react-native-paper';
import {confirm} from '../../components/overlays/feedback';
import {LanguageSection} from '../../components/settings/LanguageSection';
import {ModuleTiles} from '../../components/menus/ModuleTiles';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {leaveDemo} from '../../services/accounts/demo';
import {signOut} from '../../services/accounts/signIn';
import {useAppTheme} from '../../styles/theme';

async function confirmSignOut(): Promise<void> {
    if (
        await confirm({
            title: t('accounts.signOutQuestion'),
            message: t('accounts.signOutHint'),
            yes: t('accounts.signOut'),
        })
    ) {
        await signOut();
    }
}

export default function Menu() {
    const {go} = useNavigator();
    const {user, isDemo} = useSession();
    const {colors} = useAppTheme();

    return (
        <Screen
            title={t('common.tabs.More')}
            actions={[{label: t('settings.title'), icon: 'cog-outline', onPress: () => go('Settings/Menu')}]}>
            <Section rows>
                <Row
                    leading={<Avatar.Text size={48} color={colors.onPrimary} label={[...user.name][0].toUpperCase()} />}
                    title={user.name}
                    subtitle={`${t(`common.roles.${user.role}`)}\n${user.email}`}
                />
            </Section>
            <ModuleTiles />
            <MenuGroups groups={['catalogues', 'organization', 'device']} />
            <LanguageSection />
            <Section rows>
                <Row
                    icon="logout"
                    tone="bad"
                    title={t(isDemo ? 'accounts.leaveDemo' : 'accounts.signOut')}
                    onPress={isDemo ? leaveDemo : confirmSignOut}
                />
            </Section>
        </Screen>
    );
}
