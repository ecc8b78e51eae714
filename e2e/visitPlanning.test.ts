import {describe, expect, test} from 'vitest';
import {offsetByKm} from '../src/rules/geo';
import {CASCAVEL, longStory, openDemo, openOrganization, startingFrom, WIDTHS} from './support/app';

const FRIDAY_MORNING = '2027-01-08T06:30:00-03:00';
const base = {lat: CASCAVEL.latitude, lng: CASCAVEL.longitude};

/** A base, and growers so many km east of it. */
async function addGrowers(app, growers, {returns = true} = {}) {
    const lines = Object.entries(growers).map(([name, eastKm]) => {
        const {lat = '', lng = ''} = eastKm === null ? {} : offsetByKm(base, eastKm, 0);
        return [name, `${name} farm`, lat, lng].join();
    });
    const buffer = Buffer.from(['name,property,latitude,longitude', ...lines].join('\n'));
    await app.open('Customers/Import');
    await app.upload('Choose a file', {name: 'growers.csv', mimeType: 'text/csv', buffer});
    await app.tap(/^Import \d+/);
    await app.see(/imported/);

    await app.open('Visits/Agenda');
    await fromMenu(app, 'Base and working hours');
    await app.tap(/GPS/);
    await app.see('From GPS');
    if (!returns) {
        await app.tap('Return to base');
    }
    await app.tap('Save');
    await app.see('Nothing planned for this day');
}

async function openWithGrowers(width, growers, options) {
    const app = await openOrganization(width, {now: FRIDAY_MORNING});
    await addGrowers(app, growers, options);
    return app;
}

const openWithAlceu = startingFrom(app => addGrowers(app, {Alceu: 10}), {now: FRIDAY_MORNING});

async function fromMenu(app, label) {
    await app.tap('More actions');
    await app.tap(label);
}

async function addVisit(app, customer, fill = async () => {}) {
    await app.tap('New visit');
    await app.choose('Customer', customer);
    await app.see(`${customer} farm`);
    await fill();
    await app.tap('Save');
    await app.control('Next week');
}

const fixedAt = (app, time) => async () => {
    await app.tap('Fixed');
    await app.fill('Starts at', time);
};

async function expectOrder(app, names) {
    const menus = app.page.getByRole('button', {name: /^Actions for /});
    const shown = () => menus.evaluateAll(all => all.map(menu => menu.ariaLabel.replace('Actions for ', '')));
    await expect.poll(shown, {timeout: 15_000}).toEqual(names);
}

