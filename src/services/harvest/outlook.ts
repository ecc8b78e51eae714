import {HarvestPlan} from '../../entities/HarvestPlan';
import type {CalendarDate} from '../../rules/dates';
import {type Sql, sql} from '../database/sql';

export interface Outlook {
    /** The harvest's yield, else the latest estimate, else the plan's own figure; 0 for a lost crop. */
    currentYieldKgHa: number;
    currentKg: number;
    /** The actual harvest day, else the planned one. */
    currentHarvestDate: CalendarDate;
}

// The plan is already in the reader's scope, so its estimates are read by their index without a second scope test.
const estimatedYield = sql`COALESCE((SELECT yieldKgHa FROM yieldEstimate WHERE planId = plan.id AND deleted = 0
    ORDER BY date DESC, createdAt DESC LIMIT 1), plan.yieldKgHa)`;

export const withOutlook = (plans: Sql) => sql`(SELECT plan.*,
    CASE plan.status WHEN 'lost' THEN 0 WHEN 'harvested' THEN plan.harvestedKg / plan.areaHa
        ELSE ${estimatedYield} END AS currentYieldKgHa,
    CASE plan.status WHEN 'lost' THEN 0 WHEN 'harvested' THEN plan.harvestedKg
        ELSE plan.areaHa * ${estimatedYield} END AS currentKg,
    COALESCE(plan.actualHarvestDate, plan.harvestDate) AS currentHarvestDate
    FROM ${plans} plan)`;

/** Stands for `HarvestPlan` in a query, with the columns of `Outlook` added. */
export const PlanOutlook = withOutlook(sql`${HarvestPlan}`);
