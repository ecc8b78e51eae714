import {addTo} from '../../../lib/lists';
import type {Watcher} from '../../../lib/steps';
import type {FileSource} from '../../files';
import {refuse} from '../../refusal';
import type {Area} from '../area';
import {roadOf, type Tags} from '../kinds';
import {type RoadMap, TOWN_SIZES} from '../roadMap';
import {type Block, readBlock, refuseDamaged} from './blocks';
import {type Member, requiredFeatures, visitElements, type Visitor} from './elements';
import {NodeTable} from './nodeTable';

export const [EXTRACT_HEADER, EXTRACT_DATA] = ['OSMHeader', 'OSMData'];
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const isWater = (tags: Tags) =>
    tags.natural === 'water' || tags.landuse === 'reservoir' || tags.waterway === 'riverbank';

/** A line that leaves the area, or the extract, is cut there. */
function keptRuns(nodes: number[]): number[][] {
    const runs: number[][] = [[]];
    nodes.forEach(node => (node < 0 ? runs.push([]) : runs[runs.length - 1].push(node)));
    return runs.filter(run => run.length > 1);
}

/** A large lake's shore is many ways, in any order and direction. */
function joinRings(ways: number[][]): number[][] {
    const byEnd = new Map<number, number[][]>();
    ways.forEach(way => [way[0], way[way.length - 1]].forEach(end => addTo(byEnd, end, way)));
    const unused = new Set(ways);
    const extend = (ring: number[]) => {
        for (let next; (next = byEnd.get(ring[ring.length - 1])?.find(way => unused.delete(way))); ) {
            ring.push(...(next[0] === ring[ring.length - 1] ? next : [...next].reverse()).slice(1));
        }
        return ring;
    };
    // A shore that the extract cuts does not close, so it is followed both ways.
    return ways.flatMap(way => (unused.delete(way) ? [extend(extend([...way]).reverse())] : []));
}

/**
 * The roads, water and towns of an area. It holds one block at a time, and the area's nodes. It goes through the file for
 * nodes, then ways, then for the far shores of lakes that reach into the area.
 */
export async function readExtract(
    file: FileSource,
    [header, ...rest]: Block[],
    area: Area,
    onProgress: Watcher,
): Promise<RoadMap> {
    const unknown = (await readBlock(file, header, requiredFeatures)).find(name => !KNOWN_FEATURES.includes(name));
    if (unknown) {
        refuse('roads.errors.feature', '', {name: file.name, feature: unknown});
    }
    const nodes = new NodeTable();
    const {roads, rivers, towns}: Pick<RoadMap, 'roads' | 'rivers' | 'towns'> = {roads: [], rivers: [], towns: []};
    const waters: Member[][] = [];
    const shoreWays = new Map<number, number[]>();
    const blocks = rest
        .filter(block => block.type !== EXTRACT_HEADER)
        .map(block => ({
            ...(block.type === EXTRACT_DATA ? block : refuseDamaged(file)),
            hasWays: false,
            node: [Infinity, -Infinity],
            way: [Infinity, -Infinity],
        }));
    let current = blocks[0];

    async function pass(through: typeof blocks, [from, to]: number[], visitor: Visitor) {
        for (const [done, block] of through.entries()) {
            await onProgress(from + ((to - from) * done) / through.length);
            current = block;
            block.hasWays = await readBlock(file, block, bytes => visitElements(bytes, visitor));
        }
    }
    const widen = (range: number[], id: number) => {
        range[0] = Math.min(range[0], id);
        range[1] = Math.max(range[1], id);
    };
    const holding = (element: 'node' | 'way', [...ids]: Set<number>) =>
        blocks.filter(({[element]: [least, most]}) => least <= most && ids.some(id => id >= least && id <= most));

    await pass(blocks, [0, 0.6], {
        node(id, lat, lng, tagsOf) {
            widen(current.node, id);
            if (area.has(lat, lng)) {
                nodes.add(id, lat, lng);
                const {place = '', name} = tagsOf();
                if (name && TOWN_SIZES.includes(place)) {
                    towns.push({name, lat, lng, size: TOWN_SIZES.indexOf(place)});
                }
            }
        },
        relation: (members, tagsOf) => isWater(tagsOf()) && waters.push(members),
    });

    const memberIds = new Set(waters.flat().map(member => member.wayId));
    await pass(
        blocks.filter(block => block.hasWays),
        [0.6, 0.9],
        {
            way(id, nodeIds, tagsOf) {
                widen(current.way, id);
                const kept = nodeIds.map(nodes.indexOf);
                if (kept.every(node => node < 0)) {
                    return;
                }
                const tags = tagsOf();
                const road = roadOf(tags);
                const isLake = isWater(tags) && nodeIds[0] === nodeIds[nodeIds.length - 1];
                if (road) {
                    keptRuns(road.isReversed ? kept.reverse() : kept).forEach(run =>
                        roads.push({kind: road.kind, nodes: run}),
                    );
                } else if (tags.waterway === 'river') {
                    rivers.push(...keptRuns(kept));
                } else if (isLake && !memberIds.has(id)) {
                    waters.push([{wayId: id, role: 'outer'}]);
                }
                if (isLake || memberIds.has(id)) {
                    shoreWays.set(id, nodeIds);
                }
            },
        },
    );

    const lakes = waters.filter(members => members.some(({wayId}) => shoreWays.has(wayId)));
    const farWays = new Set(
        lakes
            .flat()
            .map(({wayId}) => wayId)
            .filter(id => !shoreWays.has(id)),
    );
    await pass(holding('way', farWays), [0.9, 0.95], {
        way: (id, nodeIds) => farWays.has(id) && shoreWays.set(id, nodeIds),
    });
    const farNodes = new Set([...shoreWays.values()].flatMap(nodeIds => nodeIds.filter(id => nodes.indexOf(id) < 0)));
    await pass(holding('node', farNodes), [0.95, 1], {
        node: (id, lat, lng) => farNodes.has(id) && nodes.add(id, lat, lng),
    });

    const ringsOf = (members: Member[], areInner: boolean) =>
        joinRings(
            members
                .filter(({role}) => (role === 'inner') === areInner)
                .map(({wayId}) => shoreWays.get(wayId))
                .filter(way => way !== undefined),
        )
            .map(ring => ring.map(nodes.indexOf).filter(node => node >= 0))
            .filter(ring => ring.length > 2);
    return {
        x: nodes.x,
        y: nodes.y,
        roads,
        rivers,
        towns,
        lakes: lakes.map(members => ({shores: ringsOf(members, false), islands: ringsOf(members, true)})),
    };
}
