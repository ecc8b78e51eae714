import {afterAll, beforeEach, expect, test, vi} from 'vitest';
import {openSuppliedFarm} from '../../../testing/agronomy';
import {csv, importFile} from '../../../testing/sheets';
import {differences, recordsIn} from '../../../testing/undo';
import {HarvestPlan, Plot} from '../../entities';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {seededRandom} from '../../lib/random';
import {addDays} from '../../rules/dates';
import {db, removeRecord, saveRecord, sql} from '../database';
import {checkCopy} from '../harvest/copyPreview';
import {copyPlans} from '../harvest/copySeason';
import {recordLoss, recordPlanting} from '../harvest/steps';
import {soilImporter} from '../soil/soilImporter';
import {describeChanges} from '../sync/describe';
import {windowImporter} from '../windows/windowImporter';
import {customerImporter} from './customers';
import {planImporter} from './plans';
import {planSheet} from './planSheet';
import {productImporter} from './products';

let farm;
beforeEach(async () => {
    vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-03-10T12:00:00')});
    farm = await openSuppliedFarm();
});
afterAll(() => vi.useRealTimers());

const HEADER =
    'Cliente;Propriedade;Produtividade (kg/ha);Cultura;Área (ha);Plantio;Colheita;Talhão;Cultivar;Pacote;População;Plantio real;Colheita real;Colhido (sc)';
const sheetOf = rows => csv(HEADER, ...rows.map(row => `Vânia;Boa Vista;3600;${row}`));
const load = (rows, choices = {}) => importFile(planImporter, sheetOf(rows), choices);
const plans = () => db.find(HarvestPlan, sql`1 ORDER BY startDate, areaHa`);
const summary = async () => (await plans()).map(plan => `${plan.areaHa} ${plan.startDate} ${plan.endDate}`);
const ROTATION = ['Soja;100;2026-09-20;2027-01-23', 'Milho;100;2027-01-23;2027-06-12'];

test('the same sheet does not undo a late planting', async () => {
    await load(ROTATION);
    await recordPlanting((await plans())[0].id, {actualPlantDate: '2026-11-25', harvestDate: '2027-03-30'});
    expect(await load(ROTATION)).toMatchObject({
        changed: 0,
        messages: [],
        mentions: [expect.stringContaining('are kept')],
    });
});

test('two crops move together, later or earlier, and a moved planting keeps its cycle', async () => {
    await load(ROTATION);
    expect((await load(['Soja;100;2026-09-30', 'Milho;100;2027-02-02'])).messages).toEqual([]);
    expect(await summary()).toEqual(['100 2026-09-30 2027-02-02', '100 2027-02-02 2027-06-22']);
    expect((await load([...ROTATION].reverse())).messages).toEqual([]);
});

test('a revised row updates the copied plan, and the preview shows each value that it replaces', async () => {
    await farm.plant('soybean', 30, ['2025-09-20', '2026-01-23'], {season: '2025/26'});
    await copyPlans((await checkCopy({season: '2026/27'})).plans);
    const {replacements} = await load(['Soja;33;2026-09-25']);
    expect(await plans()).toHaveLength(2);
    const [{entity, before, after}] = replacements;
    expect(describeChanges(entity, before, after, {}).join('\n')).toMatch(
        /30 → 33[^]*20 Sep 2026 → 25 Sep 2026[^]*23 Jan 2027 → 28 Jan 2027/,
    );
});

test('a second field is added, unless the user says that it is a revision', async () => {
    await load(['Soja;50;2026-09-20']);
    expect((await load(['Soja;20;2026-09-20'])).readings).toMatchObject([{id: 'lookalikes'}]);
    await load(['Soja;5;2026-09-20'], {readings: {lookalikes: 'revised'}});
    await load(['Soja;45;2026-09-20'], {readings: {lookalikes: 'added'}});
    expect((await plans()).map(plan => plan.areaHa)).toEqual([5, 45, 50]);
});

test('a new plot is as large as the rows that share it', async () => {
    expect((await load(['Soja;60;2026-09-20;;Novo', 'Milho;40;2026-09-25;;Novo'])).messages).toEqual([]);
    expect(await db.find(Plot, sql`name = 'Novo'`)).toMatchObject([{areaHa: 100}]);
});

