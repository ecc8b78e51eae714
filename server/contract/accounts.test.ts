import {expect, test} from 'vitest';
import {Customer, Organization, User} from '../../src/entities';
import {ENTITIES} from '../../src/entities/registry';
import {buildSample, storeSample} from '../../src/sample';
import {openStore} from '../../src/services/database/store';
import {createApi} from '../../src/services/sync/api';
import {newId} from '../../src/lib/ids';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {actorOf, addDevice, localOrganization, PASSWORD, registerStore, syncInTurn} from '../../testing/sync/devices';
import {scratchFolder} from '../../testing/sync/servers';
import {issueContractCode, issueResetCode} from '../accounts/codes';
import {signedTokens} from '../accounts/tokens';
import {backUp, restore} from '../backup';

describeContract('accounts', scene => {
    test('a contract code registers one organisation, once, and a lost reply can be repeated', async () => {
        const {server, users} = scene;
        const api = createApi(server);
        const contractCode = await issueContractCode(server.db);
        const request = {contractCode, orgId: newId(), userId: newId(), email: 'new@example.com', password: PASSWORD};
        await expect(api.register({...request, contractCode: 'AAAA-AAAA'})).rejects.toThrow('badContract');
        await expect(api.register({...request, orgId: users.admin.orgId})).rejects.toThrow('alreadyRegistered');

        await api.register({...request, contractCode: ` ${contractCode.toLowerCase()} `});
        expect(await api.register(request)).toMatchObject({role: 'admin', orgId: request.orgId});
        await expect(api.register({...request, password: 'another password'})).rejects.toThrow('alreadyRegistered');
        await expect(api.register({...request, orgId: newId()})).rejects.toThrow('badContract');
    });

    test('a one-time code sets a password once, for its own user, before it expires', async () => {
        const {server, admin, ana, users} = scene;
        const api = createApi(server);
        const {email} = users.ana;
        const expired = await issueResetCode(server.db, ana.actor, Date.now() - 1);
        const {code} = await admin.api.userCode({userId: ana.id});
        await expect(api.resetPassword({email, code: expired.code, password: PASSWORD})).rejects.toThrow('wrongCode');
        await expect(api.resetPassword({email: users.admin.email, code, password: PASSWORD})).rejects.toThrow(
            'wrongCode',
        );

        await api.resetPassword({email, code, password: PASSWORD});
        await expect(api.resetPassword({email, code, password: 'another password'})).rejects.toThrow('wrongCode');
        expect(await api.signIn({email: email.toUpperCase(), password: PASSWORD})).toMatchObject(ana.actor);
    });

    test('a wrong password, an unknown address and an account with no password get one answer', async () => {
        const {server, users} = scene;
        for (const email of [users.admin.email, users.ana.email, 'nobody@example.com']) {
            await expect(createApi(server).signIn({email, password: 'guess'})).rejects.toMatchObject({
                status: 401,
                problems: [{path: 'password', key: 'accounts.wrongCredentials'}],
            });
        }
    });

    test('an agent is given no e-mail but her own', async () => {
        const {ana, supervisor, users} = scene;
        const emails = async device =>
            (await device.all(User)).map(({email}) => email).filter(email => /example/.test(email));
        expect(await emails(ana)).toEqual([users.ana.email]);
        expect(await emails(supervisor)).toHaveLength(5);
        const refusal = await pushUnchecked(ana, User, {...(await ana.get(User, supervisor.id)), name: 'Taken'});
        expect(JSON.stringify(refusal)).not.toContain(users.supervisor.email);
    });

    test('neither a restore nor a reactivation revives a token or a password', async () => {
        const {server, admin, ana, bruno, users} = scene;
        const folder = scratchFolder();
        await backUp(server.db, server.filesFolder, folder);
        await admin.update(User, ana.id, {active: false});
        await syncInTurn(admin, bruno);
        await admin.api.changePassword({password: PASSWORD, newPassword: 'a newer secret'});
        await restore(server.db, server.filesFolder, folder);
        await expect(ana.sync()).rejects.toThrow('deactivated');
        await expect(createApi(server).signIn({email: users.admin.email, password: PASSWORD})).rejects.toThrow(
            'wrongCredentials',
        );
        await bruno.sync();
        expect([(await bruno.get(User, ana.id)).active, await bruno.unsynced()]).toEqual([false, 0]);

        const notebook = await addDevice(server, admin.actor);
        await notebook.sync();
        await notebook.update(User, ana.id, {active: true});
        await notebook.sync();
        await (await addDevice(server, ana.actor)).sync();
        // The stand-in's token is fixed.
        if (server.tokens === signedTokens) {
            await expect(ana.sync()).rejects.toThrow('signInAgain');
        }
    });

    test('guessing is stopped after ten tries, made all at once too', async () => {
        const {server, users} = scene;
        const signIn = password => createApi(server).signIn({email: users.admin.email, password});
        const statuses = await Promise.all(
            [...'abcdefghijkl'].map(guess => signIn(guess).catch(error => error.status)),
        );
        expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
        await expect(signIn(PASSWORD)).rejects.toMatchObject({status: 429});
    });

    test('others sign in only once the first upload is complete, and it resumes', async () => {
        const {server} = scene;
        const {store, users} = await localOrganization();
        const founder = await registerStore(server, store, users.admin);
        founder.conditions.network = (url, _request, send) =>
            url.endsWith('pull') ? Promise.reject(new Error()) : send();
        await expect(founder.sync()).rejects.toThrow();
        const {code} = await founder.api.userCode({userId: users.ana.id});
        const join = () => createApi(server).resetPassword({email: users.ana.email, code, password: PASSWORD});
        await expect(join()).rejects.toThrow('uploadPending');

        founder.conditions.network = (_url, _request, send) => send();
        await founder.sync();
        expect(await join()).toMatchObject({role: 'agent'});
    });

    test('a first upload is taken as it stands, with every kind of record and others’ approvals', async () => {
        const sample = buildSample({seed: 1, customers: 12, now: Date.now() - 1000});
        const store = await openStore(newId());
        await storeSample(store, sample);
        const [admin, supervisor] = sample.all(User);
        const founder = await registerStore(scene.server, store, admin);
        await founder.sync();
        expect(await founder.conflicts()).toEqual([]);

        const notebook = await addDevice(scene.server, actorOf(supervisor));
        await notebook.sync();
        const byId = records => Object.fromEntries(records.map(record => [record.id, record]));
        for (const entity of ENTITIES) {
            expect(byId(await notebook.all(entity))).toEqual(byId(await founder.all(entity)));
            expect(await notebook.all(entity)).toHaveLength(sample.all(entity).length);
        }
        expect(await notebook.all(Customer)).toHaveLength(12);
        expect(await notebook.all(Organization)).toMatchObject([{id: sample.orgId}]);
    });
});
