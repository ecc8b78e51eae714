import {useEffect, useEffectEvent, useState} from 'react';
import {type Fix, watchLocation} from '../../device/location';
import {t} from '../../locales';
import type {LatLng} from '../../rules/geo';
import {notify} from '../overlays/feedback';

/** Follows the device from a tap until the next, so that no map asks for the location, or drains the battery, unbidden. */
export function useWhereIAm(onFirstFix: (place: LatLng) => void) {
    const [isOn, setOn] = useState(false);
    const [here, setHere] = useState<LatLng | null>(null);

    const take = useEffectEvent((fix: Fix) => {
        if (fix.position) {
            setHere(fix.position);
            return here ?? onFirstFix(fix.position);
        }
        if (!here) {
            setOn(false);
            notify(t(`map.position.${fix.failure}Hint`));
        }
    });
    useEffect(() => (isOn ? watchLocation(take) : undefined), [isOn]);

    function toggle() {
        setHere(null);
        setOn(!isOn);
    }

    return {isOn, here, toggle};
}
