import {Customer} from '../../entities/Customer';
import {User} from '../../entities/User';
import type {PdfContent} from '../../factories/pdf';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import type {NamedBytes} from '../../rules/files';
import {marginGrid} from '../../rules/harvest/economics';
import {refuse} from '../../rules/refusal';
import type {Season} from '../../rules/seasons';
import {today} from '../session/clock';
import {db} from '../database';
import {currentSession} from '../session';
import {type PlanDetail, planDetail} from './detail';
import {plansOfCustomer} from './plans';
import {plotResultsOf} from './results';
import {
    breakEvenFacts,
    describeInput,
    inputsInOrder,
    inputsInSacksFact,
    moneyTable,
    planFacts,
    priceFact,
    seedFacts,
} from './wording';
import {makePdf} from '../files/pdf';

type Blocks = PdfContent['blocks'];

const left = (title: string) => ({title});
const right = (title: string) => ({title, align: 'right' as const});

function overview(details: PlanDetail[]): Blocks {
    const rows = details.map(({plan}) => {
        const show = planMeasures(plan, plan.crop);
        const dates = [plan.plantDate && plan.startDate, plan.currentHarvestDate].map(date =>
            date ? formatDate(date) : '',
        );
        return [plan.crop.name, plan.propertyName, ...dates, show.area(plan.areaHa), show.mass(plan.currentKg)];
    });
    const texts = (['common.crop', 'common.property', 'harvest.planting', 'harvest.harvest'] as const).map(key =>
        left(t(key)),
    );
    return [{kind: 'table', columns: [...texts, right(t('harvest.area')), right(t('harvest.production'))], rows}];
}

function resultBlocks({plan, here}: PlanDetail): Blocks {
    if (plan.status !== 'harvested') {
        return [];
    }
    const figures = ['planned', 'actual', 'difference'] as const;
    return [
        {kind: 'heading', level: 2, text: t('harvestResults.againstPlan')},
        {
            kind: 'table',
            columns: [
                left(t('properties.plot')),
                right(t('harvest.area')),
                ...figures.map(key => right(t(`harvestResults.${key}`))),
            ],
            rows: plotResultsOf(plan, here.land.plots).map(result => [
                result.name,
                result.area,
                ...figures.map(key => result[key]),
            ]),
        },
    ];
}

function inputBlocks(detail: PlanDetail): Blocks {
    const rows = inputsInOrder(detail.plan.inputs).map(line => {
        const {name, dose, dates, quantity, packs, cost} = describeInput(line, detail);
        return [name, dose, dates, quantity, packs, cost];
    });
    const columns = [
        ...(['product', 'dose', 'dates'] as const).map(key => left(t(`harvest.inputs.${key}`))),
        ...(['quantity', 'toBuy', 'cost'] as const).map(key => right(t(`harvest.inputs.${key}`))),
    ];
    const total = [t('common.total'), '', '', '', '', formatMoney(detail.plan.inputsCents)];
    return rows.length === 0
        ? []
        : [
              {kind: 'heading', level: 2, text: t('harvest.inputs.title')},
              {kind: 'table', columns, rows, total},
          ];
}

function moneyBlocks(detail: PlanDetail): Blocks {
    const {plan, market, economics} = detail;
    if (!market || economics.costCents === 0) {
        return [];
    }
    const show = planMeasures(plan, plan.crop);
    const {titles, rows} = moneyTable(detail);
    const grid = marginGrid(plan, market);
    const perArea = show.units.moneyPerArea;
    return [
        {kind: 'heading', level: 2, text: t('harvest.money.title')},
        {kind: 'table', columns: titles.map((title, index) => (index === 0 ? left : right)(title)), rows},
        {kind: 'facts', facts: [priceFact(detail), ...breakEvenFacts(detail)]},
        plan.status !== 'lost' && {kind: 'heading', level: 2, text: t('harvest.money.gridIn', {unit: perArea.label})},
        plan.status !== 'lost' && {
            kind: 'table',
            columns: [left(show.units.yield.label), ...grid.pricesCents.map(price => right(formatMoney(price)))],
            rows: grid.rows.map(row => [
                formatNumber(row.yieldKgHa / show.units.yield.factor, 1),
                ...row.centsPerHa.map(cents => formatNumber(cents / perArea.factor, 0)),
            ]),
        },
    ];
}

function planBlocks(detail: PlanDetail): Blocks {
    const {plan, place} = detail;
    const show = planMeasures(plan, plan.crop);
    return [
        {kind: 'heading', text: joinDetails(plan.crop.name, plan.propertyName)},
        {
            kind: 'facts',
            facts: [
                [t('common.status'), t(`harvest.statuses.${plan.status}`)],
                [t('harvest.area'), show.area(plan.areaHa)],
                [t('harvest.yield'), show.yield(plan.currentYieldKgHa)],
                inputsInSacksFact(detail),
                [t('harvest.production'), joinDetails(show.mass(plan.currentKg), show.inKg(plan.currentKg))],
                [t('harvest.estimates.first'), plan.currentYieldKgHa !== plan.yieldKgHa && show.yield(plan.yieldKgHa)],
                ...planFacts(detail),
                ...seedFacts(detail),
            ],
        },
        place.boundaries.length > 0 && {
            kind: 'map',
            height: 130,
            shapes: place.boundaries.map(boundary => ({boundary})),
        },
        plan.calendar.stages.length > 0 && {
            kind: 'text',
            style: 'small',
            text: plan.calendar.stages
                .map(stage => `${stage.code} ${stage.name}: ${formatDate(stage.date, 'dayMonth')}`)
                .join(' · '),
        },
        ...resultBlocks(detail),
        ...inputBlocks(detail),
        ...moneyBlocks(detail),
    ];
}

/** A grower's plans for one season, to hand over. The plans' notes are the agent's own and are not printed. */
export async function growerPlanPdf(customerId: string, season: Season): Promise<NamedBytes> {
    const customer = await db.require(Customer, customerId);
    const adviser = await db.get(User, customer.ownerId);
    const plans = (await plansOfCustomer(customerId)).filter(plan => plan.season === season);
    const details = (await Promise.all(plans.map(plan => planDetail(plan.id)))).filter(detail => !!detail);
    if (details.length === 0) {
        refuse('harvest.empty', '', {season});
    }
    return makePdf({
        organization: currentSession().organization.name,
        title: t('harvest.pdf.title', {season}),
        subtitle: customer.name,
        footer: joinDetails(adviser?.name, adviser?.registration, formatDate(today())),
        blocks: [
            ...(details.length > 1 ? overview(details) : []),
            ...details.flatMap(planBlocks),
            {kind: 'text', style: 'small', text: t('harvest.pdf.caveat')},
        ],
    });
}
