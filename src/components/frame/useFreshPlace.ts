import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import type {Place} from '../../navigation/context';
import {today} from '../../services/clock';
import {refreshReads} from '../useRead';

const CHECK_DAY_EVERY_MS = 60_000;

/** Draws and reads the screen again, keeping its state, when the user comes back to the app or a new day begins. */
export function useFreshPlace(place: Place): Place {
    const [moment, setMoment] = useState({});
    useEffect(() => {
        if (!place.isFocused) {
            return;
        }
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
    }, [place.isFocused, moment]);
    return useMemo(() => ({...place, moment}), [place, moment]);
}
