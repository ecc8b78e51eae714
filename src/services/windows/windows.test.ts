import {beforeEach, expect, it} from 'vitest';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {Customer, Property} from '../../entities';
import {readSheets} from '../../factories/sheets/readSheets';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {periodOf} from '../../rules/harvest/plantingWindows';
import {saveRecord, write} from '../database';
import {addStarterCatalogue} from '../harvest/starterCatalogue';
import {previewImport, saveImport} from '../importing/runImport';
import {addMunicipality} from '../properties/municipalities';
import {windowImporter} from './windowImporter';
import {checkPlanting, saveWindow} from './windows';
import {describeSpans} from '../../locales/windowWords';

const [soybean, maize, wheat] = ['soybean', 'maize', 'wheat'].map(starterCropId);
const risksFrom = (first, ...risks) => Array.from({length: 36}, (_, period) => risks[(period - first + 36) % 36] ?? 0);
const csv = (...rows) => ({
    name: 'zarc.csv',
    bytes: new TextEncoder().encode(
        [['Safra;Cultura;UF;Município;Grupo;Solo', ...risksFrom(0).map((_, at) => `dec${at + 1}`)], ...rows]
            .map(row => row.flat().join(';'))
            .join('\n'),
    ),
});

let customer;
beforeEach(async () => {
    const {actAs, users} = await openEmptyWorkspace();
    await actAs('admin');
    await write(addStarterCatalogue);
    await actAs('agent');
    customer = await saveRecord(Customer, {name: 'Inês', ownerId: users.agent.id});
});

async function checkerIn(town) {
    const municipalityId = town && (await addMunicipality(town)).id;
    const {id} = await saveRecord(Property, {customerId: customer.id, name: 'Sede', municipalityId});
    return (cropId, plantDate, more = {}) => checkPlanting({cropId, plantDate, propertyId: id, ...more});
}

async function importFile(file) {
    const {rows, problems} = await previewImport(windowImporter, await readSheets(file));
    return {problems, tally: (await saveImport(windowImporter, rows))[0]};
}

it('counts three periods to a month, and words a window that runs over New Year', () => {
    expect(['2027-01-10', '2027-01-11', '2027-01-31', '2028-02-29', '2027-12-21'].map(periodOf)).toEqual([
        0, 1, 2, 5, 35,
    ]);
    expect(describeSpans(risksFrom(34, 20, 20, 20, 0, 0, 30, 40, 40))).toBe('1 Feb – 28 Feb, 11 Dec – 10 Jan');
});

it('is "not checked" with no municipality, no table, or only the other cycle', async () => {
    expect(await (await checkerIn(null))(soybean, '2026-10-01')).toBeNull();
    await saveWindow({cropId: maize, town: 'Toledo', risks: risksFrom(25, 20)});
    const check = await checkerIn('Toledo - PR');
    expect(await check(soybean, '2026-10-01')).toMatchObject({isChecked: false, unmatched: []});
    expect(await check(maize, '2026-09-15', {secondCrop: true})).toMatchObject({isChecked: false});
    expect(await check(maize, '2026-09-15')).toMatchObject({isChecked: true, risks: [20]});
});

it('says what the risk depends on, and takes the nearest season and the most specific window', async () => {
    await importFile(
        csv(
            ['2025/26;Soja;PR;Cascavel;Grupo I;Arenoso', risksFrom(28, 40)],
            ['2025/26;Soja;PR;Cascavel;Grupo II;Arenoso', risksFrom(28, 40)],
            ['2025/26;Soja;PR;Cascavel;;Argiloso', risksFrom(27, 30, 20)],
            ['2025/26;Soja;PR;Cascavel;Grupo II;Argiloso', risksFrom(27, 40, 20)],
            ['2024/25;Soja;PR;Cascavel;;Argiloso', risksFrom(20, 20)],
            ['2025/26;Soja;CE;Cascavel;;', risksFrom(3, 20)],
        ),
    );
    const unplaced = await checkerIn('cascavel');
    expect(await unplaced(soybean, '2026-10-15', {soil: 'sandy'})).toMatchObject({
        risks: [0, 40],
        dependsOn: ['state'],
    });

    const check = await checkerIn('Cascavel/PR');
    expect(await check(soybean, '2026-10-15')).toMatchObject({
        risks: [20, 40],
        dependsOn: ['soil'],
        basis: {season: '2025/26'},
    });
    expect(await check(soybean, '2026-10-05', {soil: 'clay', cultivarGroup: 'I'})).toMatchObject({risks: [30]});
    expect(await check(soybean, '2026-10-05', {soil: 'clay', cultivarGroup: 'II'})).toMatchObject({risks: [40]});
    expect(await check(soybean, '2026-12-01')).toMatchObject({risks: [0], dependsOn: []});
    expect(await check(soybean, '2026-10-15', {soil: 'AD3'})).toMatchObject({isChecked: false, unmatched: ['soil']});
});

it('refuses rows with an unknown crop, a bad risk or a contradiction, and a second window for one case', async () => {
    const {problems, tally} = await importFile(
        csv(
            [';Soja;PR;Toledo;;', risksFrom(27, 20)],
            [';Soja;PR;TOLEDO;;', risksFrom(27, 30)],
            [';Feijão Caupi;PR;Toledo;;', risksFrom(27, 20)],
            [';Trigo;PR;Toledo;;', risksFrom(9, 200)],
        ),
    );
    expect(problems.map(({line}) => line)).toEqual([3, 4, 5]);
    expect(tally.created).toBe(1);
    await expect(saveWindow({cropId: soybean, town: 'Toledo', state: 'pr', risks: risksFrom(1, 20)})).rejects.toThrow(
        'windows.exists',
    );
});

it('imports a table in words once, and gives each row its own risk back', async () => {
    const file = csv(
        ['2024\\2025;Soja;PR;Pato Branco;Grupo III;AD6', risksFrom(27, 30)],
        ['2024\\2025;Milho 2ª Safra;PR;Pato Branco;Grupo I;Textura Média', risksFrom(1, 20, 40)],
        ['2024\\2025;Trigo Sequeiro;PR;Pato Branco;Grupo II;Argiloso', risksFrom(11, 20)],
    );
    expect(await importFile(file)).toMatchObject({problems: [], tally: {created: 3}});
    expect((await importFile(file)).tally).toMatchObject({created: 0, updated: 0, unchanged: 3});

    const check = await checkerIn('Pato Branco - PR');
    const second = {secondCrop: true, cultivarGroup: 'I', soil: 'medium'};
    expect((await check(soybean, '2026-10-05', {cultivarGroup: 'III', soil: 'AD6'})).risks).toEqual([30]);
    expect((await check(maize, '2027-01-25', second)).risks).toEqual([40]);
    expect((await check(maize, '2027-02-01', second)).risks).toEqual([0]);
    expect((await check(wheat, '2027-04-25', {secondCrop: true, soil: 'clay'})).risks).toEqual([20]);
});
