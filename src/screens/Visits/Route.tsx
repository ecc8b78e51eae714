import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {EmptyState} from '../../components/lists/EmptyState';
import {attempt} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {locate, type LocationFailure} from '../../device/location';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {type AgendaDay, loadDay} from '../../services/visits/agenda/agenda';
import {today} from '../../services/session/clock';
import {navigateAction} from './DayRows';
import {PlaceSheet} from './route/PlaceSheet';
import {RouteSummary} from './route/RouteSummary';
import {StopList} from './route/StopList';
import {useRouteEditor} from './route/useRouteEditor';
import {BesideMap, drawnRouteOf, RouteMap} from './RouteMap';
import {type AgendaOwner, linkedDate, useAgendaOwner} from './useAgendaOwner';
import {usePlanningLinks} from './usePlanningLinks';

function DayRoute({day, owner, opensBuilt}: {day: AgendaDay; owner: AgendaOwner; opensBuilt: boolean}) {
    const {go, setParams} = useNavigator();
    const links = usePlanningLinks();
    const {agentId, mayPlan, leadsTeam, isOwn, link} = owner;
    const editor = useRouteEditor(agentId, day);
    const {plan} = editor;
    const routes = useMemo(() => [drawnRouteOf(plan)], [plan]);
    const [locationFailure, setLocationFailure] = useState<LocationFailure | null>(null);
    const hasStops = plan.stops.length > 0;

    const buildOnce = useEffectEvent(() => {
        setParams({build: undefined});
        void attempt(editor.build);
    });
    useEffect(() => void (opensBuilt && buildOnce()), [opensBuilt]);

    async function replan() {
        const fix = await locate();
        return fix.position ? editor.replanFrom(fix.position) : setLocationFailure(fix.failure);
    }

    return (
        <Screen
            title={t('visits.route.title')}
            subtitle={joinDetails(formatDate(day.date, 'weekdayDayMonth'), owner.name)}
            body="fill"
            actions={[hasStops && navigateAction(plan.stops[0].visit)]}
            menu={[
                mayPlan &&
                    hasStops && {label: t('visits.route.shorten'), icon: 'map-marker-path', onPress: editor.shorten},
                mayPlan &&
                    !!plan.working.roads && {
                        label: t('roads.closures.add'),
                        icon: 'boom-gate-outline',
                        onPress: () => go('Roads/Close', {...link, date: day.date}),
                    },
                {
                    label: t('visits.route.due.near'),
                    icon: 'map-marker-radius-outline',
                    onPress: () => go('Visits/Due', {...link, date: day.date, near: 'yes'}),
                },
                mayPlan &&
                    editor.isRestarted && {
                        label: t('visits.route.forgetRestart'),
                        icon: 'restore',
                        onPress: editor.forgetRestart,
                    },
                mayPlan && links.hours(link),
                {label: t('roads.title'), icon: 'map-outline', onPress: () => go('Roads/Overview')},
                leadsTeam && {
                    label: t('visits.agenda.rules.title'),
                    icon: 'road-variant',
                    onPress: () => go('Visits/Rules'),
                },
            ]}>
            <BesideMap
                map={<RouteMap routes={routes} working={plan.working} onSelect={id => go('Visits/Detail', {id})} />}>
                {map => (
                    <StopList
                        editor={editor}
                        clashes={day.clashes}
                        mayPlan={mayPlan}
                        header={
                            hasStops ? (
                                <>
                                    <RouteSummary
                                        editor={editor}
                                        owner={owner}
                                        onReplan={isOwn && day.date === today() ? replan : undefined}
                                    />
                                    {map}
                                </>
                            ) : (
                                <EmptyState
                                    icon="map-marker-path"
                                    title={t('visits.route.empty')}
                                    actions={[mayPlan && day.date >= today() && links.due({...link, date: day.date})]}
                                />
                            )
                        }
                    />
                )}
            </BesideMap>
            {editor.progress}
            {locationFailure && (
                <PlaceSheet
                    failure={locationFailure}
                    near={plan.start}
                    onChosen={editor.replanFrom}
                    onClose={() => setLocationFailure(null)}
                />
            )}
        </Screen>
    );
}

export default function Route(params: Routes['Visits/Route']) {
    const owner = useAgendaOwner(params.agentId);
    const reading = useRead(loadDay, owner.agentId, linkedDate(params.date));
    return (
        <Loaded reading={reading} screenTitle={t('visits.route.title')}>
            {day => <DayRoute key={day.date} day={day} owner={owner} opensBuilt={!!params.build && owner.mayPlan} />}
        </Loaded>
    );
}
