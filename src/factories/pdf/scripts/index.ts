import type {PDFDocument} from 'pdf-lib';
import {memoize, sumOf} from '../../../lib/lists';
import {type PlainTypeface, tidy, type Typeface, type Typefaces} from '../typeface';
import {fontsFor, openFont} from './fonts';
import {outliner} from './outlines';
import {setLine, type Span} from './shaping';
import {textLayer} from './textLayer';

/** Typefaces that also set the characters which the plain ones lack: shaped, in their direction, and still text. */
export async function withOtherScripts(
    document: PDFDocument,
    {regular, bold}: {regular: PlainTypeface; bold: PlainTypeface},
    lacking: string[],
): Promise<Typefaces> {
    const others = await fontsFor(lacking);
    const [regularFont, boldFont] = [regular, bold].map(({file}) => openFont(file));
    const layer = textLayer(document, regularFont);

    function extend(plain: PlainTypeface): Typeface {
        const font = plain === bold ? boldFont : regularFont;
        const outline = outliner(document, other => plain === bold && other !== font);
        const shaped = memoize(text => setLine(tidy(text), font, others));
        const spansOf = (text: string): Span[] => (plain.canDraw(text) ? [{text}] : shaped(text));
        const emsOf = (span: Span) =>
            'text' in span ? plain.widthOf(span.text, 1) : sumOf(span.runs, run => run.width);

        return {
            widthOf: (text, size) => size * sumOf(spansOf(text), emsOf),
            draw(text, start) {
                const pen = {...start};
                for (const span of spansOf(text)) {
                    if ('text' in span) {
                        plain.draw(span.text, pen);
                        pen.x += emsOf(span) * pen.size;
                    } else {
                        layer.write(span.runs, pen);
                        for (const run of span.runs) {
                            outline(run, pen);
                            pen.x += run.width * pen.size;
                        }
                    }
                }
            },
        };
    }

    return {regular: extend(regular), bold: extend(bold), finish: layer.finish};
}
