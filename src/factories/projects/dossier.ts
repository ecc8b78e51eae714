import {t} from '../../locales';
import {formatDate, formatMoney, joinDetails} from '../../locales/format';
import type {Block, PdfContent} from '../pdf';
import {
    budgetSummaryTable,
    budgetTable,
    equipmentTable,
    monthlyFlowTable,
    pricedGroups,
    releasesTable,
} from './budgetTables';
import {cropFacts} from './cropSheet';
import {
    appraisalFacts,
    capacityFacts,
    lineName,
    loanFacts,
    sourceFacts,
    standingOf,
    uncostedWarning,
    verdictOf,
} from './facts';
import {type Blocks, note, subheading, tableBlock, titled} from './figureTable';
import {budgetByDate, landOnOneMap} from './firstLayout';
import {describePlots, landPages} from './landPages';
import {
    borrowerFacts,
    conditionsTable,
    describeLiability,
    formatGuaranteeCover,
    guaranteeTables,
    wealthTables,
} from './parties';
import {cropLabel, hasFirstLayout, orNotGiven, type ProjectFile, userIn} from './projectFile';
import {
    cashFlowTable,
    checklistTable,
    cropsTable,
    milestonesTable,
    returnsTable,
    scheduleTable,
    yearPartsTable,
} from './tables';

export type Photos = {bytes: Uint8Array | null; caption?: string}[];
type Signer = {name: string; detail: string};

const CROP_FACTS_HEIGHT = 260;

/** Numbers the sections that have something in them. */
export function sections(...parts: [title: string, blocks: Blocks][]): Blocks {
    return parts
        .filter(([, blocks]) => blocks.some(Boolean))
        .flatMap(([title, blocks], index): Blocks => [{kind: 'heading', text: `${index + 1}. ${title}`}, ...blocks]);
}

export function signersOf(file: ProjectFile, adviserId: string): Signer[] {
    const {customer, project} = file;
    const adviser = userIn(file, adviserId);
    const liability = adviserId === project.agentId && describeLiability(project);
    return [
        {name: customer.name, detail: joinDetails(t('projectPapers.applicant'), customer.taxId)},
        {name: adviser?.name ?? '', detail: joinDetails(t('projects.adviser'), adviser?.registration, liability)},
    ];
}

const printsBorrower = ({project}: ProjectFile) => project.type === 'financing' && !hasFirstLayout(project);

function signatures(file: ProjectFile): Block {
    const {project, borrower} = file;
    const spouse = {name: borrower.spouseName, detail: joinDetails(t('lender.borrower.spouse'), borrower.spouseTaxId)};
    return {
        kind: 'signatures',
        statement: t('projectPapers.declaration'),
        signers: [
            ...signersOf(file, project.agentId),
            ...(printsBorrower(file) && spouse.name ? [spouse] : []),
            ...project.guarantors.map(({name, taxId}) => ({
                name,
                detail: joinDetails(t('lender.guarantees.guarantor'), taxId),
            })),
        ],
    };
}

function applicant(file: ProjectFile): Blocks {
    const {project, customer, borrower} = file;
    const adviser = userIn(file, project.agentId);
    const details: Blocks = [
        {kind: 'facts', facts: borrowerFacts(borrower, customer.address)},
        ...wealthTables(borrower).flatMap(table => titled(table)),
    ];
    return [
        {
            kind: 'facts',
            facts: [
                [t('common.name'), customer.name],
                [t('projectPapers.taxId'), orNotGiven(customer.taxId)],
                [t('projectPapers.phone'), customer.phone],
                [t('projects.kind'), t(`projects.kinds.${project.kind}`)],
                [t('common.season'), project.season],
                [t('projects.stage'), standingOf(project)],
                [t('projects.budget.title'), formatMoney(project.budgetCents)],
                [t('finance.financed'), project.financedCents > 0 && formatMoney(project.financedCents)],
                [t('projects.adviser'), joinDetails(adviser?.name, adviser?.registration, describeLiability(project))],
            ],
        },
        ...(printsBorrower(file) ? details : []),
    ];
}

const hasCropSheets = ({project}: ProjectFile) => project.kind === 'cropCosts' && !hasFirstLayout(project);

function cropSheets(file: ProjectFile): Blocks {
    const groups = pricedGroups(file.project);
    return (hasCropSheets(file) ? file.project.crops : []).flatMap((crop): Blocks => {
        const group = groups.find(found => found.crop === crop);
        const property = file.properties.find(({id}) => id === crop.propertyId);
        const plots = describePlots(file.plots.filter(({id}) => crop.plotIds.includes(id)));
        return [
            subheading(cropLabel(file, crop), CROP_FACTS_HEIGHT),
            {kind: 'facts', columns: 1, facts: [[t('projectPapers.place'), joinDetails(property?.name, plots)]]},
            {kind: 'facts', facts: cropFacts(crop, file.cropSheets)},
            group && tableBlock(budgetTable(file, group)),
        ];
    });
}

