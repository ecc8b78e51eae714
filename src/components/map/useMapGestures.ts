import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import type {MapScene} from '../../device/map/scene';
import type {Steering} from '../../device/map/wheelAndKeys';
import {fromScreen, type XY} from '../../rules/geo/projection';
import {isInside} from '../../rules/geo/shapes';
import {isNewTap} from '../controls/doubleTap';
import {handlesOn, pixelsApart, pointsOn, type Viewport} from './layout';

const TAP_SLOP = 6;
const REACH = {vertex: 24, between: 14, marker: 24};

interface Gesture {
    /** The map's corner on the page. */
    origin: XY;
    start: XY;
    fingers: XY[];
    handle?: XY & {id: string};
    hasMoved: boolean;
}

function nearest<Point extends XY>(points: Point[], at: XY, reachOf: (point: Point) => number): Point | undefined {
    return points
        .filter(point => pixelsApart(point, at) <= reachOf(point))
        .sort((a, b) => pixelsApart(a, at) - pixelsApart(b, at))[0];
}

const middleOf = ([a, b = a]: XY[]): XY => ({x: (a.x + b.x) / 2, y: (a.y + b.y) / 2});

/** Tap, drag a handle, pan and pinch, through the responder system that phones and browsers share. */
export function useMapGestures(viewport: Viewport, scene: MapScene, steering: Steering, embedded: boolean): ViewProps {
    const current = useRef<Gesture>(null);
    const groundAt = (at: XY) => fromScreen(at, viewport.camera, viewport.size);

    function tap(at: XY) {
        const ground = groundAt(at);
        if (scene.onPress) {
            return scene.onPress(ground);
        }
        const shapes = scene.shapes?.filter(shape => isInside(ground, shape.boundary)) ?? [];
        const hit =
            nearest(pointsOn(viewport, scene.markers), at, () => REACH.marker) ??
            shapes.filter(shape => !shape.outline).pop() ??
            shapes.pop();
        return hit && scene.onSelect?.(hit.id);
    }

    function move({nativeEvent}: GestureResponderEvent) {
        const gesture = current.current;
        if (!gesture || nativeEvent.touches.length === 0) {
            return;
        }
        const {origin, start, handle, hasMoved, fingers: before} = gesture;
        const fingers = nativeEvent.touches.map(({pageX, pageY}) => ({x: pageX - origin.x, y: pageY - origin.y}));
        if (!hasMoved && fingers.length === 1 && pixelsApart(fingers[0], start) < TAP_SLOP) {
            return;
        }
        Object.assign(gesture, {fingers, hasMoved: true, handle: fingers.length === 1 ? handle : undefined});
        if (gesture.handle) {
            const to = {x: gesture.handle.x + fingers[0].x - start.x, y: gesture.handle.y + fingers[0].y - start.y};
            scene.onDrag?.(gesture.handle.id, groundAt(to), !hasMoved);
        } else if (fingers.length === before.length) {
            const [from, to] = [middleOf(before), middleOf(fingers)];
            steering.pan({x: to.x - from.x, y: to.y - from.y});
            if (fingers.length > 1) {
                steering.zoom(pixelsApart(fingers[0], fingers[1]) / (pixelsApart(before[0], before[1]) || 1), to);
            }
        }
    }

    return {
        onStartShouldSetResponder: () => true,
        onResponderTerminationRequest: () => embedded,
        onResponderGrant({nativeEvent: {pageX, pageY, locationX, locationY}}) {
            const start = {x: locationX, y: locationY};
            const handle = nearest(
                handlesOn(viewport, scene.handles, scene.selectedId),
                start,
                ({kind}) => REACH[kind],
            );
            const origin = {x: pageX - locationX, y: pageY - locationY};
            current.current = {origin, start, handle, fingers: [start], hasMoved: false};
            // On Android, true keeps a scrolling parent from taking the gesture.
            return !embedded;
        },
        onResponderMove: move,
        onResponderRelease(event) {
            const gesture = current.current;
            if (gesture && !gesture.hasMoved && isNewTap(event)) {
                return gesture.handle ? scene.onSelect?.(gesture.handle.id) : tap(gesture.start);
            }
        },
    };
}
