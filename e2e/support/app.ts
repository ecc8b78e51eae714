import {chromium} from 'playwright-core';
import {expect, inject, onTestFinished} from 'vitest';
import {findChromium, QUIET_FLAGS} from '../../scripts/chromium.mjs';
import {driverFor} from './driver';
import {watchActivity} from './settle';

export const VIEWPORTS = {
    phone: {width: 390, height: 844},
    tablet: {width: 820, height: 1100},
    notebook: {width: 1366, height: 820},
};
export const WIDTHS = ['phone', 'notebook'] as const;

export const CASCAVEL = {latitude: -24.9573, longitude: -53.459, accuracy: 8};

/**
 * Opens the app in a real browser, at Welcome. When the test ends it must have logged no error and sent no request
 * beyond its own origin. `profile` is a folder that outlives the browser; other options go to Playwright's context.
 */
export async function openApp(
    width = 'phone',
    {url = inject('appUrl'), profile = '', allowErrors = null, consoleFaults = ['error'], ...options} = {},
) {
    const launch = {executablePath: findChromium(), args: QUIET_FLAGS};
    const settings = {
        viewport: VIEWPORTS[width],
        locale: 'en-GB',
        timezoneId: 'America/Sao_Paulo',
        geolocation: CASCAVEL,
        permissions: ['geolocation'],
        serviceWorkers: 'block',
        ...options,
    };
    // Without a profile Playwright makes a temporary one. A private window's storage is several times slower.
    const context = await chromium.launchPersistentContext(profile, {...launch, ...settings});
    context.setDefaultTimeout(Number(process.env.STEP_TIMEOUT ?? 30_000));

    await context.addInitScript(watchActivity);

    const faults = [];
    context.on('weberror', failure => faults.push(failure.error().stack));
    context.on('console', message => consoleFaults.includes(message.type()) && faults.push(message.text()));
    context.on('request', request => {
        if (/^http/.test(request.url()) && new URL(request.url()).origin !== new URL(url).origin) {
            faults.push(`A request left the page's origin: ${request.url()}`);
        }
    });

    const page = context.pages()[0];
    const app = {context, ...driverFor(page, width)};
    onTestFinished(async ({task}) => {
        if (task.result?.state === 'fail' && !page.isClosed()) {
            await page.screenshot({path: `.cache/screenshots/failed-${width}.png`}).catch(() => {});
        }
        await context.close();
        expect(faults.filter(fault => !allowErrors?.test(fault))).toEqual([]);
    });
    await page.goto(url);
    return app;
}

export async function openDemo(width = 'phone', options = {}) {
    const app = await openApp(width, options);
    await app.tap(/^(Open the demo|Abrir a demonstração)$/);
    await app.see('Demo', {exact: true});
    return app;
}

/** A new, empty organisation, with its administrator signed in. */
export async function openOrganization(width = 'phone', options = {}) {
    const app = await openApp(width, options);
    await app.register();
    return app;
}
