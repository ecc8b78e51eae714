import {basename} from 'node:path';
import fc from 'fast-check';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {pdfPages, pdfText} from '../../../../testing/pdfText';
import {readAsset} from '../../../device/files/assets';
import {renderPdf} from '../index';
import {wrap} from '../wrap';
import {inVisualOrder} from './direction';
import {fontsFor} from './fonts';
import {setLine} from './shaping';

vi.mock('../../../device/files/assets', {spy: true});
beforeEach(() => vi.clearAllMocks());

const NAMES = [
    ...['田中 農園', '王小明', '张伟的农场', '臺灣 說話', '김민준', '🌱🚜'],
    ...['مزرعة النور', 'عبد الله السلام', 'مُحَمَّد', 'חוות השלום', 'שָׁלוֹם'],
    ...['राम कुमार', 'किसान श्री त्रिपाठी', 'বাংলা কোম্পানি', 'தமிழ் கொடி', 'ಕನ್ನಡ', 'తెలుగు', 'മലയാളം', 'ગુજરાતી'],
    ...['ਪੰਜਾਬੀ', 'සිංහල', 'สมชาย น้ำใจ', 'ខ្មែរ', 'ລາວ', 'မြန်မာ', 'ግብርና', 'Արամ', 'გიორგი'],
    ...['Ελένη Ἀθῆναι', 'Nguyễn Văn Đức', 'Ọláyínká Ɗanjuma'],
];

const render = async (...blocks) => (await renderPdf({organization: 'Coop', title: 'Report', blocks})).bytes;
const opened = () =>
    readAsset.mock.calls.map(([path]) => basename(path, '-400-normal.woff')).filter(name => name.startsWith('noto'));

async function glyphsOf(word) {
    const [font, ...others] = await fontsFor([...word]);
    const plain = {hasGlyphForCodePoint: () => false};
    return setLine(word, plain, [font, ...others]).flatMap(span =>
        span.runs.flatMap(run => run.glyphs.map(placed => placed.glyph)),
    );
}

describe('a name in another script', () => {
    test.each(NAMES)('%s is read back from every part of a document', async name => {
        const {bytes} = await renderPdf({
            organization: name,
            title: `Report on ${name}`,
            footer: name,
            blocks: [
                {kind: 'text', text: `We visited ${name}, 12.5 ha of soybean.`},
                {kind: 'table', columns: [{title: name}, {title: 'Area'}], rows: [[`${name} 7`, '31 ha']]},
                {kind: 'facts', facts: [['Grower', `${name} · 2026-03-04 · ${name}`]], columns: 1},
                {kind: 'map', shapes: [], points: [{lat: -24, lng: -53, label: name}]},
                {kind: 'pageBreak'},
                {kind: 'signatures', signers: [{name}]},
            ],
        });
        const [first, second] = (await pdfPages(bytes)).map(page => page.split('\n'));
        expect(first).toEqual([
            name,
            `Report on ${name}`,
            `We visited ${name}, 12.5 ha of soybean.`,
            `${name} Area`,
            `${name} 7 31 ha`,
            'Grower',
            `${name} · 2026-03-04 · ${name}`,
            name,
            '100 m',
            'N',
            `${name} Page 1 of 2`,
        ]);
        expect(second).toContain(`${name} · Report on ${name}`);
    });

    test('has a glyph for each of its letters', async () => {
        for (const word of NAMES.slice(0, -3).flatMap(name => name.split(' '))) {
            expect(
                (await glyphsOf(word)).map(glyph => glyph.id),
                word,
            ).not.toContain(0);
        }
    });

    test('stays itself where no font has it', async () => {
        expect(await pdfText(await render({kind: 'text', text: 'A ᏣᎳᎩ 𓀀 𠮷田 ✓ B'}))).toContain('A ᏣᎳᎩ 𓀀 𠮷田 ✓ B');
    });

    test('opens only the fonts that it needs', async () => {
        await render({kind: 'text', text: 'Conceic\u0327a\u0303o Łukasz Жуков 1\u202f000\u00a0€ – “m²”\n'});
        expect(opened()).toEqual([]);
        await render({kind: 'text', text: '田中 مزرعة'});
        expect(opened()).toEqual(['noto-sans-arabic-arabic', 'noto-sans-jp-japanese']);
    });

    test('never fails, however its letters and marks are jumbled', async () => {
        const blocks = [
            0x590, 0x600, 0x900, 0x980, 0xa00, 0xa80, 0xb80, 0xc00, 0xc80, 0xd00, 0xd80, 0xe00, 0xe80, 0x1000, 0x1100,
            0x1780,
        ];
        const words = blocks.flatMap(start => {
            const letter = fc.integer({min: start, max: start + 127}).map(code => String.fromCodePoint(code));
            const unit = fc.oneof({arbitrary: letter, weight: 9}, fc.constantFrom(...'\u200c\u200d\u25cc 1(a'));
            return fc.sample(fc.string({unit, maxLength: 12}), {seed: 1, numRuns: 100});
        });
        expect(await pdfText(await render({kind: 'text', text: `${words.join(' ')} end`}))).toContain('end');
    });
});

describe('shaping', () => {
    test('joins Arabic: a letter has one form alone, and others at the start, middle and end', async () => {
        const forms = [...(await glyphsOf('ع')), ...(await glyphsOf('ععع'))];
        expect(new Set(forms.map(glyph => glyph.id)).size).toBe(4);
    });

    test('puts a Devanagari i before its consonant, and makes one letter of a conjunct', async () => {
        expect((await glyphsOf('कि'))[1].id).toBe((await glyphsOf('क'))[0].id);
        expect(await glyphsOf('क्ष')).toHaveLength(1);
    });
});

test.each([
    ['אבג דה', 'הד גבא'],
    ['אבג 12', '12 גבא'],
    ['Farm אבג דה had rain', 'Farm הד גבא had rain'],
    ['אבג דה was visited', 'הד גבא was visited'],
    ['Plot אבג, 12.5 ha', 'Plot גבא, 12.5 ha'],
    ['Plot אב 12 גד', 'Plot דג 12 בא'],
    ['אבגד הוזח NPK טיכל.', '.לכיט NPK חזוה דגבא'],
    ['אב · 3 · גד', 'בא · 3 · דג'],
])('%s is ordered on the page', (line, leftToRight) => {
    expect(
        inVisualOrder(line)
            .map(cluster => cluster.text)
            .join(''),
    ).toBe(leftToRight);
});

test.each([
    ['大豆は。「北」で', 3, ['大豆', 'は。', '「北」', 'で']],
    ['กินเกลือ', 4, ['กิน', 'เกลื', 'อ']],
    ['कक्षा', 4, ['क', 'क्षा']],
])('%s breaks between its syllables, and keeps its punctuation', (text, width, lines) => {
    expect([...wrap(text, width, piece => piece.length)]).toEqual(lines);
});
