import {dateAt} from '../../rules/dates';
import {sumCents} from '../../rules/finance/sum';
import {fromCents} from '../../rules/money';
import {hasBeenApproved, hasTakenEffect, isAbandoned, mayArrive, mayMake} from '../../rules/projects/stages';
import {forbid, type Problem, Refusal, refuse} from '../../rules/refusal';
import {type Change, type CheckLookup, defineCheck, defineDeviceCheck, type Lookup} from '../core/check';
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

export const submittedContentIsFrozen = defineCheck(Project, async ({before, after}) => {
    if (!before || before.stage === 'idea') {
        return;
    }
    // Offline, it may have been taken back, corrected and even submitted again before the server heard of any of it.
    const wasReopened =
        before.stage === 'submitted' &&
        (after.stage === 'idea' || after.outcome === 'cancelled' || isNewSubmission(before, after));
    const changed = [...PROJECT_CONTENT, 'version' as const].find(field => differ(before[field], after[field]));
    if (changed && !wasReopened) {
        forbid('errors.frozen', changed);
    }
});

/** A later change of budget only flags the sources. The server cannot tell which came first, and checks on submission. */
export const financingFits = defineDeviceCheck(Project, async ({before, after}, lookup) => {
    const fields = ['ownCents', 'financedCents', 'loan', 'alternative'] as const;
    const isChanged = before ? fields.some(field => differ(before[field], after[field])) : after.loan !== null;
    if (isChanged) {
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

const isSubmitting = ({before, after}: Change<Project>) =>
    isNewSubmission(before, after) && after.outcome !== 'cancelled';

/** A paper may expire between the submission and its push. */
export const submissionIsInDate = defineDeviceCheck(Project, async (change, lookup) => {
    const {after, now} = change;
    if (isSubmitting(change)) {
        const papers = documentGaps(after, await lookup.ofCustomer(ProjectDocument, after.customerId), dateAt(now));
        refuseAll([...contentGaps(after, await lookup.all(CreditLine)), ...papers]);
    }
});

export const submissionIsComplete = defineCheck(Project, async (change, lookup) => {
    const {after} = change;
    if (isSubmitting(change)) {
        refuseAll([...contentGaps(after, await lookup.all(CreditLine)), ...(await unsubmittedPapers(after, lookup))]);
    }
});

/** If someone else has unsigned the contract meanwhile, the project is flagged. */
export const financedWorkNeedsAContract = defineDeviceCheck(Project, async ({before, after}, lookup) => {
    const isStarting = before?.stage === 'approved' && after.stage === 'executing';
    if (isStarting && after.type === 'financing') {
        if (!(await lookup.get(ProjectContract, contractIdOf(after.id)))?.signedOn) {
            refuse('projects.errors.noContract');
        }
    }
});

const projectOf = async ({projectId}: {projectId: string}, lookup: Lookup) =>
    (await lookup.get(Project, projectId)) ?? refuse('errors.missingParent', 'projectId');

/** A loan outlives a cancelled project. */
async function approvedProjectOf(record: {projectId: string}, lookup: Lookup): Promise<Project> {
    const project = await projectOf(record, lookup);
    const isStillOwed = project.stage === 'closed' && !!(await lookup.get(ProjectContract, contractIdOf(project.id)));
    return hasBeenApproved(project) || isStillOwed ? project : refuse('projects.errors.notApproved');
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

/** Whole copies come in no order, so a submission may be ahead of the edits that led up to it. */
const ledUpTo = (project: Project, {cameWith}: Change<unknown>) =>
    project.stage === 'submitted' && !!cameWith?.has(project.id);

function assertNotBeingDecided(project: Project | null | undefined, change: Change<unknown>): void {
    if (project?.stage === 'submitted' && !ledUpTo(project, change)) {
        refuse('projects.errors.beingDecided', '', {title: project.title});
    }
}

export const submittedMilestonesStay = defineCheck(Milestone, async (change, lookup) =>
    assertNotBeingDecided(await lookup.get(Project, change.after.projectId), change),
);

export const submittedAttachmentsStay = defineCheck(Attachment, async (change, lookup) => {
    const {before, after} = change;
    // A photo's position may come in after the photo, and is not printed.
    const parts = ({file, caption, deleted}: Attachment) => [file, caption, deleted];
    if (!before || differ(parts(before), parts(after))) {
        const projects = await lookup.ofCustomer(Project, after.customerId);
        assertNotBeingDecided(
            projects.find(({id}) => id === after.recordId),
            change,
        );
    }
});

export const submittedPapersStay = defineCheck(ProjectDocument, async (change, lookup) => {
    const {before, after} = change;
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
        if (holder && !ledUpTo(holder, change)) {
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

export const contractFitsTheProject = defineCheck(ProjectContract, async ({before, after}, lookup) => {
    const project = await approvedProjectOf(after, lookup);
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

export const entryFitsTheContract = defineCheck(ProjectEntry, async ({after}, lookup) => {
    await approvedProjectOf(after, lookup);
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

export const inspectionFollowsItsVisit = defineCheck(Inspection, async ({before, after}, lookup) => {
    await approvedProjectOf(after, lookup);
    const visit = await lookup.get(Visit, after.visitId);
    const hasBegun = visit?.status === 'done' || visit?.status === 'in_progress';
    if (!before && (visit?.projectId !== after.projectId || !hasBegun)) {
        refuse('projects.errors.visitNotMade');
    }
});
