import {act, waitFor} from '@testing-library/react-native';
import {demoScreens, WITHOUT_RECORD} from '../../testing/demoScreens';
import {app, launch} from '../../testing/phone/app';
import {isThorough} from '../../testing/thorough';
import {allAreas} from '../navigation/area';
import {t} from '../locales';
import {viewDemoAs} from '../services/accounts/demo';

/** A form loads its values by itself, which `settle` does not see. */
function hasLoaded() {
    return waitFor(() => {
        expect(app.front().queryAllByRole('heading').length).toBeGreaterThan(0);
        expect(app.front().queryAllByLabelText(t('common.loading')).length).toBe(0);
    }).then(
        () => true,
        () => false,
    );
}

const tour = isThorough ? test : test.skip;

tour('every screen shows the demo without an error', async () => {
    const faults = [];
    let current = 'start';
    jest.spyOn(console, 'error').mockImplementation((...parts) =>
        faults.push(`${current}: ${parts.join(' ').slice(0, 400)}`),
    );
    await launch();
    await app.tap('Open the demo');
    await app.see('Hello, ');
    await act(() => viewDemoAs('admin'));
    await app.settle();

    const screens = await demoScreens(allAreas());
    for (const {name, route, params} of screens) {
        current = name;
        const goBack = await app.open(route, params);
        const failures = [
            t('common.screenFailed'),
            t('errors.failed', {detail: ''}),
            ...(WITHOUT_RECORD[current] ? [] : [t('errors.notFound')]),
        ];
        const isShown = await hasLoaded();
        await app.settle();
        const texts = app.texts();
        if (texts.some(text => failures.some(failure => text.startsWith(failure)))) {
            faults.push(`${current}: ${texts.join(' | ').slice(0, 400)}`);
        } else if (!isShown) {
            faults.push(`${current}: nothing was shown`);
        }
        await goBack();
    }
    expect(screens.map(({route}) => route)).toContain('Home/Hub');
    expect(faults).toEqual([]);
});
