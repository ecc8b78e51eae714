import {overuseProblem} from '../../entities/checks/overuse';
import type {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Product} from '../../entities/Product';
import {inChunks} from '../../lib/chunks';
import {alreadyPlanned, copiedToNextSeason} from '../../rules/harvest/copy';
import {overusesOf} from '../../rules/harvest/landUse';
import {byId} from '../../lib/lists';
import type {Problem} from '../../rules/refusal';
import {type Season, shiftSeason} from '../../rules/seasons';
import {db, type Page, sql} from '../database';
import {listCrops} from './catalogue';
import {atCataloguePrices} from './costing';
import {matching, type PlanFilter, propertyOfPlan} from './filter';
import {loadLands, type PlannedLand} from './land';
import {pageOfPlans, plansByCustomer} from './plans';

const PROPERTIES_PER_TURN = 250;

export const ALREADY_PLANNED: Problem = {path: '', key: 'harvest.copy.alreadyPlanned'};
const BY_CHOICE: Problem = {path: '', key: 'harvest.copy.byChoice'};

/** The season to fill from the one before, for one grower or for all but the inactive. */
export interface CopyChoice {
    season: Season;
    customerId?: string;
}

interface Verdict {
    /** Of the plan that is copied. */
    id: string;
    plan: HarvestPlan;
    /** Why it is left out, if it is. */
    problem: Problem | null;
}

export interface Copy extends Verdict {
    customerName: string;
    propertyName: string;
    cropName: string;
    formerAreaHa: number;
}

/** It lets the screen draw, and throws to cancel. */
export type OnProgress = (fraction: number) => Promise<void>;

const sourcesOf = ({season, customerId}: CopyChoice): PlanFilter => ({
    season: shiftSeason(season, -1),
    customerId,
    skipsInactive: !customerId,
});

const everySource = (choice: CopyChoice) =>
    sql`${HarvestPlan} p JOIN ${Customer} c ON c.id = p.customerId WHERE ${matching(sourcesOf(choice))}`;

function obstacleTo(copy: HarvestPlan, {land, plans}: PlannedLand, crops: Crop[]): Problem | null {
    if (!crops.some(crop => crop.id === copy.cropId && crop.active)) {
        return {path: '', key: 'harvest.copy.cropRetired'};
    }
    const [overuse] = overusesOf(copy, plans, land);
    return overuse ? overuseProblem(overuse, crops) : null;
}

/** A property's plans compete for its land, so they are judged together, whichever of them are in view. */
async function openJudge(season: Season) {
    const former = shiftSeason(season, -1);
    const crops = await listCrops();
    const products = byId(await db.find(Product));

    // Lime and gypsum that an analysis called for are spread once.
    const yearlyInputs = ({inputs, soilProductIds}: HarvestPlan) =>
        inputs.filter(
            ({productId}) =>
                !soilProductIds.includes(productId) || products.get(productId)?.category !== 'soilAmendment',
        );

    function verdictsOn(here: PlannedLand): Verdict[] {
        // Where a lost crop was replanted, the crop that took its place has the first claim on the land.
        const sources = here.plans
            .filter(plan => plan.season === former)
            .sort((a, b) => Number(a.status === 'lost') - Number(b.status === 'lost'));
        const copies = sources.map(source =>
            Object.assign(copiedToNextSeason(source, here.land), {
                inputs: atCataloguePrices(yearlyInputs(source), products),
            }),
        );
        const planned = alreadyPlanned(copies, here.plans);
        return copies.map((plan, at) => {
            const problem = planned.has(plan) ? ALREADY_PLANNED : obstacleTo(plan, here, crops);
            if (!problem) {
                here.plans.push(plan);
            }
            return {id: sources[at].id, plan, problem};
        });
    }
    return async (properties: {propertyId: string}[]) => {
        const ids = properties.map(({propertyId}) => propertyId);
        return [...(await loadLands(db, ids, sql`+season >= ${former}`)).values()].flatMap(verdictsOn);
    };
}

/** A page of what the copy would make. Only that page's properties are read, and nothing is stored. */
export async function previewCopy(choice: CopyChoice, page: Page): Promise<Copy[]> {
    const hasLand = sql`EXISTS (SELECT 1 FROM ${propertyOfPlan} AND deleted = 0)`;
    const sources = await db.rows<Omit<Copy, 'plan' | 'problem'> & {propertyId: string}>(sql`
        SELECT p.id, p.propertyId, p.areaHa AS formerAreaHa, c.name AS customerName,
            (SELECT name FROM property WHERE id = p.propertyId) AS propertyName,
            (SELECT name FROM crop WHERE id = p.cropId) AS cropName
        FROM ${plansByCustomer} WHERE ${await pageOfPlans(sql`${matching(sourcesOf(choice))} AND ${hasLand}`, page)}`);
    const judge = await openJudge(choice.season);
    const verdicts = byId(await judge(sources));
    return sources.flatMap(source => {
        const verdict = verdicts.get(source.id);
        return verdict ? {...source, ...verdict} : [];
    });
}

/** The plans that there are to copy, unchecked: the most that the copy can make. */
export async function totalToCopy(choice: CopyChoice) {
    const [total] = await db.rows<{plans: number; areaHa: number}>(
        sql`SELECT count(*) AS plans, total(p.areaHa) AS areaHa FROM ${everySource(choice)}`,
    );
    return {...choice, ...total};
}

/** Judges every plan as its page of the preview does. `leftOut` has the reason for each that is not among `plans`. */
export async function checkCopy(choice: CopyChoice, unwantedIds?: ReadonlySet<string>, onProgress?: OnProgress) {
    const properties = await db.rows<{propertyId: string}>(
        sql`SELECT p.propertyId FROM ${everySource(choice)} GROUP BY p.customerId, p.propertyId`,
    );
    const judge = await openJudge(choice.season);
    const plans: HarvestPlan[] = [];
    const leftOut: Problem[] = [];
    for (const [turn, batch] of inChunks(properties, PROPERTIES_PER_TURN).entries()) {
        await onProgress?.((turn * PROPERTIES_PER_TURN) / properties.length);
        for (const {id, plan, problem} of await judge(batch)) {
            if (problem || unwantedIds?.has(id)) {
                leftOut.push(problem ?? BY_CHOICE);
            } else {
                plans.push(plan);
            }
        }
    }
    return {plans, leftOut};
}
