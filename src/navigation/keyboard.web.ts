import {useEffect, useRef} from 'react';
import type {View} from 'react-native';

/** react-native-web leaves these keys to the browser, which acts on them only for its own elements. */
const PRESSED_BY: Record<string, string> = {
    ' ': 'div[role=checkbox], div[role=radio], div[role=switch]',
    Enter: 'div[role=link]',
};

export function pressWithKeys(): void {
    document.addEventListener(
        'keydown',
        event => {
            const {target, key} = event;
            if (target instanceof HTMLElement && PRESSED_BY[key] && target.matches(PRESSED_BY[key])) {
                event.preventDefault();
                event.stopPropagation();
                if (!event.repeat) {
                    target.click();
                }
            }
        },
        {capture: true},
    );
}

/** A screen that comes to the front takes the focus: where it was left, or else at the top of its content. */
export function useFocusOnArrival(isInFront: boolean) {
    const screen = useRef<View>(null);
    const lastFocused = useRef<HTMLElement>(null);

    useEffect(() => {
        const element = screen.current as unknown as HTMLElement;
        if (!isInFront) {
            return undefined;
        }
        const main = element.querySelector('main');
        main?.setAttribute('tabindex', '-1');
        (lastFocused.current?.isConnected ? lastFocused.current : main)?.focus({preventScroll: true});

        // Going back must not open a touch screen's keyboard.
        const remember = ({target}: FocusEvent) =>
            (lastFocused.current = target instanceof HTMLElement && !target.matches('input, textarea') ? target : null);
        element.addEventListener('focusin', remember);
        return () => element.removeEventListener('focusin', remember);
    }, [isInFront]);

    return screen;
}
