import fc from 'fast-check';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import {hasOutsideData, outsideFile, outsideJson} from '../../../testing/outsideData';
import {innerPoint} from '../../rules/geo';
import {findOverlaps} from '../../rules/geo/overlaps';
import {Refusal} from '../../rules/refusal';
import {boxAt, geoJsonOf, kmlOf, placemark, shapefileOf} from '../../../testing/boundaryFiles';
import {statingSize} from '../../../testing/zips';
import {readBoundaries} from './readBoundaries';
import {writeBoundaries} from './writeBoundaries';

const box = boxAt(-53.46, -24.96);
const hole = boxAt(-53.457, -24.957, 0.004);
const read = async (content, name = 'farm') =>
    (await readBoundaries({name, bytes: typeof content === 'string' ? strToU8(content) : content})).reading;
const areasIn = async content => (await read(content)).fields.map(field => Number(field.areaHa.toFixed(2)));
const polygon = (...rings) => ({type: 'Polygon', coordinates: rings});
const gpxOf = (...segments) =>
    `<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk>${segments
        .map(points => `<trkseg>${points.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('')}</trkseg>`)
        .join('')}</trk></gpx>`;

describe('the same field, as people save it', () => {
    const kml = kmlOf(placemark('Sede', box, hole));
    const styled = `<Style id="a"><LineStyle><color>ff0000ff</color></LineStyle></Style><Folder><Folder>
        ${placemark('Sede', ...[box, hole].map(ring => ring.map(vertex => [...vertex, 712.5])))}</Folder></Folder>
        <GroundOverlay><LatLonBox><north>-24</north><south>-25</south><east>-53</east><west>-54</west></LatLonBox></GroundOverlay>`;

    it.each([
        ['KML', kml],
        ['KML wound the other way', kmlOf(placemark('Sede', [...box].reverse(), hole))],
        ['KML with spaces after commas and CRLF', kml.replace(/,/g, ', ').replace(/></g, '>\r\n<')],
        ['KML with a namespace prefix', kml.replace(/<(\/?)(?=\w)/g, '<$1kml:').replace('xmlns', 'xmlns:kml')],
        ['KML with a field commented out', kml.replace('<Document>', `$&<!-- ${placemark('Old', hole)} -->`)],
        [
            'KML with tags in a description',
            kml.replace('</name>', '$&<description><![CDATA[</Placemark>]]></description>'),
        ],
        ['KML with commas between points', kml.replace(/(\d) -/g, '$1, -')],
        ['KML with altitudes and only commas', kml.replace(/(\d) -/g, '$1,0,-').replace(/<\/coord/g, ',0$&')],
        ['KML with only spaces', kml.replace(/,/g, ' ')],
        ['KML in UTF-16', new Uint8Array(Buffer.from(`\ufeff${kml}`, 'utf16le'))],
        ['KMZ with folders, styles, altitudes and an overlay', zipSync({'doc.kml': strToU8(kmlOf(styled))})],
        ['GeoJSON', geoJsonOf(polygon(box, hole))],
        ['a bare geometry with open rings', JSON.stringify(polygon(box.slice(1), hole.slice(1)))],
        ['GeoJSON with figures as text', geoJsonOf(polygon(box, hole)).replace(/-\d+\.\d+/g, '"$&"')],
        ['GeoJSON from Python, with NaN', geoJsonOf(polygon(box, hole)).replace('null', '{"yield": NaN}')],
        [
            'GeoJSON edited by hand',
            `// Sede\n${geoJsonOf(polygon(box, hole))}`
                .replace(/]]/g, '], /* end */ ]')
                .replace('null', '{"at": "http://a,]",}'),
        ],
        ['a KML named .kmz in a zip', zipSync({'a.kmz': strToU8(kml)})],
        ['closed lines', geoJsonOf({type: 'MultiLineString', coordinates: [hole, box]})],
        [
            'a shapefile with both rings wound alike',
            zipSync({'a/F.SHP': shapefileOf([hole, box]), '__MACOSX/a/._F.SHP': strToU8('x')}),
        ],
        ['a shapefile on its own', shapefileOf([box, hole])],
    ])('%s', async (_, content) => expect(await areasIn(content)).toEqual([93.97]));

    it('takes a paused GPX track that ends near its start', async () => {
        expect(await areasIn(gpxOf(box.slice(0, 2), [...box.slice(2, 4), [-53.46, -24.9599]]))).toEqual([111.87]);
    });

    it.each([
        [31982, -51],
        [25832, 9],
        [26915, -93],
    ])('converts GeoJSON that names the UTM zone %i', async (code, meridian) => {
        const crs = {type: 'name', properties: {name: `urn:ogc:def:crs:EPSG::${code}`}};
        const [field] = (await read(JSON.stringify({...polygon(boxAt(500_000, 7_240_000, 1000)), crs}))).fields;
        // On its central meridian, UTM shrinks lengths by 0.9996.
        expect(field.areaHa).toBeCloseTo(100 / 0.9996 ** 2, 3);
        expect(field.boundary[0][0][0][0]).toBeCloseTo(meridian, 6);
    });
});

