import proj4 from 'proj4';

/** A .prj names Brazil's older datums without their shift to WGS 84, about 70 m. These are EPSG 15485 and 6193. */
const DATUM_SHIFTS: [RegExp, string][] = [
    [
        /DATUM\["[^"]*(South.American(.Datum)?.1969|SAD.?(19)?69)[^"]*",\s*SPHEROID\[[^[\]]*(\[[^\]]*\])?\]/i,
        '-67.35,3.88,-38.22',
    ],
    [/DATUM\["[^"]*Corrego.Alegre[^"]*",\s*SPHEROID\[[^[\]]*(\[[^\]]*\])?\]/i, '-206.05,168.28,-3.82'],
];

/** Other old datums, by the names in ESRI's and GDAL's files. proj4 knows their shifts, but only by EPSG code. */
const DATUM_CODES = Object.entries({
    4208: /Aratu/,
    4248: /Provisional.S(outh)?.American(.Datum)?.1956/,
    4221: /Campo.Inchauspe/,
    4218: /Bogota/,
    4309: /Yacare/,
    4267: /North.American(.Datum)?.1927/,
    4230: /European(.Datum)?.1950/,
    4314: /Deutsches.Hauptdreiecksnetz/,
    4275: /^D_NTF|Nouvelle.Triangulation.Francaise/,
    4265: /Monte.Mario/,
    4202: /Australian(.Geodetic.Datum)?.1966/,
    4203: /Australian(.Geodetic.Datum)?.1984/,
    4209: /Arc.1950/,
    4210: /Arc.1960/,
});

/** The .prj, with what proj4 needs to move its datum to WGS 84. */
export function withDatumShift(prj: string): string {
    if (prj.includes('TOWGS84')) {
        return prj;
    }
    const shifted = DATUM_SHIFTS.reduce(
        (text, [datum, shift]) => text.replace(datum, `$&,TOWGS84[${shift},0,0,0,0]`),
        prj,
    );
    return shifted.replace(/DATUM\["([^"]*)"/, (datum, name) => {
        const [code] = DATUM_CODES.find(([, pattern]) => pattern.test(name)) ?? [];
        return code ? `DATUM["EPSG_${code}"` : datum;
    });
}

/** The equator's radius in WGS 84, and in every datum that lies within a few metres of it. */
const MODERN_RADIUS = 6_378_137;

/** Whether a projection is on an older ellipsoid with no shift, which proj4 would take for none being needed. */
export function isUnshifted(projection: string): boolean {
    try {
        const {a, datum} = new proj4.Proj(projection) as unknown as {a: number; datum: {datum_params?: number[]}};
        return Math.abs(a - MODERN_RADIUS) > 5 && !datum.datum_params;
    } catch {
        // The coordinates are then read as they stand.
        return false;
    }
}
