import type {Ramp} from './access';
import type {Direction, Hierarchy} from './hierarchy';

/** The quickest ways between a place and each junction above it, in one direction. The lists run from the top junction down. */
export interface Climb {
    junctions: number[];
    minutes: number[];
    /** The arc by which each junction is reached, and the position of that arc's lower end; −1 at a ramp. */
    arcs: number[];
    below: number[];
    ramps: Ramp[];
}

/** Gives a function that climbs from a place's ramps. The junctions above are one chain, taken in order, so it needs no queue. */
export function createClimber({first, head, parent}: Hierarchy) {
    const positions = new Int32Array(parent.length);

    return (ramps: Ramp[], {minutes: arcMinutes}: Direction): Climb => {
        const junctions: number[] = [];
        for (let junction = Math.min(...ramps.map(ramp => ramp.junction)); junction >= 0; junction = parent[junction]) {
            junctions.push(junction);
        }
        junctions.reverse().forEach((junction, at) => (positions[junction] = at));
        const [minutes, arcs, below] = [Infinity, -1, -1].map(initial => junctions.map(() => initial));
        ramps.forEach(ramp => (minutes[positions[ramp.junction]] = ramp.minutes));
        for (let at = junctions.length - 1; at > 0; at--) {
            const sofar = minutes[at];
            for (
                let arc = first[junctions[at]], end = sofar < Infinity ? first[junctions[at] + 1] : 0;
                arc < end;
                arc++
            ) {
                const total = sofar + arcMinutes[arc];
                const above = positions[head[arc]];
                if (total < minutes[above]) {
                    minutes[above] = total;
                    arcs[above] = arc;
                    below[above] = at;
                }
            }
        }
        return {junctions, minutes, arcs, below, ramps};
    };
}

/** The position, in both climbs, of the top of the quickest way; −1 if there is no way. */
export function summitOf({junctions, minutes}: Climb, {junctions: others, minutes: onward}: Climb): number {
    let summit = -1;
    for (let at = 0, least = Infinity; at < junctions.length && junctions[at] === others[at]; at++) {
        if (minutes[at] + onward[at] < least) {
            least = minutes[at] + onward[at];
            summit = at;
        }
    }
    return summit;
}

/** Goes down a climb from a position to its ramp, which it returns. */
export function descend(
    {junctions, arcs, below, ramps}: Climb,
    from: number,
    visit: (arc: number, lower: number) => void,
): Ramp {
    let at = from;
    for (; arcs[at] >= 0; at = below[at]) {
        visit(arcs[at], junctions[below[at]]);
    }
    return ramps[0].junction === junctions[at] ? ramps[0] : ramps[1];
}
