import type {Cultivar} from '../../entities/Cultivar';
import type {PlanInput} from '../../entities/HarvestPlan';
import type {DoseUnit} from '../../entities/Product';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {lineCostCents, packsToBuy, quantityOf, scheduleOf} from '../../rules/harvest/inputs';
import {seedRateOf} from '../../rules/harvest/seed';
import type {PlanDetail} from './detail';
import {seedDoseIn} from './revision';

// What the plan's page and the grower's PDF both say.

type Fact = [label: string, value: string | false | null];

export const formatQuantity = (quantity: number, unit?: DoseUnit) =>
    `${formatNumber(quantity, quantity < 10 ? 3 : 1)} ${unit ? t(`products.doseUnits.${unit}`) : ''}`.trim();

export function planFacts({plan, plotNames}: PlanDetail): Fact[] {
    const dated = (planned: string | null, actual: string | null) =>
        actual && planned && actual !== planned
            ? t('harvest.actualAndPlanned', {actual: formatDate(actual), planned: formatDate(planned)})
            : planned && formatDate(planned);
    return [
        [t('harvest.plots'), plotNames.join(', ')],
        [t('harvest.cultivar'), plan.cultivar],
        [t('harvest.planting'), dated(plan.plantDate, plan.actualPlantDate)],
        [t('harvest.harvest'), dated(plan.harvestDate, plan.actualHarvestDate)],
        [t('harvest.statuses.lost'), plan.lostDate && joinDetails(formatDate(plan.lostDate), plan.lostReason)],
    ];
}

export function describeInput(line: PlanInput, {plan, products}: PlanDetail) {
    const product = products.get(line.productId);
    const applications = scheduleOf({...plan, inputs: [line]});
    const isCut = applications.length < line.applications;
    const used = {...line, applications: applications.length};
    const quantity = quantityOf(used, plan.areaHa);
    const dose = `${formatQuantity(line.doseHa, product?.doseUnit)}/ha`;
    return {
        name: product?.name ?? t('harvest.inputs.product'),
        dose: line.applications > 1 ? `${line.applications} × ${dose}` : dose,
        dates: applications.map(({date}) => formatDate(date, 'dayMonth')).join(', '),
        quantity: formatQuantity(quantity, product?.doseUnit),
        packs: `${formatNumber(packsToBuy(quantity, line.packSize))} × ${product?.unit ?? ''}`,
        cost: formatMoney(isCut ? sumOf(applications, each => each.valueCents) : lineCostCents(line, plan.areaHa)),
    };
}

export const inputsInOrder = (inputs: PlanInput[]) => [...inputs].sort((a, b) => a.day - b.day);

/** The costs, the revenue and the margin, each for one unit of area and in all. */
export function moneyTable({plan, economics, market}: PlanDetail): {titles: string[]; rows: string[][]} {
    const perArea = planMeasures(plan, plan.crop).units.moneyPerArea;
    const lines: [string, number | false][] = [
        [t('harvest.inputs.title'), economics.inputsCents || false],
        [t('harvest.money.otherCosts'), economics.otherCents || false],
        [t('harvest.money.rent'), economics.rentCents || false],
        [t('harvest.money.cost'), economics.costCents],
        [t('harvest.money.revenue'), !!market && economics.revenueCents],
        [t('harvest.money.margin'), !!market && economics.marginCents],
    ];
    return {
        titles: [t('harvest.money.costName'), perArea.label, t('common.total')],
        rows: lines.flatMap(([name, cents]) =>
            cents === false ? [] : [[name, formatNumber(cents / plan.areaHa / perArea.factor, 0), formatMoney(cents)]],
        ),
    };
}

export function priceFact({plan, market}: PlanDetail): Fact {
    const isExample = plan.priceCents === null && plan.crop.priceIsExample;
    return [t(isExample ? 'crops.example' : 'crops.price'), market && planMeasures(plan).perSack(market.priceCents)];
}

export function breakEvenFacts({plan, economics: {breakEvenKgHa, breakEvenPriceCents}}: PlanDetail): Fact[] {
    const show = planMeasures(plan, plan.crop);
    return [
        [t('harvest.money.breakEvenYield'), breakEvenKgHa !== null && show.sacksPerArea(breakEvenKgHa)],
        [t('harvest.money.breakEvenPrice'), breakEvenPriceCents !== null && show.perSack(breakEvenPriceCents)],
    ];
}

/** What the inputs cost in the grower's own currency: grain, at the plan's price. */
export function inputsInSacksFact({plan, market}: PlanDetail): Fact {
    const show = planMeasures(plan, plan.crop);
    const kgHa = market?.priceCents ? (plan.inputsCents / plan.areaHa / market.priceCents) * market.sackKg : 0;
    const params = {cost: show.sacksPerArea(kgHa), yield: show.sacksPerArea(plan.currentYieldKgHa)};
    return [t('harvest.money.inputsInSacks'), kgHa > 0 && t('harvest.money.sacksOf', params)];
}

export function describeCultivar({cycleDays, cultivarGroup: group, thousandSeedG: grams}: Cultivar): string {
    return joinDetails(
        !!cycleDays && t('harvest.days', {count: cycleDays}),
        group && t('windows.group', {group}),
        !!grams && t('cultivars.gramsAThousand', {grams}),
    );
}

export function seedFacts({
    plan,
    cultivar,
    seedProduct: product,
}: Pick<PlanDetail, 'plan' | 'cultivar' | 'seedProduct'>): Fact[] {
    const {plantsHa} = plan;
    if (!plantsHa) {
        return [];
    }
    const rate = seedRateOf({...plan, plantsHa}, cultivar?.thousandSeedG ?? null);
    const doseHa = product && seedDoseIn(product, rate);
    return [
        [t('harvest.counts.plantsPerHa'), formatNumber(plantsHa, 0)],
        [t('cultivars.seedsPerM'), !!rate.seedsPerM && formatNumber(rate.seedsPerM, 1)],
        [t('cultivars.seedRate'), !!rate.kgHa && `${formatNumber(rate.kgHa, 1)} kg/ha`],
        [
            t('cultivars.seedToBuy'),
            !!doseHa && `${formatNumber(packsToBuy(doseHa * plan.areaHa, product.packSize))} × ${product.unit}`,
        ],
    ];
}
