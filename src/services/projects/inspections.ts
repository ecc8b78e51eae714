import type {DraftOf} from '../../entities/core/entity';
import {Inspection, inspectionIdOf} from '../../entities/Inspection';
import {Milestone} from '../../entities/Milestone';
import {Project} from '../../entities/Project';
import {Visit} from '../../entities/Visit';
import {formatDate} from '../../locales/format';
import {dateAt} from '../../rules/dates';
import {RUNNING_STAGES} from '../../rules/projects/stages';
import {refuse} from '../../rules/refusal';
import {db, sql, write} from '../database';
import {defineDueSource} from '../due/source';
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
            FROM ${Milestone} m JOIN ${Project} p ON p.id = m.projectId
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

export const inspectedCrops = ({kind, crops}: Project) => (kind === 'cropCosts' ? crops : []);

/** The report so far, or a new one that starts from each plan's stage and latest estimate. */
export async function reportToEdit(visitId: string): Promise<Report> {
    const {file, visit, inspection} = await loadInspection(visitId);
    const plans = inspection ? [] : await plansOfCustomer(visit.customerId);
    const fresh = inspectedCrops(file.project).map(({key, areaHa, yieldKgHa}) => {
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

/** The first save completes the project's next inspection milestone. */
export function saveInspection(visitId: string, report: Report): Promise<Inspection> {
    return write(async transaction => {
        const id = inspectionIdOf(visitId);
        if (await transaction.get(Inspection, id)) {
            return transaction.update(Inspection, id, report);
        }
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
            ...{id, customerId, visitId, agentId},
            projectId: projectId ?? refuse('errors.notFound'),
            milestoneId: next?.id ?? null,
            date: dateAt(transaction.now),
        });
    });
}
