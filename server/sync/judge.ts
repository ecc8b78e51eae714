import {z} from 'zod';
import {decisionsIn, editedFields, isOvertaken} from '../../src/entities/core/edits';
import {type AnyRecord, customerIdOf} from '../../src/entities/core/entity';
import {mayChange, mayWrite} from '../../src/entities/core/permissions';
import {Customer} from '../../src/entities/Customer';
import {fieldsToTake, type Sides, sidesOf, withFields} from '../../src/entities/sync/merge';
import {vetOnServer} from '../../src/entities/vet';
import {assertRefusal, refuse} from '../../src/rules/refusal';
import type {GrantRow} from '../database/schema';
import type {Batch} from './batch';
import type {Edit} from './change';
import {asIfPlanned, checkInLead, withCheckInGroup} from './checkIns';
import {DeletionOvertaken, reviveDeletion, reviveParents} from './deletions';
import {accessFor} from './formerAccess';
import {markOf, userOf} from './history';
import {logCopy, logDisplaced} from './reviews';

/** A whole copy does not say what it changed, so all that differs may be its author's. */
function wholeCopySides(batch: Batch, {entity, copy}: Edit, stored: AnyRecord, isReader: boolean): Sides {
    const {history} = batch.notesOn(entity, stored);
    const lostFrom = batch.gaps.find(({from, to}) => from < copy.baseVersion && copy.baseVersion < to)?.from;
    const claimed = lostFrom ?? copy.baseVersion;
    const known = isReader && claimed <= Math.max(stored.baseVersion, lostFrom ?? 0) ? claimed : 0;
    const differing = editedFields(entity, stored, copy);
    const theirs = differing.filter(field => markOf(history, field)[2] > known);
    const mine = differing.filter(field => !theirs.includes(field) || mayChange(entity, batch.actor.role, field));
    return {entity, copy, stored, mine, theirs};
}

/** Two devices made the same record. What the second left at its default, it has no opinion on. */
function secondEntrySides({entity, copy}: Edit, stored: AnyRecord): Sides {
    const blank: AnyRecord = {...stored};
    for (const [field, schema] of Object.entries(entity.fields)) {
        const initial = z.safeParse(schema, undefined);
        blank[field] = initial.success ? initial.data : undefined;
    }
    const isGiven = (record: AnyRecord) => (field: string) =>
        field === 'deleted' || JSON.stringify(record[field]) !== JSON.stringify(blank[field]);
    const differing = editedFields(entity, stored, copy);
    return {entity, copy, stored, mine: differing.filter(isGiven(copy)), theirs: differing.filter(isGiven(stored))};
}

async function vet(batch: Batch, edit: Edit, before: AnyRecord | null, after: AnyRecord, grant?: GrantRow) {
    const {actor, now} = batch;
    const {entity, cameWith} = edit;
    const needsCustomer = entity !== Customer && entity.scope === 'customer' && mayWrite(entity, actor.role);
    if (needsCustomer && !(await batch.get(Customer, customerIdOf(entity, after)))) {
        refuse('errors.missingParent', 'customerId');
    }
    const access = await accessFor(batch, entity, before, after, grant);
    return vetOnServer(entity, {actor, before, after, now, access, cameWith}, batch.lookup);
}

async function write(batch: Batch, edit: Edit, stored: AnyRecord | null, asked: AnyRecord, vetted: AnyRecord) {
    const {entity, copy, unit} = edit;
    const status = entity.steps?.field;
    if (status && vetted[status] !== asked[status] && vetted[status] !== copy[status]) {
        await logCopy(batch, entity, copy, {reason: 'decided', fields: [status]});
    }
    await reviveParents(batch, entity, stored, await batch.write(entity, vetted, unit));
}

