import * as entities from '../src/entities';
import {dateAt} from '../src/rules/dates';
import {seasonOf} from '../src/rules/seasons';
import {db, sql} from '../src/services/database';

/** The record that a screen's `id` names, by the screen or by its area. */
const RECORDS = {
    Actions: entities.TacticalAction,
    Credit: entities.CreditProposal,
    Crops: entities.Crop,
    'Crops/Cultivar': entities.Cultivar,
    'Crops/Package': entities.InputPackage,
    Customers: entities.Customer,
    Harvest: entities.HarvestPlan,
    Logistics: entities.Load,
    Orders: entities.SalesOrder,
    Products: entities.Product,
    Projects: entities.Project,
    'Projects/CreditLine': entities.CreditLine,
    'Projects/Template': entities.ProjectTemplate,
    Properties: entities.Property,
    'Properties/Plot': entities.Plot,
    Receipts: entities.ProductionReceipt,
    'Scouting/Leaflet': entities.Leaflet,
    Soil: entities.SoilAnalysis,
    'Soil/Table': entities.NutrientTable,
    Trips: entities.Trip,
    Users: entities.User,
    Visits: entities.Visit,
};

/** Other params without which a screen cannot open. */
const REFERENCES = {
    'Harvest/Estimate': ['planId', entities.HarvestPlan],
    'Harvest/Timeline': ['propertyId', entities.Property],
    'Properties/Plot': ['propertyId', entities.Property],
    'Projects/Borrower': ['customerId', entities.Customer],
    'Projects/Inspection': ['visitId', entities.Visit],
    'Projects/Start': ['templateId', entities.ProjectTemplate],
    'Properties/Form': ['customerId', entities.Customer],
    'Scouting/Spray': ['visitId', entities.Visit],
    'Soil/Doses': ['planId', entities.HarvestPlan],
    'Visits/History': ['customerId', entities.Customer],
};

/** The demo never syncs, so these have no record to show. */
export const WITHOUT_RECORD = {'Sync/Conflict': {type: 'customer', id: 'none'}, 'Sync/Review': {id: 'none'}};

/** Screens that show something else with each value of a param. */
const VIEWS = {
    'Visits/Agenda': ['view', ['day', 'week', 'month']],
    'Projects/Detail': ['tab', ['summary', 'budget', 'financing', 'documents', 'followUp']],
    'Visits/Detail': ['view', ['briefing', 'record']],
};

async function firstId(entity) {
    // Only a project's visit has an inspection report.
    const order = entity === entities.Visit ? sql`projectId IS NULL, id` : sql`id`;
    const [row] = await db.rows(sql`SELECT id FROM ${entity} ORDER BY ${order} LIMIT 1`);
    return row?.id ?? 'none';
}

async function paramsFor(route) {
    const entity = RECORDS[route] ?? RECORDS[route.split('/')[0]];
    const [reference, source] = REFERENCES[route] ?? [];
    return {
        season: seasonOf(dateAt(Date.now())),
        ...(entity && {id: await firstId(entity)}),
        ...(source && {[reference]: await firstId(source)}),
        ...WITHOUT_RECORD[route],
    };
}

/** Every view of the areas' screens, with params that name records which the open demo's user can see. */
export async function demoScreens(areas) {
    const screens = [];
    for (const route of areas.flatMap(area => Object.keys(area.screens))) {
        const params = await paramsFor(route);
        const [name, views] = VIEWS[route] ?? [];
        screens.push(
            ...(views?.map(view => ({name: `${route} ${view}`, route, params: {...params, [name]: view}})) ?? [
                {name: route, route, params},
            ]),
        );
    }
    return screens.filter(({route}) => route !== 'Accounts/Starting');
}
