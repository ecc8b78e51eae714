import {useMemo} from 'react';
import {ScrollView} from 'react-native';
import {Buttons} from '../../../components/controls/Buttons';
import {addAction} from '../../../components/controls/commonActions';
import {Later} from '../../../components/page/Later';
import {Section} from '../../../components/detail/Section';
import {sumOf} from '../../../lib/lists';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {type CalendarDate, weekdayOf} from '../../../rules/dates';
import type {AgendaDay} from '../../../services/visits/agenda/agenda';
import {today} from '../../../services/session/clock';
import {DayHeading, seriesOf} from '../DayHeading';
import {DayRows} from '../DayRows';
import {dayHeadline} from '../dayTexts';
import {BesideMap, drawnRouteOf, pageStyles, RouteMap} from '../RouteMap';
import type {AgendaOwner} from '../useAgendaOwner';
import {usePlanningLinks} from '../usePlanningLinks';

const VISITS_IN_VIEW = 8;

interface Props {
    days: AgendaDay[];
    owner: AgendaOwner;
    onOpenDay(date: CalendarDate): void;
}

export function WeekView({days, owner: {mayPlan, link}, onOpenDay}: Props) {
    const {go} = useNavigator();
    const links = usePlanningLinks();
    const {working} = days[0].plan;
    const routes = useMemo(() => days.map(({date, plan}) => ({...drawnRouteOf(plan), series: seriesOf(date)})), [days]);
    const shown = days.filter(day => day.visits.length > 0 || working.weekdays.includes(weekdayOf(day.date)));
    const visitsBefore = (index: number) => sumOf(shown.slice(0, index), day => day.visits.length);
    const plan = links.week({...link, date: days[0].date});

    return (
        <BesideMap map={<RouteMap routes={routes} working={working} onSelect={id => go('Visits/Detail', {id})} />}>
            {() => (
                <ScrollView contentContainerStyle={pageStyles.content}>
                    {days[6].date >= today() && <Buttons actions={[mayPlan && plan, links.due(link)]} />}
                    {shown.map((day, index) => (
                        <Section key={day.date} rows>
                            <DayHeading
                                date={day.date}
                                subtitle={day.visits.length > 0 ? dayHeadline(day) : t('visits.agenda.freeDay')}
                                onPress={() => onOpenDay(day.date)}
                                actions={[
                                    mayPlan &&
                                        day.date >= today() &&
                                        addAction(
                                            t('visits.agenda.newVisitOn', {
                                                date: formatDate(day.date, 'weekdayDayMonth'),
                                            }),
                                            () => go('Visits/Form', {...link, date: day.date}),
                                        ),
                                ]}
                            />
                            {visitsBefore(index) < VISITS_IN_VIEW ? (
                                <DayRows day={day} />
                            ) : (
                                <Later>
                                    <DayRows day={day} />
                                </Later>
                            )}
                        </Section>
                    ))}
                </ScrollView>
            )}
        </BesideMap>
    );
}
