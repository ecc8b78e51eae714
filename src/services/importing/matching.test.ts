import {beforeEach, expect, test} from 'vitest';
import {csv, importFile} from '../../../testing/sheets';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {Customer, Product, Property} from '../../entities';
import {phonesOf} from '../../entities/Customer';
import {packIn} from '../../rules/trade/packs';
import {findCustomers} from '../customers/search';
import {db, updateRecord} from '../database';
import {listProducts} from '../products/products';
import {customerImporter} from './customers';
import {productImporter} from './products';

const customers = (...lines) => importFile(customerImporter, csv(...lines));
const products = (...lines) => importFile(productImporter, csv(...lines));
const find = async search => (await findCustomers({search}, {limit: 9, offset: 0})).map(({name}) => name).join();

beforeEach(async () => void (await (await openEmptyWorkspace()).actAs('admin')));

test('a customer whose phone was corrected is not doubled, and keeps the correction', async () => {
    const file = ['Nome;Telefone', 'Eva Rios;(45) 3252-7788'];
    await customers(...file);
    await updateRecord(Customer, (await db.find(Customer))[0].id, {phone: '(45) 99877-6655'});
    await customers(...file);
    expect((await db.find(Customer)).map(phonesOf)).toEqual([['(45) 3252-7788', '(45) 99877-6655']]);
    expect((await customers(...file)).changed).toBe(0);
});

test('a nightly file erases neither a note nor a position taken in the field', async () => {
    const file = ['Nome;Obs;Latitude;Longitude', 'Eva Rios;Sócia;-24,7;-53,7'];
    await customers(...file);
    await updateRecord(Customer, (await db.find(Customer))[0].id, {notes: 'Dog at the gate'});
    await updateRecord(Property, (await db.find(Property))[0].id, {point: {lat: -24.71, lng: -53.72, accuracyM: 5}});
    await customers(...file);
    expect(await db.find(Customer)).toMatchObject([{notes: 'Dog at the gate\n\nSócia'}]);
    expect(await db.find(Property)).toMatchObject([{point: {lat: -24.71}}]);
    expect((await customers(...file)).changed).toBe(0);
});

test('a code that Excel rounded is refused, and one that it grouped is found', async () => {
    const {messages} = await customers('Código;Nome', '7,89123E+12;Eva', '10.420;Ivo');
    expect(messages).toEqual([expect.stringMatching(/^2 .*rounded/)]);
    expect(await find('10420')).toBe('Ivo');
});

test('a file large enough for the bulk path is checked row by row', async () => {
    const rows = Array.from({length: 300}, (_, at) => `Grower ${at};${at === 7 ? 'x'.repeat(300) : 'Sede'}`);
    expect((await customers('Nome;Fazenda', ...rows)).problems).toMatchObject([{line: 9}]);
    expect(await db.find(Customer)).toHaveLength(299);
    expect(new Set((await db.find(Property)).map(farm => farm.customerId)).size).toBe(299);
});

test('every phone of a row is kept, and finds its customer', async () => {
    await customers(
        'Nome;Telefone;Celular',
        'Dino;0055 45 3111-1100;',
        'Eva;(45) 3111-7788;(45) 99111-6655',
        'Ivo;(44) 99222-2200 / (44) 99333-1234;',
    );
    const numbers = ['3111-1100', '3111-7788', '99111-6655', '(44) 99222-2200', '993331234'];
    expect(await Promise.all(numbers.map(find))).toEqual(['Dino', 'Eva', 'Eva', 'Ivo', 'Ivo']);
});

test('ERP codes hold through new names and lost zeros, tell namesakes apart, and are searched', async () => {
    const header = 'Código;Nome;Cód. propriedade;Fazenda;Matrícula;CAR;E-mail;Endereço;Bairro';
    await customers(
        header,
        '0042;Eva Rios;F7;Sítio;12.345;PR-41-AB;Eva@Example.com;Rua A;Centro',
        '0043;Eva Rios;;;;;;;',
    );
    await customers(header, '42;Eva Prado;F7;Sítio Novo;;;;;');
    expect(await db.find(Customer)).toContainEqual(
        expect.objectContaining({
            name: 'Eva Prado',
            erpCode: '0042',
            email: 'eva@example.com',
            address: 'Rua A, Centro',
        }),
    );
    expect(await db.find(Property)).toMatchObject([{erpCode: 'F7', landRegistry: '12.345', ruralRegistry: 'PR-41-AB'}]);
    expect(await Promise.all(['42', 'f7', '0043'].map(find))).toEqual(['Eva Prado', 'Eva Prado', 'Eva Rios']);
});

test('a price with no unit, for a product in two packs, adds no third', async () => {
    await products('Produto;Unidade;Preço', 'Glifosato;Galão 5 L;150', 'Glifosato;Balde 20 L;540');
    expect((await products('Produto;Preço', 'Glifosato;560')).messages[0]).toContain('several packs');
    expect((await products('Produto;Unidade;Preço', 'Glifosato;Tambor 200 L;5000')).queried).toBe(1);
    expect((await db.find(Product)).map(({packSize}) => packSize).sort()).toEqual([20, 5]);
});

test('a unit corrected in the file or here is the same product', async () => {
    expect((await products('Produto;Unidade;Preço', 'Ureia;SC;180')).mentions[0]).toContain('what a pack holds');
    await products('Produto;Unidade;Preço', 'Ureia;Saco 50 kg;180');
    await products('Código;Produto;Unidade;Preço', '007;Ureia;SC;190');
    await products('Código;Produto;Preço', '7;Ureia 45%;195');
    const urea = {name: 'Ureia 45%', unit: 'Saco 50 kg', packSize: 50, doseUnit: 'kg', listPriceCents: 195_00};
    expect(await db.find(Product)).toMatchObject([urea]);
    expect(await listProducts({search: '7'})).toHaveLength(1);
});

test.each([
    ['Caixa 4x5 L', 20],
    ['Big bag 1.000 kg', 1000],
    ['Frasco 0,5L', 0.5],
    ['TON', 1000],
    ['Glifosato 480 g/L 20L', 20],
    ['Soja 64I61', undefined],
])('%s holds %s', (text, size) => expect(packIn(text)?.packSize).toBe(size));