function budget(file: ProjectFile): Blocks {
    const {project} = file;
    const groups = pricedGroups(project);
    const unprinted = groups.filter(group => !group.crop || !hasCropSheets(file));
    const tables = () => [
        ...unprinted.flatMap(group => titled(budgetTable(file, group))),
        ...titled(equipmentTable(project)),
        unprinted.length < groups.length && tableBlock(budgetSummaryTable(file)),
    ];
    const total = `${t('projects.budget.total')}: ${formatMoney(project.budgetCents)}`;
    return [
        ...(hasFirstLayout(project) ? budgetByDate(file) : tables()),
        project.budgetCents > 0 && {kind: 'text', style: 'strong', text: total},
    ];
}

function sources(file: ProjectFile): Blocks {
    const {project} = file;
    const releases = hasFirstLayout(project) ? [] : titled(releasesTable(file), t('lender.flow.releasesNote'));
    return project.type === 'financing' && project.budgetCents > 0
        ? [{kind: 'facts', facts: sourceFacts(project)}, ...releases]
        : [];
}

function financing({project, simulation, creditLines, conditions, submittedConditions}: ProjectFile): Blocks {
    const line = creditLines.find(({id}) => id === project.loan?.creditLineId);
    return project.loan && simulation
        ? [
              {kind: 'notice', text: t('finance.simulationNote')},
              {
                  kind: 'facts',
                  facts: [[t('finance.creditLine'), line && lineName(line)], ...loanFacts(project.loan, simulation)],
              },
              ...titled(conditionsTable(submittedConditions ?? conditions)),
              ...titled(scheduleTable(project.loan, simulation.rows, {countsGrace: hasFirstLayout(project)})),
          ]
        : [];
}

function repayment(file: ProjectFile): Blocks {
    const {project, capacity} = file;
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
        {kind: 'facts', facts: capacityFacts(capacity, project.household)},
        tableBlock(cashFlowTable(capacity)),
        note(t(project.kind === 'cropCosts' ? 'finance.cropCostsNote' : 'finance.investmentNote')),
        {kind: 'bars', bars},
        ...(hasFirstLayout(project) ? [] : titled(yearPartsTable(file))),
        ...(hasCropSheets(file) ? titled(monthlyFlowTable(file), t('lender.flow.monthlyNote')) : []),
    ];
}

function returns({project, appraisal}: ProjectFile): Blocks {
    const {discountRatePct, residualCents} = project.investment;
    const residual = !hasFirstLayout(project) && residualCents > 0 && formatMoney(residualCents);
    return appraisal
        ? [
              {
                  kind: 'facts',
                  facts: [...appraisalFacts(appraisal, discountRatePct), [t('finance.residual'), residual]],
              },
              tableBlock(returnsTable(appraisal)),
          ]
        : [];
}

function guarantees({project}: ProjectFile): Blocks {
    const cover = `${t('lender.guarantees.cover')}: ${formatGuaranteeCover(project)}`;
    return [
        project.guarantees && {kind: 'text', text: project.guarantees},
        project.pledges.length > 0 && {kind: 'text', style: 'strong', text: cover},
        ...guaranteeTables(project).flatMap(table => titled(table)),
    ];
}

export function dossierContent(file: ProjectFile, photos: Photos): PdfContent {
    const {project, customer} = file;
    const isDraft = project.stage === 'idea';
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
                [t('projectPapers.applicant'), applicant(file)],
                [t('projectPapers.land'), hasFirstLayout(project) ? landOnOneMap(file) : landPages(file)],
                [
                    t('projects.technicalPlan'),
                    [
                        project.technicalPlan && {kind: 'text', text: project.technicalPlan},
                        ...titled(cropsTable(file)),
                        ...titled(milestonesTable(file)),
                    ],
                ],
                [t('lender.sheet.title'), cropSheets(file)],
                [t('projects.budget.title'), budget(file)],
                [t('finance.sources'), sources(file)],
                [t('finance.title'), financing(file)],
                [t('finance.cashFlow'), repayment(file)],
                [t('finance.returns'), returns(file)],
                [t('projects.guarantees'), guarantees(file)],
                [t('projects.documents.title'), [tableBlock(checklistTable(file))]],
                [t('projectPapers.photos'), [photos.length > 0 && {kind: 'photos', photos}]],
                [t('projectPapers.signatures'), [signatures(file)]],
            ),
        ],
    };
}
