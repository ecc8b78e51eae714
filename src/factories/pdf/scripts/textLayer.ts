import type {Font} from 'fontkit';
import {
    beginText,
    endText,
    moveText,
    type PDFDocument,
    PDFHexString,
    PDFName,
    PDFString,
    setFontAndSize,
    showText,
} from 'pdf-lib';
import {inChunks} from '../../../lib/chunks';
import type {Pen} from '../typeface';
import type {Run} from './shaping';

const NAME = 'TextLayer';
/** Widths are in thousandths of an em, and in steps, so that a character needs few codes. */
const WIDTH_STEP = 20;
/** Readers give these no room, and would take any that they were given for a space. */
const WEIGHTLESS = /\p{Mn}|\p{Cf}/u;
/** The most that one section of a character map may hold. */
const SECTION = 100;

const hex = (code: number) => code.toString(16).padStart(4, '0');

function characterMap(characters: string[]): string {
    const utf16 = (character: string) => character.replace(/[^]/g, unit => hex(unit.charCodeAt(0)));
    const pairs = characters.map((character, at) => `<${hex(at + 1)}> <${utf16(character)}>`);
    const sections = inChunks(pairs, SECTION);
    return [
        '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
        '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
        '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
        '1 begincodespacerange <0000> <ffff> endcodespacerange',
        ...sections.flatMap(section => [`${section.length} beginbfchar`, ...section, 'endbfchar']),
        'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
}

/**
 * The text that is searched, copied and read aloud, laid over the drawn glyphs in a font of blanks. Glyphs cannot carry
 * it themselves: shaping merges, splits and reorders them, and PDF.js does not read ActualText.
 */
export function textLayer(document: PDFDocument, donor: Font) {
    const {context} = document;
    const ref = context.nextRef();
    const codes = new Map<string, string>();
    const characters: string[] = [];
    const widths: number[] = [];

    function codeOf(character: string, width: number): string {
        const key = `${width} ${character}`;
        if (!codes.has(key)) {
            codes.set(key, hex(characters.push(character)));
            widths.push(width);
        }
        return codes.get(key) as string;
    }

    /** A run's characters share its width evenly. */
    function encode(runs: Run[]): string {
        let [text, owed] = ['', 0];
        for (const run of runs) {
            const share = (1000 * run.width) / run.characters.filter(one => !WEIGHTLESS.test(one)).length;
            for (const character of run.characters) {
                const due = WEIGHTLESS.test(character) ? 0 : share;
                const width = due && Math.round((owed + due) / WIDTH_STEP) * WIDTH_STEP;
                owed += due - width;
                text += codeOf(character, width);
            }
        }
        return text;
    }

    return {
        write(runs: Run[], {page, x, y, size}: Pen): void {
            page.node.setFontDictionary(PDFName.of(NAME), ref);
            const text = showText(PDFHexString.of(encode(runs)));
            page.pushOperators(beginText(), setFontAndSize(NAME, size), moveText(x, y), text, endText());
        },

        /** Stores the font, once all is written. */
        finish(): void {
            const stream = (content: string | Uint8Array) => context.register(context.flateStream(content));
            const subset = donor.createSubset();
            const blank = subset.includeGlyph(donor.glyphForCodePoint(0x20));
            const descriptor = context.obj({
                Type: 'FontDescriptor',
                FontName: NAME,
                Flags: 4,
                FontBBox: [0, -250, 1000, 900],
                ItalicAngle: 0,
                Ascent: 900,
                Descent: -250,
                CapHeight: 700,
                StemV: 0,
                FontFile2: stream(subset.encode()),
            });
            const glyphs = context.obj({
                Type: 'Font',
                Subtype: 'CIDFontType2',
                BaseFont: NAME,
                CIDSystemInfo: {Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0},
                FontDescriptor: context.register(descriptor),
                CIDToGIDMap: stream(Uint8Array.from({length: 2 * (widths.length + 1)}, (_, at) => (at % 2) * blank)),
                W: [1, widths],
            });
            const font = context.obj({
                Type: 'Font',
                Subtype: 'Type0',
                BaseFont: NAME,
                Encoding: 'Identity-H',
                DescendantFonts: [context.register(glyphs)],
                ToUnicode: stream(characterMap(characters)),
            });
            context.assign(ref, font);
        },
    };
}
