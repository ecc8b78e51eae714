import {Crop} from '../../entities/Crop';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Plot} from '../../entities/Plot';
import {t} from '../../locales';
import {formatDate, formatNumber, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {addDays, type CalendarDate, daysBetween} from '../../rules/dates';
import {cropNamed} from '../../rules/harvest/starterCrops';
import {isUnusualYield} from '../../rules/harvest/yields';
import {newId} from '../../lib/ids';
import {seasonOf} from '../../rules/seasons';
import {tidy} from '../../rules/units';
import {plainWords} from '../../rules/customers/words';
import {sql} from '../database';
import {putFarms} from './farms';
import {putGrowers} from './growers';
import {type Change, defineImporter, type ImportJob, type Matched, storedIds} from './importer';
import {groupBy, memoize} from '../../lib/lists';
import {PLAN_COLUMNS, type PlanRow} from './planColumns';

const CROP_CYCLE = / (safrinha|verao|inverno|[12][ao]? safra|(primeira|segunda) safra|(first|second|1st|2nd) crop)$/;
const SECOND_CYCLE = /safrinha|2[ao]? safra|segunda|second|2nd/;
/** A stored plan of the same crop and area is the same plan, moved, if its planting is this close. */
const MOVED_WITHIN_DAYS = 60;

/** Finds the crop that a cell names: "Milho safrinha" is maize, as a second crop. */
export function cropFinder(crops: Crop[]) {
    return memoize(text => {
        const words = plainWords(text);
        const crop =
            cropNamed(crops, text) ?? cropNamed(crops, words) ?? cropNamed(crops, words.replace(CROP_CYCLE, ''));
        return crop && {crop, secondCrop: SECOND_CYCLE.test(words)};
    });
}

/** The row's plan, with the season and harvest date that follow from its planting where they are left out. */
export function planOf(row: PlanRow, crop: Crop) {
    const {areaHa, plantDate} = row;
    const harvestDate = row.harvestDate ?? (plantDate && addDays(plantDate, crop.cycleDays));
    const season = row.season || (harvestDate && seasonOf(plantDate ?? harvestDate));
    return {cropId: crop.id, season, areaHa, yieldKgHa: row.yieldKgHa(crop.sackKg), plantDate, harvestDate};
}

interface Entry {
    row: PlanRow;
    plan: ReturnType<typeof planOf>;
    crop: Crop;
    secondCrop: boolean;
    id: string;
    customerId: string;
    propertyId: string;
    plotId: string | null;
    before: HarvestPlan | null;
}

async function entriesOf(rows: PlanRow[], job: ImportJob): Promise<Entry[]> {
    const crops = await job.tx.find(Crop);
    const findCrop = cropFinder(crops);
    const entries: Entry[] = [];
    for (const row of rows) {
        const named = findCrop(row.crop);
        if (!named) {
            job.refuse(row.line, 'planImport.unknownCrop', {
                name: row.crop,
                crops: crops.map(({name}) => name).join(', '),
            });
            continue;
        }
        const plan = planOf(row, named.crop);
        if (!plan.plantDate && !named.crop.perennial) {
            job.refuse(row.line, 'planImport.needsPlanting');
        } else if (isUnusualYield(plan.yieldKgHa, named.crop.usualYieldKgHa)) {
            const usual = named.crop.usualYieldKgHa ?? 0;
            job.ask(row.line, 'planImport.unusualYield', {value: plan.yieldKgHa, crop: named.crop.name, usual});
        }
        if (!job.isRefused(row.line)) {
            entries.push({
                row,
                plan,
                crop: named.crop,
                secondCrop: named.secondCrop,
                id: newId(),
                customerId: '',
                propertyId: '',
                plotId: null,
                before: null,
            });
        }
    }
    return entries;
}

/** A plot that does not exist yet is made as large as its largest plan. */
async function putPlots(entries: Entry[], job: ImportJob): Promise<void> {
    const keyOf = (propertyId: string, name: string) => propertyId + plainWords(name);
    const propertyIds = entries.map(entry => entry.propertyId);
    const stored = await job.tx.rows<Plot>(
        sql`SELECT id, propertyId, name FROM ${Plot} WHERE propertyId IN ${propertyIds}`,
    );
    const ids = new Map(stored.map(plot => [keyOf(plot.propertyId, plot.name), plot.id]));
    const changes: Change<typeof Plot>[] = [];
    for (const [key, group] of groupBy(entries, entry => keyOf(entry.propertyId, entry.row.plot ?? ''))) {
        const [{customerId, propertyId, row}] = group;
        const id = ids.get(key) ?? newId();
        group.forEach(entry => (entry.plotId = id));
        if (!ids.has(key)) {
            const areaHa = group.reduce((largest, entry) => Math.max(largest, entry.plan.areaHa), 0);
            const fields = {id, customerId, propertyId, name: row.plot ?? '', areaHa};
            changes.push({lines: group.map(entry => entry.row.line), fields});
        }
    }
    await job.put(Plot, 'planImport.plots', changes);
}

const daysApart = (a: CalendarDate | null, b: CalendarDate | null) => (a && b ? Math.abs(daysBetween(a, b)) : 0);
const sameArea = (entry: Entry, plan: HarvestPlan) => tidy(entry.plan.areaHa) === tidy(plan.areaHa);

/** Ever looser ways for a row to be a stored plan of the same property, crop and season. */
const SAME_PLAN: ((entry: Entry, plan: HarvestPlan) => boolean)[] = [
    (entry, plan) =>
        sameArea(entry, plan) && !daysApart(entry.plan.plantDate, plan.plantDate) && sameYield(entry, plan),
    (entry, plan) => sameArea(entry, plan) && !daysApart(entry.plan.plantDate, plan.plantDate),
    (entry, plan) => !daysApart(entry.plan.plantDate, plan.plantDate),
    (entry, plan) => sameArea(entry, plan) && daysApart(entry.plan.plantDate, plan.plantDate) <= MOVED_WITHIN_DAYS,
];
const sameYield = (entry: Entry, plan: HarvestPlan) => tidy(entry.plan.yieldKgHa) === tidy(plan.yieldKgHa);

function pairWithStored(entries: Entry[], stored: HarvestPlan[]): void {
    const keyOf = (propertyId: string, plan: Pick<Entry['plan'], 'cropId' | 'season'>) =>
        propertyId + plan.cropId + plan.season;
    const unpaired = groupBy(stored, plan => keyOf(plan.propertyId, plan));
    const onSameLand = ({plotId}: Entry, {plots}: HarvestPlan) =>
        !plotId || plots.length === 0 || plots.some(use => use.plotId === plotId);
    for (const isSame of stored.length > 0 ? SAME_PLAN : []) {
        for (const entry of entries.filter(({before}) => !before)) {
            const plans = unpaired.get(keyOf(entry.propertyId, entry.plan)) ?? [];
            const at = plans.findIndex(plan => onSameLand(entry, plan) && isSame(entry, plan));
            if (at >= 0) {
                [entry.before] = plans.splice(at, 1);
                entry.id = entry.before.id;
            }
        }
    }
}

/** A crop planted from January to April, once another of its season has come off the same land, is a second crop. */
function sequenceOf(entry: Entry, neighbours: Entry[]) {
    const planted = entry.plan.plantDate ?? '';
    const previous = neighbours.filter(
        other =>
            other.plan.season === entry.plan.season &&
            other.plotId === entry.plotId &&
            (other.plan.harvestDate ?? '~') <= planted,
    );
    const follows = previous.length > 0 && (entry.secondCrop || planted.slice(5, 7) <= '04');
    return {
        secondCrop: entry.secondCrop || follows,
        previousPlanId: follows && previous.length === 1 ? previous[0].id : null,
    };
}

function changeOf(entry: Entry, neighbours: Entry[], job: ImportJob): Change<typeof HarvestPlan> {
    const {row, before, id, customerId, propertyId} = entry;
    const {cropId, areaHa, yieldKgHa} = entry.plan;
    const plotId = entry.plotId ?? before?.plots[0]?.plotId;
    const keepsArea = before && sameArea(entry, before) && (!entry.plotId || before.plots.length > 0);
    if (before && !keepsArea && before.plots.length > 1) {
        job.refuse(row.line, 'planImport.severalPlots');
    }
    const sequence = before ? null : sequenceOf(entry, neighbours);
    const fields: Change<typeof HarvestPlan>['fields'] = {
        id,
        customerId,
        propertyId,
        cropId,
        areaHa: keepsArea ? undefined : areaHa,
        plots: keepsArea ? undefined : plotId ? [{plotId, areaHa}] : [],
        season: entry.plan.season ?? undefined,
        yieldKgHa: before && sameYield(entry, before) ? undefined : yieldKgHa,
        plantDate: entry.crop.perennial ? null : entry.plan.plantDate,
        harvestDate: (before ? row.harvestDate : entry.plan.harvestDate) ?? undefined,
        cultivar: row.cultivar ?? undefined,
        notes: row.notes ?? undefined,
        secondCrop: sequence?.secondCrop,
        previousPlanId: sequence?.previousPlanId,
    };
    return {lines: [row.line], before, fields};
}

export const planImporter = defineImporter({
    title: 'planImport.title',
    hint: 'planImport.hint',
    columns: PLAN_COLUMNS,
    makesCustomers: true,
    describe: row => ({
        title: joinDetails(row.name, row.property, row.plot),
        details: joinDetails(
            [row.crop, row.season].join(' ').trim(),
            formatArea(row.areaHa),
            row.yieldKgHa(1) === row.yieldKgHa(2)
                ? `${formatNumber(row.yieldKgHa(1))} kg/ha`
                : `${formatNumber(row.yieldKgHa(1))} ${t('common.units.sack')}/ha`,
            [row.plantDate, row.harvestDate].flatMap(date => (date ? [formatDate(date)] : [])).join(' – '),
        ),
    }),
    async save(rows, job) {
        const isLive = (entry: Entry) => !job.isRefused(entry.row.line);
        let entries = await entriesOf(rows, job);
        const customers = await putGrowers(
            entries.map(entry => entry.row),
            job,
        );
        entries = entries.filter(isLive);
        const farms = entries.map(({row: {line, property: name, municipality, state, propertyAreaHa: areaHa}}) => {
            return {line, customer: customers.get(line) as Matched, name, municipality, state, areaHa};
        });
        const properties = await putFarms(farms, job, false);
        entries = entries.filter(isLive);
        for (const entry of entries) {
            entry.customerId = (customers.get(entry.row.line) as Matched).id;
            entry.propertyId = (properties.get(entry.row.line) as Matched).id;
        }
        await putPlots(
            entries.filter(entry => entry.row.plot),
            job,
        );
        const byProperty = groupBy(entries, entry => entry.propertyId);
        pairWithStored(
            entries,
            await job.tx.find(HarvestPlan, sql`propertyId IN ${storedIds([...properties.values()])}`),
        );
        const changes = entries.map(entry => changeOf(entry, byProperty.get(entry.propertyId) ?? [], job));
        await job.put(HarvestPlan, 'planImport.title', changes);
    },
});
