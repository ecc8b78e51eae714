import {beforeEach, expect, test, vi} from 'vitest';
import {openBorrowersFarm} from '../../../testing/lender';
import {openProjectWorkspace} from '../../../testing/projects';
import {recordsIn} from '../../../testing/undo';
import {
    CreditLine,
    CreditProposal,
    HarvestPlan,
    Milestone,
    Project,
    ProjectEntry,
    ProjectTemplate,
    Visit,
} from '../../entities';
import {describePrice} from '../../factories/projects/budgetTables';
import {db, removeRecord, saveRecord, updateRecord} from '../database';
import {questioning} from '../doubts';
import {currentSession} from '../session';
import {today} from '../session/clock';
import {saveBorrower} from './borrower';
import {replaceCrop, replaceLine} from './budget';
import {loadInspection, removeInspection, reportToEdit, saveInspection} from './inspections';
import {fillFromPlans} from './plans';

vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-06T12:00:00'), shouldAdvanceTime: true});

let w: Awaited<ReturnType<typeof openBorrowersFarm>>;
let project: Project;
beforeEach(async () => {
    w = await openBorrowersFarm();
    project = await w.propose([w.plan], {loan: null, financedCents: 0});
});

const doubted = save =>
    questioning(async () => false, save).then(
        () => [],
        ({problems}) => problems.map(({path}) => path),
    );

async function pricesAfterUpdating(planChanges) {
    await updateRecord(HarvestPlan, w.plan.id, planChanges);
    await fillFromPlans(project.id, [w.plan.id]);
    const {lines, crops} = await db.require(Project, project.id);
    return [lines[0].unitPriceCents, crops[0].priceCents];
}
const DEARER = {priceCents: 130_00, otherCosts: [{name: 'Field work', centsPerHa: 4100_00}]};

test('a price that is typed over and then typed back follows the plan again', async () => {
    for (const [unitPriceCents, priceCents] of [
        [3900_00, 110_00],
        [4000_00, 120_00],
    ]) {
        const {lines, crops} = await db.require(Project, project.id);
        await replaceLine(project.id, lines[0], {...lines[0], unitPriceCents});
        await replaceCrop(project.id, crops[0], {...crops[0], priceCents});
    }
    expect(await pricesAfterUpdating(DEARER)).toEqual([4100_00, 130_00]);
});

test('a price typed in a release that did not note it is kept', async () => {
    await updateRecord(Project, project.id, {
        lines: [{...project.lines[0], unitPriceCents: 3900_00}],
        crops: [{...project.crops[0], priceCents: 110_00}],
    });
    expect(await pricesAfterUpdating({yieldKgHa: 3000})).toEqual([3900_00, 110_00]);
    expect(await pricesAfterUpdating(DEARER)).toEqual([3900_00, 110_00]);
});

test('a quantity does not run into a unit that starts with a figure', () => {
    expect(describePrice({...project.lines[0], quantity: 344, unit: '40 kg bag'})).toBe('344 (40 kg bag) × R$4,000.00');
});

test('a credit line or template entered again, and a tenfold rate, income or insurance, are questioned', async () => {
    await w.actAs('admin');
    const [line, [template]] = [await w.lineAt(10), await db.find(ProjectTemplate)];
    const loan = {system: 'single', yearlyRatePct: 10, releaseDate: '2027-01-06', dueDate: '2028-01-06'} as const;
    expect([
        await doubted(() => saveRecord(CreditLine, {...line, id: undefined})),
        await doubted(() => saveRecord(ProjectTemplate, {...template, id: undefined})),
        await doubted(() => updateRecord(CreditLine, line.id, {yearlyRatePct: 1})),
        await doubted(() => saveBorrower(w.customerId, {farmIncomeCents: 4_500_000_00})),
        await doubted(() =>
            updateRecord(Project, project.id, {financedCents: project.budgetCents, loan: {...loan, insurancePct: 30}}),
        ),
    ]).toEqual([['name'], ['name'], ['yearlyRatePct'], ['farmIncomeCents'], ['loan.insurancePct']]);
});

test('money entered again is questioned, and a visit with a report stays made', async () => {
    const {approved, sign} = await openProjectWorkspace();
    const running = await approved();
    await sign(running);
    const ofProject = {customerId: running.customerId, projectId: running.id, date: today()};
    const release = (amountCents: number) => () =>
        saveRecord(ProjectEntry, {...ofProject, kind: 'disbursement', amountCents});
    expect([await doubted(release(100)), await doubted(release(200)), await doubted(release(100))]).toEqual([
        [],
        [],
        ['amountCents'],
    ]);

    const {id} = await saveRecord(Visit, {
        ...ofProject,
        agentId: running.agentId,
        zone: 'UTC',
        status: 'in_progress',
        checkIn: {time: Date.now(), position: null},
    });
    await saveInspection(id, {useOfFunds: 'asPlanned'});
    await expect(updateRecord(Visit, id, {status: 'planned', checkIn: null})).rejects.toThrow(
        'projects.errors.visitReported',
    );
    await expect(removeRecord(Visit, id)).rejects.toThrow('projects.errors.visitReported');
});

test('a second credit proposal for a project, and tenfold drawings, are questioned', async () => {
    const {id: projectId, customerId, agentId, household} = project;
    const raise = () =>
        saveRecord(CreditProposal, {customerId, projectId, agentId, date: today(), amountCents: 100, termDays: 90});
    expect([await doubted(raise), await doubted(raise)]).toEqual([[], ['amountCents']]);

    const draw = (drawingsCents: number) =>
        doubted(() => updateRecord(Project, projectId, {household: {...household, drawingsCents}}));
    const asked = ['household.drawingsCents'];
    expect([await draw(6_000_000_00), await draw(6_000_00), await draw(60_000_00)]).toEqual([asked, [], asked]);
});

test('a credit line can be deleted until a project uses it', async () => {
    await w.actAs('admin');
    const line = await w.lineAt(10);
    const undo = await removeRecord(CreditLine, line.id);
    await undo();
    const loan = {
        creditLineId: line.id,
        system: 'single',
        yearlyRatePct: 10,
        releaseDate: '2027-01-06',
        dueDate: '2027-09-06',
    } as const;
    await updateRecord(Project, project.id, {financedCents: project.budgetCents, loan});
    await expect(removeRecord(CreditLine, line.id)).rejects.toThrow('finance.errors.lineInUse');
});

test('deleting an inspection report takes back its milestone and estimate, and can be undone', async () => {
    const {approved} = await openProjectWorkspace();
    const {id: projectId, customerId, agentId} = await approved();
    await saveRecord(Milestone, {customerId, projectId, title: 'Look', dueDate: today(), isInspection: true});
    const {id} = await saveRecord(Visit, {
        ...{customerId, projectId, agentId, date: today(), zone: 'UTC'},
        status: 'in_progress',
        checkIn: {time: Date.now(), position: null},
    });
    const records = () => recordsIn(currentSession().store);
    const [unreported, report] = [await records(), await reportToEdit(await loadInspection(id))];
    const findings = report.findings?.map(found => ({...found, stage: 'R1', revisedYieldKgHa: 3210}));
    await saveInspection(id, {...report, findings});
    const reported = await records();
    expect(reported.size).toBe(unreported.size + 2);

    await (
        await removeInspection(id)
    )();
    expect(await records()).toEqual(reported);
    const undo = await removeInspection(id);
    expect(await records()).toEqual(unreported);
    await updateRecord(Visit, id, {status: 'planned', checkIn: null});
    await expect(undo()).rejects.toThrow('projects.errors.visitNotMade');
});
