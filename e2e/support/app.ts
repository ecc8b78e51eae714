import {cpSync, mkdtempSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, inject, onTestFinished, test} from 'vitest';
import {firstUnlessThorough, isThorough} from '../../testing/thorough';
import {driverFor} from './driver';
import {launch} from './browser';

export {CASCAVEL, VIEWPORTS} from './browser';

const BOTH_WIDTHS = ['phone', 'notebook'];
export const WIDTHS = process.env.SCREENSHOTS ? BOTH_WIDTHS : firstUnlessThorough(BOTH_WIDTHS);

/** For a long story whose parts other tests cover in every run, such as a module's walk through the demo. */
export const longStory = test.runIf(isThorough || process.env.SCREENSHOTS);

/**
 * Opens the app in a real browser, at Welcome. When the test ends it must have logged no error and sent no request
 * beyond its own origin. `profile` is a folder that outlives the browser, and `now` sets its clock. Other options go to
 * Playwright's context.
 */
export async function openApp(
    width = 'phone',
    {url = inject('appUrl'), profile = '', now = null, allowErrors = null, consoleFaults = ['error'], ...options} = {},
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
    await (now && context.clock.setSystemTime(now));
    await page.goto(url);
    return app;
}

export async function openDemo(width = 'phone', options = {}) {
    const app = await openApp(width, options);
    await app.tap(/^(Open the demo|Abrir a demonstração)$/);
    await app.see('Demo', {exact: true});
    return app;
}

const newProfile = () => mkdtempSync(join(inject('profiles'), 'story-'));

function openCopy(original, width, options) {
    const profile = newProfile();
    onTestFinished(() => rm(profile, {recursive: true}));
    cpSync(original, profile, {recursive: true});
    return openApp(width, {...options, profile});
}

/** A new, empty organisation, with its administrator signed in. */
export async function openOrganization(width = 'phone', options = {}) {
    if (options.url || options.profile) {
        const app = await openApp(width, options);
        await app.register();
        return app;
    }
    const app = await openCopy(join(inject('profiles'), 'registered'), width, options);
    await app.see('Hello, Marta');
    return app;
}

/**
 * For stories that begin alike. `setUp` runs once, on a new organisation. The function that this gives opens a copy of
 * what it left, on the same screen.
 */
export function startingFrom(setUp, options = {}) {
    let start;
    async function prepare(width) {
        const profile = newProfile();
        const app = await openOrganization(width, {...options, profile});
        await setUp(app);
        await app.settle();
        const url = app.page.url();
        await app.context.close();
        return {profile, url};
    }
    return async (width = 'phone') => {
        start ??= await prepare(width);
        const app = await openCopy(start.profile, width, {...options, url: start.url});
        await app.page.getByRole('heading', {level: 1}).first().waitFor();
        return app;
    };
}
