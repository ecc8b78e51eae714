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
import {changesBetween, type ContentChange} from '../../factories/projects/changes';
import {deskFindings, type Finding} from '../../factories/projects/deskChecks';
import {openLines} from '../../factories/projects/drafts';
import {changesSince, type PlanChange} from '../../factories/projects/fromPlans';
import {hasFirstLayout, type ProjectFile} from '../../factories/projects/projectFile';
import type {LoanAccount} from '../../rules/finance/account';
import {analyse} from '../../rules/projects/analysis';
import {matchChecklist} from '../../rules/projects/checklist';
import {financedAreasOf} from '../../rules/projects/financedAreas';
import {isAbandoned} from '../../rules/projects/stages';
import type {Problem} from '../../rules/refusal';
import {db, sql} from '../database';
import {currentSession} from '../session';
import {today} from '../session/clock';
import {loadApplicant, submittedLand} from './applicant';
import {type LineFit, lineFitsOf} from './financing';
import {loanAccount} from './loanAccounts';
import {copiesOfPlans} from './plans';
import {loadRivals} from './rivals';

export interface ProjectView extends ProjectFile {
    /** What stops it from being submitted. */
    gaps: Problem[];
    findings: Finding[];
    /** The lines that are open to it, and its own. */
    lineFits: LineFit[];
    planChanges: PlanChange[];
    /** The names of the customer and the land, where they differ from what was submitted. */
    changedSinceSubmitted: string[];
    /** How a version that waits for a decision differs from the one before. */
    versionChanges: ContentChange[] | null;
    proposals: CreditProposal[];
    account: LoanAccount | null;
    removedEntries: ProjectEntry[];
}

export function listCreditLines(): Promise<CreditLine[]> {
    return db.find(CreditLine, sql`1 ORDER BY validTo DESC, isExample, name`);
}

async function versionChanges(file: ProjectFile): Promise<ContentChange[] | null> {
    const {project, events} = file;
    const content = events.find(({move, version}) => move === 'submit' && version === project.version - 1)?.content;
    return content && project.stage === 'submitted'
        ? changesBetween({...file, content, ...(await submittedLand(content.landIds))}, {...file, content: project})
        : null;
}

/** Once the money is out, only a clash with another project is still news. */
async function findingsOn(file: ProjectFile): Promise<Finding[]> {
    const {type, stage} = file.project;
    const findings = type === 'financing' && stage !== 'closed' ? deskFindings(file, await loadRivals(file)) : [];
    return findings.filter(
        ({kind}) => stage !== 'executing' || ['financedTwice', 'overlaps', 'pledgedTwice'].includes(kind),
    );
}

export async function loadProject(id: string): Promise<ProjectView> {
    const project = await db.require(Project, id);
    const [ofProject, ofCustomer, day] = [sql`projectId = ${id}`, sql`customerId = ${project.customerId}`, today()];
    const [papers, creditLines, events, inspections, attachments, proposals, contract, allEntries, milestones, visits] =
        await Promise.all([
            db.find(ProjectDocument, ofCustomer),
            listCreditLines(),
            db.find(ProjectEvent, sql`${ofProject} ORDER BY at DESC, id DESC`),
            db.find(Inspection, ofProject),
            db.find(Attachment, sql`recordId = ${id} ORDER BY id`),
            db.find(CreditProposal, sql`${ofProject} ORDER BY date DESC`),
            db.get(ProjectContract, contractIdOf(id)),
            db.decoded<ProjectEntry>(
                ProjectEntry,
                sql`SELECT * FROM projectEntry WHERE ${ofProject} ORDER BY date DESC, id DESC`,
            ),
            db.find(Milestone, sql`${ofProject} ORDER BY dueDate, id`),
            db.find(
                Visit,
                sql`${ofCustomer} AND ${ofProject} AND status != 'cancelled' AND kind != 'call' ORDER BY date DESC`,
            ),
        ]);
    const entries = allEntries.filter(entry => !entry.deleted);
    const userIds = [
        ...[project, ...inspections, ...events.flatMap(event => event.content ?? [])].map(({agentId}) => agentId),
        ...[...events, ...(contract?.corrections ?? []), ...allEntries.flatMap(entry => entry.corrections)].map(
            ({userId}) => userId,
        ),
        ...allEntries.map(entry => entry.updatedBy),
    ];
    const [applicant, plans, users] = await Promise.all([
        loadApplicant(project),
        copiesOfPlans(
            db,
            project.crops.map(crop => crop.key),
        ),
        db.find(User, sql`id IN ${userIds}`),
    ]);
    const isOwnLine = (line: CreditLine) => line.id === project.loan?.creditLineId;
    const lines = [...new Set([...openLines(creditLines, project, day), ...creditLines.filter(isOwnLine)])];
    const lineFits = await lineFitsOf(db, project, applicant.borrower, lines);
    const account = loanAccount(contract, entries, day);
    const file = {
        ...{project, creditLines, events, inspections, attachments, contract, entries, milestones, visits, users},
        ...applicant,
        ...analyse(project),
        today: day,
        organization: currentSession().organization.name,
        checklist: matchChecklist(project, papers, day),
        financedAreas: financedAreasOf(project, applicant),
        conditions: hasFirstLayout(project) ? [] : lineFits.find(({line}) => isOwnLine(line))?.conditions ?? [],
    };
    return {
        ...{...file, lineFits, proposals},
        removedEntries: allEntries.filter(entry => entry.deleted),
        account: isAbandoned(project) && !account?.disbursedCents ? null : account,
        gaps:
            project.stage === 'idea'
                ? [...contentGaps(project, creditLines), ...documentGaps(project, papers, day)]
                : [],
        planChanges: project.stage === 'closed' ? [] : changesSince(project.crops, plans),
        findings: await findingsOn(file),
        versionChanges: await versionChanges(file),
    };
}
