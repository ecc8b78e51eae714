import {memo, type ReactElement, type ReactNode, useDeferredValue} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {Divider} from 'react-native-paper';
import {t} from '../../locales';
import {useAppTheme} from '../../styles/theme';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {NotLoaded} from '../page/Loaded';
import {Text} from '../text/Text';
import {type Pages, type Reading, refreshReads} from '../../hooks/useRead';

const BARS_HEIGHT = 120;

interface Props<Item> {
    /** From `usePages`, or from `useRead` for a list that is short by nature. */
    pages: Reading<Item[]> & Partial<Pages<Item>>;
    row(item: Item): ReactNode;
    empty: EmptyStateProps;
    /** With a search or filter on, an empty list says that nothing matches instead. */
    isFiltered?: boolean;
    /** A section header is drawn wherever this changes. */
    sectionOf?(item: Item): string;
    header?: ReactElement;
    /** The least that a row takes, so that no more than a screenful is drawn first. */
    rowHeight?: number;
}

export function ListHeading({children}: {children: string}) {
    const {colors} = useAppTheme();
    return (
        <Text
            variant="labelLarge"
            style={[styles.heading, {color: colors.onSurfaceVariant, backgroundColor: colors.background}]}>
            {children}
        </Text>
    );
}

interface CellProps<Item> extends Pick<Props<Item>, 'row' | 'sectionOf'> {
    item: Item;
    above?: Item;
}

const RowLine = memo(Divider);

/** Memoised, since the list draws every cell again for each batch that it adds. */
const Cell = memo(<Item,>({item, above, row, sectionOf}: CellProps<Item>) => {
    const section = sectionOf?.(item);
    const startsSection = !!section && (!above || sectionOf?.(above) !== section);
    return (
        <>
            {startsSection && <ListHeading>{section}</ListHeading>}
            {row(item)}
            <RowLine />
        </>
    );
}) as <Item>(props: CellProps<Item>) => ReactNode;

function Rows<Item extends {id: string}>(props: Props<Item>) {
    const {pages, row, empty, isFiltered, sectionOf, header, rowHeight = 60} = props;
    const items = pages.data ?? [];
    const noMatches = {icon: 'magnify', title: t('common.noMatches'), message: t('common.noMatchesHint')};
    const {height} = useWindowDimensions();

    return (
        <FlatList
            // Another search or filter starts at its top.
            key={pages.key}
            // Rows that cannot be pressed would otherwise leave a keyboard no way to scroll.
            tabIndex={0}
            data={items}
            keyExtractor={item => item.id}
            renderItem={({item, index}) => (
                <Cell item={item} above={items[index - 1]} row={row} sectionOf={sectionOf} />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
                pages.data ? (
                    <EmptyState {...(isFiltered ? noMatches : empty)} />
                ) : (
                    <NotLoaded data={undefined} error={pages.error} />
                )
            }
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={Math.ceil((height - BARS_HEIGHT) / rowHeight)}
            windowSize={5}
            onEndReached={pages.loadMore}
            onEndReachedThreshold={1.25}
            refreshing={false}
            onRefresh={refreshReads}
        />
    );
}

/** Rows that are about to be replaced are left as they are. */
const HeldRows = memo(Rows, (_, next) => !!next.pages.isOfOldFilter) as typeof Rows;

/** The key or chip that changes a list is drawn first, and its rows after. So a header must hold no text input. */
export function PagedList<Item extends {id: string}>(props: Props<Item>) {
    return useDeferredValue(<HeldRows {...props} />);
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    heading: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 6},
});
