import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/detail/Banner';
import {Chart} from '../../../components/charts/Chart';
import type {Actions} from '../../../components/overlays/feedback';
import {Facts, Figures} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import type {Project} from '../../../entities/Project';
import type {Loan} from '../../../entities/projectParts';
import {
    appraisalFacts,
    capacityFacts,
    type Fact,
    formatCover,
    loanFacts,
    uncostedWarning,
    verdictOf,
} from '../../../factories/projects/facts';
import {cashFlowTable, scheduleTable} from '../../../factories/projects/tables';
import {t} from '../../../locales';
import type {Capacity} from '../../../rules/finance/cashFlow';
import type {ScheduleRow} from '../../../rules/finance/loan';
import {fromCents} from '../../../rules/money';
import type {Analysis, Appraisal} from '../../../rules/projects/analysis';
import {layout} from '../../../styles/layout';
import {FigureGrid} from './FigureGrid';
import {useFirstRows} from './useFirstRows';

const FIRST_ROWS = 12;

export const VERDICT_TONES = {covered: 'good', tight: 'warning', short: 'bad'} as const;

const asFigures = (facts: Fact[]) => facts.map(([label, value]) => ({label, value}));

/** The one figure that stays beside a form's Save button. */
export function FooterFigure({label, value}: {label: string; value: string}) {
    return (
        <>
            <Hint small>{label}</Hint>
            <Text variant="titleMedium">{value}</Text>
        </>
    );
}

export interface Option extends Analysis {
    terms: Loan;
}

const factsOf = ({terms, simulation, capacity}: Option): Fact[] =>
    simulation && capacity
        ? [...loanFacts(terms, simulation), [t('finance.worstCover'), formatCover(capacity.worst)]]
        : [];

/** One option's figures, or two side by side. */
export function LoanResults({option, other}: {option: Option; other?: Option | null}) {
    const otherFacts = other ? factsOf(other) : [];
    const pair = (first: string, second: string, variant: 'labelLarge' | 'bodyMedium') => (
        <View style={[layout.row, styles.top]}>
            <Text variant={variant} style={layout.fill}>
                {first}
            </Text>
            <Text variant={variant} style={layout.fill}>
                {second}
            </Text>
        </View>
    );
    return (
        <Section title={t('finance.simulation')}>
            {otherFacts.length === 0 ? (
                <Facts facts={factsOf(option)} />
            ) : (
                <>
                    {pair(t('finance.chosenOption'), t('finance.otherOption'), 'labelLarge')}
                    {factsOf(option).map(([label, value], at) => (
                        <View key={label}>
                            <Hint small>{label}</Hint>
                            {pair(value, otherFacts[at][1], 'bodyMedium')}
                        </View>
                    ))}
                </>
            )}
            <Hint small>{t('finance.simulationNote')}</Hint>
        </Section>
    );
}

/** Mounted with its first rows only, so that typing on a 360-month loan redraws a dozen. */
export function Schedule({terms, rows}: {terms: Loan; rows: ScheduleRow[]}) {
    const {limit, showAll} = useFirstRows(FIRST_ROWS, rows.length);
    return (
        <Section rows title={t('finance.schedule')}>
            <FigureGrid table={scheduleTable(terms, rows, {limit})} />
            {showAll}
        </Section>
    );
}

export function CapacityResults({
    capacity,
    project,
    actions,
}: {
    capacity: Capacity;
    project: Pick<Project, 'kind' | 'household' | 'crops' | 'lines'>;
    actions?: Actions;
}) {
    const verdict = verdictOf(capacity);
    const uncosted = uncostedWarning(project);
    const series = (['available', 'instalments'] as const).map(part => ({
        label: t(`finance.${part}`),
        values: capacity.years.map(year => fromCents(year[`${part}Cents`])),
    }));
    return (
        <Section rows title={t('finance.capacity')} actions={actions}>
            <View style={[layout.padded, styles.underTitle]}>
                <Banner tone={VERDICT_TONES[verdict]}>{t(`finance.verdicts.${verdict}`)}</Banner>
                {uncosted && <Banner tone="warning">{uncosted}</Banner>}
                <Figures figures={asFigures(capacityFacts(capacity, project.household))} />
                <Chart
                    label={t('finance.cashFlow')}
                    categories={capacity.years.map(({year}) => `${t('finance.year')} ${year}`)}
                    series={series}
                />
            </View>
            <FigureGrid table={cashFlowTable(capacity)} inWholeUnits />
            <Hint small style={layout.padded}>
                {t(project.kind === 'cropCosts' ? 'finance.cropCostsNote' : 'finance.investmentNote')}
            </Hint>
        </Section>
    );
}

export function ReturnResults({
    appraisal,
    discountRatePct,
    actions,
}: {
    appraisal: Appraisal | null;
    discountRatePct: number;
    actions?: Actions;
}) {
    return (
        <Section title={t('finance.returns')} actions={actions} emptyText={!appraisal && t('finance.returnsHint')}>
            {appraisal && <Figures figures={asFigures(appraisalFacts(appraisal, discountRatePct))} />}
        </Section>
    );
}

const styles = StyleSheet.create({top: {alignItems: 'flex-start'}, underTitle: {paddingTop: 0}});
