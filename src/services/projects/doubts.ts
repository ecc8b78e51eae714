import {Borrower} from '../../entities/Borrower';
import {CreditLine} from '../../entities/CreditLine';
import {CreditProposal} from '../../entities/CreditProposal';
import {Crop} from '../../entities/Crop';
import {Inspection} from '../../entities/Inspection';
import {Milestone} from '../../entities/Milestone';
import {Plot} from '../../entities/Plot';
import {Project} from '../../entities/Project';
import {contractIdOf, ProjectContract} from '../../entities/ProjectContract';
import {ProjectDocument} from '../../entities/ProjectDocument';
import {ProjectEntry} from '../../entities/ProjectEntry';
import type {ProjectCrop} from '../../entities/projectParts';
import {ProjectTemplate} from '../../entities/ProjectTemplate';
import {Property} from '../../entities/Property';
import {sumOf} from '../../lib/lists';
import {fold} from '../../lib/text';
import {formatMoney, formatNumber} from '../../locales/format';
import {formatArea, formatYield} from '../../locales/measures';
import {addMonths, type CalendarDate, dateAt} from '../../rules/dates';
import {totalOf} from '../../rules/finance/account';
import {seasonSpan} from '../../rules/harvest/plan';
import {cropRevenueCents, lineCents} from '../../rules/projects/budget';
import type {Problem} from '../../rules/refusal';
import {type Reader, sql} from '../database';
import {defineDoubt, oddDate, oddFigure} from '../doubts/doubt';
import {oddChanges} from '../doubts/oddChanges';
import {twinDoubt} from '../doubts/twinDoubt';
import {loanAccount} from './loanAccounts';
import {copiesOfPlans} from './plans';

const HIGHEST_USUAL_RATE_PCT = 40;
const HIGHEST_USUAL_INSURANCE_PCT = 20;
const MOST_USUAL_MODULES = 1000;
const HOUSEHOLD_FIGURES = ['otherRevenueCents', 'otherCostsCents', 'drawingsCents', 'otherDebtsCents'] as const;

const percent = (rate: number) => `${formatNumber(rate)}%`;

const above = (path: string, typed: number, limit: number, show: (figure: number) => string): Problem | false =>
    limit > 0 &&
    typed > limit && {path, key: 'projects.doubts.above', params: {typed: show(typed), limit: show(limit)}};

const oddRate = (path: string, rate = 0) => above(path, rate, HIGHEST_USUAL_RATE_PCT, percent);

/** From half a year before the project or its season began, to some years after the later of them. */
function lifeOf({createdAt, season}: Project, years: number): {from: CalendarDate; to: CalendarDate} {
    const [first, last] = [dateAt(createdAt), seasonSpan(season).startDate].sort();
    return {from: addMonths(first, -6), to: addMonths(last, 12 * years)};
}

async function cropDoubts(project: Project, crop: ProjectCrop, reader: Reader) {
    const landHa = await reader.total(sql`
        SELECT total(coalesce(areaHa, (SELECT total(areaHa) FROM ${Plot} WHERE propertyId = p.id)))
        FROM ${Property} p WHERE customerId = ${project.customerId} AND id = coalesce(${crop.propertyId}, id)`);
    const [planned] = await copiesOfPlans(reader, [crop.key]);
    const listed = (await reader.find(Crop)).find(({name}) => fold(crop.name).startsWith(fold(name)));
    const [usualYield, usualPrice] = planned
        ? [planned.crop.yieldKgHa, planned.crop.priceCents]
        : [listed?.usualYieldKgHa, listed?.priceCents];
    return [
        landHa > 0 &&
            crop.areaHa > landHa + 0.01 && {
                path: 'areaHa',
                key: 'projects.doubts.beyondLand' as const,
                params: {typed: formatArea(crop.areaHa), land: formatArea(landHa)},
            },
        oddFigure('yieldKgHa', crop.yieldKgHa, usualYield, kgHa => formatYield(kgHa, crop.sackKg)),
        oddFigure('priceCents', crop.priceCents, usualPrice, formatMoney),
        oddDate('plantDate', crop.plantDate, lifeOf(project, 2)),
        oddDate('harvestDate', crop.harvestDate, {
            ...lifeOf(project, 3),
            ...(crop.plantDate && {from: crop.plantDate}),
        }),
    ];
}