test('plans on two older plots of one name make the round trip', async () => {
    const twin = await saveRecord(Plot, {...farm.place, name: 'Sede', areaHa: 30});
    for (const use of [farm.uses[0], {plotId: twin.id, areaHa: 30}]) {
        await farm.plant('soybean', use.areaHa, ['2026-09-20', '2027-01-23'], {plots: [use]});
    }
    expect(await importFile(planImporter, await writeSheet(await planSheet(await plans()), 'csv'))).toMatchObject({
        changed: 0,
        messages: [],
    });
    expect((await load(['Trigo;10;2027-04-20;;Sede'])).messages).toEqual([expect.stringContaining('Two plots')]);
});

test('package, cultivar, population and results go in, out and in again', async () => {
    const {messages} = await load([
        'Soja;50;2026-09-20;;;VV 5917;standard;300000;2026-09-22;2027-01-15;3000',
        'Soja;10;2026-10-20',
        'Soja;5;2026-12-25;;;;Premium',
    ]);
    expect(messages).toEqual([expect.stringContaining('no package named “Premium”')]);
    await recordLoss((await plans())[1].id, {lostDate: '2026-12-01', lostReason: ''});
    const expected = [
        {
            ...{status: 'harvested', harvestedKg: 180_000, startDate: '2026-09-22', endDate: '2027-01-15'},
            ...{packageName: 'Standard', cultivarGroup: 'I', plantsHa: 300_000},
            inputs: [{productId: farm.products.earlySeed, doseHa: 51}, {doseHa: 300}],
        },
        {status: 'lost', lostDate: '2026-12-01'},
    ];
    expect(await plans()).toMatchObject(expected);
    const exported = await writeSheet(await planSheet(await plans()), 'xlsx');
    for (const {id} of await plans()) {
        await removeRecord(HarvestPlan, id);
    }
    await importFile(planImporter, exported);
    expect(await plans()).toMatchObject(expected);
});

const some = (random, line) => Array.from({length: random.int(2, 8)}, (_, at) => line(at).join(';'));
const randomPlans = random =>
    some(random, () => [
        ...[
            random.pick(['Soja', 'Milho']),
            random.pick([5, 10, 11, 20]),
            addDays('2026-09-20', random.pick([0, 7, 130])),
            '',
        ],
        ...[
            random.pick(['', 'Sede', 'Novo']),
            random.pick(['', 'VV 5917', 'Crioula']),
            random.pick(['', '', 'Standard']),
        ],
    ]);
const RUNS = {
    plans: random => [planImporter, sheetOf(randomPlans(random))],
    customers: random => [
        customerImporter,
        csv(
            'Cliente;Propriedade;Área (ha)',
            ...some(random, at => [`Grower ${random.int(1, 4)}`, `Farm ${at}`, random.int(5, 90)]),
        ),
    ],
    products: random => [
        productImporter,
        csv('Produto;Unidade;Preço', ...some(random, at => [`Product ${at}`, 'sc', random.int(5, 90)])),
    ],
    analyses: random => [
        soilImporter(),
        csv(
            'Talhão;Data;Ca;Mg;K;H+Al',
            ...some(random, () => [
                random.pick(['Sede', 'Fundos', '']),
                random.pick(['', '2026-06-20']),
                random.int(2, 4),
                1,
                '0,2',
                4,
            ]),
        ),
    ],
    windows: random => [
        windowImporter,
        csv(
            ['Cultura;Município;Solo', ...Array.from({length: 36}, (_, at) => `dec${at + 1}`)].join(';'),
            ...some(random, () => [
                'Soja',
                random.pick(['Toledo', 'Palotina']),
                `AD${random.int(1, 6)}`,
                ...Array.from({length: 36}, () => random.pick([0, 20, 30])),
            ]),
        ),
    ],
};

test.each([1, 2, 3, 4, 5, 6])('a second run of each import, and of a copy, changes nothing (seed %i)', async seed => {
    const random = seededRandom(seed);
    const imports = [...Object.entries(RUNS), ...Object.entries(RUNS)].map(([name, make]) => {
        const [importer, file] = make(random);
        return [name, () => importFile(importer, file)];
    });
    await farm.actAs('admin');
    const atStart = await recordsIn(farm.store);
    for (const [name, run] of [
        ...imports,
        ['copy', async () => copyPlans((await checkCopy({season: '2027/28'})).plans)],
    ]) {
        await run();
        const once = await recordsIn(farm.store);
        await run();
        expect(differences(once, await recordsIn(farm.store)), name).toEqual([]);
    }
    const kinds = new Set(differences(atStart, await recordsIn(farm.store)).map(({key}) => key.split(' ')[0]));
    expect([...kinds]).toEqual(
        expect.arrayContaining(['harvestPlan', 'customer', 'product', 'soilAnalysis', 'plantingWindow']),
    );
});
