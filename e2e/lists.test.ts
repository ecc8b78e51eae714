import {test} from 'vitest';
import {openOrganization} from './support/app';
import {csv, importSheet} from './support/records';

test('a list draws the rows below its first screenful even if the browser is never idle', async () => {
    const app = await openOrganization();
    const names = Array.from({length: 40}, (_, at) => `Grower ${at + 10}`);
    await importSheet(app, 'Customers/Import', csv('growers.csv', 'name', ...names));
    await app.context.addInitScript(() => void (window.requestIdleCallback = () => 1));
    await app.page.reload();
    await app.open('Customers/List');
    await app.see('Grower 30');
});
