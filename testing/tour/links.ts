import type Database from 'better-sqlite3';

/** Screens that need a record, with the param and the table that it names. */
const RECORDS: Record<string, Record<string, string>> = {
    'Actions/Detail': {id: 'tacticalAction'},
    'Credit/Detail': {id: 'creditProposal'},
    'Credit/Form': {customerId: 'customer'},
    'Crops/Detail': {id: 'crop'},
    'Customers/Detail': {id: 'customer'},
    'Harvest/Costs': {id: 'harvestPlan'},
    'Harvest/Detail': {id: 'harvestPlan'},
    'Harvest/Estimate': {planId: 'harvestPlan'},
    'Harvest/Form': {id: 'harvestPlan'},
    'Harvest/Inputs': {id: 'harvestPlan'},
    'Harvest/Timeline': {propertyId: 'property'},
    'Orders/Detail': {id: 'salesOrder'},
    'Orders/Form': {customerId: 'customer'},
    'Properties/Plot': {propertyId: 'property'},
    'Projects/Borrower': {customerId: 'customer'},
    'Projects/Capacity': {id: 'project'},
    'Projects/Contract': {id: 'project'},
    'Projects/Detail': {id: 'project'},
    'Projects/Financing': {id: 'project'},
    'Projects/Form': {id: 'project'},
    'Projects/Inspection': {visitId: 'visit'},
    'Projects/Start': {templateId: 'projectTemplate', customerId: 'customer'},
    'Properties/Boundary': {id: 'property'},
    'Properties/Detail': {id: 'property'},
    'Properties/Form': {customerId: 'customer'},
    'Properties/Import': {id: 'property'},
    'Receipts/Detail': {id: 'productionReceipt'},
    'Receipts/Form': {customerId: 'customer'},
    'Soil/Detail': {id: 'soilAnalysis'},
    'Soil/Doses': {planId: 'harvestPlan'},
    'Trips/Detail': {id: 'trip'},
    'Visits/Detail': {id: 'visit'},
    'Visits/Form': {customerId: 'customer'},
    'Visits/History': {customerId: 'customer'},
    'Visits/Sign': {id: 'visit'},
};

const NEED_A_SEASON = ['Harvest/Unplanned', 'Insights/Converted'];

export function firstUserId(database: Database.Database, role: string): string {
    return database.prepare('SELECT id FROM user WHERE role = ? ORDER BY id').pluck().get(role) as string;
}

/** The first of the first agent's records, so that every role may open it. */
export function firstRecordId(database: Database.Database, table: string, condition = '1'): string {
    const mine = `SELECT id FROM customer WHERE ownerId = '${firstUserId(database, 'agent')}'`;
    const hasCustomer = database.prepare(`SELECT 1 FROM pragma_table_info(?) WHERE name = 'customerId'`).get(table);
    const owned = hasCustomer ? `customerId IN (${mine})` : '1';
    const query = `SELECT id FROM "${table}" WHERE ${owned} AND ${condition} ORDER BY id`;
    return database.prepare(query).pluck().get() as string;
}

/** A link that shows the screen with something on it. */
export function linkTo(database: Database.Database, route: string): string {
    const [name, query] = route.split('?');
    const params = new URLSearchParams(query);
    for (const [param, table] of Object.entries(query ? {} : RECORDS[name] ?? {})) {
        params.set(param, firstRecordId(database, table, name === 'Projects/Inspection' ? 'projectId NOTNULL' : '1'));
    }
    if (NEED_A_SEASON.includes(name)) {
        params.set('season', database.prepare('SELECT max(season) FROM harvestPlan').pluck().get() as string);
    }
    return `#/${name}?${params}`;
}
