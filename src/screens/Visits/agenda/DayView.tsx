import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/detail/Banner';
import {Buttons} from '../../../components/controls/Buttons';
import {EmptyState} from '../../../components/lists/EmptyState';
import {Section} from '../../../components/detail/Section';
import {Text} from '../../../components/text/Text';
import {t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import type {CalendarDate} from '../../../rules/dates';
import type {AgendaDay} from '../../../services/visits/agenda/agenda';
import {today} from '../../../services/session/clock';
import {useAppTheme} from '../../../styles/theme';
import {DayRows} from '../DayRows';
import {dayHeadline, faultOf} from '../dayTexts';
import {BesideMap, drawnRouteOf, pageStyles, RouteMap} from '../RouteMap';
import type {AgendaOwner} from '../useAgendaOwner';
import {usePlanningLinks} from '../usePlanningLinks';
import {ConfirmSheet} from './ConfirmSheet';
import {DayCell} from './DayCell';

interface Props {
    week: AgendaDay[];
    day: AgendaDay;
    owner: AgendaOwner;
    onOpenDay(date: CalendarDate): void;
    onMoveDay(): void;
}

export function DayView({week, day, owner: {mayPlan, leadsTeam, link, name}, onOpenDay, onMoveDay}: Props) {
    const {go} = useNavigator();
    const links = usePlanningLinks();
    const {colors} = useAppTheme();
    const {date, plan, visits} = day;
    const routes = useMemo(() => [drawnRouteOf(plan)], [plan]);
    const isPast = date < today();
    const missed = isPast ? visits.filter(visit => visit.status === 'planned').length : 0;
    const [isConfirming, setConfirming] = useState(false);
    const toConfirm =
        date > today() ? visits.filter(visit => visit.status === 'planned' && visit.kind === 'visit') : [];
    const confirmation = {
        label: t('messages.confirm'),
        icon: 'message-text-outline',
        onPress: () => setConfirming(true),
    };
    const fault = !isPast && faultOf(plan);
    const isBuilt = !mayPlan || plan.stops.some(stop => day.order.visitIds.includes(stop.visit.id));
    const route = {
        label: t(isBuilt ? 'visits.route.open' : 'visits.route.build'),
        icon: 'map-marker-path',
        onPress: () => go('Visits/Route', {...link, date, build: isBuilt ? undefined : 'yes'}),
    };
    const team = leadsTeam && links.team({date});
    const due = links.due({...link, date});
    const add = mayPlan && {label: t('visits.agenda.newVisitHere'), onPress: () => go('Visits/Form', {...link, date})};

    return (
        <BesideMap map={<RouteMap routes={routes} working={plan.working} onSelect={id => go('Visits/Detail', {id})} />}>
            {() => (
                <>
                    <View style={[styles.strip, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}>
                        {week.map(other => (
                            <DayCell
                                key={other.date}
                                day={other}
                                showsWeekday
                                isSelected={other.date === date}
                                onPress={() => onOpenDay(other.date)}
                            />
                        ))}
                    </View>
                    <ScrollView contentContainerStyle={pageStyles.content}>
                        {visits.length === 0 ? (
                            <EmptyState
                                icon="calendar-blank-outline"
                                title={t('visits.agenda.emptyDay')}
                                message={isPast ? undefined : t('visits.agenda.emptyDayHint')}
                                actions={isPast ? [team] : [add, due, team]}
                            />
                        ) : (
                            <>
                                <Text variant="titleSmall">{dayHeadline(day)}</Text>
                                {!isPast && <Buttons actions={[plan.stops.length > 0 && route, due]} />}
                                {!!fault && <Banner tone="warning">{fault}</Banner>}
                                {missed > 0 && (
                                    <Banner
                                        tone="warning"
                                        action={mayPlan && {label: t('visits.agenda.moveDaySave'), onPress: onMoveDay}}>
                                        {t('visits.agenda.missed', {count: missed})}
                                    </Banner>
                                )}
                                <Section rows>
                                    <DayRows day={day} />
                                </Section>
                                <Buttons quiet actions={[mayPlan && toConfirm.length > 0 && confirmation]} />
                                {isConfirming && (
                                    <ConfirmSheet
                                        visits={toConfirm}
                                        agentName={name}
                                        onClose={() => setConfirming(false)}
                                    />
                                )}
                            </>
                        )}
                    </ScrollView>
                </>
            )}
        </BesideMap>
    );
}

const styles = StyleSheet.create({strip: {flexDirection: 'row', padding: 4, borderBottomWidth: 1}});
