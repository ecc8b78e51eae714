import type {Values} from '../../entities/core/edits';
import type {AnyRecord} from '../../entities/core/entity';
import {mayChange} from '../../entities/core/permissions';
import {Customer, MAX_OTHER_PHONES, phonesOf} from '../../entities/Customer';
import {PARENTS_FIRST} from '../../entities/sync/records';
import {derivedId} from '../../lib/ids';
import {sharePhone} from '../../rules/customers/phones';
import {refuse} from '../../rules/refusal';
import type {Role} from '../../rules/roles';
import {allOf, db, EVERY_ROW, type Page, paged, rawSql, type Reader, sql, type Transaction, write} from '../database';

const THEIR_RECORDS = PARENTS_FIRST.filter(entity => entity.scope === 'customer' && entity !== Customer);

/** What the kept customer gains: each detail that they lack, the other's phones, and the other's notes after their own. */
export function gainedInMerge(kept: Customer, other: Customer, role: Role): Partial<Customer> {
    const lacking = Object.entries(other).filter(
        ([field]) => field in Customer.fields && ['', null].includes((kept as Values)[field] as string),
    );
    const added = phonesOf(other).filter(phone => !sharePhone(phonesOf(kept), [phone]));
    const [phone = '', ...others] = new Set([...phonesOf(kept), ...added]);
    return {
        ...Object.fromEntries(lacking.filter(([field]) => mayChange(Customer, role, field))),
        phone,
        otherPhones: others.slice(0, MAX_OTHER_PHONES).map(number => ({phone: number})),
        outlets: [...kept.outlets, ...other.outlets.filter(({name}) => !kept.outlets.some(own => own.name === name))],
        notes: [...new Set([kept.notes, other.notes])].filter(Boolean).join('\n\n'),
        status: other.status === 'active' ? other.status : kept.status,
    };
}

/** The other's details that the merged customer will not have. */
export function droppedInMerge(merged: Customer, other: Customer) {
    const details = ['name', 'erpCode', 'email', 'address', 'creditLimitCents'] as const;
    return details.filter(field => other[field] && other[field] !== merged[field]);
}

/** Makes two customers one. Every record of the other moves as it is, locked ones too. */
export async function mergeIn(tx: Transaction, keptId: string, otherId: string): Promise<void> {
    const [kept, other] = [await tx.require(Customer, keptId), await tx.require(Customer, otherId)];
    if (kept.taxId && other.taxId && kept.taxId !== other.taxId) {
        refuse('customers.merge.otherTaxId');
    }
    await tx.update(Customer, otherId, {deleted: true, mergedIntoId: keptId});
    await tx.update(Customer, keptId, gainedInMerge(kept, other, tx.actor.role));
    for (const entity of THEIR_RECORDS) {
        const records = (await tx.find(entity, sql`customerId = ${otherId}`)) as AnyRecord[];
        const moved = records.map(record => ({...record, customerId: keptId}));
        await tx.saveMany(entity, moved);
        // A record that each customer has one of is found by an id made from theirs.
        const [only, id] = [
            moved.find(one => one.id === derivedId(entity.name, otherId)),
            derivedId(entity.name, keptId),
        ];
        if (only && !(await tx.get(entity, id))) {
            await tx.save(entity, {...only, id});
        }
    }
}

export const mergeCustomers = (keptId: string, otherId: string) => write(tx => mergeIn(tx, keptId, otherId));

export interface Duplicate {
    id: string;
    firstId: string;
    firstName: string;
    laterId: string;
    laterName: string;
    /** 1 if they share a tax ID, 0 if only a name. */
    isCertain: number;
}

/** Pairs with one tax ID, then pairs with one name and no tax ID, ERP code or phone that tells them apart. */
export function listDuplicates(customerId: string | null, page: Page, reader: Reader = db): Promise<Duplicate[]> {
    const pairs = sql`SELECT a.id || b.id AS id, min(a.id, b.id) AS firstId, max(a.id, b.id) AS laterId,
            CASE WHEN a.id < b.id THEN a.name ELSE b.name END AS firstName,
            CASE WHEN a.id < b.id THEN b.name ELSE a.name END AS laterName,
            a.taxId = b.taxId AND a.taxId <> '' AS isCertain
        FROM ${Customer} a CROSS JOIN ${Customer} b
        WHERE ${customerId ? sql`a.id = ${customerId} AND b.id <> a.id` : sql`+b.id < a.id`}`;
    const agree = ['erpCode', 'phone'].map(field =>
        rawSql(`'' IN (a.${field}, b.${field}) OR a.${field} = +b.${field}`),
    );
    return reader.rows(sql`${pairs} AND a.taxId <> '' AND b.taxId = a.taxId
        UNION ALL ${pairs} AND b.sortName = a.sortName AND '' IN (a.taxId, b.taxId) AND ${allOf(...agree)}
        ORDER BY isCertain DESC, firstName, id ${paged(page)}`);
}

/** Merges into the first each customer who shares its tax ID. Returns how many that was. */
export function mergeCertainDuplicates(): Promise<number> {
    return write(async tx => {
        const merged = new Set<string>();
        for (const {laterId: id, firstId, isCertain} of await listDuplicates(null, EVERY_ROW, tx)) {
            if (isCertain && !merged.has(id) && !merged.has(firstId)) {
                await mergeIn(tx, firstId, id);
                merged.add(id);
            }
        }
        return merged.size;
    });
}
