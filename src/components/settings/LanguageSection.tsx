import {t} from '../../locales';
import {currentLanguage} from '../../locales/language';
import {mayTranslateStarters, translateStarters} from '../../services/settings/starterWords';
import {Banner} from '../detail/Banner';
import {LanguageChips} from './LanguageChips';
import {Section} from '../detail/Section';
import {useRead} from '../../hooks/useRead';

export function LanguageSection() {
    const language = currentLanguage();
    const {data: mayTranslate} = useRead(mayTranslateStarters, language);
    return (
        <Section title={t('accounts.language')}>
            <LanguageChips />
            {mayTranslate && (
                <Banner action={{label: t('home.translate'), onPress: () => translateStarters(language)}}>
                    {t('home.startersInOtherLanguage')}
                </Banner>
            )}
        </Section>
    );
}
