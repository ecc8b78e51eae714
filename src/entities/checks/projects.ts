import {dateAt} from '../../rules/dates';
import {sumCents} from '../../rules/finance/sum';
import {fromCents} from '../../rules/money';
import {hasBeenApproved, hasTakenEffect, isAbandoned, mayArrive, mayMake} from '../../rules/projects/stages';
import {forbid, type Problem, Refusal, refuse} from '../../rules/refusal';
import {type CheckLookup, defineCheck, type Lookup} from '../core/check';
import {Attachment} from '../Attachment';
import {CreditLine} from '../CreditLine';
import {Inspection} from '../Inspection';
import {Milestone} from '../Milestone';
import {Project, PROJECT_CONTENT} from '../Project';
import {contractIdOf, ProjectContract} from '../ProjectContract';
import {ProjectDocument} from '../ProjectDocument';
import {ProjectEntry} from '../ProjectEntry';
import {ProjectEvent} from '../ProjectEvent';
import {contentGaps, documentGaps, financingProblems} from '../projectReadiness';
import {Visit} from '../Visit';

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

function refuseAll(problems: Problem[]): void {
    if (problems.length > 0) {
        throw new Refusal(problems);
    }
}

const isNewSubmission = (before: Project | null, after: Project) =>
    after.stage !== 'idea' && after.version > (before?.version ?? 0);

export const stageFollowsTheSteps = defineCheck(Project, async ({actor, before, after, now}) => {
    const from = before?.stage ?? 'idea';
    const hasMoved = from !== after.stage || after.version !== (before?.version ?? 0);
    if (!hasMoved) {
        return {stageSince: after.stageSince ?? before?.stageSince ?? now};
    }
    const leavesAsIdea = from === 'idea' && after.outcome !== 'cancelled' && after.stage !== 'idea';
    const hasRightVersion = after.version >= (before?.version ?? 0) + (leavesAsIdea ? 1 : 0);
    if (!mayArrive(from, after, actor.role) || !hasRightVersion) {
        forbid('errors.stepNotAllowed');
    }
    if ((after.stage === 'idea' || isAbandoned(after)) && !after.stageReason) {
        refuse('errors.required', 'reason');
    }
    return {stageSince: after.stageSince ?? now};
});

export const submittedContentIsFrozen = defineCheck(Project, async ({before, after, side}) => {
    if (!before || before.stage === 'idea') {
        return;
    }
    // Offline, it may have been taken back, corrected and even submitted again before the server heard of any of it.
    const wasReopened =
        side === 'server' &&
        before.stage === 'submitted' &&
        (after.stage === 'idea' || after.outcome === 'cancelled' || isNewSubmission(before, after));
    const changed = [...PROJECT_CONTENT, 'version' as const].find(field => differ(before[field], after[field]));
    if (changed && !wasReopened) {
        forbid('errors.frozen', changed);
    }
});

/** A later change of budget only flags the sources. The server cannot tell which came first, and checks on submission. */
export const financingFits = defineCheck(Project, async ({before, after, side}, lookup) => {
    const fields = ['ownCents', 'financedCents', 'loan', 'alternative'] as const;
    const isChanged = before ? fields.some(field => differ(before[field], after[field])) : after.loan !== null;
    if (side === 'device' && isChanged) {
        refuseAll(financingProblems(after, await lookup.all(CreditLine)));
    }
});

/** A project may reach the server before its documents, so one that it names and the server has not seen is trusted. */
async function unsubmittedPapers({checklist}: Project, lookup: CheckLookup): Promise<Problem[]> {
    await lookup.preload(
        ProjectDocument,
        checklist.flatMap(item => item.documentId ?? []),
    );
    const problems: Problem[] = [];
    for (const {name, required, documentId} of checklist) {
        if (required && (!documentId || (await lookup.get(ProjectDocument, documentId))?.deleted)) {
            problems.push({path: 'checklist', key: 'projects.gaps.document', params: {name}});
        }
    }
    return problems;
}

export const submissionIsComplete = defineCheck(Project, async ({before, after, side, now}, lookup) => {
    if (isNewSubmission(before, after) && after.outcome !== 'cancelled') {
        const papers =
            side === 'device'
                ? documentGaps(after, await lookup.ofCustomer(ProjectDocument, after.customerId), dateAt(now))
                : await unsubmittedPapers(after, lookup);
        refuseAll([...contentGaps(after, await lookup.all(CreditLine)), ...papers]);
    }
});

/** A project may reach the server before its contract. If that turns out to be unsigned, the project is flagged. */
export const financedWorkNeedsAContract = defineCheck(Project, async ({before, after, side}, lookup) => {
    const isStarting = before?.stage === 'approved' && after.stage === 'executing';
    if (side === 'device' && isStarting && after.type === 'financing') {
        if (!(await lookup.get(ProjectContract, contractIdOf(after.id)))?.signedOn) {
            refuse('projects.errors.noContract');
        }
    }
});

const projectOf = async ({projectId}: {projectId: string}, lookup: Lookup) =>
    (await lookup.get(Project, projectId)) ?? refuse('errors.missingParent', 'projectId');

