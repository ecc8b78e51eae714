import {createHash} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {fileAt} from '../../../scripts/inspect/file';
import {inspect} from '../../../scripts/inspect/kinds/route';
import {hasOutsideData, outsideJson, outsidePath} from '../../../testing/outsideData';
import {peerOn} from '../../../testing/roadPeer';
import {extractHeader, extractOf, inValley, madeUpRegion, sourceOf, VALLEY, VALLEY_LINES} from '../../../testing/roads';
import {seededRandom} from '../../lib/random';
import {runToEnd} from '../../lib/steps';
import {distanceKm} from '../geo';
import {fitCamera} from '../geo/projection';
import {areaAround, boundsAround, EVERYWHERE} from './area';
import {drawBasemap} from './basemap';
import {ROAD_CLASSES, STARTER_SPEEDS} from './kinds';
import {HIERARCHY_FORMAT} from './network/hierarchy';
import {openRouter} from './network/router';
import {buildPack} from './pack/buildPack';
import {LAKE, readPiece} from './pack/piece';
import {packBlocks, readRoadFile} from './pack/roadFile';

const piecesOf = async (bytes, area = EVERYWHERE) =>
    (await readRoadFile(sourceOf(bytes), area)).map(piece => piece.content.bytes);
const lengthOf = line => line.slice(1).reduce((km, place, at) => km + distanceKm(line[at], place), 0);

/** Gives the whole km and minutes between two points of the valley. */
async function driverOn(lines, closures = []) {
    const pieces = (await piecesOf(extractOf(lines))).map(readPiece);
    const router = runToEnd(
        openRouter(
            pieces,
            STARTER_SPEEDS,
            closures.map(point => inValley(...point)),
        ),
    );
    return (from, to) => {
        const drive = router.drive(inValley(...from), inValley(...to));
        return drive && `${Math.round(drive.km)} km ${Math.round(drive.minutes)} min`;
    };
}

// prettier-ignore
describe('driving', () => {
    test.each([
        ['round by the nearer bridge', [0, 0], [4, 0], [], '24 km 18 min'],
        ['along one road', [0, -8], [0, 8], [], '16 km 12 min'],
        ['from a farm to the road on its own bank, not the nearer one over the river', [1.7, 0], [4, 0], [], '2 km 6 min'],
        ['by the farther bridge when the nearer is closed', [0, 0], [4, 0], [[2, 10]], '44 km 33 min'],
        ['up to a closure, but not through it', [0, 0], [0, 4], [[0, 6]], '4 km 3 min'],
        ['the long way to a farm beyond a closure', [0, 0], [0, 8], [[0, 6]], '60 km 45 min'],
        ['nowhere when both bridges are closed', [0, 0], [4, 0], [[2, 10], [2, -20]], null],
        ['nowhere from a farm that is far from any road', [-15, 0], [0, 0], [], null],
    ])('goes %s', async (_, from, to, closures, expected) => {
        expect((await driverOn(VALLEY_LINES, closures))(from, to)).toBe(expected);
    });

    test.each([
        [{oneway: 'yes'}, '4 km 3 min', '24 km 18 min'],
        [{oneway: '-1'}, '24 km 18 min', '4 km 3 min'],
        [{junction: 'roundabout'}, '4 km 3 min', '24 km 18 min'],
        [{surface: 'gravel', access: 'private'}, '4 km 7 min', '4 km 7 min'],
        [{access: 'no', motorcar: 'yes'}, '4 km 3 min', '4 km 3 min'],
        [{access: 'yes', motor_vehicle: 'no'}, '24 km 18 min', '24 km 18 min'],
        [{highway: 'footway'}, '24 km 18 min', '24 km 18 min'],
    ])('a short cut tagged %j', async (tags, there, back) => {
        const drive = await driverOn([...VALLEY_LINES, [{highway: 'primary', ...tags}, [0, 0], [4, 0]]]);
        expect([drive([0, 0], [4, 0]), drive([4, 0], [0, 0])]).toEqual([there, back]);
    });

    test('a farm passes over a track that joins nothing, and a one-way road with no way back', async () => {
        const drive = await driverOn([
            ...VALLEY_LINES,
            [{highway: 'track'}, [-5, -1], [-5, 1]],
            [{highway: 'primary', oneway: 'yes'}, [0, 10], [-4, 1]],
        ]);
        expect(drive([0, 0], [-5, 0])).toBe('5 km 12 min');
    });
});

test.each([1, 2, 3])(
    'at any speeds the times are those of ngraph.path, and each line is as long as its km (seed %i)',
    seed => {
        const random = seededRandom(seed);
        const {map, farm} = madeUpRegion(seed, 6000);
        const pieces = runToEnd(buildPack(map))
            .map(readPiece)
            .slice(seed % 2);
        const speeds = {
            unpavedKmh: 35,
            classKmh: Object.fromEntries(ROAD_CLASSES.map(name => [name, random.int(10, 100)])),
        };
        const [router, peer] = [runToEnd(openRouter(pieces, speeds)), peerOn(pieces, speeds)];
        let compared = 0;
        for (let pair = 0; pair < 40; pair++) {
            const [from, to] = [0, 1].map(() => random.pick(random.pick(pieces).from));
            const [there, back] = [peer.minutes(from, to), peer.minutes(to, from)];
            if (there && back) {
                expect(router.drive(peer.placeOf(from), peer.placeOf(to)).minutes).toBeCloseTo(there, 2);
                expect(router.drive(peer.placeOf(to), peer.placeOf(from)).minutes).toBeCloseTo(back, 2);
                compared++;
            }
            const ends = [farm(), peer.placeOf(to)];
            expect(lengthOf(router.line(...ends) ?? [])).toBeCloseTo(router.drive(...ends)?.km ?? 0, 1);
        }
        expect(compared).toBeGreaterThan(25);
    },
);

