import {dateAt} from '../../rules/dates';
import {hasTakenEffect, isAbandoned, mayArrive, mayMake} from '../../rules/projects/stages';
import {forbid, type Problem, Refusal, refuse} from '../../rules/refusal';
import {type Change, type CheckLookup, defineCheck, defineDeviceCheck, defineRemovalCheck} from '../core/check';
import {Attachment} from '../Attachment';
import {CreditLine} from '../CreditLine';
import {Milestone} from '../Milestone';
import {Project, PROJECT_CONTENT} from '../Project';
import {contractIdOf, ProjectContract} from '../ProjectContract';
import {ProjectDocument} from '../ProjectDocument';
import {ProjectEvent} from '../ProjectEvent';
import {contentGaps, documentGaps, financingProblems} from '../projectReadiness';
import {differ, projectOf} from './shared';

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

/** An earlier submission's dossier names its line too. */
export const usedCreditLineStays = defineRemovalCheck(CreditLine, async (line, lookup) => {
    const usesIt = (content: Pick<Project, 'loan' | 'alternative'> | null) =>
        [content?.loan, content?.alternative].some(terms => terms?.creditLineId === line.id);
    if (
        (await lookup.all(Project)).some(usesIt) ||
        (await lookup.all(ProjectEvent)).some(({content}) => usesIt(content))
    ) {
        refuse('finance.errors.lineInUse');
    }
});
