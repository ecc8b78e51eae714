import {type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type MapLine, type MapMarker, MapView} from '../../components/map/MapView';
import {attempt} from '../../components/overlays/feedback';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import type {LatLng} from '../../rules/geo';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import type {DayPlan} from '../../rules/visits/dayPlan';
import {finishPlace, type Working} from '../../rules/visits/workingDay';
import {legsToDraw} from '../../services/roads/drives';
import {listClosures} from '../../services/roads/localKnowledge';
import type {AgendaVisit} from '../../services/visits/agenda/agenda';
import {layout, useIsWide} from '../../styles/layout';
import {RADIUS, useAppTheme} from '../../styles/theme';
import {closureMarker, offerToReopen} from '../Roads/closure';

const INLINE_HEIGHT = {day: 280, week: 360};

interface Marked {
    id: string;
    place: LatLng | null;
    customerName: string;
}

export interface DrawnRoute {
    start: LatLng | null;
    stops: Marked[];
    /** Marked, but not joined by the line. */
    made?: Marked[];
    /** Its place among the theme's series colours. */
    series?: number;
}

export function drawnRouteOf({start, stops, made}: DayPlan<AgendaVisit>): DrawnRoute {
    return {start, stops: stops.map(stop => stop.visit), made};
}

interface Props {
    routes: DrawnRoute[];
    working: Working;
    /** Places off the routes, such as customers who are due. */
    others?: Marked[];
    /** Without it, a tap on a stop only names it. */
    onSelect?(id: string): void;
}

/** The routes along their roads, with their stops, the base and the roads that are closed. */
export function useRouteScene(routes: DrawnRoute[], working: Working, others?: Marked[]) {
    const {series, colors} = useAppTheme();
    const finish = finishPlace(working);
    const paths = routes.map(({start, stops}) =>
        stops.length > 0 ? [start, ...stops.map(stop => stop.place), finish].filter(place => place !== null) : [],
    );
    const {data: legs} = useRead(legsToDraw, paths);
    const {data: closures} = useRead(listClosures);
    return useMemo(() => {
        const base = working.base && {
            ...working.base,
            id: 'base',
            title: t('visits.agenda.profile.base'),
            color: colors.onSurface,
            isLandmark: true,
        };
        const markers: MapMarker[] = base ? [base] : [];
        const lines: MapLine[] = [];
        routes.forEach(({stops, made = [], series: seriesIndex = 0}, index) => {
            const color = series[seriesIndex % series.length];
            const mark = ({id, place, customerName}: Marked, label: string, ink: string) =>
                place && markers.push({...place, id, label, color: ink, title: customerName});
            made.forEach(visit => mark(visit, '✓', routes.length === 1 ? colors.outline : color));
            stops.forEach((stop, at) => mark(stop, String(at + 1), color));
            const out = [...(legs?.[index] ?? [])];
            const back = finish ? out.splice(-1) : [];
            lines.push(
                {id: `out${index}`, segments: out, color, isDirected: routes.length === 1},
                {id: `back${index}`, segments: back, color, dashed: true},
            );
        });
        others?.forEach(
            ({id, place, customerName: title}) => place && markers.push({...place, id, title, color: series[1]}),
        );
        closures?.forEach(closure => markers.push({...closureMarker(closure, colors.error), isAside: true}));
        return {markers, lines, closures};
    }, [routes, legs, closures, working.base, finish, others, series, colors]);
}

/** On wide screens it fills its pane; on narrow ones it is a card in the page. */
export function RouteMap({routes, working, others, onSelect}: Props) {
    const isWide = useIsWide();
    const {user} = useSession();
    const {closures, ...scene} = useRouteScene(routes, working, others);
    const [namedId, name] = useState<string | null>(null);

    function select(id: string) {
        const closure = closures?.find(other => other.id === id);
        if (closure) {
            return actsAs(user.role, FIELD_STAFF) && attempt(() => offerToReopen(closure));
        }
        return id !== 'base' && (onSelect ?? name)(id);
    }

    const map = (
        <MapView
            {...scene}
            label={t('visits.agenda.map')}
            height={isWide ? undefined : INLINE_HEIGHT[routes.length > 1 ? 'week' : 'day']}
            selectedId={namedId}
            onSelect={select}
        />
    );
    return isWide ? map : <View style={styles.card}>{map}</View>;
}

/** From notebook width the map stands beside the list; below that, the list is given the map to place. */
export function BesideMap({map, children}: {map: ReactNode; children(inlineMap: ReactNode): ReactNode}) {
    const {colors} = useAppTheme();
    return useIsWide() ? (
        <View style={layout.panes}>
            <View style={[styles.list, {borderColor: colors.outlineVariant}]}>{children(null)}</View>
            <View style={layout.fill}>{map}</View>
        </View>
    ) : (
        children(map)
    );
}

export const pageStyles = StyleSheet.create({content: {padding: 12, gap: 12, flexGrow: 1}});

const styles = StyleSheet.create({
    card: {borderRadius: RADIUS, overflow: 'hidden'},
    list: {width: 460, borderRightWidth: 1},
});
