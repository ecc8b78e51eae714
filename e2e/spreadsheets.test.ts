import {describe, expect, test} from 'vitest';
import {openOrganization, WIDTHS} from './support/app';
import {CUSTOMER_SHEET, GROWERS, PLAN_SHEET} from './support/officeFiles';

const asUpload = ({name, bytes}) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes)});
const csv = (...lines) => asUpload({name: 'lista.csv', bytes: Buffer.from(lines.join('\r\n'), 'latin1')});

describe.each(WIDTHS)('spreadsheets on a %s', width => {
    test('a list is corrected in the preview, imported, exported and found unchanged', async () => {
        const app = await openOrganization(width);
        await app.open('Customers/List');
        await app.tap('Import customers');
        await app.shot('import-start');
        await app.upload('Choose a file', csv(''));
        await app.see('This file is empty.');

        const lines = [
            'Quem;CPF;Fazenda;Área (ha);Filial',
            'Inês;1234567890;Alfa;1.234;1',
            'Rui;123;Beta;20;1',
            '=Eva;;Gama;30;2',
        ];
        await app.upload('Choose a file', csv('Carteira 2027', ...lines, 'Total;;;1.284;'));
        await app.see('No column was found for: Name');
        await app.shot('import-columns');
        await app.choose('Name', 'Quem');
        await app.see('1.234 could be read two ways');
        await app.see('“123” is not a valid CPF or CNPJ');
        await app.see('012.345.678-90 · Alfa · 1,234 ha');
        await app.shot('import-preview');
        await app.choose('Área (ha)', '1.234 has decimals');
        await app.see('Alfa · 1.23 ha');
        await app.tap('Import 2 rows');
        await app.see('Leave out 1 row?');
        await app.open('Crops/List');
        await app.notSee('Leave out 1 row?');
        await app.page.goBack();
        await app.tap('Import 2 rows');
        await app.see('Leave out 1 row?');
        await app.tap('Import');
        await app.see('2 rows imported');
        await app.see('=Eva');

        await app.tap('More actions');
        await app.tap('Export');
        await app.shot('export');
        const exported = await app.download('Excel workbook');
        expect(exported.name).toBe('Customers.xlsx');
        await app.open('Customers/Import');
        await app.upload('Choose a file', asUpload(exported));
        await app.see('Everything in this file is already here.');
    });

    test('the catalogue is filled from its template and by hand', async () => {
        const app = await openOrganization(width);
        await app.open('Products/List');
        await app.tap('Import products');
        await app.tap('Get a template');
        await app.upload('Choose a file', asUpload(await app.download('Text file')));
        await app.tap('Import 1 row');
        await app.see('Herbicide · 20 L drum');

        await app.tap('Add product');
        await app.fillAll({Name: 'Urea', 'Sales unit': '50 kg bag', 'List price': '160', 'Pack size': '50'});
        await app.tap('kg');
        await app.see('R$3.20');
        await app.shot('product-form');
        await app.tap('Save');
        await app.see('R$160.00');
    });

    test('a reload during an import leaves all of it or none', async () => {
        const app = await openOrganization(width);
        const file = csv('Name,Property', ...Array.from({length: 6000}, (_, index) => `Grower ${index},Farm`));
        await app.open('Customers/Import');
        await app.upload('Choose a file', file);
        await app.tap('Import 6,000 rows');
        await app.see('Importing', {exact: true});
        await app.page.reload();
        await app.upload('Choose a file', file);
        await expect
            .poll(() => app.page.getByText(/^6,000 (new|already here)$/).allTextContents(), {timeout: 60_000})
            .toSatisfy(tallies => tallies.length === 2 && tallies[0] === tallies[1]);
    });

    test('an office’s customer list and season sheet import whole', async () => {
        const app = await openOrganization(width);
        await app.open('Customers/Import');
        await app.upload('Choose a file', CUSTOMER_SHEET);
        await app.tap('Import 20 rows');
        await app.see('20 rows imported');
        await app.open('Harvest/Import');
        await app.upload('Choose a file', PLAN_SHEET);
        await app.see('12 new');
        await app.see('12 already here');
        await app.shot('import-plans');
        await app.tap('Import 12 rows');
        await app.see('12 rows imported');

        await app.open('Harvest/Import');
        const {name, farm} = GROWERS[15];
        await app.upload(
            'Choose a file',
            csv(
                'Fazenda;Cultura;Área Líquida (ha);Produtividade_t_ha;Data Início do Plantio',
                `${farm};Soja;9,6;3,6;05/10/2026`,
            ),
        );
        await app.choose('Customer of every row', name);
        await app.see('1 already here');
        await app.shot('import-one-grower');
        await app.tap('Import 1 row');
        await app.see('1 row imported');
    });
});
