import {ScrollView} from 'react-native';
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
import {formatDate, formatNumber} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {datesOf, plannedIn, shareDone, sumTallies, type Tally} from '../../rules/visits/tally';
import {today} from '../../services/session/clock';
import {listUsers} from '../../services/accounts/users';
import {type Coverage, coverage, shareCovered, teamResults} from '../../services/team/team';
import {layout} from '../../styles/layout';
import {percent, toneOfShare} from './shares';
import {PeriodFilter, TeamScreen, teamStyles} from './TeamScreen';

const COUNTED = ['done', 'missed', 'cancelled', 'ahead', 'unplanned', 'calls', 'manual', 'far', 'late'] as const;

function covered(groups: Coverage[]) {
    const {part, whole, share} = shareCovered(groups);
    return {share, text: whole > 0 ? `${percent(share)} (${formatNumber(part)}/${formatNumber(whole)})` : '–'};
}

function PlannedAndDone({period, team}: {period: string; team?: string}) {
    const {go} = useNavigator();
    const dates = datesOf(period, today());
    const users = useRead(listUsers).data ?? [];
    const review = (filter: string, agentId?: string) => go('Team/Reviews', {period, filter, agentId, team});
    return (
        <Loaded reading={useRead(teamResults, {...dates, team})}>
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

function CoverageByClass({team}: {team?: string}) {
    const {organization} = useSession();
    const users = useRead(listUsers).data ?? [];
    return (
        <Loaded reading={useRead(coverage, today(), team)}>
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
                                            tone: (agent: User) => toneOfShare(of(agent.id, name).share),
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

export default function Results({period = 'last30', team}: Routes['Team/Results']) {
    return (
        <TeamScreen dates={datesOf(period, today())} filters={<PeriodFilter value={period} />}>
            <ScrollView tabIndex={0} contentContainerStyle={[layout.padded, teamStyles.page]}>
                <PlannedAndDone period={period} team={team} />
                <CoverageByClass team={team} />
            </ScrollView>
        </TeamScreen>
    );
}
