import {Municipality, municipalityId} from '../../entities/Municipality';
import {Property} from '../../entities/Property';
import {t} from '../../locales';
import {newId} from '../../lib/ids';
import {plainWords} from '../../rules/customers/words';
import {codeKey} from '../../rules/input/code';
import {sql} from '../database';
import {type Change, type ImportJob, type Matched, storedIds} from './importer';
import {addTo, groupBy, memoize} from '../../lib/lists';

export interface FarmRow {
    line: number;
    customer: Matched;
    name: string | null;
    municipality: string | null;
    state: string | null;
    areaHa: number | null;
    point?: {lat: number; lng: number} | null;
    erpCode?: string | null;
    landRegistry?: string | null;
    ruralRegistry?: string | null;
}

interface Known extends Matched {
    name: string;
    code: string;
    municipalityId: string | null;
    before: Property | null;
    change: Change<typeof Property> | null;
}

/** Takes the state from `Toledo - PR`, `Toledo/PR` or `Toledo (PR)`. */
export function townOf({municipality, state}: Pick<FarmRow, 'municipality' | 'state'>) {
    const [, name = municipality, suffix = ''] = /^(.*\S) ?[-–/,(] ?([A-Z]{2})\)?$/.exec(municipality ?? '') ?? [];
    const given = state ?? suffix;
    return {name, state: given.length === 2 ? given.toUpperCase() : given};
}

async function putTowns(rows: FarmRow[], job: ImportJob): Promise<Map<number, string>> {
    const listed = await job.tx.find(Municipality);
    const byName = groupBy<string, {id: string; state: string}>(listed, town =>
        plainWords((town as Municipality).name),
    );
    const words = memoize(plainWords);
    const created = new Map<string, Change<typeof Municipality>>();
    const ids = new Map<number, string>();
    for (const row of rows) {
        const {name, state} = townOf(row);
        if (name === null) {
            continue;
        }
        const namesakes = byName.get(words(name)) ?? [];
        const isTheOnlyOne = namesakes.length === 1 && (!state || !namesakes[0].state);
        let town = isTheOnlyOne ? namesakes[0] : namesakes.find(other => words(other.state) === words(state));
        if (!town) {
            town = {id: municipalityId(name, state, listed), state};
            addTo(byName, words(name), town);
            created.set(town.id, {lines: [], fields: {...town, name}});
        }
        created.get(town.id)?.lines.push(row.line);
        ids.set(row.line, town.id);
    }
    await job.put(Municipality, 'customers.import.towns', [...created.values()]);
    return ids;
}

/**
 * Saves the property of each row once, and returns them by line. A customer's properties are told apart by name
 * and municipality. Unless `replaces` is set, a stored one only gains what it lacks.
 */
export async function putFarms(given: FarmRow[], job: ImportJob, replaces: boolean): Promise<Map<number, Matched>> {
    const rows = given.filter(row => !job.isRefused(row.line));
    const townIds = await putTowns(rows, job);
    const stored = await job.tx.find(Property, sql`customerId IN ${storedIds(rows.map(row => row.customer))}`);
    const byCustomer = new Map<string, Known[]>();
    for (const before of stored) {
        addTo(byCustomer, before.customerId, {
            id: before.id,
            name: before.name,
            code: codeKey(before.erpCode),
            municipalityId: before.municipalityId,
            before,
            change: null,
        });
    }

    const changes: Change<typeof Property>[] = [];
    const matched = new Map<number, Matched>();
    const words = memoize(plainWords);
    for (const row of rows) {
        const {line, areaHa, point} = row;
        const customerId = row.customer.id;
        const townId = townIds.get(line) ?? null;
        const name = row.name ?? t('customers.import.unnamedFarm');
        const code = codeKey(row.erpCode ?? '');
        const owned = (byCustomer.get(customerId) ?? []).filter(farm => !code || !farm.code || farm.code === code);
        const namesakes =
            !row.name && owned.length === 1
                ? owned
                : owned.filter(farm => farm.name === name || words(farm.name) === words(name));
        const inTown = namesakes.filter(farm => !townId || !farm.municipalityId || farm.municipalityId === townId);
        let known =
            owned.find(farm => code && farm.code === code) ??
            inTown.find(farm => farm.before?.areaHa === areaHa) ??
            inTown[0];
        if (!known) {
            known = {id: newId(), name, code: '', municipalityId: townId, before: null, change: null};
            addTo(byCustomer, customerId, known);
        }
        const {id, before} = known;
        if (!known.change) {
            known.change = {lines: [], before, fields: before ? {} : {id, customerId, name}};
            changes.push(known.change);
        }
        const {fields, lines} = known.change;
        if (areaHa && fields.areaHa && Math.abs(areaHa - fields.areaHa) >= 0.01) {
            job.refuse(line, 'customers.import.twoAreas', {name, row: String(lines[0])});
            continue;
        }
        if (areaHa && !before?.boundary && (replaces || !before?.areaHa)) {
            fields.areaHa ??= areaHa;
        }
        if (point && (point.lat !== before?.point?.lat || point.lng !== before.point.lng)) {
            if (before?.point && !before.point.manual) {
                job.mention('erp.pointKept');
            } else {
                fields.point ??= {lat: point.lat, lng: point.lng, accuracyM: null, manual: true};
            }
        }
        if (row.erpCode && !known.code) {
            known.code = code;
            fields.erpCode = row.erpCode;
        }
        fields.landRegistry ??= row.landRegistry ?? undefined;
        fields.ruralRegistry ??= row.ruralRegistry ?? undefined;
        fields.municipalityId ??= townId ?? undefined;
        lines.push(line);
        matched.set(line, known);
    }
    await job.put(Property, 'customers.import.farms', changes);
    return matched;
}
