import {Suspense, useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {Backdrop} from '../../device/map';
import {type CanvasProps, FIT_PADDING} from '../../device/map/scene';
import {type Steering, useWheelAndKeys} from '../../device/map/wheelAndKeys';
import {formatKm, formatNumber} from '../../locales/format';
import {type Camera, fitCamera, panCamera, scaleBar, type Size, zoomCamera} from '../../rules/geo/projection';
import type {Bounds} from '../../rules/geo/shapes';
import {Text} from '../text/Text';
import {Drawing} from './Drawing';
import {SCALE_BAR_PIXELS} from './layout';
import {useMapGestures} from './useMapGestures';

/** How far the drawing reaches past each edge, so that a pan has something to uncover. */
const MARGIN = 200;
const REDRAW_AFTER_MS = 120;

const fit = (bounds: Bounds, {width, height}: Size) =>
    fitCamera(bounds, {width: width - 2 * FIT_PADDING.x, height: height - 2 * FIT_PADDING.y}, 0);

/** The map that needs no tiles. While it moves, the last drawing is only slid and scaled, whatever is in it. */
export function GridMap({
    scene,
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
        show: bounds => jumpTo(fit(bounds, size)),
    }));

    const surface = useRef<View>(null);
    useWheelAndKeys(surface, steering, embedded);
    const gestures = useMapGestures({camera, size}, scene, steering, embedded);

    const sheetSize = useMemo(() => ({width: size.width + 2 * MARGIN, height: size.height + 2 * MARGIN}), [size]);
    const transform = [
        {translateX: (drawn.x - camera.x) * camera.scale},
        {translateY: (drawn.y - camera.y) * camera.scale},
        {scale: camera.scale / drawn.scale},
    ];
    const {shapes, markers, lines, handles, selectedId} = scene;
    const {metres, pixels} = scaleBar(camera, SCALE_BAR_PIXELS);

    return (
        <>
            {Backdrop && (
                <Suspense>
                    <Backdrop camera={camera} onReady={() => setHasImagery(true)} />
                </Suspense>
            )}
            <View
                ref={surface}
                style={styles.surface}
                accessible
                role="img"
                aria-label={label}
                tabIndex={0}
                {...gestures}>
                <View style={[styles.viewport, OWN_LAYER, sheetSize, {transform}]}>
                    <Drawing
                        {...{shapes, markers, lines, handles, selectedId, inks}}
                        camera={drawn}
                        size={sheetSize}
                        hasGrid={!hasImagery}
                    />
                </View>
            </View>
            <View style={[styles.scale, {width: pixels, borderColor: inks.text, backgroundColor: inks.ground}]}>
                <Text variant="labelSmall" numberOfLines={1}>
                    {metres < 1000 ? `${formatNumber(metres)} m` : formatKm(metres / 1000)}
                </Text>
            </View>
        </>
    );
}

/** Lets the browser move the drawing without painting it again. */
const OWN_LAYER = Platform.OS === 'web' ? ({willChange: 'transform'} as ViewStyle) : null;

const styles = StyleSheet.create({
    surface: {flex: 1, overflow: 'hidden'},
    viewport: {position: 'absolute', left: -MARGIN, top: -MARGIN, pointerEvents: 'none'},
    scale: {
        position: 'absolute',
        left: 12,
        // Captions hang under their markers, so at the foot it would cover the lowest one.
        top: 2,
        borderBottomWidth: 2,
        alignItems: 'center',
        pointerEvents: 'none',
    },
});
