import {type ReactNode, Suspense, useEffect, useMemo, useRef, useState} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {IconButton, useTheme} from 'react-native-paper';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {TileMap} from '../../device/map';
import type {MapControls, MapInks, MapScene} from '../../device/map/scene';
import {t} from '../../locales';
import type {Size} from '../../rules/geo/projection';
import {type Bounds, boundsOf, type LatLng, toVertex, verticesOf} from '../../rules/geo/shapes';
import {GridMap} from './GridMap';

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
    const points = [...markers, ...lines.flatMap(line => line.segments.flat())].map(toVertex);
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
                    <MapView {...props} height={undefined} onSelect={onSelect && select}>
                        <MapButton icon="close" label={t('common.close')} onPress={onClose} />
                    </MapView>
                </SafeAreaView>
            </SafeAreaProvider>
        </Modal>
    );
}

/** Shapes, markers and lines, over Mapbox where it is set up and loads, and otherwise on a blank grid. */
export function MapView(props: MapViewProps) {
    const {label, height, near, fitKey, children, ...scene} = props;
    const {colors} = useTheme();
    const [size, setSize] = useState<Size | null>(null);
    const [haveTilesFailed, setTilesFailed] = useState(false);
    const [isFullScreen, setFullScreen] = useState(false);
    const controls = useRef<MapControls>(null);
    const embedded = height !== undefined;

    const inks = useMemo(
        (): MapInks => ({
            main: colors.primary,
            selected: colors.onSurface,
            text: colors.onSurface,
            paper: colors.surface,
            ground: colors.background,
            grid: colors.outlineVariant,
        }),
        [colors],
    );

    const extent = extentOf(scene, near);
    const fit = useRef(() => {});
    fit.current = () => controls.current?.show(extent);
    const fitWhen = fitKey ?? `${extent} ${size?.width}`;
    useEffect(() => fit.current(), [fitWhen]);

    const canvas = {scene, inks, controls, embedded, initialBounds: extent};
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
            {TileMap && !haveTilesFailed ? (
                <Suspense>
                    <TileMap {...canvas} onFail={() => setTilesFailed(true)} />
                </Suspense>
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