async function lineDoubts(project: Project, reader: Reader) {
    const typedOver = project.lines.filter(line => line.typed);
    const copied = (
        await copiesOfPlans(
            reader,
            typedOver.flatMap(line => line.cropKey ?? []),
        )
    ).flatMap(copy => copy.lines);
    const revenueCents = project.kind === 'cropCosts' ? sumOf(project.crops, cropRevenueCents) : 0;
    return project.lines
        .filter(line => !line.fromPlan || line.typed)
        .flatMap(line => {
            const planned = copied.find(
                ({cropKey, description}) => cropKey === line.cropKey && description === line.typed?.of,
            );
            const beyondRevenue = revenueCents > 0 && lineCents(line) > revenueCents;
            return [
                oddFigure('unitPriceCents', lineCents(line), planned && lineCents(planned), formatMoney),
                beyondRevenue && {
                    path: 'unitPriceCents',
                    key: 'projects.doubts.beyondRevenue' as const,
                    params: {name: line.description, costCents: lineCents(line)},
                },
                oddDate('date', line.date, lifeOf(project, 3)),
            ];
        });
}

/** What a plan filled in was questioned on the plan. Paths are those of the sheet that edits a crop or a line. */
export const projectDoubts = defineDoubt(Project, async (project, reader) => {
    const typedCrops = project.crops.filter(crop => !crop.planMarks || crop.typed?.length);
    const {loan, pledges, crops} = project;
    return [
        ...(await Promise.all(typedCrops.map(crop => cropDoubts(project, crop, reader)))).flat(),
        ...(await lineDoubts(project, reader)),
        !loan?.creditLineId && oddRate('loan.yearlyRatePct', loan?.yearlyRatePct),
        above('loan.insurancePct', loan?.insurancePct ?? 0, HIGHEST_USUAL_INSURANCE_PCT, percent),
        oddDate('loan.releaseDate', loan?.releaseDate ?? null, lifeOf(project, 2)),
        ...pledges.map(
            ({kind, valueCents}, at) =>
                kind === 'cropPledge' &&
                above(`pledges.${at}.valueCents`, valueCents, 3 * sumOf(crops, cropRevenueCents), formatMoney),
        ),
    ];
});

/** A first figure has none before it, so it is held against the year's revenue. */
export const householdDoubts = defineDoubt(Project, ({household, crops}, _reader, _today, before) => {
    const {drawingsCents, otherRevenueCents} = household;
    const revenueCents = sumOf(crops, cropRevenueCents) + otherRevenueCents;
    return [
        ...oddChanges(HOUSEHOLD_FIGURES, household, before?.household, {path: 'household.', show: formatMoney}),
        before?.household.drawingsCents === 0 &&
            above('household.drawingsCents', drawingsCents, Math.round(revenueCents / 2), formatMoney),
    ];
});

export const proposalDoubts = defineDoubt(CreditProposal, async ({id, projectId}, reader) => {
    const others = sql`${CreditProposal} WHERE projectId = ${projectId} AND id != ${id} AND status != 'rejected'`;
    return [
        !!projectId && (await reader.exists(others)) && {path: 'amountCents', key: 'projects.doubts.secondProposal'},
    ];
});

export const contractDoubts = defineDoubt(ProjectContract, async (contract, reader, today) => {
    const project = await reader.require(Project, contract.projectId);
    const {answeredOn, signedOn, terms} = contract;
    const life = lifeOf(project, 2);
    const isCropLoan = project.kind === 'cropCosts' && terms?.system === 'single';
    return [
        oddDate('answeredOn', answeredOn, {...life, to: today}),
        oddDate('signedOn', signedOn, {...life, to: today}),
        oddDate('terms.releaseDate', terms?.releaseDate ?? null, life),
        isCropLoan && oddDate('terms.dueDate', terms.dueDate, {to: addMonths(terms.releaseDate, 36)}),
        oddFigure('amountCents', contract.amountCents, project.financedCents, formatMoney),
        oddFigure('terms.yearlyRatePct', terms?.yearlyRatePct, project.loan?.yearlyRatePct, percent),
    ];
});

