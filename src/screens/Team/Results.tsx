import {ScrollView, StyleSheet} from 'react-native';
import {BarList} from '../../components/charts/BarList';
import {Figures} from '../../components/detail/Figures';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Section} from '../../components/detail/Section';
import {Table} from '../../components/lists/Table';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {CUSTOMER_CLASSES} from '../../entities/Customer';
import type {User} from '../../entities/User';
import {t} from '../../locales';
import {formatDate, formatNumber, formatPercent} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {datesOf, plannedIn, shareDone, sumTallies, type Tally} from '../../rules/visits/tally';
import {today} from '../../services/session/clock';
import {listUsers} from '../../services/accounts/users';
import {type Coverage, coverage, teamResults} from '../../services/team/team';
import {layout} from '../../styles/layout';
import {PeriodFilter, TeamScreen} from './TeamScreen';

const COUNTED = ['done', 'missed', 'cancelled', 'ahead', 'unplanned', 'calls', 'manual', 'far', 'late'] as const;
const LOW_SHARE = 0.6;

const percent = (share: number | null) => (share === null ? '–' : formatPercent(share));

function covered(groups: Coverage[]) {
    const [part, whole] = (['covered', 'customers'] as const).map(key =>
        groups.reduce((sum, group) => sum + group[key], 0),
    );
    const share = whole > 0 ? part / whole : null;
    return {share, text: whole > 0 ? `${percent(share)} (${formatNumber(part)}/${formatNumber(whole)})` : '–'};
}

function PlannedAndDone({period}: {period: string}) {
    const {go} = useNavigator();
    const dates = datesOf(period, today());
    const users = useRead(listUsers).data ?? [];
    const review = (filter: string, agentId?: string) => go('Team/Reviews', {period, filter, agentId});
    return (
        <Loaded reading={useRead(teamResults, dates)}>
            {tallies => {
                const rows = users.flatMap(({id, name}) =>
                    tallies.has(id) ? [{id, name, ...(tallies.get(id) as Tally)}] : [],
                );
                const total = sumTallies([...tallies.values()]);
                return (
                    <>
                        <Section title={t('team.plannedAndDone')}>
                            <Hint>{`${formatDate(dates.from)} – ${formatDate(dates.to)}`}</Hint>
                            <Figures
                                figures={[
                                    {label: t('team.counts.planned'), value: formatNumber(plannedIn(total))},
                                    {
                                        label: t('team.counts.done'),
                                        value: formatNumber(total.done),
                                        note: t('team.ofThoseDue', {share: percent(shareDone(total))}),
                                    },
                                    {
                                        label: t('team.counts.missed'),
                                        value: formatNumber(total.missed),
                                        tone: total.missed > 0 ? 'bad' : undefined,
                                    },
                                    ...(['manual', 'far', 'late'] as const).map(flag => ({
                                        label: t(`team.filters.${flag}`),
                                        value: formatNumber(total[flag]),
                                        tone: total[flag] > 0 ? ('warning' as const) : undefined,
                                        onPress: () => review(flag),
                                    })),
                                ]}
                            />
                        </Section>
                        <Section
                            rows
                            title={t('team.byAgent')}
                            emptyText={rows.length === 0 && t('team.noVisitsInPeriod')}>
                            <Table
                                label={t('team.byAgent')}
                                items={rows}
                                onPress={row => review('all', row.id)}
                                columns={[
                                    {title: t('common.agent'), isText: true, width: 150, cell: row => row.name},
                                    {title: t('team.counts.share'), width: 80, cell: row => percent(shareDone(row))},
                                    {
                                        title: t('team.counts.planned'),
                                        width: 88,
                                        cell: row => formatNumber(plannedIn(row)),
                                    },
                                    ...COUNTED.map(key => ({
                                        title: t(`team.counts.${key}`),
                                        width: 88,
                                        cell: (row: (typeof rows)[number]) => formatNumber(row[key]),
                                    })),
                                ]}
                            />
                        </Section>
                    </>
                );
            }}
        </Loaded>
    );
}

function CoverageByClass() {
    const {organization} = useSession();
    const users = useRead(listUsers).data ?? [];
    return (
        <Loaded reading={useRead(coverage, today())}>
            {groups => {
                const of = (agentId?: string, only?: string) =>
                    covered(
                        groups.filter(
                            group =>
                                group.agentId === (agentId ?? group.agentId) && group.class === (only ?? group.class),
                        ),
                    );
                const agents = users.filter(user => groups.some(group => group.agentId === user.id));
                return (
                    <>
                        <Section title={t('team.coverage')} emptyText={groups.length === 0 && t('team.noCustomers')}>
                            <Hint>{t('team.coverageHint')}</Hint>
                            <BarList
                                full={1}
                                bars={CUSTOMER_CLASSES.map(name => ({
                                    label: t('team.classEvery', {
                                        class: name,
                                        days: organization[`cadenceDays${name}`],
                                    }),
                                    amount: of(undefined, name).share ?? 0,
                                    text: of(undefined, name).text,
                                }))}
                            />
                        </Section>
                        {agents.length > 0 && (
                            <Section rows title={t('team.coverageByAgent')}>
                                <Table
                                    label={t('team.coverageByAgent')}
                                    items={agents}
                                    columns={[
                                        {title: t('common.agent'), isText: true, width: 150, cell: agent => agent.name},
                                        ...[undefined, ...CUSTOMER_CLASSES].map(name => ({
                                            title: name ?? t('common.all'),
                                            cell: (agent: User) => of(agent.id, name).text,
                                            tone: (agent: User) =>
                                                (of(agent.id, name).share ?? 1) < LOW_SHARE
                                                    ? ('bad' as const)
                                                    : undefined,
                                        })),
                                    ]}
                                />
                            </Section>
                        )}
                    </>
                );
            }}
        </Loaded>
    );
}

export default function Results({period = 'last30'}: Routes['Team/Results']) {
    return (
        <TeamScreen filters={<PeriodFilter value={period} />}>
            <ScrollView tabIndex={0} contentContainerStyle={[layout.padded, styles.page]}>
                <PlannedAndDone period={period} />
                <CoverageByClass />
            </ScrollView>
        </TeamScreen>
    );
}

const styles = StyleSheet.create({page: {width: '100%', maxWidth: 1200, alignSelf: 'center'}});
