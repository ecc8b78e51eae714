import {refuseOver, SHEET_LIMITS, type Merge, type Worksheet} from './sheet';

/** A grower's name merged down over several rows belongs to each of them. A merged figure counts once. */
export function withMerges(sheet: Worksheet, merges: Merge[]): Worksheet {
    let filled = 0;
    for (const {startRow, endRow, startCol} of merges) {
        const value = sheet.rows[startRow]?.[startCol];
        const spanned = typeof value === 'string' ? sheet.rows.slice(startRow, endRow + 1) : [];
        filled += spanned.length * (startCol + 1);
        if (filled > SHEET_LIMITS.cells) {
            refuseOver('cells');
        }
        for (const row of spanned) {
            while (row.length < startCol) {
                row.push('');
            }
            row[startCol] = value;
        }
    }
    return {...sheet, merges};
}

/** Reports merge cells sideways, and a value often starts in another column than the header that it lies under. */
export function alignedUnderHeader(sheet: Worksheet, headerRow: number): Worksheet {
    const wide = sheet.merges?.filter(({startCol, endCol}) => endCol > startCol) ?? [];
    const titles = sheet.rows[headerRow];
    if (wide.length === 0 || !titles) {
        return sheet;
    }
    const ends = new Map(wide.map(({startRow, startCol, endCol}) => [`${startRow},${startCol}`, endCol]));
    const endOf = (row: number, column: number) => ends.get(`${row},${column}`) ?? column;
    const headers = titles.flatMap((title, start) => (title === '' ? [] : {start, end: endOf(headerRow, start)}));
    const rows = sheet.rows.map((cells, row) => {
        const aligned = Array.from({length: Math.max(cells.length, titles.length)}, (_, at) => cells[at] ?? '');
        cells.forEach((cell, column) => {
            const isAstray = row > headerRow && cell !== '' && !titles[column];
            const above = isAstray && headers.find(({start, end}) => start <= endOf(row, column) && end >= column);
            if (above && aligned[above.start] === '') {
                [aligned[above.start], aligned[column]] = [cell, ''];
            }
        });
        return aligned;
    });
    return {...sheet, rows};
}
