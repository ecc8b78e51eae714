import type {Font, Glyph} from 'fontkit';
import {
    concatTransformationMatrix,
    drawObject,
    type PDFDocument,
    PDFName,
    type PDFRef,
    popGraphicsState,
    pushGraphicsState,
    setFillingColor,
    setStrokingColor,
} from 'pdf-lib';
import type {Pen} from '../typeface';
import type {Run} from './shaping';

/** In ems. The fonts come in one weight, so bold text is stroked as well as filled. */
const BOLD_STROKE = 0.025;

const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

function pathOf({path}: Glyph): string {
    let [x, y] = [0, 0];
    const steps = path.commands.map(({command, args}) => {
        // A PDF has only cubic curves.
        const points =
            command === 'quadraticCurveTo'
                ? [x, y, args[2], args[3]].map((end, at) => (end + 2 * args[at % 2]) / 3).concat(args.slice(2))
                : args;
        [x, y] = args.slice(-2);
        const operator = {moveTo: 'm', lineTo: 'l', quadraticCurveTo: 'c', bezierCurveTo: 'c', closePath: 'h'}[command];
        return [...points.map(Math.round), operator].join(' ');
    });
    return steps.join('\n');
}

/** Gives a function that draws a run's glyphs. The outline of each is stored once. */
export function outliner(document: PDFDocument, isThickened: (font: Font) => boolean) {
    const stored = new Map<Glyph, PDFRef>();

    function formOf(glyph: Glyph, font: Font): PDFRef {
        let form = stored.get(glyph);
        if (!form) {
            const em = font.unitsPerEm;
            const paint = isThickened(font) ? 'B' : 'f';
            const stream = document.context.flateStream(`${em * BOLD_STROKE} w 1 j\n${pathOf(glyph)}\n${paint}`, {
                Type: 'XObject',
                Subtype: 'Form',
                BBox: [-4 * em, -2 * em, 12 * em, 2 * em],
            });
            stored.set(glyph, (form = document.context.register(stream)));
        }
        return form;
    }

    return ({font, glyphs}: Run, pen: Pen) => {
        const {page, size, color} = pen;
        const scale = rounded(size / font.unitsPerEm, 6);
        page.pushOperators(pushGraphicsState(), setFillingColor(color), setStrokingColor(color));
        for (const {glyph, x, y} of glyphs.filter(placed => placed.glyph.path.commands.length > 0)) {
            const form = formOf(glyph, font);
            const name = PDFName.of(`g${form.objectNumber}`);
            page.node.setXObject(name, form);
            const [left, baseline] = [rounded(pen.x + x * size, 2), rounded(pen.y + y * size, 2)];
            const placing = concatTransformationMatrix(scale, 0, 0, scale, left, baseline);
            page.pushOperators(pushGraphicsState(), placing, drawObject(name), popGraphicsState());
        }
        page.pushOperators(popGraphicsState());
    };
}
