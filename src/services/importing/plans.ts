import {HarvestPlan} from '../../entities/HarvestPlan';
import {Plot} from '../../entities/Plot';
import {t} from '../../locales';
import {formatDate, formatNumber, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {inMovingOrder} from '../../rules/harvest/sequence';
import {newId} from '../../lib/ids';
import {tidy} from '../../rules/units';
import {plainWords} from '../../rules/customers/words';
import {sql} from '../database';
import {loadCatalogue} from '../harvest/catalogue';
import {loadLands} from '../harvest/land';
import {putFarms} from './farms';
import {putGrowers} from './growers';
import {type Change, defineImporter, type ImportJob, type Matched, storedIds} from './importer';
import {groupBy} from '../../lib/lists';
import {changeOf} from './planChanges';
import {PLAN_COLUMNS} from './planColumns';
import {entriesOf, type Entry} from './planEntries';
import {pairWithStored} from './planPairing';

/** The most that these rows have in the ground at one time. */
function fullestHa(entries: Entry[]): number {
    const takenOn = (day: string) =>
        entries
            .filter(({plan}) => (plan.plantDate ?? '') <= day && day < (plan.harvestDate ?? '~'))
            .reduce((sum, {plan}) => sum + plan.areaHa, 0);
    return entries.reduce(
        (most, {plan}) => Math.max(most, plan.areaHa, plan.plantDate ? tidy(takenOn(plan.plantDate)) : 0),
        0,
    );
}

/** A plot that does not exist yet is made just large enough for its plans. */
async function putPlots(entries: Entry[], job: ImportJob): Promise<void> {
    const keyOf = (propertyId: string, name: string) => propertyId + plainWords(name);
    const propertyIds = entries.map(entry => entry.propertyId);
    const stored = groupBy(
        await job.tx.rows<Plot>(sql`SELECT id, propertyId, name FROM ${Plot} WHERE propertyId IN ${propertyIds}`),
        plot => keyOf(plot.propertyId, plot.name),
    );
    const changes: Change<typeof Plot>[] = [];
    for (const [key, group] of groupBy(entries, entry => keyOf(entry.propertyId, entry.row.plot ?? ''))) {
        const [{customerId, propertyId, row}] = group;
        const ids = stored.get(key)?.map(plot => plot.id) ?? [newId()];
        group.forEach(entry => (entry.plotIds = ids));
        if (!stored.has(key)) {
            const fields = {id: ids[0], customerId, propertyId, name: row.plot ?? '', areaHa: fullestHa(group)};
            changes.push({lines: group.map(entry => entry.row.line), fields});
        }
    }
    await job.put(Plot, 'planImport.plots', changes);
}

/** Plans that give land up go before those that take it. */
function inSavingOrder(changes: Change<typeof HarvestPlan>[]): Change<typeof HarvestPlan>[] {
    const stored = changes.filter(change => change.before);
    const ordered = inMovingOrder(stored, ({before, fields}) => [
        before?.endDate ?? '',
        fields.actualHarvestDate ?? fields.harvestDate ?? '',
    ]);
    const onlyGrows = ({before, fields}: (typeof changes)[number]) =>
        !fields.harvestDate && (fields.areaHa ?? 0) > (before?.areaHa ?? 0);
    return [
        ...ordered.filter(change => !onlyGrows(change)),
        ...ordered.filter(onlyGrows),
        ...changes.filter(change => !change.before),
    ];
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
            row.cultivar,
            row.packageName,
        ),
    }),
    async save(rows, job) {
        const isLive = (entry: Entry) => !job.isRefused(entry.row.line);
        const catalogue = await loadCatalogue(job.tx);
        let entries = await entriesOf(rows, catalogue, job);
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
        const lands = await loadLands(job.tx, storedIds([...properties.values()]));
        pairWithStored(entries, lands, job);
        const changes = entries.map(entry =>
            changeOf(
                entry,
                {neighbours: byProperty.get(entry.propertyId) ?? [], here: lands.get(entry.propertyId), catalogue},
                job,
            ),
        );
        await job.put(HarvestPlan, 'planImport.title', inSavingOrder(changes));
    },
});
