import {Crop} from '../../entities/Crop';
import {Load} from '../../entities/Load';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {Warehouse} from '../../entities/Warehouse';
import {addDays, addMonths, type CalendarDate} from '../../rules/dates';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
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
    /** By crop id: what was received in the month, plus what is still expected in it. */
    intakeKg: Record<string, number>;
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

const sumOf = (flows: Flow[]) => flows.reduce((sum, flow) => sum + flow.kg, 0);

/** Twelve months of intake, loads and stock, from the current one. */
export async function readBoard(today: CalendarDate): Promise<Board> {
    const first = `${today.slice(0, 7)}-01`;
    const byMonth = (date: Sql, kg: Sql, source: Sql) =>
        db.rows<Flow>(
            sql`SELECT substr(${date}, 1, 7) AS month, cropId, sum(${kg}) AS kg FROM ${source} GROUP BY 1, 2`,
        );

    const received = await byMonth(sql`date`, sql`netKg`, sql`${ProductionReceipt} WHERE date >= ${first}`);
    const expected = await byMonth(
        sql`max(p.currentHarvestDate, ${first})`,
        sql`max(0, p.currentKg - (SELECT total(netKg) FROM ${ProductionReceipt} WHERE planId = p.id))`,
        sql`${PlanOutlook} p WHERE p.status IN ('planned', 'planted', 'harvested')
            AND p.endDate >= ${addDays(today, -DELIVERY_DAYS)} AND p.currentHarvestDate >= ${addDays(
            today,
            -DELIVERY_DAYS,
        )}`,
    );
    const leaving = await byMonth(
        sql`date`,
        sql`volumeKg`,
        sql`${Load} WHERE originId IS NOT NULL AND destinationId IS NULL`,
    );
    const receivedBeforeKg = await db.total(sql`SELECT sum(netKg) FROM ${ProductionReceipt} WHERE date < ${first}`);
    const openingKg = receivedBeforeKg - sumOf(leaving.filter(flow => flow.month < first.slice(0, 7)));

    const intake = [...received, ...expected].filter(flow => flow.kg > 0);
    const crops = await db.rows<Board['crops'][number]>(
        sql`SELECT id, name FROM ${Crop} WHERE id IN ${intake.map(flow => flow.cropId)} ORDER BY name`,
    );
    let stockKg = openingKg;
    const months = Array.from({length: MONTHS}, (_, index): BoardMonth => {
        const month = addMonths(first, index);
        const during = (flows: Flow[]) => flows.filter(flow => month.startsWith(flow.month));
        const leavingKg = sumOf(during(leaving));
        stockKg += sumOf(during(intake)) - leavingKg;
        const intakeKg = Object.fromEntries(
            crops.map(({id}) => [id, sumOf(during(intake).filter(flow => flow.cropId === id))]),
        );
        return {month, intakeKg, leavingKg, stockKg};
    });
    return {
        crops,
        months,
        openingKg,
        capacityKg: await db.total(sql`SELECT sum(capacityKg) FROM ${Warehouse} WHERE active = 1`),
    };
}
