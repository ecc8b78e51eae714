import {decisionsIn, differingFields, pick} from '../../entities/core/edits';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {MAX_PUSH_CHANGES} from '../../entities/sync/protocol';
import {inChunks} from '../../lib/chunks';
import {newId} from '../../lib/ids';
import {type Pending, SyncChange, SyncLink} from '../sync/tables';
import {putRows} from './put';
import {type Reader, unscopedReader} from './reader';
import {sql} from './sql';
import type {Connection} from './store';

export interface Saved {
    entity: Entity;
    before: AnyRecord | null;
    after: AnyRecord;
    overrules?: boolean;
}

/** Kept with each change, so that the copy before it can be told again exactly. */
const STAMP = ['updatedAt', 'updatedBy', 'seal'];

export const pendingFor = (entity: Entity, recordId: string, was: Pending['was']): Pending => ({
    ...{position: null, id: newId(), kind: 'edit', type: entity.name, recordId, was},
    ...{unit: null, overrules: false, isSent: false},
});

/** The unacknowledged changes to these records, in their order. */
export async function pendingOn(reader: Reader, recordIds: string[]): Promise<Pending[]> {
    const found: Pending[][] = [];
    for (const ids of inChunks([...new Set(recordIds)])) {
        const query = sql`SELECT * FROM ${SyncChange} WHERE recordId IN ${ids} ORDER BY +kind, position`;
        found.push(await reader.decoded(SyncChange, query));
    }
    return found.flat();
}

function describe({entity, before, after, overrules = false}: Saved): Pending {
    const isNew = !before || (before.syncState === 'conflict' && before.baseVersion === 0);
    const was = isNew ? null : pick(before, [...differingFields(entity, before, after), ...STAMP]);
    return {...pendingFor(entity, after.id, was), overrules};
}

const deletesOrDecides = ({entity, before, after}: Saved) =>
    !!before && (before.deleted !== after.deleted || decisionsIn(entity, before, after).length > 0);

/** Typing and a GPS track save one record again and again. The change before covers that, unless it has left. */
async function continuesLast(reader: Reader, {type, recordId, was, unit, overrules}: Pending): Promise<boolean> {
    const [last] = await reader.decoded<Pending>(
        SyncChange,
        sql`SELECT * FROM ${SyncChange} ORDER BY position DESC LIMIT 1`,
    );
    const isPlain = last.kind === 'edit' && !last.isSent && !last.unit && !unit && !overrules;
    const covers = () => !!was && Object.keys(was).every(field => !last.was || field in last.was);
    return isPlain && last.type === type && last.recordId === recordId && covers();
}

/** With sync on, queues what a transaction changed. One that deletes or decides stands or falls as one. */
export async function queueChanges(connection: Connection, saved: Saved[]): Promise<void> {
    const reader = unscopedReader(connection);
    if (saved.length === 0 || !(await reader.total(sql`SELECT count(*) FROM ${SyncLink}`))) {
        return;
    }
    const unsentIds = saved.flatMap(({before}) => (before?.syncState === 'local' ? before.id : []));
    const earlier = await pendingOn(reader, unsentIds);
    const isQueued = new Set(earlier.map(({recordId}) => recordId));
    // A record that is unsent with no change to show for it will go as a whole copy, with this edit in it.
    const toQueue = saved.filter(
        ({before, after}) => (before?.syncState !== 'local' || isQueued.has(after.id)) && isQueued.add(after.id),
    );
    const changes = [...inChunks(toQueue, MAX_PUSH_CHANGES)].flatMap(chunk => {
        const unit = chunk.some(deletesOrDecides) ? newId() : null;
        return chunk.map(one => ({...describe(one), unit}));
    });
    if (changes.length === 1 && earlier.length > 0 && (await continuesLast(reader, changes[0]))) {
        return;
    }
    const woken = earlier.filter(({kind}) => kind === 'waiting').map(change => ({...change, kind: 'edit'}));
    await putRows(connection, SyncChange, [...woken, ...changes]);
}
