import {utils, write} from '@e965/xlsx';
import {writeXlsx} from 'hucre/xlsx';
import {expect, test} from 'vitest';
import {hasOutsideData, outsideFile} from '../../../testing/outsideData';
import {csv, tableOf} from '../../../testing/sheets';
import {dateColumn} from './dateColumn';
import {numberColumn} from './numberColumns';
import {taxIdColumn, textColumn} from './textColumns';

const columns = {
    name: textColumn(['Name', 'Nome'], {required: true}),
    town: textColumn(['Town', 'Cidade']),
    taxId: taxIdColumn(),
    limit: numberColumn(['Limit', 'Limite'], {mayBeUnkept: true}),
    day: dateColumn(['Date', 'Data']),
};
const read = (...lines) => tableOf(csv(...lines), columns);
const readBytes = bytes => tableOf({name: 'list.xls', bytes: new Uint8Array(bytes)}, columns);
const namesIn = ({rows}) => rows.map(row => row.name);

test('the titles of a report’s later pages are no rows, and a customer of the same name is one', async () => {
    const page = number => ['Coop Sul;', `Clientes ativos;Página ${number}`, 'Nome;Cidade', '=====;====='];
    const table = await read(...page(1), 'Coop Sul;', 'Ivo;Maripá', ...page(2), 'Lia;Palotina');
    expect(namesIn(table)).toEqual(['Coop Sul', 'Ivo', 'Lia']);
});

test('an empty mask is an empty cell', async () => {
    const table = await read('Nome;CNPJ;Data', 'Ivo;__.___.___/____-__;__/__/____', 'Lia;  .   .   /    -;  /  /');
    expect(table).toMatchObject({rows: Array(2).fill({taxId: null, day: null}), problems: []});
});

test('a name may begin with a quoted nickname, beside fields that are quoted whole', async () => {
    const table = await read('Nome;Cidade', '"Tonho" Luz;Maripá', '"Lia;""Li"" Paz";"Sul" de "Cima"');
    expect(table.rows).toMatchObject([{name: '"Tonho" Luz'}, {name: 'Lia;"Li" Paz', town: '"Sul" de "Cima"'}]);
});

test('a column of only zeros is left unset, unless the user says otherwise', async () => {
    const zeros = csv('Nome;Limite', 'Ivo;0,00', 'Lia;R$ 0,00');
    const limitsIn = ({rows}) => rows.map(row => row.limit);
    const table = await tableOf(zeros, columns);
    expect([limitsIn(table), table.readings]).toMatchObject([[null, null], [{id: 'limit.zeros', guessed: true}]]);
    expect(limitsIn(await tableOf(zeros, columns, {readings: {'limit.zeros': 'zero'}}))).toEqual([0, 0]);
    expect(limitsIn(await read('Nome;Limite', 'Ivo;0', 'Lia;50'))).toEqual([0, 50]);
});

test('says how many rows a filter hides, and finds values that are merged sideways', async () => {
    const rows = [
        ['Nome', null, 'Limite', 'Cidade', null],
        ['Ivo', 12.5, null, null, 'Maripá'],
    ];
    const merges = [
        {startRow: 1, endRow: 1, startCol: 1, endCol: 2},
        {startRow: 0, endRow: 0, startCol: 3, endCol: 4},
    ];
    const rowDefs = new Map([[1, {hidden: true}]]);
    expect(await readBytes(await writeXlsx({sheets: [{name: 'A', rows, merges, rowDefs}]}))).toMatchObject({
        rows: [{limit: 12.5, town: 'Maripá'}],
        readings: [{why: expect.stringContaining('hides 1 row')}],
    });
});

test.each(['biff8', 'xlml'] as const)('reads text, figures and dates from an XLS saved as %s', async bookType => {
    const sheet = utils.aoa_to_sheet([
        ['Nome', 'Limite', 'Data'],
        ['Inês', 1.234, {t: 'n', v: 46300, z: 'dd/mm/yyyy'}],
    ]);
    const table = await readBytes(write(utils.book_new(sheet), {type: 'buffer', bookType}));
    expect(table.rows).toMatchObject([{name: 'Inês', limit: 1.234, day: '2026-10-05'}]);
});

test('reads a web page that is named .xls as its figures and dates are written', async () => {
    const row = (...cells) => `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`;
    const page = `<html><table>${row('Nome', 'Limite', 'Data')}${row(
        'Inês Gon&ccedil;alves',
        '1.234,50',
        '03/04/2027',
    )}</table></html>`;
    expect((await readBytes(Buffer.from(page, 'latin1'))).rows).toMatchObject([
        {name: 'Inês Gonçalves', limit: 1234.5, day: '2027-04-03'},
    ]);
});

test.skipIf(!hasOutsideData).each(['uppercase-stream', 'short-last-sector', 'html', 'xml2003', 'biff2'])(
    'reads the XLS of another program: %s',
    async kind => {
        const table = await tableOf(outsideFile(`office-files/xls-${kind}.xls`), columns);
        expect(namesIn(table)).toEqual(['Ana Prado', 'Bruno Reis']);
    },
);
