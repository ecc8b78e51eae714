import {ENTITIES} from '../../src/entities/registry';
import {type Cursor, MAX_PAGE_CHARACTERS, type PullRequest} from '../../src/entities/sync/protocol';
import {shapeOf} from '../../src/entities/sync/versions';
import type {Caller} from '../accounts';
import {bodyFor} from '../accounts/users';
import type {Context} from '../context';
import {type Database, inSnapshot} from '../database';
import {assertEpoch} from './epochs';
import {grantedCustomers, readableDocuments} from './scope';

const PAGE_RECORDS = 2000;
/** No record is shorter than its stamp, so a small page need not read many. */
const STAMP_CHARACTERS = 250;

interface Row {
    type: string;
    place: number;
    body: string;
}

export const senderOf = ({userId}: Caller, deviceId: string) => `${userId} ${deviceId}`;

/** Stored bodies go out as they are, without being parsed. */
function replyOf(cursor: Cursor, more: boolean, customerIds: string[] | null, rows: Row[]): string {
    const byType: Record<string, string[]> = {};
    rows.forEach(({type, body}) => (byType[type] ??= []).push(body));
    const records = Object.entries(byType).map(([type, bodies]) => `"${type}":[${bodies}]`);
    const head = JSON.stringify({cursor, more, customerIds, shape: shapeOf(ENTITIES)}).slice(0, -1);
    return `${head},"records":{${records}}}`;
}

async function readPage(db: Database, caller: Caller, request: PullRequest, {part, after, upTo}: Cursor) {
    const {pushedAfter, characters = MAX_PAGE_CHARACTERS} = request;
    const limit = Math.min(request.limit ?? PAGE_RECORDS, Math.ceil(characters / STAMP_CHARACTERS));
    // Only agents need records again after a handover. An essential one that it moved past `upTo` comes with the history.
    const place = caller.role === 'agent' || part === 'essentials' ? 'sequence' : 'written';
    let query = readableDocuments(db, caller).where(place, '>', after).where(place, '<=', upTo);
    if (part === 'history' && place === 'written') {
        query = query.where(eb => eb.or([eb('essential', '=', 0), eb('sequence', '>', upTo)]));
    } else if (part !== 'changes') {
        query = query.where('essential', '=', Number(part === 'essentials'));
    } else if (pushedAfter !== undefined) {
        const sender = senderOf(caller, request.deviceId);
        query = query.where(eb =>
            eb.or([eb(place, '<=', pushedAfter), eb('sender', 'is', null), eb('sender', '!=', sender)]),
        );
    }
    const found = await query
        .select(['type', `${place} as place`, 'body'])
        .orderBy(place)
        .limit(limit)
        .execute();
    let size = 0;
    const rows = found.filter(({body}) => (size += body.length) - body.length < characters);
    rows.forEach(row => (row.body = bodyFor(caller, row)));
    return {rows, isFull: found.length === limit || rows.length < found.length};
}

function hasLostACustomer(db: Database, {orgId, userId}: Caller, after: number) {
    return db
        .selectFrom('grants')
        .select('customerId')
        .where(eb => eb.and({orgId, userId, access: 'none'}))
        .where('sequence', '>', after)
        .limit(1)
        .executeTakeFirst();
}

function nextPart(cursor: Cursor): Cursor {
    return cursor.part === 'essentials'
        ? {...cursor, part: 'history', after: 0}
        : {...cursor, part: 'changes', after: cursor.upTo};
}

/** The next page of what the caller may read, as JSON. A device whose user's role has changed starts over. */
async function nextPage({db, files}: Context, caller: Caller, request: PullRequest) {
    const {role, orgId} = caller;
    const given = request.cursor?.role === role ? request.cursor : null;
    await assertEpoch(db, files, caller, caller, request.epoch);
    if (given?.part === 'changes' && given.after === caller.counter) {
        return {json: replyOf(given, false, null, []), cursor: given, isFull: false};
    }

    return inSnapshot(db, async snapshot => {
        const organization = snapshot.selectFrom('organizations').selectAll().where('id', '=', orgId);
        const history = await organization.executeTakeFirstOrThrow();
        await assertEpoch(snapshot, files, caller, history, request.epoch);
        const from: Cursor = given ? {...given} : {role, part: 'essentials', after: 0, upTo: history.counter};
        if (from.part === 'changes') {
            from.upTo = history.counter;
        }
        const {rows, isFull} = await readPage(snapshot, caller, request, from);
        const cursor = isFull ? {...from, after: rows[rows.length - 1].place} : nextPart(from);

        const needsNotice =
            role === 'agent' &&
            (!given || (from.part === 'changes' && (await hasLostACustomer(snapshot, caller, from.after))));
        const granted = needsNotice ? await grantedCustomers(snapshot, caller).execute() : null;
        const more = cursor.part !== 'changes' || cursor.after < history.counter;
        return {json: replyOf(cursor, more, granted && granted.map(grant => grant.customerId), rows), cursor, isFull};
    });
}

/** The next pages, a line each. */
export async function pull(context: Context, caller: Caller, request: PullRequest): Promise<string> {
    const {pages = 1, characters = MAX_PAGE_CHARACTERS} = request;
    const share = {...request, characters: characters / pages};
    let page = await nextPage(context, caller, share);
    const lines = [page.json];
    while (page.isFull && lines.length < pages) {
        page = await nextPage(context, caller, {...share, cursor: page.cursor});
        lines.push(page.json);
    }
    return lines.join('\n');
}
