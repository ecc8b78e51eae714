import {describe, expect, test} from 'vitest';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {
    CreditProposal,
    Customer,
    HarvestPlan,
    Plot,
    ProductionReceipt,
    Project,
    Property,
    SalesOrder,
    Visit,
} from '../../entities';
import {today} from '../session/clock';
import {db, sql} from '../database';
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
    const BUSINESS = {orders: SalesOrder, receipts: ProductionReceipt, projects: Project, proposals: CreditProposal};

    async function openWithOnly(kept?) {
        const {store, actAs} = await openSampleWorkspace();
        await actAs('admin');
        for (const entity of Object.values(BUSINESS).filter(other => other !== kept)) {
            await store.run(`DELETE FROM ${entity.name}`);
        }
    }

    test.each(Object.entries(BUSINESS))('is refused for a customer with %s', async (what, entity) => {
        await openWithOnly(entity);
        const [{customerId}] = await db.find(entity);
        await expect(deleteCustomer(customerId)).rejects.toThrow(`deleted customers.kept.${what}`);
        expect(await db.get(Customer, customerId)).not.toBeNull();
    });

    test('takes their land, plans and open visits too, and undo brings all of it back', async () => {
        await openWithOnly();
        const live = async () =>
            [
                ...(await Promise.all([Customer, Property, Plot, HarvestPlan].map(entity => db.find(entity)))),
                await db.find(Visit, sql`status = 'planned'`),
            ].map(records => records.length);
        const before = await live();
        const undos = [];
        for (const {id} of await db.find(Customer)) {
            undos.push(await deleteCustomer(id));
        }
        expect(await live()).toEqual([0, 0, 0, 0, 0]);
        for (const undo of undos) {
            await undo();
        }
        expect(await live()).toEqual(before);
    });
});
