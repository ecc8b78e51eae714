import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {Product} from '../../entities/Product';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {User} from '../../entities/User';
import type {CalendarDate} from '../../rules/dates';
import {seasonSpan} from '../../rules/harvest/plan';
import {byId, groupBy, sumOf} from '../../lib/lists';
import type {Season} from '../../rules/seasons';
import {db, type Page, paged, sql} from '../database';
import {coverage} from '../team/team';
import {PlanOutlook} from '../harvest/outlook';
import {needCells, type NeedTotals} from './needs';

export type NamedTotals = NeedTotals & {id: string; name: string};

function totalsOf(rows: NeedTotals[]): NeedTotals {
    const total = (figure: keyof NeedTotals) => sumOf(rows, row => row[figure]);
    return {potentialCents: total('potentialCents'), soldCents: total('soldCents'), gapCents: total('gapCents')};
}

function convertedIn(season: Season) {
    const {startDate, endDate} = seasonSpan(season);
    return sql`${Customer} WHERE convertedOn BETWEEN ${startDate} AND ${endDate}`;
}

export function listConverted(season: Season, page: Page): Promise<Pick<Customer, 'id' | 'name' | 'convertedOn'>[]> {
    return db.rows(
        sql`SELECT id, name, convertedOn FROM ${convertedIn(season)} ORDER BY convertedOn DESC, id ${paged(page)}`,
    );
}

/** The slow part of the glance, as it goes through every need of the season. */
export async function readSeasonSales(season: Season) {
    const cells = await needCells({seasons: [season]});
    const names = byId(
        await db.rows<{id: string; name: string}>(sql`SELECT id, name FROM ${User}
            UNION ALL SELECT id, name FROM ${Product} WHERE id IN ${[...new Set(cells.map(cell => cell.productId))]}`),
    );
    const by = (part: 'productId' | 'agentId'): NamedTotals[] =>
        [...groupBy(cells, cell => cell[part])]
            .map(([id, rows]) => ({id, name: names.get(id)?.name ?? '', ...totalsOf(rows)}))
            .sort((a, b) => b.potentialCents - a.potentialCents || (a.id < b.id ? -1 : 1));
    return {season, totals: totalsOf(cells), byProduct: by('productId'), byAgent: by('agentId')};
}

export async function readGlance(season: Season, today: CalendarDate) {
    const covered = await coverage(today);
    return {
        season,
        crops: await db.rows<Pick<Crop, 'id' | 'name' | 'sackKg'> & {expectedKg: number; deliveredKg: number}>(sql`
            SELECT c.id, c.name, c.sackKg, COALESCE(planned.kg, 0) AS expectedKg,
                (SELECT total(netKg) FROM ${ProductionReceipt} WHERE season = ${season} AND cropId = c.id) AS deliveredKg
            FROM ${Crop} c LEFT JOIN (SELECT cropId, total(currentKg) AS kg FROM ${PlanOutlook}
                WHERE season = ${season} GROUP BY cropId) planned ON planned.cropId = c.id
            ORDER BY expectedKg DESC`),
        converted: await db.total(sql`SELECT count(*) FROM ${convertedIn(season)}`),
        prospects: await db.total(sql`SELECT count(*) FROM ${Customer} WHERE status = 'prospect'`),
        covered: sumOf(covered, row => row.covered),
        customers: sumOf(covered, row => row.customers),
    };
}
