import {Settings} from 'luxon';
import {vi} from 'vitest';
import {demoScreens} from '../../testing/demoScreens';
import {Customer, Product, Property, User} from '../../src/entities';
import {ROLES} from '../../src/rules/roles';
import * as areas from '../../src/screens/areas';
import {leaveDemo, openDemo} from '../../src/services/accounts/demo';
import {db} from '../../src/services/database';
import {openApp} from './app';

const MORNING = new Date('2027-01-13T08:10:00-03:00');

/** The demo is the same for the same instant, so a copy built here tells the ids of the browser's records. */
async function describeDemo(role) {
    Settings.defaultZone = 'America/Sao_Paulo';
    vi.setSystemTime(MORNING);
    try {
        await openDemo(role);
        const named = await Promise.all([Customer, Property, Product, User].map(entity => db.find(entity)));
        return {screens: await demoScreens(Object.values(areas)), names: named.flat().map(({name}) => name)};
    } finally {
        await leaveDemo();
        vi.useRealTimers();
    }
}

/** The app at Welcome on a Wednesday morning of the soybean season, with what its demo holds for the role. */
export async function openSampleDay(width, role, options = {}) {
    const demo = await describeDemo(role);
    const app = await openApp(width, {
        consoleFaults: ['error', 'warning', 'info', 'log'],
        allowErrors: /blocked by Playwright/,
        now: MORNING,
        ...options,
    });

    async function enterDemo() {
        await app.open('Accounts/Welcome');
        await app.tap(/^(Open the demo|Abrir a demonstração)$/);
        await app.tap(/^(View as|Ver como)$/);
        await app.page
            .getByRole('dialog')
            .getByRole('button')
            .nth(1 + ROLES.indexOf(role))
            .click();
        await app.page.getByRole('dialog').waitFor({state: 'detached'});
        await settle(app);
    }
    return {app, enterDemo, ...demo};
}

/** Waits for a screen that has its heading and no spinner, and has stopped changing. */
export async function settle(app) {
    await app.settle();
    await app.page.waitForFunction(() => {
        const front = [...document.querySelectorAll('main')].at(-1);
        return front?.querySelector('h1') && !front.querySelector('[role=progressbar]:not([aria-valuenow])');
    });
    await app.settle();
}
