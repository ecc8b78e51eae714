import {expect, test} from 'vitest';
import {WITHOUT_RECORD} from '../testing/demoScreens';
import {firstUnlessThorough} from '../testing/thorough';
import {t} from '../src/locales';
import {languageState} from '../src/locales/language';
import {mayOpen, registerAreas} from '../src/navigation/area';
import * as areas from '../src/screens/areas';
import {faultsOf, strain} from './support/pageChecks';
import {openSampleDay, settle} from './support/sampleDay';

registerAreas(Object.values(areas));
const BEFORE_SIGN_IN = Object.values(areas).flatMap(area => area.open ?? []);

/** Between them they cover each width, theme, language and role. */
const PASSES = [
    {width: 'phone', role: 'agent', locale: 'pt-BR', colorScheme: 'light', viewport: {width: 360, height: 720}},
    {width: 'phone', role: 'admin', locale: 'pt-BR', colorScheme: 'dark', isStrained: true},
    {width: 'tablet', role: 'analyst', locale: 'en-GB', colorScheme: 'dark'},
    {width: 'notebook', role: 'supervisor', locale: 'en-GB', colorScheme: 'light'},
];

async function failuresShown(page, route) {
    const text = await page.getByRole('main').innerText();
    return [t('common.screenFailed'), t('errors.failed', {detail: ''}), !WITHOUT_RECORD[route] && t('errors.notFound')]
        .filter(failure => failure && text.includes(failure.trim()))
        .map(failure => `says "${failure}"`);
}

/** Leaves no screen behind for axe to walk through. */
function showInstead(page, route, params) {
    return page.evaluate(hash => {
        history.replaceState(history.state, '', hash);
        dispatchEvent(new PopStateEvent('popstate'));
    }, `#/${route}?${new URLSearchParams(params)}`);
}

/** Shows the whole of a long screen in one picture. */
async function shootWhole(app, name) {
    const viewport = app.page.viewportSize();
    const hidden = await app.page
        .getByRole('main')
        .evaluate(main =>
            Math.max(...[...main.querySelectorAll('div')].map(box => box.scrollHeight - box.clientHeight)),
        );
    await app.page.setViewportSize({...viewport, height: Math.min(viewport.height + hidden, 2400)});
    await app.shot(name);
    await app.page.setViewportSize(viewport);
}

test.each(process.env.SCREENS ? PASSES : firstUnlessThorough(PASSES))(
    'every screen is accessible, translated and within the page: $width $role $locale $colorScheme',
    {timeout: 900_000},
    async ({width, role, isStrained, ...options}) => {
        const {app, enterDemo, screens, names} = await openSampleDay(width, role, options);
        languageState.setState({language: options.locale === 'pt-BR' ? 'pt-BR' : 'en'});
        const faults = [];

        async function tour(stops) {
            for (const {name, route, params} of stops.filter(stop => stop.name.match(process.env.SCREENS ?? ''))) {
                await showInstead(app.page, route, params);
                await settle(app);
                await (isStrained && strain(app.page, names));
                const found = [...(await failuresShown(app.page, route)), ...(await faultsOf(app.page))];
                faults.push(...found.map(fault => `${name} ${fault}`));
                await (process.env.SCREENSHOTS && shootWhole(app, `tour-${role}/${name.replace(/\W/g, '-')}`));
            }
        }

        await tour(screens.filter(({route}) => BEFORE_SIGN_IN.includes(route)));
        await enterDemo();
        const inside = screens.filter(({route}) => !BEFORE_SIGN_IN.includes(route));
        // Every screen that the role may not use says the same, so one of them is enough.
        const refused = inside.find(({route}) => !mayOpen(route, role));
        await tour(inside.filter(screen => screen === refused || mayOpen(screen.route, role)));
        expect(screens.length).toBeGreaterThan(90);
        expect(faults.join('\n')).toBe('');
    },
);
