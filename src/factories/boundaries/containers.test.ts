import {strToU8, zipSync} from 'fflate';
import {expect, it} from 'vitest';
import {boxAt, denseBox, kmlOf, placemark, shapefileOf} from '../../../testing/boundaryFiles';
import {MOST_POINTS_READ} from './layer';
import {readBoundaries} from './readBoundaries';

const box = boxAt(-53.46, -24.96);
const read = async bytes => (await readBoundaries({name: 'farm', bytes: new Uint8Array(bytes)})).reading;

/** A table of one row and one column, NOME, padded with zeros. */
function tableOf(name) {
    const table = Buffer.alloc(65 + 41);
    table.set([3, 0, 0, 0, 1, 0, 0, 0, 65, 0, 41]);
    table.write('NOME\0\0\0\0\0\0\0C\0\0\0\0\x28', 32);
    table.write('\r ', 64);
    table.set(name, 66);
    return table;
}

it.each([
    ['utf8', 'UTF-8\r\n'],
    ['utf8', '65001'],
    ['utf8', null],
    ['latin1', 'ANSI 1252'],
    ['latin1', '88591'],
    ['latin1', 'System'],
    ['latin1', null],
])('reads a name in %s when the .cpg says %j', async (encoding, cpg) => {
    const parts = {'a.shp': shapefileOf([box]), 'A.DBF': tableOf(Buffer.from('Talhão do Sítio', encoding))};
    const {fields} = await read(zipSync({...parts, ...(cpg && {'a.cpg': strToU8(cpg)})}));
    expect(fields).toMatchObject([{name: 'Talhão do Sítio'}]);
});

it('reads a zip that uses the 64-bit extension', async () => {
    // `zip -fz` of a GeoJSON triangle with two sides of 0.01°, at the equator.
    const zip = [
        'UEsDBC0AAAAIAHdMJl5627mw//////////8GABQAYS5qc29uAQAQADwAAAAAAAAANwAAAAAAAACrViqpLEhVslIKyM+pTM/PU9JR',
        'Ss7PL0rJzEssSS1WsoqOjjbQMYjVAZF6BoYgBpACisTG1gIAUEsBAh4DLQAAAAgAd0wmXnrbubA3AAAA/////wYADAAAAAAAAQAA',
        'AKSBAAAAAGEuanNvbgEACAA8AAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABAAAAAAAAAAG8A',
        'AAAAAAAAUEsGBwAAAACvAAAAAAAAAAEAAABQSwUGAAAAAAEAAQBAAAAA/////wAA',
    ];
    expect((await read(Buffer.from(zip.join(''), 'base64'))).fields).toMatchObject([{areaHa: expect.closeTo(61.5, 0)}]);
});

it.each([
    ['KML', rings => strToU8(kmlOf(...rings.map(ring => placemark('', ring))))],
    ['shapefile', rings => shapefileOf(...rings.map(ring => [ring]))],
])('lists a feature far too large to read, and keeps the rest of a %s', async (_, write) => {
    const {fields, problems} = await read(write([box, denseBox(3 * MOST_POINTS_READ), box]));
    expect(fields.map(field => field.name)).toEqual(['Plot 1', 'Plot 3']);
    expect(problems).toEqual([{where: 'Feature 2', message: expect.stringContaining('20,000')}]);
});

it.each([
    ['+proj=longlat +ellps=aust_SA +no_defs', 1],
    ['GEOGCS["Tokyo",DATUM["D_Tokyo",SPHEROID["Bessel",6377397.155,299.15]],UNIT["Degree",0.0174532925199433]]', 1],
    [
        'GEOGCS["SAD69",DATUM["D_South_American_1969",SPHEROID["GRS",6378160,298.25]],UNIT["Degree",0.0174532925199433]]',
        0,
    ],
    ['+proj=longlat +ellps=intl +towgs84=-206,168,-4', 0],
    ['+proj=longlat +ellps=GRS80 +no_defs', 0],
])('warns of an old datum only when it cannot be shifted: %s', async (prj, warnings) => {
    const reading = await read(zipSync({'a.shp': shapefileOf([box]), 'a.prj': strToU8(prj)}));
    expect([reading.fields.length, reading.warnings.length]).toEqual([1, warnings]);
});

it('reads a KMZ that is named .kml inside a zip', async () => {
    const kmz = zipSync({'doc.kml': strToU8(kmlOf(placemark('Sede', box)))});
    expect((await read(zipSync({'farm.kml': kmz}))).fields).toMatchObject([{name: 'Sede'}]);
});
