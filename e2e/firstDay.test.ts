import {expect, test} from 'vitest';
import {openOrganization, WIDTHS} from './support/app';
import {CUSTOMER_SHEET, FIELDS_KML, GROWERS} from './support/officeFiles';

test.each(WIDTHS)('a first day on a %s is all there after a reload with no network', async width => {
    const growers = GROWERS.slice(0, 8);
    // GPS stamps its fixes with the real time, so instead of the clock the zone is set: one in which it is morning.
    const hoursBehindUtc = ((new Date().getUTCHours() - 6 + 36) % 24) - 12;
    const timezoneId = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
    const app = await openOrganization(width, {serviceWorkers: 'allow', timezoneId});
    const routeOrder = () =>
        app.page
            .getByRole('button', {name: /^Actions for /})
            .evaluateAll(menus => menus.map(menu => menu.ariaLabel.replace('Actions for ', '')));
    async function openFarmOf({name, farm}) {
        await app.open('Customers/List');
        await app.page.getByRole('searchbox').fill(name);
        await app.tap(name);
        await app.control('Plan visit');
        await app.page.getByRole('button', {name: farm}).last().click();
    }

    await app.open('Customers/Import');
    await app.upload('Choose a file', CUSTOMER_SHEET);
    await app.tap('Import 20 rows');
    await app.see('20 rows imported');

    await openFarmOf(growers[7]);
    await app.tap('Import');
    await app.upload('Choose a file', FIELDS_KML);
    await app.see('2 of 2 chosen · 55.93 ha');
    await app.tap('Property boundary');
    await app.tap('Use as boundary');
    await app.see('From the boundary');
    const farmLink = app.page.url();

    await app.open('Visits/Agenda');
    await app.tap('More actions');
    await app.tap('Base and working hours');
    await app.tap(/GPS/);
    await app.see('From GPS');
    await app.tap('Save');
    for (const {name, farm} of growers) {
        await app.tap('New visit');
        await app.choose('Customer', name);
        await app.see(farm);
        await app.tap('Save');
        await app.control('Next week');
    }
    await app.tap('Build route');
    await app.see(/^Ordered nearest-next/);
    await expect.poll(routeOrder).toHaveLength(8);
    const order = await routeOrder();
    expect([...order].sort()).toEqual(growers.map(({name}) => name).sort());
    expect(order).not.toEqual(growers.map(({name}) => name));

    await app.tap('Back');
    await app.tap(order[0]);
    await app.tap('Check in');
    await app.fill('Notes for the grower', 'Stand is even.');
    await app.tap('Check out');
    await app.see('Checked out.');

    await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await app.context.setOffline(true);
    const response = await app.page.reload();
    expect(response.fromServiceWorker()).toBe(true);
    await app.see('Done', {exact: true});
    await app.see('Stand is even.');
    await app.open('Visits/Agenda');
    await app.see(order[0]);
    await expect.poll(routeOrder).toEqual(order.slice(1));
    await app.page.goto(farmLink);
    await app.see('55.93 ha');
    await app.open('Customers/Import');
    await app.upload('Choose a file', CUSTOMER_SHEET);
    await app.see('20 already here');
});
