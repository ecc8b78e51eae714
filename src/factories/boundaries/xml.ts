import {gpx, kml} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import {inChunks} from '../../rules/chunks';
import {Refusal, refuse} from '../../rules/refusal';
import {assertFeatureCount, type LayerContent, type Pause, type RawFeature} from './layer';

const FEATURES_PER_TURN = 10;

const isFigure = (text: string | null) => !!text?.trim() && Number.isFinite(Number(text));
const elementsNamed = (xml: Element, name: string) => Array.from(xml.getElementsByTagName(name));
const badCoordinate = (value: string) => refuse('boundaries.badCoordinate', '', {value: value.slice(0, 60)});

/** The converter drops a vertex that it cannot read, which would quietly change the area. */
function tidyKmlCoordinates(xml: Element): void {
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

function assertGpxCoordinates(xml: Element): void {
    for (const point of [...elementsNamed(xml, 'trkpt'), ...elementsNamed(xml, 'rtept')]) {
        const figures = [point.getAttribute('lat'), point.getAttribute('lon')];
        if (!figures.every(isFigure)) {
            badCoordinate(figures.join(' '));
        }
    }
}

/** Takes out the features that have a coordinate that cannot be read, so that the others can still be imported. */
function takeOutUnreadable(batch: Element, check: (feature: Element) => void): Map<number, RawFeature> {
    const unreadable = new Map<number, RawFeature>();
    (Array.from(batch.childNodes) as Element[]).forEach((element, at) => {
        try {
            check(element);
        } catch (error) {
            if (!(error instanceof Refusal)) {
                throw error;
            }
            const name = elementsNamed(element, 'name')[0]?.textContent;
            unreadable.set(at, {geometry: null, properties: {name}, problem: error.problems[0]});
            batch.removeChild(element);
        }
    });
    return unreadable;
}

/** The text of each feature's element. Comments and CDATA, which may hold anything, are stepped over. */
function featureTexts(text: string, names: string): string[] {
    const marks = new RegExp(`<!--|<!\\[CDATA\\[|<(/?)(?:${names})(?=[\\s>/])`, 'g');
    const after = (end: string) => text.indexOf(end, marks.lastIndex) + end.length;
    const texts: string[] = [];
    let start = -1;
    for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
        const isTag = mark[1] !== undefined;
        const end = after(isTag ? '>' : mark[0] === '<!--' ? '-->' : ']]>');
        if (end <= marks.lastIndex || (isTag && (mark[1] === '/') === start < 0)) {
            refuse('boundaries.damaged');
        }
        marks.lastIndex = end;
        start = isTag && start < 0 ? mark.index : start;
        if (isTag && (mark[1] === '/' || text[end - 2] === '/')) {
            texts.push(text.slice(start, end));
            start = -1;
        }
    }
    return start < 0 ? texts : refuse('boundaries.damaged');
}

/** KML or GPX, parsed a few features at a time: the whole of a large file would freeze the screen and fill the memory. */
export async function readXml(text: string, pause: Pause): Promise<LayerContent> {
    const [, prefix, root] =
        /<(\w{1,20}:)?(kml|gpx|Document|Folder|Placemark)[\s>/]/.exec(text) ?? refuse('boundaries.unknownFormat');
    const plain = prefix ? text.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : text;
    // A download cut short between two fields would otherwise lose the rest unnoticed.
    if (!new RegExp(`</${root}\\s*>|<${root}[^<>]*/>`).test(plain)) {
        refuse('boundaries.cutShort');
    }
    const texts = featureTexts(plain, root === 'gpx' ? 'trk|rte|wpt' : 'Placemark');
    assertFeatureCount(texts.length);

    const errorHandler = (level: string) => level === 'fatalError' && refuse('boundaries.damaged');
    const features: RawFeature[] = [];
    for (const batch of inChunks(texts, FEATURES_PER_TURN)) {
        await pause(features.length / texts.length);
        const xml = new DOMParser({errorHandler}).parseFromString(`<batch>${batch.join('')}</batch>`, 'text/xml');
        const unreadable = takeOutUnreadable(
            xml.documentElement,
            root === 'gpx' ? assertGpxCoordinates : tidyKmlCoordinates,
        );
        const read = (root === 'gpx' ? gpx(xml) : kml(xml)).features.map(
            ({geometry, properties}): RawFeature => ({geometry, properties: properties ?? {}}),
        );
        unreadable.forEach((feature, at) => read.splice(at, 0, feature));
        features.push(...read);
    }
    if (features.length > 0 && features.every(feature => feature.problem)) {
        throw new Refusal(features.slice(0, 1).flatMap(feature => feature.problem ?? []));
    }
    return {features};
}
