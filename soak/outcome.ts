import {isDeepStrictEqual} from 'node:util';
import {sha256} from '../server/files';
import {Attachment, Customer, ReviewEntry} from '../src/entities';
import {groupOf, pick} from '../src/entities/core/edits';
import {groupBy, memoize} from '../src/lib/lists';
import {WRITTEN_TYPES} from './edits';
import {type Holdings, serverHoldings} from './invariants';
import {type Edit, marksIn, type World} from './world';

const setAside = ({copy, fields}: ReviewEntry) => (fields.length > 0 ? pick(copy, fields) : copy);

/** Every mark is in one current record, in the review log, in a conflict, or was given up by its author. */
async function losses({devices, edits, waived}: World, holdings: Holdings, logged: ReviewEntry[]): Promise<string[]> {
    const conflicts = (await Promise.all(devices.map(device => device.conflicts()))).flat();
    const elsewhere = new Set([...waived, ...marksIn([logged.map(setAside), conflicts.map(({record}) => record)])]);
    const holders = memoize((type: string) => holdings(type).map(record => ({...record, marks: marksIn(record)})));
    return edits.flatMap(({mark = '', entity, recordId}) => {
        const holding = holders(entity.name).filter(({marks}) => marks.includes(mark));
        if (holding.filter(({deleted}) => !deleted).length > 1) {
            const reasons = logged
                .filter(entry => holding.some(({id}) => id === entry.recordId))
                .map(({reason, copy}) => reason + (copy.mergedIntoId ? ' merge' : ''));
            return `duplicate: edit ${mark} of ${entity.name} ${recordId}, logged as ${reasons}`;
        }
        return mark && holding.length === 0 && !elsewhere.has(mark)
            ? `loss: edit ${mark} of ${entity.name} ${recordId}`
            : [];
    });
}

/** What was set aside as the earlier did lose to a later edit of the same fields, or to one of the whole record. */
function wrongWinners({edits, restores}: World, logged: ReviewEntry[]): string[] {
    return logged.flatMap(entry => {
        const marks = marksIn(setAside(entry));
        const at = edits.findLastIndex(({mark = ''}) => marks.includes(mark));
        const loser = edits[at];
        // A restore brings records back whole, without the times of their fields.
        if (entry.reason !== 'earlier' || !loser?.isPlain || loser.epoch < restores - 1) {
            return [];
        }
        const group = groupOf(loser.entity, loser.fields[0]);
        const beats = ({recordId, isPlain, fields, epoch}: Edit) =>
            recordId === entry.recordId && (!isPlain || epoch > loser.epoch || group.includes(fields[0]));
        return edits.slice(at + 1).some(beats)
            ? []
            : `wrong winner: edit ${loser.mark} of ${entry.type} lost to an earlier one`;
    });
}

/** A decision that stands is on the content that its author saw. */
function unseenDecisions({edits}: World, holdings: Holdings): string[] {
    return edits.flatMap(({entity, recordId, mark = '', content}) => {
        const record = content && holdings(entity.name).find(({id}) => id === recordId);
        const stands = record && marksIn(record).includes(mark);
        return stands && !isDeepStrictEqual(pick(record, Object.keys(content)), content)
            ? `unseen content: decision ${mark} on ${entity.name}`
            : [];
    });
}

/** Two growers share a tax ID only while that is before a supervisor. */
function doubledGrowers(holdings: Holdings, logged: ReviewEntry[]): string[] {
    const flagged = logged.filter(({reason}) => reason === 'duplicate').map(({recordId}) => recordId);
    const growers = holdings(Customer.name).filter(
        ({id, taxId, deleted}) => taxId && !deleted && !flagged.includes(id),
    );
    return [...groupBy(growers, ({taxId}) => taxId)].flatMap(([taxId, same]) =>
        same.length > 1 ? `doubled: grower ${taxId}` : [],
    );
}

/** What must hold once every device has synced. */
export async function checkEdits(world: World): Promise<void> {
    const {edits, faults} = world;
    const holdings = memoize(await serverHoldings(world));
    const logged = holdings(ReviewEntry.name) as ReviewEntry[];
    faults.push(...(await losses(world, holdings, logged)), ...wrongWinners(world, logged));
    faults.push(...unseenDecisions(world, holdings), ...doubledGrowers(holdings, logged));

    const added = new Set(edits.map(({mark = ''}) => sha256(mark)));
    for (const {id, file} of (holdings(Attachment.name) as Attachment[]).filter(one => added.has(one.file.hash))) {
        const bytes = await world.admin.api.download(file.hash).catch(() => new Uint8Array());
        if (sha256(Buffer.from(bytes)) !== file.hash) {
            faults.push(`loss: the file of attachment ${id}`);
        }
    }
    const unedited = WRITTEN_TYPES.filter(entity => !edits.some(edit => edit.entity === entity));
    Object.assign(world.tally, {
        'edits saved': edits.length,
        'decisions saved': edits.filter(({content}) => content).length,
        'record types left unedited': unedited.length,
        ...Object.fromEntries(unedited.map(({name}) => [`edits of ${name}`, 0])),
        'copies logged': logged.length,
        ...Object.fromEntries(
            [...groupBy(logged, ({reason}) => `logged as ${reason}`)].map(([why, all]) => [why, all.length]),
        ),
    });
}
