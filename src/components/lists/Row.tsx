import {memo, type ReactNode} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import type {Stamp} from '../../entities/core/entity';
import {formatDate} from '../../locales/format';
import {type CalendarDate, daysBetween} from '../../rules/dates';
import {today} from '../../services/session/clock';
import {groundOf} from '../../styles/paint';
import {type Tone, useAppTheme} from '../../styles/theme';
import {ActionIcon} from '../controls/Buttons';
import {isNewTap} from '../controls/doubleTap';
import {type Actions, attempt, givenActions} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {Hint} from '../text/Hint';
import {Status, type StatusProps, SyncMark} from '../detail/Status';
import {Text} from '../text/Text';
import {useStableCallback} from '../../hooks/useStableCallback';

export interface RowProps {
    title: string;
    /** The title is a sentence, which is never cut short. */
    isSentence?: boolean;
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

/** Within this, a day and month of another year can only be read one way. */
const NEARBY_DAYS = 120;

function DateBlock({date}: {date: CalendarDate}) {
    const [now, year] = [today(), date.slice(0, 4)];
    const needsYear = !now.startsWith(year) && Math.abs(daysBetween(now, date)) > NEARBY_DAYS;
    return (
        <View style={styles.date}>
            <Text style={styles.day}>{Number(date.slice(8))}</Text>
            <Hint small>{formatDate(date, 'month')}</Hint>
            {needsYear && <Hint small>{year}</Hint>}
        </View>
    );
}

type BodyProps = Omit<RowProps, 'status' | 'actions' | 'selected'> & {statusLabel?: string; statusTone?: Tone};

/** Memoised, since a list draws all its rows again when it gains a page. */
const RowBody = memo((props: BodyProps) => {
    const {title, subtitle, date, icon, leading, tone, value, statusLabel, syncState, onPress, children} = props;
    const {tones} = useAppTheme();
    const heading = (
        <Text variant="bodyLarge" numberOfLines={props.isSentence ? undefined : 2} style={styles.title}>
            {title}
        </Text>
    );
    const content = (
        <>
            {!!date && <DateBlock date={date} />}
            {!!icon && <Glyph name={icon} color={tone && tones[tone].ink} />}
            {leading}
            <View style={styles.text}>
                {syncState && syncState !== 'synced' ? (
                    <View style={styles.titleLine}>
                        {heading}
                        <SyncMark state={syncState} />
                    </View>
                ) : (
                    heading
                )}
                {!!subtitle && <Hint>{subtitle}</Hint>}
                {children}
            </View>
            {!!(value || statusLabel) && (
                <View style={styles.end}>
                    {!!value && <Text variant="titleSmall">{value}</Text>}
                    {!!statusLabel && <Status label={statusLabel} tone={props.statusTone} />}
                </View>
            )}
        </>
    );
    return onPress ? (
        <TouchableRipple role="button" style={styles.content} onPress={onPress}>
            {content}
        </TouchableRipple>
    ) : (
        <View style={styles.content}>{content}</View>
    );
});

export function Row({status, actions, selected, onPress, ...props}: RowProps) {
    const {colors} = useAppTheme();
    const press = useStableCallback((event?: GestureResponderEvent) => onPress && isNewTap(event) && attempt(onPress));
    return (
        <View style={[styles.row, groundOf(selected ? colors.secondaryContainer : colors.surface)]}>
            <RowBody
                {...props}
                statusLabel={status ? status.label : undefined}
                statusTone={status ? status.tone : undefined}
                onPress={onPress && press}
            />
            {givenActions(actions).map(action => (
                <ActionIcon key={action.label} {...action} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    content: {
        flex: 1,
        minWidth: 0,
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
