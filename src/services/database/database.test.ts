import {beforeEach, describe, expect, test} from 'vitest';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {Customer, Property, User, Visit} from '../../entities';
import {contains, db, removeRecord, saveRecord, sql, updateRecord, write} from '.';
import {pendingSchemaChanges} from './schemaChanges';

let workspace;
const addCustomer = (name = 'Vânia') => saveRecord(Customer, {name, ownerId: workspace.users.agent.id});

beforeEach(async () => {
    workspace = await openEmptyWorkspace();
});

test('the migrations build the tables that the entities describe', async () => {
    expect(await pendingSchemaChanges()).toEqual([]);
});

describe('the write path', () => {
    test('stamps a record, marks it unsent and reads it back whole', async () => {
        const outlets = [{name: 'Mill', yearlyKg: 1.5}];
        const saved = await saveRecord(Customer, {name: ' Vânia ', ownerId: workspace.users.agent.id, outlets});

        expect(saved).toMatchObject({name: 'Vânia', syncState: 'local', updatedBy: workspace.users.agent.id});
        expect(await db.get(Customer, saved.id)).toEqual(saved);
    });

    test('names each field at fault', async () => {
        await expect(saveRecord(Customer, {name: ' ', ownerId: null})).rejects.toMatchObject({
            problems: [
                {path: 'name', key: 'errors.required'},
                {path: 'ownerId', key: 'errors.required'},
            ],
        });
    });

    test('a failed transaction keeps nothing, and takes no concurrent write with it', async () => {
        const failing = write(async transaction => {
            await transaction.save(Customer, {name: 'Lost', ownerId: workspace.users.agent.id});
            throw new Error('stop');
        });
        const concurrent = addCustomer('Kept');

        await expect(failing).rejects.toThrow('stop');
        await concurrent;
        expect((await db.find(Customer)).map(customer => customer.name)).toEqual(['Kept']);
    });

    test('a read that is asked during a transaction waits for its end', async () => {
        let seen;
        const failing = write(async tx => {
            await tx.save(Customer, {name: 'Vânia', ownerId: workspace.users.agent.id});
            seen = db.find(Customer);
            throw new Error('Taken back');
        });

        await expect(failing).rejects.toThrow('Taken back');
        expect(await seen).toEqual([]);
    });

    test('a read-only store refuses every write', async () => {
        workspace.store.makeReadOnly();
        await expect(addCustomer()).rejects.toThrow('errors.demo');
    });

    test('deleting can be undone', async () => {
        const {id} = await addCustomer();
        const undo = await removeRecord(Customer, id);
        expect(await db.get(Customer, id)).toBeNull();
        await undo();
        expect(await db.get(Customer, id)).toMatchObject({id});
    });

    test('only a guarded field is open to a role that is not a writer', async () => {
        const {id} = await addCustomer();
        await expect(updateRecord(Customer, id, {creditLimitCents: 100})).rejects.toThrow('errors.notAllowed');
        await workspace.actAs('analyst');
        await expect(updateRecord(Customer, id, {name: 'Other'})).rejects.toThrow('errors.notAllowed');
        expect(await updateRecord(Customer, id, {creditLimitCents: 100})).toMatchObject({creditLimitCents: 100});
    });

    test('the last administrator stays', async () => {
        await workspace.actAs('admin');
        const demotion = updateRecord(User, workspace.users.admin.id, {role: 'agent'});
        await expect(demotion).rejects.toThrow('accounts.lastAdministrator');
    });

    test('saves more records at once than one statement can hold', async () => {
        const drafts = Array.from({length: 500}, (_, n) => ({name: `C${n}`, ownerId: workspace.users.agent.id}));
        await write(transaction => transaction.saveMany(Customer, drafts));
        expect(await db.total(sql`SELECT count(*) FROM ${Customer}`)).toBe(500);
    });
});

describe('scope', () => {
    test("an open visit lets its agent read another's customer, and no more", async () => {
        const customer = await addCustomer();
        await workspace.actAs('otherAgent');
        expect(await db.find(Customer)).toEqual([]);

        await workspace.actAs('supervisor');
        const agentId = workspace.users.otherAgent.id;
        const visit = await saveRecord(Visit, {customerId: customer.id, agentId, date: '2027-01-11', zone: 'UTC'});

        await workspace.actAs('otherAgent');
        expect(await db.find(Customer)).toHaveLength(1);
        await expect(saveRecord(Property, {customerId: customer.id, name: 'Farm'})).rejects.toThrow('notYourCustomer');
        await removeRecord(Visit, visit.id);
        expect(await db.find(Customer)).toEqual([]);
    });

    test('what a user types stays text in a query', async () => {
        await Promise.all([addCustomer("D'Ávila 100%"), addCustomer('Other')]);
        expect(await db.find(Customer, contains('name', '%'))).toHaveLength(1);
        expect(await db.find(Customer, sql`name IN ${["D'Ávila 100%", "') OR 1 --"]}`)).toHaveLength(1);
    });
});

test('a value that is missing, as a link’s param may be, matches nothing', async () => {
    await addCustomer();
    expect(await db.find(Customer, sql`id = ${undefined} AND name <> ''`)).toEqual([]);
});
