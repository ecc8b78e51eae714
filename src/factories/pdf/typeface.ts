import {
    beginText,
    type Color,
    endText,
    moveText,
    type PDFDocument,
    PDFHexString,
    PDFName,
    type PDFPage,
    setFillingColor,
    setFontAndSize,
    showText,
} from 'pdf-lib';
import {memoize, sumOf} from '../../lib/lists';

const PRINTABLE_ASCII = /^[ -~]*$/;
/** Soft hyphens, and what only steers line breaks and direction. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;

/** Where the baseline of a text starts, and how it is written. */
export interface Pen {
    page: PDFPage;
    x: number;
    y: number;
    size: number;
    color: Color;
}

export interface Typeface {
    widthOf(text: string, size: number): number;
    draw(text: string, pen: Pen): void;
}

export interface Typefaces {
    regular: Typeface;
    bold: Typeface;
    /** To be called after the last text is drawn. */
    finish?(): void;
}

/** Roboto, which sets Latin, Greek and Cyrillic one letter after another. */
export interface PlainTypeface extends Typeface {
    file: Uint8Array;
    canDraw(text: string): boolean;
}

/** Text as it is set: every kind of blank is a space, and an accent typed after its letter is one with it. */
export function tidy(text: string): string {
    return PRINTABLE_ASCII.test(text)
        ? text
        : text
              .replace(INVISIBLE, '')
              .replace(/[\s\p{Cc}]/gu, ' ')
              .replace(/.[\u0300-\u036f]+/g, letter => letter.normalize('NFC'));
}

export async function embedPlain(document: PDFDocument, weight: string, file: Uint8Array): Promise<PlainTypeface> {
    const font = await document.embedFont(file, {subset: true});
    const drawable = new Set(font.getCharacterSet());
    // Shaping is slow without a JIT, and pdf-lib does not kern, so each character is shaped once.
    const glyphOf = memoize(character => ({
        hex: font.encodeText(character).asString(),
        width: font.widthOfTextAtSize(character, 1),
    }));
    const glyphsOf = (text: string) => [...tidy(text)].map(glyphOf);

    return {
        file,
        canDraw: text =>
            PRINTABLE_ASCII.test(text) ||
            [...tidy(text)].every(character => drawable.has(character.codePointAt(0) as number)),
        widthOf: (text, size) => size * sumOf(glyphsOf(text), glyph => glyph.width),
        draw(text, {page, x, y, size, color}) {
            page.node.setFontDictionary(PDFName.of(weight), font.ref);
            page.pushOperators(
                beginText(),
                setFillingColor(color),
                setFontAndSize(weight, size),
                moveText(x, y),
                showText(PDFHexString.of(glyphsOf(text).reduce((hex, glyph) => hex + glyph.hex, ''))),
                endText(),
            );
        },
    };
}
