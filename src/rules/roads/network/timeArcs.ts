import {asPart, type Steps} from '../../../lib/steps';
import {forEachOf, type Hierarchy, type Roads} from './hierarchy';

const FEWEST_TO_THIN = 8;

/**
 * Gives a function that offers the way through a junction to each pair of its neighbours, from the arc `start` on.
 * Opening a network is mostly spent here.
 */
function createBypasser(hierarchy: Hierarchy) {
    const [arcList, offsetList]: number[][] = [[], []];

    return (junction: number, start: number): void => {
        // An interpreter reaches its own variables sooner than a closure's.
        const {first, head} = hierarchy;
        const {minutes: up, via: upVia} = hierarchy.up;
        const {minutes: down, via: downVia} = hierarchy.down;
        const arcs = arcList;
        // How far from the end of the last neighbour's arcs each of the higher neighbours stands.
        const fromEnd = offsetList;
        let count = 0;
        for (let arc = start, end = first[junction + 1]; arc < end; arc++) {
            arcs[count] = arc;
            fromEnd[count++] = end - arc;
        }
        for (let at = 0, nearest = Infinity; at < count - 1; at++) {
            const own = arcs[at];
            const inward = down[own];
            const outward = up[own];
            const begin = first[head[own]];
            const end = first[head[own] + 1];
            // A neighbour has all the higher heads of the one before. If it has no others, they stand where they stood.
            if (end - begin >= fromEnd[at]) {
                for (let next = at + 1, link = begin; next < count; next++, link++) {
                    for (const wanted = head[arcs[next]]; head[link] !== wanted; ) {
                        link++;
                    }
                    fromEnd[next] = end - link;
                }
            }
            for (let next = at + 1; next < count; next++) {
                const arc = arcs[next];
                const link = end - fromEnd[next];
                const there = inward + up[arc];
                const back = outward + down[arc];
                if (there < up[link]) {
                    up[link] = there;
                    upVia[link] = junction;
                }
                if (back < down[link]) {
                    down[link] = back;
                    downVia[link] = junction;
                }
            }
            // Those that are as quickly reached by a near neighbour get their shortcuts when that one is bypassed.
            if (outward < nearest && count - at > FEWEST_TO_THIN) {
                nearest = outward;
                let kept = at + 1;
                for (let next = kept; next < count; next++) {
                    const arc = arcs[next];
                    const link = end - fromEnd[next];
                    if (up[arc] < outward + up[link] || down[arc] < inward + down[link]) {
                        arcs[kept] = arc;
                        fromEnd[kept++] = end - link;
                    }
                }
                count = kept;
            }
        }
    };
}

/** Times the cleared arcs of the stale junctions. Every junction above a stale one must be stale too. */
function* timeStale(hierarchy: Hierarchy, roads: Roads, isStale: Uint8Array): Steps<void> {
    const {junctions, from, to, minutesThere, minutesBack} = roads;
    const {first, head, up, down} = hierarchy;
    const laying = forEachOf(from.length, road => {
        const climbs = from[road] < to[road];
        const lower = climbs ? from[road] : to[road];
        if (!isStale[lower]) {
            return 0;
        }
        const arc = head.indexOf(climbs ? to[road] : from[road], first[lower]);
        const there = climbs ? up : down;
        const back = climbs ? down : up;
        if (minutesThere[road] < there.minutes[arc]) {
            there.minutes[arc] = minutesThere[road];
            there.via[arc] = -1 - road;
        }
        if (minutesBack[road] < back.minutes[arc]) {
            back.minutes[arc] = minutesBack[road];
            back.via[arc] = -1 - road;
        }
        return 3;
    });
    yield* asPart(laying, 0, 0.2);

    const bypass = createBypasser(hierarchy);
    const contracting = forEachOf(junctions, junction => {
        const end = first[junction + 1];
        let start = first[junction];
        if (end - start < 2 || !isStale[head[end - 2]]) {
            return 0;
        }
        while (!isStale[head[start]]) {
            start++;
        }
        bypass(junction, start);
        return ((end - start) * (end - start + 8)) / 2;
    });
    yield* asPart(contracting, 0.2, 1);
}

/** Gives each arc the quickest way between its ends over lower junctions. */
export function* timeArcs(hierarchy: Hierarchy, roads: Roads): Steps<void> {
    hierarchy.up.minutes.fill(Infinity);
    hierarchy.down.minutes.fill(Infinity);
    yield* timeStale(hierarchy, roads, new Uint8Array(roads.junctions).fill(1));
}

/** After some roads' minutes have changed. Only the junctions above a road can have arcs that go by it. */
export function* retimeArcs(hierarchy: Hierarchy, roads: Roads, changed: number[]): Steps<void> {
    const {first, parent, up, down} = hierarchy;
    const isStale = new Uint8Array(roads.junctions);
    for (const road of changed) {
        let junction = Math.min(roads.from[road], roads.to[road]);
        for (; junction >= 0 && !isStale[junction]; junction = parent[junction]) {
            isStale[junction] = 1;
            up.minutes.fill(Infinity, first[junction], first[junction + 1]);
            down.minutes.fill(Infinity, first[junction], first[junction + 1]);
        }
    }
    yield* timeStale(hierarchy, roads, isStale);
}
