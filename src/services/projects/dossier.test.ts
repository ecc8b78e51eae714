import {readXlsx} from 'hucre/xlsx';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {dossierLines, openBorrowersFarm, strip} from '../../../testing/lender';
import {HarvestPlan, Milestone, Plot, Product, Project, Property} from '../../entities';
import {dossierContent} from '../../factories/projects/dossier';
import {areaHaOf} from '../../rules/geo';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {db, removeRecord, saveRecord, updateRecord} from '../database';
import {saveBorrower} from './borrower';
import {replaceLine} from './budget';
import {startNextSeason} from './nextSeason';
import {buildAreasKml, buildAreasSheet} from './papers';
import {fillFromPlans, previewFromPlans} from './plans';
import {loadProject} from './projectFile';
import {moveProject} from './projects';

vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-06T12:00:00'), shouldAdvanceTime: true});

let w: Awaited<ReturnType<typeof openBorrowersFarm>>;
beforeEach(async () => void (w = await openBorrowersFarm()));

const linesLike = async ({id}: Project, pattern: RegExp) => (await dossierLines(id)).filter(line => pattern.test(line));

describe('a dossier', () => {
    it('prints each crop’s own planting and harvest, whatever an older milestone says', async () => {
        const maize = await w.sow(w.plot, ['2027-03-16', '2027-06-30'], {cropId: starterCropId('maize'), cultivar: ''});
        const project = await w.propose([w.plan, maize]);
        await saveRecord(Milestone, {
            customerId: w.customerId,
            projectId: project.id,
            title: 'Planting',
            dueDate: '2027-01-06',
        });
        expect(await linesLike(project, /^(Planting|Harvest)/)).toEqual([
            'Planting: Soybean Early 2026/27 (West) | 05/10/2026 |',
            'Harvest: Soybean Early 2026/27 (West) | 15/03/2027 |',
            'Planting: Maize 2026/27 (West) | 16/03/2027 |',
            'Harvest: Maize 2026/27 (West) | 30/06/2027 |',
            ...['Planting: 05/10/2026', 'Harvest: 15/03/2027', 'Planting: 16/03/2027', 'Harvest: 30/06/2027'],
        ]);
        expect(await linesLike(project, /^(ZARC:|Risk)/)).toEqual([
            'ZARC: Inside the window, risk 20%',
            'Risk 20%: 1 Oct – 30 Nov',
            'ZARC: Not checked: no table applies',
        ]);
    });

    it('explains the dashed line only where a property has one', async () => {
        const project = await w.propose();
        expect(await linesLike(project, /dashed line/)).toHaveLength(1);
        await updateRecord(Property, w.propertyId, {boundary: null});
        expect(await linesLike(project, /dashed line/)).toEqual([]);
    });

    it('gives the dose and months of an input, and the releases and cash flow that follow', async () => {
        await w.actAs('admin');
        const product = await saveRecord(Product, {
            ...{name: 'Shield', category: 'fungicide' as const, unit: 'can', doseUnit: 'L' as const},
            ...{packSize: 5, listPriceCents: 1000_00},
        });
        const use = {doseHa: 0.5, applications: 2, day: 100, intervalDays: 30};
        await updateRecord(HarvestPlan, w.plan.id, {
            inputs: [{...use, productId: product.id, packSize: 5, packPriceCents: 1000_00}],
        });
        const project = await w.propose([w.plan], {ownCents: 42_000_00, financedCents: 168_000_00});
        expect(await linesLike(project, /^(Shield|\w{3} 202\d) \|/)).toEqual([
            'Shield | Crop protection | Jan 2027, Feb 2027 | 2 × 0.5 L | 10 | can | R$1,000.00 | R$10,000.00',
            'Jan 2027 | R$205,000.00 | R$41,000.00 | R$164,000.00',
            'Feb 2027 | R$5,000.00 | R$1,000.00 | R$4,000.00',
            'Oct 2026 | R$0.00 | R$0.00 | R$200,000.00 | R$0.00 | -R$200,000.00',
            'Jan 2027 | R$164,000.00 | R$0.00 | R$5,000.00 | R$0.00 | -R$41,000.00',
            'Feb 2027 | R$4,000.00 | R$0.00 | R$5,000.00 | R$0.00 | -R$42,000.00',
            'Mar 2027 | R$0.00 | R$360,000.00 | R$0.00 | R$0.00 | R$318,000.00',
            'Jan 2028 | R$0.00 | R$0.00 | R$0.00 | R$184,800.00 | R$133,200.00',
        ]);
    });

    it('prints factors that multiply out, and no releases while the sources miss the budget', async () => {
        const project = await w.propose();
        const [line] = project.lines;
        await replaceLine(project.id, line, {...line, quantity: 120.3125, unitPriceCents: 412_90});
        expect(await linesLike(project, /^(Field work|Release schedule|Month by month)/)).toEqual([
            expect.stringContaining('120.3125 | ha | R$412.90 | R$49,677.03'),
        ]);
    });

    it('prints the borrower in every project, with guarantees in words beside the valued ones', async () => {
        await saveBorrower(w.customerId, {civilStatus: 'married', spouseName: 'Ivo'});
        for (const project of [await w.propose(), await w.propose()]) {
            await updateRecord(Project, project.id, {guarantees: 'A promissory note'});
            expect(await dossierLines(project.id)).toEqual(
                expect.arrayContaining([
                    ...['Address: Linha Um, km 2', 'Account: 2-3', 'Ivo: Spouse'],
                    ...[
                        'A promissory note',
                        'Cover of the loan: 100%',
                        expect.stringContaining('CREA-PR 1/D · ART 77'),
                    ],
                ]),
            );
        }
    });

    it('keeps the borrower as submitted, and shows the analyst what changed since the last version', async () => {
        const first = await moveProject(await w.propose(), 'submit');
        const printed = await dossierLines(first.id);
        await saveBorrower(w.customerId, {account: '9-9'});
        expect(await dossierLines(first.id)).toEqual(printed);
        await moveProject(first, 'withdraw', 'Another account');
        await moveProject(await updateRecord(Project, first.id, {guarantors: [{name: 'Ari'}]}), 'submit');
        await w.actAs('analyst');
        expect((await loadProject(first.id)).versionChanges).toEqual([
            {label: 'Account', was: '2-3', is: '9-9'},
            {label: 'Guarantors: Ari', was: '', is: 'Ari'},
        ]);
    });
});

