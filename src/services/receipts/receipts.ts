import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {Property} from '../../entities/Property';
import {Warehouse} from '../../entities/Warehouse';
import {byId} from '../../lib/lists';
import {addDays, type CalendarDate, daysBetween} from '../../rules/dates';
import {type Season, seasonOf} from '../../rules/seasons';
import {allOf, db, type Page, sql} from '../database';
import {PlanOutlook} from '../harvest/outlook';
import {type DocumentFilter, listDocuments, type WithCustomer} from '../trade/documents';

export type ReceiptRow = WithCustomer<typeof ProductionReceipt> & {cropName: string};

export interface ReceiptFilter extends DocumentFilter {
    cropId?: string | null;
    planId?: string;
    season?: Season;
}

export async function listReceipts(
    {cropId, planId, season, ...filter}: ReceiptFilter,
    page?: Page,
): Promise<ReceiptRow[]> {
    const condition = allOf(
        cropId && sql`d.cropId = ${cropId}`,
        planId && sql`d.planId = ${planId}`,
        season && sql`d.season = ${season}`,
    );
    const crops = byId(await db.rows<{id: string; name: string}>(sql`SELECT id, name FROM ${Crop}`));
    const receipts = await listDocuments(ProductionReceipt, filter, condition, page);
    return receipts.map(receipt => ({...receipt, cropName: crops.get(receipt.cropId)?.name ?? ''}));
}

export async function readReceipt(id: string) {
    const receipt = await db.get(ProductionReceipt, id);
    return (
        receipt && {
            receipt,
            customer: await db.require(Customer, receipt.customerId),
            crop: await db.require(Crop, receipt.cropId),
            warehouse: await db.get(Warehouse, receipt.warehouseId),
            hasPlan: (await db.get(HarvestPlan, receipt.planId)) !== null,
        }
    );
}

export interface ReceivablePlan {
    id: string;
    season: Season;
    propertyName: string;
    areaHa: number;
    harvestDate: CalendarDate;
    leftKg: number;
}

/** No crop comes in longer than this before its planned harvest, or a season after it. */
const DAYS_FROM_HARVEST = {before: 60, after: 270};

/** Whether a delivery on that day is near enough to the plan's harvest to be linked to it unasked. */
export function isLikelyFrom({harvestDate}: Pick<ReceivablePlan, 'harvestDate'>, date: CalendarDate): boolean {
    const days = daysBetween(harvestDate, date);
    return days >= -DAYS_FROM_HARVEST.before && days <= DAYS_FROM_HARVEST.after;
}

/** With no plan to say, the season in which it was planted: maize that comes in July is the last season's second crop. */
export function likelySeason(crop: Crop | null, date: CalendarDate): Season {
    return seasonOf(crop && !crop.perennial ? addDays(date, -crop.cycleDays) : date);
}

/** The customer's plans of a crop that a delivery on this day could come from, likeliest first. */
export function listReceivablePlans(
    customerId: string | null,
    cropId: string | null,
    date: CalendarDate,
): Promise<ReceivablePlan[]> {
    return db.rows(sql`SELECT * FROM (
            SELECT p.id, p.season, p.areaHa, p.currentHarvestDate AS harvestDate, f.name AS propertyName,
                p.currentKg - (SELECT total(netKg) FROM ${ProductionReceipt} WHERE planId = p.id) AS leftKg
            FROM ${PlanOutlook} p JOIN ${Property} f ON f.id = p.propertyId
            WHERE p.customerId = ${customerId} AND p.cropId = ${cropId} AND p.status <> 'lost'
                AND p.startDate <= ${date})
        ORDER BY CAST(abs(julianday(harvestDate) - julianday(${date})) / 90 AS INTEGER), leftKg <= 0, harvestDate`);
}

/** Where the last receipt went, else the first warehouse in use. */
export async function usualWarehouseId(): Promise<string | null> {
    const [usual] = await db.rows<{id: string}>(sql`SELECT id FROM ${Warehouse} WHERE active = 1
        ORDER BY id IS (SELECT warehouseId FROM ${ProductionReceipt} ORDER BY date DESC LIMIT 1) DESC, name LIMIT 1`);
    return usual?.id ?? null;
}
