import {unzipSync} from 'fflate';
import type {CellValue, Workbook} from 'hucre';
import {readOds} from 'hucre/ods';
import {colToLetter, readXls, readXlsx} from 'hucre/xlsx';
import {Refusal, refuse} from '../../rules/refusal';
import {type Cell, cleanText, type Sheet, SHEET_LIMITS} from './sheet';

/** Reads the zip's directory only. The workbook reader stops at the sizes that it declares, unless one is zero. */
function entriesWithinLimit(bytes: Uint8Array): string[] {
    const names: string[] = [];
    let total = 0;
    unzipSync(bytes, {
        filter: ({name, size, originalSize}) => {
            names.push(name);
            total += originalSize || size * 1032;
            return false;
        },
    });
    return total > SHEET_LIMITS.unzippedMb * 2 ** 20
        ? refuse('sheets.unzipsTooLarge', '', {limit: SHEET_LIMITS.unzippedMb})
        : names;
}

async function open(bytes: Uint8Array, isZip: boolean): Promise<Workbook> {
    // Past the limits there is often formatting and no data. Enough is read to tell which.
    const maxRows = 2 * SHEET_LIMITS.rows;
    const options = {maxRows, range: `A1:${colToLetter(SHEET_LIMITS.columns)}${maxRows}`};
    try {
        const read = !isZip ? readXls : entriesWithinLimit(bytes).includes('content.xml') ? readOds : readXlsx;
        return await read(bytes, options);
    } catch (error) {
        throw error instanceof Refusal ? error : new Refusal([{path: '', key: 'sheets.unreadable'}]);
    }
}

function cellOf(value: CellValue | undefined): Cell {
    if (value instanceof Date) {
        // The reader puts the day as written at midnight UTC, whatever the device's zone.
        return Number.isNaN(value.getTime()) ? '#VALUE!' : value.toISOString().slice(0, 10);
    }
    return typeof value === 'number' ? value : cleanText(String(value ?? ''));
}

export async function readWorkbook(bytes: Uint8Array, isZip: boolean): Promise<Sheet[]> {
    const {sheets} = await open(bytes, isZip);
    return sheets
        .filter(sheet => !sheet.hidden && !sheet.veryHidden)
        .map(sheet => {
            const rows = Array.from(sheet.rows, row => Array.from(row ?? [], cellOf));
            // Programs other than spreadsheets write formulas without their results.
            sheet.cells?.forEach(({formula, value}, address) => {
                const [row, column] = address.split(',').map(Number);
                if (formula && value === null && rows[row]) {
                    rows[row][column] = '#N/A';
                }
            });
            // A grower's name merged down over several rows belongs to each of them. A merged figure counts once.
            for (const {startRow, endRow, startCol} of sheet.merges ?? []) {
                const value = rows[startRow]?.[startCol];
                if (typeof value === 'string') {
                    rows.slice(startRow, endRow + 1).forEach(row => (row[startCol] = value));
                }
            }
            return {name: sheet.name, rows};
        });
}
