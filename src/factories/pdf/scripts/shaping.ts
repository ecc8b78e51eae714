import type {Font, Glyph, GlyphRun} from 'fontkit';
import {runsOf} from '../../../lib/lists';
import {type Cluster, inVisualOrder, isRightToLeft, mirrored} from './direction';
import {hasGlyph} from './fonts';

/** Signs that no font here has, and what is drawn for them. */
const LOOKALIKES: Record<string, string> = {'→': '->', '←': '<-', '✓': 'v', '‐': '-', '‑': '-'};
/** Joiners, variation selectors and skin tones, which a font need not have. */
const OPTIONAL = /\p{Default_Ignorable_Code_Point}|\p{Emoji_Modifier}/u;

/** Letters of one font and direction, shaped together. Lengths are in ems. */
export interface Run {
    /** Its characters from left to right. */
    characters: string[];
    width: number;
    font: Font;
    glyphs: {glyph: Glyph; x: number; y: number}[];
}

/** A stretch of a line: text that the plain typeface can set, or shaped runs from left to right. */
export type Span = {text: string} | {runs: Run[]};

/** A cluster, with the font that draws it and its spelling in that font. */
type Fitted = Cluster & {font: Font; spelling: string};

/** The first font that has the whole cluster, else a plainer spelling of it. Failing that, the first font draws a box. */
function fit(cluster: Cluster, fonts: Font[]): Fitted {
    const text = isRightToLeft(cluster) ? mirrored(cluster.text) : cluster.text;
    const spellings = [text.normalize('NFC'), LOOKALIKES[text] ?? text.normalize('NFKD'), [...text][0]];
    for (const characters of spellings.map(spelling => [...spelling])) {
        const font = fonts.find(candidate => characters.every(one => hasGlyph(candidate, one) || OPTIONAL.test(one)));
        if (font) {
            return {...cluster, font, spelling: characters.filter(one => hasGlyph(font, one)).join('')};
        }
    }
    return {...cluster, font: fonts[0], spelling: '\uffff'};
}

const layouts = new WeakMap<Font, Map<string, GlyphRun>>();

/** Shaping is slow without a JIT, and a word is measured before it is drawn, so each is shaped once. */
function layoutOf(font: Font, spelling: string, direction: 'ltr' | 'rtl'): GlyphRun {
    const known = layouts.get(font) ?? new Map<string, GlyphRun>();
    const layout = known.get(direction + spelling) ?? font.layout(spelling, [], null, null, direction);
    layouts.set(font, known.set(direction + spelling, layout));
    return layout;
}

function shape(clusters: Fitted[]): Run {
    const [{font}] = clusters;
    const isReversed = isRightToLeft(clusters[0]);
    const read = isReversed ? [...clusters].reverse() : clusters;
    const spelling = read.map(cluster => cluster.spelling).join('');
    const {glyphs, positions} = layoutOf(font, spelling, isReversed ? 'rtl' : 'ltr');
    const scale = 1 / font.unitsPerEm;
    let pen = 0;
    const placed = positions.map(({xAdvance, xOffset, yOffset}, at) => {
        const x = pen + xOffset;
        pen += xAdvance;
        return {glyph: glyphs[at], x: x * scale, y: yOffset * scale};
    });
    const characters = read.flatMap(cluster => [...cluster.text]);
    return {characters: isReversed ? characters.reverse() : characters, width: pen * scale, font, glyphs: placed};
}

/** Sets a line in the plain font where it can, and in the others where it must. */
export function setLine(line: string, plain: Font, others: Font[]): Span[] {
    // Han fonts overlap, and a name should keep to the one that has most of it.
    const fonts = others
        .map(font => ({font, count: [...line].filter(one => !hasGlyph(plain, one) && hasGlyph(font, one)).length}))
        .sort((a, b) => b.count - a.count)
        .map(({font}) => font);
    const clusters = inVisualOrder(line).map(cluster => fit(cluster, [plain, ...fonts]));
    const isPlain = ({font, level, text, spelling}: Fitted) => font === plain && level === 0 && spelling === text;
    return runsOf(clusters, (a, b) => isPlain(a) === isPlain(b) && a.level > 0 === b.level > 0).map(span =>
        isPlain(span[0])
            ? {text: span.map(cluster => cluster.text).join('')}
            : {runs: runsOf(span, (a, b) => a.font === b.font && a.level === b.level).map(shape)},
    );
}
