import {parseDbf, parseShp} from 'shpjs';
import {refuse} from '../../rules/refusal';
import {decodeText, encodingOf} from '../text';
import {assertFeatureCount, type LayerContent, type Pause, type RawFeature} from './layer';

interface Parts {
    shp: Uint8Array;
    dbf?: Uint8Array;
    prj?: Uint8Array;
    cpg?: Uint8Array;
}

const SHP = {header: 100, lengthAt: 24, typeAt: 32, recordHeader: 8};
const DBF = {countAt: 4, headerLengthAt: 8, recordLengthAt: 10, deleted: 0x2a, endOfFields: 0x0d, field: 32};
const RECORDS_PER_TURN = 25;

/** A .prj names Brazil's older datums without their shift to WGS 84, about 70 m. These are EPSG 15485 and 6193. */
const DATUM_SHIFTS: [RegExp, string][] = [
    [
        /DATUM\["[^"]*(South.American(.Datum)?.1969|SAD.?(19)?69)[^"]*",\s*SPHEROID\[[^[\]]*(\[[^\]]*\])?\]/i,
        '-67.35,3.88,-38.22',
    ],
    [/DATUM\["[^"]*Corrego.Alegre[^"]*",\s*SPHEROID\[[^[\]]*(\[[^\]]*\])?\]/i, '-206.05,168.28,-3.82'],
];

function withDatumShift(prj: string): string {
    return prj.includes('TOWGS84')
        ? prj
        : DATUM_SHIFTS.reduce((text, [datum, shift]) => text.replace(datum, `$&,TOWGS84[${shift},0,0,0,0]`), prj);
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function joined(head: Uint8Array, body: Uint8Array): Uint8Array {
    const bytes = new Uint8Array(head.length + body.length);
    bytes.set(head);
    bytes.set(body, head.length);
    return bytes;
}

/** Where each record starts, then where the last one ends. The parser would take a cut file as a shorter one. */
function recordOffsets(shp: Uint8Array): number[] {
    const view = viewOf(shp);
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

/** Reads a run of rows by handing the parser a table of just those. Deleted rows are null. */
function rowReader(dbf: Uint8Array, cpg?: Uint8Array) {
    const [start, width] = [DBF.headerLengthAt, DBF.recordLengthAt].map(at => viewOf(dbf).getUint16(at, true));
    let fieldsEnd = DBF.field;
    while (fieldsEnd < start - 1 && dbf[fieldsEnd] !== DBF.endOfFields) {
        fieldsEnd += DBF.field;
    }
    const encoding = cpg ? decodeText(cpg).replace(/^8859-?/, 'iso-8859-') : encodingOf(dbf.subarray(start));
    return (from: number, to: number) => {
        const body = dbf.subarray(start + from * width, start + to * width);
        const table = joined(dbf.subarray(0, fieldsEnd + 1), body);
        viewOf(table).setUint32(DBF.countAt, Math.floor(body.length / width) || 0, true);
        return parseDbf(table, encoding).map((row, at) => (body[at * width] === DBF.deleted ? null : row));
    };
}

export async function readShapefile({shp, dbf, prj, cpg}: Parts, pause: Pause): Promise<LayerContent> {
    const offsets = recordOffsets(shp);
    const header = shp.slice(0, SHP.header);
    // Polygons (5, 15, 25) are laid out like lines (3, 13, 23). Read as lines, their rings come back untouched; read
    // as polygons, holes are placed by winding and bounding box alone, and rings that fit nowhere are dropped.
    const isPolygon = header[SHP.typeAt] % 10 === 5;
    header[SHP.typeAt] -= isPolygon ? 2 : 0;
    const projection = prj && withDatumShift(decodeText(prj).trim());
    const readRows = dbf && dbf.length > DBF.field ? rowReader(dbf, cpg) : null;

    const features: RawFeature[] = [];
    const count = offsets.length - 1;
    for (let from = 0; from < count; from += RECORDS_PER_TURN) {
        await pause(from / count);
        const to = Math.min(count, from + RECORDS_PER_TURN);
        const rows = readRows?.(from, to) ?? [];
        parseShp(joined(header, shp.subarray(offsets[from], offsets[to])), projection).forEach((shape, at) => {
            const rings =
                shape?.type === 'LineString'
                    ? [shape.coordinates]
                    : shape?.type === 'MultiLineString' && shape.coordinates;
            if (rows[at] !== null) {
                features.push({
                    geometry: isPolygon && rings ? {type: 'Rings', coordinates: rings} : shape,
                    properties: rows[at] ?? {},
                });
            }
        });
    }
    return {features, unknownProjection: projection && (/^PROJCR?S\["([^"]{1,80})/.exec(projection)?.[1] ?? undefined)};
}
