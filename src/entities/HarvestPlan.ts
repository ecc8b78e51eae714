import {z} from 'zod';
import {inputsCostCents} from '../rules/harvest/inputs';
import {areaOf, dateProblems, expectedKgOf, PLAN_STATUSES, spanOf} from '../rules/harvest/plan';
import {CULTIVAR_GROUPS, MANAGEMENT_LEVELS, SOIL_CLASSES, WATER_REGIMES} from '../rules/harvest/plantingWindows';
import {FIELD_STAFF} from '../rules/roles';
import {AREA_UNITS, MASS_UNITS} from '../rules/units';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, flag, id, list, name, notes, optional, percent, ref, season, text} from './core/fields';
import {yieldKgHa} from './Crop';
import {plantsHa} from './Cultivar';
import {inputFields, MAX_INPUT_LINES} from './InputPackage';
import {prntPct} from './Product';

const areaHa = () => z.number().positive().max(1_000_000);
/** A rate, not an amount: it keeps its fraction, so that a cost typed per alqueire reads back as typed. */
const centsPerHa = () => z.number().min(0).max(1_000_000_00);

/** The liming's two figures, and the product for each need. */
export const doseChoices = z.object({
    targetSaturation: percent(),
    prntPct: prntPct(),
    lime: optional(id()),
    gypsum: optional(id()),
    phosphate: optional(id()),
    potash: optional(id()),
});
export type DoseChoices = z.output<typeof doseChoices>;

/** The columns that tell what a plan will give, and when. */
const OUTLOOK = [
    'id',
    'cropId',
    'areaHa',
    'yieldKgHa',
    'harvestedKg',
    'harvestDate',
    'actualHarvestDate',
    'deleted',
] as const;

export const HarvestPlan = defineEntity({
    name: 'harvestPlan',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        propertyId: ref('property'),
        /** Empty for a plan on the property as a whole. Otherwise the plan's area is their sum. */
        plots: list(z.object({plotId: ref('plot'), areaHa: areaHa()})),
        cropId: ref('crop'),
        season: season(),
        cultivar: text(80),
        status: z.enum(PLAN_STATUSES).default('planned'),
        areaHa: areaHa(),
        /** The first estimate. Later ones are YieldEstimate records. */
        yieldKgHa: yieldKgHa(),
        /** Null for a perennial, and only then. */
        plantDate: optional(calendarDate()),
        harvestDate: calendarDate(),
        actualPlantDate: optional(calendarDate()),
        actualHarvestDate: optional(calendarDate()),
        harvestedKg: optional(z.number().positive().max(1e11)),
        /** The harvest's parts, where its plots were weighed apart. */
        plotHarvests: list(z.object({plotId: id(), harvestedKg: z.number().min(0).max(1e11)})),
        lostDate: optional(calendarDate()),
        lostReason: text(),
        /** The crop that this one follows on the same land. */
        previousPlanId: optional(id()),
        /** The dates that this plan and the crops after it had before one of its steps moved them by `days`. */
        shifts: list(
            z.object({
                step: z.enum(PLAN_STATUSES),
                planId: id(),
                plantDate: calendarDate(),
                harvestDate: calendarDate(),
                days: z.int(),
            }),
        ),

        /** These five choose the planting window. */
        secondCrop: flag(),
        cultivarGroup: optional(z.enum(CULTIVAR_GROUPS)),
        soil: optional(z.enum(SOIL_CLASSES)),
        water: optional(z.enum(WATER_REGIMES)),
        managementLevel: optional(z.enum(MANAGEMENT_LEVELS)),

        /** These four give the seed to buy. */
        plantsHa: optional(plantsHa()),
        rowSpacingCm: optional(z.number().min(5).max(1000)),
        emergencePct: optional(percent().min(10)),
        seedMarginPct: optional(percent()),

        /** Each line keeps the pack and the price that it was costed with. */
        inputs: list(
            z.object({...inputFields, packSize: z.number().positive(), packPriceCents: cents()}),
            MAX_INPUT_LINES,
        ),
        /** The package that the inputs began as. */
        packageName: text(),
        /** The inputs whose doses came from a soil analysis. */
        soilProductIds: list(id(), MAX_INPUT_LINES),
        /** What those doses were worked out with, and a digest of the soil that they were for. */
        dosing: optional(z.object({choices: doseChoices, soilDigest: id()})),
        otherCosts: list(z.object({name: name(80), centsPerHa: centsPerHa()}), 30),
        rentCentsPerHa: optional(centsPerHa()),
        /** Rent paid in grain. */
        rentKgHa: optional(z.number().min(0).max(100_000)),
        /** Per sack; without it, the crop's catalogue price. */
        priceCents: optional(cents()),
        notes: notes(),
        /** The units that this grower thinks in, where they are not the organisation's. */
        areaUnit: optional(z.enum(AREA_UNITS)),
        massUnit: optional(z.enum(MASS_UNITS)),

        expectedKg: z.number().default(0),
        inputsCents: z.number().default(0),
        /** When the land is taken: actual dates where there are any, and the whole season for a perennial. */
        startDate: text(10),
        endDate: text(10),
    },
    indexes: [
        ['customerId', 'season', 'status', 'startDate', 'endDate', 'deleted'],
        ['propertyId', 'startDate', 'endDate', 'areaHa', 'status', 'deleted'],
        // A plan's row is a kilobyte long. The season's totals and the logistics board read only these.
        [
            'season',
            'customerId',
            'propertyId',
            'status',
            'startDate',
            'endDate',
            'expectedKg',
            'inputsCents',
            ...OUTLOOK,
        ],
        ['status', 'endDate', ...OUTLOOK],
    ],
    writers: FIELD_STAFF,
    together: [
        ['propertyId', 'plots', 'areaHa'],
        ['cropId', 'cultivar', 'cultivarGroup'],
        ['season', 'plantDate', 'harvestDate'],
        [
            'status',
            'actualPlantDate',
            'actualHarvestDate',
            'harvestedKg',
            'plotHarvests',
            'lostDate',
            'lostReason',
            'shifts',
        ],
        ['inputs', 'packageName', 'soilProductIds', 'dosing'],
        ['rentCentsPerHa', 'rentKgHa'],
    ],
    naturalKey: plan => [plan.propertyId, plan.plots, plan.areaHa, plan.cropId, plan.season, plan.plantDate],
    derive: plan => {
        const {startDate, endDate} = spanOf(plan);
        const sized = {
            areaHa: areaOf(plan),
            yieldKgHa: plan.yieldKgHa,
            inputs: plan.inputs,
            startDate,
            lostDate: plan.lostDate,
        };
        return {
            areaHa: sized.areaHa,
            expectedKg: expectedKgOf(sized),
            inputsCents: inputsCostCents(sized),
            startDate,
            endDate,
        };
    },
    validate: plan => [
        ...dateProblems(plan),
        plan.status === 'harvested' && plan.harvestedKg === null && {path: 'harvestedKg', key: 'errors.required'},
        plan.status !== 'harvested' &&
            (plan.harvestedKg ?? plan.actualHarvestDate) !== null && {path: 'status', key: 'errors.invalid'},
        plan.status !== 'lost' && plan.lostDate !== null && {path: 'status', key: 'errors.invalid'},
        new Set(plan.plots.map(plot => plot.plotId)).size < plan.plots.length && {path: 'plots', key: 'errors.invalid'},
    ],
});
export type HarvestPlan = RecordOf<typeof HarvestPlan>;
export type PlanInput = HarvestPlan['inputs'][number];
