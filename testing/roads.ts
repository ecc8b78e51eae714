import type {PbfWriter} from 'pbf';
import {inChunks} from '../src/lib/chunks';
import {seededRandom} from '../src/lib/random';
import type {FileSource} from '../src/rules/files';
import {type LatLng, offsetByKm} from '../src/rules/geo';
import {encode, writeBlock} from '../src/rules/roads/extract/blocks';
import type {Tags} from '../src/rules/roads/kinds';
import {madeUpRoads} from '../src/sample/roadNetwork';

/** A large region then holds the place at which an empty map opens. */
const CORNER = {lat: -17, lng: -49};

/** A made-up region of at least so many junctions, half of them in towns, and a way to place farms all over it. */
export function madeUpRegion(seed: number, junctions: number) {
    const random = seededRandom(seed);
    const side = Math.ceil(Math.sqrt(junctions / 2 / 1.55));
    const farm = () => offsetByKm(CORNER, random.between(1, side - 2), random.between(1, side - 2));
    const towns = [];
    for (let left = junctions / 2; left > 0; left -= towns[towns.length - 1].streets ** 2) {
        // As with real towns, the second is half the size of the first, the third a third, and so on.
        const streets: number = Math.max(5, Math.round(Math.sqrt(junctions / 20 / Math.min(towns.length + 1, 40))));
        towns.push({...farm(), name: `Town ${towns.length + 1}`, streets});
    }
    return {map: madeUpRoads({seed, corner: CORNER, side, spacingKm: 1, towns, riverAt: 0.4, bridgeEvery: 12}), farm};
}

export interface Elements {
    nodes?: (LatLng & {id: number; tags?: Tags})[];
    ways?: {id: number; nodeIds: number[]; tags?: Tags}[];
    relations?: {members: {wayId: number; role: string}[]; tags: Tags}[];
}

const deltas = (values: number[]) => values.map((value, at) => value - (at > 0 ? values[at - 1] : 0));

export const extractHeader = (features = ['OsmSchema-V0.6', 'DenseNodes']) =>
    writeBlock(
        'OSMHeader',
        encode(pbf => features.forEach(feature => pbf.writeStringField(4, feature))),
    );

export function extractBlock({nodes = [], ways = [], relations = []}: Elements): Uint8Array {
    const strings = new Map([['', 0]]);
    const numberOf = (text = '') => strings.get(text) ?? strings.set(text, strings.size).size - 1;
    const group = encode(pbf => {
        const element = (field: number, tags: Tags, write: (inner: PbfWriter) => void) =>
            pbf.writeMessage(
                field,
                () => {
                    pbf.writePackedVarint(2, Object.keys(tags).map(numberOf));
                    pbf.writePackedVarint(3, Object.values(tags).map(numberOf));
                    write(pbf);
                },
                null,
            );
        if (nodes.length > 0) {
            element(2, {}, dense => {
                dense.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
                dense.writePackedSVarint(8, deltas(nodes.map(node => Math.round(node.lat * 1e7))));
                dense.writePackedSVarint(9, deltas(nodes.map(node => Math.round(node.lng * 1e7))));
                dense.writePackedVarint(
                    10,
                    nodes.flatMap(({tags}) => (tags ? [...Object.entries(tags).flat().map(numberOf), 0] : 0)),
                );
            });
        }
        for (const {id, nodeIds, tags = {}} of ways) {
            element(3, tags, way => {
                way.writeVarintField(1, id);
                way.writePackedSVarint(8, deltas(nodeIds));
            });
        }
        for (const {members, tags} of relations) {
            element(4, tags, relation => {
                relation.writePackedVarint(
                    8,
                    members.map(({role}) => numberOf(role)),
                );
                relation.writePackedSVarint(9, deltas(members.map(({wayId}) => wayId)));
                relation.writePackedVarint(
                    10,
                    members.map(() => 1),
                );
            });
        }
    });
    const block = encode(pbf => {
        pbf.writeMessage(1, () => strings.forEach((_, text) => pbf.writeStringField(1, text)), null);
        pbf.writeBytesField(2, group);
    });
    return writeBlock('OSMData', block);
}

export const VALLEY = {lat: -24.9555, lng: -53.4552};
export const inValley = (eastKm: number, northKm: number) => offsetByKm(VALLEY, eastKm, northKm);

/** An extract from lines in km east and north of `VALLEY`. Lines meet where they share a point, and way ids count from 1. */
export function extractOf(lines: [Tags, ...number[][]][], relations: Elements['relations'] = []): Uint8Array {
    const nodes = new Map<string, NonNullable<Elements['nodes']>[number]>();
    const ways = lines.map(([tags, ...points], at) => {
        const nodeIds = points.map(([east, north]) => {
            const node = nodes.get(`${east} ${north}`) ?? {id: 5e9 + nodes.size, ...inValley(east, north)};
            nodes.set(`${east} ${north}`, points.length === 1 ? {...node, tags} : node);
            return node.id;
        });
        return {id: at + 1, nodeIds, tags};
    });
    return Buffer.concat([
        extractHeader(),
        ...inChunks([...nodes.values()], 8000).map(chunk => extractBlock({nodes: chunk})),
        ...inChunks(
            ways.filter(way => way.nodeIds.length > 1),
            8000,
        ).map(chunk => extractBlock({ways: chunk})),
        extractBlock({relations}),
    ]);
}

/** Two roads at 80 km/h, 4 km apart with a river between them, which is bridged 10 km north and 20 km south. */
export const VALLEY_LINES: Parameters<typeof extractOf>[0] = [
    [{highway: 'primary'}, [0, -20], [0, 0], [0, 10]],
    [{highway: 'primary'}, [4, -20], [4, 0], [4, 10]],
    [{highway: 'primary', bridge: 'yes'}, [0, 10], [4, 10]],
    [{highway: 'primary', bridge: 'yes'}, [0, -20], [4, -20]],
    [{waterway: 'river'}, [1, -25], [1.2, 0], [1, 15]],
    [{place: 'town', name: 'Ponte Alta'}, [-1, 8]],
];

export const sourceOf = (bytes: Uint8Array, name = 'valley.osm.pbf'): FileSource => ({
    ...{name, size: bytes.length},
    read: async (offset, length) => bytes.subarray(offset, offset + length),
});
