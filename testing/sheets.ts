import {readSheets} from '../src/factories/sheets/readSheets';
import {readTable} from '../src/factories/sheets/readTable';
import {openSheets, previewImport, saveImport} from '../src/services/importing/runImport';

export const csv = (...lines) => ({name: 'sheet.csv', bytes: new TextEncoder().encode(lines.join('\n'))});

export const tableOf = async (file, columns, choices = {}) => readTable(await readSheets(file), columns, choices);

/** Previews a file and saves the rows that passed, as the screen does. */
export async function importFile(importer, file, choices = {}) {
    const read = async (offset, length) => file.bytes.subarray(offset, offset + length);
    const {sheets, notes} = await openSheets(importer, {name: file.name, size: file.bytes.length, read});
    const preview = await previewImport(importer, sheets, choices);
    const tallies = await saveImport(importer, preview.rows, choices);
    const changed = tallies.reduce((sum, tally) => sum + tally.created + tally.updated, 0);
    return {...preview, notes, changed, messages: preview.problems.map(({line, message}) => `${line} ${message}`)};
}
