import {useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {AppState} from 'react-native';
import type {Place, ShownPlace} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {catchUpReads, FRESH_MS, readsGeneration, refreshReads} from '../../hooks/useRead';

const CHECK_DAY_EVERY_MS = 60_000;

const thisMoment = () => ({time: Date.now(), day: today()});

/**
 * Draws and reads the screen again, keeping its state, when the user comes back to the app, a new day begins, or the
 * screen returns to the front after a change or a while. What is late or missed depends on the clock alone.
 */
export function useFreshPlace(place: Place, isFocused: boolean): ShownPlace {
    const [moment, setMoment] = useState(thisMoment);
    const inFront = useRef(isFocused);
    const leftAt = useRef<number>(null);
    const dueExit = useRef<() => void>(null);

    const onReturn = useEffectEvent(() => {
        if (moment.day !== today()) {
            void refreshReads();
        }
        if (leftAt.current !== readsGeneration() || Date.now() - moment.time > FRESH_MS) {
            setMoment(thisMoment());
        }
    });

    useLayoutEffect(() => {
        inFront.current = isFocused;
        if (isFocused && leftAt.current !== null) {
            onReturn();
        }
        leftAt.current = isFocused ? null : readsGeneration();
    }, [isFocused]);

    useEffect(() => {
        if (!isFocused) {
            return;
        }
        dueExit.current?.();
        dueExit.current = null;
        void catchUpReads();
        const renew = () => {
            setMoment(thisMoment());
            void refreshReads();
        };
        const timer = setInterval(() => today() !== moment.day && renew(), CHECK_DAY_EVERY_MS);
        const returning = AppState.addEventListener('change', state => state === 'active' && renew());
        return () => {
            clearInterval(timer);
            returning.remove();
        };
    }, [isFocused, moment]);

    return useMemo(() => {
        // Navigators close whichever screen is on top, so one whose work ends behind another leaves on its return.
        const leave = (exit: () => void) => void (inFront.current ? exit() : (dueExit.current = exit));
        return {
            ...place,
            moment,
            isInFront: () => inFront.current,
            back: () => leave(place.back),
            replace: (...next) => leave(() => place.replace(...next)),
        };
    }, [place, moment]);
}
