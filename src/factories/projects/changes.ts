import type {ProjectContent} from '../../entities/Project';
import {t} from '../../locales';
import {formatDate, formatMoney, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {analyse} from '../../rules/projects/analysis';
import {describePrice, EQUIPMENT_FIELDS} from './budgetTables';
import {cropFacts} from './cropSheet';
import {appraisalFacts, capacityFacts, loanFacts} from './facts';
import {type FigureTable, formatCell} from './figureTable';
import {borrowerFacts, describeLiability, guaranteeTables, wealthTables} from './parties';
import type {Land, ProjectFile} from './projectFile';

export interface ContentChange {
    label: string;
    /** Empty for what was added or removed. Equal for a paper or a boundary that was replaced by one that reads alike. */
    was: string;
    is: string;
}

export type Version = {content: ProjectContent} & Partial<Land & Pick<ProjectFile, 'creditLines' | 'users'>>;
type Entry = [label: string, text: string, unseen?: unknown];

const under = (heading: string, entries: Entry[]) =>
    entries.map(([label, ...rest]): Entry => [`${heading}: ${label}`, ...rest]);

const rowsOf = ({title, rows, columns}: FigureTable) =>
    under(
        title,
        rows.map(([name, ...cells]) => [
            String(name),
            joinDetails(...cells.map((cell, at) => formatCell(cell, columns[at + 1].kind))) || String(name),
        ]),
    );

function budgetEntries({crops, lines, dossier}: ProjectContent): Entry[] {
    return [
        ...crops.flatMap(crop =>
            under(crop.name, [
                ...cropFacts(crop, dossier?.cropSheets ?? []),
                [t('projects.crops.price'), formatMoney(crop.priceCents)],
            ]),
        ),
        ...lines.map(
            (line): Entry => [
                joinDetails(crops.find(({key}) => key === line.cropKey)?.name, line.description),
                joinDetails(
                    describePrice(line),
                    line.date && formatDate(line.date),
                    ...EQUIPMENT_FIELDS.map(field => line.equipment?.[field]),
                ),
            ],
        ),
    ];
}

function moneyEntries({content, creditLines}: Version): Entry[] {
    const {loan, household, investment} = content;
    const {simulation, capacity, appraisal} = analyse(content);
    return [
        [t('finance.creditLine'), creditLines?.find(({id}) => id === loan?.creditLineId)?.name ?? ''],
        ...(loan && simulation ? loanFacts(loan, simulation) : []),
        ...(['otherRevenue', 'otherCosts', 'drawings', 'otherDebts'] as const).map(
            (part): Entry => [t(`finance.${part}`), formatMoney(household[`${part}Cents`])],
        ),
        ...(capacity ? capacityFacts(capacity, household) : []),
        ...(appraisal ? appraisalFacts(appraisal, investment.discountRatePct) : []),
    ];
}

function landEntries({properties = [], plots = []}: Version): Entry[] {
    return [
        ...properties.map(
            ({name, areaHa, landRegistry, ruralRegistry, boundary}): Entry => [
                name,
                joinDetails(areaHa !== null && formatArea(areaHa), landRegistry, ruralRegistry) || name,
                boundary,
            ],
        ),
        ...plots.map(
            ({name, areaHa, tenure, boundary}): Entry => [
                name,
                joinDetails(formatArea(areaHa), t(`projectPapers.tenures.${tenure}`)),
                boundary,
            ],
        ),
    ];
}

/** All that a version says, by label. Lines that share a label are numbered. */
function outlineOf(version: Version): Map<string, Entry> {
    const {content} = version;
    const {applicant, dossier} = content;
    const entries: Entry[] = [
        [t('projects.projectTitle'), content.title],
        [t('common.season'), content.season],
        [t('projects.budget.total'), formatMoney(content.budgetCents)],
        [t('finance.financed'), formatMoney(content.financedCents)],
        ...budgetEntries(content),
        ...moneyEntries(version),
        [t('projectPapers.applicant'), joinDetails(applicant?.name, applicant?.taxId)],
        ...(dossier
            ? [...borrowerFacts(dossier.borrower, dossier.address), ...wealthTables(dossier.borrower).flatMap(rowsOf)]
            : []),
        ...guaranteeTables(content).flatMap(rowsOf),
        [t('projects.guarantees'), content.guarantees],
        [t('projects.technicalPlan'), content.technicalPlan],
        [
            t('projects.adviser'),
            joinDetails(version.users?.find(({id}) => id === content.agentId)?.name, describeLiability(content)),
        ],
        ...landEntries(version),
        ...content.checklist.map(
            ({name, documentId}): Entry => [name, documentId ? t('projects.documents.document') : '', documentId],
        ),
    ];
    const outline = new Map<string, Entry>();
    const counts = new Map<string, number>();
    for (const entry of entries.filter(([, text]) => text)) {
        const count = (counts.get(entry[0]) ?? 0) + 1;
        counts.set(entry[0], count);
        outline.set(count > 1 ? `${entry[0]} (${count})` : entry[0], entry);
    }
    return outline;
}

export function changesBetween(earlier: Version, later: Version): ContentChange[] {
    const [before, after] = [outlineOf(earlier), outlineOf(later)];
    return [...new Set([...after.keys(), ...before.keys()])]
        .filter(label => JSON.stringify(before.get(label)) !== JSON.stringify(after.get(label)))
        .map(label => ({label, was: before.get(label)?.[1] ?? '', is: after.get(label)?.[1] ?? ''}));
}
