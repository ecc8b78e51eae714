/* eslint-disable no-bitwise -- a hash table */
import {refuse} from '../../refusal';
import {UNITS_PER_DEGREE} from '../roadMap';

/** They take 0.8 GB. */
const MOST_NODES = 2 ** 25;

/** The nodes that are kept, by OpenStreetMap id, in 24 bytes each. A `Map` takes several times that, and stops at 16 million. */
export class NodeTable {
    x = new Int32Array(1024);
    y = new Int32Array(1024);
    private ids = new Float64Array(1024);
    /** Each holds a node's index plus one, or zero. */
    private slots = new Int32Array(2048);
    private count = 0;

    private slotOf(id: number): number {
        const {slots, ids} = this;
        // A way's nodes mostly have ids in a row, which this keeps close together in memory.
        let slot = ((Math.imul(id / 16, 0x9e3779b1) >>> Math.clz32(slots.length - 1)) + (id & 15)) & (slots.length - 1);
        while (slots[slot] !== 0 && ids[slots[slot] - 1] !== id) {
            slot = (slot + 17) & (slots.length - 1);
        }
        return slot;
    }

    private grow(): void {
        const size = this.count < MOST_NODES ? this.count * 2 : refuse('roads.errors.tooMuch');
        const {x, y, ids} = this;
        (this.x = new Int32Array(size)).set(x);
        (this.y = new Int32Array(size)).set(y);
        (this.ids = new Float64Array(size)).set(ids);
        this.slots = new Int32Array(size * 2);
        ids.forEach((id, index) => (this.slots[this.slotOf(id)] = index + 1));
    }

    add(id: number, lat: number, lng: number): void {
        if (this.count === this.ids.length) {
            this.grow();
        }
        this.x[this.count] = Math.round(lng * UNITS_PER_DEGREE);
        this.y[this.count] = Math.round(lat * UNITS_PER_DEGREE);
        this.ids[this.count] = id;
        this.slots[this.slotOf(id)] = ++this.count;
    }

    /** −1 for a node that was not kept. */
    indexOf = (id: number): number => this.slots[this.slotOf(id)] - 1;
}
