import {strToU8, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {readBoundaries} from './readBoundaries';

const read = async bytes => (await readBoundaries({name: 'file', bytes})).reading;
const box = (west, north, side) => [
    [west, north],
    [west + side, north],
    [west + side, north - side],
    [west, north - side],
    [west, north],
];
const [OUTLINE, HOLE] = [box(-53.46, -24.95, 0.01), box(-53.457, -24.953, 0.004)];
const WITH_HOLE = {name: 'Sede', areaHa: expect.closeTo(93.97, 1)};

test.each([',', ';'])('reads well-known text from a CSV parted by "%s"', async separator => {
    const polygon = `POLYGON (${[OUTLINE, HOLE].map(ring => `(${ring.map(point => point.join(' '))})`)})`;
    const rows = [
        ['NOME', 'WKT'],
        ['Sede', `"${polygon}"`],
        ['Cut', 'POLYGON ((1 2'],
    ];
    const {fields, problems} = await read(strToU8(rows.map(row => row.join(separator)).join('\n')));
    expect([fields, problems]).toMatchObject([[WITH_HOLE], [{where: 'Feature 2: Cut'}]]);
});

test('reads a terminal’s task data, without its treatment zones', async () => {
    const line = (type, ring) =>
        `<LSG A="${type}">${ring.map(([lng, lat]) => `<PNT A="2" C="${lat}" D="${lng}"/>`).join('')}</LSG>`;
    const field = `<PFD A="PFD1" C="Sede"><PLN A="1">${line(1, OUTLINE)}${line(2, HOLE)}</PLN><PLN A="2">${line(
        1,
        box(-53, -24, 0.01),
    )}</PLN></PFD>`;
    const zip = zipSync({'TASKDATA/TASKDATA.XML': strToU8(`<ISO11783_TaskData>${field}</ISO11783_TaskData>`)});
    expect((await read(zip)).fields).toMatchObject([WITH_HOLE]);
});

test('mends a corner overshot by a step and says so, and refuses one overshot by a field', async () => {
    const overshot = by => {
        const ring = [...OUTLINE.slice(0, 4), [-53.46 + by, -24.95 + by]];
        return read(strToU8(JSON.stringify({type: 'Polygon', coordinates: [ring]})));
    };
    expect(await overshot(0.00001)).toMatchObject({
        fields: [{areaHa: expect.closeTo(111.865, 2)}],
        warnings: [expect.stringContaining('sliver')],
    });
    await expect(overshot(0.002)).rejects.toThrow('noneUsable');
});
