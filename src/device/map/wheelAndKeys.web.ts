import {type RefObject, useEffect} from 'react';
import type {View} from 'react-native';
import type {Steering} from './wheelAndKeys';

const STEP = 80;
const ARROWS: Record<string, [number, number]> = {
    ArrowLeft: [STEP, 0],
    ArrowRight: [-STEP, 0],
    ArrowUp: [0, STEP],
    ArrowDown: [0, -STEP],
};
const ZOOMS: Record<string, number> = {'+': 2, '=': 2, '-': 0.5};

export function useWheelAndKeys(surface: RefObject<View | null>, steering: Steering, embedded: boolean): void {
    useEffect(() => {
        const element = surface.current as unknown as HTMLElement;
        const listening = new AbortController();
        const options = {signal: listening.signal, passive: false};
        Object.assign(element.style, {touchAction: embedded ? 'pan-y' : 'none', userSelect: 'none', cursor: 'grab'});

        const onWheel = (event: WheelEvent) => {
            // A pinch on a trackpad arrives as a wheel with Ctrl held.
            if (!embedded || event.ctrlKey) {
                event.preventDefault();
                const {left, top} = element.getBoundingClientRect();
                const doublings = Math.max(-0.5, Math.min(0.5, -event.deltaY / 150));
                steering.zoom(2 ** doublings, {x: event.clientX - left, y: event.clientY - top});
            }
        };
        const onKey = (event: KeyboardEvent) => {
            if (event.key in ARROWS) {
                event.preventDefault();
                const [x, y] = ARROWS[event.key];
                steering.pan({x, y});
            } else if (event.key in ZOOMS && !event.ctrlKey && !event.metaKey) {
                steering.zoom(ZOOMS[event.key]);
            }
        };
        element.addEventListener('wheel', onWheel, options);
        element.addEventListener('keydown', onKey, options);
        return () => listening.abort();
    }, [surface, steering, embedded]);
}
