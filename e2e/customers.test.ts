import {describe, expect, test} from 'vitest';
import {longStory, openDemo, openOrganization, WIDTHS} from './support/app';
import {addCustomer} from './support/records';

describe.each(WIDTHS)('customers on a %s', width => {
    test('acceptance 1: an empty list, then a customer who is added, found, edited, deleted and brought back', async () => {
        const app = await openOrganization(width);
        await app.tap('Customers');
        await app.see('No customers yet');
        await app.shot('customers-empty');

        await app.tap('Add customer');
        await app.fillAll({Name: 'Inês Gonçalves', 'Tax ID': '12345678900', Phone: '(45) 99876-5432'});
        await app.tap('Add buyer');
        await app.fillAll({Buyer: 'Moinho do Vale', 'Yearly volume': '120,000'});
        await app.tap('Save');
        await app.see('This is not a valid CPF or CNPJ');
        await app.shot('customer-form');
        await app.fill('Tax ID', '12345678909');
        await app.tap('Save');
        await app.see('Not visited yet');

        await app.fill('Name, tax ID or phone', 'zeca');
        await app.see('Nothing matches');
        await app.fill('Name, tax ID or phone', 'gonsalves ines');
        await app.tap('Inês Gonçalves');
        await app.see('123.456.789-09');
        await app.see('Moinho do Vale · 120,000 kg a year');

        await app.tap('Edit customer');
        await app.fill('Notes', '=Prefers mornings');
        await app.tap('Save');
        await app.see('=Prefers mornings');

        await app.page.getByRole('button', {name: 'More actions'}).last().click();
        await app.tap('Delete customer');
        await app.see('was deleted');
        await app.tap('Undo');
        await app.see('Not visited yet');
    });

    longStory('the demo is searched from Home and filtered by status, in Portuguese', async () => {
        const app = await openDemo(width, {locale: 'pt-BR'});
        await app.fill('Buscar cliente', 'a');
        await app.shot('customers-home');
        await app.open('Customers/List');
        await app.page
            .getByRole('button', {name: /Última visita/})
            .first()
            .waitFor();
        await app.shot('customers-list');
        await app.tap('Potencial');
        await expect.poll(() => app.page.getByRole('button', {name: /Ativo$/}).count()).toBe(0);
        await app.tap('Ativo');
        await app.tap(/Última visita/);
        await app.see('Cadastro');
        await app.shot('customer-detail');
        await app.open('Products/List');
        await app.see('Fertilizante');
        await app.shot('products-list');
    });
});

test('the links under the top bar of a customer’s page jump to its sections', async () => {
    const app = await openDemo('phone');
    await app.tap('Customers');
    await app.tap(/Cascavel/);
    const top = async () => (await app.page.getByRole('heading', {name: 'Visits', exact: true}).boundingBox()).y;
    await expect.poll(top).toBeGreaterThan(500);
    await app.tap('Jump to Visits');
    await expect.poll(top).toBeLessThan(250);
});

test('a name that begins in Arabic keeps its words in order', async () => {
    const app = await openOrganization();
    await addCustomer(app, 'مزرعة Haddad');
    const name = app.page.getByRole('main').getByText('مزرعة Haddad').first();
    expect(await name.evaluate(text => getComputedStyle(text).direction)).toBe('ltr');
});
