import {cpSync, mkdtempSync} from 'node:fs';
import {join} from 'node:path';
import {expect, inject, onTestFinished} from 'vitest';
import {firstUnlessThorough} from '../../testing/thorough';
import {driverFor} from './driver';
import {launch} from './browser';

export {CASCAVEL, VIEWPORTS} from './browser';

const BOTH_WIDTHS = ['phone', 'notebook'];
export const WIDTHS = process.env.SCREENSHOTS ? BOTH_WIDTHS : firstUnlessThorough(BOTH_WIDTHS);

/**
 * Opens the app in a real browser, at Welcome. When the test ends it must have logged no error and sent no request
 * beyond its own origin. `profile` is a folder that outlives the browser; other options go to Playwright's context.
 */
export async function openApp(
    width = 'phone',
    {url = inject('appUrl'), profile = '', allowErrors = null, consoleFaults = ['error'], ...options} = {},
) {
    const context = await launch(width, profile, options);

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
    if (Object.keys(options).length > 0) {
        const app = await openApp(width, options);
        await app.register();
        return app;
    }
    const profile = mkdtempSync(join(inject('profiles'), 'copy-'));
    cpSync(join(inject('profiles'), 'registered'), profile, {recursive: true});
    const app = await openApp(width, {profile});
    await app.see('Hello, Marta');
    return app;
}
