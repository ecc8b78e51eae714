import type {Random} from '../src/lib/random';
import type {Device} from '../testing/sync/devices';
import type {ServerProcess} from '../testing/sync/serverProcess';

export interface World {
    server: ServerProcess;
    random: Random;
    /** It changes roles and otherwise only syncs, so it holds a clean copy of everything. */
    admin: Device;
    devices: Device[];
    agents: Device[];
    /**
     * Every saved edit, with the device that made it. An edit appends its mark to the record's text, so a copy's
     * text lists the edits that it has seen.
     */
    edits: Map<string, Device>;
    /** Edits that a user gave up or replaced on the conflict screen. */
    waived: Set<string>;
    backup: string | null;
    faults: string[];
    tally: Record<string, number>;
}

export const marksIn = (value: unknown): string[] => JSON.stringify(value ?? null).match(/#\d+\b/g) ?? [];
