import {csv, importFile} from '../../../testing/sheets';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {listCustomers} from '../customers/customers';
import {customerImporter, customerSheet} from './customers';

test('a list is imported, searched, exported and imported again on Android’s SQLite', async () => {
    await openEmptyWorkspace();
    const file = csv(
        'Nome;CPF;Fazenda;Município;Área (ha)',
        'Inês Gonçalves;1234567890;Alfa;Toledo;1.234',
        'Rui Lima;;Beta;Toledo;20,5',
    );
    expect((await importFile(customerImporter, file)).rows.map(row => row.areaHa)).toEqual([1234, 20.5]);

    for (const search of ['ines', 'gonsalves ines', '012.345']) {
        const found = await listCustomers({search, status: 'active'}, {limit: 30, offset: 0});
        expect(found).toMatchObject([{name: 'Inês Gonçalves', town: 'Toledo'}]);
    }
    const again = await importFile(customerImporter, await writeSheet(await customerSheet({}), 'xlsx'));
    expect([again.rows.length, again.changed]).toEqual([2, 0]);
});
