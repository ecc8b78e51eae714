import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';
import {strFromU8, unzipSync, zipSync} from 'fflate';
import {writeOds} from 'hucre/ods';
import {writeXlsx} from 'hucre/xlsx';
import {afterEach, expect, test} from 'vitest';
import {csv, tableOf} from '../../../testing/sheets';
import {odsCell, odsOf, odsRow, xlsxCell, xlsxOf} from '../../../testing/workbookFiles';
import {statingSize} from '../../../testing/zips';
import {languageState} from '../../locales/language';
import {addDays} from '../../rules/dates';
import {Refusal} from '../../rules/refusal';
import {dateColumn} from './dateColumn';
import {numberColumn} from './numberColumns';
import {readSheets} from './readSheets';
import {SHEET_LIMITS} from './sheet';
import {importableSheet} from './template';
import {textColumn} from './textColumns';
import {writeSheet} from './writeSheet';

const columns = {
    name: textColumn(['Name', 'Nome'], {required: true}),
    notes: textColumn(['Notes', 'Notas'], {multiline: true}),
    price: numberColumn(['Price', 'Preço']),
    day: dateColumn(['Date', 'Data']),
};
const file = bytes => ({name: 'file', bytes: new Uint8Array(bytes)});
const written = (rows, format) => writeSheet(importableSheet('A/B: [2027]', columns, rows), format);

afterEach(() => languageState.setState({language: 'en'}));

test.each([
    ['Windows-1252', Buffer.from('Nome\nIn\xeas D\x92\xc1vila \x96 Gon\xe7alves', 'latin1')],
    ['UTF-8', Buffer.from('Nome\nInês D’Ávila – Gonçalves')],
    ['UTF-8 with loose accents', Buffer.from('\ufeffNome\nInês D’Ávila – Gonçalves'.normalize('NFD'))],
    ['UTF-16', Buffer.from('\ufeffNome\nInês D’Ávila – Gonçalves', 'utf16le')],
    ['a late first accent', Buffer.from(`Nome${'\nAna Becker'.repeat(30_000)}\nInês D’Ávila – Gonçalves`)],
])('reads %s', async (_, bytes) => {
    expect((await tableOf(file(bytes), columns)).rows.at(-1).name).toBe('Inês D’Ávila – Gonçalves');
});

test.each([
    ['macintosh', 'João Gonçalves,São José da Conceição,Inês Antônio,Sebastião Araújo'],
    ['windows-1251', 'Иван Петров,Мария Соколова,Сергей Кузнецов'],
    ['shift_jis', '山田太郎,佐藤はなこ,すずき農園'],
])('reads a file in %s once that is chosen', async (encoding, names) => {
    const encode = encoding === 'shift_jis' ? createMultibyteEncoder : createSinglebyteEncoder;
    const saved = file(encode(encoding)(`Nome\n${names.replace(/,/g, '\n')}`));
    expect((await tableOf(saved, columns)).readings).toMatchObject([{id: 'encoding'}]);
    const {rows, readings} = await tableOf(saved, columns, {readings: {encoding}});
    expect(rows.map(row => row.name).join()).toBe(names);
    expect(readings).toMatchObject([{id: 'encoding', chosen: encoding}]);
});

test.each(['Guaraí', 'Galiléia', 'SÃO JOSÉ DA BELA VISTA', 'CAMPESTRE DE GOIÁS', 'Nº 5', 'CONCEIÇÃO'])(
    'reads a short Windows-1252 file that holds only %s, with or without the end mark of DOS',
    async name => {
        for (const end of ['', '\x1a']) {
            const bytes = Buffer.from(`NOME;NOTAS\r\n${name};PR\r\n${end}`, 'latin1');
            const table = await tableOf(file(bytes), columns);
            expect(table).toMatchObject({rows: [{name}], readings: [{id: 'encoding', guessed: false}]});
        }
    },
);