async function merge(batch: Batch, edit: Edit, stored: AnyRecord, grant?: GrantRow): Promise<void> {
    const {entity, copy, base, isOfTwin} = edit;
    const {actor, sender} = batch;
    const isReader = actor.role !== 'agent' || grant?.access !== 'none';
    const lead = checkInLead(edit, stored);
    const given = base
        ? sidesOf(entity, base, copy, stored)
        : base === null
        ? secondEntrySides(edit, stored)
        : wholeCopySides(batch, edit, stored, isReader);
    const sides = lead === 0 ? given : withCheckInGroup(given);
    const {mine, theirs} = sides;
    const missingFrom = (record: AnyRecord) => editedFields(entity, record, copy).filter(field => mine.includes(field));
    if (missingFrom(stored).length === 0) {
        return;
    }
    if (base ? isOvertaken(entity, base, copy, stored) : decidesBlindly(sides)) {
        refuse('sync.errors.overtaken');
    }

    const {history, deletionId} = batch.notesOn(entity, stored);
    const isOthers = (field: string) => markOf(history, field)[1] !== sender;
    const isLater = (rivals: string[]) => rivals.filter(isOthers).every(f => markOf(history, f)[0] <= copy.updatedAt);
    const wins = (rivals: string[]) => (lead === 0 ? !isOfTwin && isLater(rivals) : lead > 0);
    const onto = {...stored, updatedAt: copy.updatedAt, updatedBy: copy.updatedBy, deleted: copy.deleted};
    const meetsDeletion = stored.deleted && !copy.deleted && !base?.deleted;
    const allHers = Object.keys(entity.fields).filter(field => mayChange(entity, actor.role, field));
    const taking = (fields: string[]) => withFields(entity, onto, copy, fields);

    // Permissions come before "later wins", so the change is first checked as if it had won.
    const before = lead > 0 ? asIfPlanned(stored, copy) : stored;
    const asWon = taking(fieldsToTake(sides, () => true)) ?? taking([...mine, ...allHers]) ?? {...onto, ...copy};
    const vettedAsWon = await vet(
        batch,
        edit,
        lead < 0 ? asIfPlanned(copy, copy) : before,
        lead < 0 ? copy : asWon,
        grant,
    ).catch(error => {
        assertRefusal(error);
        // Her role is not at fault for a field that only others have changed.
        const [{key, path}] = error.problems;
        if (key === 'errors.notAllowed' && theirs.includes(path) && !mine.includes(path)) {
            refuse('sync.errors.overtaken');
        }
        throw error;
    });

    // A deletion, or a merge that breaks a rule, sets the two copies against each other whole.
    const merged = theirs.length === 0 ? asWon : taking(fieldsToTake(sides, wins));
    const isAllOrNothing = !merged || meetsDeletion || (copy.deleted && !stored.deleted);
    const next = isAllOrNothing ? (wins(theirs) ? asWon : stored) : merged;
    if (copy.deleted && !next.deleted) {
        throw new DeletionOvertaken();
    }
    const isChanged = editedFields(entity, stored, next).length > 0;
    const vetted = next === asWon || !isChanged ? vettedAsWon : await vet(batch, edit, before, next, grant);

    const reason = lead !== 0 ? 'noCheckIn' : isOfTwin ? 'enteredTwice' : 'earlier';
    const lost = next === asWon && theirs.length === 0 ? [] : missingFrom(next);
    if (lost.length > 0) {
        const rival = userOf(markOf(history, lost.find(field => theirs.includes(field)) ?? theirs[0])[1]);
        const fields = next.deleted ? [...new Set([...lost, 'deleted'])] : lost;
        await logCopy(batch, entity, copy, {reason, fields, sharedWithId: rival});
    }
    if (isChanged) {
        const unseen = edit.overrules ? [...mine, ...theirs] : theirs.filter(isOthers);
        const displaced = {stored, next, unseen: [...new Set(unseen)].filter(field => field !== 'deleted')};
        await logDisplaced(batch, entity, displaced, {reason, sharedWithId: isReader ? actor.userId : null});
        if (stored.deleted && !next.deleted && (edit.overrules || (meetsDeletion && base !== null))) {
            await reviveDeletion(batch, entity, stored, deletionId);
        }
        await write(batch, edit, stored, next, {...vetted, createdAt: stored.createdAt});
    }
}

/** A whole copy that holds a decision which the stored one lacks, though others have changed that since. */
function decidesBlindly({entity, copy, stored, mine, theirs}: Sides): boolean {
    const decided = decisionsIn(entity, stored, copy).filter(({field}) => mine.includes(field));
    return decided.some(({field, on = theirs}) => theirs.some(other => other === field || on.includes(other)));
}

/** Decides one edit: it is refused (by a throw), or put together with the stored copy. What either side loses is logged. */
export async function judge(batch: Batch, edit: Edit, grant?: GrantRow): Promise<void> {
    const {entity, copy} = edit;
    const stored = await batch.get(entity, copy.id);
    return stored
        ? merge(batch, edit, stored, grant)
        : write(batch, edit, null, copy, await vet(batch, edit, null, copy, grant));
}
