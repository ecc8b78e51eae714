import {zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import {boxAt, geoJsonOf, kmlOf, placemark, shapefileOf} from '../testing/boundaryFiles';
import {CASCAVEL, longStory, openDemo, openOrganization, startingFrom, WIDTHS} from './support/app';

const file = (name, content) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
const editorMap = app => app.page.getByRole('img', {name: /^Map: tap to add/});
const readout = app => app.page.getByTestId('drawn-area').textContent();
const drawnHa = async app => parseFloat((await readout(app)).replace(/,/g, ''));
const middleOf = async locator => {
    await locator.scrollIntoViewIfNeeded();
    const {x, y, width, height} = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
};

async function drag({page}, [x, y], [dx, dy]) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + dx, y + dy, {steps: 5});
    await page.mouse.up();
}

/** Taps the map at so many pixels from its middle. */
async function tapMap(app, ...offsets) {
    const [x, y] = await middleOf(editorMap(app));
    for (const [dx, dy] of offsets) {
        await app.page.mouse.click(x + dx, y + dy);
    }
}

async function startProperty(app) {
    await app.tap('Customers');
    await app.tap('Add customer');
    await app.fill('Name', 'Inês Müller');
    await app.tap('Save');
    await app.tap('Inês Müller');
    await app.tap('New property');
    await app.fill('Property name', 'Fazenda Boa Vista');
}

const openProperty = startingFrom(async app => {
    await startProperty(app);
    await app.choose('Municipality', 'Cascavel - PR');
    await app.tap('Use GPS');
    await app.see('From GPS · ± 8 m');
    await app.shot('property-form');
    await app.tap('Save');
    await app.see('Inês Müller · Cascavel - PR');
});