test('a file that is not Unicode says how it was read, and can be read another way', async () => {
    const polish = file(createSinglebyteEncoder('windows-1250')('Nome\nPaweł Wójcik'));
    const {readings} = await tableOf(polish, columns);
    expect(readings).toMatchObject([
        {id: 'encoding', options: expect.arrayContaining([{value: 'windows-1250', label: expect.any(String)}])},
    ]);
    const {rows} = await tableOf(polish, columns, {readings: {encoding: 'windows-1250'}});
    expect(rows.map(row => row.name)).toEqual(['Paweł Wójcik']);
    expect((await tableOf(file(new TextEncoder().encode('Nome\nPaweł')), columns)).readings).toEqual([]);
});

test.each(['LE', 'BE'])('reads UTF-16%s that is mostly figures and has no byte-order mark', async order => {
    const bytes = Buffer.from(`Nome;Preço${'\r\n1001;1234567,89'.repeat(9)}`, 'utf16le');
    const {rows} = await tableOf(file(order === 'BE' ? bytes.swap16() : bytes), columns);
    expect(rows[8]).toMatchObject({name: '1001', price: 1234567.89});
});

test('a blank text far from the table is no cell', async () => {
    const blanks =
        '<row r="2"><c r="XFD2" t="s"><v>0</v></c></row><row r="1048576"><c r="A1048576" t="s"><v>1</v></c></row>';
    const bytes = xlsxOf([xlsxCell('A', 1) + blanks], '<si><t xml:space="preserve"> </t></si><si><t/></si>');
    expect(await readSheets(file(bytes))).toMatchObject([{rows: [[1]]}]);
});

test('formatting to the edge of a sheet makes no cells', async () => {
    const formatted = odsRow(odsCell('Name') + odsCell('', 16_383)) + odsRow(odsCell('', 16_384), 1_048_575);
    const books = [odsOf(formatted), xlsxOf([`${xlsxCell('A', 1)}<row r="99999"><c r="SF99999" s="1"/></row>`])];
    const sheets = await Promise.all(books.map(bytes => readSheets(file(bytes))));
    expect(sheets).toMatchObject([[{rows: [['Name']]}], [{rows: [[1]]}]]);
});

test.each([writeXlsx, writeOds])('finds the table on a second sheet, with merged names', async write => {
    const rows = [
        ['Nome', 'Preço', 'Data'],
        ['Ana', 1.234, new Date('2026-10-01')],
        [null, 2, null],
    ];
    const merges = [{startRow: 1, endRow: 2, startCol: 0, endCol: 0}];
    const bytes = await write({
        sheets: [
            {name: 'Cover', rows: [['Read me']]},
            {name: 'Data', rows, merges},
        ],
    });
    expect((await tableOf(file(bytes), columns)).rows).toMatchObject([
        {name: 'Ana', price: 1.234, day: '2026-10-01'},
        {name: 'Ana', price: 2},
    ]);
});

test('refuses a formula with no result, and ignores formatting far from the table', async () => {
    const cells = new Map([
        ['1,1', {formula: '1+1'}],
        ['2,1', {formula: '1+2', formulaResult: 3}],
        ['3,1', {formula: '""', formulaResult: ''}],
        ['1300,16000', {style: {font: {bold: true}}}],
    ]);
    const bytes = await writeXlsx({
        sheets: [{name: 'Data', rows: [['Name', 'Price'], ['Ana'], ['Rui'], ['Eva']], cells}],
    });
    expect(await tableOf(file(bytes), columns)).toMatchObject({
        rows: [{price: 3}, {price: null}],
        problems: [{line: 2}],
    });
});

