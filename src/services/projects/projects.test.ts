import {beforeEach, describe, expect, it} from 'vitest';
import {openProjectWorkspace} from '../../../testing/projects';
import {
    Attachment,
    CreditLine,
    Crop,
    Customer,
    HarvestPlan,
    Milestone,
    Plot,
    Project,
    ProjectDocument,
    ProjectEntry,
    ProjectEvent,
    Property,
    SubmittedLand,
    Visit,
    YieldEstimate,
} from '../../entities';
import {addDays} from '../../rules/dates';
import {planEconomics} from '../../rules/harvest/economics';
import {cropRevenueCents, uncostedCrops} from '../../rules/projects/budget';
import {STAGES} from '../../rules/projects/stages';
import {today} from '../session/clock';
import {db, removeRecord, saveRecord, sql, updateRecord} from '../database';
import {getPlan} from '../harvest/plans';
import {listAlerts} from './alerts';
import {dueByInspection, loadInspection, reportToEdit, saveInspection} from './inspections';
import {awaitingMyDecision, listProjects, stageTotals} from './pipeline';
import {fillFromPlans} from './plans';
import {loadProject} from './projectFile';
import {moveProject} from './projects';

const ALL = {limit: 500, offset: 0};
let w: Awaited<ReturnType<typeof openProjectWorkspace>>;
beforeEach(async () => void (w = await openProjectWorkspace()));

const alertsOf = async ({id}: Project) => (await listAlerts(ALL)).filter(alert => alert.projectId === id);

const clashesOf = async id => (await loadProject(id)).findings.filter(({kind}) => kind === 'financedTwice');

describe('budget', () => {
    it('takes the plan’s plots, costs and revenue to the cent', async () => {
        const project = await w.start();
        const {sackKg, priceCents} = await db.require(Crop, w.plan.cropId);
        const {costCents, revenueCents} = planEconomics(w.plan, {
            yieldKgHa: project.crops[0].yieldKgHa,
            sackKg,
            priceCents: Number(priceCents),
        });
        expect(project.budgetCents).toBe(costCents);
        expect(cropRevenueCents(project.crops[0])).toBe(revenueCents);
        expect(project.crops[0].plotIds).toEqual(w.plan.plots.map(plot => plot.plotId));
    });

    it('saves an idea from the short form', async () => {
        expect(await w.start('Machine', {planIds: [], budgetCents: 90_000_00})).toMatchObject({
            stage: 'idea',
            type: 'financing',
            budgetCents: 90_000_00,
        });
        await expect(w.start('Machine', {budgetCents: -1})).rejects.toThrow('budgetCents errors.atLeast');
    });

    it('shows what changed in a plan, and keeps typed lines when it updates', async () => {
        const {id, lines} = await w.start();
        await updateRecord(Project, id, {
            lines: [...lines, {description: 'Freight', quantity: 2, unitPriceCents: 100}],
        });
        await updateRecord(HarvestPlan, w.plan.id, {notes: 'Not a figure'});
        expect((await loadProject(id)).planChanges).toEqual([]);
        await updateRecord(HarvestPlan, w.plan.id, {priceCents: 1_00, otherCosts: []});
        expect((await loadProject(id)).planChanges[0].aspects).toEqual(['price', 'costs']);
        await fillFromPlans(id, [w.plan.id]);
        const updated = await db.require(Project, id);
        expect(updated.lines).toHaveLength(lines.length - w.plan.otherCosts.length + 1);
        expect((await loadProject(id)).planChanges).toEqual([]);
    });

    it('flags land financed twice until one project is cancelled', async () => {
        const [first, second] = [await w.start(), await w.start()];
        expect(await clashesOf(first.id)).toMatchObject([{remedy: {id: second.id}}]);
        await moveProject(second, 'cancel', 'Twice');
        expect(await clashesOf(first.id)).toEqual([]);
    });

    it('takes a crop planted on the harvest day as a second crop, and one a day earlier as financed twice', async () => {
        const [first, second] = [await w.start(), await w.start()];
        const [crop] = first.crops;
        async function flagsWith(plantDate) {
            const next = {...crop, key: second.id, plantDate, harvestDate: addDays(String(crop.harvestDate), 140)};
            await updateRecord(Project, second.id, {crops: [next], lines: []});
            return (await clashesOf(first.id)).length;
        }
        expect(await flagsWith(crop.harvestDate)).toBe(0);
        expect(await flagsWith(addDays(String(crop.harvestDate), -1))).toBe(1);
        expect(await flagsWith(null)).toBe(1);
    });

    it('refuses sources that do not add up, and terms beyond the line', async () => {
        const {id, loan, ownCents} = await w.complete(await w.start());
        await expect(updateRecord(Project, id, {ownCents: ownCents + 1})).rejects.toThrow(
            'ownCents projects.errors.sourcesDiffer',
        );
        await expect(
            updateRecord(Project, id, {loan: loan && {...loan, dueDate: addDays(today(), 500)}}),
        ).rejects.toThrow('loan.dueDate');
        await expect(updateRecord(CreditLine, String(loan?.creditLineId), {maxTermMonths: 99})).rejects.toThrow(
            'notAllowed',
        );
    });

    it.each(['Crop costs', 'Machine'])('names a crop that brings revenue and no costs to “%s”', async template => {
        const project = await w.start(template);
        const rice = {...project.crops[0], key: project.id, name: 'Rice', costsCents: 0};
        expect(uncostedCrops({...project, crops: [...project.crops, rice]})).toEqual([rice]);
    });

    it('does not count the costs that the loan pays for twice', async () => {
        const {id, budgetCents} = await w.complete(await w.start());
        await updateRecord(Project, id, {ownCents: 1000_00, financedCents: budgetCents - 1000_00});
        const {capacity, simulation} = await loadProject(id);
        expect(capacity?.years).toMatchObject([{costsCents: 1000_00, instalmentsCents: simulation?.totalCents}]);
    });
});