describe.each(WIDTHS)('at %s width', width => {
    it('acceptance 2: a 4-point polygon shows its area, and editing a point updates it', async () => {
        const app = await openProperty(width);
        const vertices = app.page.getByTestId('map-vertex');
        await app.tap('Draw boundary');
        await tapMap(app, [-80, -80], [80, -80], [80, 80], [-80, 80]);
        await expect.poll(() => readout(app)).toMatch(/ ha · 4 points$/);
        // At this zoom and latitude a pixel is 6.12 m.
        const square = await drawnHa(app);
        expect(square).toBeCloseTo(95.6, 0);

        await drag(app, await middleOf(vertices.nth(2)), [0, 80]);
        await expect.poll(async () => (await drawnHa(app)) / square).toBeCloseTo(1.25, 2);
        await app.shot('boundary');

        await drag(app, await middleOf(vertices.nth(0)), [220, 80]);
        await app.see('The boundary crosses itself at');
        await app.shot('boundary-crossed');
        await app.tap('Save');
        await app.see('Not saved');
        await app.tap('Undo');

        await drag(app, await middleOf(app.page.getByTestId('map-between').first()), [0, -40]);
        await expect.poll(() => readout(app)).toMatch(/5 points$/);
        await app.tap('Remove point');
        await expect.poll(() => readout(app)).toMatch(/ ha · 4 points$/);
        const [area] = (await readout(app)).split(' · ');
        await app.tap('Save');
        await app.see('From the boundary');
        await app.page.reload();
        await app.see(area);
    });

    it('with location denied takes pasted coordinates and typed corners, and keeps them over a reload', async () => {
        const app = await openOrganization(width, {permissions: []});
        await startProperty(app);
        await app.tap('Use GPS');
        await app.see('Location off — enter manually');
        await app.fill('Point', 'near the church');
        await app.tap('Save');
        await app.see('Give latitude and longitude');
        await app.fill('Point', '-53,455; -24,955');
        await app.see('Read as -24.955000, -53.455000 · Manual point');
        await app.see('were swapped');
        await app.shot('property-manual');

        await app.tap('Draw boundary');
        for (const [lng, lat] of boxAt(-53.46, -24.96).slice(0, 4)) {
            await app.tap('Type a point');
            await app.fill('Coordinates', `${lat}, ${lng}`);
            await app.tap('Add point');
        }
        await app.see('111.87 ha · 4 points');
        await app.shot('property-form-drawing');
        await app.page.reload();
        await app.see('What you had typed was kept.');
        await app.tap('Save');
        await app.see('111.87 ha');
        await app.see('-24.955000, -53.455000 · Manual point');
    });

    it('walks a plot, imports more, flags the overlap and exports them', async () => {
        const app = await openProperty(width);
        await app.tap('New plot');
        await app.fill('Plot name', 'Walked');
        await app.tap('Rented');
        const [start, ...corners] = boxAt(-53.46, -24.96).map(([longitude, latitude]) => ({
            ...CASCAVEL,
            longitude,
            latitude,
        }));
        await app.context.setGeolocation(start);
        await app.page.reload();
        await app.tap('Walk with GPS');
        for (const [passed, corner] of corners.entries()) {
            await expect.poll(() => readout(app)).toContain(`${passed + 1} point`);
            await app.context.setGeolocation(null);
            await app.see('Waiting for a good GPS signal');
            await app.context.setGeolocation(corner);
        }
        await app.control('Walk with GPS');
        await app.see('111.87 ha · 4 points');
        await app.shot('plot-form');
        await app.tap('Save');

        await app.tap('Import');
        await app.upload(
            'Choose a file',
            file('utm.zip', zipSync({'a.shp': shapefileOf([boxAt(251_000, 7_238_000, 500)])})),
        );
        await app.see('does not state their projection');
        await app.shot('import-refused');
        const pin = '<Placemark><name>Shed</name><Point><coordinates>-53.45,-24.95</coordinates></Point></Placemark>';
        const fields = [
            ['North', -53.46, -24.95],
            ['East', -53.452, -24.96],
            ['Spare', -53.47, -24.96],
        ];
        await app.upload(
            'Choose a file',
            file('farm.kml', kmlOf(pin, ...fields.map(([name, west, south]) => placemark(name, boxAt(west, south))))),
        );
        await app.see('Overlaps Walked by about 22.');
        await app.tap('Spare');
        await app.shot('import-preview');
        await app.tap('See why');
        await app.see('It is a point, not a boundary.');
        await app.tap('Close');
        await app.tap('Import 2 plots');
        await app.see('3 plots · 111.87 ha rented');
        await app.see('Overlaps East by about 22.');
        await app.shot('property');

        await app.tap('More actions');
        const {name, bytes} = await app.download('Export plots as GeoJSON');
        expect(name).toBe('Fazenda Boa Vista.geojson');
        const exported = JSON.parse(Buffer.from(bytes).toString()).features.map(({properties}) => properties.name);
        expect(exported).toEqual(['East', 'North', 'Walked']);
    });

    it('pans a preview and picks a field on it', async () => {
        const app = await openProperty(width);
        await app.tap('Import');
        await app.upload(
            'Choose a file',
            file('one.json', geoJsonOf({type: 'Polygon', coordinates: [boxAt(-53.46, -24.96)]})),
        );
        await app.see('1 of 1 chosen');
        const [x, y] = await middleOf(app.page.getByRole('img', {name: 'Map of the boundaries in the file'}));
        const label = app.page.locator('svg text', {hasText: 'Plot 1'}).last();
        await drag(app, [x, y], [-60, 0]);
        await expect.poll(async () => (await middleOf(label))[0] - x).toBeCloseTo(-60, -1);
        await app.page.mouse.click(x - 60, y);
        await app.see('0 of 1 chosen');
        await app.tap('Plot 1');
        await app.tap('Use as boundary');
        await app.see('From the boundary');
    });

    it('previews a town’s registry, then a zip of two layers', async () => {
        const app = await openProperty(width);
        await app.tap('Import');
        const farms = Array.from({length: 400}, (_, at) => [
            boxAt(-53.6 + (at % 20) / 50, -25.1 + Math.floor(at / 20) / 50),
        ]);
        await app.upload('Choose a file', file('registry.shp', shapefileOf(...farms)));
        await app.see('0 of 400 chosen');
        await app.shot('import-registry');
        const layers = {
            'talhoes.shp': shapefileOf(...farms.slice(0, 4)),
            'sede.shp': shapefileOf([boxAt(-48, -24.96)]),
        };
        await app.upload('Choose another file', file('layers.zip', zipSync(layers)));
        await app.see('4 of 4 chosen');
        await app.choose('Layer', 'sede');
        await app.see('km from this property');
        await app.shot('import-layers');
        await app.tap('Property boundary');
        await app.tap('Use as boundary');
        await app.see('From the boundary');
        await app.see('111.87 ha');
    });

    longStory('shows the demo’s farms in Portuguese and in the dark', async () => {
        const app = await openDemo(width, {locale: 'pt-BR', colorScheme: 'dark'});
        await app.open('Customers/List');
        await app.tap(/Cascavel|Corbélia/);
        await app.page.getByRole('img', {name: 'Mapa das propriedades'}).scrollIntoViewIfNeeded();
        await app.shot('customer-properties');
        await app.tap(/(Fazenda|Sítio) .*talh/);
        await app.see('Pelo limite');
        await app.shot('property-demo');
        await app.tap('Abrir o mapa em tela cheia');
        await app.tap('Aproximar');
        await app.shot('map-full');
        await app.tap('Fechar');
        await app.see('Talhões');
    });
});
