import type {Values} from '../src/entities/core/edits';
import type {Entity} from '../src/entities/core/entity';
import type {Random} from '../src/lib/random';
import type {Device} from '../testing/sync/devices';
import type {ServerProcess} from '../testing/sync/serverProcess';

/** One record as one save changed it. */
export interface Edit {
    device: Device;
    entity: Entity;
    recordId: string;
    fields: string[];
    /** Most edits add their mark to a text, so a copy's text lists the edits that it has seen. */
    mark?: string;
    /** What a decision decided on. */
    content?: Values;
    /** It only added its mark to one field. */
    isPlain: boolean;
    /** How many restores came before it. */
    epoch: number;
}

export interface World {
    server: ServerProcess;
    random: Random;
    /** It syncs before each restore, so it holds a copy of everything. */
    admin: Device;
    devices: Device[];
    agents: Device[];
    /** The one device that runs an older app, until it is updated. */
    older: {device: Device; update(): Promise<void>} | null;
    /** In the order in which they were really made. */
    edits: Edit[];
    /** Marks that a user gave up on the conflict screen. */
    waived: Set<string>;
    backup: string | null;
    restores: number;
    faults: string[];
    tally: Record<string, number>;
}

/** What the older app does not know. */
export const LACKING = {types: ['cultivar'], fields: ['internalNotes', 'yearlyKg']};

export const MARKS = /#\d+\b/g;
export const marksIn = (value: unknown): string[] => JSON.stringify(value ?? null).match(MARKS) ?? [];

export function count({tally}: World, what: string): void {
    tally[what] = (tally[what] ?? 0) + 1;
}