// The places are those that PROJ gives for 53° W, 25° S on each datum.
it.each([
    ['D_South_American_1969', '6378160,298.25', [-53.00051, -25.000475]],
    ['D_NTF', '6378249.2,293.466021293627', [-53.001687, -24.995173]],
    ['D_Corrego_Alegre', '6378388,297', [-53.000627, -25.000387]],
])('moves a shapefile on %s to WGS 84', async (datum, spheroid, [lng, lat]) => {
    const prj = `GEOGCS["Old",DATUM["${datum}",SPHEROID["Old",${spheroid}]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]`;
    const [{boundary}] = (await read(zipSync({'a.shp': shapefileOf([boxAt(-53, -25)]), 'a.prj': strToU8(prj)}))).fields;
    expect(boundary[0][0]).toContainEqual([expect.closeTo(lng, 5), expect.closeTo(lat, 5)]);
});

it('gives 27 plots for a KML of 27 fields, each in its place', async () => {
    const wests = Array.from({length: 27}, (_, at) => -53.46 + at / 50);
    const {fields} = await read(kmlOf(...wests.map((west, at) => placemark(`F${at}`, boxAt(west, -24.96)))));
    expect(fields.map(({name, boundary}) => [name, innerPoint(boundary).lng.toFixed(4)])).toEqual(
        wests.map((west, at) => [`F${at}`, (west + 0.005).toFixed(4)]),
    );
});

it('lists what it cannot take, with the reason, and keeps the rest', async () => {
    const bowTie = polygon([box[0], box[2], box[1], box[3]]);
    const others = [
        {type: 'Point', coordinates: box[0]},
        {type: 'LineString', coordinates: box.slice(1)},
        polygon([[1, null]]),
    ];
    const {fields, problems} = await read(geoJsonOf(polygon(box), bowTie, ...others));
    expect(fields.map(field => field.name)).toEqual(['Plot 1']);
    expect(problems).toEqual([
        {where: 'Feature 2', message: 'The boundary crosses itself at -24.95500, -53.45500.'},
        {where: 'Feature 3', message: 'It is a point, not a boundary.'},
        {where: 'Feature 4', message: 'It is a line that does not end where it starts.'},
        {where: 'Feature 5', message: 'Its coordinates cannot be read.'},
    ]);
});

it('lists a KML feature with an unreadable coordinate, and keeps the others', async () => {
    const broken = placemark('B', box).replace('-53.46', 'undefined');
    const {fields, problems} = await read(kmlOf(placemark('A', box), broken, placemark('C', hole)));
    expect(fields.map(field => field.name)).toEqual(['A', 'C']);
    expect(problems).toMatchObject([{where: 'Feature 2: B', message: expect.stringContaining('undefined')}]);
});

it('flags fields that overlap, but not neighbours or one in a hole', async () => {
    const shapes = [polygon(box, hole), polygon(hole), polygon(boxAt(-53.45, -24.96)), polygon(boxAt(-53.445, -24.96))];
    const overlaps = await findOverlaps((await read(geoJsonOf(...shapes))).fields);
    expect([...overlaps].map(([{name}, {other, ha}]) => [name, other.name, Math.round(ha)])).toEqual([
        ['Plot 3', 'Plot 4', 56],
        ['Plot 4', 'Plot 3', 56],
    ]);
});

