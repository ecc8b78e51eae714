import {gpx, kml} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import {refuse} from '../../rules/refusal';
import type {LayerContent} from './layer';

const isFigure = (text: string | null) => !!text?.trim() && Number.isFinite(Number(text));
const elementsNamed = (xml: Document, name: string) => Array.from(xml.getElementsByTagName(name));
const badCoordinate = (value: string) => refuse('boundaries.badCoordinate', '', {value: value.slice(0, 60)});

/** The converter drops a vertex that it cannot read, which would quietly change the area. */
function tidyKmlCoordinates(xml: Document): void {
    for (const element of elementsNamed(xml, 'coordinates')) {
        // Google Earth accepts spaces around the commas, and hand-made files have them.
        const tuples = (element.textContent ?? '')
            .replace(/\s+/g, ' ')
            .replace(/ ?, ?/g, ',')
            .split(' ')
            .filter(Boolean);
        for (const tuple of tuples) {
            const figures = tuple.replace(/,$/, '').split(',');
            if (figures.length < 2 || figures.length > 3 || !figures.every(isFigure)) {
                badCoordinate(tuple);
            }
        }
        element.textContent = tuples.join(' ');
    }
}

function assertGpxCoordinates(xml: Document): void {
    for (const point of [...elementsNamed(xml, 'trkpt'), ...elementsNamed(xml, 'rtept')]) {
        const figures = [point.getAttribute('lat'), point.getAttribute('lon')];
        if (!figures.every(isFigure)) {
            badCoordinate(figures.join(' '));
        }
    }
}

/** KML or GPX. */
export function readXml(text: string): LayerContent {
    const [, prefix, root] =
        /<(\w{1,20}:)?(kml|gpx|Document|Folder|Placemark)[\s>/]/.exec(text) ?? refuse('boundaries.unknownFormat');
    const plain = prefix ? text.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : text;
    // The parser forgives a missing end, so a download cut short would lose its last fields unnoticed.
    if (!new RegExp(`</${root}\\s*>|<${root}[^<>]*/>`).test(plain)) {
        refuse('boundaries.cutShort');
    }
    const errorHandler = (level: string) => level === 'fatalError' && refuse('boundaries.damaged');
    const xml = new DOMParser({errorHandler}).parseFromString(plain, 'text/xml');
    (root === 'gpx' ? assertGpxCoordinates : tidyKmlCoordinates)(xml);
    const features = (root === 'gpx' ? gpx(xml) : kml(xml)).features
        .map(({geometry, properties}) => ({geometry, properties: properties ?? {}}))
        // Image overlays and links to other files come back as rectangles.
        .filter(({properties}) => !properties['@geometry-type']);
    return {features};
}
