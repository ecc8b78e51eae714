import {type ReactNode, useState} from 'react';
import {Platform, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {attempt} from '../../../components/overlays/feedback';
import {RowsIfAny} from '../../../components/detail/Section';
import {VisitRow} from '../../../components/visits/VisitRow';
import {t} from '../../../locales';
import {formatKm, formatTime, joinDetails} from '../../../locales/format';
import {driveBetween} from '../../../rules/roads/driving';
import {pathOf} from '../../../rules/visits/dayPlan';
import {finishPlace} from '../../../rules/visits/workingDay';
import type {AgendaDay, AgendaVisit} from '../../../services/visits/agenda/agenda';
import {useVisitMenu, warningsFor} from '../DayRows';
import {legMark} from '../dayTexts';
import {pageStyles} from '../RouteMap';
import {LegSheet, type ShownLeg} from './LegSheet';
import {RouteNote, StopRow} from './StopRow';
import type {RouteEditor} from './useRouteEditor';

interface Props {
    editor: RouteEditor;
    clashes: AgendaDay['clashes'];
    mayPlan: boolean;
    header: ReactNode;
}

export function StopList({editor: {agentId, plan, move}, clashes, mayPlan, header}: Props) {
    const menu = useVisitMenu();
    const {stops, working, lunch} = plan;
    const lunchNote =
        lunch &&
        plan.depart < lunch.to &&
        t('visits.route.lunch', {from: formatTime(lunch.from), to: formatTime(lunch.to)});
    const firstAfterLunch = lunch ? stops.findIndex(stop => stop.begin >= lunch.to) : -1;
    const isAtBase = plan.start === working.base;
    // A browser reports a row's place only when its size changes, so rows are made anew for dragging to find them.
    const arrangement = Platform.OS === 'web' ? stops.map(stop => stop.visit.id + stop.begin).join() : '';
    const [correcting, setCorrecting] = useState<ShownLeg | null>(null);
    const path = pathOf(plan);
    const markOf = (leg: number) => legMark(working, path[leg], path[leg + 1]);

    function correction(leg: number, label: string) {
        const base = t('visits.agenda.profile.base');
        const left = plan.made.find(visit => visit.place === plan.start)?.customerName ?? t('roads.legs.start');
        const title = [isAtBase ? base : left, ...stops.map(stop => stop.visit.customerName), base]
            .slice(leg, leg + 2)
            .join(' – ');
        const [origin, destination] = path.slice(leg);
        const {minutes, km} = driveBetween(working, origin, destination);
        return (
            mayPlan &&
            origin &&
            destination && {
                label,
                icon: 'road-variant',
                onPress: () => setCorrecting({agentId, origin, destination, title, minutes, km}),
            }
        );
    }

    const aside = (title: string, visits: AgendaVisit[]) => (
        <RowsIfAny title={title}>
            {visits.map(visit => (
                <VisitRow key={visit.id} visit={visit} actions={[menu.button(visit)]} />
            ))}
        </RowsIfAny>
    );

    return (
        <GestureHandlerRootView>
            <ReorderableList
                data={stops}
                keyExtractor={stop => stop.visit.id + arrangement}
                initialNumToRender={20}
                onReorder={({from, to}) => void attempt(() => move(from, to))}
                ListHeaderComponent={
                    <>
                        <View style={pageStyles.content}>{header}</View>
                        {stops.length > 0 && !!plan.start && (
                            <RouteNote icon={isAtBase ? 'home-outline' : 'crosshairs-gps'}>
                                {t(isAtBase ? 'visits.route.leaveBase' : 'visits.route.leaveHere', {
                                    time: formatTime(plan.depart),
                                })}
                            </RouteNote>
                        )}
                    </>
                }
                renderItem={({item: stop, index}) => (
                    <StopRow
                        stop={stop}
                        number={index + 1}
                        note={index === firstAfterLunch && (lunchNote ?? false)}
                        warnings={warningsFor(stop.visit, working, clashes[stop.visit.id], stop.lateMin).concat(
                            markOf(index) ?? [],
                        )}
                        isDraggable={mayPlan}
                        actions={[
                            menu.button(stop.visit, [
                                mayPlan &&
                                    index > 0 && {
                                        label: t('visits.route.up'),
                                        icon: 'arrow-up',
                                        onPress: () => move(index, index - 1),
                                    },
                                mayPlan &&
                                    index < stops.length - 1 && {
                                        label: t('visits.route.down'),
                                        icon: 'arrow-down',
                                        onPress: () => move(index, index + 1),
                                    },
                                correction(index, t('roads.legs.correct')),
                                index === stops.length - 1 && correction(stops.length, t('roads.legs.correctBack')),
                            ]),
                        ]}
                    />
                )}
                ListFooterComponent={
                    <>
                        {stops.length > 0 && !!finishPlace(working) && (
                            <RouteNote icon="home-outline">
                                {joinDetails(
                                    t('visits.route.returnToBase', {time: formatTime(plan.finish)}),
                                    formatKm(plan.returnKm),
                                    markOf(stops.length)?.label,
                                )}
                            </RouteNote>
                        )}
                        <View style={pageStyles.content}>
                            {aside(t('visits.route.unlocated'), plan.unlocated)}
                            {aside(t('visits.route.made'), plan.made)}
                        </View>
                    </>
                }
            />
            {menu.node}
            {correcting && <LegSheet leg={correcting} onClose={() => setCorrecting(null)} />}
        </GestureHandlerRootView>
    );
}
