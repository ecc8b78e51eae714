import {type ReactNode, useEffect, useMemo, useRef, useState} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {IconButton, useTheme} from 'react-native-paper';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import type {MapControls, MapInks, MapScene} from '../../device/map/scene';
import {t} from '../../locales';
import type {Size} from '../../rules/geo/projection';
import {type Bounds, boundsOf, type LatLng, toVertex, verticesOf} from '../../rules/geo/shapes';
import {useAppTheme} from '../../styles/theme';
import {GridMap} from './GridMap';
import {TileCanvas, useTiles} from './TileCanvas';
import {useWhereIAm} from './useWhereIAm';

export type {MapLine, MapMarker, MapShape} from '../../device/map/scene';

/** Farmland in the middle of Brazil, for a map with nothing to go by. */
const NOWHERE_KNOWN = {lat: -15.8, lng: -47.5};

export interface MapViewProps extends MapScene {
    /** What the map shows, for screen readers. */
    label: string;
    /** For a map in a page that scrolls; it can then be opened full screen. Without it, the map fills its parent. */
    height?: number;
    /** Where to look while there is nothing to show. */
    near?: LatLng | null;
    /** The map fits its contents again whenever they reach elsewhere, or, with this, only when this changes. */
    fitKey?: string | number;
    /** The map closes in on this place whenever it changes. */
    closeUp?: LatLng | null;
    /** Selecting does not close the full screen, for a map on which several things are chosen. */
    staysOpen?: boolean;
    /** More buttons for its corner. */
    children?: ReactNode;
}

function MapButton({icon, label, onPress}: {icon: string; label: string; onPress(): void}) {
    const {colors} = useTheme();
    return (
        <IconButton
            icon={icon}
            accessibilityLabel={label}
            onPress={onPress}
            size={22}
            iconColor={colors.onSurface}
            containerColor={colors.surface}
            mode="outlined"
            style={[styles.button, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}
        />
    );
}

function extentOf({shapes = [], markers = [], lines = []}: MapScene, near?: LatLng | null): Bounds {
    const corners = shapes.flatMap(shape => verticesOf(shape.boundary));
    const counts = (item: {isAside?: boolean}) => !item.isAside;
    const points = [...markers.filter(counts), ...lines.filter(counts).flatMap(line => line.segments.flat())].map(
        toVertex,
    );
    return boundsOf(corners.length + points.length > 0 ? corners.concat(points) : [toVertex(near ?? NOWHERE_KNOWN)]);
}

function FullScreenMap({onClose, onSelect, ...props}: MapViewProps & {onClose(): void}) {
    const {colors} = useTheme();
    const select = (id: string) => {
        onClose();
        onSelect?.(id);
    };
    return (
        <Modal visible animationType="fade" onRequestClose={onClose} aria-label={props.label}>
            <SafeAreaProvider>
                <SafeAreaView style={[styles.filling, {backgroundColor: colors.background}]}>
                    <MapView {...props} height={undefined} onSelect={props.staysOpen ? onSelect : onSelect && select}>
                        <MapButton icon="close" label={t('common.close')} onPress={onClose} />
                    </MapView>
                </SafeAreaView>
            </SafeAreaProvider>
        </Modal>
    );
}

/** Shapes, markers and lines, over Mapbox where it is set up and loads, and otherwise on the road pack or a blank grid. */
export function MapView(props: MapViewProps) {
    const {label, height, near, fitKey, closeUp, children, ...scene} = props;
    const {colors, series} = useAppTheme();
    const [size, setSize] = useState<Size | null>(null);
    const tiles = useTiles();
    const [isFullScreen, setFullScreen] = useState(false);
    const controls = useRef<MapControls>(null);
    const embedded = height !== undefined;

    const inks = useMemo(
        (): MapInks => ({
            main: colors.primary,
            selected: colors.onSurface,
            text: colors.onSurface,
            quiet: colors.onSurfaceVariant,
            here: series[2],
            paper: colors.surface,
            ground: colors.background,
            grid: colors.outlineVariant,
        }),
        [colors, series],
    );

    const extent = extentOf(scene, near);
    const fit = useRef(() => {});
    fit.current = () => controls.current?.show(extent);
    const fitWhen = fitKey ?? `${extent} ${size?.width}`;
    useEffect(() => fit.current(), [fitWhen]);
    useEffect(() => void (closeUp && controls.current?.closeIn(closeUp)), [closeUp]);

    const me = useWhereIAm(place =>
        controls.current?.show(extentOf({...scene, markers: [...(scene.markers ?? []), {...place, id: 'here'}]})),
    );

    const canvas = {scene: {...scene, here: me.here}, inks, controls, embedded, initialBounds: extent};
    return (
        <View
            style={[
                embedded ? [styles.framed, {height, borderColor: inks.grid}] : styles.filling,
                {backgroundColor: inks.ground},
            ]}
            // A screen hidden behind another is laid out with no size.
            onLayout={({nativeEvent: {layout}}) =>
                layout.width > 0 && setSize({width: layout.width, height: layout.height})
            }>
            {tiles.areShown ? (
                <TileCanvas {...canvas} onFail={tiles.fail} />
            ) : (
                size && <GridMap {...canvas} size={size} label={label} />
            )}
            <View style={styles.buttons}>
                {children}
                {embedded ? (
                    <MapButton icon="arrow-expand" label={t('map.fullScreen')} onPress={() => setFullScreen(true)} />
                ) : (
                    <>
                        <MapButton icon="plus" label={t('map.zoomIn')} onPress={() => controls.current?.zoomBy(2)} />
                        <MapButton
                            icon="minus"
                            label={t('map.zoomOut')}
                            onPress={() => controls.current?.zoomBy(0.5)}
                        />
                    </>
                )}
                <MapButton icon="fit-to-screen-outline" label={t('map.fit')} onPress={() => fit.current()} />
                <MapButton
                    icon={me.isOn ? 'crosshairs-gps' : 'crosshairs'}
                    label={t(me.isOn ? 'map.hideMe' : 'map.showMe')}
                    onPress={me.toggle}
                />
                {tiles.hasFailed && !embedded && (
                    <MapButton icon="satellite-variant" label={t('map.retryImagery')} onPress={tiles.retry} />
                )}
            </View>
            {isFullScreen && <FullScreenMap {...props} onClose={() => setFullScreen(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    filling: {flex: 1, minHeight: 200, overflow: 'hidden'},
    framed: {borderRadius: 12, borderWidth: 1, overflow: 'hidden'},
    buttons: {position: 'absolute', top: 8, right: 8, gap: 6},
    button: {margin: 0, width: 48, height: 48, borderRadius: 24},
});
