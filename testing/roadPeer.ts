import createGraph from 'ngraph.graph';
import {nba} from 'ngraph.path';
import {distanceKm, type LatLng} from '../src/rules/geo';
import {isOneWay, kmhOf, type Speeds} from '../src/rules/roads/kinds';
import {placesOf} from '../src/rules/roads/lines';
import type {Piece} from '../src/rules/roads/pack/piece';

/** The same roads in ngraph.path's fastest exact search, as a check on ours and as the benchmark's peer. */
export function peerOn(pieces: Piece[], speeds: Speeds) {
    const graph = createGraph<LatLng, number>();
    const link = (from: number, to: number, minutes: number) =>
        graph.addLink(from, to, Math.min(minutes, graph.getLink(from, to)?.data ?? Infinity));
    for (const {from, to, km, kinds, runsOf} of pieces) {
        km.forEach((length, road) => {
            const places = placesOf(runsOf(road)[0]);
            const minutes = (length * 60) / kmhOf(speeds, kinds[road]);
            graph.addNode(from[road], places[0]);
            graph.addNode(to[road], places[places.length - 1]);
            link(from[road], to[road], minutes);
            if (!isOneWay(kinds[road])) {
                link(to[road], from[road], minutes);
            }
        });
    }
    const topSpeed = Math.max(...Object.values(speeds.classKmh));
    const finder = nba(graph, {
        oriented: true,
        distance: (_from, _to, {data}) => data,
        heuristic: (from, to) => (distanceKm(from.data, to.data) * 60) / topSpeed,
    });
    return {
        junctions: graph.getNodeCount(),
        placeOf: (junction: number) => graph.getNode(junction)?.data as LatLng,
        /** Null where there is no way. */
        minutes(from: number, to: number): number | null {
            const path = finder.find(from, to).map(node => node.id);
            const onward = path[0] === from ? path : path.reverse();
            return path.length === 0
                ? null
                : onward.slice(1).reduce<number>((sum, id, at) => sum + Number(graph.getLink(onward[at], id)?.data), 0);
        },
    };
}
