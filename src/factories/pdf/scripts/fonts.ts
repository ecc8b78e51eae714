import emoji from '@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff';
import cyrillic from '@fontsource/noto-sans/files/noto-sans-cyrillic-ext-400-normal.woff';
import greek from '@fontsource/noto-sans/files/noto-sans-greek-ext-400-normal.woff';
import latin from '@fontsource/noto-sans/files/noto-sans-latin-ext-400-normal.woff';
import arabic from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff';
import armenian from '@fontsource/noto-sans-armenian/files/noto-sans-armenian-armenian-400-normal.woff';
import bengali from '@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff';
import devanagari from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff';
import ethiopic from '@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-400-normal.woff';
import georgian from '@fontsource/noto-sans-georgian/files/noto-sans-georgian-georgian-400-normal.woff';
import gujarati from '@fontsource/noto-sans-gujarati/files/noto-sans-gujarati-gujarati-400-normal.woff';
import gurmukhi from '@fontsource/noto-sans-gurmukhi/files/noto-sans-gurmukhi-gurmukhi-400-normal.woff';
import hebrew from '@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff';
import japanese from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff';
import kannada from '@fontsource/noto-sans-kannada/files/noto-sans-kannada-kannada-400-normal.woff';
import khmer from '@fontsource/noto-sans-khmer/files/noto-sans-khmer-khmer-400-normal.woff';
import korean from '@fontsource/noto-sans-kr/files/noto-sans-kr-korean-400-normal.woff';
import lao from '@fontsource/noto-sans-lao/files/noto-sans-lao-lao-400-normal.woff';
import malayalam from '@fontsource/noto-sans-malayalam/files/noto-sans-malayalam-malayalam-400-normal.woff';
import myanmar from '@fontsource/noto-sans-myanmar/files/noto-sans-myanmar-myanmar-400-normal.woff';
import simplified from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff';
import sinhala from '@fontsource/noto-sans-sinhala/files/noto-sans-sinhala-sinhala-400-normal.woff';
import tamil from '@fontsource/noto-sans-tamil/files/noto-sans-tamil-tamil-400-normal.woff';
import traditional from '@fontsource/noto-sans-tc/files/noto-sans-tc-chinese-traditional-400-normal.woff';
import telugu from '@fontsource/noto-sans-telugu/files/noto-sans-telugu-telugu-400-normal.woff';
import thai from '@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff';
import {create, type Font} from 'fontkit';
import {readAsset} from '../../../device/files/assets';

// Han characters, kana, and the punctuation and full-width forms that go with them.
const EAST_ASIAN = /[\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe4f\uff00-\uffef\u{20000}-\u{3ffff}]/u;

/** The Noto fonts, each with the characters that it is worth opening for, in the order that they are tried. */
const FONTS: [script: RegExp, asset: string][] = [
    [/[\p{sc=Latin}\u02b0-\u036f\p{Sc}]/u, latin],
    [/\p{sc=Greek}/u, greek],
    [/\p{sc=Cyrillic}/u, cyrillic],
    [/\p{scx=Arabic}/u, arabic],
    [/\p{scx=Armenian}/u, armenian],
    [/\p{scx=Bengali}/u, bengali],
    [/\p{scx=Devanagari}/u, devanagari],
    [/\p{scx=Ethiopic}/u, ethiopic],
    [/\p{scx=Georgian}/u, georgian],
    [/\p{scx=Gujarati}/u, gujarati],
    [/\p{scx=Gurmukhi}/u, gurmukhi],
    [/\p{scx=Hebrew}/u, hebrew],
    [/\p{scx=Kannada}/u, kannada],
    [/\p{scx=Khmer}/u, khmer],
    [/\p{scx=Lao}/u, lao],
    [/\p{scx=Malayalam}/u, malayalam],
    [/\p{scx=Myanmar}/u, myanmar],
    [/\p{scx=Sinhala}/u, sinhala],
    [/\p{scx=Tamil}/u, tamil],
    [/\p{scx=Telugu}/u, telugu],
    [/\p{scx=Thai}/u, thai],
    [/\p{sc=Hangul}/u, korean],
    [/[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u20e3]/u, emoji],
    [EAST_ASIAN, japanese],
    [EAST_ASIAN, simplified],
    [EAST_ASIAN, traditional],
];

export const openFont = (bytes: Uint8Array) => create(bytes) as Font;

export const hasGlyph = (font: Font, character: string) =>
    font.hasGlyphForCodePoint(character.codePointAt(0) as number);

/** Opens only the fonts that these characters need. */
export async function fontsFor(characters: string[]): Promise<Font[]> {
    const fonts: Font[] = [];
    let wanted = characters;
    for (const [script, asset] of FONTS) {
        if (wanted.some(character => script.test(character))) {
            const font = openFont(await readAsset(asset));
            fonts.push(font);
            wanted = wanted.filter(character => !hasGlyph(font, character));
        }
    }
    return fonts;
}
