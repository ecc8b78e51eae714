import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {User} from '../../entities/User';
import type {CalendarDate} from '../../rules/dates';
import {seasonSpan} from '../../rules/harvest/plan';
import {groupBy} from '../../rules/lists';
import type {Season} from '../../rules/seasons';
import {db, type Page, paged, sql} from '../database';
import {coverage} from '../farm/team';
import {PlanOutlook} from '../harvest/outlook';
import {NEED_SUMS, needRows, type NeedTotals} from './needs';

export type NamedTotals = NeedTotals & {id: string; name: string};

function sumOf(rows: NeedTotals[]): NeedTotals {
    const total = (figure: keyof NeedTotals) => rows.reduce((sum, row) => sum + row[figure], 0);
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

export async function readGlance(season: Season, today: CalendarDate) {
    const cells = await db.rows<NeedTotals & Record<'productId' | 'productName' | 'agentId' | 'agentName', string>>(sql`
        SELECT n.productId, n.productName, n.agentId, (SELECT name FROM ${User} WHERE id = n.agentId) AS agentName, ${NEED_SUMS}
        FROM ${needRows({seasons: [season]})} n GROUP BY n.productId, n.agentId`);
    const by = (part: 'product' | 'agent'): NamedTotals[] =>
        [...groupBy(cells, cell => cell[`${part}Id`])]
            .map(([id, rows]) => ({id, name: rows[0][`${part}Name`], ...sumOf(rows)}))
            .sort((a, b) => b.potentialCents - a.potentialCents);
    const covered = await coverage(today);

    return {
        totals: sumOf(cells),
        byProduct: by('product'),
        byAgent: by('agent'),
        crops: await db.rows<Pick<Crop, 'id' | 'name' | 'sackKg'> & {expectedKg: number; deliveredKg: number}>(sql`
            SELECT c.id, c.name, c.sackKg,
                (SELECT total(currentKg) FROM ${PlanOutlook} WHERE season = ${season} AND cropId = c.id) AS expectedKg,
                (SELECT total(netKg) FROM ${ProductionReceipt} WHERE season = ${season} AND cropId = c.id) AS deliveredKg
            FROM ${Crop} c ORDER BY expectedKg DESC`),
        converted: await db.total(sql`SELECT count(*) FROM ${convertedIn(season)}`),
        prospects: await db.total(sql`SELECT count(*) FROM ${Customer} WHERE status = 'prospect'`),
        covered: covered.reduce((sum, row) => sum + row.covered, 0),
        customers: covered.reduce((sum, row) => sum + row.customers, 0),
    };
}
