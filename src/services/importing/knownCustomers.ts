import {Customer, phonesOf} from '../../entities/Customer';
import {addTo, byId, memoizeLast} from '../../lib/lists';
import {plainWords} from '../../rules/customers/words';
import {codeKey} from '../../rules/input/code';
import {type Reader, sql} from '../database';

/** What a row says of whom it is about. */
export interface Identity {
    erpCode?: string | null;
    taxId: string | null;
    name: string | null;
}

const KEYS = ['code', 'taxId', 'name'] as const;
type Keys = Record<(typeof KEYS)[number], string>;

/** A customer as the import knows them so far: stored, or made by an earlier row. */
export interface Known extends Keys {
    id: string;
    phones: string[];
    before: Customer | null;
}

const words = memoizeLast(plainWords);
const agree = (a: string, b: string) => !a || !b || a === b;

export function keysOf({erpCode, taxId, name}: Identity): Keys {
    return {code: codeKey(erpCode ?? ''), taxId: taxId ?? '', name: name ? words(name) || name : ''};
}

type Merged = Record<'id' | 'erpCode' | 'mergedIntoId', string>;

/** Who has a merged customer's records, after any later merges. */
function heirOf({mergedIntoId}: Merged, merged: Map<string, Merged>): string {
    const line = new Set([mergedIntoId]);
    line.forEach(id => line.add(merged.get(id)?.mergedIntoId ?? id));
    return [...line][line.size - 1];
}

/** Every import finds its customers here, so that all agree on who is who. */
export async function knownCustomers(reader: Reader, among = sql`${Customer}`) {
    const indexes = {
        code: new Map<string, Known[]>(),
        taxId: new Map<string, Known[]>(),
        name: new Map<string, Known[]>(),
    };

    const heirs = new Map<string, Known[]>();

    /** Gives the customer those of the keys that they lack. */
    function learn(known: Known, keys: Keys): Known {
        for (const key of KEYS.filter(each => keys[each] && !known[each])) {
            known[key] = keys[key];
            addTo(indexes[key], keys[key], known);
        }
        return known;
    }

    const add = (customer: Omit<Known, keyof Keys>, keys: Keys) =>
        learn({...customer, code: '', taxId: '', name: ''}, keys);

    /** Those with the ERP code, else the tax ID, else the name and no code or tax ID that says otherwise. */
    function find({code, taxId, name}: Keys): {found: Known[]; isByName: boolean} {
        const certain = indexes.code.get(code) ?? heirs.get(code) ?? indexes.taxId.get(taxId);
        const named = (certain ?? indexes.name.get(name) ?? []).filter(
            known => known.name === name && agree(known.code, code) && agree(known.taxId, taxId),
        );
        return {found: certain && named.length !== 1 ? certain : named, isByName: !certain};
    }

    const stored = await reader.decoded<Customer>(Customer, sql`SELECT * FROM ${among}`);
    const live = byId(stored.map(before => add({id: before.id, phones: phonesOf(before), before}, keysOf(before))));
    // The ERP goes on using the code of a customer who was merged here.
    const merged = byId(
        await reader.rows<Merged>(sql`SELECT id, erpCode, mergedIntoId FROM customer WHERE mergedIntoId IS NOT NULL`),
    );
    for (const one of merged.values()) {
        const [code, heir] = [codeKey(one.erpCode), live.get(heirOf(one, merged))];
        if (code && heir && !indexes.code.has(code)) {
            heirs.set(code, [heir]);
        }
    }
    return {add, learn, find, isFormerCode: (code: string) => heirs.has(code)};
}
