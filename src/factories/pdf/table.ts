import {inChunks} from '../../lib/chunks';
import {sum} from '../../lib/lists';
import type {FactsBlock, TableBlock} from './content';
import {COLORS, leadingOf, PAGE, type Canvas, STYLES, type TextStyle, WIDTH} from './canvas';

const PAD = {x: 5, y: 3.5};
const WHOLE_ROW_LINES = 12;
const ROWS_KEPT_WITH_HEAD = 3;
const most = (values: number[]) => values.reduce((max, value) => Math.max(max, value), 0);

/** Narrow columns get all that they need, so figures stay on one line; the wide ones share the rest. */
function columnWidths(canvas: Canvas, {columns, rows, total = []}: TableBlock, style: TextStyle): number[] {
    const bold = {...style, bold: true};
    const wanted = columns.map(({title}, at) => {
        const words = title.split(' ').map(word => canvas.widthOf(word, bold));
        const cells = rows.map(row => canvas.widthOf(row[at] ?? '', style));
        return most([...words, ...cells, canvas.widthOf(total[at] ?? '', bold)]) + 2 * PAD.x;
    });
    const widths = [...wanted];
    let left = WIDTH;
    [...wanted.keys()]
        .sort((a, b) => wanted[a] - wanted[b])
        .forEach((at, done) => {
            widths[at] = Math.min(wanted[at], left / (columns.length - done));
            left -= widths[at];
        });
    const shares = columns.some(column => column.width) ? columns.map(column => column.width ?? 1) : widths;
    return shares.map(share => (share * WIDTH) / sum(shares));
}

export function drawTable(canvas: Canvas, table: TableBlock): void {
    const {columns, rows, total} = table;
    const style = {size: columns.length > 7 ? 7.5 : 9};
    const bold = {...style, bold: true};
    const leading = leadingOf(style);
    const widths = columnWidths(canvas, table, style);
    const set = (cells: string[], cellStyle: TextStyle) =>
        widths.map((width, at) => canvas.wrap(cells[at] ?? '', cellStyle, width - 2 * PAD.x));
    const linesIn = (cells: string[][]) => most(cells.map(lines => lines.length));
    const heightOf = (lines: number) => lines * leading + 2 * PAD.y;

    function drawRow(cells: string[][], cellStyle: TextStyle): void {
        const height = heightOf(linesIn(cells));
        if (cellStyle.bold) {
            canvas.box(PAGE.left, canvas.y + 0.25, WIDTH, height, COLORS.tint);
        }
        let x = PAGE.left;
        cells.forEach((lines, at) => {
            const {align} = columns[at];
            canvas.write(lines, align ? x + widths[at] - PAD.x : x + PAD.x, canvas.y + PAD.y, cellStyle, align);
            x += widths[at];
        });
        canvas.y += height;
        canvas.rule(canvas.y);
    }

    const head = set(
        columns.map(column => column.title),
        bold,
    );
    const body = [...rows.map(row => [row, style] as const), ...(total ? [[total, bold] as const] : [])];
    const opening = body
        .slice(0, rows.length > ROWS_KEPT_WITH_HEAD ? ROWS_KEPT_WITH_HEAD : undefined)
        .map(([row, rowStyle]) => Math.min(WHOLE_ROW_LINES, linesIn(set(row, rowStyle))));
    canvas.reserve(sum([linesIn(head), ...opening].map(heightOf)));
    drawRow(head, bold);
    for (const [at, [row, rowStyle]] of body.entries()) {
        // The last row takes the total with it.
        const after = total && at === rows.length - 1 ? heightOf(linesIn(set(total, bold))) : 0;
        // A short row moves to the next page whole; a tall one is split.
        for (let cells = set(row, rowStyle); linesIn(cells) > 0; ) {
            if (canvas.reserve(heightOf(Math.min(WHOLE_ROW_LINES, linesIn(cells))) + after)) {
                drawRow(head, bold);
            }
            const fit = Math.max(1, Math.floor((PAGE.bottom - canvas.y - 2 * PAD.y + 0.01) / leading));
            drawRow(
                cells.map(lines => lines.slice(0, fit)),
                rowStyle,
            );
            cells = cells.map(lines => lines.slice(fit));
        }
    }
}

export function drawFacts(canvas: Canvas, {facts, columns = 3}: FactsBlock, width = WIDTH): void {
    const step = width / columns;
    const cells = facts.flatMap(([label, value]) =>
        value ? [[canvas.wrap(label, STYLES.small, step - 12), canvas.wrap(value, STYLES.body, step - 12)]] : [],
    );
    for (const row of inChunks(cells, columns)) {
        const labelHeight = most(row.map(([label]) => label.length)) * leadingOf(STYLES.small);
        const lines = most(row.map(([, value]) => value.length));
        // Cell by cell, so that copied text and screen readers keep each value with its label.
        for (let line = 0; line < lines; line += WHOLE_ROW_LINES) {
            const above = line === 0 ? labelHeight : 0;
            const height = above + Math.min(WHOLE_ROW_LINES, lines - line) * leadingOf(STYLES.body);
            canvas.reserve(height);
            row.forEach(([label, value], at) => {
                canvas.write(line === 0 ? label : [], PAGE.left + at * step, canvas.y, STYLES.small);
                const part = value.slice(line, line + WHOLE_ROW_LINES);
                canvas.write(part, PAGE.left + at * step, canvas.y + above, STYLES.body);
            });
            canvas.y += height;
        }
        canvas.y += 5;
    }
}
