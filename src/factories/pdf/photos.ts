import {degrees, type PDFImage} from 'pdf-lib';
import {t} from '../../locales';
import type {PhotosBlock} from './content';
import {COLORS, leadingOf, PAGE, type Sheet, STYLES, WIDTH} from './sheet';

const GAP = 12;
const FRAME = {width: (WIDTH - GAP) / 2, height: ((WIDTH - GAP) / 2) * 0.75};

const EXIF = {segment: 0xffe1, name: 0x45786966, orientationTag: 0x0112};
const QUARTER_TURNS: Record<number, number> = {3: 2, 4: 2, 5: 3, 6: 1, 7: 1, 8: 3};

/** Cameras store an upright photo on its side with a note to turn it, and PDF readers ignore that note. */
export function quarterTurnsOf(jpeg: Uint8Array): number {
    const view = new DataView(jpeg.buffer);
    for (let at = 2; jpeg[at] === 0xff && jpeg[at + 1] >= 0xe0; at += 2 + view.getUint16(at + 2)) {
        if (view.getUint16(at) === EXIF.segment && view.getUint32(at + 4) === EXIF.name) {
            const isLittleEndian = jpeg[at + 10] === 0x49;
            const short = (offset: number) => view.getUint16(offset, isLittleEndian);
            const directory = at + 10 + view.getUint32(at + 14, isLittleEndian);
            const entries = Array.from({length: short(directory)}, (_, index) => directory + 2 + index * 12);
            const entry = entries.find(offset => short(offset) === EXIF.orientationTag);
            return entry ? QUARTER_TURNS[short(entry + 8)] ?? 0 : 0;
        }
    }
    return 0;
}

async function embed(sheet: Sheet, bytes: Uint8Array | null): Promise<{image: PDFImage; turns: number} | null> {
    // pdf-lib reads a view's whole buffer, so it gets a copy that starts at the first byte.
    const copy = new Uint8Array(bytes ?? []);
    try {
        return copy[0] === 0xff
            ? {turns: quarterTurnsOf(copy), image: await sheet.document.embedJpg(copy)}
            : {turns: 0, image: await sheet.document.embedPng(copy)};
    } catch {
        return null;
    }
}

function drawImage(sheet: Sheet, image: PDFImage, turns: number, left: number): void {
    const [boxWidth, boxHeight] = turns % 2 ? [FRAME.height, FRAME.width] : [FRAME.width, FRAME.height];
    const {width, height} = image.scaleToFit(boxWidth, boxHeight);
    // An image turns about its bottom left corner, which is found here from the frame's centre.
    const [dx, dy] = [
        [-width, -height],
        [-height, width],
        [width, height],
        [height, -width],
    ][turns];
    const x = left + (FRAME.width + dx) / 2;
    const y = PAGE.height - sheet.y - (FRAME.height - dy) / 2;
    sheet.page.drawImage(image, {x, y, width, height, rotate: degrees(-90 * turns)});
}

export async function drawPhotos(sheet: Sheet, {photos}: PhotosBlock): Promise<void> {
    for (let first = 0; first < photos.length; first += 2) {
        const pair = photos.slice(first, first + 2);
        const captions = pair.map(({caption = ''}) => sheet.wrap(caption, STYLES.small, FRAME.width, 12));
        const height = FRAME.height + 3 + Math.max(...captions.map(lines => lines.length)) * leadingOf(STYLES.small);
        sheet.reserve(height);
        for (const [at, {bytes}] of pair.entries()) {
            const left = PAGE.left + at * (FRAME.width + GAP);
            const photo = await embed(sheet, bytes);
            sheet.box(left, sheet.y, FRAME.width, FRAME.height, COLORS.tint);
            if (photo) {
                drawImage(sheet, photo.image, photo.turns, left);
            } else {
                const middle = sheet.y + FRAME.height / 2 - 6;
                sheet.write([t('pdf.photoMissing')], left + FRAME.width / 2, middle, STYLES.small, 'center');
            }
            sheet.write(captions[at], left, sheet.y + FRAME.height + 3, STYLES.small);
        }
        sheet.y += height + 6;
    }
}
