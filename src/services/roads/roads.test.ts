import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {issueContractCode} from '../../../server/accounts/codes';
import {pdfText} from '../../../testing/pdfText';
import {extractOf, inValley, sourceOf, VALLEY, VALLEY_LINES} from '../../../testing/roads';
import {startStandIn} from '../../../testing/sync/servers';
import {describeUndo} from '../../../testing/undo';
import {addVisit} from '../../../testing/visits';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {fileStore} from '../../device/files/fileStore';
import {Customer, Property, WorkProfile} from '../../entities';
import {workProfileId} from '../../entities/WorkProfile';
import {addDays} from '../../rules/dates';
import {driveBetween, placeKey} from '../../rules/roads/driving';
import {STARTER_SPEEDS} from '../../rules/roads/kinds';
import {createOrganization} from '../accounts/register';
import {switchSyncOn} from '../accounts/server';
import {enterAs, resetPassword, signOut} from '../accounts/signIn';
import {issueCode, saveUser} from '../accounts/users';
import {saveRecord} from '../database';
import {questioning} from '../doubts';
import {makePdf} from '../files/pdf';
import {currentSession, sessionState} from '../session';
import {today} from '../session/clock';
import {restartSync, syncNow} from '../sync/scheduler';
import {clashingCustomers, loadDayToPlan} from '../visits/agenda/agenda';
import {proposeWeek} from '../visits/agenda/week';
import {listDue, listDueNear} from '../visits/due';
import {loadRoads, packSummary} from './loadRoads';
import {closeRoad, correctLeg, listClosures, reopenRoad} from './localKnowledge';
import {myPieces, roadPack} from './pieces';
import {drivesByRoad} from './routing';
import {saveRoadSpeeds} from './speeds';

const date = addDays(today(), 2);
const valley = sourceOf(extractOf(VALLEY_LINES));
const farBank = inValley(4, 0);
let workspace, agentId;

async function grower(name, point) {
    await saveRecord(WorkProfile, {id: workProfileId(agentId), agentId, base: VALLEY});
    const {id: customerId} = await saveRecord(Customer, {name, ownerId: agentId});
    return {customerId, agentId, date, propertyId: (await saveRecord(Property, {customerId, name, point})).id};
}

async function firstLeg() {
    const [{km, minutes}] = (await loadDayToPlan(agentId, date)).plan.stops;
    return [km, minutes].map(Math.round);
}

