import {createContext, type RefObject, useCallback, useContext, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, type View} from 'react-native';
import {Button} from 'react-native-paper';
import {t} from '../locales';
import {useHasRail} from '../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../styles/theme';
import {topWithin} from './useScrollArea';

interface Listed {
    title: string;
    view: View;
}

/** Lists a section, and gives the way to take it off the list. */
export const ListSectionContext = createContext<((section: Listed) => () => void) | null>(null);

/** The ref for a section's view, on a screen that links to its sections. */
export function useListedSection(title: string | undefined) {
    const view = useRef<View>(null);
    const list = useContext(ListSectionContext);
    useEffect(() => (title && view.current ? list?.({title, view: view.current}) : undefined), [title, list]);
    return view;
}

/** Sections load in any order, so they are put in the order in which they stand in `content`. */
export function useSectionList(content: RefObject<View | null>) {
    const [mounted, setMounted] = useState<Listed[]>([]);
    const [sections, setSections] = useState<Listed[]>([]);
    const list = useCallback((section: Listed) => {
        setMounted(others => [...others, section]);
        return () => setMounted(all => all.filter(other => other !== section));
    }, []);

    useEffect(() => {
        let isCurrent = mounted.length > 0;
        void Promise.all(mounted.map(async each => ({...each, top: await topWithin(content, each.view)}))).then(
            placed => isCurrent && setSections(placed.sort((a, b) => a.top - b.top)),
        );
        return () => void (isCurrent = false);
    }, [mounted, content]);

    return {sections, list};
}

/** A line under the top bar that jumps to each section of a long page. */
export function SectionLinks({sections, onPress}: {sections: Listed[]; onPress(view: View): void}) {
    const {colors} = useAppTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={useHasRail()}
            style={[styles.line, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}
            contentContainerStyle={styles.links}>
            {sections.map(({title, view}, index) => (
                <Button
                    key={index}
                    compact
                    accessibilityLabel={t('common.jumpTo', {title})}
                    contentStyle={styles.link}
                    onPress={() => onPress(view)}>
                    {title}
                </Button>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    line: {flexGrow: 0, flexShrink: 0, borderBottomWidth: 1},
    links: {flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: 8, gap: 4},
    link: {minHeight: TOUCH_TARGET},
});
