import type {DraftOf} from '../../entities/core/entity';
import {Customer} from '../../entities/Customer';
import {Property} from '../../entities/Property';
import {User} from '../../entities/User';
import {newId} from '../../lib/ids';
import {localPhone, plainWords} from '../../rules/customers/words';
import {sql} from '../database';
import type {Change, ImportJob, Matched} from './importer';
import {addTo, groupBy, memoize, memoizeLast} from '../../lib/lists';

type Fields = Partial<DraftOf<typeof Customer>>;

export interface GrowerRow {
    line: number;
    name: string;
    taxId: string | null;
    phone?: string | null;
    owner: string | null;
    property: string | null;
}

/** A customer as the import knows them so far: stored, or made by an earlier row. */
interface Known extends Matched {
    name: string;
    taxId: string;
    phone: string;
    before: Customer | null;
    change: Change<typeof Customer> | null;
    /** As the first of their rows has it. */
    nameInFile: string;
}

const agree = (a: string, b: string) => !a || !b || a === b;

async function ownerFinder(job: ImportJob) {
    const users = await job.tx.find(User);
    const named = memoize((text: string) => {
        const words = plainWords(text);
        const exact = users.filter(user => user.email === text.toLowerCase() || plainWords(user.name) === words);
        return exact.length > 0 ? exact : users.filter(user => plainWords(user.name).startsWith(`${words} `));
    });
    return (text: string | null, currentId?: string): string => {
        const found = text === null ? [] : named(text);
        const able = found.filter(user => user.active && user.role !== 'analyst');
        if (text === null || found.some(user => user.id === currentId)) {
            return currentId ?? job.ownerId;
        }
        if (able.length !== 1) {
            job.mention('customers.import.unknownOwner', {name: text});
        }
        return able.length === 1 ? able[0].id : currentId ?? job.ownerId;
    };
}

/**
 * Saves the customer of each row once, and returns them by line. A row means a stored customer if it has their
 * tax ID, or else their name with no tax ID or phone that says otherwise. Without `fieldsOf`, stored ones are left as
 * they are.
 */
export async function putGrowers<Row extends GrowerRow>(
    rows: Row[],
    job: ImportJob,
    fieldsOf?: (row: Row, before: Customer | null) => Fields,
): Promise<Map<number, Matched>> {
    const stored: Known[] = (await job.tx.find(Customer)).map(before => {
        return {
            id: before.id,
            name: plainWords(before.name),
            taxId: before.taxId,
            phone: before.phone,
            before,
            change: null,
            nameInFile: '',
        };
    });
    const byTaxId = groupBy(stored, known => known.taxId);
    const byName = groupBy(stored, known => known.name);
    const ownerOf = await ownerFinder(job);
    const local = memoize(localPhone);
    let farms: Set<string> | undefined;

    async function namesakesOf(row: Row, name: string): Promise<Known[]> {
        const phone = localPhone(row.phone ?? '');
        let found = (byName.get(name) ?? []).filter(
            known => agree(known.taxId, row.taxId ?? '') && agree(local(known.phone), phone),
        );
        const prefer = (test: (known: Known) => unknown) => (found = found.some(test) ? found.filter(test) : found);
        prefer(known => phone && local(known.phone) === phone);
        if (found.length > 1) {
            const query = sql`SELECT customerId, name FROM ${Property}`;
            farms ??= new Set(
                (await job.tx.rows<Property>(query)).map(farm => farm.customerId + plainWords(farm.name)),
            );
            prefer(known => farms?.has(known.id + plainWords(row.property ?? '')));
        }
        return found;
    }

    const changes: Change<typeof Customer>[] = [];
    const matched = new Map<number, Matched>();
    const words = memoizeLast(plainWords);
    for (const row of rows) {
        const name = words(row.name) || row.name;
        if (/^[\d ]+$/.test(name)) {
            job.refuse(row.line, 'customers.import.numberForName', {name: row.name});
            continue;
        }
        const found = (row.taxId && byTaxId.get(row.taxId)) || (byName.has(name) ? await namesakesOf(row, name) : []);
        const candidates = found.length > 1 ? found.filter(known => known.name === name) : found;
        if (found.length > 1 && candidates.length !== 1) {
            job.refuse(row.line, 'customers.import.namesakes', {name: row.name});
            continue;
        }
        const known = candidates[0] ?? {
            id: newId(),
            name,
            taxId: '',
            phone: row.phone ?? '',
            before: null,
            change: null,
            nameInFile: '',
        };
        if (known.change && known.nameInFile !== name) {
            job.refuse(row.line, 'customers.import.taxIdTwice', {row: String(known.change.lines[0])});
            continue;
        }
        if (candidates.length === 0) {
            addTo(byName, name, known);
        }
        if (!known.change) {
            const {id, before} = known;
            const ownerId = ownerOf(fieldsOf || !before ? row.owner : null, before?.ownerId);
            const fields = before && !fieldsOf ? {} : {id, name: row.name, ownerId};
            known.change = {lines: [], before, fields};
            known.nameInFile = name;
            changes.push(known.change);
        }
        if (row.taxId && !known.taxId) {
            known.taxId = known.change.fields.taxId = row.taxId;
            addTo(byTaxId, row.taxId, known);
        }
        // Where a customer has several rows, each field comes from the first that fills it.
        const fields = known.change.fields as Record<string, unknown>;
        const given: Record<string, unknown> = fieldsOf?.(row, known.before) ?? {};
        for (const field in given) {
            if (given[field] !== undefined) {
                fields[field] ??= given[field];
            }
        }
        known.change.lines.push(row.line);
        matched.set(row.line, known);
    }
    changes.filter(({before}) => !before).forEach(({fields}) => (fields.status ??= 'active'));
    await job.put(Customer, 'customers.title', changes);
    return matched;
}
