import {t} from '../../locales';
import {currentLanguage, LANGUAGE_NAMES, LANGUAGES} from '../../locales/language';
import {switchLanguage} from '../../services/accounts/startUp';
import {Chips} from '../controls/Chips';
import {attempt} from '../overlays/feedback';

export function LanguageChips() {
    return (
        <Chips
            label={t('accounts.language')}
            options={LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
            value={currentLanguage()}
            onPress={language => attempt(() => switchLanguage(language))}
        />
    );
}
