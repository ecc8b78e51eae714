import {StyleSheet, View} from 'react-native';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {PERIODS} from '../../rules/harvest/plantingWindows';
import {describeSpans, periodStart} from '../../locales/windowWords';
import {edgeOf, groundOf} from '../../styles/paint';
import {type Theme, useAppTheme} from '../../styles/theme';
import {Legend} from '../charts/Legend';
import {Hint} from '../text/Hint';

/** A season's periods, from July to June. */
export const SEASON_PERIODS = Array.from({length: PERIODS}, (_, index) => (index + PERIODS / 2) % PERIODS);

function riskColor({series, colors}: Theme, risk: number): string {
    return risk === 0 ? colors.surfaceVariant : series[risk <= 20 ? 0 : risk <= 30 ? 1 : 3];
}

export const ZARC_RISKS = [20, 30, 40];

export function RiskLegend({levels = ZARC_RISKS}: {levels?: number[]}) {
    const theme = useAppTheme();
    return <Legend items={levels.map(risk => ({label: t('windows.risk', {risk}), color: riskColor(theme, risk)}))} />;
}

/** The year as ten-day periods coloured by risk. With `marked`, that period is framed and the colours are named. */
export function RiskStrip({risks, marked}: {risks: number[]; marked?: number}) {
    const theme = useAppTheme();
    const levels = [...new Set(risks)].filter(Boolean).sort((a, b) => a - b);
    return (
        <View style={styles.strip}>
            <View role="img" aria-label={describeSpans(risks)}>
                <View style={styles.line}>
                    {SEASON_PERIODS.map(period => (
                        <View
                            key={period}
                            style={[
                                styles.period,
                                groundOf(riskColor(theme, risks[period])),
                                period === marked && [styles.marked, edgeOf(theme.colors.onSurface)],
                            ]}
                        />
                    ))}
                </View>
                <View style={styles.line}>
                    {SEASON_PERIODS.filter(period => period % 6 === 0).map(period => (
                        <Hint key={period} small numberOfLines={1} style={styles.month}>
                            {formatDate(periodStart(period), 'month')}
                        </Hint>
                    ))}
                </View>
            </View>
            {marked !== undefined && <RiskLegend levels={levels} />}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {gap: 4, paddingTop: 4},
    line: {flexDirection: 'row', alignItems: 'center', gap: 1},
    period: {flex: 1, height: 12, borderRadius: 2},
    marked: {height: 24, borderWidth: 2},
    month: {flex: 1},
});
