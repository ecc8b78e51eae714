import RBush from 'rbush';
import {Property} from '../../entities/Property';
import {FEATURE_COLUMNS, featureSheet} from '../../factories/boundaries/featureSheet';
import {BOUNDARY_LIMITS} from '../../factories/boundaries/layer';
import type {SheetRow} from '../../factories/sheets/readTable';
import {taxIdColumn, textColumn} from '../../factories/sheets/textColumns';
import {addTo, groupBy} from '../../lib/lists';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {plainWords} from '../../rules/customers/words';
import {MEGABYTE} from '../../rules/files';
import {areaHaOf, type Boundary, isInside, type LatLng, placeOf, verticesOf} from '../../rules/geo';
import {boundsOf, tidyBoundary} from '../../rules/geo/shapes';
import {codeKey} from '../../rules/input/code';
import {CUSTOMER_CODE_ALIASES, FARM_NUMBER_COLUMNS} from './customerColumns';
import {type Change, defineImporter, type ImportJob} from './importer';
import {keysOf, knownCustomers} from './knownCustomers';

/** A boundary this many times larger or smaller than the farm's known area is more likely a neighbour's, or one field. */
const ODD_AREA = 2;

const columns = {
    ...FEATURE_COLUMNS,
    ...FARM_NUMBER_COLUMNS,
    taxId: taxIdColumn(),
    customerCode: textColumn(['Customer code', 'Código do cliente'], {aliases: CUSTOMER_CODE_ALIASES}),
};
type Row = SheetRow<typeof columns>;

/** Each number's column and field, the surest first. */
const NUMBERS = [
    ['propertyCode', 'erpCode'],
    ['ruralRegistry', 'ruralRegistry'],
    ['landRegistry', 'landRegistry'],
] as const;

const bare = (number: string | null) => codeKey(plainWords(number ?? '').replace(/ /g, ''));
const nameOf = (line: number) => t('boundaries.feature', {number: String(line - 1)});

function farmsByPoint(farms: Property[]): (boundary: Boundary) => Property[] {
    const points = farms.flatMap(farm => {
        const place = farm.point ?? placeOf(farm);
        return place ? {minX: place.lng, maxX: place.lng, minY: place.lat, maxY: place.lat, place, farm} : [];
    });
    const tree = new RBush<{place: LatLng; farm: Property}>().load(points);
    return boundary => {
        const [minX, minY, maxX, maxY] = boundsOf(verticesOf(boundary));
        return tree
            .search({minX, minY, maxX, maxY})
            .flatMap(({place, farm}) => (isInside(place, boundary) ? farm : []));
    };
}

async function farmFinder(rows: Row[], {tx}: ImportJob) {
    const [farms, customers] = [await tx.find(Property), await knownCustomers(tx)];
    const byNumber = NUMBERS.map(([, field]) =>
        groupBy(
            farms.filter(farm => bare(farm[field])),
            farm => bare(farm[field]),
        ),
    );
    const [farmsOf, farmsIn] = [groupBy(farms, farm => farm.customerId), farmsByPoint(farms)];
    const ownerOf = (row: Row) =>
        customers.find(keysOf({erpCode: row.customerCode, taxId: row.taxId, name: null})).found[0]?.id;
    const rowsOf = groupBy(rows, ownerOf);

    return (row: Row) => {
        const customerId: string | undefined = ownerOf(row);
        const [owned, inside] = [farmsOf.get(customerId) ?? [], farmsIn(row.boundary)];
        const agrees = (farm: Property) =>
            (!customerId || farm.customerId === customerId) &&
            NUMBERS.every(([column, field]) => !row[column] || !farm[field] || bare(row[column]) === bare(farm[field]));
        // Each town's registry office numbers its own titles, so a title alone must not go against the rest.
        const [coded, registered, titled] = NUMBERS.map(([column], at) => byNumber[at].get(bare(row[column])) ?? []);
        const numbered = [coded, registered, titled.filter(agrees)].find(some => some.length > 0);
        const named = owned.filter(farm => plainWords(farm.name) === plainWords(row.name ?? ''));
        const likely = [inside, named, rowsOf.get(customerId)?.length === 1 ? owned : []].map(some =>
            some.filter(agrees),
        );
        const found = [owned, inside].reduce(
            (some, preferred) =>
                some.some(farm => preferred.includes(farm)) ? some.filter(farm => preferred.includes(farm)) : some,
            numbered ?? likely.find(some => some.length > 0) ?? [],
        );
        return {found, isNumbered: !!numbered, landlessId: owned.length === 0 ? customerId : undefined};
    };
}

/** The boundaries of the whole organisation's farms, from one file. */
export const boundaryImporter = defineImporter({
    title: 'erp.boundaries.title',
    hint: 'erp.boundaries.hint',
    columns,
    otherFormat: {hint: 'boundaries.formats', nameOf},
    opener: {
        fileMb: BOUNDARY_LIMITS.fileBytes / MEGABYTE,
        open: async ({name, size, read}, {onProgress}) => featureSheet({name, bytes: await read(0, size)}, onProgress),
    },
    describe: row => ({
        title: row.name ?? '',
        details: joinDetails(formatArea(areaHaOf(row.boundary)), row.taxId, row.landRegistry),
    }),
    async save(all, job) {
        const findFarm = await farmFinder(all, job);
        const matches = new Map<Property, (Row & {isNumbered: boolean})[]>();
        const changes: Change<typeof Property>[] = [];
        const numbersOf = (row: Row, before?: Property) =>
            Object.fromEntries(
                NUMBERS.map(([column, field]) => [field, before?.[field] || (row[column] ?? undefined)]),
            );

        for (const row of all) {
            const {found, isNumbered, landlessId: customerId} = findFarm(row);
            const {line, boundary} = row;
            const name = row.name ?? nameOf(line);
            if (found.length === 1) {
                addTo(matches, found[0], {...row, isNumbered});
            } else if (found.length === 0 && customerId) {
                changes.push({lines: [line], fields: {customerId, name, boundary, ...numbersOf(row)}});
            } else {
                const farms = found
                    .slice(0, 5)
                    .map(farm => farm.name)
                    .join(', ');
                job.refuse(line, found.length > 0 ? 'erp.boundaries.several' : 'erp.boundaries.none', {name, farms});
            }
        }
        for (const [before, claims] of matches) {
            // Features with a farm's own number are its parts. Those that only lie over it are rivals.
            const parts = claims.filter(({isNumbered}) => isNumbered || claims.length === 1);
            claims
                .filter(row => !parts.includes(row))
                .forEach(({line}) => job.refuse(line, 'erp.boundaries.rivals', {farm: before.name}));
            const [first, ...others] = parts.map(row => row.boundary);
            if (first) {
                const boundary =
                    others.length > 0 ? tidyBoundary((await import('polyclip-ts')).union(first, ...others)) : first;
                const [areaHa, knownHa] = [areaHaOf(boundary), before.areaHa];
                if (knownHa && Math.max(areaHa / knownHa, knownHa / areaHa) > ODD_AREA) {
                    const params = {farm: before.name, known: formatArea(knownHa), drawn: formatArea(areaHa)};
                    parts.forEach(({line}) => job.ask(line, 'erp.boundaries.oddArea', params));
                }
                changes.push({
                    lines: parts.map(({line}) => line),
                    before,
                    fields: {boundary, ...numbersOf(parts[0], before)},
                });
            }
        }
        await job.put(Property, 'customers.import.farms', changes);
    },
});
