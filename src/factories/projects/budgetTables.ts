import type {Project} from '../../entities/Project';
import type {BudgetLine, ProjectCrop} from '../../entities/projectParts';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatDate, formatNumber, formatUnitPrice} from '../../locales/format';
import type {CalendarDate} from '../../rules/dates';
import {type BudgetCategory, lineCents, linesByCrop, shownFactors} from '../../rules/projects/budget';
import {monthlyFlowOf, outlaysOf, releasesOf} from '../../rules/projects/outlays';
import {type Cell, column, type FigureTable, formatCell} from './figureTable';
import {cropLabel, orNotGiven, type ProjectFile} from './projectFile';

const INPUTS: BudgetCategory[] = ['seed', 'fertiliser', 'soilAmendment', 'cropProtection'];
export const EQUIPMENT_FIELDS = ['make', 'model', 'supplier', 'code'] as const;

const monthName = (date: CalendarDate | null) => (date ? formatDate(date, 'monthYear') : t('lender.flow.undated'));

export function describePrice(line: BudgetLine): string {
    const {quantity, unitPriceCents} = shownFactors(line);
    const unit = /^\d/.test(line.unit) ? `(${line.unit})` : line.unit;
    return unitPriceCents > 0
        ? `${`${formatCell(quantity, 'quantity')} ${unit}`.trim()} × ${formatUnitPrice(unitPriceCents)}`
        : t('projects.budget.noPrice');
}

/** It follows from the quantity, so that it stays true when that is typed over. */
function describeDose({use, quantity, unit, category}: BudgetLine, {areaHa}: ProjectCrop): string | null {
    if (!use) {
        return INPUTS.includes(category) && unit && unit !== 'ha'
            ? `${formatNumber(quantity / areaHa, 3)} × ${unit}`
            : null;
    }
    const dose = formatNumber((quantity * use.packSize) / areaHa / use.applications, 3);
    return `${use.applications > 1 ? `${use.applications} × ` : ''}${dose} ${t(`products.doseUnits.${use.doseUnit}`)}`;
}

export const pricedGroups = ({crops, lines}: Project) =>
    linesByCrop({crops, lines: lines.filter(line => line.unitPriceCents > 0)});
export type BudgetGroup = ReturnType<typeof pricedGroups>[number];

export const groupTitle = (file: ProjectFile, {crop}: BudgetGroup) =>
    crop ? cropLabel(file, crop) : t('projects.budget.general');

export function budgetTable(file: ProjectFile, group: BudgetGroup): FigureTable {
    const ofCrop = <Item>(item: (crop: ProjectCrop) => Item) => (group.crop ? [item(group.crop)] : []);
    return {
        title: groupTitle(file, group),
        columns: [
            column('projects.budget.description', 'text'),
            column('projects.budget.category', 'text'),
            column('lender.flow.month', 'text'),
            ...ofCrop(() => column('lender.sheet.dose', 'text')),
            column('projects.budget.quantity', 'quantity'),
            column('projects.budget.unit', 'text'),
            column('projects.budget.unitPrice', 'price'),
            column('common.total'),
        ],
        rows: group.lines.map(line => {
            const {quantity, unitPriceCents} = shownFactors(line);
            return [
                line.description,
                t(`projects.categories.${line.category}`),
                [...new Set(outlaysOf(line).map(({date}) => monthName(date)))].join(', '),
                ...ofCrop(crop => describeDose(line, crop)),
                ...[quantity, line.unit, unitPriceCents, lineCents(line)],
            ];
        }),
        total: [t('common.total'), ...ofCrop(() => null), null, null, null, null, null, group.totalCents],
    };
}

export function budgetSummaryTable(file: ProjectFile): FigureTable {
    return {
        title: t('projects.budget.title'),
        columns: [column('projects.budget.description', 'text'), column('common.total')],
        rows: pricedGroups(file.project).map(group => [groupTitle(file, group), group.totalCents]),
    };
}

export function equipmentTable({lines}: Project): FigureTable {
    return {
        title: t('lender.equipment.title'),
        columns: [
            column('projects.budget.description', 'text'),
            ...EQUIPMENT_FIELDS.map(field => column(`lender.equipment.${field}`, 'text')),
        ],
        rows: lines
            .filter(({equipment}) => EQUIPMENT_FIELDS.some(field => equipment?.[field]))
            .map(({description, equipment}) => [
                description,
                ...EQUIPMENT_FIELDS.map(field => orNotGiven(equipment?.[field])),
            ]),
    };
}

const totalsOf = (rows: Cell[][], ...columns: number[]) => columns.map(at => sumOf(rows, row => Number(row[at])));

/** They differ in a draft whose budget has changed since its financing was set. */
const sourcesAddUp = ({ownCents, financedCents, budgetCents}: Project) => ownCents + financedCents === budgetCents;

export function releasesTable({project, simulation}: ProjectFile): FigureTable {
    const rows = (project.loan && simulation && sourcesAddUp(project) ? releasesOf(project, project.loan) : []).map(
        ({month, outlayCents, financedCents}) => [
            monthName(month),
            outlayCents,
            outlayCents - financedCents,
            financedCents,
        ],
    );
    return {
        title: t('lender.flow.releases'),
        columns: [
            column('lender.flow.month', 'text'),
            column('lender.flow.outlays'),
            column('finance.own'),
            column('finance.financed'),
        ],
        rows,
        total: [t('common.total'), ...totalsOf(rows, 1, 2, 3)],
    };
}

export function monthlyFlowTable({project, simulation}: ProjectFile): FigureTable {
    const months =
        project.kind === 'cropCosts' && project.loan && simulation && sourcesAddUp(project)
            ? monthlyFlowOf(project, project.loan, simulation)
            : [];
    const rows = months.map(row => [
        monthName(row.month),
        row.releasedCents,
        row.salesCents,
        row.outlayCents,
        row.repaidCents,
        row.runningCents,
    ]);
    return {
        title: t('lender.flow.monthly'),
        columns: [
            column('lender.flow.month', 'text'),
            ...(['released', 'sales', 'outlays', 'repaid'] as const).map(part => column(`lender.flow.${part}`)),
            column('finance.runningTotal'),
        ],
        rows,
        total: [t('common.total'), ...totalsOf(rows, 1, 2, 3, 4), null],
    };
}
