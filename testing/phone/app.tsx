import {act, configure, fireEvent, render, screen, waitFor, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {LayoutStore} from '../../node_modules/react-native-navigation/lib/module/Mock/Stores/LayoutStore';
import {queryClient} from '../../src/hooks/useRead';
import {endSession} from '../../src/services/session';

afterEach(endSession);
configure({asyncUtilTimeout: Number(process.env.STEP_TIMEOUT ?? 60_000)});
// Unused answers would be dropped by timers that keep Jest from ending.
queryClient.setDefaultOptions({queries: {...queryClient.getDefaultOptions().queries, gcTime: Infinity}});

const front = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
const pause = (ms = 0) => new Promise(resume => setTimeout(resume, ms));

function control(name) {
    const found = ['button', 'radio', 'checkbox'].flatMap(role => front().queryAllByRole(role, {name}));
    if (found.length === 0) {
        throw new Error(`No control named ${name} among: ${app.texts().join(' | ')}`);
    }
    // A sheet comes after the screen under it.
    return found[found.length - 1];
}

/** The phone app on its navigation library's own mock, used by the words on screen. */
export const app = {
    front,
    texts: () =>
        front()
            .queryAllByText(/./)
            .map(({children}) => children.filter(child => typeof child === 'string').join('')),
    see: text => waitFor(() => front().getAllByText(text, {exact: false})),
    /** Waits until no read is under way. */
    async settle() {
        do {
            await act(() => pause(30));
        } while (queryClient.isFetching() > 0);
    },
    async tap(name) {
        const target = await waitFor(() => control(name));
        await act(async () => void fireEvent.press(target));
        await app.settle();
    },
    async fill(values) {
        for (const [label, text] of Object.entries(values)) {
            const input = await waitFor(() => front().getByLabelText(label));
            await act(async () => void fireEvent.changeText(input, text));
        }
    },
    /** Opens a select and takes an option. */
    async choose(label, option) {
        await app.tap(new RegExp(`^${label}(: |$)`));
        await app.tap(new RegExp(option));
    },
    async tab(name) {
        await act(async () => void fireEvent.press(front().getByTestId(`tab-${name}`)));
        await app.settle();
    },
    /** As Android reports a spell in another app, such as the camera. */
    async leaveAndReturn(whileAway) {
        const shown = LayoutStore.getVisibleLayout();
        await act(async () => shown.componentDidDisappear());
        whileAway();
        await act(async () => shown.componentDidAppear());
    },
    /** Pushes a screen on Home's stack, and returns the way back. */
    async open(name, params = {}) {
        await act(() => Navigation.push('stack-Home', {component: {name, passProps: {params, tab: 'Home'}}}));
        await app.settle();
        return () => act(async () => void Navigation.popToRoot('stack-Home'));
    },
};

/** Starts the app from its real entry, on a phone-sized window. */
export async function launch() {
    Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
    // The app goes on with timers and reads between a test's steps, as it would on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    mockNativeComponents();
    render(<ApplicationMock entryPoint={() => require('../../index')} />);
    await app.see('Open the demo');
}
