import {Customer, HarvestPlan, Project, ProjectContract, ProjectDocument} from '../src/entities';
import {contractIdOf} from '../src/entities/ProjectContract';
import {suggestedFinancing} from '../src/factories/projects/drafts';
import {today} from '../src/services/session/clock';
import {saveRecord, updateRecord} from '../src/services/database';
import {storeFile} from '../src/services/files';
import {loadProject} from '../src/services/projects/projectFile';
import {createProject, listTemplates, moveProject} from '../src/services/projects/projects';
import {openSampleWorkspace} from './workspace';

/** A sample organisation, and a grower of the signed-in agent who has a costed plan and no project. */
export async function openProjectWorkspace() {
    const workspace = await openSampleWorkspace();
    const {sample, users} = workspace;
    const free = sample
        .all(Customer)
        .filter(
            ({id, ownerId}) =>
                ownerId === users.agent.id && !sample.all(Project).some(project => project.customerId === id),
        );
    const plan = sample
        .all(HarvestPlan)
        .findLast(({customerId, status}) => status !== 'lost' && free.some(({id}) => id === customerId)) as HarvestPlan;
    const {customerId, season} = plan;

    async function start(templateName = 'Crop costs', fields = {}) {
        const template = (await listTemplates()).find(({name}) => name === templateName);
        return createProject({
            templateId: template?.id ?? '',
            customerId,
            season,
            title: templateName,
            planIds: [plan.id],
            ...fields,
        });
    }

    async function addPaper(name: string, fields = {}) {
        const file = await storeFile({name: 'scan.pdf', bytes: new TextEncoder().encode(`%PDF-1.4 ${name}\n%%EOF`)});
        return saveRecord(ProjectDocument, {customerId, name, files: [file], ...fields});
    }

    async function complete({id}: Project) {
        const {project, creditLines, checklist} = await loadProject(id);
        for (const {item} of checklist.filter(row => row.item.required && !row.paper)) {
            await addPaper(item.name);
        }
        return updateRecord(Project, id, suggestedFinancing(project, creditLines, today()));
    }

    async function approved() {
        const submitted = await moveProject(await complete(await start()), 'submit');
        await workspace.actAs('analyst');
        const project = await moveProject(submitted, 'approve');
        await workspace.actAs('agent');
        return project;
    }

    const sign = ({id, loan, financedCents}: Project, fields = {}) =>
        saveRecord(ProjectContract, {
            ...{
                id: contractIdOf(id),
                projectId: id,
                customerId,
                lender: 'Bank',
                answer: 'granted' as const,
                number: '7',
            },
            ...{answeredOn: today(), signedOn: today(), amountCents: financedCents, terms: loan, ...fields},
        });

    return {...workspace, plan, customerId, start, addPaper, complete, approved, sign};
}

/** What a document says, a line for each text, fact and table row. */
export function printedLines({title, subtitle = '', footer = '', blocks}): string[] {
    const linesOf = block => [
        ...[block.text, block.statement].filter(Boolean),
        ...(block.facts ?? []).filter(([, value]) => value).map(fact => fact.join(': ')),
        ...(block.rows ? [block.columns.map(column => column.title), ...block.rows, block.total] : [])
            .filter(Boolean)
            .map(row => row.join(' | ').trim()),
        ...(block.shapes ?? []).flatMap(shape => shape.label ?? []),
        ...(block.bars ?? []).map(bar => `${bar.label}: ${bar.text}`),
        ...(block.signers ?? []).map(signer => `${signer.name}: ${signer.detail}`),
    ];
    return [title, subtitle, footer, ...blocks.filter(Boolean).flatMap(linesOf)];
}
