import {Crop} from '../../entities/Crop';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import {newId} from '../../lib/ids';
import {memoize} from '../../lib/lists';
import {plainWords} from '../../rules/customers/words';
import {addDays} from '../../rules/dates';
import {cropNamed} from '../../rules/harvest/starterCrops';
import {isUnusualYield} from '../../rules/harvest/yields';
import {seasonOf} from '../../rules/seasons';
import {tidy} from '../../rules/units';
import type {Catalogue} from '../harvest/catalogue';
import type {ImportJob} from './importer';
import type {PlanRow} from './planColumns';

const CROP_CYCLE = / (safrinha|verao|inverno|[12][ao]? safra|(primeira|segunda) safra|(first|second|1st|2nd) crop)$/;
const SECOND_CYCLE = /safrinha|2[ao]? safra|segunda|second|2nd/;
/** A smaller population was written in thousands, or per metre. */
const FEWEST_PLANTS_HA = 1000;

/** Finds the crop that a cell names: "Milho safrinha" is maize, as a second crop. */
export function cropFinder(crops: Crop[]) {
    return memoize(text => {
        const words = plainWords(text);
        const crop =
            cropNamed(crops, text) ?? cropNamed(crops, words) ?? cropNamed(crops, words.replace(CROP_CYCLE, ''));
        return crop && {crop, secondCrop: SECOND_CYCLE.test(words)};
    });
}

/** The row's plan, with the season and harvest date that follow from its planting where they are left out. */
export function planOf(row: PlanRow, crop: Crop, cycleDays = crop.cycleDays) {
    const {areaHa} = row;
    const plantDate = row.plantDate ?? row.actualPlantDate;
    const harvestDate = row.harvestDate ?? (plantDate && addDays(row.actualPlantDate ?? plantDate, cycleDays));
    const season = row.season || (harvestDate && seasonOf(plantDate ?? harvestDate));
    const harvestedKg =
        row.harvestedKg?.(crop.sackKg) ?? (row.actualYieldKgHa && tidy(row.actualYieldKgHa(crop.sackKg) * areaHa));
    return {
        cropId: crop.id,
        season,
        areaHa,
        yieldKgHa: row.yieldKgHa(crop.sackKg),
        plantDate,
        harvestDate,
        harvestedKg,
    };
}

export interface Entry {
    row: PlanRow;
    plan: ReturnType<typeof planOf>;
    crop: Crop;
    secondCrop: boolean;
    id: string;
    customerId: string;
    propertyId: string;
    /** The plots of the row's name: none if it names none, and several where older plots share one. */
    plotIds: string[];
    before: HarvestPlan | null;
}

export async function entriesOf(rows: PlanRow[], catalogue: Catalogue, job: ImportJob): Promise<Entry[]> {
    const crops = await job.tx.find(Crop);
    const findCrop = cropFinder(crops);
    const entries: Entry[] = [];
    for (const row of rows) {
        const named = findCrop(row.crop);
        if (!named) {
            job.refuse(row.line, 'planImport.unknownCrop', {
                name: row.crop,
                crops: crops.map(({name}) => name).join(', '),
            });
            continue;
        }
        const cultivar = catalogue.cultivarOf({cropId: named.crop.id, cultivar: row.cultivar ?? ''});
        const plan = planOf(row, named.crop, cultivar?.cycleDays ?? undefined);
        const oddYield = [plan.yieldKgHa, (plan.harvestedKg ?? 0) / plan.areaHa].find(kgHa =>
            isUnusualYield(kgHa, named.crop.usualYieldKgHa),
        );
        if (!plan.plantDate && !named.crop.perennial) {
            job.refuse(row.line, 'planImport.needsPlanting');
        } else if (oddYield) {
            const usual = named.crop.usualYieldKgHa ?? 0;
            job.ask(row.line, 'planImport.unusualYield', {value: oddYield, crop: named.crop.name, usual});
        } else if (row.plantsHa && row.plantsHa < FEWEST_PLANTS_HA && !named.crop.perennial) {
            job.ask(row.line, 'planImport.fewPlants', {value: row.plantsHa});
        }
        if (!job.isRefused(row.line)) {
            entries.push({
                row,
                plan,
                crop: named.crop,
                secondCrop: named.secondCrop,
                id: newId(),
                customerId: '',
                propertyId: '',
                plotIds: [],
                before: null,
            });
        }
    }
    return entries;
}
