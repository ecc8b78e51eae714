import {afterAll, beforeAll, expect, it} from 'vitest';
import {type Device, joinTeam, syncInTurn} from '../../../testing/sync/devices';
import {startStandIn} from '../../../testing/sync/servers';
import {
    Borrower,
    Customer,
    Milestone,
    Project,
    ProjectContract,
    ProjectDocument,
    ProjectEntry,
    ProjectEvent,
    Visit,
} from '../../entities';
import {contractIdOf} from '../../entities/ProjectContract';
import type {MoveName} from '../../rules/projects/stages';
import {today} from '../session/clock';
import {beginSession} from '../session';
import {saveBorrower} from './borrower';
import {saveInspection} from './inspections';
import {startNextSeason} from './nextSeason';
import {answeredProjects} from './pipeline';
import {loadProject} from './projectFile';
import {moveProject} from './projects';

let server: Awaited<ReturnType<typeof startStandIn>>;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

async function move(device: Device, id: string, ...moves: MoveName[]) {
    await beginSession(device.store, device.id);
    for (const name of moves) {
        await moveProject(await device.reader.require(Project, id), name, 'Because');
    }
}

async function on<Result>(device: Device, work: () => Promise<Result>) {
    await beginSession(device.store, device.id);
    return work();
}

async function submittedProject() {
    const team = await joinTeam(server);
    const {ana, analyst} = team;
    const {id: customerId} = await ana.save(Customer, {name: 'Grower', ownerId: ana.id});
    const {id, loan} = await ana.save(Project, {
        ...{customerId, agentId: ana.id, title: 'Silo', kind: 'investment' as const, season: '2026/27'},
        ...{budgetCents: 1000_00, financedCents: 1000_00, checklist: [{name: 'Quote'}]},
        loan: {system: 'sac', yearlyRatePct: 10, releaseDate: today()},
    });
    const milestone = await ana.save(Milestone, {customerId, projectId: id, title: 'Built', dueDate: today()});
    const paper = await ana.save(ProjectDocument, {
        customerId,
        projectId: id,
        name: 'Quote',
        files: [await ana.addFile('quote')],
    });
    await move(ana, id, 'submit');
    await syncInTurn(ana, analyst);
    return {...team, id, customerId, loan, paper, milestone};
}

it('takes a project that was approved, financed, inspected and closed offline', async () => {
    const {ana, analyst, id, customerId, loan} = await submittedProject();
    await move(analyst, id, 'approve');
    await syncInTurn(analyst, ana);

    const ofProject = {customerId, projectId: id, date: today(), amountCents: 1000_00};
    const signed = {lender: 'Bank', number: '1', answeredOn: today(), signedOn: today(), terms: loan};
    await ana.save(ProjectContract, {...ofProject, ...signed, id: contractIdOf(id), answer: 'granted'});
    await ana.save(ProjectEntry, {...ofProject, kind: 'disbursement'});
    await move(ana, id, 'start');
    const visit = await ana.save(Visit, {...ofProject, agentId: ana.id, zone: 'UTC', status: 'done'});
    await saveInspection(visit.id, {useOfFunds: 'asPlanned'});
    await move(ana, id, 'complete');
    await syncInTurn(ana, analyst);

    expect([await ana.conflicts(), await ana.unsynced()]).toEqual([[], 0]);
    expect(await analyst.get(Project, id)).toMatchObject({stage: 'closed', outcome: 'completed'});
});

it('refuses the approval of a version that was replaced meanwhile', async () => {
    const {ana, analyst, supervisor, id} = await submittedProject();
    await move(ana, id, 'withdraw');
    await ana.update(Project, id, {title: 'Larger silo'});
    await move(ana, id, 'submit');
    await move(analyst, id, 'approve');
    await syncInTurn(ana, analyst, supervisor);

    expect(await ana.conflicts()).toEqual([]);
    const [conflict, ...others] = await analyst.conflicts();
    expect([await analyst.keepAllowed(conflict), others]).toEqual([[], []]);
    expect(await supervisor.get(Project, id)).toMatchObject({stage: 'submitted', version: 2, title: 'Larger silo'});
    expect((await supervisor.all(ProjectEvent)).map(event => event.move).sort()).toEqual([
        'submit',
        'submit',
        'withdraw',
    ]);
});

