import {useEffect, useMemo, useState} from 'react';
import {Appearance, Dimensions, type ImageSourcePropType} from 'react-native';
import {type Layout, Navigation, type Options} from 'react-native-navigation';
import {ScreenFrame} from '../components/frame/ScreenFrame';
import {t} from '../locales';
import {RAIL_FROM} from '../styles/layout';
import {darkTheme, lightTheme} from '../styles/theme';
import {allAreas} from './area';
import {tabBadges} from './badges';
import type {Place} from './context';
import {type Params, STARTING_SCREEN, type TabName, tabRootedAt, TABS, WELCOME_SCREEN} from './routes';

export type Root = 'starting' | 'welcome' | 'tabs';

interface Passed {
    params: Params;
    tab: TabName | null;
    isRoot: boolean;
}

const TABS_ID = 'tabs';
// Android's Back would otherwise leave the app from any tab. The library ignores this as a default option.
const TABS_OPTIONS: Options = {hardwareBackButton: {bottomTabsOnPress: 'first'}};
const LONGEST_MOVE_MS = 1000;
const TAB_ICONS: Record<TabName, ImageSourcePropType> = {
    Home: require('../../assets/tabs/home.png'),
    Visits: require('../../assets/tabs/visits.png'),
    Harvest: require('../../assets/tabs/harvest.png'),
    Projects: require('../../assets/tabs/projects.png'),
    More: require('../../assets/tabs/more.png'),
};

const stackId = (tab: TabName | null) => `stack-${tab ?? 'welcome'}`;
const screen = (name: string, passProps: Passed): Layout => ({component: {name, passProps}});

const badgeOf = (tab: TabName) => String(tabBadges.getState()[tab] || '');

/** A save can end after the user has gone back by herself. */
const alreadyLeft = () => {};

const underWay = new Set<string>();

/** A screen still takes taps while it slides away, and a second would push or pop again. */
async function once(key: string, move: () => Promise<unknown>): Promise<void> {
    if (!underWay.has(key)) {
        underWay.add(key);
        // A move that is interrupted may never answer.
        const timer = setTimeout(() => underWay.delete(key), LONGEST_MOVE_MS);
        await move();
        clearTimeout(timer);
        underWay.delete(key);
    }
}

function appearance(): Options {
    const isDark = Appearance.getColorScheme() === 'dark';
    const {colors} = isDark ? darkTheme : lightTheme;
    return {
        // Each screen draws its own top bar, the same as on notebooks.
        topBar: {visible: false},
        statusBar: {style: isDark ? 'light' : 'dark', backgroundColor: colors.surface},
        layout: {backgroundColor: colors.background, componentBackgroundColor: colors.background},
        bottomTabs: {
            visible: Dimensions.get('window').width < RAIL_FROM,
            backgroundColor: colors.surface,
            titleDisplayMode: 'alwaysShow',
            tabsAttachMode: 'onSwitchToTab',
        },
        bottomTab: {
            iconColor: colors.onSurfaceVariant,
            textColor: colors.onSurfaceVariant,
            selectedIconColor: colors.primary,
            selectedTextColor: colors.primary,
        },
    };
}

/** On Android a screen also disappears behind the camera or a permission prompt, and its sheets must then stay open. */
function useIsShown(componentId: string): boolean {
    const [isVisible, setIsVisible] = useState(true);
    const [frontId, setFrontId] = useState(componentId);
    useEffect(() => {
        const listener = {
            componentDidAppear: () => setIsVisible(true),
            componentDidDisappear: () => setIsVisible(false),
        };
        const subscriptions = [
            Navigation.events().registerComponentListener(listener, componentId),
            Navigation.events().registerComponentDidAppearListener(appeared => setFrontId(appeared.componentId)),
        ];
        const restyle = () => Navigation.mergeOptions(componentId, appearance());
        const changes = [Appearance.addChangeListener(restyle), Dimensions.addEventListener('change', restyle)];
        return () => [...subscriptions, ...changes].forEach(each => each.remove());
    }, [componentId]);
    return isVisible || frontId === componentId;
}

function NativeScreen({route, componentId, tab, isRoot, ...passed}: Passed & {route: string; componentId: string}) {
    const [params, setParams] = useState(passed.params);
    const isFocused = useIsShown(componentId);

    const place = useMemo((): Place => {
        const push = (name: string, next: Params = {}) =>
            once(`${componentId} ${name}`, () =>
                Navigation.push(stackId(tab), screen(name, {params: next, tab, isRoot: false})),
            );
        const go: Place['go'] = (name, next) => {
            const target = !next && tabRootedAt(name);
            if (target) {
                Navigation.mergeOptions(TABS_ID, {bottomTabs: {currentTabIndex: TABS.indexOf(target)}});
                void Navigation.popToRoot(stackId(target.name)).catch(() => {});
            } else {
                void push(name, next);
            }
        };
        const pop = (options?: Options) =>
            once(componentId, async () => !isRoot && Navigation.pop(componentId, options));
        return {
            route,
            params,
            tab,
            canGoBack: !isRoot,
            go,
            replace: (name, next) =>
                void pop({animations: {pop: {enabled: false}}}).then(() => go(name, next), alreadyLeft),
            back: () => void pop().catch(alreadyLeft),
            setParams: changes => setParams(current => ({...current, ...changes})),
        };
    }, [route, params, tab, isRoot, componentId]);

    return <ScreenFrame place={place} isFocused={isFocused} />;
}

export function startNavigation(onLaunch: () => void): void {
    for (const route of allAreas().flatMap(area => Object.keys(area.screens))) {
        Navigation.registerComponent(route, () => (props: Passed & {componentId: string}) => (
            <NativeScreen {...props} route={route} />
        ));
    }
    const restyle = () => Navigation.setDefaultOptions(appearance());
    Appearance.addChangeListener(restyle);
    Dimensions.addEventListener('change', restyle);
    tabBadges.subscribe((badges, previous) =>
        TABS.filter(({name}) => badges[name] !== previous[name]).forEach(({name}) =>
            Navigation.mergeOptions(stackId(name), {bottomTab: {badge: badgeOf(name)}}),
        ),
    );
    // Android calls this again whenever it makes the activity anew.
    Navigation.events().registerAppLaunchedListener(() => {
        restyle();
        onLaunch();
    });
}

/** Starts again from a root. Every screen is made anew, which is also how a new language reaches them. */
export function showRoot(root: Root): void {
    const stack = (name: string, tab: TabName | null, options?: Options): Layout => ({
        stack: {id: stackId(tab), children: [screen(name, {params: {}, tab, isRoot: true})], options},
    });
    const tabs = TABS.map(({name, root: first}) =>
        stack(first, name, {
            bottomTab: {
                text: t(`common.tabs.${name}`),
                icon: TAB_ICONS[name],
                badge: badgeOf(name),
                testID: `tab-${name}`,
            },
        }),
    );
    void Navigation.setRoot({
        root:
            root === 'tabs'
                ? {bottomTabs: {id: TABS_ID, children: tabs, options: TABS_OPTIONS}}
                : stack(root === 'welcome' ? WELCOME_SCREEN : STARTING_SCREEN, null),
    });
}