export const entryDoubts = defineDoubt(
    ProjectEntry,
    async ({id, projectId, kind, date, amountCents}, reader, today) => {
        const project = await reader.require(Project, projectId);
        const contract = await reader.get(ProjectContract, contractIdOf(projectId));
        const others = await reader.find(ProjectEntry, sql`projectId = ${projectId} AND id != ${id}`);
        const account = kind === 'repayment' ? loanAccount(contract, others, date) : null;
        const dueCents = sumOf(
            (account?.open ?? []).filter((due, at) => at === 0 || due.dueDate <= date),
            due => due.leftCents,
        );
        return [
            oddDate('date', date, {
                from: (kind !== 'spending' && contract?.signedOn) || lifeOf(project, 0).from,
                to: today,
            }),
            account &&
                amountCents > 1.5 * dueCents &&
                amountCents !== account.owedCents && {
                    path: 'amountCents',
                    key: 'projects.doubts.beyondDue',
                    params: {amountCents, dueCents, owedCents: account.owedCents},
                },
            kind === 'spending' &&
                amountCents + totalOf(others, kind) > 1.5 * project.budgetCents && {
                    path: 'amountCents',
                    key: 'projects.doubts.beyondBudget',
                    params: {amountCents, budgetCents: project.budgetCents},
                },
        ];
    },
);

export const inspectionDoubts = defineDoubt(Inspection, async ({projectId, findings}, reader) => {
    const {crops} = await reader.require(Project, projectId);
    return findings.flatMap(({cropKey, foundHa, revisedYieldKgHa}, at) => {
        const crop = crops.find(({key}) => key === cropKey);
        return [
            oddFigure(`findings.${at}.foundHa`, foundHa, crop?.areaHa, formatArea),
            oddFigure(`findings.${at}.revisedYieldKgHa`, revisedYieldKgHa, crop?.yieldKgHa, kgHa =>
                formatYield(kgHa, crop?.sackKg),
            ),
        ];
    });
});

export const milestoneDoubts = defineDoubt(Milestone, async ({projectId, dueDate}, reader) => [
    oddDate('dueDate', dueDate, lifeOf(await reader.require(Project, projectId), 5)),
]);

const oddExpiry = (path: string, date: CalendarDate | null, today: CalendarDate) =>
    oddDate(path, date, {from: addMonths(today, -12), to: addMonths(today, 30 * 12)});

export const paperDoubts = defineDoubt(ProjectDocument, ({expiresOn}, _, today) => [
    oddExpiry('expiresOn', expiresOn, today),
]);

export const borrowerDoubts = defineDoubt(Borrower, (borrower, _, today, before) => [
    oddFigure('farmIncomeCents', borrower.farmIncomeCents, before?.farmIncomeCents, formatMoney),
    oddExpiry('familyRegisterUntil', borrower.familyRegisterUntil, today),
    above('fiscalModules', borrower.fiscalModules ?? 0, MOST_USUAL_MODULES, formatNumber),
    ...borrower.debts.map(({dueDate}, at) => oddExpiry(`debts.${at}.dueDate`, dueDate, today)),
]);

export const creditLineDoubts = defineDoubt(CreditLine, (line, _reader, _today, before) => [
    oddRate('yearlyRatePct', line.yearlyRatePct) ||
        oddFigure('yearlyRatePct', line.yearlyRatePct, before?.yearlyRatePct, percent),
    oddDate('validTo', line.validTo, {to: addMonths(line.validFrom, 5 * 12)}),
]);

export const entryTwins = twinDoubt(ProjectEntry, {at: 'amountCents', within: 'projectId'});
export const creditLineTwins = twinDoubt(CreditLine, {at: 'name'});
export const templateTwins = twinDoubt(ProjectTemplate, {at: 'name', by: ({kind, name}) => [kind, fold(name)]});