it('does not let a late withdrawal undo an approval', async () => {
    const {ana, analyst, supervisor, id} = await submittedProject();
    await move(analyst, id, 'approve');
    await move(ana, id, 'withdraw');
    await syncInTurn(analyst, ana, supervisor);

    expect(await supervisor.get(Project, id)).toMatchObject({stage: 'approved'});
    expect((await supervisor.all(ProjectEvent)).map(event => event.move).sort()).toEqual(['approve', 'submit']);
});

it('refuses a milestone that was moved offline after the submission', async () => {
    const {ana, supervisor, id, milestone} = await submittedProject();
    await move(ana, id, 'withdraw');
    await syncInTurn(ana, supervisor);
    await move(ana, id, 'submit');
    await syncInTurn(ana);
    await supervisor.update(Milestone, milestone.id, {title: 'Other'});
    await syncInTurn(supervisor, ana);

    expect(await supervisor.conflicts()).toHaveLength(1);
    expect(await ana.get(Milestone, milestone.id)).toMatchObject({title: 'Built'});
});

it('refuses a submission whose required document was deleted meanwhile', async () => {
    const {ana, supervisor, id, paper} = await submittedProject();
    await move(ana, id, 'withdraw');
    await syncInTurn(ana, supervisor);
    await supervisor.update(ProjectDocument, paper.id, {deleted: true});
    await move(ana, id, 'submit');
    await syncInTurn(supervisor, ana, supervisor);

    expect(await supervisor.get(Project, id)).toMatchObject({stage: 'idea', version: 1});
});

it('takes once a disbursement that two people entered offline, and both halves of an instalment', async () => {
    const {ana, analyst, supervisor, id, customerId, loan} = await submittedProject();
    await move(analyst, id, 'approve');
    const ofProject = {customerId, projectId: id, date: today(), amountCents: 1000_00};
    const signed = {lender: 'Bank', number: '1', answeredOn: today(), signedOn: today(), terms: loan};
    await analyst.save(ProjectContract, {...ofProject, ...signed, id: contractIdOf(id), answer: 'granted'});
    await syncInTurn(analyst, ana);
    for (const device of [analyst, ana]) {
        await device.save(ProjectEntry, {...ofProject, kind: 'disbursement'});
    }
    await syncInTurn(analyst, ana, supervisor);

    expect(await supervisor.all(ProjectEntry)).toHaveLength(1);
    expect(await ana.conflicts()).toEqual([]);

    const half = {...ofProject, kind: 'repayment' as const, instalment: 1, amountCents: 550_00};
    await ana.save(ProjectEntry, half);
    await ana.save(ProjectEntry, half);
    await syncInTurn(ana, supervisor);
    expect(await supervisor.all(ProjectEntry)).toHaveLength(3);
});

it('leaves no line in the history for a return that lost to a withdrawal', async () => {
    const {ana, analyst, id} = await submittedProject();
    await move(analyst, id, 'return');
    await move(ana, id, 'withdraw');
    await syncInTurn(ana, analyst);

    expect((await analyst.all(ProjectEvent)).map(event => event.move).sort()).toEqual(['submit', 'withdraw']);
});

it.each(['swapped', 'deleted'])(
    'keeps an approved project’s document that was %s offline before the submission',
    async how => {
        const {ana, analyst, supervisor, id, paper} = await submittedProject();
        await move(ana, id, 'withdraw');
        await syncInTurn(ana, supervisor);
        await supervisor.update(
            ProjectDocument,
            paper.id,
            how === 'deleted' ? {deleted: true} : {files: [await supervisor.addFile('other')]},
        );
        await move(ana, id, 'submit');
        await syncInTurn(ana, analyst);
        await move(analyst, id, 'approve');
        await syncInTurn(analyst, supervisor);

        expect(await supervisor.conflicts()).toMatchObject([{serverCopy: {deleted: false, files: paper.files}}]);
    },
);

