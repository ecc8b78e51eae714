import {LanguageChips} from '../../components/LanguageChips';
import {MenuGroups} from '../../components/MenuGroups';
import {Parts} from '../../components/Parts';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useSession} from '../../components/useSession';
import {t} from '../../locales';

export default function Menu() {
    const isAdmin = useSession().user.role === 'admin';
    return (
        <Screen title={t('settings.title')}>
            <Section title={t('accounts.language')}>
                <LanguageChips />
            </Section>
            <Parts slot="settings" props={{}} />
            {isAdmin && <MenuGroups groups={['organization', 'catalogues']} />}
        </Screen>
    );
}
