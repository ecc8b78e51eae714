import {expect, test} from 'vitest';
import {markerRadius} from '../../device/map/scene';
import {seededRandom} from '../../lib/random';
import {offsetByKm} from '../../rules/geo';
import {scaleAtZoom, toWorld} from '../../rules/geo/projection';
import {pixelsApart} from './layout';
import {unclutter} from './unclutter';

const town = {lat: -25, lng: -53};

test.each([
    [150, 30, 8, true],
    [150, 30, 13, false],
    [40, 3, 9, true],
    [12, 0, 15, false],
])('of %i markers within %i km at zoom %i, none is lost or covers another', (count, km, zoom, areGrouped) => {
    const [random, scale] = [seededRandom(count), scaleAtZoom(zoom)];
    const given = Array.from({length: count}, (_, at) => ({
        ...offsetByKm(town, random.between(-km, km), random.between(-km, km)),
        ...{id: `m${at}`, label: at % 3 ? at : undefined},
    }));
    const {markers, groups} = unclutter(given, scale, 'grey');
    expect(
        markers
            .flatMap(marker => groups.get(marker.id) ?? marker)
            .map(({id}) => id)
            .sort(),
    ).toEqual(given.map(({id}) => id).sort());
    const covers = (one, other) =>
        pixelsApart(toWorld(one), toWorld(other)) * scale < markerRadius(one) + markerRadius(other);
    expect(markers.filter((one, at) => markers.slice(0, at).some(other => covers(one, other)))).toEqual([]);
    expect(groups.size > 0).toBe(areGrouped);
});
