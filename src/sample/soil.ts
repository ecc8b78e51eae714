import {parseFields} from '../entities/core/parse';
import {Crop} from '../entities/Crop';
import {Cultivar} from '../entities/Cultivar';
import {Customer} from '../entities/Customer';
import {HarvestPlan} from '../entities/HarvestPlan';
import {NutrientTable} from '../entities/NutrientTable';
import {Plot} from '../entities/Plot';
import {Product} from '../entities/Product';
import {landOf, Property} from '../entities/Property';
import {SalesOrder} from '../entities/SalesOrder';
import {SoilAnalysis} from '../entities/SoilAnalysis';
import {type Random, seededRandom} from '../lib/random';
import {t} from '../locales';
import {addDays, type CalendarDate} from '../rules/dates';
import {packsToBuy, quantityOf} from '../rules/harvest/inputs';
import {starterCropId} from '../rules/harvest/starterCrops';
import {seasonOf, startYearOf} from '../rules/seasons';
import {catalogueOf} from '../services/harvest/catalogue';
import {withConsequences} from '../services/harvest/revision';
import {dosedInputs, proposedChoices} from '../services/soil/doses';
import {soilOf} from '../services/soil/planSoil';
import type {Sample} from './sample';

const MOST_PLOTS_SAMPLED = 3000;
/** Among the first agent's growers, the one whom the sample's projects give a soil correction. */
const LIMED_GROWER = 5;

// prettier-ignore
const TABLES = [
    ['pMehlich', [[3, 110], [6, 90], [12, 70], [null, 50]]],
    ['potassium', [[40, 120], [80, 100], [120, 80], [null, 50]]],
] as const;

function addTables(sample: Sample, date: CalendarDate): void {
    for (const cropId of (['soybean', 'maize', 'wheat', 'beans'] as const).map(starterCropId)) {
        for (const [soilTest, steps] of TABLES) {
            const bands = steps.map(([upToMgDm3, nutrientKgHa]) => ({upToMgDm3, nutrientKgHa}));
            sample.add(NutrientTable, {
                cropId,
                soilTest,
                date,
                bands,
                source: t('sampleCatalogue.madeUp'),
                isExample: true,
            });
        }
    }
}

/** `fertility` runs from 0, acid and poor, to 1. */
function addAnalysis(
    sample: Sample,
    random: Random,
    plot: Plot,
    date: CalendarDate,
    fertility: number,
    depthFromCm = 0,
) {
    const level = (poor: number, rich: number) =>
        Number(((poor + (rich - poor) * fertility) * random.between(0.92, 1.08)).toFixed(2));
    sample.add(SoilAnalysis, {
        ...{customerId: plot.customerId, propertyId: plot.propertyId, plotId: plot.id},
        ...{date, depthFromCm, depthToCm: depthFromCm + 20},
        sample: String(1000 + sample.all(SoilAnalysis).length),
        laboratory: 'Laboratório Vale Verde',
        ph: level(4.2, 5.8),
        calcium: level(0.8, 6),
        magnesium: level(0.3, 2),
        potassium: level(0.06, 0.45),
        aluminium: level(0.9 * (1 - fertility), 0),
        acidity: level(6.5, 3),
        pMehlich: level(2, 18),
        clayPct: Math.round(level(52, 62)),
        organicMatterPct: level(2, 4),
    });
}

/** Takes a plan from its analyses to its doses and seed, and orders what has not been ordered of them. */
function followThrough(sample: Sample, plan: HarvestPlan, {ownerId}: Customer, date: CalendarDate): void {
    const {customerId, propertyId, cropId, season} = plan;
    const isHere = (record: {propertyId: string}) => record.propertyId === propertyId;
    const property = sample.all(Property).find(({id}) => id === propertyId) as Property;
    const sown = withConsequences(
        plan,
        {...plan, plantsHa: 280_000, rowSpacingCm: 45, emergencePct: 88, seedMarginPct: 3},
        catalogueOf(sample.all(Cultivar), [], sample.all(Product)),
    );
    const soil = soilOf(sown, {
        crop: sample.all(Crop).find(({id}) => id === cropId) as Crop,
        here: {land: landOf(property, sample.all(Plot).filter(isHere)), plans: []},
        analyses: sample.all(SoilAnalysis).filter(isHere),
        tables: sample.all(NutrientTable).filter(table => table.cropId === cropId),
        listed: sample.all(Product),
    });
    Object.assign(plan, parseFields(HarvestPlan, {...sown, ...dosedInputs(soil, proposedChoices(soil), date)}));

    const ordered = sample
        .all(SalesOrder)
        .filter(order => order.customerId === customerId && order.season === season && order.status === 'confirmed')
        .flatMap(order => order.lines.map(line => line.productId));
    const lines = plan.inputs
        .filter(
            ({productId}) =>
                !ordered.includes(productId) &&
                (plan.soilProductIds.includes(productId) || soil.products.get(productId)?.category === 'seed'),
        )
        .map(line => ({
            productId: line.productId,
            quantity: packsToBuy(quantityOf(line, plan.areaHa), line.packSize),
            unitPriceCents: line.packPriceCents,
        }));
    sample.add(SalesOrder, {
        ...{customerId, season, date, lines, agentId: ownerId, status: 'confirmed' as const},
        ...{paymentTermDays: 0, paidDate: date, deliveryDate: addDays(date, 20), createdAt: Date.parse(date)},
    });
}

/** Analyses from two winters. Some plots have only the old one, and some none. */
export function addSoil(sample: Sample): void {
    const random = seededRandom(sample.seed);
    const season = seasonOf(sample.today);
    const year = startYearOf(season);
    const plans = sample.all(HarvestPlan).filter(plan => plan.season === season && plan.status !== 'lost');
    const planned = new Set(plans.map(plan => plan.customerId));
    const growers = sample.all(Customer).filter(customer => planned.has(customer.id));
    const limed = growers.filter(customer => customer.ownerId === growers[0].ownerId)[LIMED_GROWER];

    addTables(sample, `${year}-05-01`);
    sample
        .all(Plot)
        .slice(0, MOST_PLOTS_SAMPLED)
        .forEach((plot, index) => {
            const isLimed = plot.customerId === limed?.id;
            const fertility = isLimed ? random.between(0.25, 0.4) : random.between(0.4, 0.9);
            const dates = [`${year - 3}-06-10`, `${year}-06-12`].slice(0, isLimed ? 2 : index % 19);
            dates.forEach((date, at) => addAnalysis(sample, random, plot, date, fertility + (at === 0 ? 0.1 : 0)));
            plot.soil = dates.length > 0 ? 'clay' : null;
            if (isLimed) {
                addAnalysis(sample, random, plot, dates[1], fertility / 3, 20);
            }
        });
    const followed = plans.find(plan => plan.customerId === limed?.id);
    if (followed) {
        followThrough(sample, followed, limed, `${year}-06-30`);
    }
}
