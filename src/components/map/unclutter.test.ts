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

test.each([1, 2, 3])('a week on a phone’s map stays near its places and keeps its base apart: seed %i', seed => {
    const [random, scale] = [seededRandom(seed), scaleAtZoom(8.5)];
    const given = Array.from({length: 41}, (_, at) => ({
        ...offsetByKm(town, random.between(-18, 18), random.between(-18, 18)),
        ...{id: `m${at}`, label: at % 8, isLandmark: at === 0},
    }));
    const {markers, leaders} = unclutter(given, scale, 'grey');
    const rightmost = all => Math.max(...all.map(marker => toWorld(marker).x * scale));
    expect(markers[0]).toBe(given[0]);
    expect(leaders.filter(([home, moved]) => pixelsApart(toWorld(home), toWorld(moved)) * scale > 60)).toEqual([]);
    expect(rightmost(markers) - rightmost(given)).toBeLessThan(4);
});
