import {createContext, useContext} from 'react';
import type {Params, RouteArgs, RouteName, TabName} from './routes';

/** What each platform's navigator gives a screen. */
export interface Place {
    route: string;
    params: Params;
    /** Null before sign-in. */
    tab: TabName | null;
    canGoBack: boolean;
    go(route: string, params?: Params): void;
    replace(route: string, params?: Params): void;
    back(): void;
    setParams(changes: Params): void;
}

export interface Navigator {
    go<Name extends RouteName>(route: Name, ...params: RouteArgs<Name>): void;
    /** Takes this screen's place, as a saved form gives way to its record. */
    replace<Name extends RouteName>(route: Name, ...params: RouteArgs<Name>): void;
    back(): void;
    /** Keeps a view's state, such as the chosen day, in its link. */
    setParams(changes: Params): void;
}

export interface ShownPlace extends Place {
    /** To ask at the time. A part that must be drawn again when this changes takes `FocusContext`. */
    isInFront(): boolean;
}

export const PlaceContext = createContext<ShownPlace | null>(null);

/** Apart from the place, so that a screen is not drawn again just for going behind another. */
export const FocusContext = createContext(true);

export function usePlace(): ShownPlace {
    const place = useContext(PlaceContext);
    if (!place) {
        throw new Error('A screen was rendered outside the navigator');
    }
    return place;
}

export function useNavigator(): Navigator {
    return usePlace() as Navigator;
}
