import {feedbackState, report} from './components/overlays/feedback';
import {followStore, refreshReads} from './hooks/useRead';
import {currentLanguage, languageState} from './locales/language';
import {allAreas, registerAreas} from './navigation/area';
import {showRoot, startNavigation} from './navigation/navigator';
import * as areas from './screens/areas';
import {startUp, startUpState} from './services/accounts/startUp';
import {type Session, sessionState} from './services/session';

let shown: string | undefined;
let leaveSession: (() => void) | undefined;

const identityOf = (session: Session | null) =>
    session && `${session.store.name} ${session.user.id} ${session.user.role}`;

function showCurrentRoot(): void {
    const {session} = sessionState.getState();
    const root = startUpState.getState().phase !== 'ready' ? 'starting' : session ? 'tabs' : 'welcome';
    const next = `${root} ${identityOf(session)} ${currentLanguage()}`;
    if (next !== shown) {
        shown = next;
        showRoot(root);
    }
}

function enterSession(session: Session): () => void {
    const stopFollowing = followStore(session.store);
    const started = allAreas().map(area => area.onSession?.(session).catch(report));
    return () => {
        stopFollowing();
        started.forEach(async stop => (await stop)?.());
    };
}

/** The entry of both the phone app and the notebook app. */
export function startApp(): void {
    registerAreas(Object.values(areas));
    sessionState.subscribe(({session}, previous) => {
        if (identityOf(session) !== identityOf(previous.session)) {
            leaveSession?.();
            // The next user must not be offered the last one's Undo.
            feedbackState.setState(({notice}) => ({notice: notice?.action ? null : notice}));
            leaveSession = session ? enterSession(session) : undefined;
            showCurrentRoot();
        } else {
            // The session takes up new settings a moment after they are stored, and reads depend on them.
            void refreshReads();
        }
    });
    startUpState.subscribe(showCurrentRoot);
    languageState.subscribe(showCurrentRoot);
    startNavigation(() => {
        shown = undefined;
        showCurrentRoot();
        if (startUpState.getState().phase !== 'ready') {
            void startUp();
        }
    });
}
