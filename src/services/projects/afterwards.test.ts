import {beforeAll, describe, expect, it} from 'vitest';
import {openProjectWorkspace} from '../../../testing/projects';
import {Inspection, Project, ProjectEntry, Visit} from '../../entities';
import {historyOf} from '../../factories/projects/history';
import {addDays} from '../../rules/dates';
import {movesAfter, movesFor} from '../../rules/projects/stages';
import {removeRecord, saveRecord, updateRecord} from '../database';
import {questioning} from '../doubts';
import {today} from '../session/clock';
import {replaceCrop, replaceLine} from './budget';
import {saveInspection} from './inspections';
import {loadProject} from './projectFile';
import {moveProject} from './projects';

let w: Awaited<ReturnType<typeof openProjectWorkspace>>;
beforeAll(async () => void (w = await openProjectWorkspace()));

const enter = ({id, customerId}: Project, kind, amountCents: number, fields = {}) =>
    saveRecord(ProjectEntry, {projectId: id, customerId, kind, amountCents, date: today(), ...fields});

async function disbursed() {
    const project = await w.approved();
    await w.sign(project);
    return {project, entry: await enter(project, 'disbursement', project.financedCents)};
}

describe('what was signed or closed', () => {
    it('keeps each correction and removal in the history', async () => {
        const {project, entry} = await disbursed();
        await w.sign(project, {number: '8'});
        await updateRecord(ProjectEntry, entry.id, {amountCents: 5_00});
        await removeRecord(ProjectEntry, entry.id);
        const file = await loadProject(project.id);
        expect(historyOf(file, file.removedEntries).slice(0, 3)).toMatchObject(
            [/^R\$5\.00 · /, /^Amount: R.* → R\$5\.00$/, /^Contract number: 7 → 8$/].map(detail => ({
                userId: w.users.agent.id,
                detail: expect.stringMatching(detail),
            })),
        );
    });

    it('takes only repayments once closed, and still says what is owed', async () => {
        const {project, entry} = await disbursed();
        const {id: projectId, customerId, agentId, financedCents} = project;
        const visit = await saveRecord(Visit, {
            customerId,
            projectId,
            agentId,
            date: today(),
            zone: 'UTC',
            status: 'done',
        });
        await saveInspection(visit.id, {useOfFunds: 'asPlanned'});
        await moveProject(await moveProject(project, 'start'), 'complete');
        const [report] = (await loadProject(projectId)).inspections;
        for (const rewrite of [
            () => w.sign(project, {number: '8'}),
            () => updateRecord(ProjectEntry, entry.id, {amountCents: 1}),
            () => removeRecord(ProjectEntry, entry.id),
            () => enter(project, 'spending', 1, {category: 'seed'}),
            () => updateRecord(Inspection, report.id, {remarks: 'Other'}),
        ]) {
            await expect(rewrite()).rejects.toThrow('projects.errors.closed');
        }
        await enter(project, 'repayment', 100_00);
        expect((await loadProject(projectId)).account?.owedCents).toBe(financedCents - 100_00);
    });

    it('is not refused by a lender who signed, nor started once refused', async () => {
        await expect(moveProject((await disbursed()).project, 'refusedByLender', 'No')).rejects.toThrow(
            'signedNotRefused',
        );
        const project = await w.approved();
        const contract = await w.sign(project, {answer: 'refused'});
        expect(movesAfter(movesFor(project, 'agent'), contract)).toEqual(['refusedByLender', 'cancel']);
    });
});

describe('a likely slip', () => {
    async function doubted(save: () => Promise<unknown>) {
        const paths: string[] = [];
        await questioning(async doubts => paths.push(...doubts.map(doubt => String(doubt.path))) > 0, save);
        return paths;
    }

    it('in a loan’s money or dates is questioned, and the right entry is not', async () => {
        const project = await w.approved();
        expect(await doubted(() => w.sign(project))).toEqual([]);
        expect(await doubted(() => enter(project, 'disbursement', 1, {date: '2020-01-06'}))).toEqual(['date']);
        expect(await doubted(() => enter(project, 'disbursement', project.financedCents - 1))).toEqual([]);
        const inTenYears = {category: 'seed', date: addDays(today(), 3653)};
        expect(await doubted(() => enter(project, 'spending', 100, inTenYears))).toEqual(['date']);
        const dueCents = Number((await loadProject(project.id)).account?.open[0].leftCents);
        expect(await doubted(() => enter(project, 'repayment', 100_00))).toEqual([]);
        expect(await doubted(() => enter(project, 'repayment', 10 * dueCents))).toEqual(['amountCents']);
    });

    it('in a crop or a copied price is questioned', async () => {
        const {id, crops, lines} = await w.start();
        const tenfold = {...crops[0], areaHa: 87_500, yieldKgHa: 10 * crops[0].yieldKgHa};
        expect(await doubted(() => replaceCrop(id, crops[0], tenfold))).toEqual(['areaHa', 'yieldKgHa']);
        const dearer = {...lines[0], unitPriceCents: 10 * lines[0].unitPriceCents};
        expect(await doubted(() => replaceLine(id, lines[0], dearer))).toEqual(['unitPriceCents']);
    });
});
