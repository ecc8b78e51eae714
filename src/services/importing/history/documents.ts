// What the imports of invoices, payments, receipts and credit share.
import type {Customer} from '../../../entities/Customer';
import type {Columns} from '../../../factories/sheets/column';
import type {SheetRow, Table} from '../../../factories/sheets/readTable';
import {parsedColumn, taxIdColumn, textColumn} from '../../../factories/sheets/textColumns';
import {titleOf} from '../../../factories/sheets/column';
import type {Wording} from '../../../locales/keys';
import type {Problem} from '../../../rules/refusal';
import {CUSTOMER_ALIASES, CUSTOMER_CODE_ALIASES} from '../customerColumns';
import type {ImportJob} from '../importer';
import {keysOf, knownCustomers} from '../knownCustomers';
import {seasonIn} from '../planColumns';

const taxId = taxIdColumn();

export const CUSTOMER_COLUMNS = {
    customerCode: textColumn(['Customer code', 'Código do cliente'], {
        aliases: `${CUSTOMER_CODE_ALIASES}, customer erp code`,
        carried: true,
        example: '1042',
    }),
    // Among documents, "Documento" is the document's own number.
    taxId: {...taxId, aliases: taxId.aliases?.replace(/\bdoc\w*,/g, ''), carried: true},
    customer: textColumn(['Customer', 'Cliente'], {aliases: CUSTOMER_ALIASES, carried: true, example: 'Maria Souza'}),
};
export const CUSTOMER_KEYS = Object.keys(CUSTOMER_COLUMNS);
type CustomerRow = SheetRow<typeof CUSTOMER_COLUMNS>;

export const SEASON_COLUMN = parsedColumn(['Season', 'Safra'], {
    parse: seasonIn,
    problem: 'errors.season',
    aliases: 'ano safra',
    example: '2026/27',
});

export const CANCELLED: Wording = [
    'Cancelled, canceled, void, deleted, c',
    'Cancelado, cancelada, estornado, estornada, excluido, denegada',
];

/** Objects to a table that lacks all the columns of one of these groups. */
export function needsOneOf<C extends Columns>(columns: C, ...groups: string[][]) {
    return ({places}: Table<C>): Problem | undefined => {
        const lacking = groups.find(group => !group.some(name => places[name]?.length));
        return (
            lacking && {
                path: '',
                key: 'erp.needsOneOf',
                params: {titles: lacking.map(name => titleOf(columns[name])).join(', ')},
            }
        );
    };
}

export const customerIn = (row: CustomerRow) => row.customer ?? row.customerCode ?? row.taxId ?? '';

/** Gives a row's customer, or refuses the row. A document makes no customer, as a misspelt name would become a second one. */
export async function customerFinder(job: ImportJob) {
    const customers = await knownCustomers(job.tx);
    return (row: CustomerRow): Customer | null => {
        // A column headed "Customer" often holds the code.
        const erpCode = row.customerCode ?? (/^\d+$/.test(row.customer ?? '') ? row.customer : null);
        const {found} = customers.find(keysOf({erpCode, taxId: row.taxId, name: row.customer}));
        if (found.length !== 1) {
            job.refuse(row.line, found.length > 1 ? 'customers.import.namesakes' : 'erp.unknownCustomer', {
                name: customerIn(row),
            });
        }
        return found.length === 1 ? found[0].before : null;
    };
}
