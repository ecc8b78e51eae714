import {beforeEach, expect, test} from 'vitest';
import {hasOutsideData, outsideFile} from '../../../testing/outsideData';
import {csv, importFile} from '../../../testing/sheets';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {Customer, Municipality, Product, Property} from '../../entities';
import {readSheets} from '../../factories/sheets/readSheets';
import {whyUnusable} from '../../factories/sheets/readTable';
import {templateOf} from '../../factories/sheets/template';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {db, sql} from '../database';
import {customerImporter, customerSheet} from './customers';
import {productImporter, productSheet} from './products';
import {previewImport, saveImport} from './runImport';

const load = (...lines) => importFile(customerImporter, csv(...lines));
const count = entity => db.total(sql`SELECT COUNT(*) FROM ${entity}`);

let workspace;
beforeEach(async () => void (workspace = await openEmptyWorkspace()));

test.skipIf(!hasOutsideData)('both reference lists hold the same 150 growers', async () => {
    expect((await importFile(customerImporter, outsideFile('sheets/customers-excel-br.csv'))).messages).toEqual([]);
    expect(await count(Customer)).toBe(150);
    expect(await db.total(sql`SELECT SUM(areaHa) FROM ${Property}`)).toBeCloseTo(27_168.59, 2);
    expect(await importFile(customerImporter, outsideFile('sheets/customers.csv'))).toMatchObject({
        changed: 0,
        messages: [],
    });
});

test.skipIf(!hasOutsideData).each(['seguro-rural-sul.csv', 'conab-preco-milho.xls'])(
    '%s is no customer list',
    async name => {
        const {table} = await importFile(customerImporter, outsideFile(`sheets/${name}`));
        expect(whyUnusable(table).problems[0]).toMatchObject({key: 'sheets.missingColumns', params: {missing: 'Name'}});
    },
);

test('several rows of one grower make one customer, and spellings of a town one municipality', async () => {
    const lines = ['Nome;CPF;Fazenda;Cidade', 'Ana;12345678909;Alfa;São Pedro - PR', 'ANA;;Beta;sao pedro'];
    await load(...lines);
    expect([await count(Customer), await count(Property), await count(Municipality)]).toEqual([1, 2, 1]);
    expect((await load(...lines)).changed).toBe(0);
});

test('namesakes stay apart, and a row that could be either is refused', async () => {
    await load('Name,Phone', 'João Silva,90000-0001', 'João Silva,90000-0002');
    expect((await load('Name,Notes', 'João Silva,late')).messages[0]).toMatch('Several customers');
    expect(await count(Customer)).toBe(2);
});

test('a second import updates what it gives and erases nothing', async () => {
    await load('Name,CPF,Phone,Status', 'Ana,12345678909,123,prospect');
    await load('Name,CPF,Phone,Status', 'Ana Lima,123.456.789-09,,inactive');
    expect(await db.find(Customer)).toMatchObject([{name: 'Ana Lima', phone: '123', status: 'inactive'}]);
});

test('a refused row leaves nothing behind', async () => {
    const {messages} = await load(
        'Name,CPF,Property,Area,Lat,Lng',
        'Ana,12345678909,Alfa,10,-53.4,-24.9',
        'Rui,12345678909,Beta,10,,',
        'Eva,12345678900,Gama,0,,',
        'Ivo,,Delta,5,-24.9,',
    );
    expect(messages.map(message => message[0])).toEqual(['3', '4', '4', '5']);
    expect(await db.find(Customer)).toMatchObject([{name: 'Ana'}]);
    expect(await db.find(Property)).toMatchObject([{lat: -24.9, lng: -53.4}]);
});

test('the owner comes from the column, else from the choice, and an agent cannot give customers away', async () => {
    const {agent, otherAgent} = workspace.users;
    const file = csv('Name,Agent', `Ana,${otherAgent.email}`, 'Rui,', 'Eva,Nobody');
    const asAgent = await previewImport(customerImporter, await readSheets(file));
    expect(asAgent.problems).toEqual([{line: 2, message: 'This customer belongs to another agent.'}]);
    await workspace.actAs('supervisor');
    const {mentions} = await importFile(customerImporter, file, {ownerId: agent.id});
    const owners = (await db.find(Customer, sql`1 ORDER BY name`)).map(customer => customer.ownerId);
    expect([owners, mentions.length]).toEqual([[otherAgent.id, agent.id, agent.id], 1]);
});

test('a preview stores nothing, and nor does an import that stops halfway', async () => {
    const {rows} = await previewImport(customerImporter, await readSheets(csv('Name,Property', 'Ana,Alfa')));
    let steps = 0;
    const onProgress = async () => (++steps === 2 ? Promise.reject(new Error('stopped')) : undefined);
    await expect(saveImport(customerImporter, rows, {onProgress})).rejects.toThrow('stopped');
    expect(await count(Customer)).toBe(0);
});

test.each(['csv', 'xlsx'])(
    'customers and products exported as %s import unchanged, here or elsewhere',
    async format => {
        await (await openSampleWorkspace()).actAs('admin');
        const exportAll = async () => [
            await customerSheet({}),
            productSheet(await db.find(Product, sql`1 ORDER BY name`)),
        ];
        const withoutOwners = sheets => sheets.map(({rows}) => rows.map(row => ({...row, owner: null})));
        const sheets = await exportAll();
        const importAll = async () => [
            await importFile(customerImporter, await writeSheet(sheets[0], format)),
            await importFile(productImporter, await writeSheet(sheets[1], format)),
        ];
        expect(await importAll()).toMatchObject(Array(2).fill({changed: 0, messages: []}));
        await (await openEmptyWorkspace()).actAs('admin');
        await importAll();
        expect(withoutOwners(await exportAll())).toEqual(withoutOwners(sheets));
    },
);

test.each([customerImporter, productImporter])('the template of $title imports as it is', async importer => {
    await workspace.actAs('admin');
    const {rows, messages, table} = await importFile(
        importer,
        await writeSheet(templateOf('t', importer.columns), 'xlsx'),
    );
    expect([rows.length, messages, Object.keys(table.places).sort()]).toEqual([
        1,
        [],
        Object.keys(importer.columns).sort(),
    ]);
});

test('a price list updates products by name and unit, for an administrator only', async () => {
    const list = price => csv('Descrição;UN;Preço (R$)', `Ureia;saco;${price}`, 'Ureia;big bag;R$ 3.100,00');
    expect((await importFile(productImporter, list('160'))).messages).toHaveLength(2);
    await workspace.actAs('admin');
    await importFile(productImporter, list('160'));
    expect((await importFile(productImporter, list('34,35'))).changed).toBe(1);
    expect((await db.find(Product)).map(product => product.listPriceCents).sort()).toEqual([3_100_00, 34_35]);
});
