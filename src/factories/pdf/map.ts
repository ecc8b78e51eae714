import {formatKm} from '../../locales/format';
import {fitProjection, innerPoint, offsetByKm, scaleBar, toLatLng, verticesOf} from '../../rules/geo';
import {type Ring, toMultiPolygon} from '../../rules/geo/shapes';
import {type BasemapSource, drawRoads} from './basemap';
import type {MapBlock} from './content';
import {numberVertices} from './vertices';
import {COLORS, leadingOf, PAGE, type Canvas, STYLES, type TextStyle, WIDTH} from './canvas';

const PADDING = 18;
/** With no boundary to frame, points a few steps apart would otherwise fill the map. */
const AROUND_POINT_KM = 0.2;
const LABEL = {size: 8, bold: true};
const PAINTS = {
    outline: {borderColor: COLORS.ink, borderWidth: 0.8, borderDashArray: [4, 2.5]},
    plain: {color: COLORS.paper, borderColor: COLORS.muted, borderWidth: 0.6},
    strong: {color: COLORS.fill, borderColor: COLORS.accent, borderWidth: 1.1},
};

function drawScaleAndNorth(
    canvas: Canvas,
    mapLeft: number,
    height: number,
    {metres, pixels}: ReturnType<typeof scaleBar>,
): void {
    const [left, y] = [mapLeft + 10, canvas.y + height - 9];
    const bar = [
        [left, y - 4],
        [left, y],
        [left + pixels, y],
        [left + pixels, y - 4],
    ];
    canvas.trace([bar], {borderColor: COLORS.ink, borderWidth: 0.8});
    canvas.write([metres < 1000 ? `${metres} m` : formatKm(metres / 1000)], left + pixels + 5, y - 8, STYLES.small);

    const [x, top] = [PAGE.left + WIDTH - 14, canvas.y + 18];
    canvas.write(['N'], x, top - 12, LABEL, 'center');
    canvas.trace(
        [
            [
                [x, top],
                [x + 4, top + 13],
                [x, top + 10],
                [x - 4, top + 13],
            ],
        ],
        {color: COLORS.ink},
        true,
    );
}

/** Gives a function that writes a label on a spot or beside it, wherever it covers none already written. */
function labeller(canvas: Canvas, left: number) {
    const taken: {x: number; top: number; width: number}[] = [];
    const height = leadingOf(LABEL);
    return (text: string | undefined, [spotX, spotY]: number[], isBeside = false, style: TextStyle = LABEL) => {
        const lines = canvas.wrap(text ?? '', style, 110, 1);
        const width = canvas.widthOf(lines[0], style) + 4;
        const aside = width / 2 + 4;
        const offsets = isBeside
            ? [
                  [aside, 0],
                  [0, 11],
                  [0, -11],
                  [-aside, 0],
              ]
            : [[0, 0]];
        const free = offsets
            .map(([dx, dy]) => ({x: spotX + dx, top: spotY + dy - height / 2, width}))
            .filter(({x}) => x - width / 2 > left && x + width / 2 < PAGE.left + WIDTH)
            .find(({x, top}) =>
                taken.every(
                    other => Math.abs(other.top - top) >= height || Math.abs(other.x - x) >= (other.width + width) / 2,
                ),
            );
        if (text && free) {
            taken.push(free);
            canvas.write(lines, free.x, free.top, style, 'center');
        }
    };
}

/** One that is narrower than the page keeps to the right. */
export async function drawMap(
    canvas: Canvas,
    {shapes, points = [], numbered = [], height = 240}: MapBlock,
    basemapFor?: BasemapSource,
    width = WIDTH,
): Promise<void> {
    const left = PAGE.left + WIDTH - width;
    const reach = shapes.length === 0 ? AROUND_POINT_KM : 0;
    const extent = [
        ...shapes.flatMap(shape => verticesOf(shape.boundary).map(toLatLng)),
        ...points.flatMap(point => [offsetByKm(point, reach, reach), offsetByKm(point, -reach, -reach)]),
    ];
    if (extent.length === 0) {
        return;
    }
    const {camera, project} = fitProjection(extent, {width, height}, PADDING);
    canvas.reserve(height);
    const place = (point: {lat: number; lng: number}) => {
        const {x, y} = project(point);
        return [left + x, canvas.y + y];
    };
    const placeRing = (ring: Ring) => ring.map(vertex => place(toLatLng(vertex)));

    canvas.box(left, canvas.y, width, height, COLORS.tint);
    const basemap = await basemapFor?.(camera, {width, height});
    if (basemap) {
        drawRoads(canvas, basemap, {left, width, height});
    }
    for (const {boundary, style = 'strong'} of shapes) {
        // Holes stay unfilled only when they run against their outline, as they do in GeoJSON.
        canvas.trace(toMultiPolygon(boundary).coordinates.flat().map(placeRing), PAINTS[style], true);
    }
    numberVertices(canvas, numbered.map(placeRing));
    const label = labeller(canvas, left);
    shapes.forEach(shape => shape.label && label(shape.label, place(innerPoint(shape.boundary))));
    for (const point of points) {
        const [x, y] = place(point);
        const paint = {color: COLORS.alert, borderColor: COLORS.paper, borderWidth: 1};
        canvas.page.drawCircle({x, y: PAGE.height - y, size: 3.5, ...paint});
        label(point.label, [x, y], true);
    }
    basemap?.towns
        .filter(({y}) => y > PADDING && y < height - PADDING)
        .forEach(town => label(town.name, place(town), false, STYLES.small));
    drawScaleAndNorth(canvas, left, height, scaleBar(camera, Math.min(90, width / 3)));
    canvas.y += height;
}
