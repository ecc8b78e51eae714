import type {ReactNode} from 'react';
import {t} from '../../locales';
import type {Actions} from '../overlays/feedback';
import {Row, type RowProps} from '../lists/Row';
import {Section} from '../detail/Section';

const SHOWN = 3;
/** One more than is shown tells whether there is more to see. */
export const SECTION_PAGE = {limit: SHOWN + 1, offset: 0};

interface Props<Item> {
    title: string;
    emptyText: string;
    items: Item[] | undefined;
    rowOf(item: Item): RowProps;
    actions: Actions;
    onSeeAll(): void;
    children?: ReactNode;
}

/** A customer's latest documents of one kind. */
export function DocumentSection<Item extends {id: string}>({
    title,
    emptyText,
    items = [],
    rowOf,
    actions,
    onSeeAll,
    children,
}: Props<Item>) {
    const seeAll = items.length > SHOWN && {label: t('common.seeAll'), onPress: onSeeAll};
    return (
        <Section
            title={title}
            rows
            actions={[seeAll, ...actions]}
            emptyText={items.length === 0 && !children && emptyText}>
            {children}
            {items.slice(0, SHOWN).map(item => (
                <Row key={item.id} {...rowOf(item)} />
            ))}
        </Section>
    );
}
