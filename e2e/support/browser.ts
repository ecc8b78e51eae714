import {chromium} from 'playwright-core';
import {findChromium, QUIET_FLAGS} from '../../scripts/chromium.mjs';
import {watchActivity} from './settle';

export const VIEWPORTS = {
    phone: {width: 390, height: 844},
    tablet: {width: 820, height: 1100},
    notebook: {width: 1366, height: 820},
};

export const CASCAVEL = {latitude: -24.9573, longitude: -53.459, accuracy: 8};

/** A story ends before V8's optimising compilers have earned back their time, on all but its hottest loops. */
const FEW_OPTIMISERS = '--js-flags=--no-maglev --liftoff-only --invocation-count-for-turbofan=20000';

/** Runs in the page. Dates single clicks a second apart, as a person's are, so that only a double click is a double tap. */
function spaceClicks() {
    let time = 1000;
    const date = event => Object.defineProperty(event, 'timeStamp', {value: (time += event.detail > 1 ? 100 : 1000)});
    addEventListener('click', date, true);
}

/** Without a profile Playwright makes a temporary one. A private window's storage is several times slower. */
export async function launch(width, profile, options = {}) {
    const context = await chromium.launchPersistentContext(profile, {
        executablePath: findChromium(),
        args: [...QUIET_FLAGS, FEW_OPTIMISERS],
        viewport: VIEWPORTS[width],
        locale: 'en-GB',
        timezoneId: 'America/Sao_Paulo',
        geolocation: CASCAVEL,
        permissions: ['geolocation'],
        serviceWorkers: 'block',
        ...options,
    });
    context.setDefaultTimeout(Number(process.env.STEP_TIMEOUT ?? 30_000));
    await context.addInitScript(watchActivity);
    await context.addInitScript(spaceClicks);
    return context;
}