describe('refusals', () => {
    const inMetres = boxAt(251_000, 7_238_000, 500);
    const nested = depth => zipSync(depth > 1 ? {'a.zip': nested(depth - 1)} : {'a.shp': shapefileOf([box])});
    const stating = size => statingSize(zipSync({'a.kml': new Uint8Array(5000)}), 'a.kml', size);
    const names = Array.from({length: 5000}, (_, at) => `<a${at}>`).join('');

    it.each([
        ['a file with no boundary', kmlOf(), 'noneFound'],
        ['only a pin', geoJsonOf({type: 'Point', coordinates: box[0]}), 'noneUsable'],
        ['a shapefile in metres with no .prj', zipSync({'a.shp': shapefileOf([inMetres])}), 'noProjection'],
        ['GeoJSON in metres', geoJsonOf(polygon(inMetres)), 'noProjection'],
        [
            'a projection that is not known',
            JSON.stringify({...polygon(inMetres), crs: {properties: {name: 'EPSG:2154'}}}),
            'unknownProjection',
        ],
        ['decimal commas in KML', kmlOf(placemark('A', box)).replace(/(\d)\.(\d\d)/g, '$1,$2'), 'badCoordinate'],
        ['half a KML', kmlOf(placemark('A', box), placemark('B', box)).slice(0, -120), 'cutShort'],
        ['half a shapefile', shapefileOf([box], [hole]).slice(0, -20), 'cutShort'],
        ['half a zip', nested(1).slice(0, -30), 'damagedZip'],
        ['an empty file', '', 'emptyFile'],
        ['a spreadsheet', 'name;area\nSede;12', 'unknownFormat'],
        ['zips four deep', nested(4), 'zipTooDeep'],
        ['a zip that would unpack to a gigabyte', stating(2 ** 30), 'zipTooLarge'],
        ['a zip that unpacks to more than it states', stating(10), 'damagedZip'],
        ['XML entities', `<!DOCTYPE kml [<!ENTITY a "b">]><kml>${placemark('&a;', box)}</kml>`, 'ownEntities'],
        ['thousands of kinds of tag', kmlOf(`<Placemark>${names}</Placemark>`), 'damaged'],
        ['too many points in GeoJSON', '['.repeat(1_000_001), 'tooManyPoints'],
        ['too many points in KML', kmlOf(placemark('A', ['1,1,0 '.repeat(1_000_001)])), 'tooManyPoints'],
        ['too many features', shapefileOf(...Array(20_001).fill([box])), 'tooManyFeatures'],
    ])('%s', (_, content, key) => expect(read(content)).rejects.toThrow(`boundaries.${key}`));

    it('never crashes on a damaged file', async () => {
        const texts = [kmlOf(placemark('A', box, hole)), geoJsonOf(polygon(box, hole)), gpxOf(box)].map(text =>
            strToU8(text),
        );
        const originals = fc.constantFrom(...texts, shapefileOf([box, hole], [box]), nested(2));
        const damage = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.integer({min: 32, max: 93}))), {
            maxLength: 4,
        });
        const survives = async (original, edits) => {
            const bytes = original.slice();
            edits.forEach(([at, byte]) => (bytes[at % bytes.length] = byte));
            return read(bytes).then(
                ({fields}) => fields.every(field => field.areaHa > 0),
                error => error instanceof Refusal,
            );
        };
        await fc.assert(fc.asyncProperty(originals, damage, survives), {seed: 1, numRuns: 1500});
    });
});

it.each(['kml', 'geojson'])('imports its own %s unchanged, whatever the names hold', async format => {
    const [{boundary, areaHa}] = (
        await read(geoJsonOf({type: 'MultiPolygon', coordinates: [[box, [...hole].reverse()], [boxAt(-53.4, -24.9)]]}))
    ).fields;
    const names = ['=1+1', '<b>"Sede" & ]]></name>', 'Talhão São João', '北の畑 🌽', '007'];
    const plots = names.map(name => ({name, boundary, areaHa, tenure: 'rented', notes: `${name}\nsecond line`}));
    expect((await read(writeBoundaries('A & B', plots, format).bytes)).fields).toEqual(plots);
});

describe.skipIf(!hasOutsideData)('real files', () => {
    const REFUSED = {'car-empty-layer.zip': 'noneFound', 'france-projected-no-prj.zip': 'noProjection'};
    const expected = hasOutsideData ? Object.entries(outsideJson('boundaries/expected.json').files) : [];
    const ascending = areas => areas.filter(area => area !== null).sort((a, b) => a - b);

    it.each(expected)('%s', async (name, {areasHa}) => {
        const reading = read(outsideFile(`boundaries/${name}`).bytes, name);
        if (REFUSED[name]) {
            return expect(reading).rejects.toThrow(REFUSED[name]);
        }
        const [ours, theirs] = [ascending((await reading).fields.map(field => field.areaHa)), ascending(areasHa)];
        expect(ours).toHaveLength(theirs.length);
        // The reference is rounded to five decimals.
        expect(ours.filter((area, at) => Math.abs(area - theirs[at]) > theirs[at] * 1e-4 + 5e-6)).toEqual([]);
    });

    it('names stands by the attribute that tells them apart, and leaves out a deleted row', async () => {
        const files = unzipSync(outsideFile('boundaries/esalq-talhoes-utm23s.zip').bytes);
        const table = files['Modelo_talhoes.dbf'];
        table[new DataView(table.buffer, table.byteOffset).getUint16(8, true)] = '*'.charCodeAt(0);
        expect((await read(zipSync(files))).fields.map(field => field.name).sort()).toEqual(['301a', '301d', '302a']);
    });
});
