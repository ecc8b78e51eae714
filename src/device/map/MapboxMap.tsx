/* eslint-disable react-native/no-inline-styles -- a layer's `style` is Mapbox paint, not a view style */
import {
    Camera,
    CircleLayer,
    FillLayer,
    LineLayer,
    MapView,
    PointAnnotation,
    ShapeSource,
    SymbolLayer,
} from '@rnmapbox/maps';
import type {Feature, Point} from 'geojson';
import {type ComponentRef, useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Bounds, toLatLng, toVertex, type Vertex} from '../../rules/geo/shapes';
import {handleFeatures, lineFeatures, markerFeatures, shapeFeatures} from './features';
import './mapbox';
import {CLOSE_UP_ZOOM, FIT_PADDING, MAP_STYLE, type TileMapProps} from './scene';

const LONE_POINT_ZOOM = 13.5;
const padding = {
    paddingTop: FIT_PADDING.y,
    paddingBottom: FIT_PADDING.y,
    paddingLeft: FIT_PADDING.x,
    paddingRight: FIT_PADDING.x,
};

function viewOf([west, south, east, north]: Bounds) {
    return west === east && south === north
        ? {centerCoordinate: [west, south], zoomLevel: LONE_POINT_ZOOM}
        : {bounds: {sw: [west, south], ne: [east, north]}, padding};
}

const placeOf = (feature: Feature) => toLatLng((feature.geometry as Point).coordinates as Vertex);

export default function MapboxMap({scene, inks, initialBounds, controls, embedded, onZoom, onFail}: TileMapProps) {
    const map = useRef<MapView>(null);
    const camera = useRef<ComponentRef<typeof Camera>>(null);
    const hasStyle = useRef(false);
    useImperativeHandle(controls, () => ({
        show: bounds => camera.current?.setCamera({...viewOf(bounds), animationDuration: 0}),
        closeIn: place =>
            void map.current?.getZoom().then(zoom =>
                camera.current?.setCamera({
                    centerCoordinate: toVertex(place),
                    zoomLevel: Math.max(zoom, CLOSE_UP_ZOOM),
                    animationDuration: 200,
                }),
            ),
        zoomBy: factor =>
            void map.current?.getZoom().then(zoom => camera.current?.zoomTo(zoom + Math.log2(factor), 200)),
    }));

    const shapes = useMemo(() => shapeFeatures(scene.shapes, inks.main), [scene.shapes, inks]);
    const lines = useMemo(() => lineFeatures(scene.lines, inks.main), [scene.lines, inks]);
    const markers = useMemo(() => markerFeatures(scene.markers, inks.main), [scene.markers, inks]);
    const handles = useMemo(() => handleFeatures(scene.handles), [scene.handles]);
    const here = useMemo(
        () => markerFeatures(scene.here ? [{...scene.here, id: 'here'}] : [], inks.here),
        [scene.here, inks],
    );
    const held = scene.handles?.find(handle => handle.id === scene.selectedId);

    const select = ({features}: {features: Feature[]}) => scene.onSelect?.(features[0].properties?.id);
    const selectUnlessDrawing = scene.onPress ? undefined : select;
    const ifSelected = <Value,>(then: Value, otherwise: Value) =>
        ['case', ['==', ['get', 'id'], scene.selectedId ?? ''], then, otherwise] as const;
    const color = ['get', 'color'] as const;
    const width = ['get', 'width'] as const;
    const radius = ['get', 'radius'] as const;
    const lettering = {textSize: 12, textColor: inks.text, textHaloColor: inks.paper, textHaloWidth: 1.5};

    return (
        <MapView
            ref={map}
            style={StyleSheet.absoluteFill}
            styleURL={MAP_STYLE}
            projection="mercator"
            rotateEnabled={false}
            pitchEnabled={false}
            scrollEnabled={!embedded}
            onPress={feature => scene.onPress?.(placeOf(feature))}
            onMapIdle={({properties}) => onZoom(properties.zoom)}
            onDidFinishLoadingStyle={() => (hasStyle.current = true)}
            // Once the style is in, this only means a missing tile, which must not take a working map away.
            onMapLoadingError={() => hasStyle.current || onFail()}>
            <Camera ref={camera} defaultSettings={viewOf(initialBounds)} />
            <ShapeSource id="shapes" shape={shapes} onPress={selectUnlessDrawing}>
                <FillLayer
                    id="fills"
                    filter={['!', ['get', 'outline']]}
                    style={{fillColor: color, fillOpacity: 0.35}}
                />
                <LineLayer
                    id="edges"
                    style={{
                        lineColor: ifSelected<string | typeof color>(inks.selected, color),
                        lineWidth: ifSelected(4, 2),
                    }}
                />
                <SymbolLayer id="names" style={{...lettering, textField: ['get', 'label']}} />
            </ShapeSource>
            <ShapeSource id="lines" shape={lines}>
                <LineLayer id="solid" filter={['!', ['get', 'dashed']]} style={{lineColor: color, lineWidth: width}} />
                <LineLayer
                    id="dashed"
                    filter={['get', 'dashed']}
                    style={{lineColor: color, lineWidth: width, lineDasharray: [2, 2]}}
                />
            </ShapeSource>
            <ShapeSource id="markers" shape={markers} onPress={selectUnlessDrawing}>
                <CircleLayer
                    id="pins"
                    style={{
                        circleColor: color,
                        circleRadius: radius,
                        circleStrokeColor: ifSelected(inks.selected, inks.paper),
                        circleStrokeWidth: ifSelected(4, 2),
                    }}
                />
                <SymbolLayer
                    id="titles"
                    style={{...lettering, textField: ['get', 'title'], textAnchor: 'top', textOffset: [0, 1.3]}}
                />
                <SymbolLayer
                    id="numbers"
                    style={{textField: ['get', 'label'], textSize: 13, textColor: inks.paper, textAllowOverlap: true}}
                />
            </ShapeSource>
            <ShapeSource id="here" shape={here}>
                <CircleLayer id="halo" style={{circleColor: color, circleRadius: 16, circleOpacity: 0.25}} />
                <CircleLayer
                    id="device"
                    style={{
                        circleColor: color,
                        circleRadius: radius,
                        circleStrokeColor: inks.paper,
                        circleStrokeWidth: 2,
                    }}
                />
            </ShapeSource>
            <ShapeSource id="handles" shape={handles} onPress={select} hitbox={HITBOX}>
                <CircleLayer
                    id="grips"
                    style={{
                        circleColor: inks.paper,
                        circleRadius: radius,
                        circleStrokeColor: inks.main,
                        circleStrokeWidth: 2,
                    }}
                />
            </ShapeSource>
            {held && (
                // Each annotation is a native view, so only the chosen vertex gets one.
                <PointAnnotation
                    key={held.id}
                    id={held.id}
                    coordinate={toVertex(held)}
                    draggable
                    onDragEnd={feature => scene.onDrag?.(held.id, placeOf(feature), true)}>
                    <View style={[styles.held, {backgroundColor: inks.selected, borderColor: inks.paper}]} />
                </PointAnnotation>
            )}
        </MapView>
    );
}

const HITBOX = {width: 32, height: 32};
const styles = StyleSheet.create({held: {width: 28, height: 28, borderRadius: 14, borderWidth: 3}});
