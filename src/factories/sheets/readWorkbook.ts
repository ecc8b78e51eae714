import {unzipSync} from 'fflate';
import type {CellValue, Workbook} from 'hucre';
import {readOds} from 'hucre/ods';
import {readXlsx} from 'hucre/xlsx';
import {Refusal, refuse} from '../../rules/refusal';
import {withMerges} from './merges';
import {type Cell, cleanText, refuseOver, type Worksheet, SHEET_LIMITS} from './sheet';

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

/** Refuses at the first cell past a limit, before the rows and cells that lead up to it are made. */
function cellCounter() {
    let [count, lastRow, lastColumn] = [0, 0, -1];
    return (row: number, column: number) => {
        const isSameRow = row === lastRow && column > lastColumn;
        // A row above the last one is on the next sheet.
        count += isSameRow ? column - lastColumn : column + Math.max(1, row > lastRow ? row - lastRow : row);
        [lastRow, lastColumn] = [row, column];
        if (row >= SHEET_LIMITS.rows || column >= SHEET_LIMITS.columns || count > SHEET_LIMITS.cells) {
            refuseOver(row >= SHEET_LIMITS.rows ? 'rows' : column >= SHEET_LIMITS.columns ? 'columns' : 'cells');
        }
    };
}

const isShown = ({hidden, veryHidden}: {hidden?: boolean; veryHidden?: boolean}) => !hidden && !veryHidden;

async function open(bytes: Uint8Array): Promise<Workbook> {
    try {
        const read = entriesWithinLimit(bytes).includes('content.xml') ? readOds : readXlsx;
        return await read(bytes, {sheets: isShown, onCell: cellCounter()});
    } catch (error) {
        const {cause = error, message} = error as Error;
        if (cause instanceof Refusal) {
            throw cause;
        }
        return refuse(message === 'Too many elements' ? 'sheets.tooComplex' : 'sheets.unreadable');
    }
}

function cellOf(value: CellValue | undefined): Cell {
    if (value instanceof Date) {
        // The reader puts the day as written at midnight UTC, whatever the device's zone.
        return Number.isNaN(value.getTime()) ? '#VALUE!' : value.toISOString().slice(0, 10);
    }
    return typeof value === 'number' ? value : cleanText(String(value ?? ''));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
    const {sheets} = await open(bytes);
    return sheets.filter(isShown).map(sheet => {
        const rows = Array.from(sheet.rows, row => Array.from(row ?? [], cellOf));
        // Programs other than spreadsheets write formulas without their results.
        sheet.cells?.forEach(({formula, value}, address) => {
            const [row, column] = address.split(',').map(Number);
            if (formula && value === null && rows[row]) {
                rows[row][column] = '#N/A';
            }
        });
        const hiddenRows = [...(sheet.rowDefs ?? [])].filter(([row, {hidden}]) => hidden && rows[row]?.length).length;
        return withMerges({name: sheet.name, rows, hiddenRows}, sheet.merges ?? []);
    });
}
