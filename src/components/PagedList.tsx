import {type ReactElement, type ReactNode, useDeferredValue} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider, Text} from 'react-native-paper';
import {t} from '../locales';
import {useAppTheme} from '../styles/theme';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {NotLoaded} from './Loaded';
import {type Reading, refreshReads} from './useRead';

interface Props<Item> {
    /** From `usePages`, or from `useRead` for a list that is short by nature. */
    pages: Reading<Item[]> & {loadMore?(): void};
    row(item: Item): ReactNode;
    empty: EmptyStateProps;
    /** With a search or filter on, an empty list says that nothing matches instead. */
    isFiltered?: boolean;
    /** A section header is drawn wherever this changes. */
    sectionOf?(item: Item): string;
    header?: ReactElement;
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

export function PagedList<Item extends {id: string}>({pages, row, empty, isFiltered, sectionOf, header}: Props<Item>) {
    const items = pages.data ?? [];
    const noMatches = {icon: 'magnify', title: t('common.noMatches'), message: t('common.noMatchesHint')};

    // The key or chip that changes a list is drawn first, and its rows after. So a header must hold no text input.
    return useDeferredValue(
        <FlatList
            // Rows that cannot be pressed would otherwise leave a keyboard no way to scroll.
            tabIndex={0}
            data={items}
            keyExtractor={item => item.id}
            renderItem={({item, index}) => {
                const section = sectionOf?.(item);
                const startsSection = !!section && (index === 0 || sectionOf?.(items[index - 1]) !== section);
                return (
                    <View>
                        {startsSection && <ListHeading>{section}</ListHeading>}
                        {row(item)}
                        <Divider />
                    </View>
                );
            }}
            ListHeaderComponent={header}
            ListEmptyComponent={
                pages.data ? <EmptyState {...(isFiltered ? noMatches : empty)} /> : <NotLoaded {...pages} />
            }
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={14}
            windowSize={7}
            onEndReached={pages.loadMore}
            onEndReachedThreshold={0.75}
            refreshing={false}
            onRefresh={refreshReads}
        />,
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    heading: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 6},
});
