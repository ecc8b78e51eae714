// The content of an `.osm.pbf` block. The field numbers are those of OpenStreetMap's osmformat.proto.
import {PbfReader} from 'pbf';
import type {Tags} from '../kinds';
import {readFields, readMessage} from './blocks';

const NANO = 1e-9;
const WAY_MEMBER = 1;

export interface Member {
    wayId: number;
    role: string;
}

/** Elements of a kind that has no function here are skipped unread. */
export interface Visitor {
    node?(id: number, lat: number, lng: number, tagsOf: () => Tags): void;
    way?(id: number, nodeIds: number[], tagsOf: () => Tags): void;
    relation?(members: Member[], tagsOf: () => Tags): void;
}

function undoDeltas(values: number[]): number[] {
    for (let at = 1; at < values.length; at++) {
        values[at] += values[at - 1];
    }
    return values;
}

/** What a reader must understand to read the file. */
export function requiredFeatures(header: Uint8Array): string[] {
    const pbf = new PbfReader(header);
    const features: string[] = [];
    readFields(pbf, {4: () => features.push(pbf.readString())});
    return features;
}

/** Tells whether the block holds ways. */
export function visitElements(bytes: Uint8Array, {node, way, relation}: Visitor): boolean {
    const pbf = new PbfReader(bytes);
    const strings: string[] = [];
    const groups: number[] = [];
    const grid = {step: 100, lat: 0, lng: 0};
    // The grid comes after the groups that are measured on it.
    readFields(pbf, {
        1: () => readMessage(pbf, {1: () => strings.push(pbf.readString())}),
        2: () => groups.push(pbf.pos),
        17: () => (grid.step = pbf.readVarint()),
        19: () => (grid.lat = pbf.readVarint(true)),
        20: () => (grid.lng = pbf.readVarint(true)),
    });
    const visitNode = (id: number, lat: number, lng: number, tagsOf: () => Tags) =>
        node?.(id, (grid.lat + grid.step * lat) * NANO, (grid.lng + grid.step * lng) * NANO, tagsOf);

    /** Reads a node, way or relation, which keep their tags alike. */
    function readElement(readField: (field: number) => unknown): () => Tags {
        const keys: number[] = [];
        const values: number[] = [];
        pbf.readMessage(
            field =>
                field === 2 || field === 3 ? pbf.readPackedVarint(field === 2 ? keys : values) : readField(field),
            null,
        );
        return () => Object.fromEntries(keys.map((key, at) => [strings[key], strings[values[at]]]));
    }

    function readNode() {
        const fields: Record<number, number> = {1: 0, 8: 0, 9: 0};
        const tagsOf = readElement(field => field in fields && (fields[field] = pbf.readSVarint()));
        visitNode(fields[1], fields[8], fields[9], tagsOf);
    }

    function readDenseNodes() {
        const [ids, lats, lngs, pairs]: number[][] = [[], [], [], []];
        const into = (list: number[]) => () => pbf.readPackedSVarint(list);
        readMessage(pbf, {1: into(ids), 8: into(lats), 9: into(lngs), 10: () => pbf.readPackedVarint(pairs)});
        [ids, lats, lngs].forEach(undoDeltas);
        // Each node's keys and values end in a zero.
        let first = 0;
        const tagsOf = () => {
            const tags: Tags = {};
            for (let at = first; pairs[at]; at += 2) {
                tags[strings[pairs[at]]] = strings[pairs[at + 1]];
            }
            return tags;
        };
        for (let at = 0; at < ids.length; at++, first++) {
            visitNode(ids[at], lats[at], lngs[at], tagsOf);
            while (first < pairs.length && pairs[first] !== 0) {
                first += 2;
            }
        }
    }

    function readWay() {
        let id = 0;
        const nodeIds: number[] = [];
        const tagsOf = readElement(field =>
            field === 1 ? (id = pbf.readVarint(true)) : field === 8 && pbf.readPackedSVarint(nodeIds),
        );
        way?.(id, undoDeltas(nodeIds), tagsOf);
    }

    function readRelation() {
        const [roles, ids, types]: number[][] = [[], [], []];
        const tagsOf = readElement(field =>
            field === 9
                ? pbf.readPackedSVarint(ids)
                : (field === 8 || field === 10) && pbf.readPackedVarint(field === 8 ? roles : types),
        );
        const members = undoDeltas(ids).map((wayId, at) => ({wayId, role: strings[roles[at]]}));
        relation?.(
            members.filter((_, at) => types[at] === WAY_MEMBER),
            tagsOf,
        );
    }

    let hasWays = false;
    for (const group of groups) {
        pbf.pos = group;
        readMessage(pbf, {
            1: () => node && readNode(),
            2: () => node && readDenseNodes(),
            3: () => (hasWays = true) && way && readWay(),
            4: () => relation && readRelation(),
        });
    }
    return hasWays;
}
