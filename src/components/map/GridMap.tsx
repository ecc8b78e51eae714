import {Suspense, useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {Backdrop} from '../../device/map';
import {type CanvasProps, CLOSE_UP_ZOOM, FIT_PADDING} from '../../device/map/scene';
import {type Steering, useWheelAndKeys} from '../../device/map/wheelAndKeys';
import {formatKm, formatNumber} from '../../locales/format';
import {
    type Camera,
    fitCamera,
    panCamera,
    scaleAtZoom,
    scaleBar,
    type Size,
    toWorld,
    zoomCamera,
} from '../../rules/geo/projection';
import type {Bounds} from '../../rules/geo/shapes';
import {CrashBoundary} from '../frame/CrashBoundary';
import {Text} from '../text/Text';
import {Drawing} from './Drawing';
import {SCALE_BAR_PIXELS, SHEET_MARGIN} from './layout';
import {RoadLayers} from './RoadLayers';
import {useBasemap} from './useBasemap';
import {useMapGestures} from './useMapGestures';
import {useUncluttered} from './useUncluttered';

const REDRAW_AFTER_MS = 120;

const fit = (bounds: Bounds, {width, height}: Size) =>
    fitCamera(bounds, {width: width - 2 * FIT_PADDING.x, height: height - 2 * FIT_PADDING.y}, 0);

/** Puts what was drawn for one camera where another would see it. */
const slide = (drawn: Camera, camera: Camera) => [
    {translateX: (drawn.x - camera.x) * camera.scale},
    {translateY: (drawn.y - camera.y) * camera.scale},
    {scale: camera.scale / drawn.scale},
];

/** The map that needs no tiles. While it moves, the last drawing is only slid and scaled, whatever is in it. */
export function GridMap({
    scene: given,
    inks,
    initialBounds,
    controls,
    embedded,
    size,
    label,
}: CanvasProps & {size: Size; label: string}) {
    const [view, setView] = useState(() => {
        const camera = fit(initialBounds, size);
        return {camera, drawn: camera};
    });
    const [hasImagery, setHasImagery] = useState(false);
    const {camera, drawn} = view;
    const jumpTo = (next: Camera) => setView({camera: next, drawn: next});
    const show = (bounds: Bounds) => jumpTo(fit(bounds, size));
    const scene = useUncluttered(given, drawn.scale, inks, show);

    const steering = useMemo((): Steering => {
        const centre = {x: size.width / 2, y: size.height / 2};
        return {
            pan: by => setView(now => ({...now, camera: panCamera(now.camera, by)})),
            zoom: (factor, focus = centre) =>
                setView(now => ({...now, camera: zoomCamera(now.camera, factor, focus, size)})),
        };
    }, [size]);
    useEffect(() => {
        const timer = setTimeout(
            () => setView(now => (now.drawn === now.camera ? now : {...now, drawn: now.camera})),
            REDRAW_AFTER_MS,
        );
        return () => clearTimeout(timer);
    }, [camera]);
    useImperativeHandle(controls, () => ({
        zoomBy: steering.zoom,
        show,
        closeIn: place => jumpTo({...toWorld(place), scale: Math.max(camera.scale, scaleAtZoom(CLOSE_UP_ZOOM))}),
    }));

    const surface = useRef<View>(null);
    useWheelAndKeys(surface, steering, embedded);
    const gestures = useMapGestures({camera, size}, scene, steering, embedded);

    const sheetSize = useMemo(
        () => ({width: size.width + 2 * SHEET_MARGIN, height: size.height + 2 * SHEET_MARGIN}),
        [size],
    );
    const basemap = useBasemap(drawn, sheetSize, !hasImagery);
    const {shapes, markers, lines, handles, here, selectedId} = scene;
    const {metres, pixels} = scaleBar(camera, SCALE_BAR_PIXELS);

    return (
        <>
            {Backdrop && (
                // Mapbox throws on a secret token or a lost WebGL context, and the map must outlive that.
                <CrashBoundary fallback={() => null}>
                    <Suspense>
                        <Backdrop camera={camera} onReady={() => setHasImagery(true)} />
                    </Suspense>
                </CrashBoundary>
            )}
            <View
                ref={surface}
                style={styles.surface}
                accessible
                role="img"
                aria-label={label}
                tabIndex={0}
                {...gestures}>
                <View style={[styles.viewport, OWN_LAYER, sheetSize, {transform: slide(drawn, camera)}]}>
                    {basemap?.size === sheetSize && (
                        <View style={[StyleSheet.absoluteFill, {transform: slide(basemap.camera, drawn)}]}>
                            <RoadLayers paths={basemap.paths} size={sheetSize} />
                        </View>
                    )}
                    <View>
                        <Drawing
                            {...{shapes, markers, lines, handles, here, selectedId, inks}}
                            camera={drawn}
                            size={sheetSize}
                            towns={basemap?.towns}
                            hasGrid={!hasImagery && !basemap?.paths.length}
                        />
                    </View>
                </View>
            </View>
            <View style={[styles.scale, {width: pixels, borderColor: inks.text, backgroundColor: inks.ground}]}>
                <Text variant="labelSmall" numberOfLines={1}>
                    {metres < 1000 ? `${formatNumber(metres)} m` : formatKm(metres / 1000)}
                </Text>
            </View>
            {basemap && (
                <Text variant="labelSmall" color={inks.quiet} style={[styles.credit, {backgroundColor: inks.ground}]}>
                    {basemap.credit}
                </Text>
            )}
        </>
    );
}

/** Lets the browser move the drawing without painting it again. */
const OWN_LAYER = Platform.OS === 'web' ? ({willChange: 'transform'} as ViewStyle) : null;

const styles = StyleSheet.create({
    surface: {flex: 1, overflow: 'hidden'},
    viewport: {position: 'absolute', left: -SHEET_MARGIN, top: -SHEET_MARGIN, pointerEvents: 'none'},
    credit: {position: 'absolute', right: 0, bottom: 0, paddingHorizontal: 8, pointerEvents: 'none'},
    scale: {
        position: 'absolute',
        left: 12,
        top: 2,
        borderBottomWidth: 2,
        alignItems: 'center',
        pointerEvents: 'none',
    },
});
