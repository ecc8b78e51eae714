import {expect, test} from 'vitest';
import {extractOf, inValley, VALLEY, VALLEY_LINES} from '../testing/roads';
import {longStory, openDemo, openOrganization, WIDTHS} from './support/app';

const fileOf = (name, content) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});

test('with no network, a loaded pack takes the route round by the bridge, and by the next when that is closed', async () => {
    const app = await openOrganization('notebook', {serviceWorkers: 'allow'});
    await app.page.clock.setSystemTime('2027-01-08T06:30:00-03:00');
    await app.travelTo({latitude: VALLEY.lat, longitude: VALLEY.lng});
    await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await app.context.setOffline(true);
    const {lat, lng} = inValley(4, 0);
    await app.open('Customers/Import');
    await app.upload(
        'Choose a file',
        fileOf('growers.csv', `name,property,latitude,longitude\nAlceu,Far bank,${lat},${lng}`),
    );
    await app.tap(/^Import \d+/);
    await app.see(/imported/);
    await app.open('Visits/Hours');
    await app.tap(/GPS/);
    await app.see('From GPS');
    await app.tap('Save');

    await app.open('Roads/Overview');
    await app.upload('Load roads', fileOf('valley.osm.pbf', extractOf(VALLEY_LINES).subarray(0, 200)));
    await app.see('valley.osm.pbf is damaged or cut short.');
    await app.upload('Load roads', fileOf('valley.osm.pbf', extractOf(VALLEY_LINES)));
    await app.see('68 km');
    await app.shot('roads');

    await app.open('Visits/Agenda');
    await app.tap('New visit');
    await app.choose('Customer', 'Alceu');
    await app.see('Far bank');
    await app.tap('Save');
    await app.tap('Build route');
    await app.see('24 km, arrive 07:48');
    await app.see('© OpenStreetMap contributors');
    await app.see('Ponte Alta');
    const route = app.page.getByTestId('map-line-out0').last();
    const proportions = () => route.evaluate(line => Math.round((line.getBBox().height / line.getBBox().width) * 4));
    await expect.poll(proportions).toBe(10);
    await app.tap('Show where I am');
    await app.page.getByTestId('map-here').waitFor();

    await app.tap('More actions');
    await app.tap('Mark a road as closed');
    await app.see('Tap where the road is closed.');
    await app.settle();
    const {x, y, width} = await route.boundingBox();
    await app.page.mouse.click(x + width / 2, y + 2);
    await app.tap('Close this road');
    await app.fill('Reason', 'Bridge washed out');
    await app.tap('Save');
    await app.see('44 km, arrive 08:03');
    await expect.poll(proportions).toBe(20);

    await app.tap('Zoom out');
    await app.see('Bridge washed out');
    const closure = await app.page.getByRole('img', {name: /^Map/}).getByText('!', {exact: true}).boundingBox();
    await app.page.mouse.click(closure.x + closure.width / 2, closure.y + closure.height / 2);
    await app.tap('Reopen');
    await app.see('24 km, arrive 07:48');
    await app.see('Road reopened');
    await app.page.getByRole('button', {name: 'Undo'}).last().click();
    await app.see('44 km, arrive 08:03');

    await app.reload();
    await app.see('44 km, arrive 08:03');

    await app.tap('Actions for Alceu');
    await app.tap('Correct the drive here');
    await app.fillAll({'Driving time': '25', Distance: '6'});
    await app.tap('Save');
    await app.see('6 km, arrive 07:55');
    await app.shot('roads-closed');
});

longStory.each(WIDTHS)('the demo plans on its made-up roads, by town and on the map, at %s width', async width => {
    const app = await openDemo(width);
    await app.tap('Open route');
    await app.see('By road');
    await app.see('Made-up roads');
    await app.tap('Build route');
    await app.see('Ordered nearest-next');
    await app.shot('roads-route');

    await app.open('Visits/Week');
    await app.tap(/^Corbélia$/);
    await app.tap(/^\W*Add \d+ more there/);
    await app.notSee('more there');
    await app.tap('Choose on the map');
    await app.see('Made-up roads');
    await app.shot('roads-choose');
    await app.tap('Preview the week');
    await app.see('By road');
    await app.shot('roads-week');
});
