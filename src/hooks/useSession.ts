import {useRef} from 'react';
import {useStore} from 'zustand';
import type {Entity} from '../entities/core/entity';
import {mayWrite} from '../entities/core/permissions';
import {type Session, sessionState} from '../services/session';

export function useOptionalSession(): Session | null {
    return useStore(sessionState, state => state.session);
}

/** For screens behind sign-in. While they unmount after signing out, they still see the user who left. */
export function useSession(): Session {
    const session = useOptionalSession();
    const last = useRef(session);
    last.current = session ?? last.current;
    return last.current as Session;
}

export function useMayWrite(entity: Entity): boolean {
    return mayWrite(entity, useSession().user.role);
}
