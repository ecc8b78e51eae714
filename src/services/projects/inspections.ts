import type {DraftOf} from '../../entities/core/entity';
import {Inspection, inspectionIdOf} from '../../entities/Inspection';
import {Milestone} from '../../entities/Milestone';
import {Project} from '../../entities/Project';
import {Visit} from '../../entities/Visit';
import {YieldEstimate} from '../../entities/YieldEstimate';
import {financedCrops} from '../../factories/projects/projectFile';
import {formatDate} from '../../locales/format';
import {dateAt} from '../../rules/dates';
import {derivedId} from '../../lib/ids';
import {RUNNING_STAGES} from '../../rules/projects/stages';
import {refuse} from '../../rules/refusal';
import {tidy} from '../../rules/units';
import {db, sql, type Transaction, type Undo, write, writeWithUndo} from '../database';
import {defineDueSource} from '../visits/due/source';
import {type Outlook, PlanOutlook} from '../harvest/outlook';
import {plansOfCustomer} from '../harvest/plans';
import {loadProject} from './projectFile';

/** A visit `v` that was made and has no report yet. */
export const awaitsReport = sql`v.status IN ('in_progress', 'done') AND v.kind != 'call'
    AND NOT EXISTS (SELECT 1 FROM inspection WHERE visitId = v.id AND deleted = 0)`;

/** Each project's next inspection, until its visit has been made. */
export const dueByInspection = defineDueSource(async ({customerIds, until}) => {
    const due = await db.decoded<
        Pick<Milestone, 'customerId' | 'projectId' | 'dueDate'> &
            Pick<Project, 'title' | 'propertyIds'> & {purpose: string}
    >(
        Project,
        sql`SELECT m.customerId, m.projectId, min(m.dueDate) AS dueDate, m.title AS purpose, p.title, p.propertyIds
            FROM ${Milestone} m CROSS JOIN ${Project} p ON p.id = m.projectId
            WHERE m.customerId IN ${customerIds} AND m.isInspection = 1 AND m.progressPct < 100 AND m.dueDate <= ${until}
                AND p.stage IN ${RUNNING_STAGES} AND NOT EXISTS (SELECT 1 FROM ${Visit} v
                    WHERE v.customerId = m.customerId AND v.projectId = m.projectId AND ${awaitsReport})
            GROUP BY m.projectId`,
    );
    return due.map(({customerId, projectId, dueDate, purpose, title, propertyIds}) => ({
        customerId,
        dueDate,
        weight: 35,
        key: 'projects.inspections.due',
        params: {title, date: formatDate(dueDate, 'dayMonth')},
        visit: {projectId, purpose, propertyId: propertyIds[0] ?? null},
    }));
});

export async function loadInspection(visitId: string) {
    const visit = await db.require(Visit, visitId);
    const file = await loadProject(visit.projectId ?? refuse('errors.notFound'));
    return {visit, file, inspection: file.inspections.find(found => found.visitId === visitId) ?? null};
}

type Report = Pick<DraftOf<typeof Inspection>, 'findings' | 'progressPct' | 'useOfFunds' | 'remarks' | 'advice'>;

/** The report so far, or a new one that starts from each plan's stage and latest estimate. */
export async function reportToEdit({
    file,
    visit,
    inspection,
}: Awaited<ReturnType<typeof loadInspection>>): Promise<Report> {
    const plans = inspection ? [] : await plansOfCustomer(visit.customerId);
    const fresh = financedCrops(file.project).map(({key, areaHa, yieldKgHa}) => {
        const plan = plans.find(({id}) => id === key);
        return {
            cropKey: key,
            foundHa: areaHa,
            stage: plan?.stage?.name ?? '',
            revisedYieldKgHa: plan?.currentYieldKgHa ?? yieldKgHa,
        };
    });
    const {
        findings = fresh,
        progressPct = null,
        useOfFunds = 'asPlanned',
        remarks = '',
        advice = '',
    } = inspection ?? {};
    return {findings, progressPct, useOfFunds, remarks, advice};
}

/** A yield that the report revises is the plan's estimate on the day of the visit, and follows later corrections. */
async function revisePlans(transaction: Transaction, {visitId, customerId, findings}: Inspection): Promise<void> {
    const visit = await transaction.require(Visit, visitId);
    const [date] = [visit.date, dateAt(transaction.now)].sort();
    for (const {cropKey: planId, revisedYieldKgHa: yieldKgHa} of findings) {
        const id = derivedId('yieldEstimate', visitId, planId);
        const [plan] = await transaction.rows<Outlook>(
            sql`SELECT currentYieldKgHa FROM ${PlanOutlook} p WHERE id = ${planId}`,
        );
        const known = (await transaction.get(YieldEstimate, id))?.yieldKgHa ?? plan?.currentYieldKgHa;
        if (plan && tidy(yieldKgHa) !== tidy(known)) {
            await transaction.save(YieldEstimate, {
                id,
                customerId,
                planId,
                visitId,
                date,
                yieldKgHa,
                cause: 'inspection',
            });
        }
    }
}

/** It completes the project's next inspection milestone. */
async function addInspection(transaction: Transaction, visitId: string, report: Report): Promise<Inspection> {
    const {customerId, projectId, agentId} = await transaction.require(Visit, visitId);
    const [next] = await transaction.find(
        Milestone,
        sql`projectId = ${projectId} AND isInspection = 1 AND progressPct < 100 ORDER BY dueDate LIMIT 1`,
    );
    if (next) {
        await transaction.update(Milestone, next.id, {progressPct: 100});
    }
    return transaction.save(Inspection, {
        ...report,
        ...{id: inspectionIdOf(visitId), customerId, visitId, agentId},
        projectId: projectId ?? refuse('errors.notFound'),
        milestoneId: next?.id ?? null,
        date: dateAt(transaction.now),
    });
}

export function saveInspection(visitId: string, report: Report): Promise<Inspection> {
    return write(async transaction => {
        const before = await transaction.get(Inspection, inspectionIdOf(visitId));
        const saved = await (before
            ? transaction.update(Inspection, before.id, report)
            : addInspection(transaction, visitId, report));
        const isNew = ({cropKey, revisedYieldKgHa}: Inspection['findings'][number]) =>
            !before?.findings.some(old => old.cropKey === cropKey && old.revisedYieldKgHa === revisedYieldKgHa);
        await revisePlans(transaction, {...saved, findings: saved.findings.filter(isNew)});
        return saved;
    });
}

/** Its milestone is due again, and the plans lose the estimates that it gave them. */
export function removeInspection(visitId: string): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const {customerId, milestoneId} = await transaction.remove(Inspection, inspectionIdOf(visitId));
        await transaction.updateWhere(Milestone, sql`id = ${milestoneId} AND progressPct = 100`, {progressPct: 0});
        const given = sql`customerId = ${customerId} AND visitId = ${visitId} AND cause = 'inspection'`;
        await transaction.updateWhere(YieldEstimate, given, {deleted: true});
    });
}
