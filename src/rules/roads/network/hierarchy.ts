// A customisable contraction hierarchy (Dibbelt, Strasser and Wagner). Junctions are taken out in the pack's order, and
// each leaves shortcuts between its remaining neighbours. Any quickest way then climbs in rank, and descends.
import {asPart, type Steps} from '../../../lib/steps';

/** The roads of a network. Junctions are numbered in the order of their ranks. */
export interface Roads {
    junctions: number;
    from: Int32Array;
    to: Int32Array;
    /** Infinite where it cannot be driven that way. */
    minutesThere: Float32Array;
    minutesBack: Float32Array;
}

/** The arcs as driven one way: up from the lower junction, or down to it. */
export interface Direction {
    minutes: Float32Array;
    /** The junction that a shortcut goes by or, for a road, −1 minus its number. */
    via: Int32Array;
}

/** Junction `j` has the arcs from `first[j]` up to `first[j + 1]`, each to a higher `head`, in the order of those. */
interface Arcs {
    first: Int32Array;
    head: Int32Array;
    /** Each junction's lowest head, or −1. Following these passes every junction that can be climbed to. */
    parent: Int32Array;
}

export interface Hierarchy extends Arcs {
    up: Direction;
    down: Direction;
}

const WORK_PER_STEP = 30_000;
const FEWEST_TO_PRUNE = 6;
const WITNESSES = 4;

/** Does some work for each number below `count`, and pauses by the effort that the work reports. */
export function* forEachOf(count: number, work: (at: number) => number): Steps<void> {
    for (let at = 0; at < count; yield at / count) {
        for (let effort = 0; at < count && effort < WORK_PER_STEP; at++) {
            effort += work(at) + 3;
        }
    }
}

/** Every pair of junctions that may need a shortcut, whatever the speeds. */
function* layArcs({junctions, from, to}: Roads): Steps<Arcs> {
    const [lastRoad, roadBefore] = [new Int32Array(junctions).fill(-1), new Int32Array(from.length)];
    yield* forEachOf(from.length, road => {
        const lower = from[road] < to[road] ? from[road] : to[road];
        roadBefore[road] = lastRoad[lower];
        lastRoad[lower] = road;
        return 0;
    });

    const [parent, lastChild, childBefore, seenBy] = [0, 1, 2, 3].map(() => new Int32Array(junctions).fill(-1));
    const first = new Int32Array(junctions + 1);
    let heads = new Int32Array(junctions * 6);
    yield* forEachOf(junctions, junction => {
        const start = first[junction];
        if (start + junctions > heads.length) {
            const full = heads;
            (heads = new Int32Array(Math.ceil(full.length * 1.5))).set(full);
        }
        const head = heads;
        let end = start;
        let isSorted = true;
        for (let child = lastChild[junction]; child >= 0; child = childBefore[child]) {
            const isFirst = end === start;
            for (let arc = first[child] + 1, last = first[child + 1]; arc < last; arc++) {
                const other = head[arc];
                if (seenBy[other] !== junction) {
                    seenBy[other] = junction;
                    head[end++] = other;
                    isSorted = isFirst;
                }
            }
        }
        for (let road = lastRoad[junction]; road >= 0; road = roadBefore[road]) {
            const other = from[road] + to[road] - junction;
            if (seenBy[other] !== junction) {
                seenBy[other] = junction;
                isSorted &&= end === start || head[end - 1] < other;
                head[end++] = other;
            }
        }
        if (!isSorted) {
            head.subarray(start, end).sort();
        }
        if (end > start) {
            parent[junction] = head[start];
            childBefore[junction] = lastChild[head[start]];
            lastChild[head[start]] = junction;
        }
        first[junction + 1] = end;
        return end - start;
    });
    return {first, head: heads, parent};
}

export function arcBetween({first, head}: Arcs, lower: number, higher: number): number {
    return head.indexOf(higher, first[lower]);
}

