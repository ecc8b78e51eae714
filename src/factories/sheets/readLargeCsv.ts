import Papa from 'papaparse';
import {detached} from '../../lib/text';
import {type FileSource, MEGABYTE} from '../../rules/files';
import {refuse} from '../../rules/refusal';
import {decodeText, encodingOf} from '../text';
import {readCsv} from './readCsv';
import {refuseOver, SHEET_LIMITS, type Worksheet} from './sheet';

const PIECE_BYTES = MEGABYTE / 8;
const LINE_FEED = 10;
/** By the first byte of the file. */
const UTF_16: Record<number, string | undefined> = {0xff: 'utf-16le', 0xfe: 'utf-16be'};

/** Whole lines of a text file, a piece at a time. */
async function eachPiece(file: FileSource, take: (text: string, fractionDone: number) => Promise<void>): Promise<void> {
    let encoding = UTF_16[(await file.read(0, 1))[0]];
    for (let offset = 0; offset < file.size; ) {
        const bytes = await file.read(offset, PIECE_BYTES);
        const lastFeed = bytes.lastIndexOf(LINE_FEED);
        const isLast = offset + PIECE_BYTES >= file.size;
        if (!isLast && lastFeed < 0) {
            refuse('sheets.notASpreadsheet');
        }
        const length = isLast ? file.size - offset : lastFeed + (encoding === 'utf-16le' ? 2 : 1);
        const whole = bytes.subarray(0, length);
        // Until a piece holds an accent, any encoding reads it alike.
        encoding ??= whole.some(byte => byte > 127) ? encodingOf(whole) : undefined;
        offset += length;
        await take(decodeText(whole, encoding ?? 'utf-8'), offset / file.size);
    }
}

interface Sieve {
    /** The rows down to the header, which are all kept. */
    headRows: number;
    /** How many of a row's first cells `wants` looks at. */
    width: number;
    wants(cells: string[]): boolean;
}

/** Some of the rows of a CSV file of any size that has a row on each line. `sieveFor` is shown the file's start. */
export async function readLargeCsv(
    file: FileSource,
    sieveFor: (start: Worksheet) => Sieve,
    onProgress?: (fraction: number) => Promise<void>,
): Promise<Worksheet> {
    const kept = new Map<number, string>();
    let start: Worksheet | undefined;
    let sieve: Sieve | undefined;
    let number = 0;
    await eachPiece(file, async (text, fractionDone) => {
        const {separator: delimiter = ''} = (start ??= readCsv(file.name, text));
        const {headRows, width, wants} = (sieve ??= sieveFor(start));
        for (const line of text.replace(/\n$/, '').split('\n')) {
            const cells = line.includes('"')
                ? Papa.parse<string[]>(line, {delimiter}).data[0]
                : line.split(delimiter, width);
            if (++number <= headRows || wants(cells)) {
                kept.set(number, detached(line));
            }
        }
        if (kept.size > SHEET_LIMITS.rows) {
            refuseOver('rows');
        }
        await onProgress?.(fractionDone);
    });
    return {...readCsv(file.name, [...kept.values()].join('\n')), lines: [...kept.keys()]};
}
