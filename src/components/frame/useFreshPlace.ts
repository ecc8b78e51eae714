import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {AppState} from 'react-native';
import type {Place, ShownPlace} from '../../navigation/context';
import {today} from '../../services/clock';
import {catchUpReads, readsGeneration, refreshReads} from '../useRead';

const CHECK_DAY_EVERY_MS = 60_000;

/**
 * Draws and reads the screen again, keeping its state, when the user comes back to the app, a new day begins, or the
 * screen returns to the front and something has changed meanwhile.
 */
export function useFreshPlace(place: Place, isFocused: boolean): ShownPlace {
    const [moment, setMoment] = useState({});
    const inFront = useRef(isFocused);
    const leftAt = useRef<string>(null);

    useLayoutEffect(() => {
        const now = `${today()} ${readsGeneration()}`;
        inFront.current = isFocused;
        if (isFocused && leftAt.current && leftAt.current !== now) {
            setMoment({});
        }
        leftAt.current = isFocused ? null : now;
    }, [isFocused]);

    useEffect(() => {
        if (!isFocused) {
            return;
        }
        void catchUpReads();
        const day = today();
        const renew = () => {
            setMoment({});
            void refreshReads();
        };
        const timer = setInterval(() => today() !== day && renew(), CHECK_DAY_EVERY_MS);
        const returning = AppState.addEventListener('change', state => state === 'active' && renew());
        return () => {
            clearInterval(timer);
            returning.remove();
        };
    }, [isFocused, moment]);

    return useMemo(() => ({...place, moment, isInFront: () => inFront.current}), [place, moment]);
}