describe.each(WIDTHS)('planning at %s width', width => {
    test('a route is built, shortened, dragged, replanned and kept', async () => {
        const app = await openWithGrowers(width, {Alceu: 10, Berta: -15, Celso: 40, Dalva: null}, {returns: false});
        for (const name of ['Celso', 'Dalva', 'Berta', 'Alceu']) {
            await addVisit(app, name);
        }
        await app.see('No location');
        await app.tap('Build route');
        await app.see('Ordered nearest-next: 117 km.');
        await expectOrder(app, ['Alceu', 'Berta', 'Celso', 'Dalva']);
        await app.see('13 km, arrive 07:46');
        await app.see('No location, so not in the estimates');

        await app.see('Another order saves 31 min and 26 km.');
        await app.tap('Shorten route');
        await app.see('This order saves 31 min and 26 km.');
        await expectOrder(app, ['Berta', 'Alceu', 'Celso', 'Dalva']);
        await app.shot('route');

        await app.tap('Actions for Celso');
        await app.tap('Move up');
        await app.see('130 km', {exact: true});

        const handles = app.page.getByTestId('drag-handle');
        await handles.nth(2).scrollIntoViewIfNeeded();
        await app.page.getByRole('dialog').waitFor({state: 'detached'});
        const [from, to] = [await handles.nth(2).boundingBox(), await handles.nth(0).boundingBox()];
        await app.page.mouse.move(from.x + 20, from.y + from.height / 2);
        await app.page.mouse.down();
        await app.page.waitForTimeout(300);
        await app.page.mouse.move(from.x + 20, to.y - 10, {steps: 20});
        await app.page.waitForTimeout(300);
        await app.page.mouse.up();
        await expectOrder(app, ['Alceu', 'Berta', 'Celso', 'Dalva']);
        await app.see('117 km', {exact: true});

        const {lat: latitude, lng: longitude} = offsetByKm(base, 45, 0);
        await app.travelTo({latitude, longitude});
        await app.page.clock.setSystemTime('2027-01-08T13:30:00-03:00');
        await app.tap('Replan from here');
        await app.see('Leave at 13:30');
        await expectOrder(app, ['Celso', 'Alceu', 'Berta', 'Dalva']);

        await app.tap('Back');
        await app.see('≈ 78 km');
        await app.page.reload();
        await expectOrder(app, ['Celso', 'Alceu', 'Berta', 'Dalva']);
    });

    test('clashes are flagged, a day that cannot fit names its stop, and a rained-out day moves', async () => {
        const app = await openWithGrowers(width, {Alceu: 10, Berta: -40});
        await addVisit(app, 'Alceu', fixedAt(app, '14:00'));
        await addVisit(app, 'Berta', async () => {
            await app.tap('Fixed');
            await app.tap('Save');
            await app.see('Fill this in.');
            await app.fill('Starts at', '15h15');
            await app.see('This clashes with the visit to Alceu.');
            await app.shot('visit-form');
        });
        await app.see('Clashes with Berta');
        await app.see('Berta is reached 1 h 3 min late');
        await app.shot('agenda-clash');

        await app.tap('Actions for Berta');
        await app.tap('Move or edit');
        await app.tap('Window');
        await app.fillAll({'Arrive from': '9:00', 'Arrive by': '10:00'});
        await app.tap('Save');
        await expectOrder(app, ['Berta', 'Alceu']);
        await app.notSee('Clashes with');

        await fromMenu(app, 'Move the whole day');
        await app.tap('Move');
        await app.see('Moved to Mon, 11 Jan');
        await app.see('Nothing planned for this day');
        await app.tap('Month');
        await app.tap('Monday, 11 Jan 2027, 2 visits');
        await app.see('14:00');

        await fromMenu(app, 'Export to a calendar');
        const {name, bytes} = await app.download('Export');
        expect(name).toBe('agenda-2027-01-11.ics');
        expect(new TextDecoder().decode(bytes)).toContain('DTSTART:20270111T170000Z');
    });

    test('a series starts on its weekday and is cancelled from one visit on; a call is logged', async () => {
        const app = await openWithAlceu(width);
        await addVisit(app, 'Alceu', async () => {
            await app.tap('Every week');
            await app.tap('Mon');
            await app.fill('Until', '31/01/2027');
            await app.see('3 visits, the first on Mon, 11 Jan');
        });
        await fromMenu(app, 'Log a call');
        await app.choose('Customer', 'Alceu');
        await app.tap('Save');
        await app.see('1 of 1 done');

        await app.tap('Month');
        await app.tap('Monday, 18 Jan 2027, 1 visit');
        await app.tap('Actions for Alceu');
        await app.tap('Cancel the visit');
        await app.tap('This and later');
        await app.tap('Cancel the visit');
        await app.see('Fill this in.');
        await app.tap('Grower away');
        await app.shot('cancel');
        await app.tap('Cancel the visit');
        await app.see('Alceu farm · Grower away');
        await app.tap('Month');
        await app.control('Monday, 11 Jan 2027, 1 visit');
        await app.control('Monday, 25 Jan 2027, 0 visits');
    });

    test('who is due says why and schedules in one tap; the week is previewed, accepted and undone', async () => {
        const growers = {Alceu: 70, Berta: -70, Celso: 72, Dalva: -72, Elói: 5, Fábio: null, Gilmar: 400};
        const app = await openWithGrowers(width, growers);
        await app.tap('Who is due');
        await app.see('Never visited');
        await app.tap('Near today’s route');
        await app.see('+13 km');
        await app.tap('Schedule Elói for Fri, 8 Jan');
        await app.see('Elói: planned for Fri, 8 Jan');

        await app.tap('Plan my week');
        await app.tap('11 Jan');
        await app.see('Customers (6 of 6)');
        await app.fill('Each visit takes', '2');
        await app.tap('Preview the week');
        await app.see('Must be at least 5.');
        await app.fill('Each visit takes', '90');
        await app.tap('Preview the week');
        await app.see('374 km', {exact: true});
        await app.see('against list order');
        await app.see('Did not fit (1)');
        await app.see('No location, so not planned (1)');
        await app.tap('Accept');
        await app.see('2 visits · ≈ 187 km');
        await app.tap('Undo');
        await app.notSee('2 visits');
    });

    longStory('the demo previews routes and weeks, and saves neither', async () => {
        const app = await openDemo(width);
        await app.tap('Open route');
        await app.tap('Build route');
        await app.see('Ordered nearest-next');
        await app.open('Visits/Week');
        await app.tap('Preview the week');
        await app.tap('Accept');
        await app.see('The demo is read-only');
    });
});