describe('with a pack', () => {
    let undoLoading;
    beforeEach(async () => {
        workspace = await openEmptyWorkspace();
        agentId = workspace.users.agent.id;
        await workspace.actAs('admin');
        undoLoading = await loadRoads(valley);
    });

    test('the day follows the speeds, closures and corrections, which outlast the pack', async () => {
        await addVisit(await grower('Alceu', farBank));
        expect(await firstLeg()).toEqual([24, 18]);
        await expect(loadRoads(sourceOf(extractOf(VALLEY_LINES).subarray(0, 150)))).rejects.toThrow('damaged');
        await saveRoadSpeeds({...STARTER_SPEEDS, classKmh: {...STARTER_SPEEDS.classKmh, primary: 60}});
        expect(await firstLeg()).toEqual([24, 24]);
        await closeRoad(inValley(2, 10), 'Flood');
        await undoLoading();
        expect(await firstLeg()).toEqual([5, 6]);
        await loadRoads(valley);
        expect(await firstLeg()).toEqual([44, 44]);
        await correctLeg({agentId, origin: farBank, destination: VALLEY, title: 'Ferry', km: 6, minutes: 25});
        expect(await firstLeg()).toEqual([6, 25]);
    });

    test('drives that are being found when a road closes all go by the roads as they were', async () => {
        const farms = [inValley(4, 2), farBank];
        const kmTo = async onProgress => {
            const drives = await drivesByRoad([[[VALLEY], farms]], onProgress);
            return farms.map(farm => Math.round(drives[placeKey(VALLEY)][placeKey(farm)].km));
        };
        let later, reopen;
        const earlier = await kmTo(async () => {
            reopen ??= await closeRoad(inValley(2, 10), 'Flood');
            later ??= kmTo();
            await new Promise(resume => setTimeout(resume, 20));
        });
        expect(earlier).toEqual([22, 24]);
        expect(await later).toEqual([46, 44]);
        await reopen();
        expect(await kmTo()).toEqual([22, 24]);
    });

    describe('after a start', () => {
        let packFiles, writing;
        const networkFiles = async () =>
            (await fileStore.hashes(workspace.store.name)).filter(hash => !packFiles.includes(hash));

        /** Asking in another database makes the open network be forgotten. */
        async function driveAfterStart() {
            const session = currentSession();
            const ask = () => drivesByRoad([[[VALLEY], [farBank]]]);
            sessionState.setState({session: {...session, store: {...session.store, name: 'another'}}});
            await ask();
            sessionState.setState({session});
            writing.mockClear();
            const {km, minutes} = (await ask())[placeKey(VALLEY)][placeKey(farBank)];
            return [km, minutes].map(Math.round);
        }

        async function expectStoredAgain(drive) {
            expect(await driveAfterStart()).toEqual(drive);
            await expect.poll(() => writing.mock.settledResults).toMatchObject([{type: 'fulfilled'}]);
            const files = await networkFiles();
            const reading = vi.spyOn(fileStore, 'read').mockClear();
            expect([await driveAfterStart(), files.length]).toEqual([drive, 1]);
            expect(reading).toHaveBeenCalledWith(workspace.store.name, files[0]);
            await new Promise(resume => setTimeout(resume, 50));
            expect(writing).not.toHaveBeenCalled();
        }

        beforeEach(async () => {
            packFiles = await fileStore.hashes(workspace.store.name);
            writing = vi.spyOn(fileStore, 'write');
            await expectStoredAgain([24, 18]);
            return () => vi.restoreAllMocks();
        });

        test('the stored network follows speeds and closures that changed meanwhile', async () => {
            await saveRoadSpeeds({...STARTER_SPEEDS, classKmh: {...STARTER_SPEEDS.classKmh, primary: 60}});
            await expectStoredAgain([24, 24]);
            const reopen = await closeRoad(inValley(2, 10), 'Flood');
            await expectStoredAgain([44, 44]);
            await reopen();
            await expectStoredAgain([24, 24]);
        });

        test('a damaged or lost network is built again, and a full disk stops no drive', async () => {
            const [{name}, [file]] = [workspace.store, await networkFiles()];
            await fileStore.write(name, file, (await fileStore.read(name, file)).fill(0));
            await expectStoredAgain([24, 18]);

            await fileStore.remove(name, file);
            writing.mockRejectedValueOnce(new Error('ENOSPC'));
            expect(await driveAfterStart()).toEqual([24, 18]);
            await expect.poll(() => writing.mock.settledResults).toMatchObject([{type: 'rejected'}]);
            await expectStoredAgain([24, 18]);
        });
    });

    test('the week, clashes and “near the route” go by the bridge; a farm far from any road is estimated', async () => {
        const over = await grower('Over the river', farBank);
        await grower('Up the road', inValley(0, 9));
        await grower('In the hills', inValley(-15, 0));
        const near = await listDueNear(agentId, date);
        expect(near.map(({name, addedKm}) => `${name} ${Math.round(addedKm)}`)).toEqual([
            'Up the road 18',
            'In the hills 39',
            'Over the river 48',
        ]);

        const customers = (await listDue(agentId)).filter(({name}) => name !== 'In the hills');
        const week = await proposeWeek({agentId, dates: [date], customers, durationMin: 60}, () => {});
        expect([Math.round(week.km), driveBetween(week.working, VALLEY, farBank).source]).toEqual([48, 'road']);

        const at = startMinute => ({timing: 'fixed', startMinute, durationMin: 60});
        await addVisit({...(await grower('Next door', inValley(0, 0.1))), ...at(540)});
        expect([
            await clashingCustomers({...over, ...at(610)}),
            await clashingCustomers({...over, ...at(620)}),
        ]).toEqual([['Next door'], []]);
    });

    test('a speed that has lost a digit is questioned, and a slower road is not', async () => {
        const saveUnlessAsked = primary =>
            questioning(
                async () => false,
                () => saveRoadSpeeds({...STARTER_SPEEDS, classKmh: {...STARTER_SPEEDS.classKmh, primary}}),
            );
        await expect(saveUnlessAsked(8)).rejects.toMatchObject({problems: [{path: 'classKmh.primary'}]});
        expect(await saveUnlessAsked(50)).toMatchObject({classKmh: {primary: 50}});
    });

    test('a PDF’s sketch names the town and credits OpenStreetMap, in the demo too', async () => {
        sessionState.setState({session: {...currentSession(), isDemo: true}});
        const blocks = [{kind: 'map', shapes: [], points: [inValley(-3, 12), farBank]}];
        const text = await pdfText((await makePdf({title: 'Sketch', organization: 'Coop', blocks})).bytes);
        expect(text).toMatch(/© OpenStreetMap contributors[^]*Ponte Alta/);
    });
});

