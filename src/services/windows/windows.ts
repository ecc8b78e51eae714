import {Crop} from '../../entities/Crop';
import {parseFields} from '../../entities/core/parse';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import {Municipality} from '../../entities/Municipality';
import {PlantingWindow, plantingWindowId} from '../../entities/PlantingWindow';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import type {CalendarDate} from '../../rules/dates';
import {checkWindow, isWaterClass, type WindowKeys, type WindowVerdict} from '../../rules/harvest/plantingWindows';
import {refuse} from '../../rules/refusal';
import {type Season, seasonOf} from '../../rules/seasons';
import {plainWords} from '../../rules/customers/words';
import {allOf, contains, db, type Page, paged, type Reader, sql, write} from '../database';

export type ListedWindow = PlantingWindow & {cropName: string};

export function listWindows(search: string, page: Page): Promise<ListedWindow[]> {
    const town = plainWords(search);
    return db.decoded(
        PlantingWindow,
        sql`SELECT w.*, (SELECT name FROM ${Crop} WHERE id = w.cropId) AS cropName FROM ${PlantingWindow} w
            WHERE ${allOf(town && contains('townKey', town))}
            ORDER BY townKey, cropId, state, secondCrop, season DESC, soil, cultivarGroup, id ${paged(page)}`,
    );
}

export interface Planting extends Partial<Omit<WindowKeys, 'state' | 'variant'>> {
    cropId: string;
    propertyId: string;
    plantDate: CalendarDate;
    /** Their soil class stands in for the plan's. */
    plots?: {plotId: string}[];
    season?: Season | null;
    secondCrop?: boolean;
}

export type PlantingVerdict = WindowVerdict & {
    town: Municipality;
    isExample: boolean;
    /** The town has windows for this crop, but as a second crop where the plan is a first, or the other way round. */
    isOfOtherCycle: boolean;
};

/** Null for a property with no municipality, which no window can be found for. */
export async function checkPlanting(planting: Planting, reader: Reader = db): Promise<PlantingVerdict | null> {
    const {
        cropId,
        plantDate,
        secondCrop = false,
        cultivarGroup = null,
        water = null,
        managementLevel = null,
    } = planting;
    const [town] = await reader.find(
        Municipality,
        sql`id = (SELECT municipalityId FROM ${Property} WHERE id = ${planting.propertyId})`,
    );
    if (!town) {
        return null;
    }
    const [rows, [winterCrop], plots] = await Promise.all([
        reader.find(PlantingWindow, sql`townKey = ${plainWords(town.name)} AND cropId = ${cropId}`),
        // Wheat follows soybean on the land, yet ZARC has one table for it, not a first and a second.
        reader.find(Crop, sql`id = ${cropId} AND starterKey = 'wheat'`),
        reader.rows<Pick<Plot, 'soil'>>(
            sql`SELECT DISTINCT soil FROM ${Plot} WHERE id IN ${(planting.plots ?? []).map(use => use.plotId)}`,
        ),
    ]);
    const ofCycle = rows.filter(row => row.secondCrop === secondCrop);
    const candidates = winterCrop && ofCycle.length === 0 ? rows : ofCycle;
    // A plot's class by available water says nothing in a table by texture, nor the other way round.
    const [plotSoil] = plots.length === 1 ? plots.map(plot => plot.soil) : [];
    const isOfTheTable = plotSoil && candidates.some(({soil}) => soil && isWaterClass(soil) === isWaterClass(plotSoil));
    const plan = {
        cultivarGroup,
        soil: planting.soil ?? (isOfTheTable ? plotSoil : null),
        water,
        managementLevel,
        state: town.state.toUpperCase(),
        variant: null,
        season: planting.season ?? seasonOf(plantDate),
    };
    return {
        ...checkWindow(candidates, plan, plantDate),
        town,
        isExample: candidates.some(row => row.isExample),
        isOfOtherCycle: candidates.length === 0 && rows.length > 0,
    };
}

/** Plans whose planting no matching window recommends. */
export async function countOutsideWindow(plans: HarvestPlan[], reader: Reader): Promise<number> {
    let count = 0;
    for (const plan of plans.filter(({plantDate}) => plantDate)) {
        const verdict = await checkPlanting({...plan, plantDate: plan.startDate}, reader);
        count += Number(!!verdict?.isChecked && verdict.risks.every(risk => risk === 0));
    }
    return count;
}

/** A window's id follows from its case, so changing the case moves the window to another id. */
export function saveWindow(draft: PlantingWindow, previousId?: string): Promise<PlantingWindow> {
    return write(async tx => {
        const fields = parseFields(PlantingWindow, draft);
        const id = plantingWindowId(fields);
        if (!previousId && fields.risks.every(risk => risk === 0)) {
            refuse('windows.noPeriods', 'risks');
        }
        if (id !== previousId && (await tx.get(PlantingWindow, id))) {
            refuse('windows.exists');
        }
        if (previousId && id !== previousId) {
            await tx.remove(PlantingWindow, previousId);
        }
        return tx.save(PlantingWindow, {...fields, id, isExample: false});
    });
}
