import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {type MapLine, type MapMarker, MapView} from '../../components/map/MapView';
import {t} from '../../locales';
import type {LatLng} from '../../rules/geo';
import type {DayPlan} from '../../rules/visits/dayPlan';
import {finishPlace, type Working} from '../../rules/visits/workingDay';
import type {AgendaVisit} from '../../services/visits/agenda/agenda';
import {layout, useIsWide} from '../../styles/layout';
import {RADIUS, useAppTheme} from '../../styles/theme';

const INLINE_HEIGHT = 240;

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
    onSelect?(id: string): void;
}

/** On wide screens it fills its pane; on narrow ones it is a card in the page. */
export function RouteMap({routes, working, others, onSelect}: Props) {
    const {series, colors} = useAppTheme();
    const isWide = useIsWide();
    const scene = useMemo(() => {
        const base = working.base && {
            ...working.base,
            id: 'base',
            title: t('visits.agenda.profile.base'),
            color: colors.onSurface,
        };
        const markers: MapMarker[] = base ? [base] : [];
        const lines: MapLine[] = [];
        routes.forEach(({start, stops, made = [], series: seriesIndex = 0}, index) => {
            const color = series[seriesIndex % series.length];
            const mark = ({id, place, customerName}: Marked, label: string, ink: string) =>
                place &&
                markers.push({...place, id, label, color: ink, title: routes.length === 1 ? customerName : undefined});
            made.forEach(visit => mark(visit, '✓', routes.length === 1 ? colors.outline : color));
            stops.forEach((stop, at) => mark(stop, String(at + 1), color));
            const path = [start, ...stops.map(stop => stop.place)].filter(place => place !== null);
            const finish = finishPlace(working);
            if (stops.length > 0) {
                lines.push({id: `out${index}`, segments: [path], color});
                lines.push({
                    id: `back${index}`,
                    segments: finish ? [[path[path.length - 1], finish]] : [],
                    color,
                    dashed: true,
                });
            }
        });
        others?.forEach(
            ({id, place, customerName: title}) => place && markers.push({...place, id, title, color: series[1]}),
        );
        return {markers, lines};
    }, [routes, working, others, series, colors]);
    const map = (
        <MapView
            {...scene}
            label={t('visits.agenda.map')}
            height={isWide ? undefined : INLINE_HEIGHT}
            onSelect={id => id !== 'base' && onSelect?.(id)}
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
