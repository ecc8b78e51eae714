import {createContext, memo, type RefObject, useContext, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, type View} from 'react-native';
import {Button} from 'react-native-paper';
import {useStore} from 'zustand';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {t} from '../../locales';
import {useHasRail} from '../../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import {topWithin} from '../../hooks/useScrollArea';

interface Listed {
    title: string;
    view: View;
}

type SectionList = StoreApi<Listed[]>;
type Reveal = (views: View[], margin: number) => unknown;

/** A store, so that a section which arrives draws the line of links again and not the screen. */
export const newSectionList = (): SectionList => createStore<Listed[]>(() => []);

export const ListSectionContext = createContext<SectionList | null>(null);

/** The ref for a section's view, on a screen that links to its sections. */
export function useListedSection(title: string | undefined) {
    const view = useRef<View>(null);
    const list = useContext(ListSectionContext);
    useEffect(() => {
        if (!list || !title || !view.current) {
            return undefined;
        }
        const section = {title, view: view.current};
        list.setState(others => [...others, section], true);
        return () => list.setState(all => all.filter(other => other !== section), true);
    }, [title, list]);
    return view;
}

/** Sections load in any order, so they are put in the order in which they stand in `content`. */
function usePlaced(list: SectionList, content: RefObject<View | null>): Listed[] {
    const mounted = useStore(list);
    const [sections, setSections] = useState<Listed[]>([]);
    useEffect(() => {
        let isCurrent = mounted.length > 0;
        void Promise.all(mounted.map(async each => ({...each, top: await topWithin(content, each.view)}))).then(
            placed => isCurrent && setSections(placed.sort((a, b) => a.top - b.top)),
        );
        return () => void (isCurrent = false);
    }, [mounted, content]);
    return sections;
}

const SectionLink = memo(({title, view, reveal}: Listed & {reveal: Reveal}) => (
    <Button
        compact
        accessibilityLabel={t('common.jumpTo', {title})}
        contentStyle={styles.link}
        onPress={() => reveal([view], 12)}>
        {title}
    </Button>
));

interface Props {
    list: SectionList;
    content: RefObject<View | null>;
    reveal: Reveal;
}

/** A line under the top bar that jumps to each section of a long page. */
export function SectionLinks({list, content, reveal}: Props) {
    const {colors} = useAppTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={useHasRail()}
            style={[styles.line, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}]}
            contentContainerStyle={styles.links}>
            {usePlaced(list, content).map(({title, view}) => (
                <SectionLink key={title} title={title} view={view} reveal={reveal} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    line: {flexGrow: 0, flexShrink: 0, borderBottomWidth: 1},
    links: {flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: 8, gap: 4},
    link: {minHeight: TOUCH_TARGET},
});
