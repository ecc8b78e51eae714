import type {Feature, FeatureCollection, Geometry} from 'geojson';
import {toMultiPolygon, toVertex} from '../../rules/geo/shapes';
import {LINE_WIDTH, type MapHandle, type MapLine, type MapMarker, type MapShape, markerRadius} from './scene';

function collect<Item>(items: Item[], toFeature: (item: Item) => [Geometry, object]): FeatureCollection {
    const features = items
        .map(toFeature)
        .map(([geometry, properties]): Feature => ({type: 'Feature', geometry, properties}));
    return {type: 'FeatureCollection', features};
}

export function shapeFeatures(shapes: MapShape[] = [], ink: string) {
    return collect(shapes, ({id, boundary, color = ink, label = '', outline = false}) => [
        toMultiPolygon(boundary),
        {id, color, label, outline},
    ]);
}

export function lineFeatures(lines: MapLine[] = [], ink: string) {
    return collect(lines, ({segments, color = ink, dashed = false, width = LINE_WIDTH}) => [
        {type: 'MultiLineString', coordinates: segments.filter(run => run.length > 1).map(run => run.map(toVertex))},
        {color, dashed, width},
    ]);
}

export function markerFeatures(markers: MapMarker[] = [], ink: string) {
    return collect(markers, ({id, color = ink, label = '', title = '', ...point}) => [
        {type: 'Point', coordinates: toVertex(point)},
        {id, color, title, label: String(label), radius: markerRadius({id, label, ...point})},
    ]);
}

export function handleFeatures(handles: MapHandle[] = []) {
    return collect(handles, ({id, kind, ...point}) => [
        {type: 'Point', coordinates: toVertex(point)},
        {id, radius: kind === 'vertex' ? 8 : 4},
    ]);
}
