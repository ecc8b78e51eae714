import {PDFDocument} from 'pdf-lib';
import {expect, test} from 'vitest';
import {pdfText} from '../../../testing/pdfText';
import {scouted, SOYBEAN, sprayOn} from '../../../testing/scouting';
import {importFile} from '../../../testing/sheets';
import {differences, recordsIn} from '../../../testing/undo';
import {ON_THE_FARM, openFarm} from '../../../testing/visits';
import {HarvestPlan, InputPackage, Leaflet, Organization, Task, Visit} from '../../entities';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {sprayMessage} from '../../factories/visits/sprayWording';
import {newId} from '../../lib/ids';
import {internationalDigits} from '../../rules/customers/whatsApp';
import {addSamplePhoto} from '../../sample/photos';
import {db, EVERY_ROW, saveRecord, updateRecord} from '../database';
import {questioning} from '../doubts';
import {storeSampleFiles} from '../files';
import {leafletImporter, leafletSheet} from '../importing/leaflets';
import {checkIn} from '../visits/record/checkIn';
import {makeReport} from '../visits/record/reports';
import {loadVisitFile} from '../visits/record/visitFile';
import {recordDoubts} from './doubts';
import {addLeaflet, listLeaflets} from './leaflets';
import {plannedAgainstApplied} from './planSprays';
import {lastSprayer, markApplied, removeSpray, saveSpray, sprayGuide} from './sprays';

async function withLeaflet(farm) {
    await farm.actAs('supervisor');
    const figures = {minDoseHa: 0.2, maxDoseHa: 0.4, preHarvestDays: 30, reentryHours: 24};
    await addLeaflet({productId: farm.product.id, cropId: SOYBEAN, doseUnit: 'L', ...figures});
    await farm.actAs('agent');
    return farm;
}

/** What a save is asked about, when the answer is "no". */
async function askedAbout(save) {
    const asked = [];
    await questioning(async doubts => !asked.push(...doubts), save).catch(
        error => asked.length || Promise.reject(error),
    );
    return asked.map(({path, key}) => `${path} ${key}`);
}

test('a dose outside its leaflet, or an interval that runs past the harvest, asks first', async () => {
    const farm = await withLeaflet(await openFarm());
    const ask = (...spray) => askedAbout(() => saveSpray(farm.visit.id, sprayOn(farm, ...spray)));
    expect(await ask(20)).toEqual(['products.0.dosePerHa sprays.doubts.range']);
    expect(await ask(0.3, {applyBy: farm.day(31)})).toEqual(['applyBy sprays.doubts.harvest']);
    expect(await ask(0.3, {areaHa: 500, waterLHa: 1500})).toEqual([
        'areaHa sprays.doubts.area',
        'waterLHa sprays.doubts.water',
    ]);
    expect((await db.get(Visit, farm.visit.id)).sprays).toEqual([]);
    expect(await ask(0.4, {applyBy: farm.day(30)})).toEqual([]);
});

test('a water rate that lost a zero asks, unless the grower has used it before', async () => {
    const farm = await openFarm();
    const lowVolume = () => sprayOn(farm, 0.3, {waterLHa: 15});
    const ask = () => askedAbout(() => saveSpray(farm.visit.id, lowVolume()));
    expect(await ask()).toEqual(['waterLHa sprays.doubts.water']);
    await farm.addVisit({sprays: [lowVolume()]});
    expect(await ask()).toEqual([]);
});

test('a leaflet’s range does not excuse ten times the packages’ dose', async () => {
    const farm = await withLeaflet(await openFarm());
    await saveRecord(InputPackage, {
        name: 'Usual',
        cropId: SOYBEAN,
        lines: [{productId: farm.product.id, doseHa: 0.03}],
    });
    expect(await askedAbout(() => saveSpray(farm.visit.id, sprayOn(farm, 0.3)))).toEqual([
        'products.0.dosePerHa sprays.doubts.unusual',
    ]);
});

test.each(['package', 'plan'])('a spray or recommendation ten times off the %s’s dose asks', async source => {
    const farm = await openFarm();
    const [plan] = await db.find(HarvestPlan);
    const line = {productId: farm.product.id, doseHa: 0.2};
    await (source === 'package'
        ? saveRecord(InputPackage, {name: 'Usual', cropId: SOYBEAN, lines: [line]})
        : updateRecord(HarvestPlan, plan.id, {inputs: [{...line, packSize: 1, packPriceCents: 1}]}));
    for (const [dose, count] of [
        [20, 1],
        [2, 1],
        [0.02, 1],
        [0.5, 0],
    ]) {
        const spray = sprayOn(farm, dose);
        expect(await askedAbout(() => saveSpray(farm.visit.id, spray))).toHaveLength(count);
        await updateRecord(Visit, farm.visit.id, {recommendations: [{id: newId(), ...spray.products[0]}]});
        expect(await recordDoubts(farm.visit.id)).toHaveLength(count);
    }
});

