import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Milestone} from '../../entities/Milestone';
import {Project} from '../../entities/Project';
import {ProjectDocument} from '../../entities/ProjectDocument';
import {ProjectEvent} from '../../entities/ProjectEvent';
import {ProjectTemplate} from '../../entities/ProjectTemplate';
import {Property} from '../../entities/Property';
import {contentFrom, milestonesFrom} from '../../factories/projects/drafts';
import {dateAt} from '../../rules/dates';
import type {Cents} from '../../rules/money';
import {matchChecklist} from '../../rules/projects/checklist';
import {type MoveName, MOVES, movesFor} from '../../rules/projects/stages';
import {forbid, refuse} from '../../rules/refusal';
import {type Season, seasonOf} from '../../rules/seasons';
import {today} from '../session/clock';
import {db, sql, write} from '../database';
import {freezeApplicant} from './applicant';
import {copiesOfPlans} from './plans';

export interface NewProject {
    templateId: string;
    customerId: string;
    title: string;
    season: Season;
    budgetCents?: Cents | null;
    planIds?: string[];
}

export function listTemplates(): Promise<ProjectTemplate[]> {
    return db.find(ProjectTemplate, sql`1 ORDER BY kind, id`);
}

export function propertyChoices(customerId: string): Promise<{value: string; label: string}[]> {
    return db.rows(
        sql`SELECT id AS value, name AS label FROM ${Property} WHERE customerId = ${customerId} ORDER BY name`,
    );
}

export async function newProjectFrom(
    templateId: string,
    customerId = '',
    planId?: string,
): Promise<Required<NewProject>> {
    const {name} = await db.require(ProjectTemplate, templateId);
    const plan = await db.get(HarvestPlan, planId);
    const season = plan?.season ?? seasonOf(today());
    return {
        templateId,
        season,
        customerId: plan?.customerId ?? customerId,
        title: name,
        budgetCents: null,
        planIds: plan ? [plan.id] : [],
    };
}

export function createProject({templateId, planIds = [], budgetCents, ...fields}: NewProject): Promise<Project> {
    return write(async transaction => {
        const template = await transaction.require(ProjectTemplate, templateId);
        const customer =
            (await transaction.get(Customer, fields.customerId)) ?? refuse('errors.required', 'customerId');
        const copies = await copiesOfPlans(transaction, planIds);
        const propertyIds = await transaction.column(sql`SELECT id FROM ${Property} WHERE customerId = ${customer.id}`);
        const project = await transaction.save(Project, {
            ...fields,
            ...contentFrom(
                template,
                copies.filter(copy => propertyIds.includes(copy.crop.propertyId ?? '')),
            ),
            budgetCents: budgetCents ?? 0,
            agentId: customer.ownerId,
            propertyIds: propertyIds.length === 1 ? propertyIds : [],
        });
        await transaction.saveMany(Milestone, milestonesFrom(template, project, dateAt(transaction.now)));
        return project;
    });
}

/** Makes one step and writes it in the history. `version` is the one that the user was looking at. */
export function moveProject(
    {id, version}: Pick<Project, 'id' | 'version'>,
    move: MoveName,
    reason = '',
): Promise<Project> {
    return write(async transaction => {
        const {actor, now} = transaction;
        const project = await transaction.require(Project, id);
        if (project.version !== version) {
            refuse('projects.errors.newerVersion');
        }
        if (!movesFor(project, actor.role).includes(move)) {
            forbid('errors.stepNotAllowed');
        }
        const {to: stage, outcome = null} = MOVES[move];
        const changes: Partial<Project> = {stage, outcome, stageSince: now, stageReason: reason};
        if (move === 'submit') {
            const papers = await transaction.find(ProjectDocument, sql`customerId = ${project.customerId}`);
            Object.assign(changes, await freezeApplicant(transaction, project), {version: version + 1});
            changes.checklist = matchChecklist(project, papers, dateAt(now)).map(({item, paper}) => ({
                ...item,
                documentId: paper?.id ?? null,
            }));
        }
        const moved = await transaction.update(Project, id, changes);
        const {customerId, budgetCents, financedCents} = moved;
        await transaction.save(ProjectEvent, {
            ...{customerId, budgetCents, financedCents, move, reason},
            projectId: id,
            userId: actor.userId,
            at: now,
            version: moved.version,
            content: move === 'submit' ? moved : null,
        });
        return moved;
    });
}
