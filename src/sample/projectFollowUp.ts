import {Attachment} from '../entities/Attachment';
import {Inspection, inspectionIdOf} from '../entities/Inspection';
import {Milestone} from '../entities/Milestone';
import type {Project} from '../entities/Project';
import {contractIdOf, ProjectContract} from '../entities/ProjectContract';
import {ProjectEntry} from '../entities/ProjectEntry';
import type {ProjectTemplate} from '../entities/ProjectTemplate';
import {Visit} from '../entities/Visit';
import {milestonesFrom} from '../factories/projects/drafts';
import {t} from '../locales';
import {addDays, dateAt} from '../rules/dates';
import {spentByCategory} from '../rules/projects/budget';
import {hasBeenApproved} from '../rules/projects/stages';
import {deviceZone} from '../services/session/clock';
import {addSamplePhoto} from './photos';
import type {Sample} from './sample';

function addInspection(sample: Sample, project: Project, milestone: Milestone): void {
    const {customerId, agentId, id: projectId} = project;
    const visit = sample.add(Visit, {
        ...{customerId, agentId, projectId},
        propertyId: project.propertyIds[0],
        date: milestone.dueDate,
        zone: deviceZone(),
        purpose: milestone.title,
        status: 'done',
    });
    const crops = project.kind === 'cropCosts' ? project.crops : [];
    sample.add(Inspection, {
        ...{customerId, agentId, projectId},
        id: inspectionIdOf(visit.id),
        visitId: visit.id,
        milestoneId: milestone.id,
        date: visit.date,
        findings: crops.map(crop => {
            const isSown = (crop.plantDate ?? '') < visit.date;
            return {
                cropKey: crop.key,
                foundHa: crop.areaHa,
                stage: isSown ? t('sampleProjects.vegetative') : t('sampleProjects.notPlanted'),
                revisedYieldKgHa: crop.yieldKgHa,
            };
        }),
        useOfFunds: 'asPlanned',
        remarks: t('sampleProjects.remarks'),
        advice: t('sampleProjects.advice'),
    });
    sample.add(Attachment, {customerId, recordId: visit.id, file: addSamplePhoto(sample, 1), caption: milestone.title});
}

function addMoney(sample: Sample, project: Project): void {
    const {customerId, id: projectId, loan, financedCents: amountCents} = project;
    const isSigned = project.stage === 'executing';
    if (!loan) {
        return;
    }
    sample.add(ProjectContract, {
        ...{customerId, projectId, amountCents},
        id: contractIdOf(projectId),
        lender: 'Banco Rural do Oeste',
        answer: isSigned ? 'granted' : 'waiting',
        answeredOn: isSigned ? addDays(loan.releaseDate, -4) : null,
        number: `40/${sample.random.int(10_000, 99_999)}`,
        signedOn: addDays(loan.releaseDate, -1),
        terms: loan,
    });
    if (isSigned) {
        sample.add(ProjectEntry, {customerId, projectId, amountCents, kind: 'disbursement', date: loan.releaseDate});
        spentByCategory(project.lines, []).forEach(({category, budgetCents}, at) =>
            sample.add(ProjectEntry, {
                ...{customerId, projectId, category},
                kind: 'spending',
                date: addDays(loan.releaseDate, 3 + at * 9),
                amountCents: Math.ceil(budgetCents * ([0.98, 1.04, 0.55][at] ?? 0.4)),
                note: t('sampleProjects.invoice', {number: String(sample.random.int(1000, 9999))}),
            }),
        );
    }
}

/** Milestones, and for an approved project its contract, money and inspections. Building works run late. */
export function addFollowUp(sample: Sample, project: Project, template: ProjectTemplate): void {
    const hasStarted = project.stage === 'executing' || project.outcome === 'completed';
    const isLate = hasStarted && project.kind === 'investment';
    const start = isLate
        ? addDays(sample.today, -192)
        : hasStarted
        ? dateAt(project.createdAt)
        : addDays(sample.today, 7);
    milestonesFrom(template, project, start).forEach((draft, at) => {
        const isDone = hasStarted && draft.dueDate < sample.today && !(isLate && at > 0);
        const milestone = sample.add(Milestone, {...draft, progressPct: isDone ? 100 : isLate && at === 1 ? 70 : 0});
        if (isDone && milestone.isInspection) {
            addInspection(sample, project, milestone);
        }
    });
    if (hasBeenApproved(project)) {
        addMoney(sample, project);
    }
}
