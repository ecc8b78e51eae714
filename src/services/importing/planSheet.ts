import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Municipality} from '../../entities/Municipality';
import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import {User} from '../../entities/User';
import type {Cell} from '../../factories/sheets/sheet';
import {importableSheet} from '../../factories/sheets/template';
import type {ExportColumn, SheetExport} from '../../factories/sheets/writeSheet';
import {byId} from '../../lib/lists';
import {t} from '../../locales';
import {tidy} from '../../rules/units';
import {db, sql} from '../database';
import {PLAN_COLUMNS} from './planColumns';

type Names = Record<'name' | 'taxId' | 'property' | 'propertyAreaHa' | 'crop' | 'owner', Cell | null>;

/** Plans in the form that the importer reads. It ignores the three totals among its own columns. */
export async function planSheet<Plan extends HarvestPlan & {currentKg?: number}>(plans: Plan[]) {
    const named = await db.rows<Names & {id: string}>(
        sql`SELECT h.id, c.name, c.taxId, p.name AS property, p.areaHa AS propertyAreaHa, m.name AS municipality,
            m.state, crop.name AS crop, u.name AS owner FROM ${HarvestPlan} h
            JOIN ${Customer} c ON c.id = h.customerId JOIN ${Property} p ON p.id = h.propertyId
            JOIN ${Crop} crop ON crop.id = h.cropId JOIN ${User} u ON u.id = c.ownerId
            LEFT JOIN ${Municipality} m ON m.id = p.municipalityId WHERE h.id IN ${plans.map(({id}) => id)}`,
    );
    const plotOf = ({plots}: Plan) => (plots.length === 1 ? plots[0].plotId : '');
    const plots = await db.rows<Plot>(sql`SELECT id, name FROM ${Plot} WHERE id IN ${plans.map(plotOf)}`);
    const names = byId(named);
    const plotNames = new Map(plots.map(plot => [plot.id, plot.name]));
    const rows = plans.map(plan => ({
        ...plan,
        ...names.get(plan.id),
        plot: plotNames.get(plotOf(plan)),
        status: t(plan.deleted ? 'erp.deleted' : `harvest.statuses.${plan.status}`),
        actualEndDate: plan.actualHarvestDate ?? plan.lostDate,
        actualYieldKgHa: plan.harvestedKg && tidy(plan.harvestedKg / plan.areaHa),
    }));
    const sheet: SheetExport<(typeof rows)[number]> = {
        ...importableSheet(t('planImport.title'), PLAN_COLUMNS, rows),
        rows,
    };
    const putAfter = (key: keyof typeof PLAN_COLUMNS, ...totals: ExportColumn<Plan>[]) =>
        sheet.columns.splice(Object.keys(PLAN_COLUMNS).indexOf(key) + 1, 0, ...totals);
    putAfter('actualEndDate', {title: t('harvest.inputs.title'), kind: 'money', value: plan => plan.inputsCents});
    putAfter(
        'status',
        {title: t('harvest.sheet.firstKg'), value: plan => plan.expectedKg},
        {title: t('harvest.sheet.currentKg'), value: plan => tidy(plan.currentKg ?? plan.expectedKg)},
    );
    return sheet;
}
