import {entityNamed} from '../../src/entities/registry';
import {MAX_PUSH_CHANGES, type PushReply} from '../../src/entities/sync/protocol';
import type {Context} from '../context';
import {type Call, push} from './push';
import {inTurn} from './turn';

interface Waiting extends Call {
    /** What it touches, or null if it must run alone. */
    footprint: unknown[] | null;
    resolve(reply: PushReply): void;
    reject(error: unknown): void;
}

/** An agent's work bears only on herself, her customers and the keys that it sets. */
function footprintOf({caller, request}: Call): unknown[] | null {
    const touched: unknown[] = [caller.userId];
    for (const {type, record, was} of request.changes) {
        const entity = entityNamed(type);
        if (caller.role !== 'agent' || !entity || entity.scope === 'organization' || was === undefined) {
            return null;
        }
        const newKeys = entity.lookedUpBy?.filter(field => !was || field in was) ?? [];
        touched.push(...['id', 'customerId', ...newKeys].map(field => record?.[field]));
    }
    return caller.role === 'agent' ? touched.filter(Boolean) : null;
}

/** Takes from the head of the line as many pushes as have nothing to do with each other. */
function nextGroup(line: Waiting[]): Waiting[] {
    const touched = new Set<unknown>();
    let changes = 0;
    const end = line.findIndex(({footprint, request}) => {
        const clashes = !footprint || footprint.some(key => touched.has(key));
        footprint?.forEach(key => touched.add(key));
        return clashes || (changes += request.changes.length) > MAX_PUSH_CHANGES;
    });
    return line.splice(0, end < 0 ? line.length : end || 1);
}

/**
 * Pushes wait for their organisation here, where they hold no connection, and those that can share a commit do.
 * Nothing is acknowledged before it has committed.
 */
export function pushQueue(context: Context): (call: Call) => Promise<PushReply> {
    const lines = new Map<string, Waiting[]>();

    async function commit(orgId: string, group: Waiting[]): Promise<void> {
        try {
            const replies = await inTurn(context.db, orgId, async turn => {
                const running = group.map(call => push(context, turn, call));
                await Promise.allSettled(running);
                return Promise.all(running);
            });
            group.forEach(({resolve}, index) => resolve(replies[index]));
        } catch (error) {
            for (const call of group) {
                await (group.length > 1 ? commit(orgId, [call]) : call.reject(error));
            }
        }
    }

    async function serve(orgId: string, line: Waiting[]): Promise<void> {
        lines.set(orgId, line);
        while (line.length > 0) {
            await commit(orgId, nextGroup(line));
        }
        lines.delete(orgId);
    }

    return call =>
        new Promise((resolve, reject) => {
            const waiting = {...call, footprint: footprintOf(call), resolve, reject};
            if (!lines.get(call.caller.orgId)?.push(waiting)) {
                void serve(call.caller.orgId, [waiting]);
            }
        });
}
