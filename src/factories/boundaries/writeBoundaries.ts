import type {NamedBytes} from '../../rules/files';
import {type Boundary, toMultiPolygon, type Vertex} from '../../rules/geo/shapes';
import {cleanText} from '../sheets/sheet';

export type BoundaryFormat = 'kml' | 'geojson';

export interface NamedBoundary {
    name: string;
    boundary: Boundary;
    areaHa: number | null;
    tenure?: string;
    notes?: string;
}

const attributesOf = ({areaHa, tenure, notes}: NamedBoundary) => ({area_ha: areaHa, tenure, notes: notes || undefined});

const escapeXml = (text: string) =>
    cleanText(text)
        .replace(/[\ufffe\uffff]/g, '')
        .replace(/[<>&"]/g, character => `&#${character.charCodeAt(0)};`);

function kmlPolygon(rings: Vertex[][]): string {
    const sides = rings.map((ring, index) => {
        const side = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
        const coordinates = ring.map(vertex => vertex.map(degrees => degrees.toFixed(9))).join(' ');
        return `<${side}><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></${side}>`;
    });
    return `<Polygon>${sides.join('')}</Polygon>`;
}

function kmlPlacemark(field: NamedBoundary): string {
    const data = Object.entries(attributesOf(field))
        .filter(([, value]) => value)
        .map(([name, value]) => `<Data name="${name}"><value>${escapeXml(String(value))}</value></Data>`);
    const polygons = toMultiPolygon(field.boundary).coordinates.map(kmlPolygon);
    return `<Placemark><name>${escapeXml(field.name)}</name><styleUrl>#field</styleUrl>
<ExtendedData>${data.join('')}</ExtendedData>
${polygons.length > 1 ? `<MultiGeometry>${polygons.join('')}</MultiGeometry>` : polygons[0]}</Placemark>`;
}

function toKml(title: string, fields: NamedBoundary[]): string {
    return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escapeXml(title)}</name>
<Style id="field"><LineStyle><color>ff00ffff</color><width>2</width></LineStyle><PolyStyle><color>3300ffff</color></PolyStyle></Style>
${fields.map(kmlPlacemark).join('\n')}
</Document></kml>
`;
}

function toGeoJson(name: string, fields: NamedBoundary[]): string {
    const features = fields.map(field => ({
        type: 'Feature',
        properties: {name: field.name, ...attributesOf(field)},
        geometry: toMultiPolygon(field.boundary),
    }));
    return JSON.stringify({type: 'FeatureCollection', name, features});
}

export function writeBoundaries(title: string, fields: NamedBoundary[], format: BoundaryFormat): NamedBytes {
    const text = (format === 'kml' ? toKml : toGeoJson)(title, fields);
    return {name: `${title}.${format}`, bytes: new TextEncoder().encode(text)};
}
