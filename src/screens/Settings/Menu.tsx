import {LanguageSection} from '../../components/LanguageSection';
import {MenuGroups} from '../../components/MenuGroups';
import {Parts} from '../../components/Parts';
import {Screen} from '../../components/Screen';
import {useSession} from '../../components/useSession';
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
