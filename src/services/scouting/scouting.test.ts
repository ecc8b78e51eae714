import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {pdfText} from '../../../testing/pdfText';
import {addNeighbour, scouted} from '../../../testing/scouting';
import {ON_THE_FARM, openFarm} from '../../../testing/visits';
import {openSampleWorkspace} from '../../../testing/workspace';
import {HarvestPlan, Outbreak, Visit} from '../../entities';
import {newId} from '../../lib/ids';
import {describeProblem, t} from '../../locales';
import {distanceKm} from '../../rules/geo';
import {verdictOf} from '../../rules/scouting/verdict';
import {db, removeRecord, updateRecord} from '../database';
import {proposeWeek} from '../visits/agenda/week';
import {listDue, scheduleDue} from '../visits/due';
import {threatsTo} from '../visits/due/urgent';
import {checkIn, markDone} from '../visits/record/checkIn';
import {proposeReturn} from '../visits/record/nextVisit';
import {makeReport} from '../visits/record/reports';
import {loadVisitFile} from '../visits/record/visitFile';
import {recordDoubts} from './doubts';
import {listOutbreaks} from './outbreaks';
import {starterTargetId} from './starterTargets';
import {listTargets, saveTarget} from './targets';

const reasonsOf = async agentId =>
    (await listDue(agentId)).flatMap(({reasons}) => reasons.map(({key, params}) => t(key, params)));

test.each([
    ['stinkBugs', 'R5', 6, 'act'],
    ['stinkBugs', 'R6', 2, 'act'],
    ['stinkBugs', 'R5.3', 1.5, 'near'],
    ['stinkBugs', 'R3', 1.25, 'below'],
    ['stinkBugs', 'R2', 6, null],
    ['stinkBugs', 'R7', 6, null],
    ['stinkBugs', '', 6, null],
    ['stinkBugs', 'R5', null, null],
    ['defoliation', 'V8', 20, 'below'],
    ['defoliation', 'R1', 20, 'act'],
    ['greenBellyStinkBug', 'V2', 0.2, 'act'],
    ['greenBellyStinkBug', 'V4', 0.2, 'act'],
    ['greenBellyStinkBug', 'V5', 0.2, null],
    ['asianRust', '', 0.1, 'act'],
    ['asianRust', 'R1', 0, 'below'],
    ['asianRust', 'R1', null, null],
])('%s at %j, counted %s: %s', (target, stage, count, verdict) => {
    expect(verdictOf(scouted(target, stage, count))).toBe(verdict);
});

test('a supervisor’s level replaces the starter’s, and changes no verdict already given', async () => {
    const farm = await openFarm();
    await updateRecord(Visit, farm.visit.id, {observations: [scouted('stinkBugs', 'R5', 2)]});
    const bugs = async () => (await listTargets()).filter(({id}) => id === starterTargetId('stinkBugs'));
    const [starter] = await bugs();
    const levels = [{...starter.levels[0], grain: 4}];
    await expect(saveTarget(starter, {levels})).rejects.toThrow('notAllowed');
    await farm.actAs('supervisor');
    await expect(saveTarget(starter, {fromStage: 'X9'})).rejects.toThrow('unknownStage');
    await saveTarget(starter, {levels});
    expect(await bugs()).toMatchObject([{levels, isExample: false}]);
    expect((await db.get(Visit, farm.visit.id)).observations.map(verdictOf)).toEqual(['act']);
});

test('the report gives the verdict, and no severity or finding that nobody entered', async () => {
    const farm = await openFarm();
    await updateRecord(Visit, farm.visit.id, {
        observations: [
            scouted('stinkBugs', 'R5', 6),
            scouted('helicoverpa', 'R5', null),
            {id: newId(), problem: 'Slugs'},
        ],
    });
    const text = await pdfText((await makeReport(await loadVisitFile(farm.visit.id))).bytes);
    expect(text).toContain('Stink bugs 6 per metre Action level reached · threshold 2');
    expect(text).toContain('Helicoverpa Not assessed');
    expect(text).not.toMatch(/Severity|None|found/);
});

test('a count of ten times the level, or of over 100%, is questioned', async () => {
    const farm = await openFarm();
    const counts = [
        ['stinkBugs', 6],
        ['stinkBugs', 60],
        ['defoliation', 100],
        ['defoliation', 120],
    ];
    await updateRecord(Visit, farm.visit.id, {observations: counts.map(([key, count]) => scouted(key, 'R5', count))});
    expect((await recordDoubts(farm.visit.id)).map(describeProblem)).toEqual([
        'Stink bugs: 60 per metre is 30 times the action level.',
        'Defoliation: 120% of leaf area is more than 100%.',
    ]);
});

