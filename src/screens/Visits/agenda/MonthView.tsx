import {ScrollView, StyleSheet, View} from 'react-native';
import {Hint} from '../../../components/text/Hint';
import {Tags} from '../../../components/visits/VisitRow';
import {visitStatus} from '../../../components/visits/visitStatus';
import {inChunks} from '../../../lib/chunks';
import type {CalendarDate} from '../../../rules/dates';
import type {AgendaDay} from '../../../services/visits/agenda/agenda';
import {layout, useHasRail} from '../../../styles/layout';
import {useAppTheme} from '../../../styles/theme';
import {keptVisits} from '../dayTexts';
import {weekdayOptions} from '../weekdays';
import {DayCell} from './DayCell';

interface Props {
    days: AgendaDay[];
    /** Such as `2027-01`. */
    month: string;
    onOpenDay(date: CalendarDate): void;
}

export function MonthView({days, month, onOpenDay}: Props) {
    const {colors} = useAppTheme();
    const showsNames = useHasRail();
    const weeks = inChunks(days, 7);
    const statuses = days
        .filter(day => day.date.startsWith(month))
        .flatMap(keptVisits)
        .map(visitStatus);
    const legend = [...new Map(statuses.map(status => [status.label, status])).values()].map(({label, tone}) => ({
        tone,
        label: `${label}: ${statuses.filter(status => status.label === label).length}`,
    }));
    return (
        <ScrollView style={{backgroundColor: colors.surface}} contentContainerStyle={styles.grid}>
            <View style={styles.heading}>
                {weekdayOptions().map(({label}) => (
                    <Hint key={label} small style={[layout.fill, layout.centredText]}>
                        {label}
                    </Hint>
                ))}
            </View>
            {weeks.map(week => (
                <View key={week[0].date} style={[styles.week, {borderColor: colors.outlineVariant}]}>
                    {week.map(day => (
                        <DayCell
                            key={day.date}
                            day={day}
                            isOutside={!day.date.startsWith(month)}
                            showsNames={showsNames}
                            onPress={() => onOpenDay(day.date)}
                        />
                    ))}
                </View>
            ))}
            <View style={styles.legend}>
                <Tags tags={legend} />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    grid: {flexGrow: 1, paddingHorizontal: 4},
    heading: {flexDirection: 'row', paddingVertical: 8},
    week: {flexGrow: 1, flexDirection: 'row', minHeight: 64, borderTopWidth: 1, paddingVertical: 2},
    legend: {padding: 8},
});