test('an agent’s device fetches only her area, carries on after a lost link, and estimates meanwhile', async () => {
    const [standIn, password, fetched] = [await startStandIn(), 'long enough', []];
    let mostFiles = 1;
    vi.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
        const [, hash] = (request.method ?? 'GET') === 'GET' ? /files\/(\w{64})/.exec(url) ?? [] : [];
        const isCut = hash && !fetched.includes(hash) && (fetched.length >= mostFiles || !fetched.push(hash));
        return isCut ? Promise.reject(new TypeError('No signal')) : standIn.fetch(url, request);
    });
    onTestFinished(async () => {
        await signOut();
        await restartSync();
        await standIn.close();
        vi.restoreAllMocks();
    });
    const streetsAt = east =>
        Array.from({length: 8000}, (_, at) => [
            {highway: 'residential'},
            [east, at / 500 - 8],
            [east + 0.1, at / 500 - 8],
        ]);
    await enterAs(
        (
            await createOrganization({organization: 'Coop', name: 'Marta', email: 'marta@example.com', password})
        ).account,
    );
    await loadRoads(
        sourceOf(extractOf([...VALLEY_LINES, ...streetsAt(2), ...streetsAt(500), ...streetsAt(501).slice(0, 6)])),
    );
    const ana = await saveUser({name: 'Ana', email: 'ana@example.com', role: 'agent'}, password);
    agentId = ana.id;
    await addVisit(await grower('Alceu', inValley(4, 4)));
    await addVisit(await grower('Berta', inValley(4, -4)));
    await switchSyncOn({address: standIn.address, contractCode: await issueContractCode(standIn.db), password});
    await syncNow();
    const code = await issueCode(ana.id);
    await signOut();

    await enterAs((await resetPassword({address: standIn.address, email: ana.email, code, password})).account);
    await restartSync();
    await syncNow();
    await expect.poll(() => fetched.length).toBe(1);
    expect((await loadDayToPlan(agentId, date)).plan.working.roads).toBe('opening');
    mostFiles = Infinity;
    await expect.poll(async () => (await syncNow().then(packSummary)).missingBytes, {timeout: 20_000}).toBe(0);
    const pack = await roadPack();
    expect([pack.pieces.length, fetched.length]).toEqual([4, 2]);
    expect(fetched).toEqual((await myPieces(pack)).needed.map(({file}) => file.hash));
    expect(await firstLeg()).toEqual([20, 15]);
});

test('undoing a reopening keeps who closed the road, and when', async () => {
    const {actAs, users} = await openEmptyWorkspace();
    await actAs('agent');
    await closeRoad(VALLEY, 'Flood');
    const [{id, closedAt}] = await listClosures();
    await actAs('supervisor');
    await (
        await reopenRoad(id)
    )();
    expect(await listClosures()).toMatchObject([{authorName: users.agent.name, closedAt}]);
});

describeUndo('roads', {
    'closing a road': random => closeRoad(inValley(random.int(0, 3), 10), 'Flood'),
    'correcting a leg': (random, {users}) =>
        correctLeg({
            agentId: users.agent.id,
            origin: VALLEY,
            destination: farBank,
            title: '',
            km: 6,
            minutes: random.int(10, 30),
        }),
});