test('a count near its level calls the agent back before the visit that was booked, until she has been', async () => {
    const farm = await openFarm();
    await updateRecord(Visit, farm.visit.id, {date: farm.day(12)});
    await new Promise(resume => setTimeout(resume, 2));
    const {id} = await farm.addVisit({
        date: farm.day(-1),
        status: 'done',
        observations: [scouted('stinkBugs', 'R5', 1.75)],
    });
    expect(proposeReturn(await loadVisitFile(id)).finding).toMatchObject({verdict: 'near', date: farm.day(2)});
    expect(await reasonsOf(farm.users.agent.id)).toContainEqual(
        expect.stringContaining('Stink bugs near the action level'),
    );
    await farm.addVisit({status: 'done'});
    expect(await reasonsOf(farm.users.agent.id)).toEqual([]);
});

describe('rust on one agent’s farm', () => {
    const WARNING = expect.stringMatching(/^Asian rust found \d km away, today$/);

    async function findRust(neighbour = {}) {
        const farm = await openFarm();
        const other = await addNeighbour(farm, neighbour);
        await checkIn(farm.visit.id, {time: Date.now(), position: ON_THE_FARM});
        await updateRecord(Visit, farm.visit.id, {observations: [scouted('asianRust', 'R3', 5)]});
        await farm.actAs('otherAgent');
        return {...farm, other, warnings: () => reasonsOf(farm.users.otherAgent.id)};
    }

    test('puts a colleague’s grower on her list until she books him, and shows her nothing of the farm', async () => {
        const farm = await findRust();
        expect((await farm.warnings())[0]).toEqual(WARNING);
        const [outbreak] = await db.find(Outbreak);
        [farm.customer, farm.property, farm.visit].forEach(({id}) =>
            expect(JSON.stringify(outbreak)).not.toContain(id),
        );
        expect(distanceKm(outbreak, farm.property)).toBeGreaterThan(0.5);
        expect(await listOutbreaks({until: farm.day(0)})).toMatchObject([{customerName: null, visitId: null}]);
        await expect(removeRecord(Outbreak, outbreak.id)).rejects.toThrow('notAllowed');

        const agentId = farm.users.otherAgent.id;
        expect(await threatsTo(agentId)).toEqual([{name: 'Asian rust', growers: 1}]);
        await scheduleDue((await listDue(agentId))[0], {agentId, date: farm.day(5)});
        expect(await farm.warnings()).toEqual([]);
        expect(await threatsTo(agentId)).toEqual([]);
        await farm.actAs('supervisor');
        expect(await listOutbreaks({until: farm.day(0)})).toMatchObject([{customerName: 'João Müller', warnsKm: 25}]);
        expect(await listOutbreaks({until: farm.day(14)})).toMatchObject([{warnsKm: null}]);
        expect(await listOutbreaks({until: farm.day(-1)})).toEqual([]);
    });

    test.each([
        ['is too far', {northKm: 40}],
        ['has barely emerged', {plantedDaysAgo: 10}],
        ['is ripening', {plantedDaysAgo: 115}],
    ])('spares a crop that %s', async (_, neighbour) => {
        expect(await (await findRust(neighbour)).warnings()).not.toContainEqual(expect.stringContaining('Asian rust'));
    });

    test('warns nobody once the finding is corrected', async () => {
        const farm = await findRust();
        await farm.actAs('agent');
        const {
            observations: [seen],
        } = await db.get(Visit, farm.visit.id);
        await updateRecord(Visit, farm.visit.id, {observations: [{...seen, count: 0}]});
        expect(await db.find(Outbreak)).toEqual([]);
        await updateRecord(Visit, farm.visit.id, {observations: [seen]});
        expect(await db.find(Outbreak)).toHaveLength(1);
    });
});

describe('the demo’s outbreak', () => {
    async function openDemoOn(day) {
        vi.useFakeTimers({toFake: ['Date'], now: Date.parse(`${day}T15:00Z`)});
        onTestFinished(() => void vi.useRealTimers());
        return openSampleWorkspace({seed: 2027});
    }

    test.each(['2027-04-20', '2027-07-15', '2027-11-25'])('warns its agent on %s', async day => {
        const {users} = await openDemoOn(day);
        expect(await reasonsOf(users.agent.id)).toContainEqual(expect.stringMatching(/rust found \d+ km away/i));
    });

    test('changes whom the week’s plan takes', async () => {
        const {users, store} = await openDemoOn('2027-01-06');
        async function planned() {
            const request = {agentId: users.agent.id, dates: ['2027-01-18'], durationMin: 45, mostPerDay: 4};
            const {days} = await proposeWeek({...request, customers: await listDue(users.agent.id)}, () => {});
            return days[0].stops.map(({item}) => item.customerName).sort();
        }
        const warned = await planned();
        await store.run('DELETE FROM outbreak');
        expect(warned).not.toEqual(await planned());
    });
});

test('a stage noted on a visit marks the plan as planted once the visit is done', async () => {
    const farm = await openFarm();
    await updateRecord(Visit, farm.visit.id, {observations: [scouted('stinkBugs', 'R3', 0)]});
    expect(await db.find(HarvestPlan)).toMatchObject([{status: 'planned'}]);
    await markDone(farm.visit.id);
    expect(await db.find(HarvestPlan)).toMatchObject([{status: 'planted'}]);
});
