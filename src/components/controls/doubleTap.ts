import type {GestureResponderEvent} from 'react-native';

export const ECHO = {withinMs: 600, withinDp: 16};

let last = {at: NaN, x: NaN, y: NaN};

/**
 * False for the second half of a double tap, wherever it lands: the first may have put a question's answer, a row or
 * a tab under the finger. A busy screen does not stretch their times, and a key has no place.
 */
export function isNewTap(event?: GestureResponderEvent): boolean {
    const {pageX, pageY} = event?.nativeEvent ?? {};
    const tap = {at: Number(event?.timeStamp), x: pageX || NaN, y: pageY || NaN};
    const isEcho =
        Math.abs(tap.at - last.at) < ECHO.withinMs && Math.hypot(tap.x - last.x, tap.y - last.y) <= ECHO.withinDp;
    last = isEcho ? last : tap;
    return !isEcho;
}

export const onNewTap = (handle: () => unknown) => (event: GestureResponderEvent) => isNewTap(event) && handle();
