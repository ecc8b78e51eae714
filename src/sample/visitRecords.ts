import {Attachment} from '../entities/Attachment';
import {Crop} from '../entities/Crop';
import {HarvestPlan} from '../entities/HarvestPlan';
import {Product, type ProductCategory} from '../entities/Product';
import type {Visit} from '../entities/Visit';
import type {Observation, Recommendation, Spray} from '../entities/visitRecord';
import {currentLanguage, LANGUAGES} from '../locales/language';
import {sampleVisits} from '../locales/sampleVisits';
import {addDays, type CalendarDate, daysBetween} from '../rules/dates';
import {stageCalendar, stageOn} from '../rules/harvest/stages';
import {groupBy} from '../lib/lists';
import {starterTargetId, starterTargets} from '../services/scouting/starterTargets';
import {aimedAt} from '../services/scouting/targets';
import {addSamplePhoto} from './photos';
import type {Sample} from './sample';

export type Phrase = keyof typeof sampleVisits;

/** The demo is written in its visitor's language. */
export const say = (phrase: Phrase) => sampleVisits[phrase][LANGUAGES.indexOf(currentLanguage())];

type Finding = Pick<Observation, 'severity' | 'count' | 'countUnit'> & {
    problem?: Phrase;
    note: Phrase;
    /** The share of the crop's cycle from which this is found. */
    from: number;
    remedy?: [ProductCategory, dosePerHa: number, note: Phrase];
};

// prettier-ignore
const FINDINGS: Finding[] = [
    {from: 0, severity: 'none', count: 12, countUnit: 'perMetre', note: 'evenStand'},
    {from: 0, problem: 'weed', severity: 'medium', count: 3, countUnit: 'perSquareMetre', note: 'patches',
        remedy: ['herbicide', 2.5, 'earlyMorning']},
    {from: 0.2, problem: 'worm', severity: 'low', count: 6, countUnit: 'percentOfPlants', note: 'belowLevel'},
    {from: 0.4, problem: 'leafSpot', severity: 'medium', count: 5, countUnit: 'percentOfLeaf', note: 'lowerLeaves',
        remedy: ['fungicide', 0.4, 'repeat']},
    {from: 0.5, problem: 'bug', severity: 'high', count: 3, countUnit: 'perMetre', note: 'forestEdge',
        remedy: ['insecticide', 0.75, 'borders']},
];

export const MADE_UP_INTERVALS: Partial<Record<ProductCategory, {preHarvestDays: number; reentryHours: number}>> = {
    fungicide: {preHarvestDays: 21, reentryHours: 24},
    insecticide: {preHarvestDays: 14, reentryHours: 24},
};
const BUG_POINTS = [2, 4, 3, 5, 2, 3, 1, 4, 3, 3].map(count => ({count, position: null}));

type FieldRecord = Pick<Visit, 'observations' | 'sprays' | 'recommendations' | 'notes'>;

/** Gives a function that makes up what an agent found on a day, true to the crops that were then in the ground. */
export function fieldRecorder(sample: Sample) {
    const plansOf = groupBy(sample.all(HarvestPlan), plan => plan.customerId);
    const crops = new Map(sample.all(Crop).map(crop => [crop.id, crop]));

    const bugs = starterTargets().find(({id}) => id === starterTargetId('stinkBugs'));

    return (customerId: string, propertyId: string | null, date: CalendarDate): FieldRecord => {
        const observations: Observation[] = [];
        const recommendations: Recommendation[] = [];
        const sprays: Spray[] = [];
        const plan = plansOf
            .get(customerId)
            ?.find(one => one.propertyId === propertyId && one.startDate <= date && date < one.endDate);
        if (!plan) {
            return {observations, sprays, recommendations, notes: say('offSeason')};
        }
        const crop = crops.get(plan.cropId) as Crop;
        const stage = stageOn(date, {status: 'planted'}, stageCalendar(plan, crop, []))?.code ?? '';
        const findings = FINDINGS.filter(({from}) => from <= daysBetween(plan.startDate, date) / crop.cycleDays);
        const plots = plan.plots.length > 0 ? plan.plots.slice(0, 2) : [{plotId: null, areaHa: plan.areaHa}];
        for (const {plotId, areaHa} of plots) {
            const {problem, severity, count, countUnit, note, remedy} = sample.random.pick(findings.slice(-3));
            const seen = {problem: problem ? say(problem) : '', severity, count, countUnit, note: say(note)};
            const noted = {id: sample.nextId(), plotId, cropId: crop.id, stage, ...seen};
            const judged = problem === 'bug' && bugs?.cropId === crop.id && aimedAt(noted, bugs, crop.stages, areaHa);
            const finding =
                judged && judged.scouting ? {...judged, scouting: {...judged.scouting, points: BUG_POINTS}} : noted;
            observations.push(finding);
            const product = remedy && sample.all(Product).find(({category}) => category === remedy[0]);
            if (!product) {
                continue;
            }
            const dosed = {
                productId: product.id,
                productName: product.name,
                doseUnit: product.doseUnit,
                dosePerHa: remedy[1],
            };
            const advice = {id: sample.nextId(), areaHa: Number(areaHa.toFixed(2)), note: say(remedy[2])};
            const [intervals, applyBy] = [MADE_UP_INTERVALS[product.category], addDays(date, 3)];
            if (!intervals) {
                recommendations.push({...advice, ...dosed, plotId});
            } else if (daysBetween(applyBy, plan.endDate) >= intervals.preHarvestDays) {
                const where = {target: finding.problem, cropId: crop.id, plotIds: plotId ? [plotId] : []};
                sprays.push({
                    ...advice,
                    ...where,
                    applyBy,
                    products: [{...dosed, ...intervals}],
                    waterLHa: 150,
                    tankL: 2000,
                });
            }
        }
        const notes = recommendations.length + sprays.length > 0 ? say('treat') : say('doingWell');
        return {observations, sprays, recommendations, notes};
    };
}

export function addPhotos(sample: Sample, {id: recordId, customerId, observations, checkIn}: Visit): void {
    observations.forEach(({id: partId}, index) => {
        const file = addSamplePhoto(sample, index + 1);
        sample.add(Attachment, {customerId, recordId, partId, file, position: checkIn?.position});
    });
}

/** A looping scrawl. */
export function scrawl(sample: Sample): number[][] {
    const pace = sample.random.between(0.5, 0.8);
    const points = Array.from({length: 90}, (_, step) => [
        90 + step * 4.6 + 26 * Math.cos(step * pace),
        125 + (75 - step * 0.6) * Math.sin(step * pace) * Math.cos(step / 9),
    ]);
    return [points.flat().map(Math.round)];
}
