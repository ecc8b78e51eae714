import {type MapMarker, markerRadius} from '../../device/map/scene';
import {toScreen, type XY} from '../../rules/geo/projection';
import {innerPoint} from '../../rules/geo/shapes';
import type {Town} from '../../rules/roads/roadMap';
import {pointsOn, type ProjectedShape, SCALE_BAR_PIXELS, SHEET_MARGIN, type Viewport} from './layout';

export interface Caption extends XY {
    text: string;
    kind: 'title' | 'town' | 'village';
    /** What it names. */
    anchor: XY;
}

interface Box extends XY {
    width: number;
    height: number;
}

interface Captioned {
    shapes: ProjectedShape[];
    markers: (MapMarker & XY)[];
    towns?: Town[];
    selectedId?: string | null;
}

const LETTER_WIDTH = 7;
const HEIGHT = 14;
const MOST_LETTERS = 22;
const MOST_OF_A_KIND = 80;
/** With more markers in view than either of these allows, their names would bury the map. Zooming in brings them. */
const TITLES = {most: 30, squarePixelsEach: 10_000};
/** The room taken by what lies over the map. */
const BUTTONS = {width: 58, height: 274};
const CREDIT_WIDTH = 230;
const NOTE_HEIGHT = 20;
/** The first of `TOWN_SIZES` that is not a town. */
const VILLAGE = 2;

function shorten(text: string): string {
    const letters = [...text];
    return letters.length > MOST_LETTERS ? `${letters.slice(0, MOST_LETTERS - 1).join('')}…` : text;
}

const widthOf = (text: string) => text.length * LETTER_WIDTH;

const overlap = (a: Box, b: Box) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const holds = (frame: Box, {x, y, width = 0, height = 0}: XY & Partial<Box>) =>
    Math.abs(frame.x - x) <= (frame.width - width) / 2 && Math.abs(frame.y - y) <= (frame.height - height) / 2;

/** The scale, the buttons and the credit. */
function overlaysOn(frame: Box): Box[] {
    const inCorner = (across: number, down: number, width: number, height: number) => ({
        x: frame.x + (across * (frame.width - width)) / 2,
        y: frame.y + (down * (frame.height - height)) / 2,
        width,
        height,
    });
    return [
        inCorner(-1, -1, SCALE_BAR_PIXELS + 12, NOTE_HEIGHT),
        inCorner(1, -1, BUTTONS.width, BUTTONS.height),
        inCorner(1, 1, CREDIT_WIDTH, NOTE_HEIGHT),
    ];
}

/** Below, above, right and left of a round mark. */
function spotsAround({x, y}: XY, radius: number, text: string): XY[] {
    const [across, down] = [radius + 3 + widthOf(text) / 2, radius + 2 + HEIGHT / 2];
    return [
        {x, y: y + down},
        {x, y: y - down},
        {x: x + across, y},
        {x: x - across, y},
    ];
}

/** The names that can be read whole: in view, and covering no marker, button or other name. */
export function captionsOn(viewport: Viewport, {shapes, markers, towns, selectedId}: Captioned): Caption[] {
    const {camera, size} = viewport;
    const [width, height] = [size.width - 2 * SHEET_MARGIN, size.height - 2 * SHEET_MARGIN];
    const frame = {x: size.width / 2, y: size.height / 2, width, height};
    const inView = markers.filter(marker => holds(frame, marker));
    const taken = overlaysOn(frame).concat(
        inView.map(marker => ({...marker, width: 2 * markerRadius(marker), height: 2 * markerRadius(marker)})),
    );
    const captions: Caption[] = [];

    /** With no radius, the name goes on the anchor itself. */
    function place(name: string, kind: Caption['kind'], anchor: XY, radius?: number) {
        const text = shorten(name);
        const box = (radius ? spotsAround(anchor, radius, text) : [anchor])
            .map(({x, y}) => ({x, y, width: widthOf(text), height: HEIGHT}))
            .find(spot => holds(frame, spot) && !taken.some(other => overlap(other, spot)));
        if (box) {
            taken.push(box);
            captions.push({x: box.x, y: box.y, text, kind, anchor});
        }
    }

    const isCrowded = inView.length > Math.min(TITLES.most, (width * height) / TITLES.squarePixelsEach);
    inView
        .filter(marker => !isCrowded || marker.isLandmark || marker.id === selectedId)
        .sort((a, b) => Number(b.id === selectedId) - Number(a.id === selectedId))
        .forEach(marker => marker.title && place(marker.title, 'title', marker, markerRadius(marker)));
    shapes
        .filter(({label, extent}) => label && (extent[2] - extent[0]) * camera.scale > widthOf(shorten(label)) * 0.75)
        .slice(0, MOST_OF_A_KIND)
        .forEach(({boundary, label = ''}) => place(label, 'title', toScreen(innerPoint(boundary), camera, size)));
    pointsOn(viewport, towns)
        .filter(town => holds(frame, town))
        .slice(0, MOST_OF_A_KIND)
        // A town's name keeps far enough off to clear a base at its centre.
        .forEach(town =>
            town.size < VILLAGE ? place(town.name, 'town', town, 8) : place(town.name, 'village', town, 2),
        );
    return captions;
}
