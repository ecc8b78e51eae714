import {Crop} from '../../entities/Crop';
import {Load} from '../../entities/Load';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {Warehouse} from '../../entities/Warehouse';
import {sumOf} from '../../lib/lists';
import {addDays, addMonths, type CalendarDate} from '../../rules/dates';
import {allOf, db, type Page, paged, type Reader, sql, type Sql} from '../database';
import {PlanOutlook} from '../harvest/outlook';

const MONTHS = 12;
/** Grain that has not come this long after its harvest went elsewhere. */
const DELIVERY_DAYS = 60;

export type LoadRow = Load & {cropName: string; originName: string; destinationName: string};

export function listWarehouses(): Promise<Warehouse[]> {
    return db.find(Warehouse, sql`1 ORDER BY active DESC, name COLLATE NOCASE`);
}

const namedLoads = sql`SELECT l.*, (SELECT name FROM ${Crop} WHERE id = l.cropId) AS cropName,
        COALESCE((SELECT name FROM ${Warehouse} WHERE id = l.originId), l.origin) AS originName,
        COALESCE((SELECT name FROM ${Warehouse} WHERE id = l.destinationId), l.destination) AS destinationName
    FROM ${Load} l`;

export function listLoads({status}: {status?: Load['status']}, page?: Page): Promise<LoadRow[]> {
    return db.rows(sql`${namedLoads} WHERE ${allOf(status && sql`l.status = ${status}`)}
        ORDER BY l.date DESC, l.createdAt DESC ${paged(page)}`);
}

export function listNextLoads(): Promise<LoadRow[]> {
    return db.rows(sql`${namedLoads} WHERE l.status IN ('planned', 'loaded') ORDER BY l.date LIMIT 8`);
}

export interface BoardMonth {
    /** Its first day. */
    month: CalendarDate;
    /** By crop id. */
    receivedKg: Record<string, number>;
    /** By crop id: what the plans have still to deliver. */
    expectedKg: Record<string, number>;
    arrivingKg: number;
    leavingKg: number;
    /** At the month's end. */
    stockKg: number;
}

export interface Board {
    crops: {id: string; name: string}[];
    months: BoardMonth[];
    capacityKg: number;
    /** Before the first month. */
    openingKg: number;
}

interface Flow {
    month: string;
    cropId: string;
    kg: number;
}

const kgOf = (flows: Flow[]) => sumOf(flows, flow => flow.kg);

/** Each thing that moves the stock, as rows of `date`, `cropId` and `kg`. A load between two of our warehouses is none. */
function movements(today: CalendarDate, exceptLoadId = '') {
    const oldest = addDays(today, -DELIVERY_DAYS);
    const loads = (ends: Sql) =>
        sql`(SELECT date, cropId, volumeKg AS kg FROM ${Load} WHERE ${ends} AND id <> ${exceptLoadId})`;
    return {
        received: sql`(SELECT date, cropId, netKg AS kg FROM ${ProductionReceipt})`,
        expected: sql`(SELECT max(p.currentHarvestDate, ${today}) AS date, p.cropId AS cropId,
                max(0, p.currentKg - (SELECT total(netKg) FROM ${ProductionReceipt} WHERE planId = p.id)) AS kg
            FROM ${PlanOutlook} p WHERE p.status IN ('planned', 'planted', 'harvested')
                AND p.endDate >= ${oldest} AND p.currentHarvestDate >= ${oldest})`,
        arriving: loads(sql`originId IS NULL AND destinationId IS NOT NULL`),
        leaving: loads(sql`originId IS NOT NULL AND destinationId IS NULL`),
    };
}

/** What there will be of a load's crop on its day, without it. Today's stock holds nothing that is only expected. */
export function stockBefore({id, cropId, date}: Load, today: CalendarDate, reader: Reader): Promise<number> {
    const {received, expected, arriving, leaving} = movements(today, id);
    const sum = (source: Sql) => sql`(SELECT total(kg) FROM ${source} WHERE cropId = ${cropId} AND date <= ${date})`;
    return reader.total(
        sql`SELECT ${sum(received)} + ${date > today ? sum(expected) : 0} + ${sum(arriving)} - ${sum(leaving)}`,
    );
}

/** Twelve months of intake, loads and stock, from the current one. */
export async function readBoard(today: CalendarDate): Promise<Board> {
    const first = `${today.slice(0, 7)}-01`;
    const sources = movements(today);
    const byMonth = (source: Sql) =>
        db.rows<Flow>(sql`SELECT substr(date, 1, 7) AS month, cropId, sum(kg) AS kg FROM ${source}
            WHERE date >= ${first} GROUP BY 1, 2`);
    const earlier = (source: Sql) => sql`(SELECT total(kg) FROM ${source} WHERE date < ${first})`;
    const [received, expected, arriving, leaving, openingKg] = await Promise.all([
        byMonth(sources.received),
        byMonth(sources.expected),
        byMonth(sources.arriving),
        byMonth(sources.leaving),
        db.total(sql`SELECT ${earlier(sources.received)} + ${earlier(sources.arriving)} - ${earlier(sources.leaving)}`),
    ]);

    const intake = [...received, ...expected].filter(flow => flow.kg > 0);
    const crops = await db.rows<Board['crops'][number]>(
        sql`SELECT id, name FROM ${Crop} WHERE id IN ${intake.map(flow => flow.cropId)} ORDER BY name`,
    );
    let stockKg = openingKg;
    const months = Array.from({length: MONTHS}, (_, index): BoardMonth => {
        const month = addMonths(first, index);
        const during = (flows: Flow[]) => flows.filter(flow => month.startsWith(flow.month));
        const byCrop = (flows: Flow[]) =>
            Object.fromEntries(crops.map(({id}) => [id, kgOf(during(flows).filter(flow => flow.cropId === id))]));
        const [arrivingKg, leavingKg] = [kgOf(during(arriving)), kgOf(during(leaving))];
        stockKg += kgOf(during(intake)) + arrivingKg - leavingKg;
        return {month, receivedKg: byCrop(received), expectedKg: byCrop(expected), arrivingKg, leavingKg, stockKg};
    });
    return {
        crops,
        months,
        openingKg,
        capacityKg: await db.total(sql`SELECT sum(capacityKg) FROM ${Warehouse} WHERE active = 1`),
    };
}
