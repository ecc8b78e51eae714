/** Opening brackets of Chinese and Japanese, and the Thai and Lao vowels that are written before their consonant. */
const OPENS = /[「『（【《〈\u0e40-\u0e44\u0ec0-\u0ec4]/;
/** Closing punctuation, and the Thai and Lao vowels that are written after theirs. */
const CLOSES = /[、。，．：；！？」』）】》〉ー々\u0e30\u0e32\u0e33\u0eb0\u0eb2\u0eb3]/;
/** The viramas, which stack the next consonant, and the joiner of emoji. */
const JOINS = /\u094d|\u09cd|\u0a4d|\u0acd|\u0c4d|\u0ccd|\u0d4d|\u1039|\u17d2|\u200d/;
const MARK = /\p{M}|\p{Emoji_Modifier}/u;
/** Longer than any syllable or emoji, so that a row of punctuation still breaks. */
const LONGEST_PIECE = 12;
/** More than a line holds. A whole Chinese paragraph is one word, and shaping it only to measure it takes seconds. */
const LONGEST_WORD = 400;

/** The pieces of a word that a line may break between. */
function piecesOf(word: string): string[] {
    const pieces: string[] = [];
    let last = '';
    for (const character of word) {
        const clings = MARK.test(character) || CLOSES.test(character) || character === '\u200d';
        const isBound = last && (clings || OPENS.test(last) || JOINS.test(last));
        if (isBound && pieces[pieces.length - 1].length < LONGEST_PIECE) {
            pieces[pieces.length - 1] += character;
        } else {
            pieces.push(character);
        }
        last = character;
    }
    return pieces;
}

/** Breaks at spaces and line ends, and inside a word only when it is wider than a whole line. It measures as it goes. */
export function* wrap(text: string, width: number, widthOf: (piece: string) => number): Generator<string> {
    const space = widthOf(' ');
    for (const paragraph of text.split(/\r\n|[\r\n]/)) {
        let [line, used] = ['', 0];
        for (const word of paragraph.split(/[ \t]+/).filter(Boolean)) {
            const fits = word.length <= LONGEST_WORD && widthOf(word) <= width + 0.01;
            let gap = ' ';
            for (const piece of fits ? [word] : piecesOf(word)) {
                const pieceWidth = widthOf(piece);
                const needed = used > 0 && gap ? space + pieceWidth : pieceWidth;
                if (used > 0 && used + needed > width + 0.01) {
                    yield line;
                    [line, used] = [piece, pieceWidth];
                } else {
                    line += used > 0 ? gap + piece : piece;
                    used += needed;
                }
                gap = '';
            }
        }
        yield line;
    }
}
