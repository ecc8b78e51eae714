import {sumOf} from '../../lib/lists';
import {hasBeenApproved} from '../../rules/projects/stages';
import {refuse} from '../../rules/refusal';
import {type Change, defineCheck, defineDeviceCheck, type Lookup} from '../core/check';
import type {AnyRecord, Entity} from '../core/entity';
import {Inspection} from '../Inspection';
import {MAX_CORRECTIONS} from '../lenderParts';
import {Milestone} from '../Milestone';
import {Project} from '../Project';
import {contractIdOf, ProjectContract} from '../ProjectContract';
import {ProjectEntry} from '../ProjectEntry';
import {hasTakenPlace, Visit} from '../Visit';
import {differ, projectOf} from './shared';

/** A loan outlives a cancelled project. */
async function approvedProjectOf(record: {projectId: string}, lookup: Lookup): Promise<Project> {
    const project = await projectOf(record, lookup);
    const isStillOwed = project.stage === 'closed' && !!(await lookup.get(ProjectContract, contractIdOf(project.id)));
    return hasBeenApproved(project) || isStillOwed ? project : refuse('projects.errors.notApproved');
}

async function disbursedCents(record: {customerId: string; projectId: string; id: string}, lookup: Lookup) {
    const entries = await lookup.ofCustomer(ProjectEntry, record.customerId);
    return sumOf(entries, ({id, kind, projectId, amountCents}) =>
        kind === 'disbursement' && projectId === record.projectId && id !== record.id ? amountCents : 0,
    );
}

export const contractFitsTheProject = defineCheck(ProjectContract, async ({before, after}, lookup) => {
    const project = await approvedProjectOf(after, lookup);
    if (project.type !== 'financing' || after.id !== contractIdOf(project.id)) {
        refuse('errors.invalid', 'projectId');
    }
    if (after.amountCents > project.financedCents) {
        refuse('projects.errors.aboveApproved', 'amountCents', {limitCents: project.financedCents});
    }
    if (before?.signedOn && !after.signedOn && project.stage === 'executing') {
        refuse('projects.errors.contractInUse', after.answer === 'granted' ? 'signedOn' : 'answer');
    }
    const disbursed = await disbursedCents(after, lookup);
    if (disbursed > (after.signedOn ? after.amountCents : 0)) {
        refuse('projects.errors.belowDisbursed', 'amountCents', {amountCents: disbursed});
    }
});

export const entryFitsTheContract = defineCheck(ProjectEntry, async ({before, after}, lookup) => {
    if ((await approvedProjectOf(after, lookup)).outcome === 'rejected' && !before) {
        refuse('projects.errors.notApproved');
    }
    if (after.kind === 'spending' || after.deleted) {
        return;
    }
    const contract = await lookup.get(ProjectContract, contractIdOf(after.projectId));
    if (!contract?.signedOn) {
        refuse('projects.errors.noContract');
    }
    const left = contract.amountCents - (await disbursedCents(after, lookup));
    if (after.kind === 'disbursement' && after.amountCents > left) {
        refuse('projects.errors.aboveContract', 'amountCents', {limitCents: left});
    }
});

export const inspectionFollowsItsVisit = defineCheck(Inspection, async ({before, after}, lookup) => {
    await approvedProjectOf(after, lookup);
    const visit = await lookup.get(Visit, after.visitId);
    if (
        (!before || before.deleted) &&
        !after.deleted &&
        (visit?.projectId !== after.projectId || !hasTakenPlace(visit))
    ) {
        refuse('projects.errors.visitNotMade');
    }
});

export const aReportedVisitStays = defineDeviceCheck(Visit, async ({before, after}, lookup) => {
    const isUnmade = before?.projectId && hasTakenPlace(before) && (after.deleted || !hasTakenPlace(after));
    if (isUnmade && (await lookup.ofCustomer(Inspection, after.customerId)).some(({visitId}) => visitId === after.id)) {
        refuse('projects.errors.visitReported');
    }
});

export const aSignedLoanWasNotRefused = defineCheck(Project, async ({before, after}, lookup) => {
    const isRefusal = after.outcome === 'rejected' && before?.stage === 'approved';
    if (isRefusal && (await lookup.get(ProjectContract, contractIdOf(after.id)))?.signedOn) {
        refuse('projects.errors.signedNotRefused');
    }
});

type FollowUp = AnyRecord & {projectId: string};

async function assertOpen({after, cameWith}: Change<FollowUp>, lookup: Lookup): Promise<void> {
    if ((await projectOf(after, lookup)).stage === 'closed' && !cameWith?.has(after.projectId)) {
        refuse('projects.errors.closed');
    }
}

async function assertStays(entity: Entity, change: Change<FollowUp>, lookup: Lookup): Promise<void> {
    const {before, after} = change;
    if (before && ['deleted', ...Object.keys(entity.fields)].some(field => differ(before[field], after[field]))) {
        await assertOpen(change, lookup);
    }
}

const staysOnceClosed = (entity: typeof ProjectContract | typeof Inspection | typeof Milestone) =>
    defineCheck(entity, (change, lookup) => assertStays(entity, change, lookup));

export const closedContractStays = staysOnceClosed(ProjectContract);
export const closedInspectionStays = staysOnceClosed(Inspection);
export const closedMilestoneStays = staysOnceClosed(Milestone);

/** A loan is repaid long after its project is closed. */
export const closedEntryStays = defineCheck(ProjectEntry, async (change, lookup) =>
    change.after.kind === 'repayment' ? undefined : assertStays(ProjectEntry, change, lookup),
);

/** The server still takes one that was entered offline before its author heard of the closing. */
export const closedProjectOnlyRepays = defineDeviceCheck(ProjectEntry, async (change, lookup) =>
    change.before || change.after.kind === 'repayment' ? undefined : assertOpen(change, lookup),
);

/** The stored corrections, and one more if what the record said has changed. */
function corrected<Was, Record extends {corrections: {at: number; userId: string; was: Was}[]; updatedAt: number}>(
    {actor, before, after}: Change<Record>,
    said: (record: Record) => Was | null,
) {
    const was = before && said(before);
    const added = was && differ(was, said(after)) ? [{at: after.updatedAt, userId: actor.userId, was}] : [];
    const corrections = [...(before ?? after).corrections, ...added];
    return corrections.length > MAX_CORRECTIONS ? refuse('errors.frozen') : {corrections};
}

export const signedContractKeepsItsPast = defineCheck(ProjectContract, change =>
    corrected(change, ({lender, amountCents, number, signedOn, terms}) =>
        signedOn ? {lender, amountCents, number, signedOn: signedOn as string | null, terms} : null,
    ),
);

export const entryKeepsItsPast = defineCheck(ProjectEntry, change =>
    corrected(change, ({date, amountCents}) => ({date, amountCents})),
);
