import {expect, test} from 'vitest';
import {longStory, openDemo, openOrganization, WIDTHS} from './support/app';
import {csv, importSheet} from './support/records';

async function submitAndApproveCredit(app) {
    await app.tap('Submit');
    await app.see('It waits for a credit analyst');
    await app.switchTo('analyst');
    await app.tap('Pending credit proposals');
    await app.tap('Vânia Rech');
    await app.tap('Approve');
    await app.tap('Approve');
    await app.see('Open until');
    await app.switchTo('agent');
}

async function planHarvest(app) {
    await app.open('Harvest/Form');
    await app.choose('Customer', 'Vânia Rech');
    await app.control('Property: Boa Vista');
    await app.choose('Crop', 'Soybean');
    await app.see('Usual for this crop');
    await app.fillAll({'Expected yield': 3600, 'Planting date': '20/01/2027', 'Harvest date': '20/05/2027'});
    await app.tap('Save');
    await app.tap('Use a package');
    await app.tap('Standard');
    await app.see('181.5 L');
}

longStory.each(WIDTHS)('a season with all four roles, at %s width', async width => {
    const app = await openOrganization(width);
    await app.page.clock.setSystemTime('2027-01-11T06:00:00-03:00');
    // The browser's GPS has a clock of its own.
    await app.page.evaluate(
        () => Object.defineProperty(window.GeolocationPosition.prototype, 'timestamp', {get: Date.now}) && null,
    );
    for (const role of ['agent', 'supervisor', 'analyst']) {
        await app.addUser(role);
    }
    await importSheet(
        app,
        'Products/Import',
        csv('products.csv', 'name,unit,price,pack size,dose unit', 'Fungicide,can,500,5,L'),
    );
    await app.open('Crops/Package');
    await app.choose('Crop', 'Soybean');
    await app.fill('Name', 'Standard');
    await app.tap('Add a product');
    await app.choose('Product', 'Fungicide');
    await app.fillAll({Dose: 0.5, Applications: 3});
    await app.tap('Save');
    await app.see('Field agent One');

    await app.switchTo('agent');
    const growers = [
        'name,status,property,area (ha),latitude,longitude',
        'Vânia Rech,active,Boa Vista,121,-24.9573,-53.459',
        'Other Grower,active,Far,20,-24.8,-53.3',
    ];
    await importSheet(app, 'Customers/Import', csv('growers.csv', ...growers));
    await planHarvest(app);
    await app.open('Insights/Opportunities');
    await app.see(/Fungicide · \d{4}\/\d\d\s181\.5\sL to order, of 181\.5\sL/);
    await app.see('R$18,150.00');

    await app.switchTo('supervisor');
    await app.open('Actions/Form');
    await app.see('2 customers match');
    await app.fillAll({Title: 'Fungicide drive', Target: 2});
    await app.choose('Has an open opportunity for', 'Fungicide');
    await app.see('1 customer matches');
    await app.shot('action-form');
    await app.tap('Save');
    await app.see('Still to reach: 1');

    await app.switchTo('agent');
    await app.tap('Tactical actions');
    await app.tap('Fungicide drive');
    await app.tap('Plan my week with them');
    await app.tap('Preview the week');
    await app.tap('Accept');
    await app.control('Undo');
    await app.open('Home/Hub');
    await app.tap('Vânia Rech');
    await app.see('181.5 L to order');
    await app.tap('Check in');
    await app.tap('Add a recommendation');
    await app.choose('Product', 'Fungicide');
    await app.fillAll({Dose: 1, Area: 100});
    await app.see('All saved');
    await app.tap('Check out');
    await app.see('Checked out.');
    await app.tap('More actions');
    await app.tap('Draft an order from the recommendations');
    await app.see('20 × R$500.00');
    await app.tap('Submit');
    await app.tap('New credit proposal');
    await submitAndApproveCredit(app);

    await app.open('Insights/Opportunities');
    await app.see('81.5 L to order, of 181.5 L');
    await app.open('Harvest/List');
    await app.tap('Soybean · 121 ha');
    await app.see('Soybean · Boa Vista');
    await app.page.getByRole('button', {name: 'More actions'}).last().click();
    await app.tap('Start a project');
    await app.tap('Crop costs');
    await app.fill('Title', 'Soybean 26/27');
    await app.tap('Save');
    await app.tap('Financing');
    await app.tap('Set up financing');
    await app.fill('Financed', '14,000');
    await app.tap('Save');
    await app.tap('Raise a credit proposal');
    await app.fill('Term', 200);
    await submitAndApproveCredit(app);

    await app.page.clock.setSystemTime('2027-05-21T08:00:00-03:00');
    await app.open('Receipts/Form');
    await app.choose('Customer', 'Vânia Rech');
    await app.choose('Crop', 'Soybean');
    await app.control('Harvest plan: Boa Vista · 121 ha');
    await app.fillAll({'Gross weight': 118_900, Tare: 10_000, Moisture: 14, Impurity: 1});
    await app.tap('Save');
    await app.tap('Yes, save');
    await app.tap('Open the harvest plan');
    await app.see('108,900 kg of 435,600 kg');

    await app.switchTo('supervisor');
    await app.open('Actions/List');
    await app.see('1 of 2');
    await app.open('Customers/List');
    await app.tap('Vânia Rech');
    const figure = async name => (await (await app.control(name)).innerText()).split('\n')[1];
    expect(await figure(/^Input purchases/)).toBe('R$10,000.00');
    expect(await figure(/^Delivered /)).toBe('108,900 kg');
    expect(await figure(/^Delivery share/)).toBe('25%');
    // The order's own credit ended after 30 days: what is left is the unpaid order and the project's 14,000.
    expect(await figure(/^Open exposure/)).toBe('R$24,000.00');
    expect(await figure(/^Share of wallet/)).toBe('55%');
    await app.shot('evaluation');
    await app.tap(/^Open exposure/);
    await app.see('Approved credit still open · R$14,000.00');
    await app.shot('evaluation-sources');
});

longStory.each(WIDTHS)('the demo shows opportunities, actions, classes and the season, at %s width', async width => {
    const app = await openDemo(width);
    await app.see('Overdue tactical actions');
    await app.tap('Opportunities');
    await app.see('to order, of');
    await app.shot('opportunities');
    await app.tap('Draft an order');
    await app.see('The demo is read-only');

    await app.viewAs('supervisor');
    await app.open('Actions/List');
    await app.tap('Scout soybean for rust');
    await app.see('By agent');
    await app.shot('action');
    await app.open('Insights/Classes');
    await app.control(/^Accept \d+ changes/);
    await app.shot('classes');
    await app.open('Insights/Season');
    await app.see('Prospects converted');
    await app.shot('season');
    await app.tap(/^Glyphosate/);
    await app.control('Product: Glyphosate 480');
});

test('a total stays on one line, also when the browser enlarges the text', async () => {
    const app = await openDemo('phone');
    await app.viewAs('supervisor');
    await app.open('Insights/Season');
    const total = app.page
        .getByRole('main')
        .getByText(/^R\$\s?[\d,.]+$/)
        .first();
    const linesAt = fontSize =>
        total.evaluate((text, size) => {
            text.style.fontSize = size;
            return text.offsetHeight / parseFloat(getComputedStyle(text).lineHeight);
        }, fontSize);
    expect([await linesAt(''), await linesAt('28px')]).toEqual([1, 1]);
});
