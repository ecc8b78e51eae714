import {wktToGeoJSON} from 'betterknown';
import {countOf} from '../../lib/text';
import {readCsv} from '../sheets/readCsv';
import {assertFeatureCount, assertPointCount, type LayerContent} from './layer';

const GEOMETRY = /^(SRID=\d+;)?((MULTI)?(POLYGON|LINESTRING|POINT)\s*Z?M?\s*\(.*)/is;

function geometryOf(text: string): unknown {
    try {
        return wktToGeoJSON(text);
    } catch {
        // Listed with the features whose coordinates cannot be read.
        return {type: 'Polygon'};
    }
}

/** A CSV with a column of well-known text, as the land agency's SIGEF and QGIS write it. */
export function readWktTable(text: string): LayerContent {
    assertPointCount(countOf(',', text));
    const {rows} = readCsv('', text);
    const shapes = rows.map(row => row.map(cell => GEOMETRY.exec(String(cell))?.[2]).find(Boolean));
    const titles = rows[shapes.findIndex(Boolean) - 1] ?? [];
    assertFeatureCount(shapes.filter(Boolean).length);
    const features = shapes.flatMap((shape, at) => {
        const details = titles.map((title, column) => [title, String(rows[at][column] ?? '')] as const);
        const properties = Object.fromEntries(details.filter(([, cell]) => !GEOMETRY.test(cell)));
        return shape ? {geometry: geometryOf(shape), properties} : [];
    });
    return {features};
}
