import {Pressable, StyleSheet, View} from 'react-native';
import {onNewTap} from '../../../components/controls/doubleTap';
import {Hint} from '../../../components/text/Hint';
import {Text} from '../../../components/text/Text';
import {visitStatus} from '../../../components/visits/visitStatus';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import type {AgendaDay} from '../../../services/visits/agenda/agenda';
import {today} from '../../../services/session/clock';
import {layout} from '../../../styles/layout';
import {groundOf} from '../../../styles/paint';
import {RADIUS, useAppTheme} from '../../../styles/theme';
import {keptVisits} from '../dayTexts';

const MOST_DOTS = 8;
const MOST_NAMES = 4;

interface Props {
    day: AgendaDay;
    isSelected?: boolean;
    isOutside?: boolean;
    showsWeekday?: boolean;
    showsNames?: boolean;
    onPress(): void;
}

/** A day in the week strip or the month grid, with a dot or a name for each visit in the colour of its status. */
export function DayCell({day, isSelected, isOutside, showsWeekday, showsNames, onPress}: Props) {
    const {colors, tones} = useAppTheme();
    const visits = keptVisits(day);
    const isToday = day.date === today();
    const ink = isToday ? colors.onPrimary : isOutside ? colors.onSurfaceVariant : colors.onSurface;
    const shown = visits.slice(0, showsNames ? MOST_NAMES : MOST_DOTS);
    return (
        <Pressable
            role="button"
            aria-label={`${formatDate(day.date, 'long')}, ${t('visits.agenda.count', {count: visits.length})}`}
            aria-current={isSelected ? 'date' : undefined}
            onPress={onNewTap(onPress)}
            style={({pressed}) => [styles.cell, (isSelected || pressed) && {backgroundColor: colors.primaryContainer}]}>
            {showsWeekday && <Hint small>{formatDate(day.date, 'weekday')}</Hint>}
            <View style={[styles.number, isToday && {backgroundColor: colors.primary}]}>
                <Text variant="bodyLarge" color={ink} style={!isOutside && layout.strong}>
                    {Number(day.date.slice(8))}
                </Text>
            </View>
            <View style={showsNames ? styles.names : styles.dots}>
                {shown.map(visit => {
                    const tone = tones[visitStatus(visit).tone];
                    return showsNames ? (
                        <Text
                            key={visit.id}
                            variant="labelMedium"
                            numberOfLines={1}
                            color={tone.ink}
                            style={[styles.name, groundOf(tone.ground)]}>
                            {visit.customerName}
                        </Text>
                    ) : (
                        <View key={visit.id} style={[styles.dot, groundOf(tone.ink)]} />
                    );
                })}
                {showsNames && visits.length > shown.length && <Hint small>+{visits.length - shown.length}</Hint>}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    cell: {flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: 4, gap: 2, borderRadius: RADIUS},
    number: {minWidth: 30, minHeight: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center'},
    dots: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2, width: 32, minHeight: 14},
    dot: {width: 6, height: 6, borderRadius: 3},
    names: {alignSelf: 'stretch', gap: 2, paddingHorizontal: 4},
    name: {borderRadius: 4, paddingHorizontal: 6, paddingVertical: 1},
});
