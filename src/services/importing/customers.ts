import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {Property} from '../../entities/Property';
import {User} from '../../entities/User';
import {dateColumn} from '../../factories/sheets/dateColumn';
import {areaColumn} from '../../factories/sheets/measureColumns';
import {numberColumn} from '../../factories/sheets/numberColumns';
import {coordinateColumn, positionOf} from '../../factories/sheets/position';
import type {SheetRow} from '../../factories/sheets/readTable';
import {importableSheet} from '../../factories/sheets/template';
import {type Choices, choiceColumn, textColumn, wordFor} from '../../factories/sheets/textColumns';
import {t} from '../../locales';
import {formatNumber, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {fromCents, toCents} from '../../rules/money';
import {type CustomerFilter, findCustomers} from '../customers/search';
import {db, sql} from '../database';
import {CUSTOMER_ALIASES, GROWER_COLUMNS, PROPERTY_ALIASES} from './customerColumns';
import {type FarmRow, putFarms} from './farms';
import {putGrowers} from './growers';
import {defineImporter} from './importer';
import {groupBy} from '../../lib/lists';

const STATUSES: Choices<Customer['status']> = {
    prospect: [
        'Prospect, lead, potential, prospective',
        'Prospecto, prospeccao, em prospeccao, potencial, prospectivo',
    ],
    active: ['Active, yes, true, a', 'Ativo, ativa, sim, s, verdadeiro, cliente'],
    inactive: [
        'Inactive, no, false, i',
        'Inativo, inativa, nao, n, falso, desativado, desligado, bloqueado, cancelado, ex-cliente',
    ],
};

const columns = {
    name: textColumn(['Name', 'Nome'], {required: true, aliases: CUSTOMER_ALIASES, example: 'Maria Souza'}),
    taxId: GROWER_COLUMNS.taxId,
    phone: textColumn(['Phone', 'Telefone'], {
        aliases: 'celular, whatsapp, fone, tel, mobile, cell, telephone, phone number, telefone celular, telefone 1',
        example: '(45) 90000-0000',
        spread: true,
    }),
    status: choiceColumn(['Status', 'Situação'], {
        choices: STATUSES,
        aliases: 'situacao cliente, status cliente, customer status, situacao cadastral, ativo, active',
        example: ['Active', 'Ativo'],
    }),
    property: textColumn(['Property', 'Propriedade'], {aliases: PROPERTY_ALIASES, example: 'Sítio Boa Vista'}),
    municipality: GROWER_COLUMNS.municipality,
    state: GROWER_COLUMNS.state,
    areaHa: areaColumn(['Area (ha)', 'Área (ha)'], {
        aliases:
            'area total, total area, area propriedade, property area, farm area, area fazenda, hectares, alqueires, acres, ha, tamanho, size, farm size',
        example: 120.5,
    }),
    lat: coordinateColumn(['Latitude', 'Latitude'], {aliases: 'lat', example: -24.9555}),
    lng: coordinateColumn(['Longitude', 'Longitude'], {aliases: 'lng, lon, long', example: -53.4552}),
    coordinates: textColumn(['Coordinates', 'Coordenadas'], {aliases: 'latitude longitude, lat long, lat lng, gps'}),
    owner: GROWER_COLUMNS.owner,
    class: choiceColumn(['Class', 'Classe'], {
        choices: {A: ['A', 'A'], B: ['B', 'B'], C: ['C', 'C']},
        aliases: 'curva abc',
        example: 'B',
    }),
    activeSince: dateColumn(['Active since', 'Ativo desde'], {
        aliases: 'cliente desde, customer since, cooperado desde, data admissao',
    }),
    creditLimit: numberColumn(['Credit limit', 'Limite de crédito']),
    outlets: textColumn(['Other buyers', 'Outros compradores'], {aliases: 'outlets, compradores'}),
    notes: textColumn(['Notes', 'Observações'], {aliases: 'obs, observacao, notas, note, comments', multiline: true}),
};
type Row = SheetRow<typeof columns>;

const writeOutlets = (outlets: Customer['outlets']) =>
    outlets.map(({name, yearlyKg}) => (yearlyKg === null ? name : `${name} (${yearlyKg} kg)`)).join('; ');

const readOutlets = (text: string) =>
    text
        .split(';')
        .filter(part => part.trim() !== '')
        .map(part => {
            const [, name = part, kg] = /^(.*) \((\d+(?:\.\d+)?) kg\)$/.exec(part) ?? [];
            return {name: name.trim(), yearlyKg: kg ? Number(kg) : null};
        });

function fieldsOf(row: Row, before: Customer | null) {
    const keepsOutlets = row.outlets === null || (before && writeOutlets(before.outlets) === row.outlets);
    return {
        phone: row.phone ?? undefined,
        status: row.status ?? undefined,
        class: row.class ?? undefined,
        activeSince: row.activeSince ?? undefined,
        creditLimitCents: row.creditLimit === null ? undefined : toCents(row.creditLimit),
        outlets: keepsOutlets ? undefined : readOutlets(row.outlets ?? ''),
        notes: row.notes ?? undefined,
    };
}

export const customerImporter = defineImporter({
    title: 'customers.title',
    hint: 'customers.import.hint',
    columns,
    makesCustomers: true,
    describe: row => {
        const {point} = positionOf(row);
        return {
            title: row.name,
            details: joinDetails(
                row.taxId,
                row.status && t(`customers.statuses.${row.status}`),
                row.property,
                row.municipality,
                row.areaHa !== null && formatArea(row.areaHa),
                point && `${formatNumber(point.lat, 5)}; ${formatNumber(point.lng, 5)}`,
            ),
        };
    },
    async save(rows, job) {
        const customers = await putGrowers(rows, job, fieldsOf);
        const farms: FarmRow[] = [];
        for (const row of rows) {
            const {line, property: name, municipality, state, areaHa} = row;
            const {point, problem, doubt} = positionOf(row);
            const customer = customers.get(line);
            if (problem) {
                job.refuse(line, problem.key, problem.params);
            } else if (customer && (name || municipality || areaHa || point)) {
                farms.push({line, customer, name, municipality, state, areaHa, point});
            }
            if (doubt) {
                job.mention(`customers.import.${doubt}`);
            }
        }
        await putFarms(farms, job, true);
    },
});

/** The customers that the list shows, a row for each of their properties, in the form that the importer reads. */
export async function customerSheet(filter: CustomerFilter) {
    const customers = await findCustomers(filter, {limit: Number.MAX_SAFE_INTEGER, offset: 0});
    const owners = new Map((await db.find(User)).map(user => [user.id, user.name]));
    const farms = await db.decoded<Property & {town: string | null; state: string | null}>(
        Property,
        sql`SELECT p.customerId, p.name, p.areaHa, p.point, m.name AS town, m.state FROM ${Property} p
            LEFT JOIN ${Municipality} m ON m.id = p.municipalityId ORDER BY p.name`,
    );
    const farmsOf = groupBy(farms, farm => farm.customerId);
    const rows = customers.flatMap(({name, taxId, phone, notes, activeSince, ...customer}) =>
        (farmsOf.get(customer.id) ?? [null]).map(farm => ({
            ...{name, taxId, phone, notes, activeSince},
            status: wordFor(STATUSES[customer.status]),
            class: customer.class,
            owner: owners.get(customer.ownerId),
            creditLimit: customer.creditLimitCents && fromCents(customer.creditLimitCents),
            outlets: writeOutlets(customer.outlets),
            ...{property: farm?.name, municipality: farm?.town, state: farm?.state, areaHa: farm?.areaHa},
            ...{lat: farm?.point?.lat, lng: farm?.point?.lng},
        })),
    );
    return importableSheet(t('customers.title'), columns, rows);
}
