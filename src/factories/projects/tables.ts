import type {Loan} from '../../entities/projectParts';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {areaUnit, massUnit, yieldUnit} from '../../locales/measures';
import type {Capacity} from '../../rules/finance/cashFlow';
import {dueDateOf, type ScheduleRow} from '../../rules/finance/loan';
import {toLatLng, verticesOf} from '../../rules/geo';
import type {Appraisal} from '../../rules/projects/analysis';
import {cropRevenueCents} from '../../rules/projects/budget';
import {fromStored} from '../../rules/units';
import {cropEvents, isCropEvent} from './drafts';
import {type Cell, column, type FigureTable} from './figureTable';
import {cropLabel, hasFirstLayout, type ProjectFile, shownState} from './projectFile';

/** Rounded down, so that a cover just under 1 never reads as 1. */
export const shownCover = (cover: number) => Math.floor(cover * 100 + 1e-9) / 100;

export function cropsTable(file: ProjectFile): FigureTable {
    const {crops} = file.project;
    // Sacks differ in weight from crop to crop, so each row is converted with its own.
    const yieldOf = (crop: (typeof crops)[number]) =>
        fromStored(crop.yieldKgHa, yieldUnit(massUnit(crop.sackKg)).factor);
    return {
        title: t('projects.crops.title'),
        columns: [
            column('common.crop', 'text'),
            column('projects.crops.harvest', 'date'),
            column('projects.crops.area', 'number', areaUnit().label),
            column('projects.crops.yield', 'number', yieldUnit().label),
            column('projects.crops.sack', 'number', 'kg'),
            column('projects.crops.price'),
            column('finance.revenue'),
        ],
        rows: crops.map(crop => [
            cropLabel(file, crop),
            crop.harvestDate,
            fromStored(crop.areaHa, areaUnit().factor),
            yieldOf(crop),
            crop.sackKg,
            crop.priceCents,
            cropRevenueCents(crop),
        ]),
        total: [t('common.total'), null, null, null, null, null, sumOf(crops, cropRevenueCents)],
    };
}

/** With a limit it has the first rows, and still the totals of all. A row with nothing to pay has no number. */
export function scheduleTable(
    terms: Loan,
    rows: ScheduleRow[],
    {limit = rows.length, countsGrace = false} = {},
): FigureTable {
    let count = 0;
    const parts = ['paymentCents', 'interestCents', 'principalCents'] as const;
    return {
        title: t('finance.schedule'),
        columns: [
            column('finance.number', 'number'),
            column('finance.dueDate', 'date'),
            column('finance.payment'),
            column('finance.interest'),
            column('finance.principal'),
            column('finance.balance'),
        ],
        rows: rows
            .slice(0, limit)
            .map(row => [
                countsGrace || row.paymentCents > 0 ? ++count : null,
                dueDateOf(terms, row.number),
                ...parts.map(part => row[part]),
                row.balanceCents,
            ]),
        total: [t('common.total'), null, ...parts.map(part => sumOf(rows, row => row[part])), null],
    };
}

export function cashFlowTable({years}: Capacity): FigureTable {
    const parts = ['revenue', 'costs', 'drawings', 'otherDebts', 'available', 'instalments'] as const;
    return {
        title: t('finance.cashFlow'),
        columns: [
            column('finance.year', 'number'),
            ...parts.map(part => column(`finance.${part}`)),
            column('finance.cover', 'number'),
        ],
        rows: years.map(year => [
            year.year,
            ...parts.map(part => year[`${part}Cents`]),
            year.cover === null ? null : shownCover(year.cover),
        ]),
    };
}

