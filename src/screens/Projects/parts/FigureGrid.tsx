import {Table} from '../../../components/lists/Table';
import {type Cell, type FigureTable, formatCell, isFigure} from '../../../factories/projects/figureTable';
import {formatMoney} from '../../../locales/format';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 18;

/** `inWholeUnits` drops the cents of a forecast, so that its many columns fit. */
export function FigureGrid({table, inWholeUnits}: {table: FigureTable; inWholeUnits?: boolean}) {
    const columns = table.columns.map(({title, kind}, at) => {
        const cell = (row: Cell[]) =>
            inWholeUnits && kind === 'money' && row[at] !== null
                ? formatMoney(Number(row[at]), 0)
                : formatCell(row[at], kind);
        const total = table.total && cell(table.total);
        const longest = Math.max(
            ...[...title.split(' '), ...table.rows.map(cell), total ?? ''].map(text => text.length),
        );
        return {
            ...{title, cell, total},
            isText: !isFigure(kind),
            width: longest * CHARACTER_WIDTH + CELL_PADDING,
            tone: (row: Cell[]) => (Number(row[at]) < 0 ? ('bad' as const) : undefined),
        };
    });
    return <Table label={table.title} columns={columns} items={table.rows} />;
}
