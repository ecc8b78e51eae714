import {Crop} from '../../../src/entities';
import {expectedKgOf} from '../../../src/rules/harvest/plan';
import {db} from '../../../src/services/database';
import {cropFinder, planOf} from '../../../src/services/importing/planEntries';
import {planImporter} from '../../../src/services/importing/plans';
import type {Inspector} from '../main';
import {inspectSheet, openScratchOrganization} from '../sheet';

export const inspect: Inspector = async file => {
    await openScratchOrganization();
    const findCrop = cropFinder(await db.find(Crop));
    return inspectSheet(planImporter, file, row => {
        const crop = findCrop(row.crop)?.crop as Crop;
        const {season, areaHa, yieldKgHa, plantDate, harvestDate} = planOf(row, crop);
        const plan = {season, areaHa, yieldKgHa, plantDate, harvestDate};
        return {customer: row.name, crop: crop.starterKey, ...plan, expectedKg: expectedKgOf(plan)};
    });
};
