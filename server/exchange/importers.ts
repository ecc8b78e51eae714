import {FIELD_STAFF, type Role} from '../../src/rules/roles';
import {boundaryImporter} from '../../src/services/importing/boundaries';
import {customerImporter} from '../../src/services/importing/customers';
import {creditImporter} from '../../src/services/importing/history/credit';
import {orderImporter} from '../../src/services/importing/history/orders';
import {paymentImporter} from '../../src/services/importing/history/payments';
import {receiptImporter} from '../../src/services/importing/history/receipts';
import type {Importer} from '../../src/services/importing/importer';
import {planImporter} from '../../src/services/importing/plans';
import {productImporter} from '../../src/services/importing/products';
import {userImporter} from '../../src/services/importing/users';
import type {ImportKind} from './kinds';

/** With the roles that have its screen. Anyone else would only be refused row by row. */
const IMPORTERS = {
    users: [userImporter, ['admin']],
    customers: [customerImporter, FIELD_STAFF],
    products: [productImporter, ['admin']],
    boundaries: [boundaryImporter, FIELD_STAFF],
    'harvest-plans': [planImporter, FIELD_STAFF],
    orders: [orderImporter, ['admin']],
    payments: [paymentImporter, ['admin', 'analyst']],
    receipts: [receiptImporter, ['admin']],
    credit: [creditImporter, ['admin', 'analyst']],
} satisfies Record<ImportKind, [object, readonly Role[]]>;

export const importerOf = (kind: ImportKind) => IMPORTERS[kind] as [Importer, readonly Role[]];
