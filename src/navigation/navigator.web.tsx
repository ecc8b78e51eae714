import {memo, useMemo} from 'react';
import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {ScreenFrame} from '../components/frame/ScreenFrame';
import {currentLanguage} from '../locales/language';
import {layout} from '../styles/layout';
import {areaOf} from './area';
import type {Place} from './context';
import * as history from './history.web';
import {pressWithKeys, useFocusOnArrival} from './keyboard.web';
import type {Root} from './navigator';
import {type RouteName, STARTING_SCREEN, tabRootedAt, TABS, WELCOME_SCREEN} from './routes';

const MAX_KEPT_SCREENS = 6;

const rootState = createStore<{root: Root; generation: number}>(() => ({root: 'starting', generation: 0}));

const isOpen = (route: string) => !!areaOf(route)?.open?.includes(route as RouteName);

const WebScreen = memo(({entry, root, isFocused}: {entry: history.Entry; root: Root; isFocused: boolean}) => {
    const place = useMemo((): Place => {
        const isAllowed = root === 'tabs' || (root === 'welcome' && isOpen(entry.route));
        const route = isAllowed ? entry.route : root === 'welcome' ? WELCOME_SCREEN : STARTING_SCREEN;
        return {
            route,
            params: isAllowed ? entry.params : {},
            tab: root === 'tabs' ? entry.tab : null,
            canGoBack: isAllowed && !tabRootedAt(route) && route !== WELCOME_SCREEN,
            go: history.go,
            replace: history.whileAt(entry, history.replace),
            back: history.whileAt(entry, history.back),
            setParams: history.whileAt(entry, history.setParams),
        };
    }, [entry, root]);

    const screen = useFocusOnArrival(isFocused);

    return (
        <View ref={screen} style={isFocused ? layout.fill : styles.behind} aria-hidden={!isFocused}>
            <ScreenFrame place={place} isFocused={isFocused} hasTabBar />
        </View>
    );
});

/** The screens behind the current one stay mounted, as in a phone's stack, so Back finds them as they were left. */
function Stack() {
    const {root, generation} = useStore(rootState);
    const {entries, depth} = useStore(history.historyState);
    const behind = entries.slice(Math.max(0, depth + 1 - MAX_KEPT_SCREENS), depth + 1).filter(entry => !!entry);
    const tabRoot = behind.findLastIndex(entry => tabRootedAt(entry.route));
    const kept = root === 'tabs' ? behind.slice(Math.max(0, tabRoot)) : behind.slice(-1);

    return kept.map(entry => (
        <WebScreen key={`${generation}-${entry.key}`} entry={entry} root={root} isFocused={entry === entries[depth]} />
    ));
}

export function startNavigation(onLaunch: () => void): void {
    history.startHistory();
    pressWithKeys();
    // Without this one, Paper gives each screen its own, which forces a layout as the screen opens.
    createRoot(document.getElementById('root') as HTMLElement).render(
        <SafeAreaProvider>
            <Stack />
        </SafeAreaProvider>,
    );
    onLaunch();
}

export function showRoot(root: Root): void {
    const previous = rootState.getState();
    const {route} = history.currentEntry();
    if (root === 'tabs' && (previous.root === 'welcome' || route === WELCOME_SCREEN)) {
        history.restartAt(TABS[0].root);
    } else if (root === 'welcome' && previous.root === 'tabs') {
        history.restartAt(WELCOME_SCREEN);
    }
    document.documentElement.lang = currentLanguage();
    rootState.setState({root, generation: previous.generation + 1});
}

// `display: none` would lose each list's scroll position.
const styles = StyleSheet.create({
    behind: {position: 'absolute', width: '100%', height: '100%', visibility: 'hidden', zIndex: -1} as object,
});
