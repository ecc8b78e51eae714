import {createStore} from 'zustand/vanilla';
import {Organization} from '../../entities/Organization';
import {User} from '../../entities/User';
import {setRegion} from '../../locales/format';
import {forbid} from '../../rules/refusal';
import type {Actor} from '../../rules/roles';
import {unscopedReader} from '../database/reader';
import type {Store} from '../database/store';

export interface Session {
    store: Store;
    actor: Actor;
    user: User;
    organization: Organization;
    isDemo: boolean;
}

export const sessionState = createStore<{session: Session | null}>(() => ({session: null}));

let stopFollowing: (() => void) | undefined;

export function currentSession(): Session {
    return sessionState.getState().session ?? forbid('errors.signedOut');
}

async function loadSession(store: Store, userId: string, isDemo: boolean): Promise<Session> {
    const reader = unscopedReader(store);
    const user = await reader.require(User, userId);
    const organization = await reader.require(Organization, user.orgId);
    return {store, user, organization, isDemo, actor: {userId, orgId: user.orgId, role: user.role}};
}

function publish(session: Session): void {
    setRegion(session.organization);
    sessionState.setState({session});
}

/** An agent reads a few hundred customers, so her queries start from those however large the organisation is. */
export const isAgent = () => currentSession().actor.role === 'agent';

/** Makes a user of this store the current one, and keeps their role and the organisation's settings fresh. */
export async function beginSession(store: Store, userId: string, isDemo = false): Promise<Session> {
    const session = await loadSession(store, userId, isDemo);
    stopFollowing?.();
    stopFollowing = store.onChange(async tables => {
        if (tables.has(User.name) || tables.has(Organization.name)) {
            // Signing out may close the store under this read.
            const fresh = await loadSession(store, userId, isDemo).catch(() => null);
            const current = sessionState.getState().session;
            if (fresh && current?.store === store && current.user.id === userId) {
                publish(fresh);
            }
        }
    });
    publish(session);
    return session;
}

export async function endSession(): Promise<void> {
    const {session} = sessionState.getState();
    stopFollowing?.();
    sessionState.setState({session: null});
    await session?.store.close();
}
