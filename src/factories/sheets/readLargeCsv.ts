import {type FileSource, MEGABYTE} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {countOf} from '../../lib/text';
import {decodeText, encodingOf} from '../text';
import {readCsv} from './readCsv';
import {refuseOver, SHEET_LIMITS, type Worksheet} from './sheet';

const PIECE_BYTES = MEGABYTE / 2;
const LINE_FEED = 10;

/** Whole lines of a text file, a piece at a time. */
async function eachPiece(file: FileSource, take: (text: string, fractionDone: number) => Promise<void>): Promise<void> {
    let encoding: string | undefined;
    for (let offset = 0; offset < file.size; ) {
        const bytes = await file.read(offset, PIECE_BYTES);
        // Until a piece holds an accent, any encoding reads it alike.
        encoding ??= bytes.some(byte => byte > 127 || byte === 0) ? encodingOf(bytes) : undefined;
        const lastFeed = bytes.lastIndexOf(LINE_FEED);
        const isLast = offset + PIECE_BYTES >= file.size;
        if (!isLast && lastFeed < 0) {
            refuse('sheets.notASpreadsheet');
        }
        const length = isLast ? file.size - offset : lastFeed + (encoding === 'utf-16le' ? 2 : 1);
        offset += length;
        await take(decodeText(bytes.subarray(0, length), encoding ?? 'utf-8'), offset / file.size);
    }
}

/**
 * The lines that `sieveFor` wants of a CSV file of any size that has a row on each line. It is shown the start of the
 * file, and gives the number of rows down to the header and the test of the others.
 */
export async function readLargeCsv(
    file: FileSource,
    sieveFor: (start: Worksheet) => {headRows: number; wants(cells: string[]): boolean},
    onProgress?: (fraction: number) => Promise<void>,
): Promise<Worksheet> {
    let sieve: ReturnType<typeof sieveFor> | undefined;
    const sheet = {name: file.name, separator: '', rows: [] as Worksheet['rows'], lines: [] as number[]};
    let line = 0;
    await eachPiece(file, async (text, fractionDone) => {
        const piece = readCsv(file.name, text);
        sieve ??= sieveFor(piece);
        sheet.separator ||= piece.separator ?? '';
        for (const [at, cells] of (piece.rows as string[][]).entries()) {
            if (line + at < sieve.headRows || sieve.wants(cells)) {
                // A part of a string would keep the whole piece in memory.
                sheet.rows.push(JSON.parse(JSON.stringify(cells)));
                sheet.lines.push(line + at + 1);
            }
        }
        line += countOf('\n', text);
        if (sheet.rows.length > SHEET_LIMITS.rows) {
            refuseOver('rows');
        }
        await onProgress?.(fractionDone);
    });
    return sheet;
}
