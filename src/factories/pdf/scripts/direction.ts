import bidiFactory from 'bidi-js';
import {countOf} from '../../../lib/text';

const bidi = bidiFactory();

/** A character with its marks and modifiers, or emoji joined into one. */
const CLUSTER = /[^](?:\u200d\p{Extended_Pictographic}|\p{M}|\p{Emoji_Modifier}|\p{Cf}){0,30}/gu;
/** What `joinDetails` puts between details, each of which has a direction of its own. */
const SEPARATOR = /( · )/;

export interface Cluster {
    text: string;
    /** The depth in Unicode's bidirectional algorithm: 0 outside right-to-left text, and odd where it runs that way. */
    level: number;
}

export const isRightToLeft = ({level}: {level: number}) => level % 2 === 1;

/** A bracket faces the other way in right-to-left text. */
export const mirrored = (text: string) => bidi.getMirroredCharacter(text) ?? text;

/** The library reads UTF-16 units, so a cluster is given as one unit of its kind. */
function unitOf(cluster: string): string {
    if ((cluster.codePointAt(0) as number) <= 0xffff) {
        return cluster[0];
    }
    return /\p{L}/u.test(cluster) ? 'a' : '*';
}

/** L for a letter that runs from left to right, R for one that runs the other way, and a dot for anything else. */
function kindOf(unit: string): string {
    const type = bidi.getBidiCharTypeName(unit);
    return type === 'AL' || type === 'R' ? 'R' : type === 'L' ? 'L' : '.';
}

/** The first letter alone cannot decide, since an English sentence may well begin with an Arabic name. */
function runsRightToLeft(kinds: string): boolean {
    return countOf('R', kinds) > countOf('L', kinds) * (/^\.*R/.test(kinds) ? 2 : 6);
}

function orderDetail(detail: string): Cluster[] {
    const texts = detail.match(CLUSTER) ?? [];
    const units = texts.map(unitOf).join('');
    const kinds = units.replace(/[^]/g, kindOf);
    const isReversed = runsRightToLeft(kinds);
    // In a left-to-right sentence, a figure that follows an Arabic name would move in front of it, away from its unit.
    const anchored = units.replace(/\d+/g, (digits, at: number) =>
        isReversed || /^\.*R/.test(kinds.slice(at)) ? digits : 'a'.repeat(digits.length),
    );
    const embedding = bidi.getEmbeddingLevels(anchored, isReversed ? 'rtl' : 'ltr');
    return bidi.getReorderedIndices(anchored, embedding).map(at => ({text: texts[at], level: embedding.levels[at]}));
}

/** The clusters of a line as they stand on the page, from left to right. */
export function inVisualOrder(line: string): Cluster[] {
    return line.split(SEPARATOR).flatMap(orderDetail);
}
