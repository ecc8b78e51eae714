import {type Language, languageState} from '../../locales/language';
import {preference} from './preferences';
import {sessionState} from '../session';

const chosenBy = (userId = 'device') => preference<Language>(`language/${userId}`);

function currentUserId(): string | undefined {
    const {session} = sessionState.getState();
    return session?.isDemo ? undefined : session?.user.id;
}

/** The user's own language, else the last one chosen on this device, else the system's. */
export async function restoreLanguage(userId?: string): Promise<void> {
    const system = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('pt') ? 'pt-BR' : 'en';
    const [own, last] = await Promise.all([chosenBy(userId).read(), chosenBy().read()]);
    languageState.setState({language: own ?? last ?? system});
}

export async function chooseLanguage(language: Language): Promise<void> {
    await Promise.all([chosenBy().write(language), chosenBy(currentUserId()).write(language)]);
    languageState.setState({language});
}
