import type {DraftOf} from '../../entities/core/entity';
import {Customer} from '../../entities/Customer';
import {Property} from '../../entities/Property';
import {User} from '../../entities/User';
import {newId} from '../../lib/ids';
import {sharePhone, splitPhones} from '../../rules/customers/phones';
import {plainWords} from '../../rules/customers/words';
import {sql} from '../database';
import type {Change, ImportJob, Matched} from './importer';
import {groupBy, memoize} from '../../lib/lists';
import {type Identity, keysOf, type Known, knownCustomers} from './knownCustomers';
import {secondCodesIn} from './secondCodes';

type Fields = Partial<DraftOf<typeof Customer>>;

export interface GrowerRow extends Identity {
    line: number;
    name: string;
    phone?: string | null;
    owner: string | null;
    property: string | null;
}

const phonesIn = (row: GrowerRow) => splitPhones(row.phone ?? '');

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

/** Tells customers of one name apart by their phones and farms. */
function namesakeChooser(rows: GrowerRow[], job: ImportJob) {
    let farms: Map<string, Property[]> | undefined;
    let rowsNamed: Map<string, GrowerRow[]> | undefined;

    return async (row: GrowerRow, namesakes: Known[]): Promise<Known[]> => {
        farms ??= groupBy(
            await job.tx.rows<Property>(sql`SELECT customerId, name FROM ${Property}`),
            farm => farm.customerId,
        );
        rowsNamed ??= groupBy(rows, each => keysOf(each).name);
        const phones = phonesIn(row);
        const hasPhone = (known: Known) => sharePhone(known.phones, phones);
        const hasFarm = ({id}: Known) =>
            farms?.get(id)?.some(farm => plainWords(farm.name) === plainWords(row.property ?? ''));
        // Phones get corrected, so another number means another person only if something else says so too.
        const isAnother = (known: Known) =>
            phones.length > 0 &&
            known.phones.length > 0 &&
            !hasPhone(known) &&
            (rowsNamed?.get(known.name)?.some(other => sharePhone(known.phones, phonesIn(other))) ||
                (row.property && farms?.has(known.id) && !hasFarm(known)));
        return [hasPhone, hasFarm].reduce(
            (found, test) => (found.some(test) ? found.filter(test) : found),
            namesakes.filter(known => !isAnother(known)),
        );
    };
}

/** On a device that several people use, finds the agent of a grower whom the importing agent cannot see. */
async function colleagueFinder({tx}: ImportJob) {
    const theirs = await knownCustomers(tx, sql`customer WHERE deleted = 0 AND ownerId <> ${tx.actor.userId}`);
    return async (row: GrowerRow) => {
        const {found, isByName} = theirs.find(keysOf(row));
        const phones = phonesIn(row);
        const mayBe = (known: Known) =>
            !isByName || !phones.length || !known.phones.length || sharePhone(known.phones, phones);
        return tx.get(User, found.find(mayBe)?.before?.ownerId);
    };
}

/** Saves the customer of each row once, and returns them by line. Without `fieldsOf`, stored ones are left as they are. */
export async function putGrowers<Row extends GrowerRow>(
    rows: Row[],
    job: ImportJob,
    fieldsOf?: (row: Row, before: Customer | null) => Fields,
): Promise<Map<number, Matched>> {
    const customers = await knownCustomers(job.tx);
    const ownerOf = await ownerFinder(job);
    const colleagueOf = job.tx.actor.role === 'agent' && (await colleagueFinder(job));
    const chooseAmong = namesakeChooser(rows, job);
    const secondCodes = secondCodesIn(rows, job);
    const changeOf = new Map<Known, Change<typeof Customer> & {nameInFile: string}>();
    const matched = new Map<number, Matched>();

    for (const row of rows) {
        const keys = keysOf(row);
        if (/^[\d ]+$/.test(keys.name)) {
            job.refuse(row.line, 'customers.import.numberForName', {name: row.name});
            continue;
        }
        const {found, isByName} = customers.find(keys);
        const candidates = isByName && found.length > 0 ? await chooseAmong(row, found) : found;
        if (candidates.length > 1) {
            job.refuse(row.line, 'customers.import.namesakes', {name: row.name});
            continue;
        }
        const colleague = candidates.length === 0 && colleagueOf && (await colleagueOf(row));
        if (colleague) {
            job.refuse(row.line, 'customers.errors.colleaguesGrower', {agent: colleague.name});
            continue;
        }
        const known = candidates[0] ?? customers.add({id: newId(), phones: [], before: null}, keys);
        const {id, before} = known;
        let change = changeOf.get(known);
        if (keys.code && known.code && keys.code !== known.code) {
            const code = before?.erpCode || (change?.fields.erpCode ?? '');
            if (customers.isFormerCode(keys.code) || secondCodes.add(row, id, code)) {
                matched.set(row.line, known);
            } else {
                job.refuse(row.line, 'customers.import.otherCode', {code});
            }
            continue;
        }
        if (change && change.nameInFile !== keys.name) {
            job.refuse(row.line, `customers.import.${keys.code ? 'codeTwice' : 'taxIdTwice'}`, {
                row: String(change.lines[0]),
            });
            continue;
        }
        if (!change) {
            const ownerId = ownerOf(fieldsOf || !before ? row.owner : null, before?.ownerId);
            change = {
                lines: [],
                before,
                nameInFile: keys.name,
                fields: before && !fieldsOf ? {} : {id, name: row.name, ownerId},
            };
            changeOf.set(known, change);
            known.phones.push(...phonesIn(row));
        }
        customers.learn(known, keys);
        change.fields.taxId ??= row.taxId ?? undefined;
        change.fields.erpCode ??= before?.erpCode || (row.erpCode ?? undefined);
        // Where a customer has several rows, each field comes from the first that fills it.
        const fields = change.fields as Record<string, unknown>;
        const given: Record<string, unknown> = fieldsOf?.(row, known.before) ?? {};
        for (const field in given) {
            if (given[field] !== undefined) {
                fields[field] ??= given[field];
            }
        }
        change.lines.push(row.line);
        matched.set(row.line, known);
    }
    const changes = [...changeOf.values()];
    changes.filter(({before}) => !before).forEach(({fields}) => (fields.status ??= 'active'));
    await job.put(Customer, 'customers.title', changes);
    await secondCodes.save();
    return matched;
}
