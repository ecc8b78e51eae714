import {describe, it} from 'vitest';
import {openOrganization, WIDTHS} from './support/app';
import {addCustomer, csv, importSheet} from './support/records';

const periods = cellOf => Array.from({length: 36}, (_, at) => cellOf(at)).join(';');
const zarcRow = (town, soil, opens) => `Soja;2026;2027;20;${soil};PR;${town};${periods(at => (at >= opens ? 20 : 0))}`;
const ZARC = csv(
    'zarc.csv',
    `Nome_cultura;SafraIni;SafraFin;Cod_Ciclo;Cod_Solo;UF;municipio;${periods(at => `dec${at + 1}`)}`,
    zarcRow('Maringá', 16, 25),
    zarcRow('Maringá', 11, 29),
    zarcRow('Toledo', 16, 25),
);
const PLAN = csv(
    'plans.csv',
    'customer,property,municipality,crop,area (ha),yield (kg/ha),planting date',
    'Inês Müller,Boa Vista,Maringá - PR,soybean,40,3600,2026-09-15',
);

/** Leaves a soybean plan's form open on a property in Cascavel. */
async function startPlan(app, plantDate) {
    await addCustomer(app, 'Inês Müller');
    await app.control('New property');
    const customerId = /(?:id|selected)=([\w-]+)/.exec(app.page.url())[1];
    await app.tap('New property');
    await app.fill('Property name', 'Boa Vista');
    await app.choose('Municipality', 'Cascavel - PR');
    await app.tap('Save');
    await app.see('Inês Müller · Cascavel - PR');
    await app.open('Harvest/Form', {customerId});
    await app.choose('Crop', 'Soybean');
    await app.fill('Planting date', plantDate);
}

describe.each(WIDTHS)('at %s width', width => {
    it('a typed window judges a plan’s date, and another crop reads "not checked"', async () => {
        const app = await openOrganization(width);
        await app.open('Windows/List');
        await app.see('No planting windows yet');
        await app.tap('New window');
        await app.choose('Crop', 'Soybean');
        await app.choose('Municipality', 'Cascavel - PR');
        await app.tap('Save');
        await app.see('Mark at least one period.');
        await app.tap(/^1 Oct – 10 Oct/);
        await app.tap('30% risk');
        await app.tap(/^11 Oct – 20 Oct/);
        await app.shot('window-form');
        await app.tap('Save');
        await app.see('Soybean · 1 Oct – 20 Oct');

        await startPlan(app, '15/10/2027');
        await app.see('Inside the planting window: 30% risk.');
        await app.page.getByRole('img', {name: '1 Oct – 20 Oct'}).scrollIntoViewIfNeeded();
        await app.shot('window-check');
        await app.fill('Planting date', '21/10/2027');
        await app.see('Outside the planting window (1 Oct – 20 Oct).');
        await app.choose('Crop', 'Rice');
        await app.see('Planting window not checked');
    });

    it('the ministry’s table is cut to our towns, and judges a plan by its soil', async () => {
        const app = await openOrganization(width);
        await importSheet(app, 'Harvest/Import', PLAN);
        await app.open('Windows/List');
        await app.tap('Import ZARC table');
        await app.upload('Choose a file', ZARC);
        await app.see('where you have no property: 1');
        await app.shot('window-import');
        await app.tap('Import 2 rows');
        await app.fill('Search by municipality', 'maringa');
        await app.see('Maringá - PR');
        await app.shot('windows');

        await app.open('Harvest/List', {season: '2026/27'});
        await app.tap('Soybean · 40 ha');
        await app.see('The risk on this date depends on soil class');
    });
});
