import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import type {Stamp} from '../entities/core/entity';
import {formatDate} from '../locales/format';
import type {CalendarDate} from '../rules/dates';
import {layout} from '../styles/layout';
import {type Tone, useAppTheme} from '../styles/theme';
import {ActionIcon} from './Buttons';
import {type Actions, attempt, givenActions} from './feedback';
import {Glyph} from './Glyph';
import {Hint} from './Hint';
import {Status, type StatusProps, SyncMark} from './Status';

export interface RowProps {
    title: string;
    subtitle?: string;
    /** One of these three starts the row. */
    date?: CalendarDate | null;
    icon?: string;
    leading?: ReactNode;
    /** Colours the icon. */
    tone?: Tone;
    /** A figure at the end of the row. */
    value?: string;
    status?: StatusProps | false | null;
    syncState?: Stamp['syncState'];
    /** Icons of their own, beside the part that can be pressed. */
    actions?: Actions;
    selected?: boolean;
    onPress?(): unknown;
    /** Goes under the subtitle. */
    children?: ReactNode;
}

function DateBlock({date}: {date: CalendarDate}) {
    return (
        <View style={styles.date}>
            <Text style={styles.day}>{Number(date.slice(8))}</Text>
            <Hint small>{formatDate(date, 'month')}</Hint>
        </View>
    );
}

export function Row(props: RowProps) {
    const {title, subtitle, date, icon, leading, tone, value, status, syncState, selected, onPress, children} = props;
    const {colors, tones} = useAppTheme();
    const content = (
        <View style={styles.content}>
            {!!date && <DateBlock date={date} />}
            {!!icon && <Glyph name={icon} color={tone && tones[tone].ink} />}
            {leading}
            <View style={styles.text}>
                <View style={styles.titleLine}>
                    <Text variant="bodyLarge" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    <SyncMark state={syncState} />
                </View>
                {!!subtitle && <Hint>{subtitle}</Hint>}
                {children}
            </View>
            {!!(value || status) && (
                <View style={styles.end}>
                    {!!value && <Text variant="titleSmall">{value}</Text>}
                    {!!status && <Status {...status} />}
                </View>
            )}
        </View>
    );

    return (
        <View style={[styles.row, {backgroundColor: selected ? colors.secondaryContainer : colors.surface}]}>
            {onPress ? (
                <TouchableRipple role="button" style={layout.fill} onPress={() => attempt(onPress)}>
                    {content}
                </TouchableRipple>
            ) : (
                <View style={layout.fill}>{content}</View>
            )}
            {givenActions(props.actions).map(action => (
                <ActionIcon key={action.label} {...action} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 56,
        paddingHorizontal: 16,
        paddingVertical: 8,
        gap: 14,
    },
    date: {minWidth: 32, alignItems: 'center'},
    day: {fontSize: 20, lineHeight: 24, fontWeight: '600'},
    text: {flex: 1, minWidth: 0, gap: 1},
    titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
    title: {flexShrink: 1, lineHeight: 22, letterSpacing: 0},
    end: {alignItems: 'flex-end', gap: 4, maxWidth: '42%'},
});
