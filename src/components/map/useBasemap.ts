import {useEffect, useState} from 'react';
import {useRead} from '../../hooks/useRead';
import {takingTurns} from '../../lib/steps';
import type {Camera, Size} from '../../rules/geo/projection';
import type {Basemap} from '../../rules/roads/basemap';
import {roadsVersion} from '../../services/roads/pack';
import {report} from '../overlays/feedback';
import type {Viewport} from './layout';

/** The road pack's drawing for a view. Until a new one is ready the last stays, with the view that it was drawn for. */
export function useBasemap(camera: Camera, size: Size, isWanted: boolean): (Basemap & Viewport) | null {
    const {data} = useRead(roadsVersion);
    const version = isWanted && data;
    const [drawn, setDrawn] = useState<(Basemap & Viewport) | null>(null);
    useEffect(() => {
        let isOutdated = false;
        const rest = takingTurns();
        const pause = (share: number) => (isOutdated ? Promise.reject() : rest(share));
        if (version) {
            import('../../services/roads/basemap')
                .then(({basemapFor}) => basemapFor(camera, size, pause))
                .then(
                    basemap => isOutdated || setDrawn(basemap && {...basemap, camera, size}),
                    error => isOutdated || report(error),
                );
        }
        return () => void (isOutdated = true);
    }, [camera, size, version]);
    return version ? drawn : null;
}
