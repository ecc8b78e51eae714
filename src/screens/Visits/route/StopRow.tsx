import {Pressable, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useReorderableDrag} from 'react-native-reorderable-list';
import type {Actions} from '../../../components/overlays/feedback';
import {Glyph} from '../../../components/text/Glyph';
import {Hint} from '../../../components/text/Hint';
import {Row} from '../../../components/lists/Row';
import type {StatusProps} from '../../../components/detail/Status';
import {Text} from '../../../components/text/Text';
import {Tags, windowOf} from '../../../components/visits/VisitRow';
import {t} from '../../../locales';
import {formatKm, formatTime, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import type {PlannedStop} from '../../../rules/visits/dayPlan';
import type {AgendaVisit} from '../../../services/visits/agenda/agenda';
import {holdsTouch, layout} from '../../../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../../../styles/theme';

interface Props {
    stop: PlannedStop<AgendaVisit>;
    number: number;
    warnings: StatusProps[];
    actions: Actions;
    /** A line above the stop, such as the lunch break. */
    note?: string | false;
    isDraggable: boolean;
}

export function StopRow({stop: {visit, km, arrival, begin}, number, warnings, actions, note, isDraggable}: Props) {
    const {go} = useNavigator();
    const {colors, series} = useAppTheme();
    const drag = useReorderableDrag();
    const agreed =
        visit.timing === 'fixed'
            ? t('visits.route.fixedAt', {time: formatTime(visit.startMinute ?? 0)})
            : windowOf(visit);
    const badge = (
        <View style={[styles.badge, {backgroundColor: series[0]}]}>
            <Text variant="labelLarge" color={colors.onPrimary}>
                {number}
            </Text>
        </View>
    );
    return (
        <View>
            {!!note && <RouteNote icon="silverware-fork-knife">{note}</RouteNote>}
            <View style={[styles.row, {backgroundColor: colors.surface}]}>
                <View style={layout.fill}>
                    <Row
                        title={visit.customerName}
                        subtitle={joinDetails(
                            t('visits.route.leg', {km: formatKm(km), time: formatTime(arrival)}),
                            begin - arrival >= 1 &&
                                visit.timing !== 'fixed' &&
                                t('visits.route.wait', {time: formatTime(begin)}),
                        )}
                        leading={badge}
                        actions={actions}
                        onPress={() => go('Visits/Detail', {id: visit.id})}>
                        <Tags tags={[!!agreed && {label: agreed, tone: 'info'}, ...warnings]} />
                    </Row>
                </View>
                {isDraggable && (
                    // Screen readers and keyboards reorder through the stop's menu instead.
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        testID="drag-handle"
                        onPressIn={drag}
                        style={[styles.handle, holdsTouch]}>
                        <Glyph name="drag-horizontal-variant" />
                    </Pressable>
                )}
            </View>
            <Divider />
        </View>
    );
}

export function RouteNote({icon, children}: {icon: string; children: string}) {
    return (
        <View style={styles.note}>
            <Glyph name={icon} size={20} />
            <Hint style={layout.fill}>{children}</Hint>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    badge: {minWidth: 28, minHeight: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center'},
    handle: {width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
    note: {flexDirection: 'row', alignItems: 'center', gap: 18, paddingHorizontal: 20, paddingVertical: 8},
});
