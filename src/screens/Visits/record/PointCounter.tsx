import {useEffect, useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Buttons} from '../../../components/controls/Buttons';
import {ECHO} from '../../../components/controls/doubleTap';
import {Figures} from '../../../components/detail/Figures';
import {Sheet} from '../../../components/overlays/Sheet';
import {Hint} from '../../../components/text/Hint';
import {Text} from '../../../components/text/Text';
import {type Fix, watchLocation} from '../../../device/location';
import {MOST_POINTS, type Observation, type Scouting} from '../../../entities/visitRecord';
import {countUnitText} from '../../../factories/visits/visitWording';
import {t} from '../../../locales';
import {formatNumber, joinDetails} from '../../../locales/format';
import {layout} from '../../../styles/layout';
import {groundOf} from '../../../styles/paint';
import {RADIUS, useAppTheme} from '../../../styles/theme';
import {Verdict} from './Verdict';

function Key({text, label = text, isMain, onPress}: {text: string; label?: string; isMain?: boolean; onPress(): void}) {
    const {colors} = useAppTheme();
    const [ground, ink] = isMain
        ? [colors.primary, colors.onPrimary]
        : [colors.primaryContainer, colors.onPrimaryContainer];
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({pressed}) => [styles.key, groundOf(ground), pressed && layout.pressed]}>
            <Text variant="titleLarge" color={ink} style={!isMain && styles.sign}>
                {text}
            </Text>
        </Pressable>
    );
}

interface Props {
    seen: Observation;
    scouting: Scouting;
    onChange(points: Scouting['points']): void;
    onClose(): void;
}

/** Counting with one thumb. The keys are at the foot, so they stay put as the figures above them change. */
export function PointCounter({seen, scouting: {points, pointsNeeded}, onChange, onClose}: Props) {
    const [count, setCount] = useState(0);
    const [fix, setFix] = useState<Fix>();
    const keptAt = useRef(-Infinity);
    useEffect(() => watchLocation(setFix), []);
    const step = (by: number) => () => setCount(now => Math.max(0, now + by));

    function keepPoint() {
        // A double tap must not add a point of zero, which would lower the mean.
        const isEcho = count === 0 && performance.now() - keptAt.current < ECHO.withinMs;
        if (!isEcho && points.length < MOST_POINTS) {
            keptAt.current = performance.now();
            onChange([...points, {count, position: fix?.position ?? null}]);
            setCount(0);
        }
    }
    function recountLast() {
        setCount(points[points.length - 1].count);
        onChange(points.slice(0, -1));
    }
    // An untouched zero is a point that was never sampled.
    function finish() {
        if (count > 0) {
            keepPoint();
        }
        onClose();
    }

    const keys = (
        <View style={layout.padded}>
            <View style={layout.row}>
                <Key text="−" label={t('scouting.counter.fewer')} onPress={step(-1)} />
                <Key text="+5" label={t('scouting.counter.fiveMore')} onPress={step(5)} />
                <Key text="+" label={t('scouting.counter.more')} onPress={step(1)} />
            </View>
            <View style={layout.row}>
                <Key isMain text={t('scouting.counter.next')} onPress={keepPoint} />
            </View>
            <Buttons
                quiet
                actions={[
                    {label: t('scouting.counter.back'), disabled: points.length === 0, onPress: recountLast},
                    {label: t('common.done'), onPress: finish},
                ]}
            />
        </View>
    );
    return (
        <Sheet padded title={seen.problem} onClose={finish} footer={keys}>
            <Verdict seen={seen} />
            {!!fix?.failure && <Hint small>{t('scouting.counter.noPosition')}</Hint>}
            <Figures
                compact
                figures={[
                    {
                        label: t('scouting.counter.mean'),
                        value: points.length > 0 ? formatNumber(seen.count ?? 0) : '–',
                        note: points.map(point => point.count).join(' · '),
                    },
                    {label: t('scouting.counter.toGo'), value: String(Math.max(0, pointsNeeded - points.length))},
                ]}
            />
            <View aria-live="polite">
                <Text style={[layout.centredText, styles.count]}>{count}</Text>
                <Hint style={layout.centredText}>
                    {joinDetails(
                        t('scouting.counter.point', {number: points.length + 1}),
                        countUnitText(seen.countUnit),
                    )}
                </Hint>
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    key: {
        flex: 1,
        minHeight: 76,
        borderRadius: RADIUS,
        alignItems: 'center',
        justifyContent: 'center',
        userSelect: 'none',
    },
    sign: {fontSize: 34, lineHeight: 42},
    count: {fontSize: 56, lineHeight: 64, fontWeight: '700'},
});
