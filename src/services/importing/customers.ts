import {Customer, isEmail, MAX_OTHER_PHONES, phonesOf} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {Property} from '../../entities/Property';
import {User} from '../../entities/User';
import {dateColumn} from '../../factories/sheets/dateColumn';
import {areaColumn} from '../../factories/sheets/measureColumns';
import {numberColumn} from '../../factories/sheets/numberColumns';
import {coordinateColumn, positionOf} from '../../factories/sheets/position';
import type {SheetRow} from '../../factories/sheets/readTable';
import {cleanText} from '../../factories/sheets/sheet';
import {importableSheet} from '../../factories/sheets/template';
import {type Choices, choiceColumn, textColumn, wordFor} from '../../factories/sheets/textColumns';
import {t} from '../../locales';
import {formatNumber, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {distinctPhones, splitPhones} from '../../rules/customers/phones';
import {fromCents, toCents} from '../../rules/money';
import {type CustomerFilter, findCustomers} from '../customers/search';
import {db, sql} from '../database';
import {
    CUSTOMER_ALIASES,
    CUSTOMER_CODE_ALIASES,
    FARM_NUMBER_COLUMNS,
    GROWER_COLUMNS,
    PROPERTY_ALIASES,
} from './customerColumns';
import {type FarmRow, putFarms} from './farms';
import {putGrowers} from './growers';
import {defineImporter, type ImportJob} from './importer';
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
    name: textColumn(['Name', 'Nome'], {
        required: true,
        aliases: `${CUSTOMER_ALIASES}, empresa, company`,
        example: 'Maria Souza',
    }),
    taxId: GROWER_COLUMNS.taxId,
    phone: textColumn(['Phone', 'Telefone'], {
        aliases: `celular, whatsapp, fone, tel, mobile, cell, telephone, phone number, telefone celular, telefones, fones,
            phones, telefone 1, telefone 2, telefone 3, fone 1, fone 2, phone 1, phone 2, celular 1, celular 2, cel,
            telefone1, telefone2, fone1, fone2, telefone fixo, telefone residencial, telefone comercial, mobile phone`,
        example: '(45) 90000-0000',
        spread: true,
        joinedBy: ';',
        multiline: true,
    }),
    status: choiceColumn(['Status', 'Situação'], {
        choices: STATUSES,
        aliases: 'situacao cliente, status cliente, customer status, situacao cadastral, sit, ativo, active',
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
    creditLimit: numberColumn(['Credit limit', 'Limite de crédito'], {mayBeUnkept: true}),
    outlets: textColumn(['Other buyers', 'Outros compradores'], {aliases: 'outlets, compradores'}),
    notes: textColumn(['Notes', 'Observações'], {aliases: 'obs, observacao, notas, note, comments', multiline: true}),
    erpCode: textColumn(['ERP code', 'Código no ERP'], {
        aliases: `${CUSTOMER_CODE_ALIASES}, cod erp, codigo, cod, code, matricula cooperado, matricula associado`,
        example: '1042',
    }),
    otherPhones: textColumn(['Other phones', 'Outros telefones'], {multiline: true}),
    email: textColumn(['E-mail', 'E-mail'], {aliases: 'email, emails, email cliente, e mail cliente, email address'}),
    address: textColumn(['Address', 'Endereço'], {
        aliases: 'logradouro, rua, street, complemento, bairro, localidade, cep, postcode, zip',
        spread: true,
        joinedBy: ', ',
    }),
    ...FARM_NUMBER_COLUMNS,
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

/** The file's numbers come first. Those noted in the field stay, unless the file lists the others too. */
function phoneFields(row: Row, before: Customer | null) {
    const given = splitPhones(`${row.phone ?? before?.phone ?? ''};${row.otherPhones ?? ''}`);
    const kept = before && row.otherPhones === null ? distinctPhones(phonesOf(before)) : [];
    const [phone, ...others] = distinctPhones([...given, ...kept]);
    const hasNews = given.length > 0 && others.length + 1 > kept.length;
    return hasNews ? {phone, otherPhones: others.slice(0, MAX_OTHER_PHONES).map(other => ({phone: other}))} : {};
}

/** The file's note joins what was written in the field, which a nightly file would otherwise erase. */
function joinNotes(stored: string, given: string): string {
    return given.includes(stored) ? given : cleanText(stored).includes(given) ? stored : `${stored}\n\n${given}`;
}

function fieldsOf(row: Row, before: Customer | null, job: ImportJob) {
    const email = row.email
        ?.toLowerCase()
        .split(/[\s;,/]+/)
        .find(isEmail);
    if (row.email && email !== row.email.toLowerCase()) {
        job.mention('customers.import.oneEmail');
    }
    const keepsOutlets = row.outlets === null || (before && writeOutlets(before.outlets) === row.outlets);
    const {phone, otherPhones} = phoneFields(row, before);
    return {
        phone,
        otherPhones,
        email,
        address: row.address ?? undefined,
        status: row.status ?? undefined,
        class: row.class ?? undefined,
        activeSince: row.activeSince ?? undefined,
        creditLimitCents: row.creditLimit === null ? undefined : toCents(row.creditLimit),
        outlets: keepsOutlets ? undefined : readOutlets(row.outlets ?? ''),
        notes: row.notes ? joinNotes(before?.notes ?? '', row.notes) : undefined,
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
                row.erpCode,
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
        const customers = await putGrowers(rows, job, (row, before) => fieldsOf(row, before, job));
        const farms: FarmRow[] = [];
        for (const row of rows) {
            const {line, property: name, municipality, state, areaHa, propertyCode, landRegistry, ruralRegistry} = row;
            const {point, problem, doubt} = positionOf(row);
            const customer = customers.get(line);
            if (problem) {
                job.refuse(line, problem.key, problem.params);
            } else if (
                customer &&
                (name || municipality || areaHa || point || propertyCode || landRegistry || ruralRegistry)
            ) {
                const numbers = {erpCode: propertyCode, landRegistry, ruralRegistry};
                farms.push({line, customer, name, municipality, state, areaHa, point, ...numbers});
            }
            if (doubt) {
                job.mention(`customers.import.${doubt}`);
            }
        }
        await putFarms(farms, job, true);
    },
});

/** A row for each of their properties, in the form that the importer reads. */
export async function sheetOfCustomers(customers: Customer[]) {
    const owners = new Map((await db.find(User)).map(user => [user.id, user.name]));
    const farms = await db.decoded<Property & {town: string | null; state: string | null}>(
        Property,
        sql`SELECT p.customerId, p.name, p.areaHa, p.point, p.erpCode, p.landRegistry, p.ruralRegistry,
                m.name AS town, m.state FROM ${Property} p
            LEFT JOIN ${Municipality} m ON m.id = p.municipalityId ORDER BY p.name`,
    );
    const farmsOf = groupBy(farms, farm => farm.customerId);
    const rows = customers.flatMap(({name, erpCode, taxId, phone, email, address, notes, activeSince, ...customer}) =>
        (farmsOf.get(customer.id) ?? [null]).map(farm => ({
            ...{name, erpCode, taxId, phone, email, address, notes, activeSince},
            otherPhones: customer.otherPhones.map(other => other.phone).join(' / '),
            ...{propertyCode: farm?.erpCode, landRegistry: farm?.landRegistry, ruralRegistry: farm?.ruralRegistry},
            status: customer.deleted ? t('erp.deleted') : wordFor(STATUSES[customer.status]),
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

export const customerSheet = async (filter: CustomerFilter) =>
    sheetOfCustomers(await findCustomers(filter, {limit: Number.MAX_SAFE_INTEGER, offset: 0}));
