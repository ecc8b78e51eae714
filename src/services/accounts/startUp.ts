import {createStore} from 'zustand/vanilla';
import {claimDatabases} from '../../device/database';
import {canStoreData} from '../../device/storage/runMemory';
import {currentLanguage, type Language} from '../../locales/language';
import {assertRefusal, refuse} from '../../rules/refusal';
import {chooseLanguage, restoreLanguage} from '../settings/language';
import {endSession, sessionState} from '../session';
import {clearDemo, interruptedDemoRole, openDemo} from './demo';
import {lastSignedIn} from './directory';
import {enterAs} from './signIn';

export const startUpState = createStore<{
    phase: 'opening' | 'waitingForOtherTab' | 'failed' | 'ready';
    error?: unknown;
}>(() => ({phase: 'opening'}));

let claim: Promise<void> | undefined;

async function resume(): Promise<void> {
    const demoRole = interruptedDemoRole();
    if (demoRole) {
        return openDemo(demoRole);
    }
    const [account] = await Promise.all([lastSignedIn.read(), clearDemo()]);
    if (account) {
        // Someone who was deactivated meanwhile starts at Welcome.
        await enterAs(account).catch(assertRefusal);
    }
}

/** Takes the app back to where it was: signed in, in the demo, or at Welcome. */
export async function startUp(): Promise<void> {
    try {
        await restoreLanguage();
        if (!canStoreData) {
            refuse('accounts.needsHttps');
        }
        await (claim ??= claimDatabases(() => startUpState.setState({phase: 'waitingForOtherTab'})));
        startUpState.setState({phase: 'opening'});
        await resume();
        startUpState.setState({phase: 'ready'});
    } catch (error) {
        startUpState.setState({phase: 'failed', error});
    }
}

/** The demo's crops, notes and projects are written in the language that it was built in, so a new one builds it again. */
export async function switchLanguage(language: Language): Promise<void> {
    if (!sessionState.getState().session?.isDemo || language === currentLanguage()) {
        return chooseLanguage(language);
    }
    startUpState.setState({phase: 'opening'});
    await chooseLanguage(language);
    await endSession();
    await startUp();
}
