import {createContext, type RefObject, useCallback, useRef} from 'react';
import type {ScrollView, View} from 'react-native';

/** Scrolls the screen or sheet around the caller to the topmost of these views. */
export const RevealContext = createContext<(views: View[], margin?: number) => void>(() => {});

/** Room for the label and box above a field's error. */
const MARGIN = 160;

export function topWithin(content: RefObject<View | null>, view: View): Promise<number> {
    return new Promise(found => content.current && view.measureLayout(content.current, (_, y) => found(y)));
}

export function useScrollArea<Scroller extends Pick<ScrollView, 'scrollTo'> = ScrollView>() {
    const scroller = useRef<Scroller>(null);
    const content = useRef<View>(null);
    const reveal = useCallback(async (views: View[], margin = MARGIN) => {
        if (views.length > 0) {
            const top = Math.min(...(await Promise.all(views.map(view => topWithin(content, view)))));
            scroller.current?.scrollTo({y: Math.max(0, top - margin)});
        }
    }, []);
    return {scroller, content, reveal};
}
