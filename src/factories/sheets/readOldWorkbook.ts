import {type CellObject, read, SSF, utils, type WorkBook} from '@e965/xlsx';
import {decodeHTMLStrict} from 'entities/lib/decode.js';
import {refuse} from '../../rules/refusal';
import {withMerges} from './merges';
import {type Cell, cleanText, refuseOver, SHEET_LIMITS, type Worksheet} from './sheet';

/** In a web page the reader compares every cell with every merged one. */
const MOST_SPANS = 2000;

/** The reader knows XML's entities, but not a web page's accents. */
const withAccents = (page: string) =>
    page.replace(/&(?!(amp|lt|gt|quot|apos);)\w+;|&#(\d{3,}|x[a-f]\w+);/gi, entity => decodeHTMLStrict(entity));

function open(content: Uint8Array | string): WorkBook {
    if (typeof content === 'string' && content.split(/span=/i, MOST_SPANS + 1).length > MOST_SPANS) {
        refuse('sheets.tooComplex');
    }
    try {
        const [type, data] =
            typeof content === 'string' ? ['string' as const, withAccents(content)] : ['array' as const, content];
        // `raw` leaves a page's "1.234" and "03/04" for the columns to read.
        return read(data, {type, raw: true, dense: true, cellNF: true, cellStyles: true, cellHTML: false});
    } catch {
        return refuse('sheets.unreadable');
    }
}

function cellOf({t: type, v: value, z: format, w: shown}: CellObject, date1904?: boolean): Cell {
    if (typeof value === 'number' && type !== 'e') {
        return SSF.is_date(String(format ?? '')) ? SSF.format('yyyy-mm-dd', value, {date1904}) : value;
    }
    return cleanText(String((type === 'e' ? shown : value) ?? ''));
}

/** What is saved under the name .xls: Excel's binary formats, or as text its 2003 XML or a web page's table. */
export function readOldWorkbook(content: Uint8Array | string): Worksheet[] {
    const {SheetNames: names, Sheets: sheets, Workbook: book} = open(content);
    let cells = 0;
    return names
        .filter((name, at) => sheets[name] && !book?.Sheets?.[at]?.Hidden)
        .map(name => {
            const {'!data': data = [], '!merges': merges = [], '!rows': heights = [], '!ref': extent} = sheets[name];
            const end = utils.decode_range(extent ?? 'A1').e;
            if (end.r >= SHEET_LIMITS.rows || end.c >= SHEET_LIMITS.columns) {
                refuseOver(end.r >= SHEET_LIMITS.rows ? 'rows' : 'columns');
            }
            const rows = Array.from(data, (row = []) =>
                (cells += row.length) > SHEET_LIMITS.cells
                    ? refuseOver('cells')
                    : Array.from(row, cell => (cell ? cellOf(cell, book?.WBProps?.date1904) : '')),
            );
            return withMerges(
                {name, rows, hiddenRows: heights.filter(row => row?.hidden).length},
                merges.map(({s, e}) => ({startRow: s.r, endRow: e.r, startCol: s.c, endCol: e.c})),
            );
        });
}