test('writes a name that looks like a formula as text', async () => {
    const rows = [{name: '=1+1', notes: '<b>&"', price: -1}];
    const [asCsv, asXlsx] = [await written(rows, 'csv'), await written(rows, 'xlsx')];
    expect(asCsv.name).toBe('A-B- [2027].csv');
    expect(strFromU8(asCsv.bytes)).toContain(`'=1+1,"<b>&""",-1,`);
    expect(strFromU8(unzipSync(asXlsx.bytes)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test.each(['en', 'pt-BR'].flatMap(language => ['csv', 'xlsx'].map(format => [language, format])))(
    'what is exported in %s as %s imports unchanged',
    async (language, format) => {
        languageState.setState({language});
        const pieces = [...`="'+-@,;|<>&\\ãЖ丢1.`, '😀', ' x', '_x000D_', '&amp;', '; "'];
        const text = units =>
            fc.string({unit: fc.constantFrom(...units), maxLength: 8}).map(start => `${start}z`.trim());
        const row = fc.record({
            name: text(pieces),
            notes: text([...pieces, '\n']),
            price: fc.integer({min: -99_999, max: 99_999}).map(thousandths => thousandths / 1000),
            day: fc.integer({min: -9000, max: 9000}).map(days => addDays('2027-01-01', days)),
        });
        const roundTrip = fc.asyncProperty(fc.array(row, {minLength: 1, maxLength: 5}), async rows => {
            expect((await tableOf(await written(rows, format), columns)).rows).toMatchObject(rows);
        });
        await fc.assert(roundTrip, {seed: 1, numRuns: 150});
    },
);

test.each([
    ['sheets.empty', () => csv(' ', ';;')],
    ['sheets.notASpreadsheet', () => csv('%PDF-1.7')],
    ['sheets.unreadable', () => file(zipSync({'photo.jpg': new Uint8Array(9)}))],
    ['sheets.tooLarge', () => file(new Uint8Array(SHEET_LIMITS.fileMb * 2 ** 20 + 1))],
    ['sheets.tooManyRows', () => csv('a\n'.repeat(SHEET_LIMITS.rows + 1))],
    ['sheets.tooManyCells', () => csv(','.repeat(SHEET_LIMITS.cells + 1))],
    ['sheets.tooManyColumns', () => csv('a,'.repeat(SHEET_LIMITS.columns + 1))],
    ['sheets.tooManyRows', () => csv(`a${'\n'.repeat(3 * SHEET_LIMITS.rows)}b`)],
    ['sheets.tooManyRows', () => file(xlsxOf([xlsxCell('A', 1) + xlsxCell('A', 1_048_576)]))],
    ['sheets.tooManyColumns', () => file(xlsxOf([xlsxCell('A', 1) + xlsxCell('XFD', 2)]))],
    ['sheets.tooManyCells', () => file(odsOf(odsRow(odsCell('a', SHEET_LIMITS.columns), 1e6)))],
    ['sheets.tooManyCells', () => file(xlsxOf(Array(500).fill(xlsxCell('A', SHEET_LIMITS.rows))))],
    ['sheets.tooComplex', () => file(xlsxOf([''], '<si/>'.repeat(SHEET_LIMITS.xmlElements)))],
])('refuses with %s', (key, make) => expect(readSheets(make())).rejects.toMatchObject({problems: [{key}]}));

test('refuses a workbook that unpacks past the limit, without unpacking it', async () => {
    const bytes = statingSize(zipSync({'a.xml': new Uint8Array(200_000)}, {level: 0}), 'a.xml', 2 ** 30);
    await expect(readSheets(file(bytes))).rejects.toMatchObject({problems: [{key: 'sheets.unzipsTooLarge'}]});
});

test('a damaged workbook is read or refused', async () => {
    const {bytes} = await written([{name: 'Ana', price: 1}], 'xlsx');
    const survives = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, byte) => {
        const damaged = file(bytes);
        damaged.bytes[at] = byte;
        await tableOf(damaged, columns).catch(error => expect(error).toBeInstanceOf(Refusal));
    });
    await fc.assert(survives, {seed: 1, numRuns: 200});
});
