import {union} from 'polyclip-ts';
import {sumOf} from '../../lib/lists';
import {areaHaOf, type Boundary} from '../../rules/geo';
import {crossingsOf} from '../../rules/geo/crossings';
import {distanceKm} from '../../rules/geo/distance';
import {type Ring, tidyRing, toLatLng} from '../../rules/geo/shapes';
import {faultOf} from '../../rules/geo/validity';

const SLIVER = {ha: 0.01, share: 0.001};
const MOST_SLIPS = 5;
/** A last point this near the first was meant to be the first. */
const CLOSING_SLIP_KM = 0.002;

const haOf = (ring: Ring) => areaHaOf([[ring]]);

function mainLoopOf(drawn: Ring): Ring {
    const ring =
        distanceKm(toLatLng(drawn[0]), toLatLng(drawn[drawn.length - 1])) < CLOSING_SLIP_KM
            ? drawn.slice(0, -1)
            : drawn;
    const [main = ring, ...rest] = union([ring])
        .flat()
        .map(tidyRing)
        .sort((a, b) => haOf(b) - haOf(a));

    const changeHa = Math.max(sumOf(rest, haOf), Math.abs(haOf(ring) - haOf(main)));
    return changeHa <= Math.min(SLIVER.ha, SLIVER.share * haOf(main)) ? main : ring;
}

/** A boundary without the tiny loops that an overshot corner makes, or null if it crosses itself by more than that. */
export function withoutSlivers(boundary: Boundary): Boundary | null {
    if (crossingsOf(boundary).length > MOST_SLIPS) {
        return null;
    }
    const mended = boundary.map(part => part.map(ring => (crossingsOf([[ring]]).length > 0 ? mainLoopOf(ring) : ring)));
    return faultOf(mended) ? null : mended;
}
