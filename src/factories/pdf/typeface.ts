import {type PDFDocument, type PDFFont, PDFHexString} from 'pdf-lib';

const SUBSTITUTES: Record<string, string> = {'→': '->', '←': '<-', '✓': 'v', '✔': 'v', '‐': '-', '‑': '-'};
const INVISIBLE =
    /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|[\ufe00-\ufe0f]|[\u0300-\u036f]|\ud83c[\udffb-\udfff]/g;

/** A font that takes any text: what it has no glyph for is spelt in plain letters, or else shown as "?". */
export interface Typeface {
    font: PDFFont;
    widthOf(text: string, size: number): number;
    encode(text: string): PDFHexString;
}

export async function embedTypeface(document: PDFDocument, base64: string): Promise<Typeface> {
    const font = await document.embedFont(base64, {subset: true});
    const drawable = new Set(font.getCharacterSet());
    const canDraw = (text: string) => [...text].every(character => drawable.has(character.codePointAt(0) as number));
    // Shaping is slow without a JIT, and pdf-lib does not kern, so each character is shaped once.
    const glyphs = new Map<string, {hex: string; width: number}>();

    function spellingOf(character: string): string {
        const isBlank = character < ' ' || /\s/.test(character);
        const plain = character.normalize('NFKD').replace(INVISIBLE, '');
        const choices = [isBlank ? ' ' : character, SUBSTITUTES[character], plain];
        return choices.find(choice => choice && canDraw(choice)) ?? '?';
    }

    function glyphsOf(text: string) {
        return [...text.normalize('NFC').replace(INVISIBLE, '')].map(character => {
            let glyph = glyphs.get(character);
            if (!glyph) {
                const spelling = spellingOf(character);
                glyph = {hex: font.encodeText(spelling).asString(), width: font.widthOfTextAtSize(spelling, 1)};
                glyphs.set(character, glyph);
            }
            return glyph;
        });
    }

    return {
        font,
        widthOf: (text, size) => size * glyphsOf(text).reduce((sum, glyph) => sum + glyph.width, 0),
        encode: text => PDFHexString.of(glyphsOf(text).reduce((hex, glyph) => hex + glyph.hex, '')),
    };
}

/** Breaks at spaces and line ends, and inside a word only when it is wider than a whole line. */
export function wrap(text: string, width: number, widthOf: (piece: string) => number): string[] {
    const space = widthOf(' ');
    return text.split(/\r\n|[\r\n]/).flatMap(paragraph => {
        const lines = [''];
        let used = 0;
        const put = (piece: string, pieceWidth: number, gap: string) => {
            const needed = used > 0 && gap ? space + pieceWidth : pieceWidth;
            if (used > 0 && used + needed > width + 0.01) {
                lines.push(piece);
                used = pieceWidth;
            } else {
                lines[lines.length - 1] += used > 0 ? gap + piece : piece;
                used += needed;
            }
        };
        for (const word of paragraph.split(/[ \t]+/).filter(Boolean)) {
            const wordWidth = widthOf(word);
            if (wordWidth <= width + 0.01) {
                put(word, wordWidth, ' ');
            } else {
                [...word].forEach((character, index) => put(character, widthOf(character), index === 0 ? ' ' : ''));
            }
        }
        return lines;
    });
}