/** The working of the cash flow's revenue and costs. */
export function yearPartsTable(file: ProjectFile): FigureTable {
    const {kind, crops, budgetCents, household, investment} = file.project;
    const rows: Cell[][] = [
        ...(kind === 'cropCosts'
            ? [[t('lender.flow.financedCrops'), sumOf(crops, cropRevenueCents), budgetCents]]
            : crops.map(crop => [cropLabel(file, crop), cropRevenueCents(crop), crop.costsCents])),
        [t('finance.eachYear'), household.otherRevenueCents, household.otherCostsCents],
    ];
    let to = 0;
    for (const {years, gainCents, costCents} of kind === 'investment' ? investment.phases : []) {
        rows.push([t('lender.flow.investment', {from: to + 1, to: (to += years)}), gainCents, costCents]);
    }
    return {
        title: t('lender.flow.yearParts'),
        columns: [column('lender.description', 'text'), column('finance.revenue'), column('finance.costs')],
        rows: rows.filter(([, revenue, costs]) => revenue || costs),
    };
}

export function returnsTable({flowsCents}: Appraisal): FigureTable {
    let running = 0;
    return {
        title: t('finance.returns'),
        columns: [column('finance.year', 'number'), column('finance.netFlow'), column('finance.runningTotal')],
        rows: flowsCents.map((flow, year) => [year, flow, (running += flow)]),
    };
}

/** The plots, and the properties that have none in the project. */
export function areasOf({plots, properties}: ProjectFile) {
    const whole = properties.filter(({id}) => !plots.some(plot => plot.propertyId === id && plot.boundary));
    return [...plots, ...whole].flatMap(({name, boundary, areaHa}) => (boundary ? [{name, boundary, areaHa}] : []));
}

export function coordinatesTable(file: ProjectFile, maxPointsEach = Infinity): FigureTable {
    const corners = areasOf(file).flatMap(({name, boundary}) => {
        const vertices = verticesOf(boundary).map(toLatLng);
        const step = Math.ceil(vertices.length / maxPointsEach) || 1;
        return vertices
            .map(({lat, lng}, index) => [name, index + 1, lat, lng])
            .filter((_, index) => index % step === 0);
    });
    const places = file.properties.flatMap(({name, lat, lng}) => (lat === null ? [] : [[name, null, lat, lng]]));
    return {
        title: t('projectPapers.coordinates'),
        columns: [
            column('projectPapers.place', 'text'),
            column('projectPapers.point', 'number'),
            column('projectPapers.latitude', 'degrees'),
            column('projectPapers.longitude', 'degrees'),
        ],
        rows: [...places, ...corners],
    };
}

export function checklistTable({checklist}: ProjectFile): FigureTable {
    return {
        title: t('projects.documents.title'),
        columns: [
            column('projects.documents.document', 'text'),
            column('common.status', 'text'),
            column('projects.documents.expiresOn', 'date'),
        ],
        rows: checklist.map(row => [
            row.item.name,
            t(`projects.papers.${shownState(row)}`),
            row.paper?.expiresOn ?? null,
        ]),
    };
}

/** Planting and harvest are each crop's own dates, whatever a milestone of that name says. */
export function milestonesTable(file: ProjectFile): FigureTable {
    const {project} = file;
    const milestones = hasFirstLayout(project)
        ? file.milestones
        : [...cropEvents(file), ...file.milestones.filter(milestone => !isCropEvent(project, milestone))].sort((a, b) =>
              a.dueDate.localeCompare(b.dueDate),
          );
    return {
        title: t('projects.milestones.title'),
        columns: [
            column('projects.milestones.milestone', 'text'),
            column('common.date', 'date'),
            column('projects.milestones.progress', 'number', '%'),
        ],
        rows: milestones.map(({title, dueDate, progressPct}) => [title, dueDate, progressPct]),
    };
}

export function sourcesTable({project}: ProjectFile): FigureTable {
    const isFinancing = project.type === 'financing';
    return {
        title: t('finance.sources'),
        columns: [column('finance.sources', 'text'), column('projects.entries.amount')],
        rows: [
            [t('finance.own'), isFinancing ? project.ownCents : project.budgetCents],
            [t('finance.financed'), project.financedCents],
        ],
        total: [t('projects.budget.total'), project.budgetCents],
    };
}
