import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {mayWrite} from '../../src/entities/core/permissions';
import {Customer} from '../../src/entities/Customer';
import {User} from '../../src/entities/User';
import {derivedId, UUIDS} from '../../src/lib/ids';
import {groupBy, memoize} from '../../src/lib/lists';
import type {Batch} from './batch';
import type {Change} from './change';
import {writtenMeanwhile} from './deletions';
import {logCopy} from './reviews';
import type {Turn} from './turn';

/** Ids that turned out to be another record's: a second entry of one real thing, or a customer who was merged. */
export class Aliases {
    private readonly known = new Map<string, string>();
    private readonly added = new Map<string, string>();

    constructor(private readonly turn: Turn) {}

    async load(ids: string[]): Promise<void> {
        const aliases = this.turn.tx
            .selectFrom('aliases')
            .select(['id', 'sameAs'])
            .where('orgId', '=', this.turn.organization.id);
        const rows = await this.turn.read('aliases', 'id', ids, chunk => aliases.where('id', 'in', chunk).execute());
        rows.forEach(({id, sameAs}) => this.known.set(id, sameAs));
        const further = rows.map(({sameAs}) => sameAs).filter(id => !this.known.has(id));
        return further.length > 0 ? this.load(further) : undefined;
    }

    resolve(id: string): string {
        const sameAs = this.known.get(id);
        return sameAs ? this.resolve(sameAs) : id;
    }

    add(id: string, sameAs: string): void {
        if (this.resolve(sameAs) !== id) {
            [this.known, this.added].forEach(map => map.set(id, sameAs));
        }
    }

    /** Makes a change speak of the records that were kept. */
    rewrite(change: Change): void {
        if (this.known.size > 0) {
            const text = JSON.stringify({record: change.record, was: change.was});
            const {id, customerId} = change.record ?? {};
            Object.assign(change, JSON.parse(text.replace(UUIDS, found => this.resolve(found))));
            // A record that each customer has one of has an id made from theirs.
            if (customerId !== change.record?.customerId && id === derivedId(change.type, String(customerId))) {
                change.record.id = derivedId(change.type, change.record.customerId as string);
            }
        }
    }

    store(): Promise<void> {
        const rows = [...this.added].map(([id, sameAs]) => ({orgId: this.turn.organization.id, id, sameAs}));
        return this.turn.write('aliases', rows);
    }
}

const naturalKeyOf = (entity: Entity, record: AnyRecord) => JSON.stringify(entity.naturalKey?.(record) ?? null);

/** The customers that have become the agent's since her device last pulled. */
async function gainedMeanwhile({tx, turn, lookup, actor: {orgId, userId}, seen}: Batch): Promise<AnyRecord[]> {
    const owned = await turn.gather('owned since', [{userId, seen}], async asks => {
        const agents = asks.flat();
        const rows = await tx
            .selectFrom('grants')
            .select(['userId', 'customerId', 'sequence'])
            .where(eb => eb.and({orgId, access: 'owner'}))
            .where(
                'userId',
                'in',
                agents.map(agent => agent.userId),
            )
            .where('sequence', '>', Math.min(...agents.map(agent => agent.seen)))
            .execute();
        const byAgent = groupBy(rows, row => row.userId);
        return agents.map(agent => byAgent.get(agent.userId)?.filter(({sequence}) => sequence > agent.seen) ?? []);
    });
    const ids = owned.map(({customerId}) => customerId);
    await lookup.preload(Customer, ids);
    return ids.flatMap(id => lookup.peek(Customer, id) ?? []).filter(({deleted}) => !deleted);
}

/** Finds the stored record that a new one is a second entry of, among those that its author may write. */
export function twinFinder(batch: Batch) {
    const {actor, seen, sender} = batch;
    const isHers = (customer: AnyRecord | null) => actor.role !== 'agent' || customer?.ownerId === actor.userId;
    // A record that her device held when she made another like it is not its twin: she meant there to be two.
    const unseenByKey = memoize((entity: Entity) =>
        memoize(async (customerId: string | undefined) => {
            const unseen = (
                await (entity === Customer && actor.role === 'agent'
                    ? gainedMeanwhile(batch)
                    : writtenMeanwhile(batch, entity, customerId))
            ).filter(record => {
                const [, author, version] = batch.notesOn(entity, record).history.origin;
                return version > seen && author !== sender;
            });
            return groupBy(unseen, record => naturalKeyOf(entity, record));
        }),
    );

    return async (entity: Entity, copy: AnyRecord): Promise<AnyRecord | undefined> => {
        if (copy.deleted || !mayWrite(entity, actor.role)) {
            return undefined;
        }
        const taxId = entity === Customer && (copy.taxId as string);
        const holders = taxId ? await batch.lookup.withKey(Customer, 'taxId', taxId) : [];
        if (holders.length > 0) {
            return holders.find(isHers);
        }
        const [key, customerId] = [naturalKeyOf(entity, copy), copy.customerId as string | undefined];
        if (key === 'null' || seen >= batch.organization.counter) {
            return undefined;
        }
        const alike = (await unseenByKey(entity)(customerId)).get(key) ?? [];
        const at = alike.findIndex(one => !entity.tellsApart?.some(by => one[by] && copy[by] && one[by] !== copy[by]));
        // Each stored record takes one twin, so that namesakes in one file stay apart.
        const [twin] = at < 0 ? [] : alike.splice(at, 1);
        const customer = customerId ? await batch.get(Customer, customerId) : twin;
        return twin && (entity.scope !== 'customer' || isHers(customer ?? null)) ? twin : undefined;
    };
}

/** A grower who could not be joined to the one with the same tax ID is kept, and put before a supervisor. */
export async function flagSharedTaxIds(batch: Batch): Promise<void> {
    for (const {entity, before, record} of [...batch.writes.values()]) {
        const isNewHolder = !record.deleted && (before?.deleted || record.taxId !== before?.taxId);
        if (entity === Customer && record.taxId && isNewHolder) {
            const sharing = await batch.lookup.withKey(Customer, 'taxId', record.taxId as string);
            const other = sharing.find(({id}) => id !== record.id);
            if (other) {
                const params = {agent: (await batch.lookup.get(User, other.ownerId))?.name ?? ''};
                const problems = [{path: '', key: 'customers.errors.colleaguesGrower' as const, params}];
                await logCopy(batch, entity, record, {
                    reason: 'duplicate',
                    fields: ['taxId'],
                    problems,
                    otherId: other.id,
                });
            }
        }
    }
}

/** Moves to the customer who was kept all that a merged one still has: records that the merging device had not seen. */
export async function completeMerges(batch: Batch, aliases: Aliases): Promise<void> {
    const merged = [...batch.writes.values()].filter(({entity, record}) => entity === Customer && record.mergedIntoId);
    for (const {record: customer} of merged.filter(({record}) => aliases.resolve(record.id) === record.id)) {
        aliases.add(customer.id, customer.mergedIntoId as string);
        const rows = await batch.documents().where('customerId', '=', customer.id).execute();
        const unstored = [...batch.writes.values()].filter(({before}) => !before);
        for (const {entity, record} of [...rows.map(row => batch.read(row)), ...unstored]) {
            if (record.customerId === customer.id) {
                await batch.write(entity, {...record, customerId: aliases.resolve(customer.id)});
            }
        }
    }
}
