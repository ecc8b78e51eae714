import {HarvestPlan} from '../../entities/HarvestPlan';
import type {SheetExport} from '../../factories/sheets/writeSheet';
import {t} from '../../locales';
import {tidy} from '../../rules/units';
import {db, sql} from '../database';
import {planSheet} from '../importing/planSheet';
import {inputDemand, type ProductDemand} from './dashboard';
import {matching, type PlanFilter, plansWithCustomers} from './filter';
import type {Outlook} from './outlook';

export async function plansExport(filter: PlanFilter) {
    const plans = await db.decoded<HarvestPlan & Outlook>(
        HarvestPlan,
        sql`SELECT p.* FROM ${plansWithCustomers} WHERE ${matching(filter)} ORDER BY c.sortName, p.startDate`,
    );
    return planSheet(plans);
}

export async function demandExport(filter: PlanFilter): Promise<SheetExport<ProductDemand>> {
    return {
        name: `${t('harvest.dashboard.demand')} ${filter.season ?? ''}`.trim(),
        rows: (await inputDemand(filter)).byProduct,
        columns: [
            {title: t('harvest.inputs.product'), value: row => row.name},
            {title: t('harvest.inputs.quantity'), value: row => tidy(row.quantity)},
            {title: t('products.doseUnit'), value: row => t(`products.doseUnits.${row.doseUnit}`)},
            {title: t('harvest.inputs.toBuy'), value: row => row.packs},
            {title: t('harvest.sheet.salesUnit'), value: row => row.unit},
            {title: t('harvest.inputs.cost'), kind: 'money', value: row => row.valueCents},
        ],
    };
}
