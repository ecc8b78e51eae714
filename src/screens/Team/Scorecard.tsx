import {ScrollView} from 'react-native';
import {Section} from '../../components/detail/Section';
import {useExport} from '../../components/exporting';
import {Table} from '../../components/lists/Table';
import {Loaded} from '../../components/page/Loaded';
import {Hint} from '../../components/text/Hint';
import {useRead} from '../../hooks/useRead';
import {sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {datesOf} from '../../rules/visits/tally';
import {today} from '../../services/session/clock';
import {type Scorecard, scorecards} from '../../services/team/scorecard';
import {scorecardSheet} from '../../services/team/sheets';
import {layout} from '../../styles/layout';
import {percent, toneOfShare} from './shares';
import {PeriodFilter, TeamScreen, teamStyles} from './TeamScreen';

export default function Scorecards({period = 'last7', team}: Routes['Team/Scorecard']) {
    const {go} = useNavigator();
    const dates = datesOf(period, today());
    const [exportScores, exportDialog] = useExport(() => scorecardSheet(dates, team));

    function table(rows: Scorecard[]) {
        const summed = (
            key: 'visits' | 'km' | 'findings' | 'toAct' | 'salesCents',
            title: string,
            width = 88,
            show = (value: number) => formatNumber(value, 0),
        ) => ({
            title,
            width,
            cell: (row: Scorecard) => show(row[key]),
            total: show(sumOf(rows, row => row[key])),
        });
        const share = (key: 'kept' | 'coverage', title: string) => ({
            title,
            width: 88,
            cell: (row: Scorecard) => percent(row[key]),
            tone: (row: Scorecard) => toneOfShare(row[key]),
        });
        return (
            <Section
                rows
                title={`${formatDate(dates.from)} – ${formatDate(dates.to)}`}
                emptyText={rows.length === 0 && t('team.noAgents')}>
                <Table
                    label={t('team.views.Scorecard')}
                    items={rows}
                    onPress={({id}) => go('Team/Reviews', {period, filter: 'all', agentId: id})}
                    columns={[
                        {
                            title: t('common.agent'),
                            isText: true,
                            width: 150,
                            cell: row => row.name,
                            total: t('common.total'),
                        },
                        summed('visits', t('team.scores.visits'), 72),
                        share('kept', t('team.counts.share')),
                        share('coverage', t('team.scores.coverage')),
                        summed('km', t('team.scores.km'), 72),
                        summed('findings', t('team.scores.findings'), 100),
                        summed('toAct', t('team.scores.toAct')),
                        summed('salesCents', t('team.scores.sales'), 130, cents => formatMoney(cents, 0)),
                    ]}
                />
            </Section>
        );
    }

    return (
        <TeamScreen actions={[exportScores]} dates={dates} filters={<PeriodFilter value={period} />}>
            <ScrollView tabIndex={0} contentContainerStyle={[layout.padded, teamStyles.page]}>
                <Loaded reading={useRead(scorecards, dates, team)}>{table}</Loaded>
                <Hint>{t('team.scores.hint')}</Hint>
            </ScrollView>
            {exportDialog}
        </TeamScreen>
    );
}
