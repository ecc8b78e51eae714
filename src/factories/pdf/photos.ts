import {degrees, type PDFImage} from 'pdf-lib';
import {inChunks} from '../../lib/chunks';
import {t} from '../../locales';
import {measurePicture} from '../../rules/files/pictures';
import type {PhotosBlock} from './content';
import {COLORS, leadingOf, PAGE, type Canvas, STYLES, WIDTH} from './canvas';

const GAP = 12;
const LOGO = {width: 120, height: 58};

/** By EXIF orientation. Cameras store an upright photo on its side with a note to turn it, which PDF readers ignore. */
const QUARTER_TURNS: Record<number, number> = {3: 2, 4: 2, 5: 3, 6: 1, 7: 1, 8: 3};
/** A PNG is decoded to be embedded, and one from a backup or another device may never have been scaled down. */
const MAX_PNG_PIXELS = 16e6;

async function embed(canvas: Canvas, bytes: Uint8Array | null): Promise<{image: PDFImage; turns: number} | null> {
    // pdf-lib reads a view's whole buffer, so it gets a copy that starts at the first byte.
    const copy = new Uint8Array(bytes ?? []);
    try {
        const {type, width, height, orientation} = await measurePicture({name: '', bytes: copy});
        if (type === 'jpg') {
            return {turns: QUARTER_TURNS[orientation] ?? 0, image: await canvas.document.embedJpg(copy)};
        }
        return width * height > MAX_PNG_PIXELS ? null : {turns: 0, image: await canvas.document.embedPng(copy)};
    } catch {
        return null;
    }
}

function drawImage(canvas: Canvas, image: PDFImage, turns: number, left: number, frame: typeof LOGO): void {
    const [boxWidth, boxHeight] = turns % 2 ? [frame.height, frame.width] : [frame.width, frame.height];
    const {width, height} = image.scaleToFit(boxWidth, boxHeight);
    // An image turns about its bottom left corner, which is found here from the frame's centre.
    const [dx, dy] = [
        [-width, -height],
        [-height, width],
        [width, height],
        [height, -width],
    ][turns];
    const x = left + (frame.width + dx) / 2;
    const y = PAGE.height - canvas.y - (frame.height - dy) / 2;
    canvas.page.drawImage(image, {x, y, width, height, rotate: degrees(-90 * turns)});
}

/** Draws it against the right margin, and gives the width that it takes. */
export async function drawLogo(canvas: Canvas, bytes: Uint8Array): Promise<number> {
    const logo = await embed(canvas, bytes);
    if (!logo) {
        return 0;
    }
    const frame = logo.image.scaleToFit(LOGO.width, LOGO.height);
    drawImage(canvas, logo.image, logo.turns, PAGE.left + WIDTH - frame.width, frame);
    return frame.width + GAP;
}

export async function drawPhotos(canvas: Canvas, {photos, perRow = 2}: PhotosBlock): Promise<void> {
    const width = (WIDTH + GAP) / perRow - GAP;
    const frame = {width, height: width * 0.75};
    for (const row of inChunks(photos, perRow)) {
        const captions = row.map(({caption = ''}) => canvas.wrap(caption, STYLES.small, frame.width, 12));
        const height = frame.height + 3 + Math.max(...captions.map(lines => lines.length)) * leadingOf(STYLES.small);
        canvas.reserve(height);
        for (const [at, {bytes}] of row.entries()) {
            const left = PAGE.left + at * (frame.width + GAP);
            const photo = await embed(canvas, bytes);
            canvas.box(left, canvas.y, frame.width, frame.height, COLORS.tint);
            if (photo) {
                drawImage(canvas, photo.image, photo.turns, left, frame);
            } else {
                const missing = canvas.wrap(t('pdf.photoMissing'), STYLES.small, width - GAP);
                const middle = canvas.y + (frame.height - missing.length * leadingOf(STYLES.small)) / 2;
                canvas.write(missing, left + frame.width / 2, middle, STYLES.small, 'center');
            }
            canvas.write(captions[at], left, canvas.y + frame.height + 3, STYLES.small);
        }
        canvas.y += height + 6;
    }
}
