import {sql} from 'kysely';
import {ENTITIES} from '../../src/entities/registry';
import {type Cursor, MAX_PAGE_CHARACTERS, type PullRequest} from '../../src/entities/sync/protocol';
import {shapeOf} from '../../src/entities/sync/versions';
import {groupBy} from '../../src/lib/lists';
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
    const records = [...groupBy(rows, row => row.type)].map(([type, own]) => `"${type}":[${own.map(row => row.body)}]`);
    const head = JSON.stringify({cursor, more, customerIds, shape: shapeOf(ENTITIES)}).slice(0, -1);
    return `${head},"records":{${records}}}`;
}

function unsent(db: Database, caller: Caller, {pushedAfter, deviceId}: PullRequest, {part, after, upTo}: Cursor) {
    // Only agents need records again after a handover. An essential one that it moved past `upTo` comes with the history.
    const place = caller.role === 'agent' || part === 'essentials' ? 'sequence' : 'written';
    const query = readableDocuments(db, caller)
        .select(['type', `${place} as place`, 'body'])
        .where(place, '>', after)
        .orderBy(place);
    if (part === 'changes') {
        const sender = senderOf(caller, deviceId);
        return pushedAfter === undefined
            ? query
            : query.where(eb =>
                  eb.or([eb(place, '<=', pushedAfter), eb('sender', 'is', null), eb('sender', '!=', sender)]),
              );
    }
    const first = query.where(place, '<=', upTo);
    return place === 'written'
        ? first.where(eb => eb.or([eb('essential', '=', 0), eb('sequence', '>', upTo)]))
        : first.where('essential', '=', Number(part === 'essentials'));
}

/** One statement, so that the records, the counter and the grants are of one moment even outside a transaction. */
async function readPage(db: Database, caller: Caller, request: PullRequest, from: Cursor) {
    const {orgId, userId} = caller;
    const {characters = MAX_PAGE_CHARACTERS} = request;
    const limit = Math.min(request.limit ?? PAGE_RECORDS, Math.ceil(characters / STAMP_CHARACTERS));
    const {rows: found} = await sql<Row & Pick<Caller, 'counter' | 'gaps'> & {hasLost: boolean}>`
        SELECT counter, gaps, page.*, EXISTS (SELECT 1 FROM grants
            WHERE "orgId" = ${orgId} AND "userId" = ${userId} AND access = 'none' AND sequence > ${
        from.after
    }) AS "hasLost"
        FROM organizations LEFT JOIN ${unsent(db, caller, request, from).limit(limit)} AS page ON true
        WHERE id = ${orgId}`.execute(db);
    const records = found.filter(({body}) => body).sort((a, b) => a.place - b.place);
    let size = 0;
    const rows = records.filter(({body}) => (size += body.length) - body.length < characters);
    rows.forEach(row => (row.body = bodyFor(caller, row)));
    return {...found[0], rows, isFull: records.length === limit || rows.length < records.length};
}

function nextPart(cursor: Cursor): Cursor {
    return cursor.part === 'essentials'
        ? {...cursor, part: 'history', after: 0}
        : {...cursor, part: 'changes', after: cursor.upTo};
}

/** The next page of what the caller may read, as JSON. A device whose user's role has changed starts over. */
async function nextPage({db, files}: Context, caller: Caller, request: PullRequest) {
    const {role} = caller;
    const given = request.cursor?.role === role ? request.cursor : null;
    await assertEpoch(db, files, caller, caller, request.epoch);
    if (given?.part === 'changes' && given.after === caller.counter) {
        return {json: replyOf(given, false, null, []), cursor: given, isFull: false};
    }

    async function pageIn(source: Database): Promise<{json: string; cursor: Cursor; isFull: boolean}> {
        const from: Cursor = given ?? {role, part: 'essentials', after: 0, upTo: caller.counter};
        const {rows, isFull, hasLost, counter, gaps} = await readPage(source, caller, request, from);
        await assertEpoch(source, files, caller, {counter, gaps}, request.epoch);
        const needsNotice = role === 'agent' && (!given || (from.part === 'changes' && hasLost));
        if (needsNotice && !source.isTransaction) {
            return inSnapshot(db, pageIn);
        }
        const granted = needsNotice ? await grantedCustomers(source, caller).execute() : null;
        const reached = from.part === 'changes' ? {...from, upTo: counter} : from;
        const cursor = isFull ? {...reached, after: rows[rows.length - 1].place} : nextPart(reached);
        const more = cursor.part !== 'changes' || cursor.after < counter;
        return {json: replyOf(cursor, more, granted && granted.map(grant => grant.customerId), rows), cursor, isFull};
    }
    return pageIn(db);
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