test('closing and reopening roads on an open network, or on a stored copy, gives the drives of one opened afresh', () => {
    const {map, farm} = madeUpRegion(4, 6000);
    const pieces = runToEnd(buildPack(map)).map(readPiece);
    const farms = Array.from({length: 12}, farm);
    const drivesOn = router => runToEnd(router.drives([[farms, farms]]));
    let kept = runToEnd(openRouter(pieces, STARTER_SPEEDS));
    const [a, b, c] = [0, 2, 4].map(at => {
        const line = kept.line(farms[at], farms[at + 1]);
        const [one, next] = line.slice(line.length / 2);
        return {lat: (one.lat + next.lat) / 2, lng: (one.lng + next.lng) / 2};
    });
    for (const closures of [[a], [a, b, c], [c], []]) {
        const before = drivesOn(kept);
        runToEnd(kept.setClosures(closures));
        expect(drivesOn(kept)).not.toEqual(before);
        expect(drivesOn(kept)).toEqual(drivesOn(runToEnd(openRouter(pieces, STARTER_SPEEDS, closures))));
        kept = runToEnd(openRouter(pieces, STARTER_SPEEDS, closures, kept.timed.slice()));
    }
});

test('what devices store of a network changes only with the number of its format', () => {
    const pieces = runToEnd(buildPack(madeUpRegion(4, 6000).map)).map(readPiece);
    const {timed} = runToEnd(openRouter(pieces, STARTER_SPEEDS));
    expect([HIERARCHY_FORMAT, createHash('sha256').update(timed).digest('hex').slice(0, 12)]).toEqual([
        1,
        '92bbb9d997ad',
    ]);
});

describe('files', () => {
    const extract = extractOf(VALLEY_LINES);

    test.each([
        ['wrongFile', new Uint8Array()],
        ['wrongFile', Buffer.from('<?xml version="1.0"?><osm></osm>')],
        ['damaged', extract.subarray(0, -1)],
        ['feature', extractHeader(['OsmSchema-V0.6', 'HistoricalInformation'])],
        ['noRoads', extractHeader()],
    ])('are refused as %s', (key, bytes) => expect(piecesOf(bytes)).rejects.toThrow(`roads.errors.${key}`));

    test('one of another region is refused', () =>
        expect(piecesOf(extract, areaAround([inValley(300, 0)]))).rejects.toThrow('elsewhere'));

    test('a finished pack reads back, and no damaged byte of it or of an extract gives other roads', async () => {
        const pieces = await piecesOf(extract);
        const blocks = [...packBlocks(pieces)];
        expect(await piecesOf(Buffer.concat(blocks))).toEqual(pieces);
        await expect(piecesOf(blocks[0])).rejects.toThrow('damaged');
        for (const whole of [extract, Buffer.concat(blocks)]) {
            for (let at = 0; at < whole.length; at++) {
                await piecesOf(whole.map((byte, index) => (index === at ? byte + 37 : byte))).then(
                    found => expect(found).toEqual(pieces),
                    error => expect(error.message).toMatch(/^roads\.errors/),
                );
            }
        }
    });

    // prettier-ignore
    test('roads are cut at the area’s edge, but a lake that reaches into it is kept whole', async () => {
        const lines = [
            [{}, [10, 0], [200, 0], [200, 50]],
            [{}, [10, 0], [150, 90]],
            [{}, [200, 50], [150, 90]],
            [{highway: 'trunk'}, [0, 0], [0, 40], [0, 400]],
        ];
        const lake = {tags: {natural: 'water'}, members: [1, 2, 3].map(wayId => ({wayId, role: 'outer'}))};
        const [piece] = (await piecesOf(extractOf(lines, [lake]), areaAround([VALLEY]))).map(readPiece);
        expect([...piece.km].map(Math.round)).toEqual([40]);
        expect(piece.runsOf(piece.kinds.indexOf(LAKE))[0]).toHaveLength(10);
    });
});

test('a map shows more kinds of road as it comes closer', () => {
    const {map} = madeUpRegion(1, 2000);
    const [pieces, size] = [runToEnd(buildPack(map)).map(readPiece), {width: 800, height: 800}];
    const drawn = km => runToEnd(drawBasemap(pieces, fitCamera(boundsAround(map.towns[0], km), size, 0), size));
    expect(drawn(500).paths.map(path => path.layer)).toEqual(['lakes', 'rivers', 'highways']);
    expect(drawn(5).paths.map(path => path.layer)).toEqual(expect.arrayContaining(['streets', 'tracks', 'lanes']));
    expect(drawn(5).towns[0]).toMatchObject({name: 'Town 1', x: expect.closeTo(400, 0)});
});

test.skipIf(!hasOutsideData).each(['andorra', 'campo-grande', 'north-bayreuth'])(
    '%s: inspect gives the quickest order of every day, and its minutes and km',
    async name => {
        const found = await inspect(fileAt(outsidePath(`roads/${name}.json`)));
        outsideJson(`roads/${name}.json`).days.forEach((day, index) => {
            const path = [0, ...found[index].shortest.map(stop => stop + 1), ...(day.returnToStart ? [0] : [])];
            const along = table => path.slice(1).reduce((sum, to, at) => sum + table[path[at]][to], 0);
            expect(new Set(path).size).toBe(day.stops.length + 1);
            expect(along(day.minutes) / day.quickestMinutes).toBeCloseTo(1, 3);
            expect(found[index].minutes / day.quickestMinutes).toBeCloseTo(1, 3);
            expect(found[index].km / along(day.km)).toBeCloseTo(1, 3);
        });
    },
);