describe('documents', () => {
    it('lists what is missing, and reuses the customer’s valid papers only', async () => {
        const first = await w.start('Machine');
        await w.addPaper('identity and TAX id');
        await w.addPaper('Land title or lease', {expiresOn: addDays(today(), -1)});
        await w.addPaper('Rural registry receipt (CAR)', {expiresOn: today()});
        await w.addPaper('Supplier’s quote', {projectId: first.id});
        const next = await w.start('Machine');
        const {checklist, gaps} = await loadProject(next.id);
        expect(checklist.map(row => row.state)).toEqual(['valid', 'expired', 'expiring', 'missing', 'missing']);
        expect(gaps.map(gap => gap.key.split('.')[2])).toEqual(['budget', 'loan', 'expired', 'document']);
        await expect(moveProject(next, 'submit')).rejects.toThrow('gaps.expired');
        expect((await loadProject(next.id)).events).toEqual([]);
    });

    it('warns of an expiring paper until it is renewed', async () => {
        const project = await w.start();
        await w.addPaper('Soil test', {expiresOn: addDays(today(), 30)});
        expect(await alertsOf(project)).toMatchObject([{kind: 'paper', subject: 'Soil test'}]);
        await w.addPaper('Soil test');
        expect(await alertsOf(project)).toEqual([]);
    });
});

