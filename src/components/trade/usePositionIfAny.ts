import {useEffect, useState} from 'react';
import {locate} from '../../device/location';
import type {Position} from '../../entities/core/fields';

/** Asks for a fix while a new record is being typed. Saving never waits for it. */
export function usePositionIfAny(isWanted: boolean): Position | null {
    const [position, setPosition] = useState<Position | null>(null);
    useEffect(() => {
        if (isWanted) {
            void locate().then(fix => setPosition(fix.position));
        }
    }, [isWanted]);
    return position;
}

export function formatPosition(position: Position | null): string | null {
    return position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
}
