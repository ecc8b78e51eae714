import type {BorrowerDetails} from '../../entities/Borrower';
import type {ProjectContent} from '../../entities/Project';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber, formatPercent, joinDetails} from '../../locales/format';
import {type Condition, fitOf} from '../../rules/finance/eligibility';
import {guaranteeCover} from '../../rules/projects/guarantees';
import type {Fact} from './facts';
import {column, type FigureTable} from './figureTable';
import {shownCover} from './tables';

const valueOf = (items: {valueCents: number}[]) => sumOf(items, item => item.valueCents);
const moneyIfAny = (cents: number | null) => (cents === null ? '' : formatMoney(cents));

/** A fact that has not been given is empty. */
export function borrowerFacts(borrower: BorrowerDetails, address: string): Fact[] {
    const {civilStatus, familyRegister, familyRegisterUntil, assets, debts} = borrower;
    const validity =
        familyRegisterUntil && `${t('projects.documents.expiresOn')} ${formatDate(familyRegisterUntil, 'numeric')}`;
    return [
        [t('lender.borrower.address'), address],
        [t('lender.borrower.civilStatus'), civilStatus ? t(`lender.borrower.civilStatuses.${civilStatus}`) : ''],
        [t('lender.borrower.spouse'), joinDetails(borrower.spouseName, borrower.spouseTaxId)],
        [t('lender.borrower.bank'), borrower.bank],
        [t('lender.borrower.branch'), borrower.branch],
        [t('lender.borrower.account'), borrower.account],
        [t('lender.borrower.farmIncome'), moneyIfAny(borrower.farmIncomeCents)],
        [t('lender.borrower.otherIncome'), moneyIfAny(borrower.otherIncomeCents)],
        [t('lender.borrower.netWorth'), assets.length > 0 ? formatMoney(valueOf(assets) - valueOf(debts)) : ''],
        [t('lender.borrower.modules'), borrower.fiscalModules === null ? '' : formatNumber(borrower.fiscalModules, 4)],
        [t('lender.borrower.register'), familyRegister && joinDetails(familyRegister, validity)],
    ];
}

export function wealthTables({assets, debts}: BorrowerDetails): FigureTable[] {
    return [
        {
            title: t('lender.borrower.assets'),
            columns: [column('lender.description', 'text'), column('lender.value')],
            rows: assets.map(({description, valueCents}) => [description, valueCents]),
            total: [t('common.total'), valueOf(assets)],
        },
        {
            title: t('lender.borrower.debts'),
            columns: [
                column('lender.borrower.creditor', 'text'),
                column('finance.dueDate', 'date'),
                column('finance.balance'),
            ],
            rows: debts.map(({description, dueDate, valueCents}) => [description, dueDate, valueCents]),
            total: [t('common.total'), null, valueOf(debts)],
        },
    ];
}

export function guaranteeTables({pledges, guarantors}: ProjectContent): FigureTable[] {
    return [
        {
            title: t('lender.guarantees.pledges'),
            columns: [
                column('lender.description', 'text'),
                column('projects.type', 'text'),
                column('lender.guarantees.reference', 'text'),
                column('lender.value'),
            ],
            rows: pledges.map(({description, kind, reference, valueCents}) => [
                description,
                t(`lender.guarantees.kinds.${kind}`),
                reference,
                valueCents,
            ]),
            total: [t('common.total'), null, null, valueOf(pledges)],
        },
        {
            title: t('lender.guarantees.guarantors'),
            columns: [
                column('common.name', 'text'),
                column('projectPapers.taxId', 'text'),
                column('lender.borrower.spouse', 'text'),
                column('lender.borrower.netWorth'),
            ],
            rows: guarantors.map(({name, taxId, spouseName, worthCents}) => [name, taxId, spouseName, worthCents]),
        },
    ];
}

export function formatGuaranteeCover(project: Pick<ProjectContent, 'pledges' | 'financedCents'>): string {
    const cover = guaranteeCover(project);
    return cover === null || Number.isNaN(cover) ? '–' : formatPercent(shownCover(cover));
}

export const describeLiability = ({liability}: ProjectContent) =>
    liability.number && `${liability.kind} ${liability.number}`;

function wordCondition({kind, limit, has}: Condition) {
    const show = {
        income: formatMoney,
        seasonCeiling: formatMoney,
        modules: (modules: number) => formatNumber(modules, 4),
        farmShare: (percent: number) => `${formatNumber(shownCover(percent))}%`,
        register: (isHeld: number) => t(isHeld ? 'lender.fit.held' : 'lender.fit.lacking'),
    }[kind];
    return {
        condition: t(`lender.fit.kinds.${kind}`),
        limit: kind === 'register' ? t('lender.fit.required') : show(limit),
        has: has === null ? t('projectPapers.notGiven') : show(has),
    };
}

/** The conditions that are not met, or not known to be. */
export const whyNot = (conditions: Condition[], separator = ' ') =>
    conditions
        .filter(({isMet}) => !isMet)
        .map(condition => t('lender.fit.against', wordCondition(condition)))
        .join(separator);

export function conditionsTable(conditions: Condition[]): FigureTable {
    return {
        title: t('lender.fit.conditions'),
        columns: (
            ['lender.fit.condition', 'finance.creditLine', 'projectPapers.applicant', 'common.status'] as const
        ).map(key => column(key, 'text')),
        rows: conditions.map(condition => [
            ...Object.values(wordCondition(condition)),
            t(`lender.fit.states.${fitOf([condition])}`),
        ]),
    };
}
