import fontkit from '@pdf-lib/fontkit';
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
import fonts from 'pdfmake/build/vfs_fonts.js';
import {memoize} from '../../lib/lists';

const FILES = {regular: fonts['Roboto-Regular.ttf'], bold: fonts['Roboto-Medium.ttf']};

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
    /** The font's file, in base 64. */
    file: string;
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

async function embedPlain(document: PDFDocument, weight: keyof typeof FILES): Promise<PlainTypeface> {
    const font = await document.embedFont(FILES[weight], {subset: true});
    const drawable = new Set(font.getCharacterSet());
    // Shaping is slow without a JIT, and pdf-lib does not kern, so each character is shaped once.
    const glyphOf = memoize(character => ({
        hex: font.encodeText(character).asString(),
        width: font.widthOfTextAtSize(character, 1),
    }));
    const glyphsOf = (text: string) => [...tidy(text)].map(glyphOf);

    return {
        file: FILES[weight],
        canDraw: text =>
            PRINTABLE_ASCII.test(text) ||
            [...tidy(text)].every(character => drawable.has(character.codePointAt(0) as number)),
        widthOf: (text, size) => size * glyphsOf(text).reduce((sum, glyph) => sum + glyph.width, 0),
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

/** Typefaces for these texts. The code and the fonts of other scripts load only if a text needs them. */
export async function embedTypefaces(document: PDFDocument, texts: string[]): Promise<Typefaces> {
    document.registerFontkit(fontkit);
    const plain = {regular: await embedPlain(document, 'regular'), bold: await embedPlain(document, 'bold')};
    const characters = new Set(texts.flatMap(text => (plain.regular.canDraw(text) ? [] : [...tidy(text)])));
    const lacking = [...characters].filter(character => !plain.regular.canDraw(character));
    return lacking.length === 0 ? plain : (await import('./scripts')).withOtherScripts(document, plain, lacking);
}
