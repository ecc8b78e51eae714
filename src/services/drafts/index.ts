import {type Preference, preference, preferencesUnder} from '../settings/preferences';
import {sessionState} from '../session';

/** What a user has typed in a form and not yet saved. There is none in the demo, which leaves nothing behind. */
export function draftOf<Values>(formKey: string | null): Preference<Partial<Values>> | null {
    const {session} = sessionState.getState();
    return formKey && !session?.isDemo ? preference(`draft/${session?.user.id ?? 'welcome'}/${formKey}`) : null;
}

export const textOfAllDrafts = () => preferencesUnder('draft/');
