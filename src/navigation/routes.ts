/** Each area adds its screens and their params here, by augmenting this interface in its `area.ts`. */
export interface Routes {}

export type RouteName = keyof Routes;
export type NoParams = Record<string, never>;
/** Params are text, so that every screen has a link on notebooks. */
export type Params = Record<string, string | undefined>;
export type RouteArgs<Name extends RouteName> = {} extends Routes[Name]
    ? [params?: Routes[Name]]
    : [params: Routes[Name]];

export const TABS = [
    {name: 'Home', root: 'Home/Hub', icon: 'home-variant'},
    {name: 'Visits', root: 'Visits/Agenda', icon: 'calendar-check'},
    {name: 'Harvest', root: 'Harvest/List', icon: 'sprout'},
    {name: 'Projects', root: 'Projects/List', icon: 'clipboard-text'},
    {name: 'More', root: 'More/Menu', icon: 'dots-horizontal-circle'},
] as const;
export type Tab = (typeof TABS)[number];
export type TabName = Tab['name'];

export const STARTING_SCREEN = 'Accounts/Starting';
export const WELCOME_SCREEN = 'Accounts/Welcome';

export function tabRootedAt(route: string): Tab | undefined {
    return TABS.find(tab => tab.root === route);
}
