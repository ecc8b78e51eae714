import type {DraftOf, FieldsOf} from '../../entities/core/entity';
import type {CreditLine} from '../../entities/CreditLine';
import type {Milestone} from '../../entities/Milestone';
import type {Project} from '../../entities/Project';
import {budgetLine, type Loan, loanTerms} from '../../entities/projectParts';
import type {ProjectTemplate} from '../../entities/ProjectTemplate';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import {projectStarters} from '../../locales/projectStarters';
import {addDays, addMonths, type CalendarDate} from '../../rules/dates';
import {mostFinanced} from '../../rules/finance/creditLine';
import {cropRevenueCents} from '../../rules/projects/budget';
import {type PlanCopy, withPlans} from './fromPlans';
import {cropLabel, financedCrops, type Land, type ProjectFile} from './projectFile';

const DAYS_TO_SELL = 60;

export function contentFrom(template: ProjectTemplate, copies: PlanCopy[]) {
    const {kind, technicalPlan, checklist, asks, maxPoints} = template;
    const lines = template.lines.map(line => budgetLine.parse({...line, quantity: 1, unitPriceCents: 0}));
    return {kind, technicalPlan, checklist, asks, maxPoints, ...withPlans({kind, crops: [], lines}, copies)};
}

const CROP_EVENTS = [
    ['planting', 'plantDate'],
    ['harvest', 'harvestDate'],
] as const;

/** The planting and the harvest of each financed crop, shaped like milestones. */
export function cropEvents(file: ProjectFile) {
    return financedCrops(file.project).flatMap(crop =>
        CROP_EVENTS.flatMap(([event, field]) => {
            const title = `${t(`projectStarters.milestones.${event}`)}: ${cropLabel(file, crop)}`;
            const dueDate = crop[field];
            return dueDate ? {title, dueDate, progressPct: null} : [];
        }),
    );
}

/** A milestone that stands for what the crops themselves date. Stored templates have them, in either language. */
export function isCropEvent({kind}: Pick<Project, 'kind'>, {title}: {title: string}): boolean {
    const titles = CROP_EVENTS.flatMap(([event]) => projectStarters.milestones[event]);
    return kind === 'cropCosts' && titles.some(known => fold(known) === fold(title));
}

/** Counted from the first planting in a crop-cost project, else from today. */
export function milestonesFrom(
    template: ProjectTemplate,
    project: Project,
    today: CalendarDate,
): DraftOf<typeof Milestone>[] {
    const plantings = financedCrops(project).flatMap(crop => crop.plantDate ?? []);
    return template.milestones
        .filter(milestone => !isCropEvent(project, milestone))
        .map(({afterDays, ...milestone}) => ({
            ...milestone,
            customerId: project.customerId,
            projectId: project.id,
            dueDate: addDays(plantings.sort()[0] ?? today, afterDays),
        }));
}

/** Each financed crop as a guarantee, worth its expected sales. */
export function cropPledges({project, ...land}: Land & {project: Pick<Project, 'kind' | 'crops'>}): Project['pledges'] {
    return financedCrops(project)
        .map(crop => ({
            kind: 'cropPledge' as const,
            description: cropLabel(land, crop).slice(0, 200),
            reference: '',
            valueCents: cropRevenueCents(crop),
        }))
        .filter(({valueCents}) => valueCents > 0);
}

export function openLines(lines: CreditLine[], project: Pick<Project, 'kind'>, today: CalendarDate): CreditLine[] {
    return lines.filter(line => line.kind === project.kind && line.validTo >= today);
}

/** Terms to start from, inside the line's limits: a crop is repaid once it is sold, an investment year by year. */
export function suggestedTerms(
    project: FieldsOf<typeof Project>,
    line: CreditLine | undefined,
    today: CalendarDate,
): Loan {
    const releaseDate = line && line.validFrom > today ? line.validFrom : today;
    const shared = {creditLineId: line?.id ?? null, yearlyRatePct: line?.yearlyRatePct ?? 10, releaseDate};
    const maxMonths = line?.maxTermMonths ?? (project.kind === 'cropCosts' ? 12 : 84);
    if (project.kind === 'cropCosts') {
        const lastHarvest = [releaseDate, ...project.crops.flatMap(crop => crop.harvestDate ?? [])].sort().reverse()[0];
        const [dueDate] = [addDays(lastHarvest, DAYS_TO_SELL), addMonths(releaseDate, maxMonths)].sort();
        return loanTerms.parse({...shared, system: 'single', dueDate});
    }
    const frequency = maxMonths < 12 ? 'monthly' : 'yearly';
    return loanTerms.parse({
        ...shared,
        system: 'sac',
        frequency,
        termMonths: maxMonths - (maxMonths < 12 ? 0 : maxMonths % 12),
    });
}

export function suggestedFinancing(project: FieldsOf<typeof Project>, lines: CreditLine[], today: CalendarDate) {
    const [line] = openLines(lines, project, today);
    const financedCents = line ? mostFinanced(line, project.budgetCents) : project.budgetCents;
    return {financedCents, ownCents: project.budgetCents - financedCents, loan: suggestedTerms(project, line, today)};
}
