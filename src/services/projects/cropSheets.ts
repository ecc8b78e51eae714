import {HarvestPlan} from '../../entities/HarvestPlan';
import type {CropSheet} from '../../entities/lenderParts';
import {Plot} from '../../entities/Plot';
import type {Project} from '../../entities/Project';
import type {ProjectCrop} from '../../entities/projectParts';
import {type Reader, sql} from '../database';
import {townLabel} from '../properties/municipalities';
import {checkPlanting} from '../windows/windows';

async function sheetOf(reader: Reader, {key, plantDate, plotIds}: ProjectCrop, plan: HarvestPlan): Promise<CropSheet> {
    const [verdict, plots] = await Promise.all([
        plantDate ? checkPlanting({...plan, plantDate}, reader) : null,
        plan.soil
            ? [plan]
            : reader.rows<Pick<Plot, 'soil'>>(sql`SELECT DISTINCT soil FROM ${Plot} WHERE id IN ${plotIds}`),
    ]);
    const soils = plots.map(plot => plot.soil).sort();
    return {
        cropKey: key,
        cultivar: plan.cultivar,
        cultivarGroup: plan.cultivarGroup,
        soil: (soils.every(Boolean) && soils.join()) || null,
        zoning: verdict?.isChecked
            ? {
                  risks: verdict.risks,
                  bestRisks: verdict.bestRisks,
                  town: townLabel(verdict.town),
                  season: verdict.basis.season,
                  isExample: verdict.isExample,
              }
            : null,
    };
}

/** For each financed crop that has a plan. The verdict is on the planting date that the project prints. */
export async function cropSheetsOf(reader: Reader, {kind, crops}: Project): Promise<CropSheet[]> {
    const plans = kind === 'cropCosts' ? await reader.find(HarvestPlan, sql`id IN ${crops.map(crop => crop.key)}`) : [];
    return Promise.all(
        crops.flatMap(crop => plans.filter(({id}) => id === crop.key).map(plan => sheetOf(reader, crop, plan))),
    );
}
