import {Customer, HarvestPlan, Plot, Product, Property, User, Visit} from '../src/entities';
import {addDays, dateAt} from '../src/rules/dates';
import {starterCropId} from '../src/rules/harvest/starterCrops';
import {newId} from '../src/lib/ids';
import {seasonOf} from '../src/rules/seasons';
import {saveRecord, updateRecord, write} from '../src/services/database';
import {addStarterCatalogue} from '../src/services/harvest/starterCatalogue';
import {enterVisit} from '../src/services/visits/agenda/scheduling';
import {openEmptyWorkspace} from './workspace';

/** As the visit form does. Gives the visits. */
export const addVisit = async (draft, repeat = null) => (await enterVisit(draft, repeat)).result;

export const ZONE = 'America/Sao_Paulo';
export const ON_THE_FARM = {lat: -24.9573, lng: -53.459, accuracyM: 8, manual: false};

const box = (west, east) => [
    [
        [
            [west, -24.95],
            [east, -24.95],
            [east, -24.96],
            [west, -24.96],
        ],
    ],
];

/** A grower with soybean on one of two plots, advice from ten days ago and a visit today. The agent is signed in. */
export async function openFarm() {
    const workspace = await openEmptyWorkspace();
    const agentId = workspace.users.agent.id;
    const day = days => addDays(dateAt(Date.now(), ZONE), days);

    await workspace.actAs('admin');
    await write(addStarterCatalogue);
    await updateRecord(User, agentId, {name: 'Ana Łęcka', registration: 'CREA-PR 12345/D'});
    const product = await saveRecord(Product, {name: 'Fungicide One', unit: '5 L', listPriceCents: 1, doseUnit: 'L'});
    const customer = await saveRecord(Customer, {
        name: 'João Müller',
        phone: '45 99999-0000',
        status: 'active',
        ownerId: agentId,
    });
    const customerId = customer.id;
    const property = await saveRecord(Property, {
        customerId,
        name: 'Boa Vista',
        boundary: box(-53.46, -53.45),
        access: 'Second gate after the chapel.',
    });
    const here = {customerId, propertyId: property.id};
    const plots = [
        await saveRecord(Plot, {...here, name: 'East', boundary: box(-53.455, -53.45)}),
        await saveRecord(Plot, {...here, name: 'West', boundary: box(-53.46, -53.455)}),
    ];
    await saveRecord(HarvestPlan, {
        ...here,
        plots: [{plotId: plots[0].id, areaHa: 50}],
        cropId: starterCropId('soybean'),
        season: seasonOf(day(-60)),
        areaHa: 50,
        yieldKgHa: 3600,
        plantDate: day(-60),
        harvestDate: day(60),
    });

    await workspace.actAs('agent');
    const visitHere = (details = {}) => saveRecord(Visit, {...here, agentId, zone: ZONE, date: day(0), ...details});
    const recommendations = [{id: newId(), note: 'Hold the spraying until flowering.'}];
    await visitHere({date: day(-10), status: 'done', purpose: 'First look', recommendations});
    const visit = await visitHere({purpose: 'Crop scouting'});
    return {...workspace, customer, property, plots, product, visit, addVisit: visitHere, day};
}
