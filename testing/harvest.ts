import {Customer, Property} from '../src/entities';
import {starterCropId, type StarterCropKey} from '../src/rules/harvest/starterCrops';
import {saveRecord, write} from '../src/services/database';
import {addPlan, type PlanDraft} from '../src/services/harvest/editing';
import {addStarterCatalogue} from '../src/services/harvest/starterCatalogue';
import {openEmptyWorkspace} from './workspace';

/** The starter crops and one grower of the signed-in agent, with a 100 ha property. */
export async function openFarm() {
    const workspace = await openEmptyWorkspace();
    await workspace.actAs('admin');
    await write(addStarterCatalogue);
    await workspace.actAs('agent');
    const customer = await saveRecord(Customer, {name: 'Vânia', status: 'active', ownerId: workspace.users.agent.id});
    const property = await saveRecord(Property, {customerId: customer.id, name: 'Boa Vista', areaHa: 100});
    const plant = (
        crop: StarterCropKey,
        areaHa: number,
        [plantDate, harvestDate]: (string | null)[],
        more: Partial<PlanDraft> = {},
    ) =>
        addPlan({
            customerId: customer.id,
            propertyId: property.id,
            cropId: starterCropId(crop),
            season: '2026/27',
            areaHa,
            yieldKgHa: 3500,
            plantDate,
            harvestDate: harvestDate as string,
            ...more,
        });
    return {...workspace, customer, property, plant};
}
