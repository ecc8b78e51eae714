import {t} from '../../locales';
import {formatDate, formatMoney, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {verticesOf} from '../../rules/geo';
import type {Block, PdfContent} from '../pdf';
import {appraisalFacts, capacityFacts, loanFacts, sourceFacts, standingOf, uncostedWarning, verdictOf} from './facts';
import {type ProjectFile, userIn} from './projectFile';
import {
    areasOf,
    budgetTables,
    cashFlowTable,
    checklistTable,
    coordinatesTable,
    cropsTable,
    type FigureTable,
    formatCell,
    isFigure,
    milestonesTable,
    returnsTable,
    scheduleTable,
} from './tables';

export type Photos = {bytes: Uint8Array | null; caption?: string}[];
type Blocks = PdfContent['blocks'];

/** A walked boundary has thousands of points. The sheet and the KML hold them all. */
const MAX_PRINTED_POINTS = 60;

export function tableBlock({columns, rows, total}: FigureTable): Block | null {
    const printed = (row: FigureTable['rows'][number]) => row.map((cell, at) => formatCell(cell, columns[at].kind));
    return rows.length === 0
        ? null
        : {
              kind: 'table',
              columns: columns.map(({title, kind}) => ({title, align: isFigure(kind) ? 'right' : undefined})),
              rows: rows.map(printed),
              total: total && printed(total),
          };
}

const titled = (table: FigureTable): Blocks =>
    table.rows.length > 0 ? [{kind: 'heading', level: 2, text: table.title}, tableBlock(table)] : [];
const note = (text: string): Block => ({kind: 'text', style: 'small', text});

/** Numbers the sections that have something in them. */
export function sections(...parts: [title: string, blocks: Blocks][]): Blocks {
    return parts
        .filter(([, blocks]) => blocks.some(Boolean))
        .flatMap(([title, blocks], index): Blocks => [{kind: 'heading', text: `${index + 1}. ${title}`}, ...blocks]);
}

export function signatures(file: ProjectFile, adviserId: string, statement?: string): Block {
    const adviser = userIn(file, adviserId);
    return {
        kind: 'signatures',
        statement,
        signers: [
            {name: file.customer.name, detail: joinDetails(t('projectPapers.applicant'), file.customer.taxId)},
            {name: adviser?.name ?? '', detail: joinDetails(t('projects.adviser'), adviser?.registration)},
        ],
    };
}

export function landMap(file: ProjectFile): Block | false {
    const areas = areasOf(file);
    const outlines = file.properties.flatMap(({boundary}) => (boundary ? [{boundary, style: 'outline' as const}] : []));
    const points = file.properties.flatMap(({name, lat, lng}) =>
        areas.length === 0 && lat !== null && lng !== null ? [{lat, lng, label: name}] : [],
    );
    const shapes = [...outlines, ...areas.map(({boundary, name}) => ({boundary, label: name}))];
    return shapes.length + points.length > 0 && {kind: 'map', shapes, points};
}

function land(file: ProjectFile): Blocks {
    const isThinned = areasOf(file).some(({boundary}) => verticesOf(boundary).length > MAX_PRINTED_POINTS);
    return [
        ...file.properties.flatMap(
            (property): Blocks => [
                {kind: 'heading', level: 2, text: property.name},
                {
                    kind: 'facts',
                    facts: [
                        [t('projectPapers.municipality'), property.municipality],
                        [t('projects.crops.area'), property.areaHa !== null && formatArea(property.areaHa)],
                        [t('projectPapers.landRegistry'), property.landRegistry || t('projectPapers.notGiven')],
                        [t('projectPapers.ruralRegistry'), property.ruralRegistry || t('projectPapers.notGiven')],
                    ],
                    columns: 2,
                },
                {
                    kind: 'facts',
                    columns: 1,
                    facts: [
                        [
                            t('projectPapers.plots'),
                            file.plots
                                .filter(plot => plot.propertyId === property.id)
                                .map(
                                    plot =>
                                        `${plot.name} (${formatArea(plot.areaHa)}, ${t(
                                            `projectPapers.tenures.${plot.tenure}`,
                                        )})`,
                                )
                                .join('; '),
                        ],
                    ],
                },
            ],
        ),
        landMap(file),
        ...titled(coordinatesTable(file, MAX_PRINTED_POINTS)),
        isThinned && note(t('projectPapers.thinned', {limit: MAX_PRINTED_POINTS})),
    ];
}

function financing({project, simulation, creditLines}: ProjectFile): Blocks {
    const line = creditLines.find(({id}) => id === project.loan?.creditLineId);
    return project.loan && simulation
        ? [
              {kind: 'notice', text: t('finance.simulationNote')},
              {
                  kind: 'facts',
                  columns: 3,
                  facts: [
                      [t('finance.creditLine'), line && joinDetails(line.name, line.isExample && t('finance.example'))],
                      ...loanFacts(project.loan, simulation),
                  ],
              },
              ...titled(scheduleTable(project.loan, simulation.rows)),
          ]
        : [];
}

function repayment({project, capacity}: ProjectFile): Blocks {
    if (!capacity) {
        return [];
    }
    const uncosted = uncostedWarning(project);
    const bars = capacity.years.flatMap(year =>
        (['available', 'instalments'] as const).map(part => ({
            label: `${t('finance.year')} ${year.year}: ${t(`finance.${part}`)}`,
            value: year[`${part}Cents`],
            text: formatMoney(year[`${part}Cents`], 0),
        })),
    );
    return [
        {kind: 'text', style: 'strong', text: t(`finance.verdicts.${verdictOf(capacity)}`)},
        uncosted && {kind: 'notice', text: uncosted},
        {kind: 'facts', columns: 3, facts: capacityFacts(capacity, project.household)},
        tableBlock(cashFlowTable(capacity)),
        note(t(project.kind === 'cropCosts' ? 'finance.cropCostsNote' : 'finance.investmentNote')),
        {kind: 'bars', bars},
    ];
}

export function dossierContent(file: ProjectFile, photos: Photos): PdfContent {
    const {project, customer, appraisal} = file;
    const adviser = userIn(file, project.agentId);
    const isDraft = project.stage === 'idea';
    const hasBudget = project.budgetCents > 0;
    return {
        organization: file.organization,
        title: project.title,
        subtitle: customer.name,
        footer: joinDetails(
            isDraft ? t('projectPapers.draft') : t('projects.version', {version: project.version}),
            formatDate(file.today),
            customer.name,
        ),
        blocks: [
            isDraft && {kind: 'notice', text: t('projectPapers.draftNote')},
            ...sections(
                [
                    t('projectPapers.applicant'),
                    [
                        {
                            kind: 'facts',
                            columns: 3,
                            facts: [
                                [t('common.name'), customer.name],
                                [t('projectPapers.taxId'), customer.taxId || t('projectPapers.notGiven')],
                                [t('projectPapers.phone'), customer.phone],
                                [t('projects.kind'), t(`projects.kinds.${project.kind}`)],
                                [t('common.season'), project.season],
                                [t('projects.stage'), standingOf(project)],
                                [t('projects.budget.title'), formatMoney(project.budgetCents)],
                                [
                                    t('finance.financed'),
                                    project.financedCents > 0 && formatMoney(project.financedCents),
                                ],
                                [t('projects.adviser'), joinDetails(adviser?.name, adviser?.registration)],
                            ],
                        },
                    ],
                ],
                [t('projectPapers.land'), land(file)],
                [
                    t('projects.technicalPlan'),
                    [
                        project.technicalPlan && {kind: 'text', text: project.technicalPlan},
                        ...titled(cropsTable(file)),
                        ...titled(milestonesTable(file)),
                    ],
                ],
                [
                    t('projects.budget.title'),
                    [
                        ...budgetTables(file).flatMap(titled),
                        hasBudget && {
                            kind: 'text',
                            style: 'strong',
                            text: `${t('projects.budget.total')}: ${formatMoney(project.budgetCents)}`,
                        },
                    ],
                ],
                [
                    t('finance.sources'),
                    [
                        project.type === 'financing' &&
                            hasBudget && {kind: 'facts', columns: 3, facts: sourceFacts(project)},
                    ],
                ],
                [t('finance.title'), financing(file)],
                [t('finance.cashFlow'), repayment(file)],
                [
                    t('finance.returns'),
                    appraisal
                        ? [
                              {
                                  kind: 'facts',
                                  columns: 3,
                                  facts: appraisalFacts(appraisal, project.investment.discountRatePct),
                              },
                              tableBlock(returnsTable(appraisal)),
                          ]
                        : [],
                ],
                [t('projects.guarantees'), [project.guarantees && {kind: 'text', text: project.guarantees}]],
                [t('projects.documents.title'), [tableBlock(checklistTable(file))]],
                [t('projectPapers.photos'), [photos.length > 0 && {kind: 'photos', photos}]],
                [t('projectPapers.signatures'), [signatures(file, project.agentId, t('projectPapers.declaration'))]],
            ),
        ],
    };
}
