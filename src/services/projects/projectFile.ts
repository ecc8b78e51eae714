import {Attachment} from '../../entities/Attachment';
import {CreditLine} from '../../entities/CreditLine';
import {CreditProposal} from '../../entities/CreditProposal';
import {Inspection} from '../../entities/Inspection';
import {Milestone} from '../../entities/Milestone';
import {Project} from '../../entities/Project';
import {contractIdOf, ProjectContract} from '../../entities/ProjectContract';
import {ProjectDocument} from '../../entities/ProjectDocument';
import {ProjectEntry} from '../../entities/ProjectEntry';
import {ProjectEvent} from '../../entities/ProjectEvent';
import {contentGaps, documentGaps} from '../../entities/projectReadiness';
import {User} from '../../entities/User';
import {Visit} from '../../entities/Visit';
import {changesSince, type PlanChange} from '../../factories/projects/fromPlans';
import {cropLabel, type ProjectFile} from '../../factories/projects/projectFile';
import {analyse} from '../../rules/projects/analysis';
import {isFinancedTwice} from '../../rules/projects/budget';
import {matchChecklist} from '../../rules/projects/checklist';
import {isAbandoned} from '../../rules/projects/stages';
import type {Problem} from '../../rules/refusal';
import {today} from '../session/clock';
import {db, sql} from '../database';
import {currentSession} from '../session';
import {loadApplicant} from './applicant';
import {copiesOfPlans} from './plans';

export interface ProjectView extends ProjectFile {
    /** What stops it from being submitted. */
    gaps: Problem[];
    planChanges: PlanChange[];
    /** The names of the customer and the land, where they differ from what was submitted. */
    changedSinceSubmitted: string[];
    proposals: CreditProposal[];
    financedTwice: {projectId: string; title: string; crop: string; otherCrop: string}[];
}

export function listCreditLines(): Promise<CreditLine[]> {
    return db.find(CreditLine, sql`1 ORDER BY validTo DESC, isExample, name`);
}

async function financedTwice(project: Project, land: Pick<ProjectFile, 'plots' | 'properties'>) {
    const financesCrops = (candidate: Project) => candidate.kind === 'cropCosts' && !isAbandoned(candidate);
    const others = financesCrops(project)
        ? await db.find(Project, sql`customerId = ${project.customerId} AND id != ${project.id}`)
        : [];
    return others.filter(financesCrops).flatMap(other =>
        project.crops.flatMap(crop => {
            const clash = other.crops.find(otherCrop => isFinancedTwice(crop, otherCrop));
            return clash
                ? [{projectId: other.id, title: other.title, crop: cropLabel(land, crop), otherCrop: clash.name}]
                : [];
        }),
    );
}

export async function loadProject(id: string): Promise<ProjectView> {
    const project = await db.require(Project, id);
    const ofProject = sql`projectId = ${id}`;
    const papers = await db.find(ProjectDocument, sql`customerId = ${project.customerId}`);
    const creditLines = await listCreditLines();
    const events = await db.find(ProjectEvent, sql`${ofProject} ORDER BY at DESC, id DESC`);
    const inspections = await db.find(Inspection, ofProject);
    const userIds = [project.agentId, ...events.map(event => event.userId), ...inspections.map(({agentId}) => agentId)];
    const applicant = await loadApplicant(project);
    const plans = await copiesOfPlans(
        db,
        project.crops.map(crop => crop.key),
    );
    return {
        ...{project, creditLines, events, inspections},
        ...applicant,
        ...analyse(project),
        today: today(),
        organization: currentSession().organization.name,
        users: await db.find(User, sql`id IN ${userIds}`),
        checklist: matchChecklist(project, papers, today()),
        attachments: await db.find(Attachment, sql`recordId = ${id} ORDER BY id`),
        proposals: await db.find(CreditProposal, sql`${ofProject} ORDER BY date DESC`),
        contract: await db.get(ProjectContract, contractIdOf(id)),
        entries: await db.find(ProjectEntry, sql`${ofProject} ORDER BY date DESC, id DESC`),
        milestones: await db.find(Milestone, sql`${ofProject} ORDER BY dueDate, id`),
        visits: await db.find(
            Visit,
            sql`customerId = ${project.customerId} AND ${ofProject} AND status != 'cancelled' AND kind != 'call' ORDER BY date DESC`,
        ),
        gaps:
            project.stage === 'idea'
                ? [...contentGaps(project, creditLines), ...documentGaps(project, papers, today())]
                : [],
        planChanges: project.stage === 'closed' ? [] : changesSince(project.crops, plans),
        financedTwice: await financedTwice(project, applicant),
    };
}
