import {refuse} from '../../rules/refusal';
import {countOf} from '../../lib/text';
import {assertFeatureCount, assertPointCount, type LayerContent, type RawFeature} from './layer';

interface Node {
    type?: unknown;
    features?: unknown;
    geometry?: unknown;
    geometries?: unknown;
    coordinates?: unknown;
    properties?: unknown;
    crs?: {properties?: {name?: unknown; code?: unknown}};
}

const WEB_MERCATOR = [3857, 900913];
/** The EPSG codes of each run of UTM zones: WGS 84, then SIRGAS 2000, ETRS89 and NAD83, all within 2 m of it. */
const UTM_CODES = [
    {first: 32601, last: 32660, firstZone: 1, side: ''},
    {first: 32701, last: 32760, firstZone: 1, side: '+south'},
    {first: 31965, last: 31976, firstZone: 11, side: ''},
    {first: 31977, last: 31985, firstZone: 17, side: '+south'},
    {first: 25828, last: 25838, firstZone: 28, side: ''},
    {first: 26901, last: 26923, firstZone: 1, side: ''},
];

/** A text, which stays; else Python's NaN and Infinity, or a comment that editing by hand left. */
const NOT_JSON = /("[^"\\]*(?:\\.[^"\\]*)*"?)|(NaN|-?Infinity)|\/\/.*|\/\*[^]*?(?:\*\/|$)/g;
const LAST_COMMA = /("[^"\\]*(?:\\.[^"\\]*)*"?)|,(?=\s*[\]}])/g;

function parseJson(text: string): unknown {
    let json = /NaN|Infinity|\/[/*]/.test(text)
        ? text.replace(NOT_JSON, (_, kept, figure) => kept ?? (figure ? 'null' : ''))
        : text;
    json = /,\s*[\]}]/.test(json) ? json.replace(LAST_COMMA, '$1') : json;
    try {
        // One feature to a line is a form of GeoJSON too.
        return JSON.parse(`[${json.replace(/}[ \r]*\n\s*{/g, '},{')}]`);
    } catch (error) {
        return refuse('boundaries.badJson', '', {detail: (error as Error).message.replace(/\s+/g, ' ').slice(0, 120)});
    }
}

function featuresIn(value: unknown): RawFeature[] {
    const node = (value ?? {}) as Node;
    if (Array.isArray(value) || Array.isArray(node.features)) {
        return ((node.features ?? value) as unknown[]).flatMap(featuresIn);
    }
    const properties = Object(node.properties);
    if (node.geometry !== undefined) {
        return [{geometry: node.geometry, properties}];
    }
    return node.coordinates || node.geometries ? [{geometry: node, properties}] : [];
}

function projectionOf(code: number): string | null {
    const run = UTM_CODES.find(({first, last}) => code >= first && code <= last);
    if (run) {
        return `+proj=utm +zone=${run.firstZone + code - run.first} ${run.side} +datum=WGS84`;
    }
    return WEB_MERCATOR.includes(code) ? 'EPSG:3857' : null;
}

function convert(node: Node | null, toDegrees: (position: number[]) => number[]): unknown {
    const walk = (value: unknown): unknown => {
        if (!Array.isArray(value)) {
            return value;
        }
        return Number.isFinite(value[0]) && Number.isFinite(value[1]) ? toDegrees(value.slice(0, 2)) : value.map(walk);
    };
    const geometries = Array.isArray(node?.geometries) && node.geometries.map(part => convert(part, toDegrees));
    return node && {...node, geometries, coordinates: walk(node.coordinates)};
}

export async function readGeoJson(text: string): Promise<LayerContent> {
    // Each point is a list of up to four figures, and parsing makes them all at once.
    assertPointCount(Math.max(countOf('[', text) + countOf('{', text), countOf(',', text) / 4));
    const nodes = parseJson(text) as (Node | null)[];
    const features = featuresIn(nodes);
    assertFeatureCount(features.length);
    // The standard allows only degrees, but QGIS keeps a layer's own projection and names it here.
    const crs = nodes[0]?.crs?.properties;
    const stated = String(crs?.name ?? crs?.code ?? '').slice(0, 80);
    const projection = projectionOf(Number(/\d+$/.exec(stated)?.[0]));
    if (!projection) {
        return {features, unknownProjection: stated || undefined};
    }
    const converter = (await import('proj4')).default(projection);
    const toDegrees = (position: number[]) => converter.inverse(position);
    return {features: features.map(feature => ({...feature, geometry: convert(feature.geometry as Node, toDegrees)}))};
}
