import {MenuGroups} from '../../components/MenuGroups';
import {Avatar} from 'react-native-paper';
import {Banner} from '../../components/Banner';
import {confirm} from '../../components/feedback';
import {LanguageChips} from '../../components/LanguageChips';
import {ModuleTiles} from '../../components/ModuleTiles';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useRead} from '../../components/useRead';
import {useSession} from '../../components/useSession';
import {t} from '../../locales';
import {currentLanguage} from '../../locales/language';
import {usePlace} from '../../navigation/context';
import {leaveDemo} from '../../services/accounts/demo';
import {signOut} from '../../services/accounts/signIn';
import {mayTranslateStarters, translateStarters} from '../../services/starterWords';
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
    const {go} = usePlace();
    const {user, isDemo} = useSession();
    const {colors} = useAppTheme();
    const language = currentLanguage();
    const {data: mayTranslate} = useRead(mayTranslateStarters, language);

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
            <Section title={t('accounts.language')}>
                <LanguageChips />
                {mayTranslate && (
                    <Banner action={{label: t('home.translate'), onPress: () => translateStarters(language)}}>
                        {t('home.startersInOtherLanguage')}
                    </Banner>
                )}
            </Section>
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
