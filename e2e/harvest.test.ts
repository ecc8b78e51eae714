import {describe, expect, test} from 'vitest';
import {pdfText} from '../testing/pdfText';
import {openApp, longStory, openDemo, startingFrom, WIDTHS} from './support/app';
import {csv, importSheet} from './support/records';

const NOW = new Date('2027-01-06T12:00:00-03:00');

/** A new organisation on a fixed day, with one grower who has 100 ha. */
const openWithGrower = startingFrom(
    app =>
        importSheet(app, 'Customers/Import', csv('growers.csv', 'name,property,area (ha)', 'Vânia Rech,Boa Vista,100')),
    {now: NOW},
);

async function startPlan(app, crop, fields) {
    await app.open('Harvest/List');
    await app.tap('New plan');
    await app.choose('Customer', 'Vânia Rech');
    await app.control('Property: Boa Vista');
    await app.choose('Crop', crop);
    await app.see('Usual for this crop');
    await app.fillAll(fields);
}

async function addSoybean(app, plantingDate = '01/10/2026') {
    await startPlan(app, 'Soybean', {'Planting date': plantingDate});
    await app.tap('Save');
    await app.see('Soybean · Boa Vista');
}

const valueOf = (app, label) => expect.poll(async () => (await app.field(label)).inputValue());

async function fromMenu(app, label) {
    await app.page.getByRole('button', {name: 'More actions'}).last().click();
    await app.tap(label);
}

