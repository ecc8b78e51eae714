import {putRecords} from '../services/database/put';
import type {Store} from '../services/database/store';
import {addCampaigns} from './campaigns';
import {addCatalogue} from './catalogue';
import {addHarvest} from './harvest';
import {addLand} from './land';
import {addPeople} from './people';
import {addPlanning} from './planning';
import {addProjects} from './projects';
import {addRoads} from './roads';
import {emptySample, type Sample, type SampleOptions} from './sample';
import {addScouting} from './scouting';
import {addSoil} from './soil';
import {addCredit} from './trade/credit';
import {addGrain} from './trade/grain';
import {addOrders} from './trade/orders';
import {addTrips} from './trade/trips';
import {addVisits} from './visits';

const AREAS = [
    addPeople,
    addCatalogue,
    addLand,
    addHarvest,
    addVisits,
    addPlanning,
    addOrders,
    addGrain,
    addCredit,
    addTrips,
    addSoil,
    addProjects,
    addCampaigns,
    addRoads,
    addScouting,
];

/** A believable organisation, the same for the same options. The demo is a small one; benchmarks use large ones. */
export function buildSample(options: SampleOptions): Sample {
    const sample = emptySample(options);
    AREAS.forEach(addArea => addArea(sample));
    return sample;
}

export function storeSample(store: Store, sample: Sample): Promise<void> {
    return store.transact(async connection => {
        for (const [entity, records] of sample.records) {
            await putRecords(connection, entity, records);
        }
    });
}
