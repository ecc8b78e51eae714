import type {GestureResponderEvent} from 'react-native';

export const ECHO = {withinMs: 600, withinDp: 16};

let last: {button: object; at: number; x: number; y: number} | undefined;

/** A button's press may put something else under the finger: a sheet's Cancel, a row, or the tab beneath a sheet. */
export function noteTap(button: object, event?: GestureResponderEvent): void {
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    // A key has no place.
    last = event && x && y ? {button, at: event.timeStamp, x, y} : undefined;
}

/** Whether this is the second half of a double tap that began on another button. A busy screen does not stretch their times. */
export function isEcho(event?: GestureResponderEvent, button?: object): boolean {
    const {pageX = NaN, pageY = NaN} = event?.nativeEvent ?? {};
    return (
        !!last &&
        last.button !== button &&
        Number(event?.timeStamp) - last.at < ECHO.withinMs &&
        Math.hypot(pageX - last.x, pageY - last.y) <= ECHO.withinDp
    );
}
