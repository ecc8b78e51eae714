import type {NamedBytes} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {type Cell, refuseOver, type Worksheet, SHEET_LIMITS} from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];

const isFilled = (cell: Cell) => cell !== '';

function withinLimits(sheet: Worksheet): Worksheet {
    const {rows} = sheet;
    while (rows.length > 0 && !rows[rows.length - 1].some(isFilled)) {
        rows.pop();
    }
    if (rows.length > SHEET_LIMITS.rows) {
        refuseOver('rows');
    }
    for (const row of rows.filter(cells => cells.length > SHEET_LIMITS.columns)) {
        if (row.splice(SHEET_LIMITS.columns).some(isFilled)) {
            refuseOver('columns');
        }
    }
    return sheet;
}

/** The sheets of a CSV, XLSX, XLS or ODS file that hold anything. Its content decides the format, not its name. */
export async function readSheets({name, bytes}: NamedBytes): Promise<Worksheet[]> {
    if (bytes.length > SHEET_LIMITS.fileMb * 2 ** 20) {
        refuse('sheets.tooLarge', '', {limit: SHEET_LIMITS.fileMb});
    }
    const startsWith = (signature: number[]) => signature.every((byte, index) => bytes[index] === byte);
    const sheets =
        startsWith(ZIP) || startsWith(OLD_EXCEL)
            ? await (await import('./readWorkbook')).readWorkbook(bytes, startsWith(ZIP))
            : [(await import('./readCsv')).readCsv(name, bytes)];
    const filled = sheets.map(withinLimits).filter(sheet => sheet.rows.length > 0);
    return filled.length > 0 ? filled : refuse('sheets.empty');
}
