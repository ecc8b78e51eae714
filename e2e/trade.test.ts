import {describe, expect, test} from 'vitest';
import {addDays} from '../src/rules/dates';
import {longStory, openDemo, openOrganization, WIDTHS} from './support/app';
import {addCustomer, addProduct, csv, fillOrder} from './support/records';

async function openShop(width, roles = []) {
    const app = await openOrganization(width);
    await addProduct(app, 'Urea', '34.35');
    for (const role of roles) {
        await app.addUser(role);
    }
    return app;
}

async function propose(app, amount) {
    await app.open('Credit/Form');
    await app.choose('Customer', 'Vânia');
    await app.fill('Requested amount', amount);
    await app.see('Suggested score: 50');
    await app.shot('credit-form');
    await app.tap('Submit');
    await app.see('It waits for a credit analyst');
}

async function openProposalAsAnalyst(app) {
    await app.switchTo('analyst');
    await app.tap('Pending credit proposals');
    await app.tap('Vânia');
}

describe.each(WIDTHS)('at %s width', width => {
    test('acceptance 3: a receipt of 30,000 gross, 10,000 tare, 16% moisture and 2% impurity nets 19,200 kg', async () => {
        const app = await openOrganization(width);
        await addCustomer(app, 'Vânia');
        await app.tap('New receipt');
        await app.choose('Crop', 'Soybean');
        await app.fillAll({'Gross weight': '9,000', Tare: '10,000', Moisture: '16', Impurity: '2'});
        await app.tap('Save');
        await app.see('The gross weight must be above the tare.');
        await app.fill('Gross weight', '30,000');
        await app.see('19,200 kg');
        await app.shot('receipt-form');
        await (await app.control('Save')).dblclick();
        await app.see('-24.95730, -53.45900');

        await app.open('Receipts/List');
        await app.tap('Export');
        const exported = new TextDecoder().decode((await app.download('CSV')).bytes);
        expect(exported.match(/30000,10000,16,2,19200/g)).toHaveLength(1);
    });

    test('acceptance 7: an order of a customer with no approved credit becomes pending credit', async () => {
        const app = await openShop(width);
        await addCustomer(app, 'Vânia');
        await fillOrder(app, 'Vânia', 'Urea', '0');
        await app.tap('Submit');
        await app.see('Must be above 0.');
        await app.fill('Quantity', '10');
        await app.see('R$343.50');
        await app.shot('order-form');
        await app.tap('Submit');
        await app.see('Pending credit');
        await app.see('Approved credit is R$343.50 short');

        // The question's answer comes up under the menu's line, where a double tap must not give it.
        await app.tap('More actions');
        await (await app.control('Cancel order')).dblclick({delay: 40});
        await app.tap('Keep it');
        await app.see('Pending credit');
    });

    test('acceptance 8: an agent has no approve button, and an analyst cannot reject without a reason', async () => {
        const app = await openShop(width, ['agent', 'analyst']);
        await app.switchTo('agent');
        await addCustomer(app, 'Vânia');
        await propose(app, '5,000');
        expect([await app.hasControl('Approve'), await app.hasControl('Reject')]).toEqual([false, false]);

        await openProposalAsAnalyst(app);
        await app.shot('credit-detail');
        await app.tap('Reject');
        await app.tap('Reject');
        await app.see('Give the reason for rejecting it.');
        await app.fill('Reason', 'No guarantees');
        await app.tap('Reject');
        await app.see(/^Credit analyst One · /);
        expect(await app.hasControl('Approve')).toBe(false);
    });

    test('acceptance 9: a trip of 120 km at 1.20 with an expense of 30 pays 174', async () => {
        const app = await openOrganization(width);
        await app.open('Settings/Organization');
        await app.fill('Rate per km', '1.2');
        await app.shot('settings');
        await app.tap('Save');
        await app.see('Saved');

        await app.open('Trips/Form');
        await app.fill('Odometer at start', '1,000');
        await app.tap('Start');
        await app.tap('Add an expense');
        await app.fill('Amount', '30');
        await app.tap('Save');
        await app.see('R$30.00');
        await app.tap('Stop the trip');
        await app.fill('Odometer at end', '900');
        await app.tap('Stop the trip');
        await app.see('Cannot be below the start');
        await app.fill('Odometer at end', '1,120');
        await app.tap('Stop the trip');
        await app.see('Awaiting approval');
        await app.see('R$174.00');
        expect(await app.hasControl('Add an expense')).toBe(false);
        await app.tap('Approve');
        await app.see('R$174.00 will be owed for it.');
        await app.tap('Approve');
        await app.see('Approved', {exact: true});
    });

    test('acceptance 12: a customer with a confirmed order cannot be deleted, and can be made inactive', async () => {
        const app = await openShop(width, ['analyst']);
        await addCustomer(app, 'Vânia');
        await propose(app, '1,000');
        await openProposalAsAnalyst(app);
        await app.tap('Approve');
        await app.see('R$1,000.00 for Vânia. Your decision cannot be changed');
        await app.tap('Approve');
        await app.see('Open until');

        await app.switchTo('admin');
        await fillOrder(app, 'Vânia', 'Urea', '10');
        await app.tap('Submit');
        await app.see('Confirmed', {exact: true});
        await app.tap('More actions');
        await app.tap('Open the customer');
        await app.see('Profile');
        await app.tap('More actions');
        await app.tap('Delete');
        await app.see('They have orders.');
        await app.tap('Make inactive');
        await app.see('Inactive', {exact: true});
    });

    longStory('the demo shows a price to approve, a track with a gap and the logistics board', async () => {
        const app = await openDemo(width);
        await app.viewAs('supervisor');
        await app.shot('home-supervisor');
        await app.tap('Prices to approve');
        await app.tap('R$');
        await app.see('Under 80% of list', {exact: true});
        await app.shot('order-detail');
        await app.open('Trips/List', {status: 'closed'});
        await app.tap('km');
        await app.see('drawn dashed');
        await app.shot('trip');
        await app.open('Logistics/Board');
        await app.see('Highest stock');
        await app.shot('board');
    });
});

