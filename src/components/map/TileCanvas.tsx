import {Suspense, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TileMap} from '../../device/map';
import type {CanvasProps} from '../../device/map/scene';
import {watchNetwork} from '../../device/network';
import {scaleAtZoom} from '../../rules/geo/projection';
import {isNewTap} from '../controls/doubleTap';
import {useUncluttered} from './useUncluttered';

/** Until the map tells its zoom, only markers in the very same place are parted. */
const CLOSEST_ZOOM = 20;

/** Whether Mapbox draws. Once it has failed, it is tried again when the signal returns or when the user asks. */
export function useTiles() {
    const [hasFailed, setFailed] = useState(false);
    useEffect(() => {
        let wasOffline = false;
        const onChange = (isOnline: boolean) => {
            setFailed(!(isOnline && wasOffline));
            wasOffline = !isOnline;
        };
        return hasFailed ? watchNetwork(onChange) : undefined;
    }, [hasFailed]);
    return {areShown: !!TileMap && !hasFailed, hasFailed, fail: () => setFailed(true), retry: () => setFailed(false)};
}

export function TileCanvas(props: CanvasProps & {onFail(): void}) {
    const [zoom, setZoom] = useState(CLOSEST_ZOOM);
    const scene = useUncluttered(props.scene, scaleAtZoom(zoom), props.inks, bounds =>
        props.controls.current?.show(bounds),
    );
    // Mapbox tells of a tap without its time, so the touch is judged as it starts.
    const isEcho = useRef(false);
    const unlessEcho = <Target,>(handle?: (target: Target) => void) =>
        handle && ((target: Target) => void (isEcho.current || handle(target)));
    const guarded = {...scene, onPress: unlessEcho(scene.onPress), onSelect: unlessEcho(scene.onSelect)};
    return (
        <View style={StyleSheet.absoluteFill} onTouchStart={event => (isEcho.current = !isNewTap(event))}>
            <Suspense>{TileMap && <TileMap {...props} scene={guarded} onZoom={setZoom} />}</Suspense>
        </View>
    );
}
