import {strToU8, zipSync} from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const zipOf = (texts: Record<string, string>) =>
    zipSync(Object.fromEntries(Object.entries(texts).map(([path, text]) => [path, strToU8(text)])), {level: 1});

const relations = (targets: [kind: string, path: string][]) =>
    `<Relationships>${targets
        .map(([kind, path], at) => `<Relationship Id="rId${at}" Type="${RELATIONS}/${kind}" Target="${path}"/>`)
        .join('')}</Relationships>`;

export const xlsxCell = (column: string, row: number) => `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;

/** An XLSX from the XML of each sheet's rows, for files that no writer would make. */
export function xlsxOf(sheets: string[], texts = ''): Uint8Array {
    const names = sheets.map((_, at) => `<sheet name="S${at}" sheetId="${at + 1}" r:id="rId${at}"/>`);
    const parts = sheets.map((rows, at) => [`xl/${at}.xml`, `<worksheet><sheetData>${rows}</sheetData></worksheet>`]);
    return zipOf({
        '[Content_Types].xml': '<Types/>',
        '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
        'xl/workbook.xml': `<workbook><sheets>${names.join('')}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': relations([
            ...sheets.map((_, at): [string, string] => ['worksheet', `${at}.xml`]),
            ['sharedStrings', 'texts.xml'],
        ]),
        'xl/texts.xml': `<sst>${texts}</sst>`,
        ...Object.fromEntries(parts),
    });
}

export const odsRow = (cells: string, times = 1) =>
    `<table:table-row table:number-rows-repeated="${times}">${cells}</table:table-row>`;

export const odsCell = (text: string, times = 1) =>
    `<table:table-cell table:style-name="a" table:number-columns-repeated="${times}"${
        text ? ` office:value-type="string"><text:p>${text}</text:p></table:table-cell>` : '/>'
    }`;

export function odsOf(rows: string): Uint8Array {
    return zipOf({
        mimetype: 'application/vnd.oasis.opendocument.spreadsheet',
        'content.xml': `<office:document-content><office:body><office:spreadsheet><table:table>${rows}</table:table>
            </office:spreadsheet></office:body></office:document-content>`,
    });
}
