import {Pressable, StyleSheet, View} from 'react-native';
import {onNewTap} from '../../components/controls/doubleTap';
import {useCropColor, useCrops} from '../../components/harvest/CropField';
import {Hint} from '../../components/text/Hint';
import {Text} from '../../components/text/Text';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {layOutSeason} from '../../rules/harvest/timeline';
import type {Season} from '../../rules/seasons';
import {today} from '../../services/session/clock';
import type {PlannedLand} from '../../services/harvest/land';
import {layout} from '../../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';

const MAX_MONTH_NAMES = 12;
const percent = (fraction: number) => `${fraction * 100}%` as const;

/** One season of a property: each plot's crops as bars over the months, with a line at today. */
export function SeasonTimeline({season, here, selectedId}: {season: Season; here: PlannedLand; selectedId?: string}) {
    const {go} = useNavigator();
    const {colors, tones} = useAppTheme();
    const crops = useCrops();
    const colorOf = useCropColor();
    const {months, lanes, positionOf} = layOutSeason(season, here.plans, here.land);
    const now = positionOf(today());

    function bar(plan: HarvestPlan, plotId?: string) {
        const color = plan.status === 'lost' ? tones.bad.ink : colorOf(plan.cropId);
        const name = crops?.find(crop => crop.id === plan.cropId)?.name;
        const area = formatArea(plan.plots.find(use => use.plotId === plotId)?.areaHa ?? plan.areaHa);
        const status = t(`harvest.statuses.${plan.status}`);
        const [from, to] = [positionOf(plan.startDate), positionOf(plan.endDate)];
        const isSelected = plan.id === selectedId;
        return (
            <Pressable
                key={plan.id}
                role="button"
                aria-label={joinDetails(
                    name,
                    area,
                    status,
                    `${formatDate(plan.startDate)} – ${formatDate(plan.endDate)}`,
                )}
                disabled={isSelected}
                onPress={onNewTap(() => go('Harvest/Detail', {id: plan.id}))}
                style={({pressed}) => [
                    styles.bar,
                    {
                        left: percent(from),
                        width: percent(to - from),
                        borderColor: color,
                        backgroundColor: `${color}${plan.status === 'planned' ? '1A' : '40'}`,
                    },
                    plan.status === 'planned' && styles.planned,
                    isSelected && styles.selected,
                    pressed && layout.pressed,
                ]}>
                <Text variant="labelLarge" numberOfLines={1}>
                    {name}
                </Text>
                <Text variant="bodySmall" numberOfLines={1}>
                    {plan.status === 'lost' ? status : area}
                </Text>
            </Pressable>
        );
    }

    return (
        <View style={styles.lanes}>
            <View style={styles.months} aria-hidden>
                {months.map((month, index) => (
                    <Hint
                        small
                        key={month}
                        style={[styles.month, {left: percent(positionOf(month)), borderColor: colors.outlineVariant}]}>
                        {index % Math.ceil(months.length / MAX_MONTH_NAMES) === 0 ? formatDate(month, 'month') : ''}
                    </Hint>
                ))}
            </View>
            {lanes.map(({plot, lines}) => (
                <View key={plot?.id ?? ''} style={styles.lane}>
                    <Hint small>
                        {plot
                            ? joinDetails(
                                  plot.name,
                                  formatArea(plot.areaHa),
                                  lines.length === 0 && t('harvest.timeline.noCrop'),
                              )
                            : t('harvest.wholeProperty')}
                    </Hint>
                    {lines.map((line, index) => (
                        <View key={index} style={[styles.line, {backgroundColor: colors.background}]}>
                            {now >= 0 && now <= 1 && (
                                <View style={[styles.today, {left: percent(now), backgroundColor: colors.outline}]} />
                            )}
                            {line.map(plan => bar(plan, plot?.id))}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    lanes: {gap: 6},
    months: {height: 18},
    month: {position: 'absolute', borderLeftWidth: 1, paddingLeft: 2, fontSize: 11, letterSpacing: 0},
    lane: {gap: 3},
    line: {height: TOUCH_TARGET, borderRadius: 6},
    bar: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        minWidth: 12,
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderRadius: 6,
        borderWidth: 1,
        overflow: 'hidden',
    },
    planned: {borderStyle: 'dashed'},
    selected: {borderWidth: 2},
    today: {position: 'absolute', top: -3, bottom: -3, width: 2},
});
