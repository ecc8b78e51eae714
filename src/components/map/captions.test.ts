import {expect, test} from 'vitest';
import {fromScreen, scaleAtZoom, toWorld} from '../../rules/geo/projection';
import {captionsOn} from './captions';
import {SHEET_MARGIN} from './layout';

const camera = {...toWorld({lat: -25, lng: -53}), scale: scaleAtZoom(10)};
const size = {width: 360 + 2 * SHEET_MARGIN, height: 280 + 2 * SHEET_MARGIN};

/** So many pixels from the corner of a phone's map. */
function at(x: number, y: number) {
    const onSheet = {x: x + SHEET_MARGIN, y: y + SHEET_MARGIN};
    return {...onSheet, ...fromScreen(onSheet, camera, size)};
}
const stop = (title, x, y) => ({...at(x, y), id: title, title, label: 1});

function sidesOf(markers, more = {}) {
    return captionsOn({camera, size}, {shapes: [], markers, ...more}).map(
        ({text, x, y, anchor}) =>
            `${text} ${y > anchor.y ? 'below' : y < anchor.y ? 'above' : x > anchor.x ? 'right' : 'left'}`,
    );
}

test.each([
    ['in the open', [stop('Alceu Rech', 150, 100)], ['Alceu Rech below']],
    ['at the edge', [stop('Alceu Rech', 15, 100)], ['Alceu Rech right']],
    ['by the buttons', [stop('Alceu Rech', 285, 100)], ['Alceu Rech left']],
    ['by the credit', [stop('Alceu Rech', 200, 244)], ['Alceu Rech above']],
    ['over another stop', [stop('Alceu', 150, 100), stop('Berta', 150, 130)], ['Alceu above', 'Berta below']],
])('a name %s goes where it can be read whole', (_, markers, sides) => {
    expect(sidesOf(markers)).toEqual(sides);
});

test('a crowded map names only its chosen marker, its landmarks and the towns in view', () => {
    const stops = Array.from({length: 14}, (_, index) => stop(`S${index}`, 20 + index * 20, 60 + (index % 2) * 50));
    const towns = [
        {...at(60, 220), name: 'Toledo', size: 1},
        {...at(-10, 180), name: 'Céu Azul', size: 1},
    ];
    expect(sidesOf([...stops, {...stop('Base', 200, 200), isLandmark: true}], {towns, selectedId: 'S3'})).toEqual([
        'S3 below',
        'Base below',
        'Toledo below',
    ]);
});
