import {Table} from '../../../components/Table';
import {type Cell, type FigureTable, formatCell, isFigure} from '../../../factories/projects/tables';

const WIDTHS = {text: 170, number: 84, quantity: 100, degrees: 110, money: 140, date: 104};

export function FigureGrid({table}: {table: FigureTable}) {
    const columns = table.columns.map(({title, kind}, at) => ({
        title,
        isText: !isFigure(kind),
        width: WIDTHS[kind],
        cell: (row: Cell[]) => formatCell(row[at], kind),
        tone: (row: Cell[]) => (Number(row[at]) < 0 ? ('bad' as const) : undefined),
        total: table.total && formatCell(table.total[at], kind),
    }));
    return <Table label={table.title} columns={columns} items={table.rows} />;
}
