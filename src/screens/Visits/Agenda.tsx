import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionIcon} from '../../components/controls/Buttons';
import {Chips} from '../../components/controls/Chips';
import {FilterBar} from '../../components/lists/FilterBar';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {addDays, addMonths, type CalendarDate, daysBetween, daysFrom, mondayOf} from '../../rules/dates';
import {loadAgenda} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';
import {layout} from '../../styles/layout';
import {DayView} from './agenda/DayView';
import {ExportSheet} from './agenda/ExportSheet';
import {MonthView} from './agenda/MonthView';
import {MoveDaySheet} from './agenda/MoveDaySheet';
import {WeekView} from './agenda/WeekView';
import {linkedDate, useAgendaOwner} from './useAgendaOwner';
import {usePlanningLinks} from './usePlanningLinks';
import {weekOf} from './weekdays';

const VIEWS = ['day', 'week', 'month'] as const;
const LOG_ICONS = {unplanned: 'map-marker-plus', call: 'phone-log', late: 'history'};

/** The whole weeks that the date's month touches. */
function monthGrid(date: CalendarDate): CalendarDate[] {
    const first = `${date.slice(0, 8)}01`;
    const start = mondayOf(first);
    return daysFrom(start, Math.ceil(daysBetween(start, addMonths(first, 1)) / 7) * 7);
}

export default function Agenda(params: Routes['Visits/Agenda']) {
    const {go, setParams} = useNavigator();
    const links = usePlanningLinks();
    const owner = useAgendaOwner(params.agentId);
    const {agentId, mayPlan, leadsTeam, link} = owner;
    const date = linkedDate(params.date);
    const view = VIEWS.find(name => name === params.view) ?? 'day';
    const dates = view === 'month' ? monthGrid(date) : weekOf(date);
    const {data, error} = useRead(loadAgenda, agentId, dates);
    const days = data?.[0].date === dates[0] && data.length === dates.length ? data : undefined;
    const day = days?.find(other => other.date === date);
    const [sheet, setSheet] = useState<'move' | 'export' | null>(null);

    const period = view === 'month' ? 'month' : 'week';
    const turn = (by: number) => setParams({date: period === 'month' ? addMonths(date, by) : addDays(date, by * 7)});
    const openDay = (chosen: CalendarDate) => setParams({date: chosen, view: undefined});
    const titles = {
        day: formatDate(date, 'long'),
        week: `${formatDate(dates[0], 'dayMonth')} – ${formatDate(dates[6])}`,
        month: formatDate(date, 'monthYear'),
    };

    return (
        <Screen
            title={t('visits.agenda.title')}
            subtitle={joinDetails(titles[view], owner.name)}
            body="fill"
            actions={[
                date !== today() && {
                    label: t('common.today'),
                    icon: 'calendar-today-outline',
                    onPress: () => setParams({date: undefined}),
                },
                mayPlan && links.newVisit({...link, date: date < today() ? today() : date}),
            ]}
            menu={[
                links.due(link),
                mayPlan && links.week({...link, date}),
                ...(['unplanned', 'call', 'late'] as const).map(
                    mode =>
                        mayPlan && {
                            label: t(`visits.agenda.form.log.${mode}`),
                            icon: LOG_ICONS[mode],
                            onPress: () => go('Visits/Form', {...link, mode}),
                        },
                ),
                mayPlan &&
                    view === 'day' &&
                    day?.visits.some(visit => visit.status === 'planned') && {
                        label: t('visits.agenda.moveDay'),
                        icon: 'weather-pouring',
                        onPress: () => setSheet('move'),
                    },
                mayPlan && {
                    label: t('tasks.title'),
                    icon: 'checkbox-marked-circle-outline',
                    onPress: () => go('Tasks/List'),
                },
                leadsTeam && links.team(),
                {
                    label: t('visits.agenda.exportCalendar'),
                    icon: 'calendar-export-outline',
                    onPress: () => setSheet('export'),
                },
                mayPlan && links.hours(link),
            ]}>
            <FilterBar>
                <View style={styles.controls}>
                    <Chips
                        label={t('visits.agenda.view')}
                        options={optionsOf('visits.agenda.views', VIEWS)}
                        value={view}
                        onPress={value => setParams({view: value})}
                    />
                    <View style={[layout.fill, styles.arrows]}>
                        <ActionIcon
                            label={t(`visits.agenda.previous.${period}`)}
                            icon="chevron-left"
                            repeats
                            onPress={() => turn(-1)}
                        />
                        <ActionIcon
                            label={t(`visits.agenda.next.${period}`)}
                            icon="chevron-right"
                            repeats
                            onPress={() => turn(1)}
                        />
                    </View>
                    {owner.picker}
                </View>
            </FilterBar>
            <Loaded reading={{data: days, error}}>
                {loaded => (
                    <>
                        {view === 'day' && day && (
                            <DayView
                                week={loaded}
                                day={day}
                                owner={owner}
                                onOpenDay={openDay}
                                onMoveDay={() => setSheet('move')}
                            />
                        )}
                        {view === 'week' && <WeekView days={loaded} owner={owner} onOpenDay={openDay} />}
                        {view === 'month' && <MonthView days={loaded} month={date.slice(0, 7)} onOpenDay={openDay} />}
                    </>
                )}
            </Loaded>
            {sheet === 'move' && day && <MoveDaySheet agentId={agentId} day={day} onClose={() => setSheet(null)} />}
            {sheet === 'export' && <ExportSheet agentId={agentId} from={dates[0]} onClose={() => setSheet(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    controls: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    arrows: {flexDirection: 'row', justifyContent: 'flex-end', minWidth: 96},
});
