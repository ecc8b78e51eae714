import type {ProjectContract} from '../../entities/ProjectContract';
import type {ProjectEntry} from '../../entities/ProjectEntry';
import {t} from '../../locales';
import {formatDate, formatMoney, joinDetails} from '../../locales/format';
import type {Instant} from '../../rules/dates';
import {simulate} from '../../rules/finance/loan';
import {type Fact, loanFacts} from './facts';
import type {ProjectFile} from './projectFile';

export interface HistoryLine {
    at: Instant;
    userId?: string;
    title: string;
    detail?: string;
}

const contractFacts = ({
    lender,
    amountCents,
    number,
    signedOn,
    terms,
}: ProjectContract['corrections'][number]['was']): Fact[] => [
    [t('projects.contract.lender'), lender],
    [t('projects.contract.amount'), formatMoney(amountCents)],
    [t('projects.contract.number'), number],
    [t('projects.contract.signedOn'), signedOn ? formatDate(signedOn) : ''],
    ...(terms ? loanFacts(terms, simulate(amountCents, terms)) : []),
];

const entryFacts = ({amountCents, date}: Pick<ProjectEntry, 'amountCents' | 'date'>): Fact[] => [
    [t('projects.entries.amount'), formatMoney(amountCents)],
    [t('common.date'), formatDate(date)],
];

function correctionsOf<Was>(
    subject: string,
    record: Was & {corrections: {at: Instant; userId: string; was: Was}[]},
    factsOf: (was: Was) => Fact[],
): HistoryLine[] {
    return record.corrections.map(({at, userId, was}, index) => {
        const became = new Map(factsOf(record.corrections[index + 1]?.was ?? record));
        const changes = factsOf(was)
            .filter(([label, value]) => value !== became.get(label))
            .map(([label, value]) => `${label}: ${value} → ${became.get(label) || '–'}`);
        return {at, userId, title: t('projects.corrected', {subject}), detail: changes.join('\n')};
    });
}

/** The project's steps, and each change to its signed contract or its money, the latest first. */
export function historyOf({project, events, contract, entries}: ProjectFile, removed: ProjectEntry[]): HistoryLine[] {
    const subjectOf = ({kind}: ProjectEntry) => t(`projects.entries.kinds.${kind}`);
    const lines = [
        ...events.map(({at, userId, move, reason, version, budgetCents}) => ({
            ...{at, userId},
            title: joinDetails(
                t(`projects.moved.${move}`),
                move === 'submit' && joinDetails(t('projects.version', {version}), formatMoney(budgetCents, 0)),
            ),
            detail: reason && `“${reason}”`,
        })),
        ...(contract ? correctionsOf(t('projects.contract.title'), contract, contractFacts) : []),
        ...[...entries, ...removed].flatMap(entry => correctionsOf(subjectOf(entry), entry, entryFacts)),
        ...removed.map(entry => ({
            at: entry.updatedAt,
            userId: entry.updatedBy,
            title: t('projects.removed', {subject: subjectOf(entry)}),
            detail: joinDetails(...entryFacts(entry).map(([, value]) => value)),
        })),
    ];
    return [...lines.sort((a, b) => b.at - a.at), {at: project.createdAt, title: t('projects.created')}];
}