/** A loan outlives a cancelled project. The server also takes what was recorded offline before someone closed it. */
async function approvedProjectOf(record: {projectId: string}, side: string, lookup: Lookup): Promise<Project> {
    const project = await projectOf(record, lookup);
    const isStillOwed = async () =>
        side === 'server' || !!(await lookup.get(ProjectContract, contractIdOf(project.id)));
    const isApproved = hasBeenApproved(project) || (project.stage === 'closed' && (await isStillOwed()));
    return isApproved ? project : refuse('projects.errors.notApproved');
}

/** A step that lost to someone else's while offline leaves no line in the history. */
export const historyTellsWhatHappened = defineCheck(ProjectEvent, async ({actor, before, after}, lookup) => {
    if (before) {
        return;
    }
    const project = await projectOf(after, lookup);
    if (after.userId !== actor.userId || !mayMake(after.move, project.type, actor.role)) {
        forbid();
    }
    if (!hasTakenEffect(after.move, after.version, project)) {
        refuse('projects.errors.overtaken');
    }
});

/** The server gets a project before the edits that led up to its last step, so there their times decide. */
const isAfterLastStep = (project: Project, {updatedAt}: {updatedAt: number}, side: string) =>
    side === 'device' || updatedAt > project.updatedAt;

function assertNotBeingDecided(project: Project | null | undefined, record: {updatedAt: number}, side: string): void {
    if (project?.stage === 'submitted' && isAfterLastStep(project, record, side)) {
        refuse('projects.errors.beingDecided', '', {title: project.title});
    }
}

export const submittedMilestonesStay = defineCheck(Milestone, async ({after, side}, lookup) =>
    assertNotBeingDecided(await lookup.get(Project, after.projectId), after, side),
);

export const submittedAttachmentsStay = defineCheck(Attachment, async ({before, after, side}, lookup) => {
    // A photo's position may come in after the photo, and is not printed.
    const parts = ({file, caption, deleted}: Attachment) => [file, caption, deleted];
    if (!before || differ(parts(before), parts(after))) {
        const projects = await lookup.ofCustomer(Project, after.customerId);
        assertNotBeingDecided(
            projects.find(({id}) => id === after.recordId),
            after,
            side,
        );
    }
});

export const submittedPapersStay = defineCheck(ProjectDocument, async ({before, after, side}, lookup) => {
    const parts = (paper: ProjectDocument) => [
        paper.name,
        paper.files,
        paper.expiresOn,
        paper.projectId,
        paper.deleted,
    ];
    if (before && differ(parts(before), parts(after))) {
        const projects = await lookup.ofCustomer(Project, after.customerId);
        const holder = projects.find(
            project => project.stage !== 'idea' && project.checklist.some(item => item.documentId === after.id),
        );
        if (holder && isAfterLastStep(holder, after, side)) {
            refuse('projects.errors.paperSubmitted', '', {title: holder.title});
        }
    }
});

async function disbursedCents(record: {customerId: string; projectId: string; id: string}, lookup: Lookup) {
    const entries = await lookup.ofCustomer(ProjectEntry, record.customerId);
    return sumCents(entries, ({id, kind, projectId, amountCents}) =>
        kind === 'disbursement' && projectId === record.projectId && id !== record.id ? amountCents : 0,
    );
}

export const contractFitsTheProject = defineCheck(ProjectContract, async ({before, after, side}, lookup) => {
    const project = await approvedProjectOf(after, side, lookup);
    if (project.type !== 'financing' || after.id !== contractIdOf(project.id)) {
        refuse('errors.invalid', 'projectId');
    }
    if (after.amountCents > project.financedCents) {
        refuse('projects.errors.aboveApproved', 'amountCents', {limit: fromCents(project.financedCents)});
    }
    if (before?.signedOn && !after.signedOn && project.stage === 'executing') {
        refuse('projects.errors.contractInUse', after.answer === 'granted' ? 'signedOn' : 'answer');
    }
    const disbursed = await disbursedCents(after, lookup);
    if (disbursed > (after.signedOn ? after.amountCents : 0)) {
        refuse('projects.errors.belowDisbursed', 'amountCents', {amount: fromCents(disbursed)});
    }
});

export const entryFitsTheContract = defineCheck(ProjectEntry, async ({after, side}, lookup) => {
    await approvedProjectOf(after, side, lookup);
    if (after.kind === 'spending' || after.deleted) {
        return;
    }
    const contract = await lookup.get(ProjectContract, contractIdOf(after.projectId));
    if (!contract?.signedOn) {
        refuse('projects.errors.noContract');
    }
    const left = contract.amountCents - (await disbursedCents(after, lookup));
    if (after.kind === 'disbursement' && after.amountCents > left) {
        refuse('projects.errors.aboveContract', 'amountCents', {limit: fromCents(left)});
    }
});

export const inspectionFollowsItsVisit = defineCheck(Inspection, async ({before, after, side}, lookup) => {
    await approvedProjectOf(after, side, lookup);
    const visit = await lookup.get(Visit, after.visitId);
    const hasBegun = visit?.status === 'done' || visit?.status === 'in_progress';
    if (!before && (visit?.projectId !== after.projectId || !hasBegun)) {
        refuse('projects.errors.visitNotMade');
    }
});
