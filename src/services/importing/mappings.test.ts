import {expect, test} from 'vitest';
import {csv} from '../../../testing/sheets';
import {readSheets} from '../../factories/sheets/readSheets';
import {readTable} from '../../factories/sheets/readTable';
import {textColumn} from '../../factories/sheets/textColumns';
import {keepMapping, keptMapping} from './mappings';

const importer = {title: 'things', columns: {name: textColumn(['Name', 'Nome'], {required: true})}};

test('the chosen columns serve the next file with those headers, wherever they stand, and no other file', async () => {
    const choices = {places: {name: 1}};
    const first = await readTable(await readSheets(csv('A1_COD;A1_NREDUZ', '7;Ivo')), importer.columns, choices);
    await keepMapping(importer, first, choices);

    const next = await readSheets(csv('Printed on Monday', 'A1_COD;A1_NREDUZ;', '8;Lia;'));
    const table = await readTable(next, importer.columns, await keptMapping(importer, next));
    expect(table.rows).toMatchObject([{name: 'Lia'}]);
    expect(await keptMapping(importer, await readSheets(csv('A1_NREDUZ;A1_COD', 'Lia;8')))).toEqual({});
    expect(await keptMapping({title: 'others'}, next)).toEqual({});
});
