import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {onNewTap} from '../../components/controls/doubleTap';
import {Chips} from '../../components/controls/Chips';
import {FieldNote, useField} from '../../components/form';
import {Hint} from '../../components/text/Hint';
import {Text} from '../../components/text/Text';
import {SEASON_PERIODS, ZARC_RISKS} from '../../components/windows/RiskStrip';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {inChunks} from '../../lib/chunks';
import {describeSpan, periodEnd, periodStart} from '../../locales/windowWords';
import {layout} from '../../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';

const daysOf = (period: number) => [periodStart(period), periodEnd(period)].map(day => Number(day.slice(8))).join('–');

/** A month to a line. A tap gives a period the chosen risk, and a second tap clears it. */
export function PeriodGrid({name}: {name: string}) {
    const {tones} = useAppTheme();
    const {value: risks, onChange, error} = useField<number[]>(name);
    const [brush, setBrush] = useState(ZARC_RISKS[0]);
    const mark = (period: number) =>
        onChange(risks.map((risk, at) => (at !== period ? risk : risk === brush ? 0 : brush)));

    function renderPeriod(period: number) {
        const risk = risks[period];
        const {ground, ink} = tones[risk === 0 ? 'neutral' : risk <= 20 ? 'good' : risk <= 30 ? 'warning' : 'bad'];
        return (
            <Pressable
                key={period}
                role="button"
                aria-label={`${describeSpan([period, period])}: ${
                    risk > 0 ? t('windows.risk', {risk}) : t('windows.neverOpen')
                }`}
                onPress={onNewTap(() => mark(period))}
                style={({pressed}) => [styles.period, {backgroundColor: ground}, pressed && layout.pressed]}>
                <Text variant={risk > 0 ? 'titleSmall' : 'bodySmall'} style={{color: ink}}>
                    {risk > 0 ? `${risk}%` : daysOf(period)}
                </Text>
            </Pressable>
        );
    }

    return (
        <View>
            <Chips
                label={t('windows.riskToMark')}
                value={brush}
                onPress={setBrush}
                options={ZARC_RISKS.map(risk => ({value: risk, label: t('windows.risk', {risk})}))}
            />
            <FieldNote error={error} hint={t('windows.periodsHint')} />
            <View style={styles.months}>
                {inChunks(SEASON_PERIODS, 3).map(periods => (
                    <View key={periods[0]} style={styles.month}>
                        <Hint style={styles.monthName}>{formatDate(periodStart(periods[0]), 'month')}</Hint>
                        {periods.map(renderPeriod)}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    months: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 3, paddingTop: 12},
    month: {flexGrow: 1, flexBasis: 260, flexDirection: 'row', alignItems: 'center', gap: 3},
    monthName: {width: 40},
    period: {flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: 6},
});
