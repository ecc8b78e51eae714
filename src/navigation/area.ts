import type {ComponentType} from 'react';
import type {TextKey} from '../locales';
import {actsAs, type Role} from '../rules/roles';
import type {Session} from '../services/session';
import type {Params, RouteName, Routes, TabName} from './routes';

export type Loader<Props> = () => Promise<{default: ComponentType<Props>}>;

/** The places where one area's screen shows parts that other areas supply, and the props that each part gets. */
export interface Slots {
    home: object;
    settings: object;
    customer: {customerId: string};
    property: {customerId: string; propertyId: string};
    briefing: {customerId: string; visitId: string};
}

interface Listed {
    /** Lower comes first. */
    order: number;
    roles?: readonly Role[];
}

export interface Part<Props> extends Listed {
    load: Loader<Props>;
}

/** Parts from this order on are taken to start below the foot of a phone's screen. */
export const FIRST_OUT_OF_VIEW = 25;

export interface MenuEntry extends Listed {
    route: RouteName;
    title: TextKey;
    icon: string;
    /** `work` entries are the tiles of Home and More. */
    group: 'work' | 'catalogues' | 'organization' | 'device';
}

export interface Area {
    /** The tab that is marked when one of its screens is opened from a link. */
    tab: TabName;
    screens: {[Name in RouteName]?: Loader<Routes[Name]>};
    /** Its screens that open without signing in. */
    open?: RouteName[];
    /** Its screens that only some roles may use. The others are told so, and are not offered them in menus. */
    only?: {[Name in RouteName]?: readonly Role[]};
    menu?: MenuEntry[];
    parts?: {[Slot in keyof Slots]?: Part<Slots[Slot]>[]};
    /** Runs when someone signs in, and returns what to do when they leave. */
    onSession?(session: Session): Promise<(() => void) | void>;
}

export function defineArea(area: Area): Area {
    return area;
}

let areas: Area[] = [];

export function registerAreas(all: Area[]): void {
    areas = all;
}

export function allAreas(): Area[] {
    return areas;
}

export function areaOf(route: string): Area | undefined {
    return areas.find(area => Object.keys(area.screens).includes(route));
}

export function loaderOf(route: string): Loader<Params> | undefined {
    return areaOf(route)?.screens[route as RouteName] as Loader<Params> | undefined;
}

export function mayOpen(route: string, role: Role): boolean {
    const roles = areaOf(route)?.only?.[route as RouteName];
    return !roles || actsAs(role, roles);
}

function listedFor<Item extends Listed>(role: Role, items: Item[]): Item[] {
    return items.filter(item => !item.roles || actsAs(role, item.roles)).sort((a, b) => a.order - b.order);
}

export function menuFor(role: Role): MenuEntry[] {
    const entries = areas.flatMap(area => area.menu ?? []).filter(entry => mayOpen(entry.route, role));
    return listedFor(role, entries);
}

export function allParts<Slot extends keyof Slots>(slot: Slot): Part<Slots[Slot]>[] {
    return areas.flatMap(area => (area.parts?.[slot] ?? []) as Part<Slots[Slot]>[]);
}

export function partsFor<Slot extends keyof Slots>(slot: Slot, role: Role): Part<Slots[Slot]>[] {
    return listedFor(role, allParts(slot));
}