test('a low price waits for the supervisor, and the analyst releases the order and marks it paid', async () => {
    const app = await openShop('phone', ['analyst']);
    await addCustomer(app, 'Vânia');
    await fillOrder(app, 'Vânia', 'Urea', '1');
    await app.fill('Unit price', '27.47');
    await app.see('a supervisor must approve');
    await app.tap('Submit');
    await app.tap('Approve prices');
    await app.tap('Approve');
    await app.see('Pending credit');

    await app.switchTo('analyst');
    await app.tap('Orders pending credit');
    await app.tap('Vânia');
    await app.tap('Release');
    await app.fill('Reason', 'Pays on delivery');
    await app.tap('Release');
    await app.tap('Mark paid');
    await app.tap('Save');
    await app.see('Paid', {exact: true});
});

longStory('an order due on a day joins its action, and becomes the invoice that is imported for it', async () => {
    const app = await openShop('phone');
    await addCustomer(app, 'Vânia');
    await app.open('Actions/Form');
    await app.fillAll({Title: 'Sell early', Target: '1'});
    await app.tap('Orders submitted');
    await app.tap('Prospect');
    await app.tap('Save');
    await app.see('Still to reach: 1');
    await fillOrder(app, 'Vânia', 'Urea', '10');
    const today = await app.page.evaluate(() => new Date().toLocaleDateString('sv'));
    await app.fill('Or due on', addDays(today, 114));
    await app.control(/Sell early/);
    await app.shot('order-due');
    await app.tap('Submit');
    await app.see('114 days');

    await app.open('Orders/List');
    await app.tap('More actions');
    await app.tap('Import invoices');
    await app.upload(
        'Choose a file',
        csv(
            'notas.csv',
            'NF;Data;Cliente;Produto;Qtd;Total',
            `58211;${today};Vânia;Urea;10;330`,
            `58212;${today};Rui;Urea;1;33`,
        ),
    );
    await app.see('“Rui” is not a customer here');
    await app.shot('invoice-import');
    await app.tap('Import 1 row');
    await app.see('Leave out 1 row?');
    await app.tap('Import');
    await app.tap('58211');
    await app.see('Imported', {exact: true});
    await app.see('Sell early');
    await app.shot('invoiced-order');
});

test('a trip’s track survives a restart', async () => {
    const app = await openOrganization();
    await app.open('Trips/Form');
    await app.fill('Odometer at start', '10');
    await app.tap('Record the GPS track');
    await app.tap('Start');
    await app.see('A', {exact: true});
    await app.page.reload();
    await app.see('A', {exact: true});
    await app.context.setGeolocation({latitude: -24.99, longitude: -53.5, accuracy: 5});
    await app.see('B', {exact: true});
});

test('a load is assigned and moved through its states', async () => {
    const app = await openOrganization();
    await app.open('Logistics/Board');
    await app.tap('Warehouses');
    await app.tap('New warehouse');
    await app.fillAll({Name: 'Main silo', Capacity: '5,000'});
    await app.tap('Save');
    await app.see('5,000 t');
    await app.tap('Back');
    await app.tap('Assign a load');
    await app.choose('Crop', 'Maize');
    await app.fillAll({Truck: 'ABC1D23', Volume: '37', 'Name of the destination': 'Port'});
    await app.tap('Save');
    await app.see('This takes out 37 t of Maize, and its stock on that day is 0 t.');
    await app.tap('Yes, save');
    await app.see('Main silo → Port');
    await app.tap('Mark ABC1D23 loaded');
    await app.tap('Mark ABC1D23 delivered');
    await app.see('No load is planned or on the road.');
});

longStory('a rejected trip goes back to its author, whose distance multiplies out to the reimbursement', async () => {
    const app = await openOrganization();
    await app.addUser('supervisor');
    await app.open('Settings/Organization');
    await app.fill('Rate per km', '1.37');
    await app.tap('Save');
    await app.see('Saved');
    await app.open('Trips/Form');
    await app.fill('Odometer at start', '310.5');
    await app.tap('Start');
    await app.tap('Stop the trip');
    await app.fill('Odometer at end', '444');
    await app.tap('Stop the trip');
    await app.see('133.5 km');
    await app.see('R$182.90');

    await app.switchTo('supervisor');
    await app.tap('Trips to approve');
    await app.tap('133.5 km');
    await app.tap('Reject');
    await app.fill('Reason', 'Too far');
    await app.tap('Reject');
    await app.see('Returned for correction: Too far');
    expect(await app.hasControl('Send again')).toBe(false);

    await app.switchTo('admin');
    await app.tap('Trips to correct');
    await app.tap('133.5 km');
    await app.tap('Send again');
    await app.see('Awaiting approval');
});

test('a double tap on the button that opens a sheet leaves it open', async () => {
    const app = await openDemo();
    await app.viewAs('analyst');
    await app.tap('Pending credit proposals');
    await app.tap('R$');
    const approve = await app.control('Approve');
    // The clock stands still, so a slow machine cannot stretch the two taps apart.
    await app.page.clock.setFixedTime(Date.now());
    await approve.dblclick();
    await app.fill('Reason', 'Still open');
});
