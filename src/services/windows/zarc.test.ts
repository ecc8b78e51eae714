import {beforeEach, expect, test} from 'vitest';
import {openSuppliedFarm} from '../../../testing/agronomy';
import {csv, importFile} from '../../../testing/sheets';
import {PlantingWindow, Plot, Property} from '../../entities';
import {explain} from '../../locales';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {db, sql, updateRecord} from '../database';
import {checkBulkChange} from '../harvest/bulkChange';
import {addMunicipality} from '../properties/municipalities';
import {describeChanges} from '../sync/describe';
import {windowImporter} from './windowImporter';
import {checkPlanting, saveWindow} from './windows';

const PERIODS = Array.from({length: 36}, (_, at) => at);
const HEADER = `Nome_cultura;SafraIni;SafraFin;Cod_Ciclo;Cod_Solo;geocodigo;UF;municipio;Cod_Outros_Manejos;Nome_Outros_Manejos;Cod_NM;Portaria;${PERIODS.map(
    at => `dec${at + 1}`,
).join(';')}`;
const risksOf = (first, last, risk) => PERIODS.map(at => (at >= first && at <= last ? risk : 0));
const row = ({
    crop = 'Soja',
    years = '2026;2027',
    cycle = 20,
    soil = 16,
    town = 'PR;Céu Azul',
    level = '',
    risks = risksOf(25, 33, 20),
} = {}) => [crop, years, cycle, soil, 4105300, town, 1, 'Sequeiro', level, 'Port. 9', ...risks].join(';');
const LIGHT_SOIL = row({soil: 11, risks: risksOf(29, 30, 50)});
const load = (...rows) => importFile(windowImporter, csv(HEADER, ...rows));
const windows = () => db.find(PlantingWindow, sql`1 ORDER BY soil, managementLevel`);

let farm;
const check = (more = {}) =>
    checkPlanting({cropId: farm.cropId, propertyId: farm.property.id, plantDate: '2026-09-15', ...more});
beforeEach(async () => {
    farm = await openSuppliedFarm();
    await updateRecord(Property, farm.property.id, {municipalityId: (await addMunicipality('Céu Azul - PR')).id});
});

test('reads the codes, keeps our towns and crops, and judges a planting by its plot’s soil', async () => {
    const {messages, notes} = await load(
        row(),
        LIGHT_SOIL,
        row({town: 'SC;Céu Azul'}),
        row({town: 'PR;'}),
        row({crop: 'Caju', cycle: 13}),
    );
    expect([messages, notes]).toEqual([[], [expect.stringMatching(/: 2$/), expect.stringContaining('Caju')]]);
    expect(await windows()).toMatchObject(['AD1', 'AD6'].map(soil => ({soil, season: '2026/27', cultivarGroup: 'I'})));
    expect(await check()).toMatchObject({risks: [0, 20], dependsOn: ['soil']});
    await updateRecord(Plot, farm.uses[0].plotId, {soil: 'AD1'});
    expect(await check({plots: [farm.uses[0]]})).toMatchObject({risks: [0]});
});

test('tells management levels apart, and puts a single year’s wheat in the season of its window', async () => {
    await load(
        row({level: 1, risks: risksOf(25, 33, 40)}),
        row({level: 4}),
        row({crop: 'Trigo', years: '2027;2027', soil: 3, risks: risksOf(9, 14, 20)}),
    );
    expect(await check()).toMatchObject({risks: [20, 40], dependsOn: ['managementLevel']});
    expect(await check({managementLevel: 'NM1'})).toMatchObject({risks: [40]});
    expect((await windows())[2]).toMatchObject({soil: 'clay', season: '2026/27'});
});

test.each([
    ['a soil code', csv(HEADER, row(), row({soil: 17})), /row 3.*“17”/],
    ['a cycle code', csv(HEADER, row(), row({cycle: 23})), /“23”/],
    ['a column', csv(HEADER.replace('Cod_Solo', 'Classe_AD'), row()), /“Classe_AD”/],
])('%s that is not understood refuses the file', async (_, file, message) => {
    expect(explain((await importFile(windowImporter, file)).unusable)).toMatch(message);
    expect(await windows()).toEqual([]);
});

test('an empty period is not recommended, and an empty key or a cut end leaves its row out', async () => {
    const risks = risksOf(29, 30, 40);
    const {messages} = await load(
        row({risks: risks.map(risk => risk || '')}),
        row({soil: ''}),
        row({cycle: ''}),
        LIGHT_SOIL.slice(0, -14),
    );
    expect(messages).toEqual(
        [/^3 .*its soil/, /^4 .*its cycle/, /^5 .*cut short/].map(text => expect.stringMatching(text)),
    );
    expect(await windows()).toMatchObject([{soil: 'AD6', risks}]);
});

test('moving many plans says how many it takes out of their window', async () => {
    await load(row());
    await farm.plant('soybean', 10, ['2026-09-15', '2027-01-18']);
    await farm.plant('soybean', 10, ['2026-10-15', '2027-02-18']);
    const moved = days => checkBulkChange({filter: {season: '2026/27'}, change: {kind: 'dates', days}});
    expect([await moved(-4), await moved(-5)]).toMatchObject([{outsideWindow: 0}, {changed: 2, outsideWindow: 1}]);
});

test('reads codes saved as decimals, and says when no row is ours', async () => {
    expect(explain((await load(row({town: 'GO;Rio Verde'}))).unusable)).toContain('No row is of your municipalities');
    await load(row({cycle: '21.0', soil: '11.0'}));
    expect(await windows()).toMatchObject([{cultivarGroup: 'II', soil: 'AD1'}]);
});

test('replaces the window for every case that the first release made of the same table', async () => {
    await saveWindow({
        cropId: farm.cropId,
        town: 'Céu Azul',
        state: 'PR',
        water: 'rainfed',
        risks: risksOf(25, 33, 20),
    });
    expect((await load(LIGHT_SOIL)).replacements).toMatchObject([{after: {deleted: true}}]);
    expect(await windows()).toMatchObject([{soil: 'AD1'}]);
});

test('says when the town has windows only for the second crop', async () => {
    await load(row({crop: 'Milho 2ª Safra', soil: 3}));
    expect(await check({cropId: starterCropId('maize')})).toMatchObject({isChecked: false, isOfOtherCycle: true});
});

test.each(['utf8', 'latin1', 'utf16le'])('streams a large table in %s, and keeps its row numbers', async encoding => {
    const others = Array(32_000).fill(row({town: 'GO;Rio Verde'}));
    const text = [HEADER, ...others, row(), row({risks: risksOf(1, 2, 30)}), LIGHT_SOIL].join('\r\n');
    const bytes = new Uint8Array(Buffer.from((encoding === 'latin1' ? '' : '\ufeff') + text, encoding));
    expect((await importFile(windowImporter, {name: 'zarc.csv', bytes})).messages).toEqual([
        expect.stringMatching(/^32003 Row 32002/),
    ]);
    expect(await windows()).toMatchObject([{town: 'Céu Azul'}, {town: 'Céu Azul'}]);
});

test('previews changed risks as dates', async () => {
    await load(row());
    const {replacements} = await load(row({risks: risksOf(25, 33, 20).fill(40, 25, 27)}));
    expect(replacements.flatMap(({entity, before, after}) => describeChanges(entity, before, after, {}))).toEqual([
        'Risks (%): 20% (11 Sep – 10 Dec) → 20% (1 Oct – 10 Dec), 40% (11 Sep – 30 Sep)',
    ]);
});
