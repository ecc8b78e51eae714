import {gpx, kml} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import {inChunks} from '../../lib/chunks';
import {sum} from '../../lib/lists';
import {assertRefusal, Refusal, refuse} from '../../rules/refusal';
import {countOf} from '../../lib/text';
import {partfieldsIn} from './isoxml';
import {
    assertFeatureCount,
    assertPointCount,
    MOST_POINTS_READ,
    TOO_MANY_VERTICES,
    type LayerContent,
    type Pause,
    type RawFeature,
} from './layer';

const CHARACTERS_PER_TURN = 8000;
const MOST_TAG_NAMES = 500;
/** A GPX point may bring its time, height and a device's own figures. */
const MOST_TAGS = 8 * MOST_POINTS_READ;

const isFigure = (text: string | null) => !!text?.trim() && Number.isFinite(Number(text));
const elementsNamed = (xml: Element, name: string) => Array.from(xml.getElementsByTagName(name));
const badCoordinate = (value: string) => refuse('boundaries.badCoordinate', '', {value: value.slice(0, 60)});

const isTuple = (figures: string[]) => figures.length >= 2 && figures.length <= 3 && figures.every(isFigure);

/**
 * Some programs put commas between points too, or only spaces. The figures then go in twos or in threes, whichever
 * alone keeps each point within a degree of the one before.
 */
function regrouped(tuples: string[]): string[] | null {
    const figures = tuples.join(',').split(',').filter(Boolean);
    const fits = (size: number) =>
        figures.length % size === 0 &&
        figures.every(
            (figure, at) => at < size || at % size === 2 || Math.abs(Number(figure) - Number(figures[at - size])) < 1,
        );
    // With no decimal point anywhere, the commas may be decimal ones.
    const sizes = figures.every(isFigure) && figures.some(figure => figure.includes('.')) ? [2, 3].filter(fits) : [];
    return sizes.length === 1 ? inChunks(figures, sizes[0]).map(String) : null;
}

/** The converter drops a vertex that it cannot read, which would quietly change the area. */
function tidyKmlCoordinates(xml: Element): void {
    for (const element of elementsNamed(xml, 'coordinates')) {
        // Google Earth accepts spaces around the commas, and hand-made files have them.
        const tuples = (element.textContent ?? '')
            .replace(/\s+/g, ' ')
            .replace(/ ?, ?/g, ',')
            .split(' ')
            .filter(Boolean);
        const odd = tuples.find(tuple => !isTuple(tuple.replace(/,$/, '').split(',')));
        element.textContent = (odd === undefined ? tuples : regrouped(tuples) ?? badCoordinate(odd)).join(' ');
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
function takeOutUnreadable(batch: Element, check: Format['check']): Map<number, RawFeature> {
    const unreadable = new Map<number, RawFeature>();
    (Array.from(batch.childNodes) as Element[]).forEach((element, at) => {
        try {
            check?.(element);
        } catch (error) {
            assertRefusal(error);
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
            assertFeatureCount(texts.push(text.slice(start, end)));
            start = -1;
        }
    }
    return start < 0 ? texts : refuse('boundaries.damaged');
}

interface Format {
    featureTags: string;
    check?(feature: Element): void;
    read(xml: Document): {features: {geometry: unknown; properties: RawFeature['properties'] | null}[]};
}

const KML: Format = {featureTags: 'Placemark', check: tidyKmlCoordinates, read: kml};
const GPX: Format = {featureTags: 'trk|rte|wpt', check: assertGpxCoordinates, read: gpx};
const ISOXML: Format = {featureTags: 'PFD', read: xml => ({features: partfieldsIn(xml.documentElement)})};
const FORMAT_BY_ROOT: Record<string, Format> = {
    kml: KML,
    Document: KML,
    Folder: KML,
    Placemark: KML,
    gpx: GPX,
    ISO11783_TaskData: ISOXML,
    XFC: ISOXML,
};
const ROOT = new RegExp(`<(\\w{1,20}:)?(${Object.keys(FORMAT_BY_ROOT).join('|')})[\\s>/]`);

function parseFeatures(text: string, format: Format): RawFeature[] {
    // The parser searches the whole text once for each new name.
    if (text.length > 2 * CHARACTERS_PER_TURN && new Set(text.match(/<[^\s<>/]+/g)).size > MOST_TAG_NAMES) {
        refuse('boundaries.damaged');
    }
    const errorHandler = (level: string) => level === 'fatalError' && refuse('boundaries.damaged');
    const xml = new DOMParser({errorHandler}).parseFromString(`<batch>${text}</batch>`, 'text/xml');
    const unreadable = takeOutUnreadable(xml.documentElement, format.check);
    const read = format
        .read(xml)
        .features.map(({geometry, properties}): RawFeature => ({geometry, properties: properties ?? {}}));
    unreadable.forEach((feature, at) => read.splice(at, 0, feature));
    return read;
}

/** Roughly, without parsing: a KML point has one comma or two, and a GPX point has a latitude. */
const pointsIn = (feature: string) => countOf(',', feature) / 2 + countOf(' lat=', feature);

/** KML, GPX or ISOXML, parsed a few features at a time: the whole of a large file would freeze the screen and fill the memory. */
export async function readXml(text: string, pause: Pause): Promise<LayerContent> {
    const {1: prefix, 2: root, index} = ROOT.exec(text) ?? refuse('boundaries.unknownFormat');
    if (/<!ENTITY\s/.test(text.slice(0, index))) {
        refuse('boundaries.ownEntities');
    }
    const plain = prefix ? text.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : text;
    // A download cut short between two fields would otherwise lose the rest unnoticed.
    if (!new RegExp(`</${root}\\s*>|<${root}[^<>]*/>`).test(plain)) {
        refuse('boundaries.cutShort');
    }
    const format = FORMAT_BY_ROOT[root];
    const texts = featureTexts(plain, format.featureTags);
    const points = texts.map(pointsIn);
    assertPointCount(sum(points));
    const isTooLarge = texts.map((feature, at) => points[at] > MOST_POINTS_READ || countOf('<', feature) > MOST_TAGS);

    const features: RawFeature[] = [];
    for (let at = 0; at < texts.length; ) {
        await pause(at / texts.length);
        let batch = '';
        while (at < texts.length && !isTooLarge[at] && batch.length < CHARACTERS_PER_TURN) {
            batch += texts[at++];
        }
        features.push(...parseFeatures(batch, format));
        if (isTooLarge[at]) {
            const name = /<name>([^<&]*)/.exec(texts[at++])?.[1];
            features.push({geometry: null, properties: {name}, problem: TOO_MANY_VERTICES});
        }
    }
    if (features.length > 0 && features.every(feature => feature.problem)) {
        throw new Refusal(features.slice(0, 1).flatMap(feature => feature.problem ?? []));
    }
    return {features};
}