test('a late entry shows on the customer’s page, and replanning without GPS asks for the place', async () => {
    const app = await openWithGrowers('phone', {Alceu: 10, Berta: -15});
    await addVisit(app, 'Berta');
    await fromMenu(app, 'Enter a visit late');
    await app.choose('Customer', 'Alceu');
    await app.fillAll({Purpose: 'Soil sampling', Date: '09/01/2027'});
    await app.tap('Save');
    await app.see('Not saved. Check the marked fields.');
    await app.fill('Date', '05/01/2027');
    await app.tap('Save');
    await app.notSee('Late entry', {exact: true});
    await app.open('Customers/List');
    await app.tap('Alceu');
    await app.see('Soil sampling');
    await app.see('Entered late');

    await app.page.evaluate(() => (navigator.geolocation.getCurrentPosition = (_, fail) => fail({code: 1})));
    await app.open('Visits/Route');
    await app.tap('Replan from here');
    await app.see('Location off — enter manually');
    const {lat, lng} = offsetByKm(base, -5, 0);
    await app.fill('Where you are', `${lat.toFixed(6)}, ${lng.toFixed(6)}`);
    await app.tap('Continue');
    await app.see('13 km, arrive 06:4');
});

test('Navigate hands the next stop to the map app, and new road settings change the estimates', async () => {
    const app = await openWithAlceu('phone');
    await addVisit(app, 'Alceu');
    await app.tap('Build route');
    await app.see('13 km, arrive 07:46');
    await app.page.evaluate(() => (window.open = url => void (window.opened = url)));
    await app.tap('Navigate');
    const {lat, lng} = offsetByKm(base, 10, 0);
    await expect.poll(() => app.page.evaluate(() => window.opened)).toContain(`${lat.toFixed(6)},${lng.toFixed(6)}`);

    await fromMenu(app, 'Visit cadence and roads');
    await app.fillAll({'Road factor': '0.5', 'Average speed': '40'});
    await app.tap('Save');
    await app.see('Must be at least 1.');
    await app.fill('Road factor', '2');
    await app.tap('Save');
    await app.see('20 km, arrive 08:00');

    await app.open('Customers/List');
    await app.tap('Alceu');
    await app.tap('See all');
    await app.see('2027', {exact: true});
    await app.see('Planned', {exact: true});
});

test('an Undo does not outlive its user’s session', async () => {
    const app = await openWithAlceu('phone');
    await app.tap('Who is due');
    await app.tap('Schedule Alceu');
    await app.control('Undo');
    await app.signOut();
    expect(await app.hasControl('Undo')).toBe(false);
});

test('an app left open overnight shows the new day when the user comes back', async () => {
    const app = await openWithAlceu('phone');
    await addVisit(app, 'Alceu');
    await app.open('Home/Hub');
    await app.see('Alceu farm');
    await app.page.clock.setSystemTime('2027-01-09T07:00:00-03:00');
    await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await app.see('Nothing planned for today.');
    await app.see('Sat, 9 Jan');
});
