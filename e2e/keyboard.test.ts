import {expect, test} from 'vitest';
import {openApp} from './support/app';
import {PASSWORD} from './support/driver';

const MOST_STOPS = 60;

/** Drives the app with keys alone. */
function keysFor({page, settle}) {
    const focusedName = () =>
        page.evaluate(() => {
            const {ariaLabel, textContent, tagName} = document.activeElement;
            return tagName === 'MAIN' ? '' : (ariaLabel ?? textContent).replace(/\p{Co}/gu, '').trim();
        });

    async function tabTo(name, key = 'Tab') {
        await settle();
        const passed = [];
        for (let stop = 0; stop < MOST_STOPS; stop++) {
            passed.push(await focusedName());
            if (name instanceof RegExp ? name.test(passed.at(-1)) : passed.at(-1) === name) {
                return;
            }
            await page.keyboard.press(key);
        }
        throw new Error(`The keyboard does not reach ${name}. It passed: ${passed.join(' | ')}`);
    }

    return {
        focusedName,
        tabTo,
        async press(name, key = 'Enter') {
            await tabTo(name);
            await page.keyboard.press(key);
        },
        async type(name, text) {
            await tabTo(name);
            await page.keyboard.type(text);
        },
    };
}

test('a notebook is used by keyboard alone, from Welcome to a planned visit', async () => {
    const app = await openApp('notebook');
    const {page} = app;
    const keys = keysFor(app);

    await app.see('Open the demo');
    await keys.press('Create an organisation');
    await app.field('Organisation name');
    await keys.type('Organisation name', 'Coop Oeste');
    await keys.type('Your name', 'Marta');
    await keys.type('E-mail', 'marta@example.com');
    await keys.type('Password', PASSWORD);
    await keys.press('Create');
    await app.see('Your recovery code');
    await keys.press('I have written it down');
    await app.see('Your first route');

    await keys.press('Type one in', 'Space');
    await app.field('Name');
    await keys.type('Name', 'Ana Souza');
    await keys.press('Inactive', 'Space');
    await keys.tabTo('Active', 'Shift+Tab');
    await page.keyboard.press('Space');
    await page.getByRole('radio', {name: 'Active', exact: true, checked: true}).waitFor();
    await keys.press('Save');
    await app.see('Place a farm');

    await keys.tabTo('Visits', 'Shift+Tab');
    await page.keyboard.press('Enter');
    await app.see('Nothing planned for this day');
    expect(await page.title()).toBe('Agenda · Field CRM');

    // A sheet closes with Escape and gives the focus back.
    await keys.press('More actions');
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'detached'});
    await expect.poll(keys.focusedName).toBe('More actions');
    expect(await page.evaluate(() => getComputedStyle(document.activeElement).outlineStyle)).toBe('solid');

    await keys.tabTo('New visit', 'Shift+Tab');
    await page.keyboard.press('Enter');
    await app.field('Purpose');
    await keys.press('Customer');
    await app.see('Ana Souza');
    await keys.press(/^Ana Souza/);
    await page.getByRole('dialog').waitFor({state: 'detached'});
    await keys.press('Save');
    await app.see('Visit planned for');
    await expect.poll(keys.focusedName).toBe('New visit');
});
