import {expect, test} from 'vitest';
import {openApp, openDemo, openOrganization} from './support/app';
import {PASSWORD} from './support/driver';

const KEPT = 'What you had typed was kept.';
const valueOf = (app, label) => expect.poll(async () => (await app.field(label)).inputValue());

test('numbers typed in Portuguese are shown back as they were read', async () => {
    const app = await openDemo('phone', {locale: 'pt-BR'});
    await app.open('Receipts/Form');
    for (const [label, typed, read] of [
        ['Umidade', '16,5', '16,5'],
        ['Impureza', '16.5', '16,5'],
        ['Peso bruto', '30.000', '30 000'],
        ['Tara', '1.234,56', '1 234,56'],
    ]) {
        await app.fill(label, typed);
        const field = (await app.field(label)).locator('../../..');
        await field.getByText(`Lido como ${read}`, {exact: true}).waitFor();
    }
    await app.shot('numbers');
    // (30,000 − 1,234.56) × (1 − 2.5 × 1.5% − 15.5%)
    await app.see('23.228 kg');
    await app.fill('Tara', '1,2,3');
    await app.see('Digite um número, como 1.234,5.');
    await app.notSee('23.228 kg');
});

test('a refused form scrolls to its first error', async () => {
    const app = await openOrganization('phone', {viewport: {width: 360, height: 560}});
    await app.open('Customers/Form');
    await app.fill('Notes', 'Met at the fair');
    const isInView = () =>
        app.page.getByText('Fill this in.').evaluate(note => {
            const {x, y} = note.getBoundingClientRect();
            return document.elementFromPoint(x + 5, y + 5) === note;
        });
    expect((await (await app.field('Name')).boundingBox()).y).toBeLessThan(0);
    await app.tap('Save');
    await expect.poll(isInView).toBe(true);
    await app.shot('first-error');
});

test('a draft holds no password, comes back in a sheet, and ends when it is saved or discarded', async () => {
    const app = await openApp();
    await app.tap('Create an organisation');
    await app.fillAll({Password: PASSWORD, 'Organisation name': 'Coop Oeste'});
    await app.tap('Back');
    await app.tap('Create an organisation');
    await valueOf(app, 'Organisation name').toBe('Coop Oeste');
    await valueOf(app, 'Password').toBe('');
    await app.tap('Discard');
    await valueOf(app, 'Organisation name').toBe('');
    await app.tap('Back');
    await app.register();

    await app.open('Logistics/Warehouses');
    await app.tap('New warehouse');
    await app.fillAll({Name: 'Silo 1', Capacity: '5,000'});
    await app.tap('Close');
    await app.reload();
    await app.tap('New warehouse');
    await app.see(KEPT);
    await app.tap('Save');
    await app.see('Silo 1');
    await app.tap('New warehouse');
    await valueOf(app, 'Name').toBe('');
    expect(await app.page.getByText(KEPT).count()).toBe(0);
});

test('half-typed numbers and dates come back as typed, also on a line that moved, and are still refused', async () => {
    const app = await openOrganization('phone');
    await app.open('Receipts/Form');
    const typed = {'Gross weight': '1,2,3,', Tare: '12.', Date: '17/09/202'};
    await app.fill('Gross weight', '1,2,3');
    await app.fillAll(typed);
    await app.reload();
    await app.see(KEPT);
    for (const [label, text] of Object.entries(typed)) {
        await valueOf(app, label).toBe(text);
    }
    await app.tap('Save');
    await app.see(/^Type a number/);
    await app.tap('Discard');
    await valueOf(app, 'Gross weight').toBe('');

    await app.open('Orders/Form');
    await app.tap('Add a product');
    await app.page.getByLabel('Quantity').nth(1).fill('4x');
    await app.tap('Remove product 1');
    await app.reload();
    await valueOf(app, 'Quantity').toBe('4x');
});

test('a link to a form that only edits finds no record without its id', async () => {
    const app = await openOrganization('phone');
    for (const route of ['Projects/Form', 'Projects/Capacity', 'Harvest/Costs', 'Harvest/Inputs']) {
        await app.open(route);
        await app.see('This record was deleted');
        await app.open('Home/Hub');
        await app.notSee('This record was deleted');
    }
});
