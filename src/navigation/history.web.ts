import {createStore} from 'zustand/vanilla';
import {areaOf} from './area';
import {type Params, type TabName, tabRootedAt, TABS} from './routes';

export interface Entry {
    key: number;
    route: string;
    params: Params;
    tab: TabName;
}

/** The browser's history as far as this page has seen it. After a reload the earlier entries are holes. */
export const historyState = createStore<{entries: (Entry | undefined)[]; depth: number}>(() => ({
    entries: [],
    depth: 0,
}));

let lastKey = 0;

function linkTo({route, params}: Pick<Entry, 'route' | 'params'>): string {
    const given = Object.entries(params).filter((pair): pair is [string, string] => pair[1] !== undefined);
    return `#/${route}${given.length > 0 ? `?${new URLSearchParams(given)}` : ''}`;
}

function entryFor(route: string, params: Params, tab?: TabName): Entry {
    const area = areaOf(route);
    return area
        ? {key: ++lastKey, route, params, tab: tabRootedAt(route)?.name ?? tab ?? area.tab}
        : {key: ++lastKey, route: TABS[0].root, params: {}, tab: TABS[0].name};
}

export function currentEntry(): Entry {
    const {entries, depth} = historyState.getState();
    return entries[depth] as Entry;
}

function show(entry: Entry, depth: number, method: 'pushState' | 'replaceState'): void {
    window.history[method]({depth}, '', linkTo(entry));
    const entries = historyState.getState().entries.slice(0, depth);
    entries[depth] = entry;
    historyState.setState({entries, depth});
}

export function go(route: string, params: Params = {}): void {
    const current = currentEntry();
    // A double click opens the screen once.
    if (linkTo(current) !== linkTo({route, params})) {
        show(entryFor(route, params, current.tab), historyState.getState().depth + 1, 'pushState');
    }
}

export function replace(route: string, params: Params = {}): void {
    show(entryFor(route, params, currentEntry().tab), historyState.getState().depth, 'replaceState');
}

export function back(): void {
    if (historyState.getState().depth > 0) {
        window.history.back();
    } else {
        replace(TABS.find(tab => tab.name === currentEntry().tab)?.root ?? TABS[0].root);
    }
}

export function setParams(changes: Params): void {
    const entry = currentEntry();
    show({...entry, params: {...entry.params, ...changes}}, historyState.getState().depth, 'replaceState');
}

/** Work can end after the user has left its screen, and must not then move the one that she is on. */
export function whileAt<Args extends unknown[]>({key}: Entry, move: (...args: Args) => void) {
    return (...args: Args) => void (currentEntry().key === key && move(...args));
}

/** Forgets the screens behind this one, as when another user signs in. */
export function restartAt(route: string): void {
    historyState.setState({entries: []});
    show(entryFor(route, {}), 0, 'replaceState');
}

function followAddress(): void {
    const {entries, depth: previous} = historyState.getState();
    // A link that was typed or pasted has no state yet.
    const depth: number = window.history.state?.depth ?? (entries.length > 0 ? previous + 1 : 0);
    const known = entries[depth];
    if (known && window.history.state && linkTo(known) === window.location.hash) {
        historyState.setState({depth});
        return;
    }
    const [route, query] = window.location.hash.slice(2).split('?');
    show(entryFor(route, Object.fromEntries(new URLSearchParams(query))), depth, 'replaceState');
}

export function startHistory(): void {
    window.addEventListener('popstate', followAddress);
    followAddress();
}
