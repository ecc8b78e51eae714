import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {csv, tableOf} from '../../../testing/sheets';
import {Refusal} from '../../rules/refusal';
import {dateColumn} from './dateColumn';
import {areaColumn, yieldColumn} from './measureColumns';
import {numberColumn} from './numberColumns';
import {taxIdColumn, textColumn} from './textColumns';

const columns = {
    name: textColumn(['Name', 'Nome'], {required: true}),
    taxId: taxIdColumn(),
    area: areaColumn(['Area', 'Área']),
    price: numberColumn(['Price', 'Preço']),
    crop: yieldColumn(['Yield', 'Produtividade']),
    day: dateColumn(['Date', 'Data']),
};
const read = (...lines) => tableOf(csv(...lines), columns);
const values = async (field, ...lines) => (await read(...lines)).rows.map(row => row[field]);

describe('layout', () => {
    test.each([
        ['a title, notes and empty rows', ['Growers, 2027', '', 'Nome;Área', ';', 'Ana;10', 'Rui;2,5', 'Fonte: ERP']],
        ['tabs and other capitals', ['AREA\tNAME ', '10\tAna', '2.5\tRui']],
        ['a separator line and a total', ['sep=;', 'Nome;Área', 'Ana;10', 'Rui;2,5', 'TOTAL GERAL;12,5']],
        ['a total with no label', ['Name,Area', 'Ana,10', 'Rui,2.5', ',12.5']],
        ['a header on every page', ['Name,Area', 'Ana,10', 'Name,Area', 'Rui,2.5']],
        ['group names above', ['Grower,,Land', 'Name,Code,Area', 'Ana,1,10', 'Rui,2,2.5']],
        ['a header merged over two rows', ['Name,Land,', ',Area,Price', 'Ana,10,1', 'Rui,2.5,1']],
        ['a row of units', ['Name,Area', ',(ha)', 'Ana,10', 'Rui,2.5']],
        ['a remark on an otherwise empty row', ['Name,Area,Remarks', 'Ana,10,', ',,checked', 'Rui,2.5,']],
        ['units in cells', ['Name,Area', 'Ana,10 ha', 'Rui,2.5ha']],
        ['spaces before quotes', ['Name, Area', 'Ana, "10"', 'Rui, "2,5"']],
        ['old line ends and a code fence', ['```\rName,Area\rAna,10\r\nRui,2.5\r```']],
    ])('reads the same through %s', async (_, lines) => {
        const {rows, problems} = await read(...lines);
        expect([rows.map(row => `${row.name} ${row.area}`), problems]).toEqual([['Ana 10', 'Rui 2.5'], []]);
    });

    test('keeps names that only look like layout', async () => {
        const names = ['Total Agro Ltda', 'Soma Grãos', 'Fonte Boa', 'Total de Souza Agro', 'Na'];
        expect(await values('name', 'Name,Area', ...names.map(name => `${name},1`), 'Total,5')).toEqual(names);
    });

    test('refuses a row that an unquoted comma has shifted', async () => {
        const {rows, problems} = await read('Name,Area', 'Ana,10,5', 'Rui,2');
        expect([rows.length, problems[0].line]).toEqual([1, 2]);
    });

    test('refuses an open quote instead of losing the rows after it', () =>
        expect(read('Name', 'Ana', '"Rui', 'Eva')).rejects.toMatchObject({problems: [{params: {row: '3'}}]}));

    test('names the open quote though millions of doubled ones follow it', () =>
        expect(read('Name', `"${'a""'.repeat(5e6)}`)).rejects.toThrow('sheets.openQuote'));

    test('says so when two columns have one header', async () => {
        const {rows, readings} = await read('Name,Area (ha),Area (ha)', 'Ana,10,5');
        expect([rows[0].area, readings[0].why]).toEqual([10, expect.stringMatching('More than one column')]);
    });

    test('takes the columns that the user chooses, with or without a header', async () => {
        const file = csv('Ana;10', 'Rui;2');
        expect((await tableOf(file, columns)).missing).toEqual(['Name']);
        const {rows} = await tableOf(file, columns, {headerRow: -1, places: {name: 0, area: 1}});
        expect(rows.map(row => row.area)).toEqual([10, 2]);
    });
});

