import {parseFields} from '../../entities/core/parse';
import {Crop} from '../../entities/Crop';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Product} from '../../entities/Product';
import {Project} from '../../entities/Project';
import {Property} from '../../entities/Property';
import {changesBetween, type ContentChange} from '../../factories/projects/changes';
import {copyPlan, type PlanCopy, withPlans} from '../../factories/projects/fromPlans';
import {seasonOf, shiftSeason} from '../../rules/seasons';
import {today} from '../session/clock';
import {db, type Reader, type Sql, sql, type Undo, writeWithUndo} from '../database';
import {type Outlook, PlanOutlook} from '../harvest/outlook';

export type PlanChoice = PlanCopy & {propertyName: string};

async function copiesWhere(reader: Reader, condition: Sql): Promise<PlanChoice[]> {
    const plans = await reader.decoded<HarvestPlan & Outlook & {propertyName: string}>(
        HarvestPlan,
        sql`SELECT p.*, (SELECT name FROM ${Property} WHERE id = p.propertyId) AS propertyName
            FROM ${PlanOutlook} p WHERE ${condition} ORDER BY startDate, id`,
    );
    const crops = await reader.find(Crop, sql`id IN ${plans.map(plan => plan.cropId)}`);
    const products = await reader.find(
        Product,
        sql`id IN ${plans.flatMap(plan => plan.inputs.map(input => input.productId))}`,
    );
    return plans.flatMap(plan =>
        crops
            .filter(crop => crop.id === plan.cropId)
            .map(crop => ({
                ...copyPlan(plan, plan.currentYieldKgHa, crop, products),
                propertyName: plan.propertyName ?? '',
            })),
    );
}

export const copiesOfPlans = (reader: Reader, planIds: string[]) => copiesWhere(reader, sql`id IN ${planIds}`);

/** The customer's plans that are still in the ground or yet to be planted, and any that are already chosen. */
export function openPlansOf(reader: Reader, customerId: string, chosenIds: string[] = []): Promise<PlanChoice[]> {
    const isOpen = sql`status IN ('planned', 'planted') AND season >= ${shiftSeason(seasonOf(today()), -1)}`;
    return copiesWhere(reader, sql`customerId = ${customerId} AND (${isOpen} OR id IN ${chosenIds})`);
}

export const plansToChooseFrom = (customerId: string, chosenIds?: string[]) => openPlansOf(db, customerId, chosenIds);

async function filledFromPlans(reader: Reader, project: Project, planIds: string[]): Promise<Project> {
    const copies = await copiesWhere(reader, sql`id IN ${planIds} AND customerId = ${project.customerId}`);
    const oldLand = project.crops.map(crop => crop.propertyId);
    return {
        ...project,
        ...withPlans(project, copies),
        budgetCents: project.lines.some(line => line.fromPlan) ? 0 : project.budgetCents,
        propertyIds: project.propertyIds.filter(id => !oldLand.includes(id)),
    };
}

/** Each value that `fillFromPlans` would change. */
export async function previewFromPlans(projectId: string, planIds: string[]): Promise<ContentChange[]> {
    const project = await db.require(Project, projectId);
    return changesBetween(
        {content: project},
        {content: parseFields(Project, await filledFromPlans(db, project, planIds))},
    );
}

/** Takes the crops, and in a crop-cost project the budget, from these plans as they are now. */
export function fillFromPlans(projectId: string, planIds: string[]): Promise<Undo> {
    return writeWithUndo(async transaction =>
        transaction.save(
            Project,
            await filledFromPlans(transaction, await transaction.require(Project, projectId), planIds),
        ),
    );
}
