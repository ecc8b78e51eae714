import {setTimeout as sleep} from 'node:timers/promises';
import type {PushedChange, PushReply} from '../../src/entities/sync/protocol';
import type {Call} from './push';
import {assertReplyFits} from './results';

/** Each may move a customer's whole history, under the organisation's lock. */
export const HANDOVERS_PER_SLICE = 5;
/** SQLite works on the server's one thread, so without a pause no other call would even be read. */
const PAUSE_MS = 2;

const handsOver = ({was}: PushedChange) => !!(was?.ownerId ?? was?.agentId);

/** Cuts only where a device might have: never within a unit, nor between changes to one record. */
export function slicesOf(changes: PushedChange[]): PushedChange[][] {
    const tiesOf = ({record, unit, was}: PushedChange) => [record?.id, unit, was === undefined].filter(Boolean);
    const lastWith = new Map(changes.flatMap((change, at) => tiesOf(change).map(tie => [tie, at] as const)));
    const slices: PushedChange[][] = [[]];
    let [handovers, tiedUpTo] = [0, -1];
    changes.forEach((change, at) => {
        if (handovers >= HANDOVERS_PER_SLICE && at > tiedUpTo) {
            slices.push([]);
            handovers = 0;
        }
        slices[slices.length - 1].push(change);
        handovers += Number(handsOver(change));
        tiedUpTo = Math.max(tiedUpTo, ...tiesOf(change).map(tie => lastWith.get(tie) as number));
    });
    return slices;
}

/** Takes a large handover as several pushes, between which others have their turn. A repeat skips those that were taken. */
export async function inSlices(call: Call, push: (call: Call) => Promise<PushReply>): Promise<PushReply> {
    const {caller, request} = call;
    const replies: PushReply[] = [];
    let characters = 0;
    for (const changes of caller.role === 'agent' ? [request.changes] : slicesOf(request.changes)) {
        if (replies.length > 0) {
            assertReplyFits((characters += JSON.stringify(replies.at(-1)).length));
            await sleep(PAUSE_MS);
        }
        replies.push(await push({...call, request: {...request, changes}}));
    }
    return {
        ...replies[0],
        results: replies.flatMap(({results}) => results),
        missingFiles: [...new Set(replies.flatMap(({missingFiles}) => missingFiles))],
    };
}
