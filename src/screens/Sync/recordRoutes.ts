import type {AnyRecord, Entity} from '../../entities/core/entity';
import type {Params, RouteName} from '../../navigation/routes';

const OWN_SCREENS: Record<string, RouteName | undefined> = {
    creditProposal: 'Credit/Detail',
    crop: 'Crops/Detail',
    customer: 'Customers/Detail',
    harvestPlan: 'Harvest/Detail',
    inputPackage: 'Crops/Package',
    product: 'Products/Form',
    productionReceipt: 'Receipts/Detail',
    project: 'Projects/Detail',
    property: 'Properties/Detail',
    salesOrder: 'Orders/Detail',
    trip: 'Trips/Detail',
    visit: 'Visits/Detail',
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
