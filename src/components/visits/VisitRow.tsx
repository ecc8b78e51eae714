import {StyleSheet, View} from 'react-native';
import {t} from '../../locales';
import {formatDuration, formatTime, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {minuteOfDayAt} from '../../rules/dates';
import {minutesBetween} from '../../rules/visits/checkIn';
import type {AgendaVisit} from '../../services/visits/agenda/agenda';
import {layout} from '../../styles/layout';
import type {Actions} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {Hint} from '../text/Hint';
import {Row} from '../lists/Row';
import {Status, type StatusProps} from '../detail/Status';
import {Text} from '../text/Text';
import {visitStatus, zoneNote} from './visitStatus';

interface Props {
    visit: AgendaVisit;
    /** For lists that span many days: the row starts with its date instead of its time. */
    dated?: boolean;
    /** In place of the customer's name. */
    title?: string;
    /** When the day's route would begin it. */
    estimate?: number;
    warnings?: StatusProps[];
    actions?: Actions;
}

export function TimeBlock({minute, note}: {minute?: number | null; note?: string}) {
    return (
        <View style={styles.time}>
            {minute === null || minute === undefined ? (
                <Glyph name="clock-outline" size={20} />
            ) : (
                <Text variant="titleSmall" style={layout.strong}>
                    {formatTime(minute)}
                </Text>
            )}
            {!!note && <Hint small>{note}</Hint>}
        </View>
    );
}

function startOf({checkIn, checkOut, zone, timing, startMinute}: AgendaVisit, estimate?: number) {
    if (checkIn) {
        const note = checkOut
            ? formatDuration(minutesBetween(checkIn.time, checkOut.time)).replace(/ h (\d+) min/, ' h $1')
            : '';
        return {minute: minuteOfDayAt(checkIn.time, zone), note};
    }
    if (timing === 'fixed') {
        return {minute: startMinute, note: t('visits.agenda.fixed')};
    }
    return estimate === undefined ? {} : {minute: estimate, note: t('visits.agenda.estimated')};
}

export function windowOf({startMinute, windowEndMinute}: Pick<AgendaVisit, 'startMinute' | 'windowEndMinute'>) {
    return (
        windowEndMinute !== null &&
        t('visits.agenda.window', {from: formatTime(startMinute ?? 0), to: formatTime(windowEndMinute)})
    );
}

export function Tags({tags}: {tags: (StatusProps | false)[]}) {
    const given = tags.filter(tag => !!tag);
    return (
        given.length > 0 && (
            <View style={styles.tags}>
                {given.map(tag => (
                    <Status key={tag.label} {...tag} />
                ))}
            </View>
        )
    );
}

export function VisitRow({visit, dated, title = visit.customerName, estimate, warnings = [], actions}: Props) {
    const {go} = useNavigator();
    const start = startOf(visit, estimate);
    const kind =
        visit.kind !== 'visit' ? t(`visits.agenda.${visit.kind}`) : visit.lateEntry && t('visits.agenda.lateEntry');
    return (
        <Row
            title={title}
            subtitle={joinDetails(
                dated && typeof start.minute === 'number' && formatTime(start.minute),
                visit.propertyName,
                visit.purpose !== title && visit.purpose,
                visit.cancelReason,
            )}
            date={dated ? visit.date : undefined}
            leading={!dated && <TimeBlock {...start} />}
            syncState={visit.syncState}
            actions={actions}
            onPress={() => go('Visits/Detail', {id: visit.id})}>
            <Tags
                tags={[
                    visitStatus(visit),
                    ...warnings,
                    zoneNote(visit),
                    ...[
                        kind,
                        visit.status === 'planned' && windowOf(visit),
                        !!visit.seriesId && t('visits.agenda.repeats'),
                    ].map(label => !!label && {label}),
                ]}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    time: {minWidth: 50, alignItems: 'center'},
    tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 3},
});
