import {clip, endPath, popGraphicsState, pushGraphicsState, rectangle, rgb} from 'pdf-lib';
import type {Camera, Size} from '../../rules/geo/projection';
import type {Basemap} from '../../rules/roads/basemap';
import {type Canvas, COLORS, leadingOf, PAGE, STYLES} from './canvas';

export type BasemapSource = (camera: Camera, size: Size) => Promise<Basemap | null>;

const INKS = {water: rgb(0.62, 0.78, 0.91), road: rgb(0.62, 0.57, 0.48), lane: rgb(0.7, 0.7, 0.65)};
/** On paper, roads as wide as a screen's would outweigh the boundaries. */
const POINTS_PER_PIXEL = 0.55;

/** Fills a map's frame with its roads and water, and credits them. */
export function drawRoads(
    canvas: Canvas,
    {paths, credit}: Basemap,
    frame: {left: number; width: number; height: number},
): void {
    const {page} = canvas;
    const corner = {x: frame.left, y: PAGE.height - canvas.y};
    page.pushOperators(
        pushGraphicsState(),
        rectangle(corner.x, corner.y - frame.height, frame.width, frame.height),
        clip(),
        endPath(),
    );
    for (const {path, ink, width} of paths) {
        page.drawSvgPath(path, {
            ...corner,
            ...(width ? {borderColor: INKS[ink], borderWidth: width * POINTS_PER_PIXEL} : {color: INKS[ink]}),
        });
    }
    page.pushOperators(popGraphicsState());
    canvas.box(
        frame.left,
        canvas.y,
        canvas.widthOf(credit, STYLES.small) + 8,
        leadingOf(STYLES.small) + 2,
        COLORS.tint,
    );
    canvas.write([credit], frame.left + 4, canvas.y + 1, STYLES.small);
}
