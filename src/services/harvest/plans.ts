import type {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {byId} from '../../lib/lists';
import type {CalendarDate} from '../../rules/dates';
import {type DatedStage, type StageCalendar, stageCalendar, stageOn} from '../../rules/harvest/stages';
import {type Season, seasonOf, shiftSeason} from '../../rules/seasons';
import {today} from '../session/clock';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
import {listCrops} from './catalogue';
import {matching, type PlanFilter} from './filter';
import {type Outlook, withOutlook} from './outlook';
import {loadSightings} from './sightings';

type Joined = HarvestPlan & Outlook & {customerName: string; propertyName: string};

export const STAGED_FIELDS = [
    ...(['id', 'customerId', 'propertyId', 'cropId', 'plots', 'status'] as const),
    ...(['startDate', 'endDate', 'plantDate', 'harvestDate'] as const),
];
/** As much of a plan as its stages follow from. */
export type StagedPlan = Pick<HarvestPlan, (typeof STAGED_FIELDS)[number]>;

interface Stages {
    crop: Crop;
    calendar: StageCalendar;
    /** The stage expected today, corrected by what was last seen. */
    stage: DatedStage | null;
}

/** A plan as lists show it. */
export type PlanSummary = Joined & Stages;

// The customer is already in the reader's scope. With a second scope test, SQLite tries all of an agent's customers for each.
const livePlans = sql`(SELECT * FROM harvestPlan WHERE deleted = 0)`;

/** CROSS JOIN makes SQLite start from the customers. */
export const plansByCustomer = sql`${Customer} c CROSS JOIN ${withOutlook(livePlans)} p ON p.customerId = c.id`;

/** `condition` is on the plan `p` and its customer `c`, and may end in ORDER BY and LIMIT. */
export async function findPlans(condition: Sql, day = today()): Promise<PlanSummary[]> {
    const plans = await db.decoded<Joined>(
        HarvestPlan,
        sql`SELECT p.*, c.name AS customerName, (SELECT name FROM property WHERE id = p.propertyId) AS propertyName
            FROM ${plansByCustomer} WHERE ${condition}`,
    );
    return withStages(plans, day);
}

export async function withStages<Plan extends StagedPlan>(
    plans: Plan[],
    day: CalendarDate,
): Promise<(Plan & Stages)[]> {
    const [crops, sightingsOf] = await Promise.all([listCrops().then(byId), loadSightings(db, plans)]);
    return plans.flatMap(plan => {
        const crop = crops.get(plan.cropId);
        if (!crop) {
            return [];
        }
        const calendar = stageCalendar(plan, crop, sightingsOf(plan));
        return [{...plan, crop, calendar, stage: stageOn(day, plan, calendar)}];
    });
}

/**
 * The condition and order that give one page of `plansByCustomer`. It walks the names' index to the last name that the
 * page reaches, so that only the plans up to there are sorted.
 */
export async function pageOfPlans(condition: Sql, page: Page): Promise<Sql> {
    const [last] = await db.rows<{sortName: string}>(sql`SELECT c.sortName FROM ${plansByCustomer} WHERE ${condition}
        ORDER BY c.sortName LIMIT 1 OFFSET ${page.offset + page.limit - 1}`);
    const reached = allOf(condition, last && sql`c.sortName BETWEEN '' AND ${last.sortName}`);
    return sql`${reached} ORDER BY c.sortName, p.customerId, p.startDate, p.id ${paged(page)}`;
}

export async function listPlans(filter: PlanFilter, page: Page): Promise<PlanSummary[]> {
    return findPlans(await pageOfPlans(matching(filter), page));
}

/** Newest season first. */
export function plansOfCustomer(customerId: string): Promise<PlanSummary[]> {
    return findPlans(sql`c.id = ${customerId} ORDER BY p.season DESC, p.startDate`);
}

export async function getPlan(id: string): Promise<PlanSummary | null> {
    return (
        (await findPlans(sql`c.id = (SELECT customerId FROM harvestPlan WHERE id = ${id}) AND p.id = ${id}`))[0] ?? null
    );
}

/** Newest first: two seasons ahead, five back, and any further that have plans. */
export async function listSeasons(): Promise<Season[]> {
    const current = seasonOf(today());
    const [{first, last}] = await db.rows<{first: Season | null; last: Season | null}>(sql`SELECT
        (SELECT season FROM ${HarvestPlan} ORDER BY season LIMIT 1) AS first,
        (SELECT season FROM ${HarvestPlan} ORDER BY season DESC LIMIT 1) AS last`);
    const ends = [first ?? current, last ?? current, shiftSeason(current, -5), shiftSeason(current, 2)].sort();
    const seasons = [ends[3]];
    while (seasons[seasons.length - 1] > ends[0]) {
        seasons.push(shiftSeason(seasons[seasons.length - 1], -1));
    }
    return seasons;
}
