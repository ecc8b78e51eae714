import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {concatBytes, createView} from '@noble/hashes/utils.js';
import {parseDbf, parseShp} from 'shpjs';
import {sum} from '../../lib/lists';
import {refuse} from '../../rules/refusal';
import {isUnshifted, withDatumShift} from './datums';
import {
    assertFeatureCount,
    assertPointCount,
    MOST_POINTS_READ,
    TOO_MANY_VERTICES,
    type LayerContent,
    type Pause,
    type RawFeature,
} from './layer';

interface Parts {
    shp: Uint8Array;
    dbf?: Uint8Array;
    prj?: Uint8Array;
    cpg?: Uint8Array;
}

const SHP = {header: 100, lengthAt: 24, typeAt: 32, recordHeader: 8, pointsAt: 48};
const DBF = {countAt: 4, headerLengthAt: 8, recordLengthAt: 10, deleted: 0x2a, endOfFields: 0x0d, field: 32};
const RECORDS_PER_TURN = 25;
const LONGEST_PRJ = 4096;

/** Where each record starts, then where the last one ends. The parser would take a cut file as a shorter one. */
function recordOffsets(shp: Uint8Array): number[] {
    const view = createView(shp);
    const end = view.getUint32(SHP.lengthAt) * 2;
    if (end > shp.length) {
        refuse('boundaries.cutShort');
    }
    const offsets = [SHP.header];
    for (let at = SHP.header; at < end; offsets.push(at)) {
        at += SHP.recordHeader + view.getUint32(at + 4) * 2;
        if (at > shp.length) {
            refuse('boundaries.cutShort');
        }
        assertFeatureCount(offsets.length);
    }
    return offsets;
}

/** How many points each line or polygon says that it has. */
function pointCounts(shp: Uint8Array, offsets: number[]): number[] {
    const view = createView(shp);
    const hasParts = [3, 5].includes(shp[SHP.typeAt] % 10);
    return offsets
        .slice(1)
        .map((end, at) =>
            hasParts && end - offsets[at] > SHP.pointsAt + 4 ? view.getUint32(offsets[at] + SHP.pointsAt, true) : 1,
        );
}

/** A .cpg says `UTF-8`, `1252`, `ANSI 1252` or `88591`, or something that names no encoding, such as `System`. */
function statedEncoding(cpg: Uint8Array): string | null {
    const stated = legacyHookDecode(cpg.subarray(0, 40)).trim();
    return normalizeEncoding(
        stated.replace(/^(ISO ?)?8859-?/i, 'iso-8859-').replace(/^(ANSI ?)?(?=\d+$)/i, 'windows-'),
    );
}

/** Reads a run of rows by handing the parser a table of just those. Deleted rows are null. */
async function rowReader(dbf: Uint8Array, cpg?: Uint8Array) {
    const [start, width] = [DBF.headerLengthAt, DBF.recordLengthAt].map(at => createView(dbf).getUint16(at, true));
    let fieldsEnd = DBF.field;
    while (fieldsEnd < start - 1 && dbf[fieldsEnd] !== DBF.endOfFields) {
        fieldsEnd += DBF.field;
    }
    // Some programs pad their fields with zeros, which are no part of the text.
    const encoding =
        (cpg && statedEncoding(cpg)) ??
        (await import('../text')).encodingOf(dbf.subarray(start).filter(byte => byte >= 0x20));
    return (from: number, to: number) => {
        const body = dbf.subarray(start + from * width, start + to * width);
        const table = concatBytes(dbf.subarray(0, fieldsEnd + 1), body);
        createView(table).setUint32(DBF.countAt, Math.floor(body.length / width) || 0, true);
        return parseDbf(table, encoding).map((row, at) => (body[at * width] === DBF.deleted ? null : row));
    };
}

export async function readShapefile({shp, dbf, prj, cpg}: Parts, pause: Pause): Promise<LayerContent> {
    const offsets = recordOffsets(shp);
    const points = pointCounts(shp, offsets);
    assertPointCount(sum(points));
    const header = shp.slice(0, SHP.header);
    // Polygons (5, 15, 25) are laid out like lines (3, 13, 23). Read as lines, their rings come back untouched; read
    // as polygons, holes are placed by winding and bounding box alone, and rings that fit nowhere are dropped.
    const isPolygon = header[SHP.typeAt] % 10 === 5;
    header[SHP.typeAt] -= isPolygon ? 2 : 0;
    const projection = prj && withDatumShift(legacyHookDecode(prj.subarray(0, LONGEST_PRJ)).trim());
    const readRows = dbf && dbf.length > DBF.field ? await rowReader(dbf, cpg) : null;

    const features: RawFeature[] = [];
    const count = offsets.length - 1;
    for (let from = 0; from < count; from += RECORDS_PER_TURN) {
        await pause(from / count);
        const to = Math.min(count, from + RECORDS_PER_TURN);
        const rows = readRows?.(from, to) ?? [];
        const batch = concatBytes(header, shp.subarray(offsets[from], offsets[to]));
        const isTooLarge = points.slice(from, to).map(some => some > MOST_POINTS_READ);
        // The parser steps over a record of type 0.
        isTooLarge.forEach(
            (is, at) =>
                is &&
                createView(batch).setUint32(SHP.header + offsets[from + at] - offsets[from] + SHP.recordHeader, 0),
        );
        parseShp(batch, projection).forEach((shape, at) => {
            const rings =
                shape?.type === 'LineString'
                    ? [shape.coordinates]
                    : shape?.type === 'MultiLineString' && shape.coordinates;
            if (rows[at] !== null) {
                features.push({
                    geometry: isPolygon && rings ? {type: 'Rings', coordinates: rings} : shape,
                    properties: rows[at] ?? {},
                    problem: isTooLarge[at] ? TOO_MANY_VERTICES : undefined,
                });
            }
        });
    }
    return {
        features,
        unknownProjection: projection && (/^PROJCR?S\["([^"]{1,80})/.exec(projection)?.[1] ?? undefined),
        isUnshifted: !!projection && isUnshifted(projection),
    };
}
