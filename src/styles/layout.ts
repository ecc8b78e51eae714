import {Platform, StyleSheet, useWindowDimensions, type ViewStyle} from 'react-native';

export const RAIL_FROM = 768;
const TWO_PANES_FROM = 960;

export function useHasRail(): boolean {
    return useWindowDimensions().width >= RAIL_FROM;
}

/** Whether there is room for two panes, such as a list beside its detail. */
export function useIsWide(): boolean {
    return useWindowDimensions().width >= TWO_PANES_FROM;
}

/** Keeps a browser from scrolling or selecting under a finger that draws or drags. */
export const holdsTouch = Platform.select({web: {touchAction: 'none', userSelect: 'none'}}) as ViewStyle | undefined;

export const layout = StyleSheet.create({
    fill: {flex: 1, minWidth: 0},
    panes: {flex: 1, flexDirection: 'row'},
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
    stack: {gap: 12},
    padded: {padding: 16, gap: 12},
    centred: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 12},
    centredText: {textAlign: 'center'},
    strong: {fontWeight: '700'},
    pressed: {opacity: 0.6},
});
