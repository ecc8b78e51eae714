import {parseFields} from '../../entities/core/parse';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {plainWords} from '../../rules/customers/words';
import {addDays, daysBetween} from '../../rules/dates';
import {assertRefusal} from '../../rules/refusal';
import {tidy} from '../../rules/units';
import type {Catalogue} from '../harvest/catalogue';
import type {PlannedLand} from '../harvest/land';
import {withConsequences, withPackage} from '../harvest/revision';
import type {Change, ImportJob} from './importer';
import type {Entry} from './planEntries';
import {formerDatesOf, sameArea, sameYield} from './planPairing';

type Fields = Change<typeof HarvestPlan>['fields'];

const LOST = /^(lost|perdid[oa]|perda total)$/;

/** A crop planted from January to April, once another of its season has come off the same land, is a second crop. */
function sequenceOf(entry: Entry, neighbours: Entry[]) {
    const planted = entry.plan.plantDate ?? '';
    const previous = neighbours.filter(
        other =>
            other.plan.season === entry.plan.season &&
            other.plotIds[0] === entry.plotIds[0] &&
            (other.plan.harvestDate ?? '~') <= planted,
    );
    const follows = previous.length > 0 && (entry.secondCrop || planted.slice(5, 7) <= '04');
    return {
        secondCrop: entry.secondCrop || follows,
        previousPlanId: follows && previous.length === 1 ? previous[0].id : null,
    };
}

function landIn(entry: Entry, job: ImportJob): Fields {
    const {row, before, plotIds} = entry;
    if (before && sameArea(entry, before) && (plotIds.length === 0 || before.plots.length > 0)) {
        return {};
    }
    const [plotId, other] = before?.plots.length ? before.plots.map(use => use.plotId) : plotIds;
    if (other) {
        job.refuse(row.line, before?.plots.length ? 'planImport.severalPlots' : 'planImport.twinPlots', {
            name: row.plot ?? '',
        });
    }
    return {areaHa: row.areaHa, plots: plotId ? [{plotId, areaHa: row.areaHa}] : []};
}

/** A sheet that has not heard of a planting or a delay does not undo it, and a planting that moves keeps its cycle. */
function datesIn({row, plan, crop, before}: Entry, here: PlannedLand | undefined, job: ImportJob): Fields {
    const plantDate = crop.perennial ? null : plan.plantDate;
    if (!before?.plantDate || !plantDate || !here) {
        return {plantDate, harvestDate: row.harvestDate ?? before?.harvestDate ?? plan.harvestDate ?? undefined};
    }
    const isAsIn = (dates: Pick<HarvestPlan, 'plantDate' | 'harvestDate'>) =>
        plantDate === dates.plantDate && (row.harvestDate ?? dates.harvestDate) === dates.harvestDate;
    if (isAsIn(before)) {
        return {};
    }
    if (formerDatesOf(before, here).some(isAsIn) || (before.startDate !== before.plantDate && !row.actualPlantDate)) {
        job.mention('planImport.keptDates');
        return {};
    }
    const days = before.actualPlantDate ? 0 : daysBetween(before.plantDate, plantDate);
    return {plantDate, harvestDate: row.harvestDate ?? addDays(before.harvestDate, days)};
}

/** An empty cell never takes back what was recorded. */
function resultsIn({row, plan: {harvestedKg, harvestDate}, before}: Entry): Fields {
    const {actualPlantDate, actualEndDate} = row;
    const planted = actualPlantDate ? {actualPlantDate} : {};
    if (harvestedKg) {
        const isKnown = tidy(before?.harvestedKg ?? 0) === tidy(harvestedKg);
        const actualHarvestDate = actualEndDate ?? before?.actualHarvestDate ?? harvestDate;
        return {
            ...planted,
            status: 'harvested',
            actualHarvestDate,
            lostDate: null,
            ...(!isKnown && {harvestedKg, plotHarvests: []}),
        };
    }
    if (row.status && LOST.test(plainWords(row.status))) {
        return {...planted, status: 'lost', lostDate: actualEndDate ?? before?.lostDate ?? null};
    }
    return actualPlantDate && (before?.status ?? 'planned') === 'planned' ? {...planted, status: 'planted'} : planted;
}

/** With the row's package, and the seed of its cultivar and population. A plan that has the package keeps its own lines. */
function withInputs(fields: Fields, {row, before, crop}: Entry, catalogue: Catalogue, job: ImportJob): Fields {
    const isNamed = (name = '') => plainWords(name) === plainWords(row.packageName ?? '');
    const isNewPackage = !!row.packageName && !isNamed(before?.packageName);
    const recipe = isNewPackage && catalogue.packages.find(({cropId, name}) => cropId === crop.id && isNamed(name));
    if (isNewPackage && !recipe) {
        job.refuse(row.line, 'planImport.unknownPackage', {name: row.packageName ?? '', crop: crop.name});
    }
    try {
        const plan = withConsequences(before, parseFields(HarvestPlan, {...before, ...fields}), catalogue);
        const {inputs, packageName, cultivarGroup} = recipe ? withPackage(plan, recipe, catalogue) : plan;
        return {...fields, inputs, packageName, cultivarGroup};
    } catch (error) {
        assertRefusal(error);
        // Saving the row reports it by its column.
        return fields;
    }
}

interface Surroundings {
    /** The sheet's rows for the same property. */
    neighbours: Entry[];
    here: PlannedLand | undefined;
    catalogue: Catalogue;
}

export function changeOf(
    entry: Entry,
    {neighbours, here, catalogue}: Surroundings,
    job: ImportJob,
): Change<typeof HarvestPlan> {
    const {row, before, id, customerId, propertyId, plan} = entry;
    const {cultivar, notes, plantsHa} = row;
    const fields: Fields = Object.assign(
        {id, customerId, propertyId, cropId: plan.cropId, season: plan.season ?? undefined},
        landIn(entry, job),
        datesIn(entry, here, job),
        resultsIn(entry),
        !before && sequenceOf(entry, neighbours),
        !(before && sameYield(entry, before)) && {yieldKgHa: plan.yieldKgHa},
        cultivar && {cultivar},
        notes && {notes},
        plantsHa && {plantsHa},
    );
    const hasInputs = cultivar || plantsHa || row.packageName;
    return {lines: [row.line], before, fields: hasInputs ? withInputs(fields, entry, catalogue, job) : fields};
}