test('once applied, the plan shows it against what was planned, with the first safe day to harvest', async () => {
    const farm = await openFarm();
    const [plan] = await db.find(HarvestPlan);
    const inputs = [{productId: farm.product.id, doseHa: 0.3, applications: 2, packSize: 1, packPriceCents: 1}];
    await updateRecord(HarvestPlan, plan.id, {inputs});
    const spray = sprayOn(farm);
    await saveSpray(farm.visit.id, spray);
    expect(await plannedAgainstApplied(plan.id)).toMatchObject({lines: [{planned: 30, applied: 0}]});

    await expect(markApplied(farm.visit, spray.id, farm.day(1))).rejects.toThrow('appliedOn');
    await markApplied(farm.visit, spray.id, farm.day(0));
    await markApplied(farm.visit, spray.id, farm.day(0));
    expect(await plannedAgainstApplied(plan.id)).toMatchObject({
        lines: [{planned: 30, applied: 15}],
        safeHarvest: {date: null, unknownFor: ['Fungicide One']},
    });
    await withLeaflet(farm);
    expect((await plannedAgainstApplied(plan.id)).safeHarvest).toEqual({date: farm.day(30), unknownFor: []});
    expect(await askedAbout(() => updateRecord(HarvestPlan, plan.id, {harvestDate: farm.day(29)}))).toContain(
        'harvestDate sprays.doubts.harvestDate',
    );
    await expect(removeSpray(farm.visit.id, spray.id)).rejects.toThrow('errors.applied');
});

test('a mix and the grower’s sprayer are offered the next time', async () => {
    const farm = await openFarm();
    await saveSpray(farm.visit.id, sprayOn(farm, 0.2), 'Rust');
    await saveSpray(farm.visit.id, sprayOn(farm, 0.3), 'rust');
    expect((await sprayGuide(SOYBEAN)).mixes).toMatchObject([{waterLHa: 150, products: [{dosePerHa: 0.3}]}]);
    expect(await lastSprayer(farm.customer.id)).toEqual({waterLHa: 150, tankL: 2000});
});

test('the grower’s message has each tank, the waiting times, and that it is no prescription', async () => {
    const farm = await withLeaflet(await openFarm());
    const {sprays} = await saveSpray(farm.visit.id, sprayOn(farm, 0.3, {applyBy: '2027-01-09'}));
    expect(sprayMessage(sprays[0], farm.plots, 'Ana').split('\n')).toEqual([
        'Spray: Asian rust',
        'East · 50 ha',
        'Apply by 9 Jan · Water 150 L/ha',
        '• Fungicide One: 0.3 L/ha',
        '3 tanks of 2,000 L, each: Fungicide One 4 L',
        '1 tank of 1,500 L: Fungicide One 3 L',
        '30 days before harvest · Re-entry after 24 h',
        'Ana. Technical advice. Not a legal prescription.',
    ]);
});

test.each([
    ['(45) 99999-0000', 'BR', '5545999990000'],
    ['055 99999-0000', 'BR', '5555999990000'],
    ['(55) 99999-0000', 'BR', '5555999990000'],
    ['55 45 3222-1000', 'BR', '554532221000'],
    ['0 15 45 99999-0000', 'BR', '5545999990000'],
    ['+595 981 123456', 'BR', '595981123456'],
    ['99999-0000', 'BR', null],
    ['(45) 99999-0000', 'PY', null],
])('WhatsApp reaches %s in %s at %s', (phone, country, digits) => {
    expect(internationalDigits(phone, country)).toBe(digits);
});

test('a report with two findings, three products, a need and the logo fits one page', async () => {
    const farm = await withLeaflet(await openFarm());
    const logo = addSamplePhoto(farm.sample, 1);
    await storeSampleFiles(farm.store.name, farm.sample.files);
    await farm.actAs('admin');
    await updateRecord(Organization, farm.sample.orgId, {logo});
    await farm.actAs('agent');
    const {id} = await checkIn(farm.visit.id, {time: Date.now(), position: ON_THE_FARM});
    const observations = [scouted('stinkBugs', 'R5', 6), scouted('asianRust', 'R5', 2)].map(seen => ({
        ...seen,
        note: 'Worst along the forest edge, on the lower leaves.',
    }));
    await updateRecord(Visit, id, {observations, notes: 'Walked the fields with the grower. '.repeat(5)});
    const spray = sprayOn(farm);
    await saveSpray(id, {...spray, products: Array(3).fill(spray.products[0])});
    await saveRecord(Task, {customerId: farm.customer.id, visitId: id, text: 'Send a quote', dueDate: farm.day(2)});
    await farm.addVisit({date: farm.day(7)});

    const {bytes} = await makeReport(await loadVisitFile(id));
    const pages = (await PDFDocument.load(bytes)).getPages();
    expect(pages).toHaveLength(1);
    expect(pages[0].node.normalizedEntries().XObject.keys()).toHaveLength(1);
    expect(await pdfText(bytes)).toContain('Fungicide One 0.3 L/ha 4 L 3 L 15 L');
});

test('leaflets are imported in the units that the sheet gives, and again or from their export change nothing', async () => {
    const farm = await openFarm();
    await farm.actAs('supervisor');
    const csv = [
        'Produto;Cultura;Dose mínima (mL/ha);Dose máxima (mL/ha);Carência (dias);Reentrada',
        'Fungicide One;Soja;200;0,4 L/ha;30;2 dias',
    ];
    const file = {name: 'bulas.csv', bytes: new TextEncoder().encode(csv.join('\n'))};
    await importFile(leafletImporter, file);
    expect(await db.find(Leaflet)).toMatchObject([
        {cropId: SOYBEAN, doseUnit: 'L', minDoseHa: 0.2, maxDoseHa: 0.4, preHarvestDays: 30, reentryHours: 48},
    ]);
    const before = await recordsIn(farm.store);
    await importFile(leafletImporter, file);
    await importFile(leafletImporter, await writeSheet(leafletSheet(await listLeaflets('', EVERY_ROW)), 'csv'));
    expect(differences(before, await recordsIn(farm.store))).toEqual([]);
});
