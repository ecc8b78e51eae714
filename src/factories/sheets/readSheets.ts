import type {NamedBytes} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {type Cell, refuseOver, type Worksheet, SHEET_LIMITS, WESTERN_ENCODING} from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** Excel 5 and later in their container, and the bare versions 2 to 4. */
const OLD_EXCEL = [
    [0xd0, 0xcf, 0x11, 0xe0],
    [9, 0, 4, 0],
    [9, 2, 6, 0],
    [9, 4, 6, 0],
    [9, 8],
];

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

async function sheetsIn({name, bytes}: NamedBytes): Promise<Worksheet[]> {
    const startsWith = (signature: number[]) => signature.every((byte, index) => bytes[index] === byte);
    if (startsWith(ZIP)) {
        return (await import('./readWorkbook')).readWorkbook(bytes);
    }
    if (OLD_EXCEL.some(startsWith)) {
        return (await import('./readOldWorkbook')).readOldWorkbook(bytes);
    }
    const [{decodeText, encodingOf}, {readCsv}] = await Promise.all([import('../text'), import('./readCsv')]);
    const encoding = encodingOf(bytes);
    const text = decodeText(bytes, encoding);
    if (/^\s*</.test(text) && /<(\w+:)?table[\s>]/i.test(text)) {
        return (await import('./readOldWorkbook')).readOldWorkbook(text.trim());
    }
    const readAs = (chosen: string) => readCsv(name, decodeText(bytes, chosen)).rows;
    const isGuess = encoding?.toLowerCase() === WESTERN_ENCODING && /[\u0080-\uffff]/.test(text);
    return [{...readCsv(name, text), readAs: isGuess ? readAs : undefined}];
}

/** The sheets of a CSV, XLSX, XLS or ODS file that hold anything. Its content decides the format, not its name. */
export async function readSheets({name, bytes}: NamedBytes): Promise<Worksheet[]> {
    if (bytes.length > SHEET_LIMITS.fileMb * 2 ** 20) {
        refuse('sheets.tooLarge', '', {limit: SHEET_LIMITS.fileMb});
    }
    const sheets = await sheetsIn({name, bytes});
    const filled = sheets.map(withinLimits).filter(sheet => sheet.rows.length > 0);
    return filled.length > 0 ? filled : refuse('sheets.empty');
}
