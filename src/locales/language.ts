import {createStore} from 'zustand/vanilla';

export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', 'pt-BR': 'Português (Brasil)'};

export const languageState = createStore<{language: Language}>(() => ({language: 'en'}));

export function currentLanguage(): Language {
    return languageState.getState().language;
}