describe('values', () => {
    test('reads 1.234 by the other figures, else by the separator, and says so', async () => {
        expect(await values('price', 'Name;Price', 'a;1.234', 'b;2.5')).toEqual([1.234, 2.5]);
        expect(await values('price', 'Name,Price,Area', 'a,1.234,"2,5"')).toEqual([1234]);
        const doubtful = csv('Name;Price', 'a;1.234');
        expect(await tableOf(doubtful, columns)).toMatchObject({rows: [{price: 1234}], readings: [{guessed: true}]});
        expect((await tableOf(doubtful, columns, {readings: {'price.decimal': '.'}})).rows[0].price).toBe(1.234);
    });

    test('reads figures as offices write them, and nothing else as a figure', async () => {
        const cells = ['R$ 1.234,50', '(12)', '12-', '−3', '1 234,5', '1,5E+02', '-', '1,2,3', '12 mil', '#DIV/0!'];
        const {rows, problems} = await read('Name;Price', ...cells.map(cell => `a;${cell}`));
        expect(rows.map(row => row.price)).toEqual([1234.5, -12, -12, -3, 1234.5, 150, null]);
        expect(problems.map(problem => problem.line)).toEqual([9, 10, 11]);
    });

    test('reads 03/04/2027 by the other dates, else day first, and says so', async () => {
        expect(await values('day', 'Name,Date', 'a,03/04/2027', 'b,12/31/2026')).toEqual(['2027-03-04', '2026-12-31']);
        expect(await read('Name,Date', 'a,03/04/2027', 'b,46282', 'c,17/set')).toMatchObject({
            rows: [{day: '2027-04-03'}, {day: '2026-09-17'}],
            problems: [{line: 4}],
            readings: [{guessed: true, chosen: 'dayFirst'}],
        });
    });

    test('converts the units in a header, and refuses one that it does not know', async () => {
        const {rows} = await read('Nome;Área em alqueires;Produtividade (sc/alq)', 'a;50;150');
        expect(rows[0].area * rows[0].crop(60)).toBeCloseTo(450_000, 6);
        expect(await values('area', 'Name;Area (alq. mineiro)', 'a;10')).toEqual([48.4]);
        expect((await read('Name;Area (tarefas)', 'a;10')).problems[0].message).toMatch('“tarefas” is not known');
    });

    test.each([
        ['sacas de 60 kg/ha', 600],
        ['sc60kg/ha', 600],
        ['sacos por hectare', 500],
        ['@/ha', 150],
        ['t.ha⁻¹', 10_000],
    ])('reads 10 %s of a crop with 50 kg sacks as %d kg/ha', async (unit, kgHa) => {
        expect((await read(`Name;Yield (${unit})`, 'a;10')).rows[0].crop(50)).toBe(kgHa);
    });

    test.each(['3,6', '60', '3.600'])('takes a yield of %s with no unit as 3,600 kg/ha, and says so', async figure => {
        const {rows, readings} = await read('Name;Yield', `a;${figure}`);
        expect([rows[0].crop(60), readings.find(({id}) => id === 'crop.unit').guessed]).toEqual([3600, true]);
    });

    test.each(['1112220011.0', '1112220011,00', '1.112.220.011', '1,112220011E+09', '="01112220011"'])(
        'restores the CPF written %s',
        async written => {
            expect(await values('taxId', 'Nome;CPF', `a;${written}`)).toEqual(['011.122.200-11']);
        },
    );

    test('takes a tax ID from either column, and names the damage that Excel did', async () => {
        const {rows, problems} = await read('Nome;CPF;CNPJ', 'a;1234567890;', 'b;;112233000186', 'c;;1,12223E+13');
        expect(rows.map(row => row.taxId)).toEqual(['012.345.678-90', '00.112.233/0001-86']);
        expect(problems[0].message).toMatch('Excel rounded');
    });
});

test('any text is read or refused', async () => {
    const pieces = [
        'Name',
        'Area',
        'Date',
        'Yield',
        'CPF',
        'Total',
        '(',
        ')',
        '"',
        ';',
        ',',
        '\n',
        '\t',
        '1',
        '.',
        '/',
        '-',
        'e9',
        ' ',
        '\0',
    ];
    const survives = fc.asyncProperty(
        fc.string({unit: fc.constantFrom(...pieces), maxLength: 60, size: 'max'}),
        async text => {
            const table = await read('Name;Area;Price;Date', text).catch(
                error => void expect(error).toBeInstanceOf(Refusal),
            );
            for (const row of table?.rows ?? []) {
                expect(Number.isFinite((row.area ?? 0) + (row.price ?? 0))).toBe(true);
            }
        },
    );
    await fc.assert(survives, {seed: 1, numRuns: 500});
});
