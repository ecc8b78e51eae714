// A customisable contraction hierarchy (Dibbelt, Strasser and Wagner). Junctions are taken out in the pack's order, and
// each leaves shortcuts between its remaining neighbours. Any quickest way then climbs in rank, and descends.
import type {Steps} from '../../../lib/steps';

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
    /** The memory that all of the above lie in. */
    bytes: Uint8Array;
}

/** Raise it when the same roads, speeds and closures come to give other bytes, since devices keep those. */
export const HIERARCHY_FORMAT = 1;

const WORK_PER_STEP = 30_000;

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

/** Decodes and copies nothing. */
export function hierarchyIn(bytes: Uint8Array, junctions: number): Hierarchy {
    const [whole, real] = [new Int32Array(bytes.buffer), new Float32Array(bytes.buffer)];
    let at = 0;
    const next = <Column extends Int32Array | Float32Array>(words: Column, length: number) =>
        words.subarray(at, (at += length)) as Column;
    const [first, parent] = [next(whole, junctions + 1), next(whole, junctions)];
    const count = first[junctions];
    const head = next(whole, count);
    const [up, down] = [0, 1].map(() => ({minutes: next(real, count), via: next(whole, count)}));
    return {first, parent, head, up, down, bytes};
}

/** Its arcs have no minutes until `timeArcs` gives them. */
export function* layHierarchy(roads: Roads): Steps<Hierarchy> {
    const {first, parent, head} = yield* layArcs(roads);
    const count = first[roads.junctions];
    const words = new Int32Array(first.length + parent.length + count * 5);
    words.set(first);
    const hierarchy = hierarchyIn(new Uint8Array(words.buffer), roads.junctions);
    hierarchy.parent.set(parent);
    hierarchy.head.set(head.subarray(0, count));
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
