import fc from 'fast-check';
import {PDFPage} from 'pdf-lib';
import {describe, expect, test, vi} from 'vitest';
import {pdfPages, pdfText} from '../../../testing/pdfText';
import {blankPng, jpegHeaders} from '../../../testing/pictures';
import {renderPdf} from './index';
import {wrap} from './wrap';

const render = async (...blocks) => (await renderPdf({organization: 'Coop', title: 'Report', blocks})).bytes;

describe('the PDF kit', () => {
    test('prints what the standard fonts cannot', async () => {
        const text = 'Łukasz ≥ 1\u202f000 Conceic\u0327a\u0303o Жуков → 👍🏽 田';
        expect(await pdfText(await render({kind: 'text', text}))).toContain('Łukasz ≥ 1 000 Conceição Жуков → 👍🏽 田');
    });

    test('never fails on a character', async () => {
        const texts = fc.sample(fc.string({unit: 'binary', maxLength: 80}), {seed: 1, numRuns: 200});
        const bytes = await render(
            {kind: 'table', columns: [{title: texts[0]}], rows: [...texts, '\ud83d'].map(text => [text])},
            {kind: 'text', text: 'The end'},
        );
        expect(await pdfText(bytes)).toContain('The end');
    });

    test('a long table repeats its head, loses no row, and every page is numbered', async () => {
        const rows = Array.from({length: 120}, (_, index) => [`row${index}.`, String(index)]);
        const columns = [{title: 'Item'}, {title: 'Amount', align: 'right'}];
        const pages = await pdfPages(await render({kind: 'table', columns, rows, total: ['Sum', '7140']}));
        expect(pages).toHaveLength(4);
        pages.forEach((page, index) => {
            expect(page).toContain('Item Amount');
            expect(page).toContain(`Page ${index + 1} of 4`);
        });
        expect(pages.join(' ').match(/row\d+\./g)).toEqual(rows.map(([name]) => name));
    });

    test.each(['table', 'facts'])('a cell of %s that is taller than a page goes on to the next', async kind => {
        const words = Array.from({length: 2000}, (_, index) => `w${index}`);
        const cell = ['Note', words.join(' ')];
        const block = kind === 'table' ? {columns: [{title: 'A'}, {title: 'B'}], rows: [cell]} : {facts: [cell]};
        const pages = await pdfPages(await render({kind, ...block}));
        expect(pages.length).toBeGreaterThan(1);
        expect(pages.join(' ').match(/w\d+/g)).toEqual(words);
    });

    test('a total is never alone on its page', async () => {
        for (let count = 29; count < 36; count++) {
            const table = {
                kind: 'table',
                columns: [{title: 'Item'}],
                rows: Array(count).fill(['entry']),
                total: ['Sum'],
            };
            expect((await pdfPages(await render(table))).at(-1)).toMatch(/entry\s+Sum/);
        }
    });

    test('a short table moves to the next page whole', async () => {
        for (let lines = 42; lines < 47; lines++) {
            const table = {kind: 'table', columns: [{title: 'Item'}], rows: [['entry']], total: ['Sum']};
            const pages = await pdfPages(await render({kind: 'text', text: 'line\n'.repeat(lines)}, table));
            expect(pages.find(page => page.includes('Item'))).toMatch(/entry\s+Sum/);
        }
    });

    test('a statement stays on the page of its signatures', async () => {
        const signing = {kind: 'signatures', statement: 'It is true', signers: [{name: 'Vânia'}]};
        const pages = await pdfPages(await render({kind: 'text', text: 'line\n'.repeat(44)}, signing));
        expect(pages[1]).toMatch(/It is true\s+Vânia/);
    });

    test('a heading stays on the page of what follows it', async () => {
        for (let lines = 42; lines < 48; lines++) {
            const filler = {kind: 'text', text: 'line\n'.repeat(lines)};
            const pages = await pdfPages(
                await render(filler, {kind: 'heading', text: 'Advice'}, {kind: 'text', text: 'Spray'}),
            );
            expect(pages.find(page => page.includes('Advice'))).toContain('Spray');
        }
    });

    test('a missing or unreadable photo leaves a frame that says so', async () => {
        const photos = [null, new Uint8Array([0xff, 1, 2]), new Uint8Array([1, 2, 3])].map(bytes => ({bytes}));
        expect((await pdfText(await render({kind: 'photos', photos}))).match(/not available/g)).toHaveLength(3);
    });

    test('a PNG too large to decode is left out', async () => {
        const photos = [blankPng(400, 300), blankPng(5000, 4000)].map(bytes => ({bytes}));
        expect((await pdfText(await render({kind: 'photos', photos}))).match(/not available/g)).toHaveLength(1);
    });

    test('a photo is turned as its camera asked', async () => {
        const drawImage = vi.spyOn(PDFPage.prototype, 'drawImage');
        await render({kind: 'photos', photos: [1, 6, 3, 8].map(turn => ({bytes: jpegHeaders(40, 20, turn)}))});
        expect(drawImage.mock.calls.map(([, {rotate}]) => rotate.angle)).toEqual([-0, -90, -180, -270]);
    });

    test('wrapping keeps every character and no line is too wide', () => {
        fc.assert(
            fc.property(fc.string({maxLength: 200}), fc.integer({min: 1, max: 40}), (text, width) => {
                const lines = [...wrap(text, width, piece => piece.length)];
                expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
                expect(Math.max(...lines.map(line => line.length))).toBeLessThanOrEqual(width);
            }),
            {seed: 1},
        );
    });
});
