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
import {menuFor} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import {leaveDemo} from '../../services/accounts/demo';
import {signOut} from '../../services/accounts/signIn';
import {mayTranslateStarters, translateStarters} from '../../services/starterWords';

const GROUPS = ['catalogues', 'organization', 'device'] as const;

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
    const entries = menuFor(user.role);
    const language = currentLanguage();
    const {data: mayTranslate} = useRead(mayTranslateStarters, language);

    return (
        <Screen title={t('common.tabs.More')}>
            <Section rows>
                <Row
                    leading={<Avatar.Text size={48} label={[...user.name][0].toUpperCase()} />}
                    title={user.name}
                    subtitle={`${t(`common.roles.${user.role}`)}\n${user.email}`}
                />
            </Section>
            <ModuleTiles />
            {GROUPS.filter(group => entries.some(entry => entry.group === group)).map(group => (
                <Section key={group} title={t(`home.groups.${group}`)} rows>
                    {entries
                        .filter(entry => entry.group === group)
                        .map(({route, icon, title}) => (
                            <Row key={route} icon={icon} title={t(title)} onPress={() => go(route)} />
                        ))}
                </Section>
            ))}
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
