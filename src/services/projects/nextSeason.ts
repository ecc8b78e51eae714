import {Customer} from '../../entities/Customer';
import {Milestone} from '../../entities/Milestone';
import {Project} from '../../entities/Project';
import type {ProjectCrop} from '../../entities/projectParts';
import {isCropEvent} from '../../factories/projects/drafts';
import {withPlans} from '../../factories/projects/fromPlans';
import {derivedId} from '../../lib/ids';
import {addMonths, type CalendarDate} from '../../rules/dates';
import {isFinancedTwice} from '../../rules/projects/budget';
import {shiftSeason} from '../../rules/seasons';
import {sql, write} from '../database';
import {openPlansOf} from './plans';

const yearOn = (date: CalendarDate | null) => date && addMonths(date, 12);

/** The crops and the budget a year on, tied to no plan. */
function carriedOver({crops, lines}: Project, id: string) {
    return {
        crops: crops.map(
            (crop): ProjectCrop => ({
                ...crop,
                key: derivedId(id, crop.key),
                season: shiftSeason(crop.season, 1),
                plantDate: yearOn(crop.plantDate),
                harvestDate: yearOn(crop.harvestDate),
                planMarks: null,
                typed: [],
                isCarried: true,
                insurance: {kind: crop.insurance?.kind ?? null, policy: ''},
            }),
        ),
        lines: lines.map(line => ({
            ...line,
            cropKey: line.cropKey && derivedId(id, line.cropKey),
            date: yearOn(line.date),
        })),
    };
}

/**
 * Starts next season's project from this one, or finds the one already started. Next season's plans stand in for the
 * crops on their land. The loan, the crop pledges and the ART are of one season, and are left behind.
 */
export function startNextSeason(projectId: string): Promise<Project> {
    return write(async transaction => {
        const last = await transaction.require(Project, projectId);
        const {customerId, kind, technicalPlan, asks, maxPoints, household, guarantees, guarantors, propertyIds} = last;
        const season = shiftSeason(last.season, 1);
        const id = derivedId('project', projectId, season);
        const started = await transaction.get(Project, id);
        if (started) {
            return started;
        }
        const carried = carriedOver(last, id);
        const plans = (await openPlansOf(transaction, customerId)).filter(plan =>
            carried.crops.some(crop => isFinancedTwice(crop, plan.crop)),
        );
        const title = last.title.replace(last.season, season).replace(last.season.slice(2), season.slice(2));
        const project = await transaction.save(Project, {
            ...{id, customerId, kind, season, technicalPlan, asks, maxPoints, household, guarantees, guarantors},
            ...withPlans({...carried, kind}, plans),
            propertyIds,
            title: title === last.title ? `${title.slice(0, 190)} ${season}` : title,
            agentId: (await transaction.require(Customer, customerId)).ownerId,
            budgetCents: last.budgetCents,
            liability: {kind: last.liability.kind},
            pledges: last.pledges.filter(pledge => pledge.kind !== 'cropPledge'),
            checklist: last.checklist.map(item => ({...item, documentId: null})),
        });
        const milestones = await transaction.find(Milestone, sql`projectId = ${projectId}`);
        await transaction.saveMany(
            Milestone,
            milestones
                .filter(milestone => !isCropEvent(project, milestone))
                .map(milestone => ({
                    ...milestone,
                    id: derivedId(id, milestone.id),
                    projectId: id,
                    dueDate: addMonths(milestone.dueDate, 12),
                    progressPct: 0,
                })),
        );
        return project;
    });
}
