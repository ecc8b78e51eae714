import {beforeEach, expect, test} from 'vitest';
import {csv, importFile} from '../../../testing/sheets';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {Customer, HarvestPlan, Plot} from '../../entities';
import {templateOf} from '../../factories/sheets/template';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {db, sql, write} from '../database';
import {addStarterCatalogue} from '../harvest/starterCatalogue';
import {planImporter} from './plans';
import {planSheet} from './planSheet';

const HEADER = 'Cliente;Propriedade;Área da propriedade;Cultura;Área;Produtividade (sc/ha);Plantio;Colheita;Talhão';
const load = (rows, choices = {}) => importFile(planImporter, csv(HEADER, ...rows), choices);
const plans = () => db.find(HarvestPlan, sql`1 ORDER BY plantDate`);

beforeEach(async () => {
    await (await openEmptyWorkspace()).actAs('admin');
    await write(addStarterCatalogue);
});

test('a Brazilian sheet in sacks and an English one in kilos hold the same plans', async () => {
    expect((await load(['Ana;Alfa;1.300;Soja;1.250,5;62,5;05/10/2026;07/02/2027'])).messages).toEqual([]);
    expect(await plans()).toMatchObject([{expectedKg: 4_689_375, plantDate: '2026-10-05'}]);
    const inEnglish = csv(
        'customer,property,crop,area_ha,yield_kg_ha,plant_date,harvest_date',
        'Ana,Alfa,soybean,1250.5,3750,2026-10-05,2027-02-07',
    );
    expect(await importFile(planImporter, inEnglish)).toMatchObject({changed: 0, messages: [], rows: [{line: 2}]});
});

test('fills in the season and harvest, links a second crop, and weighs each crop by its own sack', async () => {
    await load([
        'Ana;Alfa;100;Soja;100;60;20/09/2026;29/01/2027',
        'Ana;Alfa;100;Milho 2ª safra;100;100;29/01/2027;',
        'Rui;Beta;;Arroz;10;150;15/10/2026;',
    ]);
    const [soybean, rice, maize] = await plans();
    expect(maize).toMatchObject({
        season: '2026/27',
        harvestDate: '2027-06-18',
        secondCrop: true,
        previousPlanId: soybean.id,
    });
    expect([soybean.expectedKg, rice.yieldKgHa]).toEqual([360_000, 7500]);
});

test('refuses each bad row by its cause, and creates no customer for it', async () => {
    const {messages} = await load([
        'Ana;Alfa;100;Soja;60;60;20/09/2026;29/01/2027',
        'Ana;Alfa;100;Milho;60;100;25/09/2026;20/02/2027',
        'Rui;Beta;100;Soja;60;60;20/09/2026;19/09/2026',
        'Eva;Gama;100;Soja;0;60;20/09/2026;',
        'Ivo;Delta;100;Kiwi;5;60;20/09/2026;',
    ]);
    const causes = [/^3 Area.*Soybean 2026\/27/, /^4 Harvest date/, /^5 Área: Must be above 0/, /^6 .*“Kiwi”/];
    expect(messages).toEqual(causes.map(cause => expect.stringMatching(cause)));
    expect(await db.find(Customer)).toMatchObject([{name: 'Ana'}]);
});

test('a row with no grower continues the one above, but one that only lacks the name is refused', async () => {
    const {messages, table} = await load([
        'Ana;Alfa;100;Soja;100;60;20/09/2026;29/01/2027',
        ';;;Milho;100;100;29/01/2027;',
        ';Beta;50;Soja;50;60;20/09/2026;',
    ]);
    expect([messages, table.readings.at(0).id]).toEqual([['4 Cliente: Fill this in.'], 'carried']);
    expect(new Set((await plans()).map(plan => plan.propertyId)).size).toBe(1);
    expect(await plans()).toHaveLength(2);
});

test('asks before it takes kilos typed as sacks', async () => {
    const rows = ['Ana;Alfa;100;Soja;60;3600;20/09/2026;'];
    expect(await load(rows)).toMatchObject({queried: 1, changed: 0});
    await load(rows, {confirmed: true});
    expect(await plans()).toMatchObject([{yieldKgHa: 216_000}]);
});

test('a corrected sheet updates its plans, plot by plot', async () => {
    const sheet = day =>
        ['Norte', 'Sul'].map(plot => `Ana;Alfa;100;Soja;40;60;${plot === 'Sul' ? day : 20}/09/2026;;${plot}`);
    await load(sheet(20));
    expect((await load(sheet(28))).changed).toBe(1);
    const [south] = await db.find(Plot, sql`name = 'Sul'`);
    expect(await plans()).toMatchObject([
        {plantDate: '2026-09-20'},
        {plantDate: '2026-09-28', plots: [{plotId: south.id}]},
    ]);
});

test('the template imports as it is', async () => {
    await importFile(planImporter, await writeSheet(templateOf('t', planImporter.columns), 'csv'));
    expect(await plans()).toMatchObject([{expectedKg: 360_000}]);
});

test.each(['csv', 'xlsx'])('plans exported as %s import unchanged', async format => {
    await (await openSampleWorkspace()).actAs('admin');
    const stored = await plans();
    const {rows, changed, messages} = await importFile(planImporter, await writeSheet(await planSheet(stored), format));
    expect([messages, rows.length, changed]).toEqual([[], stored.length, 0]);
});

test('an agent who imports the office’s sheet is told whose growers they are, and doubles none', async () => {
    const {actAs} = await openEmptyWorkspace();
    const rows = ['Ana;Alfa;100;Soja;100;60;20/09/2026;29/01/2027'];
    await actAs('admin');
    await write(addStarterCatalogue);
    await load(rows);
    await actAs('agent');
    expect(await load(rows)).toMatchObject({changed: 0, messages: [expect.stringMatching(/already a customer of/)]});
});