describe('stages', () => {
    it('freezes the submitted version, papers and plan figures included', async () => {
        const project = await moveProject(await w.complete(await w.start()), 'submit');
        const paperId = String(project.checklist[0].documentId);
        await expect(updateRecord(Project, project.id, {title: 'Other'})).rejects.toThrow('errors.frozen');
        await expect(removeRecord(Project, project.id)).rejects.toThrow('errors.frozen');
        await expect(removeRecord(ProjectDocument, paperId)).rejects.toThrow('paperSubmitted');
        await w.addPaper(project.checklist[0].name);
        await saveRecord(YieldEstimate, {
            customerId: w.customerId,
            planId: w.plan.id,
            date: today(),
            yieldKgHa: 900,
            cause: 'drought',
        });
        const file = await loadProject(project.id);
        expect([file.project.crops, file.checklist[0].paper?.id]).toEqual([project.crops, paperId]);
    });

    it('shows the approver the customer and the land as they were submitted', async () => {
        const project = await moveProject(await w.complete(await w.start()), 'submit');
        const {customer, properties, plots, changedSinceSubmitted} = await loadProject(project.id);
        expect([changedSinceSubmitted, plots.length > 0]).toEqual([[], true]);
        await updateRecord(Customer, customer.id, {name: 'Someone else'});
        await updateRecord(Property, properties[0].id, {landRegistry: '99'});
        await updateRecord(Plot, plots[0].id, {boundary: null, areaHa: 9000});
        const changed = [customer.name, properties[0].name, plots[0].name];

        await w.actAs('analyst');
        expect(await loadProject(project.id)).toMatchObject({
            ...{customer: {name: customer.name}, properties, plots},
            changedSinceSubmitted: changed,
        });
        await moveProject(project, 'return', 'The land has changed');
        await w.actAs('agent');
        await moveProject(project, 'submit');
        const second = await loadProject(project.id);
        expect([second.properties[0].landRegistry, second.changedSinceSubmitted]).toEqual(['99', []]);
        expect(await db.find(SubmittedLand, sql`customerId = ${customer.id}`)).toHaveLength(
            properties.length + plots.length + 2,
        );
    });

    it('keeps milestones and attachments as they are until it is decided', async () => {
        const project = await moveProject(await w.complete(await w.start()), 'submit');
        const {milestones, checklist} = await loadProject(project.id);
        const file = checklist[0].paper?.files[0];
        const attach = () => saveRecord(Attachment, {customerId: w.customerId, recordId: project.id, file});
        await expect(attach()).rejects.toThrow('beingDecided');
        await expect(removeRecord(Milestone, milestones[0].id)).rejects.toThrow('beingDecided');
        await moveProject(project, 'withdraw', 'One more paper');
        expect(await attach()).toMatchObject({file});
    });

    it.each([
        ['Crop costs', 'analyst', ['agent', 'supervisor', 'admin']],
        ['Advisory', 'supervisor', ['agent', 'analyst']],
    ] as const)('%s is approved by the %s alone', async (template, approver, others) => {
        const project = await moveProject(await w.complete(await w.start(template, {budgetCents: 100})), 'submit');
        for (const role of others) {
            await w.actAs(role);
            await expect(moveProject(project, 'approve')).rejects.toThrow('stepNotAllowed');
            for (const jump of [
                {stage: 'approved'},
                {stage: 'executing'},
                {stage: 'closed', outcome: 'completed'},
            ] as const) {
                await expect(updateRecord(Project, project.id, jump)).rejects.toThrow('stepNotAllowed');
            }
            expect((await awaitingMyDecision(99)).projects.map(({id}) => id)).not.toContain(project.id);
        }
        await w.actAs(approver);
        expect((await awaitingMyDecision(99)).projects.map(({id}) => id)).toContain(project.id);
        expect((await moveProject(project, 'approve')).stage).toBe('approved');
    });

    it('keeps who, when and why, and never approves a version that was not seen', async () => {
        const first = await moveProject(await w.complete(await w.start()), 'submit');
        await w.actAs('analyst');
        await expect(moveProject(first, 'return')).rejects.toThrow('reason errors.required');
        await moveProject(first, 'return', 'Say more');
        await w.actAs('agent');
        await moveProject(await updateRecord(Project, first.id, {technicalPlan: 'More'}), 'submit');
        await w.actAs('analyst');
        await expect(moveProject(first, 'approve')).rejects.toThrow('newerVersion');
        const {events} = await loadProject(first.id);
        expect(events).toMatchObject([
            {move: 'submit', version: 2},
            {move: 'return', reason: 'Say more', userId: w.users.analyst.id},
            {version: 1},
        ]);
        await expect(updateRecord(ProjectEvent, events[1].id, {reason: 'Rewritten'})).rejects.toThrow('frozen');
    });
});