describe('financed land', () => {
    it('has a sketch for each property, with every vertex numbered', async () => {
        const {customerId} = w;
        const far = await saveRecord(Property, {customerId, name: 'Far away', boundary: strip(30, 31)});
        const plot = await saveRecord(Plot, {customerId, propertyId: far.id, name: 'Top', boundary: strip(30, 30.45)});
        const {id} = await w.propose([w.plan, await w.sow(plot)]);
        const maps = dossierContent(await loadProject(id), []).blocks.flatMap(block =>
            block && block.kind === 'map' ? block : [],
        );
        expect(maps.map(map => map.numbered?.flat().sort())).toEqual(
            [w.plot, plot].map(({boundary}) => boundary?.flat(2).sort()),
        );
    });

    it('is the same closed, simplified ring in the KML and the sheet, which shows the change in area', async () => {
        const circle = Array.from({length: 360}, (_, at) => (at * Math.PI) / 180).map(angle => [
            -53.495 + 0.0045 * Math.cos(angle),
            -24.895 + 0.0045 * Math.sin(angle),
        ]);
        const {areaHa} = await updateRecord(Plot, w.plot.id, {boundary: [[circle]]});
        const file = await loadProject((await w.propose([w.plan], {maxPoints: 20})).id);
        const [, listed] = /<coordinates>([^<]+)</.exec(new TextDecoder().decode(buildAreasKml(file).bytes)) ?? [];
        const ring = String(listed)
            .trim()
            .split(/\s+/)
            .map(point => point.split(',').slice(0, 2).map(Number));
        expect([ring.length, ring.at(-1)]).toEqual([20, ring[0]]);

        const [points, areas] = (await readXlsx((await buildAreasSheet(file)).bytes)).sheets;
        expect(points.rows.slice(1)).toEqual(ring.map(([lng, lat], at) => [1, at + 1, lat, lng]));
        const changePct = 100 * (areaHaOf([[ring.slice(1)]]) / areaHa - 1);
        expect(areas.rows[1]).toMatchObject({1: 360, 2: 19, 5: expect.closeTo(changePct, 2)});
        expect(changePct).toBeGreaterThan(-2.5);
    });
});

it('keeps a price typed on a copied line when it updates from plans, and previews what it changes', async () => {
    const {id, lines} = await w.propose([w.plan], {loan: null, financedCents: 0});
    await fillFromPlans(id, [w.plan.id]);
    await replaceLine(id, lines[0], {...lines[0], unitPriceCents: 3900_00});
    await updateRecord(HarvestPlan, w.plan.id, {plots: [{plotId: w.plot.id, areaHa: 40}]});
    expect((await previewFromPlans(id, [w.plan.id])).map(({was, is}) => `${was} → ${is}`)).toEqual([
        'R$195,000.00 → R$156,000.00',
        '50 ha → 40 ha',
        '50 ha × R$3,900.00 · 5 Oct 2026 → 40 ha × R$3,900.00 · 5 Oct 2026',
    ]);
    await fillFromPlans(id, [w.plan.id]);
    expect((await db.require(Project, id)).lines).toMatchObject([{quantity: 40, unitPriceCents: 3900_00}]);
    expect(await previewFromPlans(id, [w.plan.id])).toEqual([]);
});

describe('next season’s project', () => {
    it('is this one a year on, without its loan or ART, and is started once', async () => {
        const last = await moveProject(await w.propose(), 'submit');
        const next = await startNextSeason(last.id);
        expect(next).toMatchObject({
            ...{title: 'Costs 2027/28', season: '2027/28', stage: 'idea', version: 0, loan: null},
            ...{budgetCents: 200_000_00, pledges: last.pledges, liability: {number: ''}},
            crops: [{plantDate: '2027-10-05', harvestDate: '2028-03-15', plotIds: [w.plot.id]}],
        });
        expect(await startNextSeason(last.id)).toEqual(next);
        await removeRecord(Project, next.id);
        expect((await loadProject((await startNextSeason(last.id)).id)).project.season).toBe('2027/28');
    });

    it('takes next season’s plan in place of the crop on its land', async () => {
        const last = await w.propose();
        const otherCosts = [{name: 'Field work', centsPerHa: 4400_00}];
        const plan = await w.sow(w.plot, ['2027-10-10', '2028-03-01'], {season: '2027/28', otherCosts});
        expect(await startNextSeason(last.id)).toMatchObject({crops: [{key: plan.id}], budgetCents: 220_000_00});
    });
});
