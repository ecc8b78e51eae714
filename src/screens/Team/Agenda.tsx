import {useMemo} from 'react';
import {View} from 'react-native';
import {addAction} from '../../components/controls/commonActions';
import {Glyph} from '../../components/text/Glyph';
import {MapView} from '../../components/map/MapView';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {useRead} from '../../hooks/useRead';
import {visitStatus} from '../../components/visits/visitStatus';
import {timesOf} from '../../factories/visits/visitWording';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {addDays} from '../../rules/dates';
import {placeOf} from '../../rules/geo';
import {today} from '../../services/session/clock';
import {teamDay} from '../../services/team/team';
import {layout, useIsWide} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {flagOf} from '../Visits/record/flags';
import {AgentFilter, DateStepper, TeamScreen, teamStyles} from './TeamScreen';

export default function Agenda({date = today(), agentId, team}: Routes['Team/Agenda']) {
    const {go, setParams} = useNavigator();
    const {series} = useAppTheme();
    const isWide = useIsWide();
    const reading = useRead(teamDay, date, {agentId, team});
    const visits = reading.data;

    const {agents, markers} = useMemo(() => {
        const byAgent = new Map<string, {color: string; done: number; all: number}>();
        for (const visit of visits ?? []) {
            const agent = byAgent.get(visit.agentId) ?? {color: series[byAgent.size % series.length], done: 0, all: 0};
            byAgent.set(visit.agentId, {
                ...agent,
                all: agent.all + 1,
                done: agent.done + Number(visit.status === 'done'),
            });
        }
        const placed = (visits ?? []).flatMap(visit => {
            const place = visit.kind === 'call' ? null : placeOf(visit) ?? visit.checkIn?.position;
            return place
                ? [{...place, id: visit.id, title: visit.customerName, color: byAgent.get(visit.agentId)?.color}]
                : [];
        });
        return {agents: byAgent, markers: placed};
    }, [visits, series]);

    const open = (id: string) => go('Visits/Detail', {id});
    const assign = addAction(t('team.assignNew'), () => go('Visits/Form', {date, agentId}));
    const map = <MapView label={t('team.map')} markers={markers} onSelect={open} height={isWide ? undefined : 240} />;

    return (
        <TeamScreen
            dates={{from: date, to: date}}
            actions={[
                !!agentId && {
                    label: t('team.agentsWeek'),
                    icon: 'calendar-week-outline',
                    onPress: () => go('Visits/Agenda', {date, agentId, view: 'week'}),
                },
                assign,
            ]}
            filters={
                <>
                    <DateStepper
                        text={date === today() ? t('common.today') : formatDate(date, 'weekdayDayMonth')}
                        labels={[t('team.dayBefore'), t('team.dayAfter')]}
                        onStep={days => setParams({date: addDays(date, days)})}
                    />
                    <AgentFilter value={agentId} />
                </>
            }>
            <View style={layout.panes}>
                <View style={isWide ? teamStyles.list : layout.fill}>
                    <PagedList
                        pages={reading}
                        header={!isWide && markers.length > 0 ? map : undefined}
                        sectionOf={visit =>
                            joinDetails(
                                visit.agentName,
                                t('team.doneOf', {
                                    done: agents.get(visit.agentId)?.done ?? 0,
                                    all: agents.get(visit.agentId)?.all ?? 0,
                                }),
                            )
                        }
                        empty={{icon: 'calendar-blank-outline', title: t('team.noVisits'), actions: [assign]}}
                        row={visit => (
                            <Row
                                leading={
                                    <Glyph
                                        name={visit.kind === 'call' ? 'phone' : 'map-marker'}
                                        color={agents.get(visit.agentId)?.color}
                                    />
                                }
                                title={visit.customerName}
                                subtitle={joinDetails(timesOf(visit), visit.purpose, flagOf(visit)?.label)}
                                status={visitStatus(visit)}
                                onPress={() => open(visit.id)}
                            />
                        )}
                    />
                </View>
                {isWide && <View style={layout.fill}>{map}</View>}
            </View>
        </TeamScreen>
    );
}
