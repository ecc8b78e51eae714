import {describe, expect, test} from 'vitest';
import {dateAt} from '../src/rules/dates';
import {seasonOf, shiftSeason} from '../src/rules/seasons';
import {longStory, openDemo, startingFrom, WIDTHS} from './support/app';
import {csv, importSheet} from './support/records';

const PLANS = csv(
    'plans.csv',
    'customer,property,plot,crop,area (ha),yield (kg/ha),planting date',
    ...['Fundos,soybean,40', 'Sede,soybean,60'].map(plan => `Vânia Rech,Boa Vista,${plan},3600,2027-10-01`),
);
const PRODUCTS = csv(
    'products.csv',
    'name,category,unit,price,pack size,dose unit',
    'Lime,soil amendment,t,200,1,t',
    'Seed 5917,seed,bag,400,40,kg',
);

const openWithPlans = startingFrom(async app => {
    await importSheet(app, 'Harvest/Import', PLANS);
    await importSheet(app, 'Products/Import', PRODUCTS);
});

describe.each(WIDTHS)('on a %s', width => {
    test('an analysis is typed in mmolc, corrected by the laboratory’s sheet, and puts lime on the plan', async () => {
        const app = await openWithPlans(width);
        await app.open('Harvest/List', {season: '2027/28'});
        await app.tap('Soybean · 40 ha');
        await app.tap('No analysis');
        await app.fillAll({'Sampled on': '20/06/2026', Ca: 14, Mg: 5, 'H+Al': 50, K: 0.1});
        await app.tap('Save');
        await app.see('Is it in another unit?');
        await app.tap('Correct it');
        await app.choose('Unit of Ca, Mg, Al and H+Al in the report', 'mmolc/dm³');
        await app.see('CEC 7 cmolc/dm³');
        await app.shot('soil-form');
        await app.tap('Save');
        await app.control('Work out the doses');

        await app.open('Soil/Import');
        await app.upload(
            'Choose a file',
            csv('lab.csv', ';;mmolc/dm3', 'Talhão;Data;Ca;Mg;K;H+Al', 'Fundos;20/06/2026;14;5;1;60'),
        );
        await app.see('H+Al (cmolc/dm³): 5 → 6');
        await app.page.getByText('5 → 6').scrollIntoViewIfNeeded();
        await app.shot('soil-import');
        await app.tap('Import 1 row');
        await app.see('1 row imported');

        await app.open('Harvest/List', {season: '2027/28'});
        await app.tap('Soybean · 40 ha');
        await app.tap('Work out the doses');
        await app.fill('PRNT', 80);
        await app.see('(60 − 25) × 8 ÷ 80 = 3.5 t/ha');
        await app.tap('Put on the plan');
        await app.see('140 t · 140 × t');
        await app.tap('Work out the doses');
        await app.see('(60 − 25) × 8 ÷ 80 = 3.5 t/ha');
    });

    test('a cultivar is given to many plans, undone, and gives one plan its bags of seed', async () => {
        const app = await openWithPlans(width);
        await app.open('Crops/List');
        await app.tap('Soybean');
        await app.tap('New cultivar');
        await app.fillAll({Name: 'VV 5917', 'Cycle (days)': 110, '1,000 seeds weigh': 170});
        await app.choose('Seed product', 'Seed 5917');
        await app.tap('Save');
        await app.see('170 g a thousand');

        await app.open('Harvest/BulkChange', {season: '2027/28'});
        await app.choose('Crop', 'Soybean');
        await app.tap('Cultivar');
        await app.choose('Cultivar', 'VV 5917');
        await app.see('1 Oct – 3 Feb → 1 Oct – 19 Jan');
        await app.tap('Apply to the plans');
        await app.see('Change 2 plans?');
        await (await app.control('Apply')).dblclick({delay: 60});
        await app.see('2 plans changed');
        expect(app.page.url()).toContain('BulkChange');
        await app.see('1 Oct – 19 Jan · VV 5917');
        expect(await (await app.control('Apply to the plans')).isDisabled()).toBe(true);
        await app.tap('Undo');
        await app.see('1 Oct – 3 Feb', {exact: true});

        await app.open('Harvest/List', {season: '2027/28'});
        await app.tap('Soybean · 40 ha');
        await app.tap('Work out the seed');
        await app.choose('Cultivar', 'VV 5917');
        await app.fillAll({'Plants per ha': 300000, 'Row spacing': 45, Emergence: 80, 'Extra seed': 10});
        await app.see('18.6');
        await app.shot('plan-seed');
        await app.tap('Save');
        await app.see('2,805 kg · 71 × bag');
    });

    longStory('the demo shows the soil on a map, and last season’s yields', async () => {
        const app = await openDemo(width);
        await app.open('Soil/List');
        await app.tap(/0–20 cm/);
        await app.see('History');
        await app.shot('soil-detail');
        await app.page.getByRole('button', {name: 'Soil map'}).last().click();
        await app.choose('What to show', 'P, Mehlich');
        await app.see('mg/dm³');
        await app.shot('soil-map');
        await app.open('Harvest/Results', {season: shiftSeason(seasonOf(dateAt(Date.now())), -1)});
        await app.see('VV 6410');
        await app.shot('results');
        await app.tap('By plot');
        await app.see('weighed together');
        await app.shot('results-plots');
    });
});