describe.each(WIDTHS)('on a %s', width => {
    test('acceptance 4: 100 ha at 3,500 kg/ha expect 350,000 kg, and 120 ha on 100 ha are refused', async () => {
        const app = await openWithGrower(width);
        await startPlan(app, 'Soybean', {'Planted area': 100, 'Expected yield': 3500, 'Planting date': '01/10/2026'});
        await app.see('350,000 kg');
        await valueOf(app, 'Harvest date').toBe('03/02/2027');
        await app.shot('plan-form');

        await app.fill('Planted area', 120);
        await app.tap('Save');
        await app.see('Boa Vista has 100 ha, and this plan asks for 120 ha.');

        await app.fill('Planted area', 100);
        await app.tap('Save');
        await app.see('Soybean · Boa Vista');
        await app.see('350,000 kg');
    });

    test('a plan is typed in alqueires and sacks, and bad input is refused or queried', async () => {
        const app = await openWithGrower(width);
        await startPlan(app, 'Soybean', {'Expected yield': 60, 'Planting date': '01/10/2026'});
        await app.tap('Save');
        await app.see('Were sacks and kg mixed up?');
        await app.tap('Correct it');

        await app.choose('Area unit', 'alq (2.42 ha)');
        await app.choose('Weight unit', 'sacks');
        await app.fillAll({'Planted area': 0, 'Expected yield': 150});
        await app.tap('Save');
        await app.see('Must be above 0.');
        await app.fillAll({'Planted area': 25, 'Harvest date': '30/09/2026'});
        await app.see('225,000 kg');
        await app.tap('Save');
        await app.see('The harvest must come after the planting.');
        await app.fill('Harvest date', '29/01/2027');
        await app.tap('Save');
        await app.see('Soybean · Boa Vista');
        await app.see('3,750 sacks');
        await app.tap('Edit');
        await valueOf(app, 'Planted area').toBe('25');
        await valueOf(app, 'Expected yield').toBe('150');

        await startPlan(app, 'Maize', {'Planted area': 60, 'Planting date': '15/10/2026'});
        await app.see('39.5 ha of 100 ha free on these dates');
        await app.tap('Save');
        await app.see('In the way: Soybean 2026/27 (01/10/2026 – 29/01/2027).');
    });

    test('a crop is followed from a late planting to its harvest, and the next crop moves with it', async () => {
        const app = await openWithGrower(width);
        await addSoybean(app, '01/09/2026');
        await app.tap('Add the next crop');
        await valueOf(app, 'Planting date').toBe('04/01/2027');
        await app.tap('Save');
        await app.see('Maize, 2nd crop · Boa Vista');
        await app.tap('Add the next crop');
        await app.choose('Crop', 'Soybean');
        await app.fill('Planting date', '01/10/2027');
        await app.control('Season: 2027/28');
        await expect.poll(async () => (await app.control('Second crop of the season')).isChecked()).toBe(false);
        await app.tap('Back');
        await app.tap(/^Soybean · 100 ha · Planned/);

        await app.tap('Record the planting');
        await app.fill('Planted on', '13/09/2026');
        await app.see('Maize will be put off by 12 days, from 4 Jan to 16 Jan');
        await app.shot('plan-late-planting');
        await app.tap('Save');
        await app.control(/^Maize · 100 ha · Planned · 16 Jan 2027/);

        await app.see('Expected today: R7 Ripening');
        await app.tap('Note a stage');
        await app.choose('Stage seen', 'R8 Maturity');
        await app.tap('Save');
        await app.see('R8 was seen on 6 Jan: 5 days ahead.');

        await app.tap('Revise');
        await app.tap('Calculate');
        await app.fillAll({
            'Plants per metre': 12,
            'Row spacing': 50,
            'Pods or ears a plant': 40,
            'Grains a pod or ear': 2.5,
        });
        await app.shot('plan-counts');
        await app.tap('Use this yield');
        await app.tap('Save');
        await app.see('7% above the plan');
        await app.see('384,000 kg');
        await app.see('360,000 kg');

        await app.tap('Record the harvest');
        await app.fill('Total harvested', '372000');
        await app.tap('Save');
        await app.see('3,720 kg/ha');
        await app.see('0 kg of 372,000 kg');

        await startPlan(app, 'Wheat', {});
        await app.choose('Crop', 'Soybean');
        await app.see("This property's last harvest: 3,720 kg/ha");
    });

    test('a package and other costs give quantities, the margin and the break-even', async () => {
        const app = await openWithGrower(width);
        await importSheet(
            app,
            'Products/Import',
            csv('products.csv', 'name,unit,price,pack size,dose unit', 'NPK,bag,200,50,kg'),
        );
        await addSoybean(app);
        await app.tap('Use a package');
        await app.tap('New package');
        await app.fill('Name', 'Standard');
        await app.tap('Add a product');
        await app.choose('Product', 'NPK');
        await app.fill('Dose', 300);
        await app.shot('package-form');
        await app.tap('Save');
        await app.tap('Use a package');
        await app.tap('Standard');
        await app.see('30,000 kg · 600 × bag');

        await app.tap('Adjust the inputs');
        await app.fill('Dose', 350);
        await app.see('R$140,000.00');
        await app.shot('plan-inputs');
        await app.tap('Save');
        await app.tap('Costs and price');
        await app.fill('Rent in money', 1000);
        await app.tap('Add a cost');
        await app.fillAll({Item: 'Machinery', Amount: 3000});
        await app.shot('plan-costs');
        await app.tap('Save');
        await app.see('R$540,000.00');
        await app.see('45 sacks/ha');
        await app.see('R$90.00/sack');
        await app.see('-792');
        await app.page.getByText('-792').scrollIntoViewIfNeeded();
        await app.shot('plan-margin');

        await app.page.getByRole('button', {name: 'More actions'}).last().click();
        const text = await pdfText((await app.download('PDF for the grower')).bytes);
        expect(text).toContain('Vânia Rech');
        expect(text).toContain('45 sacks/ha');
    });

    test("plots take their own crops, shown on the customer's and the property's pages, and a loss frees one", async () => {
        const app = await openWithGrower(width);
        const row = (plot, area) => `Vânia Rech,Boa Vista,${plot},soybean,${area},3600,2026-10-01`;
        const header = 'customer,property,plot,crop,area (ha),yield (kg/ha),planting date';
        await importSheet(
            app,
            'Harvest/Import',
            csv('plans.csv', header, row('North', 60.0041), row('South', 30.0041)),
        );
        await startPlan(app, 'Beans', {'Planting date': '10/12/2026'});
        await app.tap('South');
        await valueOf(app, 'Area in South').toBe('30');
        await app.tap('Save');
        await app.see('South has 30 ha, and only 0 ha are free on these dates.');
        await app.tap('North');
        await app.see('Total: 90.01 ha');
        await app.shot('plan-plots');

        await app.open('Customers/List');
        await app.tap('Vânia Rech');
        await app.tap('Soybean · 30 ha');
        await fromMenu(app, 'Record a lost crop');
        await app.fillAll({Date: '01/12/2026', Reason: 'Hail'});
        await app.tap('Save');
        await app.see('1 Dec 2026 · Hail');
        await app.tap('Add the next crop');
        await app.choose('Crop', 'Beans');
        await valueOf(app, 'Harvest date').toBe('01/03/2027');
        await app.tap('Save');
        await app.see('Beans · Boa Vista');

        await fromMenu(app, 'Open the customer');
        await app.tap(/^Boa Vista/);
        await app.see('Crops by season');
        await (await app.control(/^Beans · 30 ha · Planned · 1 Dec 2026/)).scrollIntoViewIfNeeded();
        await app.shot('property-crops');
        // Each month's name stands at a tick, which is the text's own border.
        const month = app.page.getByRole('main').getByText('Dec', {exact: true}).first();
        expect(await month.evaluate(name => getComputedStyle(name).borderLeftWidth)).toBe('1px');
    });

    test('a season is copied after a preview, and a plan can be deleted and brought back', async () => {
        const app = await openWithGrower(width);
        await addSoybean(app);
        await fromMenu(app, 'Delete');
        await app.tap('Undo');
        await app.open('Harvest/List', {season: '2027/28'});
        await app.see('No plans for 2027/28 yet');
        await app.tap('Copy last season');
        await app.see('1 Oct 2027 – 3 Feb 2028');
        await app.tap('Copy the plans');
        await app.see('1 plan copied');
        await app.see('Soybean · 100 ha');
        await app.open('Harvest/Copy', {season: '2027/28'});
        await app.see('Already planned for this season.');
    });

    longStory(
        'a long season is previewed by the page, and its exact figures are confirmed before the copy',
        async () => {
            const app = await openWithGrower(width);
            const plan = (grower, planted, areaHa = 10) => `Grower ${grower},Farm,Soybean,${areaHa},3500,${planted}`;
            const growers = Array.from({length: 90}, (_, at) => at + 10);
            const lines = [
                ...growers.map(grower => plan(grower, '2026-10-01')),
                plan(10, '2027-10-01'),
                plan(99, '2027-10-01'),
            ];
            const header = 'customer,property,crop,area (ha),yield (kg/ha),planting date';
            await importSheet(app, 'Harvest/Import', csv('plans.csv', header, ...lines));
            await app.open('Harvest/Copy', {season: '2027/28'});
            await app.see('Up to 89 plans');
            await app.tap('1 Oct 2027');
            await app.see('Up to 88 plans');
            await app.see('880 ha');
            await app.shot('copy-preview');

            await app.tap('Copy the plans');
            await app.see('Copy 87 plans, on 870 ha?');
            await app.shot('copy-confirm');
            await app.tap('Copy');
            await app.see(/87 plans copied\s+2 left out: Already planned for this season.\s+1 left out: Your choice./);
            await app.see('89 plans');
            await app.shot('copy-done');
            await app.tap('Undo');
            await app.see('2 plans');

            await app.open('Harvest/Copy', {season: '2027/28'});
            await app.tap('Copy the plans');
            await app.see('Copy 88 plans, on 880 ha?');
            await app.tap('Cancel');
            await app.see('88 plans', {exact: true});
            await app.tap('1 Oct 2027');
            await app.see('Up to 88 plans');
            await app.tap('1 Oct 2027');
            await app.tap('Copy the plans');
            await app.see(/88 plans copied/);

            await app.open('Harvest/Copy', {season: '2027/28'});
            await app.tap('Copy the plans');
            await app.see('No plan can be copied');
            await app.see('0 plans', {exact: true});
        },
    );

    test('a crop is added to the catalogue with a stage, and a starter price is replaced', async () => {
        const app = await openApp(width);
        await app.register();
        await app.open('Crops/List');
        await app.tap('New crop');
        await app.fillAll({Name: 'Sorghum', 'Cycle (days)': 110});
        await app.tap('Add a stage');
        await app.fillAll({Code: 'S5', 'Stage name': 'Boot', Day: 500});
        await app.tap('Save');
        await app.see('Must be at most 110.');
        await app.fill('Day', 50);
        await app.shot('crop-form');
        await app.tap('Save');
        await app.see('110 days');

        await app.tap('Soybean');
        await app.see('This price is only an example.');
        await app.shot('crop-detail');
        await app.tap('Edit');
        await app.fill('Price per sack', '131.50');
        await app.tap('Save');
        await app.see('R$131.50/sack');
        await app.notSee('This price is only an example.');
    });

    longStory("the demo's dashboard leads to plans, the map, growers with no plan and a spreadsheet", async () => {
        const app = await openDemo(width);
        await app.open('Harvest/List');
        await app.see('Open the dashboard');
        await app.shot('plan-list');
        await app.tap('Open the dashboard');
        await app.see('By municipality');
        await app.shot('dashboard');
        await app.tap('Inputs');
        await app.see('Month of application');

        await fromMenu(app, 'Export the plans');
        const {bytes} = await app.download('CSV');
        expect(new TextDecoder().decode(bytes)).toMatch(/Current total \(kg\)[^]*Soybean/);

        await app.tap('Crop map');
        await app.tap('By stage');
        await app.shot('crop-map');
        await app.tap('Back');
        await app.tap('Growers with no plan');
        await app.control(/^New plan: /);
        await app.shot('unplanned');
        await app.tap('Back');

        await app.tap('Cascavel');
        await app.see('Cascavel', {exact: true});
        await app.tap(/^Soybean · /);
        await app.see('Break-even yield');
        await app.shot('plan-detail');
        await app.tap('All seasons');
        await expect.poll(() => app.page.getByRole('heading', {name: /^\d{4}\/\d\d$/}).count()).toBe(3);
        await app.shot('timeline');
    });
});