describe('follow-through', () => {
    it('disburses within the signed contract, and follows each instalment until it is paid', async () => {
        const project = await w.approved();
        const entry = {customerId: w.customerId, projectId: project.id, date: today()};
        await expect(moveProject(project, 'start')).rejects.toThrow('noContract');
        await expect(w.sign(project, {amountCents: project.financedCents + 1})).rejects.toThrow('aboveApproved');
        await w.sign(project, {
            amountCents: 1000_00,
            terms: {...project.loan, yearlyRatePct: 0, dueDate: addDays(today(), 30)},
        });
        await saveRecord(ProjectEntry, {...entry, kind: 'disbursement', amountCents: 600_00});
        await expect(saveRecord(ProjectEntry, {...entry, kind: 'disbursement', amountCents: 400_01})).rejects.toThrow(
            'aboveContract',
        );
        await moveProject(project, 'cancel', 'The loan is owed all the same');
        await saveRecord(ProjectEntry, {...entry, kind: 'repayment', instalment: 1, amountCents: 250_00});
        expect(await alertsOf(project)).toMatchObject([{kind: 'instalment', amountCents: 350_00}]);
        await saveRecord(ProjectEntry, {...entry, kind: 'repayment', instalment: 1, amountCents: 350_00});
        expect(await alertsOf(project)).toEqual([]);
    });

    it('keeps the contract signed while the project is executed', async () => {
        const project = await w.approved();
        await w.sign(project);
        await moveProject(project, 'start');
        await expect(w.sign(project, {answer: 'refused'})).rejects.toThrow('answer projects.errors.contractInUse');
    });

    it('makes an inspection’s revised yield one estimate of the plan, on the day of the visit', async () => {
        const {id: projectId, customerId} = await w.approved();
        await updateRecord(HarvestPlan, w.plan.id, {status: 'planned', harvestedKg: null, actualHarvestDate: null});
        const fields = {customerId, projectId, agentId: w.users.agent.id, date: today(), zone: 'UTC'};
        const {id: visitId} = await saveRecord(Visit, {...fields, status: 'done'});
        const fresh = await reportToEdit(await loadInspection(visitId));
        const finding = {...fresh.findings[0], stage: 'Flowering'};
        const report = {...fresh, findings: [finding]};
        const estimates = () => db.find(YieldEstimate, sql`visitId = ${visitId}`);
        await saveInspection(visitId, report);
        expect(await estimates()).toEqual([]);
        for (const revisedYieldKgHa of [2100, 2010]) {
            await saveInspection(visitId, {...report, findings: [{...finding, revisedYieldKgHa}]});
        }
        expect(await estimates()).toMatchObject([{yieldKgHa: 2010, cause: 'inspection', date: today()}]);
        expect((await getPlan(w.plan.id))?.currentYieldKgHa).toBe(2010);
    });

    it('makes an inspection due, then its report due 15 days after the visit', async () => {
        const project = await w.approved();
        const {milestones} = await loadProject(project.id);
        const milestone = milestones.find(({isInspection}) => isInspection) as Milestone;
        await updateRecord(Milestone, milestone.id, {dueDate: addDays(today(), -1)});
        const due = () =>
            dueByInspection({
                agentId: w.users.agent.id,
                today: today(),
                until: today(),
                customerIds: sql`(${w.customerId})`,
            });
        expect(await due()).toMatchObject([{visit: {projectId: project.id}}]);
        expect(await alertsOf(project)).toMatchObject([{kind: 'milestone'}]);

        const visit = await saveRecord(Visit, {
            customerId: w.customerId,
            projectId: project.id,
            agentId: w.users.agent.id,
            date: today(),
            zone: 'UTC',
        });
        await expect(saveInspection(visit.id, {useOfFunds: 'asPlanned'})).rejects.toThrow('visitNotMade');
        await updateRecord(Visit, visit.id, {status: 'done'});
        expect(await due()).toEqual([]);
        expect(await alertsOf(project)).toMatchObject([{kind: 'report', date: addDays(today(), 15)}]);
        await saveInspection(visit.id, {useOfFunds: 'asPlanned'});
        expect([await due(), await alertsOf(project)]).toEqual([[], []]);
    });
});

it('shows the demo’s agent her own projects at every stage, with totals that match', async () => {
    const [totals, hers] = [await stageTotals({}), await listProjects({}, ALL)];
    expect(totals.filter(total => total.count > 0).map(total => total.stage)).toEqual(STAGES);
    for (const {id, stage} of hers) {
        const {planChanges, project} = await loadProject(id);
        expect([planChanges, await clashesOf(id), project.agentId]).toEqual([[], [], w.users.agent.id]);
        expect(totals[STAGES.indexOf(stage)].budgetCents).toBe(
            hers.filter(card => card.stage === stage).reduce((sum, card) => sum + card.budgetCents, 0),
        );
    }
    await w.actAs('supervisor');
    expect((await listProjects({}, ALL)).length).toBeGreaterThan(hers.length);
    expect(await listProjects({agentId: w.users.agent.id}, ALL)).toEqual(hers);
});
