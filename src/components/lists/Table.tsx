import {Pressable, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {onNewTap} from '../controls/doubleTap';
import {layout} from '../../styles/layout';
import {edgeOf} from '../../styles/paint';
import {TOUCH_TARGET, type Tone, useAppTheme} from '../../styles/theme';
import {Text} from '../text/Text';

export interface Column<Item> {
    title: string;
    cell(item: Item): string;
    /** Text is set left; everything else is a figure and is set right. */
    isText?: boolean;
    /** The least that it needs; columns share what is left. */
    width?: number;
    tone?(item: Item): Tone | undefined;
    total?: string;
}

interface Props<Item> {
    label: string;
    columns: Column<Item>[];
    items: Item[];
    onPress?(item: Item): void;
    /** On a narrow screen the first column takes a line of its own, so that every figure is in view. */
    wraps?: boolean;
}

const DEFAULT_WIDTH = 110;
const PAGE_MARGINS = 56;

/** Figures in columns. It scrolls sideways where it does not fit. */
export function Table<Item>({label, columns, items, onPress, wraps}: Props<Item>) {
    const {colors, tones} = useAppTheme();
    const {fontScale, width} = useWindowDimensions();
    const fullWidth = columns.reduce((sum, column) => sum + (column.width ?? DEFAULT_WIDTH), 16) * fontScale;
    const isWrapped = wraps && fullWidth > width - PAGE_MARGINS;
    const minWidth = isWrapped ? 0 : fullWidth;
    const line = [styles.line, isWrapped && styles.wrapped, edgeOf(colors.outlineVariant)];

    const cells = (textOf: (column: Column<Item>) => string | undefined, item?: Item) =>
        columns.map((column, index) => {
            const tone = item === undefined ? undefined : column.tone?.(item);
            return (
                <Text
                    key={index}
                    color={tone && tones[tone].ink}
                    variant={item === undefined ? 'labelMedium' : 'bodyMedium'}
                    style={[
                        styles.cell,
                        isWrapped && styles.tight,
                        isWrapped && index === 0 ? styles.heading : {flex: column.width ?? DEFAULT_WIDTH},
                        !column.isText && styles.figure,
                        (item === undefined || !!tone) && layout.strong,
                    ]}>
                    {textOf(column)}
                </Text>
            );
        });

    return (
        <ScrollView
            horizontal
            tabIndex={0}
            role="group"
            aria-label={label}
            contentContainerStyle={[layout.fill, {minWidth}]}>
            <View style={layout.fill}>
                <View style={[line, {backgroundColor: colors.background}]}>{cells(column => column.title)}</View>
                {items.map((item, index) => {
                    const content = cells(column => column.cell(item), item);
                    return onPress ? (
                        <Pressable
                            key={index}
                            role="button"
                            onPress={onNewTap(() => onPress(item))}
                            style={({pressed}) => [line, styles.target, pressed && layout.pressed]}>
                            {content}
                        </Pressable>
                    ) : (
                        <View key={index} style={line}>
                            {content}
                        </View>
                    );
                })}
                {columns.some(column => column.total) && <View style={line}>{cells(column => column.total)}</View>}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', minHeight: 38, paddingHorizontal: 8, borderTopWidth: 1},
    wrapped: {flexWrap: 'wrap', alignContent: 'center', paddingVertical: 4},
    heading: {width: '100%'},
    target: {minHeight: TOUCH_TARGET},
    cell: {paddingHorizontal: 8, paddingVertical: 6},
    tight: {paddingHorizontal: 2, paddingVertical: 2},
    figure: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
