import {describe, expect, test} from 'vitest';
import {importFile} from '../../../testing/sheets';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {Customer, HarvestPlan, Property} from '../../entities';
import {templateOf} from '../../factories/sheets/template';
import {writeSheet} from '../../factories/sheets/writeSheet';
import {today} from '../clock';
import {db, sql} from '../database';
import {planImporter} from '../importing/plans';
import {deleteCustomer, listCustomers, saveCustomer} from './customers';

const names = async (search, filter = {}, page = {limit: 30, offset: 0}) =>
    (await listCustomers({search, ...filter}, page)).map(customer => customer.name);

describe('search', () => {
    async function open() {
        const workspace = await openEmptyWorkspace();
        const ownerId = workspace.users.agent.id;
        for (const name of ["Vânia D'Ávila", 'João Lima', 'Lima Barreto', 'Joana Limana', 'Ângelo Weiß', 'Пате 100%']) {
            await saveCustomer({name, ownerId});
        }
        await saveCustomer({
            name: 'Ana Gonçalves',
            ownerId,
            status: 'active',
            taxId: '12345678909',
            phone: '(45) 99876-5432',
        });
        return workspace;
    }

    test.each([
        ['lima', ['Lima Barreto', 'João Lima', 'Joana Limana']],
        ['LIMA joao', ['João Lima']],
        ['davila', ["Vânia D'Ávila"]],
        ['d’avila', ["Vânia D'Ávila"]],
        ['weiss', ['Ângelo Weiß']],
        ['gonsalves', ['Ana Gonçalves']],
        ['gomsalves', ['Ana Gonçalves']],
        ['jaoo lmia', ['João Lima']],
        ['123.456', ['Ana Gonçalves']],
        ['(45) 99876-5432', ['Ana Gonçalves']],
        ['99876', ['Ana Gonçalves']],
        ['пате', ['Пате 100%']],
        ['%', []],
        ["zzz' OR 1=1", []],
    ])('%s finds %j', async (search, found) => {
        await open();
        expect(await names(search)).toEqual(found);
    });

    test('pages, filters, keeps to the scope and sees a new name at once', async () => {
        const {actAs, users} = await open();
        expect(await names('lima', {}, {limit: 1, offset: 1})).toEqual(['João Lima']);
        expect(await names('', {status: 'active'})).toEqual(['Ana Gonçalves']);
        await actAs('otherAgent');
        expect([await names('lima'), await names('bareto')]).toEqual([[], []]);
        await saveCustomer({name: 'Rui Barreto', ownerId: users.otherAgent.id});
        expect(await names('bareto')).toEqual(['Rui Barreto']);
    });
});

test('a tax ID is checked, stored in its printed form and used once', async () => {
    const ownerId = (await openEmptyWorkspace()).users.agent.id;
    const save = taxId => saveCustomer({name: 'Ana', ownerId, taxId, status: 'active'});
    await expect(save('12345678900')).rejects.toThrow('taxId customers.errors.taxId');
    expect(await save('12345678909')).toMatchObject({taxId: '123.456.789-09', activeSince: today()});
    await expect(save('123.456.789-09')).rejects.toThrow('taxIdTaken');
    expect(await names('')).toEqual(['Ana']);
});

describe('deleting', () => {
    test('takes their land and plans with it, and undo brings all of it back', async () => {
        await (await openSampleWorkspace({customers: 14})).actAs('admin');
        await importFile(planImporter, await writeSheet(templateOf('t', planImporter.columns), 'csv'));
        const [{id: customerId}] = await db.find(Customer, sql`name = 'Maria Souza'`);
        const owned = () =>
            Promise.all(
                [Property, HarvestPlan].map(
                    async entity => (await db.find(entity, sql`customerId = ${customerId}`)).length,
                ),
            );
        const undo = await deleteCustomer(customerId);
        expect([await db.get(Customer, customerId), await owned()]).toEqual([null, [0, 0]]);
        await undo();
        expect(await owned()).toEqual([1, 1]);
    });
});
