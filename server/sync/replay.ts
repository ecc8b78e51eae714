import {customerIdOf, type Entity} from '../../src/entities/core/entity';
import {joinChanges} from '../../src/entities/sync/merge';
import {runsOf} from '../../src/lib/lists';
import {Refusal} from '../../src/rules/refusal';
import type {GrantRow} from '../database/schema';
import {type Batch, keyOf} from './batch';
import {type Change, type Edit, isId, readBase, readCopy} from './change';
import {assertNothingAdded, DeletionOvertaken} from './deletions';
import {judge} from './judge';
import {isLostCopy, takeBack} from './offers';
import {asRefusal, type Log, logRefusal} from './refusals';
import {logCopy} from './reviews';
import {type Aliases, completeMerges, twinFinder} from './twins';

interface Setting {
    aliases: Aliases;
    /** The caller's grants before this push, by customer. */
    grants: Map<string, GrantRow>;
    /** What to add to a time of the device's to get the server's. */
    clockError: number;
    /** The app may not know every field. */
    isOtherVersion: boolean;
    log: Log;
}

const keyOfChange = ({type, recordId}: Change) => keyOf(type, recordId);
const isDeletion = ({record, was}: Change) => !!record?.deleted && was?.deleted !== true && was !== null;

/** Runs of changes that stand or fall together. Most are a single change. */
const unitsOf = (changes: Change[]) => runsOf(changes, (a, b) => !!a.unit && a.unit === b.unit);

/** Takes a device's changes in the order in which they were made. Those that it refuses are left with a `refusal`. */
export async function replay(batch: Batch, changes: Change[], setting: Setting) {
    const {aliases, grants, clockError, isOtherVersion, log} = setting;
    const {actor, now, organization} = batch;
    const findTwin = twinFinder(batch);
    const wholeCopies = changes.filter(({was}) => was === undefined);
    const cameWith = new Set<string>();
    /** For each record, its changes since the last one that was taken. They are tried again as part of the next. */
    const refused = new Map<string, Change[]>();
    const edits = new Map<Change, Edit>();

    async function logRefused(change: Change): Promise<void> {
        const edit = edits.get(change);
        await (edit && logRefusal(batch, edit, change.refusal as Refusal));
    }

    async function read(change: Change): Promise<Edit> {
        const entity = change.entity as Entity;
        const earlier = refused.get(keyOfChange(change))?.at(-1);
        if (earlier && earlier !== change) {
            // What a change overrules is always logged.
            await (change.overrules && logRefused(earlier));
            change.was = joinChanges(earlier.was, change.was);
            change.overrules ||= earlier.overrules;
        }
        aliases.rewrite(change);
        const stored = isOtherVersion && isId(change.record?.id) ? await batch.get(entity, change.record.id) : null;
        const sent = (change.copy = readCopy(entity, change, stored, actor.orgId));
        const copy = {...sent, updatedAt: Math.min(sent.updatedAt + clockError, now), updatedBy: actor.userId};
        const edit = {
            ...{entity, copy, base: readBase(entity, change, copy, stored), unit: change.unit ?? change.id},
            ...{overrules: change.overrules, isOfTwin: sent.id !== change.recordId},
            cameWith: change.was === undefined ? cameWith : undefined,
        };
        edits.set(change, edit);
        return edit;
    }

    async function take(change: Change): Promise<void> {
        const edit = await read(change);
        const {entity, copy} = edit;
        const sent = change.copy as typeof copy;
        if (isLostCopy(batch, entity, sent)) {
            return takeBack(batch, entity, sent);
        }
        if (organization.uploaderId) {
            // The first upload holds other people's work and approvals, which no role could make alone.
            return void (await batch.write(entity, {...sent, updatedAt: Math.min(sent.updatedAt, now)}, edit.unit));
        }
        if (edit.isOfTwin && edit.base === undefined) {
            // A sealed copy is older than the merge. Any other only adds to the record that was kept.
            return sent.seal ? undefined : judge(batch, {...edit, base: null}, grants.get(customerIdOf(entity, copy)));
        }
        // A sealed copy was told from its twins when it was first stored, though a restore may have lost it since.
        const twin = sent.seal || (await batch.get(entity, copy.id)) ? undefined : await findTwin(entity, copy);
        const judged = twin ? {...edit, copy: {...copy, id: twin.id}, base: null, isOfTwin: true} : edit;
        await judge(batch, judged, grants.get(customerIdOf(entity, copy)));
        if (twin) {
            aliases.add(copy.id, twin.id);
        }
        if (edit.cameWith && batch.writes.has(keyOf(entity.name, copy.id))) {
            cameWith.add(copy.id);
        }
    }

    function settle(change: Change, refusal?: Refusal): void {
        const key = keyOfChange(change);
        const run = [...(refused.get(key) ?? []), change];
        run.forEach(member => (member.refusal = refusal));
        void (refusal ? refused.set(key, run) : refused.delete(key));
    }

    /** What only served the failed deletion or decision is dropped with it. Other work waits as a conflict. */
    async function fail(unit: Change[], culprit: Change, error: unknown): Promise<void> {
        const isOvertaken = error instanceof DeletionOvertaken;
        const [deletion] = unit.filter(isDeletion);
        for (const change of unit) {
            const onlyServed = deletion ? isDeletion(change) || deletion.record.mergedIntoId : change.was === null;
            if (change === culprit && !isOvertaken) {
                settle(change, asRefusal(error, log));
            } else if (!onlyServed || refused.has(keyOfChange(change))) {
                await (edits.get(change) ?? read(change).catch(unread => asRefusal(unread, log)));
                settle(change, new Refusal([{path: '', key: 'sync.errors.fellWithOthers'}]));
            }
            change.hasFallen = !isOvertaken;
        }
        if (isOvertaken) {
            const {entity, copy} = edits.get(deletion ?? culprit) as Edit;
            await logCopy(batch, entity, copy, {reason: 'undeleted', fields: ['deleted']});
        }
    }

    async function takeUnit(unit: Change[]): Promise<void> {
        const deletion = organization.uploaderId ? undefined : unit.find(isDeletion);
        const rollBack = unit.length > 1 || deletion ? batch.savepoint() : undefined;
        let current = unit[0];
        try {
            for (current of unit) {
                await take(current);
            }
            if (deletion?.record.mergedIntoId) {
                await completeMerges(batch, aliases);
            } else if (deletion) {
                await assertNothingAdded(batch, deletion.unit ?? deletion.id);
            }
            unit.forEach(change => settle(change));
        } catch (error) {
            rollBack?.();
            await fail(unit, current, error);
        }
    }

    // Whole copies have no order. One may need another that comes after it, so the refused get a second turn.
    for (const turn of [() => wholeCopies, () => wholeCopies.filter(change => change.refusal)]) {
        for (const change of turn()) {
            await takeUnit([change]);
        }
    }
    await completeMerges(batch, aliases);
    const isWhole = new Set(wholeCopies);
    for (const unit of unitsOf(changes.filter(change => !isWhole.has(change)))) {
        await takeUnit(unit);
    }
    for (const run of refused.values()) {
        await logRefused(run[run.length - 1]);
    }
}