/** Drops a junction's arcs that are no quicker than going by one of its nearest neighbours, so they leave no shortcuts. */
function prune({first, head, up: {minutes: up}, down: {minutes: down}}: Hierarchy, start: number, end: number): void {
    for (let round = 0, tried = -1; round < WITNESSES; round++) {
        let witness = -1;
        let least = Infinity;
        for (let arc = start; arc < end; arc++) {
            const minutes = up[arc];
            if (minutes < least && minutes > tried) {
                least = minutes;
                witness = arc;
            }
        }
        if (witness < 0) {
            return;
        }
        tried = least;
        const near = head[witness];
        const back = down[witness];
        for (let arc = start, previous = witness, onward = first[near] - 1; arc < end; arc++) {
            if (arc === witness || (up[arc] === Infinity && down[arc] === Infinity)) {
                continue;
            }
            let link = arc < witness ? first[head[arc]] + witness - arc - 1 : onward + arc - previous;
            for (const wanted = arc < witness ? near : head[arc]; head[link] !== wanted; ) {
                link++;
            }
            if (arc > witness) {
                onward = link;
                previous = arc;
            }
            if (least + (arc < witness ? down : up)[link] <= up[arc]) {
                up[arc] = Infinity;
            }
            if (back + (arc < witness ? up : down)[link] <= down[arc]) {
                down[arc] = Infinity;
            }
        }
    }
}

/** Gives each pair of the junction's neighbours the way through it, where that is quicker than what they have. */
function bypass(
    {first, head, up: {minutes: up, via: upVia}, down: {minutes: down, via: downVia}}: Hierarchy,
    junction: number,
    arcs: number[],
): void {
    for (let at = 0; at < arcs.length - 1; at++) {
        let previous = arcs[at];
        const inward = down[previous];
        const outward = up[previous];
        let link = first[head[previous]] - 1;
        for (let next = at + 1; next < arcs.length; next++) {
            const arc = arcs[next];
            // The lower neighbour has all of this junction's higher heads, so its arc is at least as many further on.
            link += arc - previous;
            previous = arc;
            for (const wanted = head[arc]; head[link] !== wanted; ) {
                link++;
            }
            if (inward + up[arc] < up[link]) {
                up[link] = inward + up[arc];
                upVia[link] = junction;
            }
            if (outward + down[arc] < down[link]) {
                down[link] = outward + down[arc];
                downVia[link] = junction;
            }
        }
    }
}

export function* buildHierarchy(roads: Roads): Steps<Hierarchy> {
    const {junctions, from, to, minutesThere, minutesBack} = roads;
    const arcs = yield* asPart(layArcs(roads), 0, 0);
    const {first} = arcs;
    const [up, down] = [0, 1].map(() => ({
        minutes: new Float32Array(first[junctions]).fill(Infinity),
        via: new Int32Array(first[junctions]),
    }));
    const hierarchy = {...arcs, up, down};

    const offer = ({minutes, via}: Direction, arc: number, road: number, offered: number) => {
        if (offered < minutes[arc]) {
            minutes[arc] = offered;
            via[arc] = -1 - road;
        }
    };
    const laying = forEachOf(from.length, road => {
        const climbs = from[road] < to[road];
        const arc = climbs ? arcBetween(arcs, from[road], to[road]) : arcBetween(arcs, to[road], from[road]);
        offer(climbs ? up : down, arc, road, minutesThere[road]);
        offer(climbs ? down : up, arc, road, minutesBack[road]);
        return 3;
    });
    yield* asPart(laying, 0, 0.2);

    const [upMinutes, downMinutes] = [up.minutes, down.minutes];
    const contracting = forEachOf(junctions, junction => {
        const start = first[junction];
        const end = first[junction + 1];
        if (end - start < 2) {
            return 0;
        }
        if (end - start >= FEWEST_TO_PRUNE) {
            prune(hierarchy, start, end);
        }
        const open: number[] = [];
        for (let arc = start; arc < end; arc++) {
            if (upMinutes[arc] < Infinity || downMinutes[arc] < Infinity) {
                open.push(arc);
            }
        }
        bypass(hierarchy, junction, open);
        return (end - start) * WITNESSES + (open.length * open.length) / 2;
    });
    yield* asPart(contracting, 0.2, 1);
    return hierarchy;
}

/** For each junction, a number that it shares with those that it can both reach and be reached from. */
export function* componentsOf({
    first,
    head,
    parent,
    up: {minutes: up},
    down: {minutes: down},
}: Hierarchy): Steps<Int32Array> {
    const components = new Int32Array(parent.length);
    yield* forEachOf(parent.length, done => {
        const junction = parent.length - 1 - done;
        const start = first[junction];
        const end = first[junction + 1];
        for (let out = start; out < end; out++) {
            for (let back = start; back < end && up[out] < Infinity; back++) {
                if (down[back] < Infinity && components[head[back]] === components[head[out]]) {
                    components[junction] = components[head[out]];
                    return back - start;
                }
            }
        }
        components[junction] = junction;
        return end - start;
    });
    return components;
}
