import {Crop} from '../../entities/Crop';
import {Municipality} from '../../entities/Municipality';
import {Product} from '../../entities/Product';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Property} from '../../entities/Property';
import type {Segment} from '../../entities/TacticalAction';
import {User} from '../../entities/User';
import {today} from '../session/clock';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
import {shownNeeds} from '../insights/needs';

export type Member = Pick<Customer, 'id' | 'name' | 'class'> & {agentName: string};

/** The condition on a customer `c`. With `customerIds`, only those customers are looked at. */
export function inSegment(
    {statuses, classes, municipalityId, agentId, season, cropId, productId}: Segment,
    customerIds?: Sql,
): Sql {
    const needs = shownNeeds({seasons: [season], productId, agentId, customerIds, today: today(), shown: 'open'});
    return allOf(
        customerIds && sql`c.id IN ${customerIds}`,
        statuses.length > 0 && sql`+c.status IN ${statuses}`,
        classes.length > 0 && sql`c.class IN ${classes}`,
        agentId && sql`c.ownerId = ${agentId}`,
        municipalityId &&
            sql`EXISTS (SELECT 1 FROM ${Property} WHERE customerId = c.id AND +municipalityId = ${municipalityId})`,
        cropId &&
            sql`EXISTS (SELECT 1 FROM ${HarvestPlan} WHERE customerId = c.id AND season = ${season} AND +cropId = ${cropId})`,
        productId && sql`c.id IN (SELECT n.customerId FROM ${needs})`,
    );
}

export function listMembers(condition: Sql, page: Page): Promise<Member[]> {
    return db.rows(sql`SELECT c.id, c.name, c.class, (SELECT name FROM ${User} WHERE id = c.ownerId) AS agentName
        FROM ${Customer} c WHERE ${condition} ORDER BY c.sortName ${paged(page)}`);
}

export async function firstMembers(condition: Sql, limit: number): Promise<{count: number; first: Member[]}> {
    return {
        count: await db.total(sql`SELECT count(*) FROM ${Customer} c WHERE ${condition}`),
        first: await listMembers(condition, {limit, offset: 0}),
    };
}

/** The names of what the segment filters by. */
export async function namesIn({municipalityId, agentId, cropId, productId}: Segment) {
    return {
        municipality: (await db.get(Municipality, municipalityId))?.name,
        agent: (await db.get(User, agentId))?.name,
        crop: (await db.get(Crop, cropId))?.name,
        product: (await db.get(Product, productId))?.name,
    };
}

export function previewSegment(segment: Segment, limit: number) {
    return firstMembers(inSegment(segment), limit);
}
