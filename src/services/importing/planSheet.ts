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
import {t} from '../../locales';
import {db, sql} from '../database';
import {PLAN_COLUMNS} from './planColumns';

type Names = Record<'name' | 'taxId' | 'property' | 'propertyAreaHa' | 'crop' | 'owner', Cell | null>;

/** Plans in the form that the importer reads. It ignores the `extra` columns, which follow its own. */
export async function planSheet<Plan extends HarvestPlan>(plans: Plan[], extra: ExportColumn<Plan>[] = []) {
    const named = await db.rows<Names & {id: string}>(
        sql`SELECT h.id, c.name, c.taxId, p.name AS property, p.areaHa AS propertyAreaHa, m.name AS municipality,
            m.state, crop.name AS crop, u.name AS owner FROM ${HarvestPlan} h
            JOIN ${Customer} c ON c.id = h.customerId JOIN ${Property} p ON p.id = h.propertyId
            JOIN ${Crop} crop ON crop.id = h.cropId JOIN ${User} u ON u.id = c.ownerId
            LEFT JOIN ${Municipality} m ON m.id = p.municipalityId WHERE h.id IN ${plans.map(({id}) => id)}`,
    );
    const plotOf = ({plots}: Plan) => (plots.length === 1 ? plots[0].plotId : '');
    const plots = await db.rows<Plot>(sql`SELECT id, name FROM ${Plot} WHERE id IN ${plans.map(plotOf)}`);
    const names = new Map(named.map(row => [row.id, row]));
    const plotNames = new Map(plots.map(plot => [plot.id, plot.name]));
    const rows = plans.map(plan => ({...plan, ...names.get(plan.id), plot: plotNames.get(plotOf(plan))}));
    const {name, columns} = importableSheet(t('planImport.title'), PLAN_COLUMNS, rows);
    return {name, columns: [...columns, ...extra], rows} as SheetExport<(typeof rows)[number]>;
}
