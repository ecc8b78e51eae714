import {afterEach, expect, test} from 'vitest';
import {pdfText} from '../../../testing/pdfText';
import {openFarm} from '../../../testing/harvest';
import {openSampleWorkspace} from '../../../testing/workspace';
import {ProductionReceipt} from '../../entities';
import {readSheets} from '../../factories/sheets/readSheets';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {LANGUAGES, languageState} from '../../locales/language';
import {saveRecord} from '../database';
import {planImporter} from '../importing/plans';
import {previewImport} from '../importing/runImport';
import {seasonDashboard, totalsOf} from './dashboard';
import {planDetail} from './detail';
import {demandExport, plansExport} from './exports';
import {growerPlanPdf} from './growerPlan';

const season = '2026/27';
const OCT_JAN = ['2026-10-01', '2027-01-29'];

afterEach(() => languageState.setState({language: 'en'}));

test.each(LANGUAGES)('plans exported in %s import again with nothing to change', async language => {
    languageState.setState({language});
    await openSampleWorkspace({now: Date.parse('2027-01-06')});
    const sheet = await plansExport({season});
    const preview = await previewImport(planImporter, await readSheets(await writeSheet(sheet, 'xlsx')));

    expect(preview.problems).toEqual([]);
    expect(preview.rows).toHaveLength((await totalsOf({season})).plans);
    expect(preview.tallies.filter(({created, updated}) => created + updated > 0)).toEqual([]);
});

test('the input demand of a narrowed list is that of its plans', async () => {
    await openSampleWorkspace({now: Date.parse('2027-01-06')});
    const filter = {season, status: 'planned' as const};
    const {rows} = await demandExport(filter);
    expect(rows.reduce((sum, row) => sum + row.valueCents, 0)).toBe((await totalsOf(filter)).inputsCents);
});

test("the grower's PDF is in the plan's units and leaves out the agent's notes", async () => {
    const farm = await openFarm();
    const costs = {rentCentsPerHa: 5400_00, massUnit: 'sack' as const, yieldKgHa: 3600, notes: 'Pays late'};
    await farm.plant('soybean', 100, OCT_JAN, costs);
    const text = await pdfText((await growerPlanPdf(farm.customer.id, season)).bytes);

    expect(text).toContain('6,000 sacks');
    expect(text).toContain('45 sacks/ha');
    expect(text).not.toContain('Pays late');
});

test('a receipt counts as delivered on its plan and in its season', async () => {
    const farm = await openFarm();
    const {id: planId, customerId, cropId} = await farm.plant('soybean', 100, OCT_JAN);
    const ticket = {grossKg: 30_000, tareKg: 10_000, moisturePct: 16, impurityPct: 2, date: '2027-01-05'};
    const table = {moistureBase: 14, moistureFactor: 1.5, impurityBase: 1};
    await saveRecord(ProductionReceipt, {customerId, cropId, season, planId, ...ticket, ...table});

    expect((await planDetail(planId))?.receipts.map(receipt => receipt.netKg)).toEqual([19_200]);
    expect((await seasonDashboard({season, cropId})).deliveredKg).toBe(19_200);
});
