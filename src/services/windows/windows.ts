import {Crop} from '../../entities/Crop';
import {parseFields} from '../../entities/core/parse';
import {Municipality} from '../../entities/Municipality';
import {PlantingWindow, plantingWindowId} from '../../entities/PlantingWindow';
import {Property} from '../../entities/Property';
import type {CalendarDate} from '../../rules/dates';
import {checkWindow, type WindowKeys, type WindowVerdict} from '../../rules/harvest/plantingWindows';
import {refuse} from '../../rules/refusal';
import {type Season, seasonOf} from '../../rules/seasons';
import {plainWords} from '../../rules/customers/words';
import {allOf, contains, db, type Page, paged, sql, write} from '../database';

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

export interface Planting extends Partial<Pick<WindowKeys, 'cultivarGroup' | 'soil' | 'water'>> {
    cropId: string;
    propertyId: string;
    plantDate: CalendarDate;
    season?: Season | null;
    secondCrop?: boolean;
}

/** Null for a property with no municipality, which no window can be found for. */
export async function checkPlanting(
    planting: Planting,
): Promise<(WindowVerdict & {town: Municipality; isExample: boolean}) | null> {
    const {cropId, plantDate, secondCrop = false, cultivarGroup = null, soil = null, water = null} = planting;
    const [town] = await db.find(
        Municipality,
        sql`id = (SELECT municipalityId FROM ${Property} WHERE id = ${planting.propertyId})`,
    );
    if (!town) {
        return null;
    }
    const rows = await db.find(PlantingWindow, sql`townKey = ${plainWords(town.name)} AND cropId = ${cropId}`);
    const ofCycle = rows.filter(row => row.secondCrop === secondCrop);
    // Wheat follows soybean on the land, yet ZARC has one table for it, not a first and a second.
    const [winterCrop] = await db.find(Crop, sql`id = ${cropId} AND starterKey = 'wheat'`);
    const candidates = winterCrop && ofCycle.length === 0 ? rows : ofCycle;
    const plan = {
        cultivarGroup,
        soil,
        water,
        state: town.state.toUpperCase(),
        variant: null,
        season: planting.season ?? seasonOf(plantDate),
    };
    return {...checkWindow(candidates, plan, plantDate), town, isExample: candidates.some(row => row.isExample)};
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
