import {afterAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {openSuppliedFarm} from '../../../testing/agronomy';
import {csv, importFile} from '../../../testing/sheets';
import {
    HarvestPlan,
    NutrientTable,
    Plot,
    Product,
    Project,
    ProjectTemplate,
    SalesOrder,
    SoilAnalysis,
} from '../../entities';
import {parseFields} from '../../entities/core/parse';
import {contentFrom} from '../../factories/projects/drafts';
import {bandFor, formulaIn} from '../../rules/soil/doses';
import {buildSample} from '../../sample';
import {db, removeRecord, saveRecord, sql} from '../database';
import {questioning} from '../doubts';
import {checkCopy} from '../harvest/copyPreview';
import {applyPackage, changePlan} from '../harvest/editing';
import {listNeeds} from '../insights/needs';
import {copiesOfPlans} from '../projects/plans';
import {starterTemplate} from '../projects/starterTables';
import {soilMap} from './analyses';
import {proposedChoices, putDosesOnPlan} from './doses';
import {soilAnalysesDue} from './dueAnalyses';
import {planSoil} from './planSoil';
import {depthIn} from './soilColumns';
import {soilImporter} from './soilImporter';

let farm;
beforeEach(async () => {
    vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-03-10T12:00:00')});
    farm = await openSuppliedFarm();
});
afterAll(() => vi.useRealTimers());

const load = (lines, choices = {}) => importFile(soilImporter(), csv(...lines), choices);
const analyses = () => db.find(SoilAnalysis, sql`1 ORDER BY sample`);
const SHEET = [
    'Talhão;Amostra;Data;Ca (cmolc/dm³);Mg (cmolc/dm³);K (cmolc/dm³);Al (cmolc/dm³);H+Al (cmolc/dm³);P Mehlich;Argila (%)',
    'Sede;A 0-20;20/06/2026;4;1,8;0,2;0;4;14;50',
    'Fundos;B 0-20;20/06/2026;1,4;0,5;0,1;0,4;6;4;40',
    'Fundos;C 20-40;20/06/2026;0,4;0,2;0,05;0,7;5;;44',
];

describe('a laboratory’s sheet', () => {
    test('may give potassium twice, “ns” for not analysed, and the depth in the sample’s name', async () => {
        await load([
            'Laboratório Oeste',
            ';;cmolc/dm3;;;;;mg/dm3',
            'Amostra;Talhão;Ca;Mg;Al;H+Al;K1;K;P(meh);P (res)',
            '7 (20-40);Sede;1,2;0,7;0,5;6;0,10;39;3,5;ns',
        ]);
        expect(await analyses()).toMatchObject([
            {depthFromCm: 20, cec: 8, baseSaturation: 25, alSaturation: 20, pMehlich: 3.5, pResin: null},
        ]);
    });

    test.each([
        ['above, once for a run', [';mmolc/dm3;;;;g/kg', 'Talhão;Ca;Mg;K;H+Al;Argila', 'Sede;40;18;2;40;500']],
        ['below', ['Gleba;Ca²⁺;Mg²⁺;K⁺;H + Al;Argila', ';mmolc dm-3;;;;%', 'Sede;40;18;2;40;50']],
        [
            'in the headers',
            ['Plot;Ca_cmolc_dm3;Mg cmolc/dm3;K (mg/dm3);H+Al (meq/100 cm3);Clay %', 'Sede;4;1,8;78,2;4;50'],
        ],
        [
            'beside shares of the CEC',
            ['Plot;Ca (%);K%;Ca;Mg;K;H+Al;Ca+Mg;t;T;V%;Argila', 'Sede;40;2;4;1,8;0,2;4;5,8;6;10;60;50'],
        ],
        [
            'after full names',
            [
                'Talhão;Cálcio (Ca) cmolc/dm³;Mg troc.;Potássio disponível (K) mg/dm³;Acidez potencial (H+Al);Argila',
                'Sede;4;1,8;78,2;4;50',
            ],
        ],
        [
            'in a column, with the samples beside it',
            ['Laudo 12', 'Talhão;Unidade;Sede', 'Ca;mmolc/dm3;40', 'Mg;;18', 'K;;2', 'H+Al;;40', 'Argila;g/kg;500'],
        ],
        ['over H and Al apart', [';cmolc/dm3;;;;;%', 'Talhão;Ca;Mg;K;Al;H;Argila', 'Sede;4;1,8;0,2;0,5;3,5;50']],
        ['nowhere', ['Talhão;Ca;Mg;K;H+Al;CTC;Argila', 'Sede;40;18;2;40;100;500']],
    ])('reads units written %s', async (_, lines) => {
        expect((await load(lines)).messages).toEqual([]);
        expect(await analyses()).toMatchObject([
            {cec: expect.closeTo(10), baseSaturation: expect.closeTo(60), clayPct: 50, plotId: farm.uses[0].plotId},
        ]);
        expect((await load(lines)).changed).toBe(0);
    });

    test('takes a poor soil’s unit from a footnote, and its depth from two columns', async () => {
        const lines = [
            'Talhão;Prof. inicial;Prof. final;Ca;Mg;K;H+Al',
            'Sede;20;40;4;2;1;15',
            'Resultados em mmolc/dm3',
        ];
        expect((await load(lines)).messages).toEqual([]);
        expect(await analyses()).toMatchObject([{cec: 2.2, depthFromCm: 20, depthToCm: 40}]);
    });

    test('shows each unit, marks those that it guessed, and tells phosphorus from P-rem', async () => {
        const {readings} = await load(['Talhão;Ca (mmolc/dm3);Mg;K;H+Al;P (rem);P (res)', 'Sede;40;18;2;40;31;9']);
        expect(readings).toMatchObject([{chosen: 'mmolc', guessed: false}, {chosen: 'mmolc', guessed: true}, {}, {}]);
        expect(await analyses()).toMatchObject([{pResin: 9, pMehlich: null}]);
    });

    test('questions mmolc labelled as cmolc, and figures that disagree with the laboratory’s', async () => {
        const header = 'Talhão;Ca (cmolc);Mg (cmolc);K (cmolc);H+Al (cmolc);V%';
        const {messages, queried} = await load([
            header,
            'Sede;40;18;2;40;60',
            'Fundos;4;1,8;0,2;4;48',
            'Brejo;4;1,8;0,2;4;60',
        ]);
        expect(queried).toBe(2);
        expect(messages).toEqual([/CEC of 100/, /give 60%.*48%/, /“Brejo”/].map(text => expect.stringMatching(text)));
    });

    test('finds the depth in a name, and none in a lot’s number', () => {
        expect(['T1 - 20-40cm', '0,0 a 0,2', '15-0-20', 'Lote 3-4', '1045/26'].map(depthIn)).toEqual([
            [20, 40],
            [0, 20],
            [0, 20],
            null,
            null,
        ]);
    });
});

test('a typed analysis is questioned too, and keeps its plot from being deleted', async () => {
    const typed = {
        ...farm.place,
        plotId: farm.uses[0].plotId,
        date: '2026-06-20',
        calcium: 40,
        magnesium: 18,
        potassium: 0.2,
        acidity: 40,
    };
    await expect(
        questioning(
            async () => false,
            () => saveRecord(SoilAnalysis, typed),
        ),
    ).rejects.toThrow('soil.doubts.unlikely');
    await saveRecord(SoilAnalysis, typed);
    await expect(removeRecord(Plot, typed.plotId)).rejects.toThrow('hasAnalyses');
    expect(await soilMap('cec')).toMatchObject({placed: [], unplaced: 1});
});

test('a tenfold dose in a fertiliser table is questioned', async () => {
    await farm.actAs('supervisor');
    const [table] = await db.find(NutrientTable);
    const bands = [{upToMgDm3: 6, nutrientKgHa: 900}, {nutrientKgHa: 20}];
    await expect(
        questioning(
            async () => false,
            () => saveRecord(NutrientTable, {...table, bands}),
        ),
    ).rejects.toMatchObject({problems: [{path: 'bands.0.nutrientKgHa'}]});
});

test('tables go by clay where they say so, and a formula is found in a name', () => {
    const bands = [
        [40, 12, 80],
        [40, null, 40],
        [null, 6, 100],
        [null, null, 50],
    ].map(([clayUpToPct, upToMgDm3, nutrientKgHa]) => ({clayUpToPct, upToMgDm3, nutrientKgHa}));
    expect([30, 60, null].map(clay => bandFor(bands, 9, clay)?.nutrientKgHa)).toEqual([80, 50, undefined]);
    expect(['MAP 11-52-00', 'Lot 2026-10-01', 'Urea'].map(formulaIn)).toEqual([{phosphate: 52, potash: 0}, null, null]);
});

describe('doses from the soil', () => {
    const dosesOn = async id =>
        Object.fromEntries(
            (await db.require(HarvestPlan, id)).inputs.map(line => [
                Object.keys(farm.products).find(key => farm.products[key] === line.productId),
                line.doseHa,
            ]),
        );
    async function dosedPlan() {
        await load(SHEET);
        const {id} = await farm.plant('soybean', 100, ['2026-10-01', '2027-02-01'], {plots: farm.uses});
        await applyPackage(id, farm.recipe.id);
        await putDosesOnPlan(id, proposedChoices(await planSoil(id)));
        return id;
    }
    // Fundos, 40 of the 100 ha: lime (60 − 25) × 8 ÷ 80 = 3.5 t/ha and gypsum 50 × 44. P₂O₅ 76 and K₂O 106 kg/ha over both.
    const DOSES = {lime: 1.4, gypsum: 0.88, npk: 380, potash: 50, lateSeed: 55};

    test('go on the plan once, however often they or a package are applied', async () => {
        const id = await dosedPlan();
        expect(await dosesOn(id)).toEqual(DOSES);
        await putDosesOnPlan(id, proposedChoices(await planSoil(id)));
        await applyPackage(id, farm.recipe.id);
        expect(await dosesOn(id)).toEqual(DOSES);
        expect((await db.require(HarvestPlan, id)).inputs).toHaveLength(5);
    });

    test('reopen with the figures and products that were used', async () => {
        const id = await dosedPlan();
        const used = {...proposedChoices(await planSoil(id)), targetSaturation: 70, prntPct: 50, gypsum: null};
        const decline = vi.fn(async () => false);
        await questioning(decline, () => putDosesOnPlan(id, used));
        expect(proposedChoices(await planSoil(id))).toEqual(used);
        // Sede (70 − 60) × 10 ÷ 50 on 60 ha, and Fundos (70 − 25) × 8 ÷ 50 on 40.
        expect((await dosesOn(id)).lime).toBe(4.08);
        const undo = await putDosesOnPlan(id, {...used, prntPct: 100});
        await undo();
        expect(proposedChoices(await planSoil(id))).toEqual(used);
    });

    test('are out of date while the analyses or plots differ from those used, whatever else is edited', async () => {
        const id = await dosedPlan();
        const isStaleAfter = change => change.then(() => planSoil(id)).then(soil => soil.areDosesStale);
        expect(await isStaleAfter(changePlan(id, {plots: [...farm.uses].reverse()}))).toBe(false);
        expect(await isStaleAfter(load([SHEET[0], SHEET[2].replace(';6;', ';3;')]))).toBe(true);
        vi.advanceTimersByTime(60_000);
        expect(await isStaleAfter(changePlan(id, {notes: 'Call first'}))).toBe(true);
        expect(await isStaleAfter(putDosesOnPlan(id, proposedChoices(await planSoil(id))))).toBe(false);
        const removal = removeRecord(SoilAnalysis, (await analyses())[0].id);
        expect(await isStaleAfter(removal)).toBe(true);
        expect(await isStaleAfter(removal.then(undo => undo()))).toBe(false);
        expect(await isStaleAfter(changePlan(id, {plots: [farm.uses[0]]}))).toBe(true);
    });

    test('reach its opportunities and a soil correction’s budget', async () => {
        const id = await dosedPlan();
        const needs = await listNeeds({seasons: ['2026/27'], today: '2026-07-01', shown: 'gaps'});
        expect(needs.find(need => need.productName === 'Lime')).toMatchObject({gap: 140, gapCents: 28_000_00});
        const {lines} = contentFrom(
            parseFields(ProjectTemplate, starterTemplate('soil')),
            await copiesOfPlans(db, [id]),
        );
        expect(lines.filter(line => line.category === 'soilAmendment')).toMatchObject([
            {description: 'Lime', quantity: 140, unitPriceCents: 200_00},
            {description: 'Gypsum', quantity: 88},
        ]);
    });

    test('do not lime the next crop, or the next season, again', async () => {
        await dosedPlan();
        const maize = await farm.plant('maize', 100, ['2027-02-01', '2027-06-20'], {plots: farm.uses});
        expect(proposedChoices(await planSoil(maize.id))).toMatchObject({lime: null, gypsum: null});
        expect((await checkCopy({season: '2027/28'})).plans[0]).toMatchObject({inputs: {length: 3}, dosing: null});
    });
});

test('a missing or old analysis is a reason to visit before planting', async () => {
    await farm.plant('wheat', 60, ['2027-04-20', '2027-08-20'], {plots: [farm.uses[0]]});
    const due = async () =>
        (
            await soilAnalysesDue({today: '2027-03-10', until: '2027-03-17', customerIds: sql`${[farm.customer.id]}`})
        ).map(reason => reason.key);
    expect(await due()).toEqual(['soil.due.missing']);
    await load([SHEET[0], SHEET[1].replace('2026', '2024'), SHEET[2]]);
    expect(await due()).toEqual(['soil.due.old']);
    await load(SHEET);
    expect(await due()).toEqual([]);
});

test.each(['2027-01-06', '2027-07-02', '2027-10-20'])(
    'the demo of %s follows a plot to its lime, seed, order and project',
    day => {
        const sample = buildSample({seed: 2027, customers: 40, now: Date.parse(`${day}T12:00`)});
        const plan = sample.all(HarvestPlan).find(({soilProductIds}) => soilProductIds.length > 0);
        const his = entity => sample.all(entity).filter(record => record.customerId === plan.customerId);
        const [lime, seed] = ['soilAmendment', 'seed'].map(kind =>
            sample
                .all(Product)
                .find(({id, category}) => category === kind && plan.inputs.some(line => line.productId === id)),
        );
        expect(seed.name).toContain(plan.cultivar);
        expect(his(SalesOrder).flatMap(order => order.lines.map(line => line.productId))).toEqual(
            expect.arrayContaining([lime.id, seed.id]),
        );
        expect(his(Project)).toMatchObject([
            {
                kind: 'technical',
                lines: expect.arrayContaining([expect.objectContaining({description: lime.name, fromPlan: true})]),
            },
        ]);
    },
);
