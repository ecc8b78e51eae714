import {LanguageSection} from '../../components/settings/LanguageSection';
import {MenuGroups} from '../../components/menus/MenuGroups';
import {Parts} from '../../components/page/Parts';
import {Screen} from '../../components/page/Screen';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';

export default function Menu() {
    const isAdmin = useSession().user.role === 'admin';
    return (
        <Screen title={t('settings.title')}>
            <LanguageSection />
            <Parts slot="settings" props={{}} />
            {isAdmin && <MenuGroups groups={['organization', 'catalogues']} />}
        </Screen>
    );
}
