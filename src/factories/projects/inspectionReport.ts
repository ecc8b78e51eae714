import type {Inspection} from '../../entities/Inspection';
import type {Visit} from '../../entities/Visit';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatDate, formatMoney, formatPercent, joinDetails} from '../../locales/format';
import {formatArea, formatYield} from '../../locales/measures';
import {totalOf} from '../../rules/finance/account';
import {spentByCategory} from '../../rules/projects/budget';
import {reportDueDate} from '../../rules/projects/checklist';
import type {PdfContent} from '../pdf';
import {type Photos, sections, signersOf} from './dossier';
import {column, tableBlock} from './figureTable';
import {landMap} from './landPages';
import {cropLabel, type ProjectFile} from './projectFile';

export function inspectionContent(file: ProjectFile, inspection: Inspection, visit: Visit, photos: Photos): PdfContent {
    const {project, customer, contract} = file;
    // The report tells how things stood on its day, whenever it is printed.
    const entries = file.entries.filter(entry => entry.date <= inspection.date);
    const spending = spentByCategory(
        project.lines,
        entries.filter(entry => entry.kind === 'spending'),
    );
    const findings = project.crops.flatMap(crop =>
        inspection.findings.filter(found => found.cropKey === crop.key).map(found => ({crop, ...found})),
    );
    const place = visit.checkIn?.position;
    const figures = (['plannedArea', 'foundArea', 'difference', 'plannedYield', 'revisedYield'] as const).map(key => ({
        title: t(`projects.inspections.${key}`),
        align: 'right' as const,
    }));

    return {
        organization: file.organization,
        title: t('projects.inspections.report'),
        subtitle: project.title,
        footer: joinDetails(formatDate(visit.date), customer.name),
        blocks: sections(
            [
                t('projects.project'),
                [
                    {
                        kind: 'facts',

                        facts: [
                            [t('projectPapers.applicant'), joinDetails(customer.name, customer.taxId)],
                            [t('common.property'), file.properties.map(property => property.name).join(', ')],
                            [t('projects.contract.title'), joinDetails(contract?.lender, contract?.number)],
                            [t('projects.inspections.visitDate'), formatDate(visit.date)],
                            [t('projects.inspections.reportDate'), formatDate(inspection.date)],
                            [t('projects.inspections.reportDue'), formatDate(reportDueDate(visit.date))],
                            [
                                t('projectPapers.position'),
                                place &&
                                    joinDetails(
                                        `${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`,
                                        place.manual && t('projectPapers.typedIn'),
                                    ),
                            ],
                        ],
                    },
                ],
            ],
            [
                t('projects.inspections.findings'),
                [
                    findings.length > 0 && {
                        kind: 'table',
                        columns: [{title: t('common.crop')}, {title: t('projects.inspections.cropStage')}, ...figures],
                        rows: findings.map(({crop, stage, foundHa, revisedYieldKgHa}) => [
                            cropLabel(file, crop),
                            stage,
                            formatArea(crop.areaHa),
                            formatArea(foundHa),
                            formatPercent(Math.round((foundHa / crop.areaHa - 1) * 1000) / 1000, 1),
                            formatYield(crop.yieldKgHa, crop.sackKg),
                            formatYield(revisedYieldKgHa, crop.sackKg),
                        ]),
                    },
                    inspection.progressPct !== null && {
                        kind: 'facts',
                        facts: [[t('projects.inspections.workDone'), formatPercent(inspection.progressPct / 100)]],
                    },
                    inspection.remarks && {kind: 'text', text: inspection.remarks},
                    landMap(file),
                ],
            ],
            [
                t('projects.inspections.useOfFunds'),
                [
                    {kind: 'text', style: 'strong', text: t(`projects.inspections.uses.${inspection.useOfFunds}`)},
                    {
                        kind: 'facts',

                        facts: [
                            [t('projects.contract.amount'), contract && formatMoney(contract.amountCents)],
                            [
                                t('projects.entries.disbursed'),
                                contract && formatMoney(totalOf(entries, 'disbursement')),
                            ],
                            [t('projects.entries.spent'), formatMoney(sumOf(spending, row => row.spentCents))],
                        ],
                    },
                    tableBlock({
                        title: '',
                        columns: [
                            column('projects.budget.category', 'text'),
                            column('projects.budget.title'),
                            column('projects.entries.spent'),
                        ],
                        rows: spending.map(row => [
                            t(`projects.categories.${row.category}`),
                            row.budgetCents,
                            row.spentCents,
                        ]),
                    }),
                ],
            ],
            [t('projects.inspections.advice'), [inspection.advice && {kind: 'text', text: inspection.advice}]],
            [t('projectPapers.photos'), [photos.length > 0 && {kind: 'photos', photos}]],
            [t('projectPapers.signatures'), [{kind: 'signatures', signers: signersOf(file, inspection.agentId)}]],
        ),
    };
}
