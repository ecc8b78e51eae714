import {Avatar} from 'react-native-paper';
import {confirm} from '../../components/feedback';
import {LanguageChips} from '../../components/LanguageChips';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useSession} from '../../components/useSession';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {menuFor} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import {leaveDemo} from '../../services/accounts/demo';
import {signOut} from '../../services/accounts/signIn';

const GROUPS = ['work', 'catalogues', 'organization', 'device'] as const;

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

    return (
        <Screen title={t('common.tabs.More')}>
            <Section rows>
                <Row
                    leading={<Avatar.Text size={48} label={[...user.name][0].toUpperCase()} />}
                    title={user.name}
                    subtitle={joinDetails(t(`common.roles.${user.role}`), user.email)}
                />
            </Section>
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
