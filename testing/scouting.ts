import {Customer, HarvestPlan, Property} from '../src/entities';
import {observation} from '../src/entities/visitRecord';
import {newId} from '../src/lib/ids';
import {offsetByKm} from '../src/rules/geo';
import {starterCropId} from '../src/rules/harvest/starterCrops';
import {seasonOf} from '../src/rules/seasons';
import {saveRecord} from '../src/services/database';
import {starterCrops} from '../src/services/harvest/starterCatalogue';
import {offerOf} from '../src/services/scouting/sprays';
import {starterTargetId, starterTargets} from '../src/services/scouting/starterTargets';
import {aimedAt} from '../src/services/scouting/targets';
import {ON_THE_FARM} from './visits';

export const SOYBEAN = starterCropId('soybean');

/** An observation of a starter target. */
export function scouted(key, stage, count) {
    const target = starterTargets().find(({id}) => id === starterTargetId(key));
    const {id: cropId, stages} = starterCrops().find(({id}) => id === target.cropId);
    return {...aimedAt(observation.parse({id: newId(), cropId, stage}), target, stages, 50), count};
}

/** A spray of the farm's product on its soybean. */
export const sprayOn = (farm, dosePerHa = 0.3, details = {}) => ({
    id: newId(),
    target: 'Asian rust',
    cropId: SOYBEAN,
    plotIds: [farm.plots[0].id],
    areaHa: 50,
    waterLHa: 150,
    tankL: 2000,
    applyBy: farm.day(3),
    products: [offerOf(farm.product, dosePerHa)],
    ...details,
});

/** The other agent's grower, with soybean north of the farm. */
export async function addNeighbour(farm, {northKm = 4, plantedDaysAgo = 60} = {}) {
    await farm.actAs('otherAgent');
    const customer = await saveRecord(Customer, {
        name: 'Vera Klein',
        status: 'active',
        ownerId: farm.users.otherAgent.id,
    });
    const customerId = customer.id;
    const property = await saveRecord(Property, {
        customerId,
        name: 'Recanto',
        areaHa: 80,
        point: offsetByKm(ON_THE_FARM, 0, northKm),
    });
    const plantDate = farm.day(-plantedDaysAgo);
    await saveRecord(HarvestPlan, {
        ...{customerId, propertyId: property.id, cropId: SOYBEAN, areaHa: 80, yieldKgHa: 3600},
        ...{season: seasonOf(plantDate), plantDate, harvestDate: farm.day(125 - plantedDaysAgo)},
    });
    await farm.actAs('agent');
    return customer;
}
