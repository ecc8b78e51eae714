import {cultivarKey} from '../../entities/Cultivar';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import {Plot} from '../../entities/Plot';
import {groupBy, sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatPercent} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {periodOf} from '../../rules/harvest/plantingWindows';
import {db, type Page, sql} from '../database';
import {describeSpan} from '../../locales/windowWords';
import {listCrops} from './catalogue';
import {matching, type PlanFilter, plansWithCustomers} from './filter';
import {listPlans, type PlanSummary} from './plans';

/** A harvested plan's first estimate beside what it gave: a line for each plot, or one for plots that were weighed together. */
export function plotResultsOf(plan: PlanSummary, plots: {id: string; name: string}[]) {
    const show = planMeasures(plan, plan.crop);
    const nameOf = ({plotId}: {plotId: string}) =>
        plots.find(plot => plot.id === plotId)?.name ?? t('harvest.deletedPlot');
    const apart = plan.plots.flatMap(use =>
        plan.plotHarvests
            .filter(part => part.plotId === use.plotId)
            .map(part => ({...use, ...part, name: nameOf(use)})),
    );
    const together =
        plan.plots.map(nameOf).join(', ') + (plan.plots.length > 1 ? ` (${t('harvestResults.together')})` : '');
    const isApart = apart.length > 0 && apart.length === plan.plots.length && apart.length === plan.plotHarvests.length;
    return (isApart ? apart : [{...plan, name: together || plan.propertyName}]).map(({name, areaHa, harvestedKg}) => {
        const kgHa = (harvestedKg ?? 0) / areaHa;
        const isShort = kgHa < plan.yieldKgHa;
        const difference = (isShort ? '−' : '+') + formatPercent(Math.abs(kgHa / plan.yieldKgHa - 1));
        return {
            name,
            area: show.area(areaHa),
            planned: show.yield(plan.yieldKgHa),
            actual: show.yield(kgHa),
            difference,
            isShort,
        };
    });
}
export type PlotResult = ReturnType<typeof plotResultsOf>[number];

export async function listPlotResults(filter: PlanFilter, page: Page) {
    const plans = await listPlans({...filter, status: 'harvested'}, page);
    const plots = await db.rows<Pick<Plot, 'id' | 'name'>>(
        sql`SELECT id, name FROM ${Plot} WHERE id IN ${plans.flatMap(plan => plan.plots.map(use => use.plotId))}`,
    );
    return plans.map(plan => ({...plan, results: plotResultsOf(plan, plots)}));
}

type Cell = Pick<HarvestPlan, 'cropId' | 'secondCrop' | 'cultivar' | 'startDate'> &
    Record<'plans' | 'areaHa' | 'kg' | 'lostHa', number>;

function yieldOf(label: string, cells: Cell[]) {
    const total = (field: 'plans' | 'areaHa' | 'kg' | 'lostHa') => sumOf(cells, cell => cell[field]);
    return {
        label,
        plans: total('plans'),
        areaHa: total('areaHa'),
        lostHa: total('lostHa'),
        yieldKgHa: total('kg') / total('areaHa') || 0,
    };
}

/** Each crop's yields, weighted by area, by cultivar and by ten-day period of planting. First and second crops are apart. */
export async function harvestedYields(filter: PlanFilter) {
    const [crops, cells] = await Promise.all([
        listCrops(),
        db.rows<Cell>(sql`SELECT p.cropId, p.secondCrop, p.cultivar, p.startDate, COUNT(p.harvestedKg) AS plans,
                TOTAL(p.areaHa * (p.status = 'harvested')) AS areaHa, TOTAL(p.harvestedKg) AS kg,
                TOTAL(p.areaHa * (p.status = 'lost')) AS lostHa
            FROM ${plansWithCustomers} WHERE ${matching(filter)} AND +p.status IN ('harvested', 'lost')
            GROUP BY 1, 2, 3, 4 ORDER BY 4`),
    ]);
    const periodLabel = ({startDate}: Cell) => describeSpan([periodOf(startDate), periodOf(startDate)]);
    return crops
        .flatMap(crop =>
            [
                ...groupBy(
                    cells.filter(cell => cell.cropId === crop.id),
                    cell => !!cell.secondCrop,
                ),
            ].map(([secondCrop, own]) => ({
                id: `${crop.id}/${secondCrop}`,
                crop,
                secondCrop,
                total: yieldOf(t('common.total'), own),
                cultivar: [...groupBy(own, cell => cultivarKey(cell.cultivar)).values()]
                    .map(some => yieldOf(some[0].cultivar || t('windows.notKnown'), some))
                    .sort((a, b) => b.yieldKgHa - a.yieldKgHa),
                date: crop.perennial ? [] : [...groupBy(own, periodLabel)].map(([label, some]) => yieldOf(label, some)),
            })),
        )
        .filter(({total}) => total.areaHa > 0)
        .sort((a, b) => b.total.areaHa - a.total.areaHa);
}
export type CropYields = Awaited<ReturnType<typeof harvestedYields>>[number];
