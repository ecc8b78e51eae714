/* eslint-disable no-bitwise */
import Fuse from 'fuse.js';

const SHORTLIST = 12;
const BEST = 4;

export interface Vocabulary {
    words: string[];
    /** One bit for each letter that the word has. */
    letters: number[];
}

function lettersOf(word: string): number {
    let bits = 0;
    for (let at = 0; at < word.length; at++) {
        bits |= 1 << (word.charCodeAt(at) & 31);
    }
    return bits;
}

export function vocabularyOf(words: string[]): Vocabulary {
    return {words, letters: words.map(lettersOf)};
}

/** How many typed letters the word's two ends leave unexplained. One slip leaves at most two. */
function gap(typed: string, word: string): number {
    const shorter = Math.min(typed.length, word.length);
    let start = 0;
    let end = 0;
    while (start < shorter && typed[start] === word[start]) {
        start++;
    }
    while (start + end < shorter && typed[typed.length - 1 - end] === word[word.length - 1 - end]) {
        end++;
    }
    const isSwap = typed[start] === word[start + 1] && typed[start + 1] === word[start];
    const asWhole = Math.max(typed.length, word.length) - start - end - (isSwap ? 1 : 0);
    // The word may still be being typed, so its tail is not held against it.
    return Math.min(asWhole, typed.length - start + 0.5);
}

/** The words that a mistyped one may stand for, likeliest first. fuse.js is slow, so it only sees a shortlist. */
export function nearWords(typed: string, {words, letters}: Vocabulary): string[] {
    const wanted = lettersOf(typed);
    const candidates: {word: string; gap: number}[] = [];
    for (let at = 0; at < words.length; at++) {
        const lacking = wanted & ~letters[at];
        if ((lacking & (lacking - 1)) === 0 && words[at].length >= typed.length - 1) {
            candidates.push({word: words[at], gap: gap(typed, words[at])});
        }
    }
    const shortlist = candidates.sort((a, b) => a.gap - b.gap).slice(0, SHORTLIST);
    const oneSlipAway = shortlist.filter(near => near.gap <= 1).map(near => near.word);
    if (oneSlipAway.length > 0) {
        return oneSlipAway;
    }
    const fuse = new Fuse(
        shortlist.map(near => near.word),
        {threshold: 0.35},
    );
    return fuse.search(typed, {limit: BEST}).map(({item}) => item);
}
