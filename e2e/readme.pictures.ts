// Makes the README's pictures from the demo: `npm run pictures`.
import {test} from 'vitest';
import {openSampleDay, settle} from './support/sampleDay';

async function demoOn(width, role, deviceScaleFactor) {
    const {app, enterDemo} = await openSampleDay(width, role, {deviceScaleFactor});
    await enterDemo();
    async function save(name) {
        await app.page.mouse.move(0, 0);
        await settle(app);
        await app.page.waitForTimeout(500);
        await app.page.screenshot({path: `docs/images/${name}.png`});
    }
    return {app, save};
}

test('on a phone', async () => {
    const {app, save} = await demoOn('phone', 'agent', 1.5);
    await save('phone-home');
    await app.tap('Open route');
    await save('phone-route');
    await app.open('Harvest/List');
    await app.tap(/^Soybean.*Planted/);
    await save('phone-harvest-plan');
    await app.open('Projects/List');
    await app.tap('Planter with 13 rows');
    await app.tap(/^Financing$/);
    await save('phone-project');
});

test('on a notebook', async () => {
    const {app, save} = await demoOn('notebook', 'agent', 1);
    await app.open('Visits/Agenda');
    await save('notebook-agenda');
    await app.viewAs('supervisor');
    await app.open('Harvest/Dashboard');
    await save('notebook-season-dashboard');
});
