import type {AnyRecord, Entity} from '../../entities/core/entity';
import type {Params, RouteName} from '../../navigation/routes';

const OWN_SCREENS: Record<string, RouteName | undefined> = {
    creditLine: 'Projects/CreditLine',
    creditProposal: 'Credit/Detail',
    crop: 'Crops/Detail',
    cultivar: 'Crops/Cultivar',
    customer: 'Customers/Detail',
    harvestPlan: 'Harvest/Detail',
    inputPackage: 'Crops/Package',
    load: 'Logistics/LoadForm',
    nutrientTable: 'Soil/Table',
    plantingWindow: 'Windows/Form',
    product: 'Products/Form',
    productionReceipt: 'Receipts/Detail',
    project: 'Projects/Detail',
    projectTemplate: 'Projects/Template',
    property: 'Properties/Detail',
    salesOrder: 'Orders/Detail',
    soilAnalysis: 'Soil/Detail',
    tacticalAction: 'Actions/Detail',
    trip: 'Trips/Detail',
    visit: 'Visits/Detail',
    organization: 'Settings/Organization',
    user: 'Users/Form',
};

/** A record that has no screen of its own is shown on its parent's, the first of these that it has. */
const PARENTS = {
    projectId: 'project',
    planId: 'harvestPlan',
    visitId: 'visit',
    propertyId: 'property',
    customerId: 'customer',
};

/** Where a record is seen and edited. */
export function screenOf(entity: Entity, record: AnyRecord): [RouteName, Params] | null {
    const candidates = [
        [entity.name, record.id],
        ...Object.entries(PARENTS).map(([field, type]) => [type, record[field]]),
    ];
    for (const [type, id] of candidates as [string, string | null][]) {
        const route = OWN_SCREENS[type];
        if (route && id) {
            return [route, {id}];
        }
    }
    return null;
}