it('refuses spending on a project that the lender has refused', async () => {
    const {ana, analyst, id, customerId} = await submittedProject();
    await move(analyst, id, 'approve');
    const ofProject = {customerId, projectId: id, date: today(), amountCents: 100};
    await analyst.save(ProjectContract, {...ofProject, id: contractIdOf(id), lender: 'Bank'});
    await syncInTurn(analyst, ana);
    await move(analyst, id, 'refusedByLender');
    await ana.save(ProjectEntry, {...ofProject, kind: 'spending', category: 'other'});
    await syncInTurn(analyst, ana);

    expect([await ana.all(ProjectEntry), (await ana.conflicts()).length]).toEqual([[], 1]);
});

it('tells the agent of a return until she submits again, and the analyst what she changed', async () => {
    const {ana, analyst, id} = await submittedProject();
    await move(analyst, id, 'return');
    await syncInTurn(analyst, ana);
    expect(await on(ana, () => answeredProjects(9))).toMatchObject([{id, move: 'return', reason: 'Because'}]);

    await ana.update(Project, id, {title: 'Smaller silo'});
    await move(ana, id, 'submit');
    expect(await answeredProjects(9)).toEqual([]);
    await syncInTurn(ana, analyst);
    const {versionChanges} = await on(analyst, () => loadProject(id));
    expect(versionChanges).toEqual([{label: 'Title', was: 'Silo', is: 'Smaller silo'}]);
});

it('keeps what two people entered about a borrower offline, and sends it to no other agent', async () => {
    const {ana, bruno, analyst, customerId} = await submittedProject();
    await on(ana, () => saveBorrower(customerId, {bank: 'Oeste'}));
    await on(analyst, () => saveBorrower(customerId, {farmIncomeCents: 900_00}));
    await syncInTurn(ana, analyst, ana, bruno);

    expect(await ana.all(Borrower)).toMatchObject([{bank: 'Oeste', farmIncomeCents: 900_00}]);
    expect(await bruno.store.run('SELECT id FROM borrower UNION SELECT id FROM projectEvent')).toEqual([]);
});

it('starts next season’s project once when two people start it offline', async () => {
    const {ana, supervisor, id} = await submittedProject();
    await syncInTurn(supervisor);
    for (const device of [ana, supervisor]) {
        await on(device, () => startNextSeason(id));
    }
    await syncInTurn(ana, supervisor, ana);

    expect([(await ana.all(Project)).length, (await ana.all(Milestone)).length]).toEqual([2, 2]);
    expect(await supervisor.conflicts()).toEqual([]);
});

it('keeps a correction to a signed contract on record, and refuses one that arrives after the closing', async () => {
    const {ana, analyst, id, customerId, loan} = await submittedProject();
    await move(analyst, id, 'approve');
    const signed = {lender: 'Bank', number: '1', answeredOn: today(), signedOn: today(), terms: loan};
    const contract = await analyst.save(ProjectContract, {
        ...{...signed, customerId, projectId: id, amountCents: 1000_00},
        ...{id: contractIdOf(id), answer: 'granted' as const},
    });
    await syncInTurn(analyst, ana);
    await ana.update(ProjectContract, contract.id, {number: '2'});
    await move(ana, id, 'start', 'complete');
    await analyst.update(ProjectContract, contract.id, {number: '3'});
    await syncInTurn(ana, analyst, ana);

    expect([(await ana.conflicts()).length, (await analyst.conflicts()).length]).toEqual([0, 1]);
    expect(await ana.get(ProjectContract, contract.id)).toMatchObject({
        number: '2',
        corrections: [{userId: ana.id, was: {number: '1'}}],
    });
});
