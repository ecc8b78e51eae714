import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Rect, Text} from 'react-native-svg';
import {t} from '../../locales';
import {formatNumber} from '../../locales/format';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {Legend} from './Legend';

export interface Series {
    label: string;
    /** One for each category, in the unit that the user reads; null leaves a gap. */
    values: (number | null)[];
    /** A `limit` is a dashed line, such as a capacity. */
    kind?: 'bar' | 'line' | 'limit';
    color?: string;
}

interface Props {
    /** Says what it shows, for screen readers. */
    label: string;
    categories: string[];
    series: Series[];
    /** Bars stand on each other instead of side by side. */
    stacked?: boolean;
    height?: number;
}

const [LEFT, TOP, BOTTOM] = [52, 8, 22];
const CHARACTER_WIDTH = 6.5;

function ticksFor(low: number, high: number, areWhole: boolean): number[] {
    const rough = Math.max((high - low || 1) / 4, areWhole ? 1 : 0);
    const magnitude = 10 ** Math.floor(Math.log10(rough));
    const factors = areWhole && magnitude === 1 ? [1, 2, 5] : [1, 2, 2.5, 5];
    const step = magnitude * (factors.find(factor => factor * magnitude >= rough) ?? 10);
    const [first, last] = [Math.floor(low / step), Math.ceil(high / step)];
    return Array.from({length: Math.max(2, last - first + 1)}, (_, index) => (first + index) * step);
}

function shortNumber(value: number): string {
    const size = Math.abs(value);
    if (size >= 1e6) {
        return t('common.millions', {value: value / 1e6});
    }
    return size >= 1e4 ? t('common.thousands', {value: value / 1e3}) : formatNumber(value);
}

/** Bars and lines over categories such as months or years. */
export function Chart({label, categories, series, stacked, height = 200}: Props) {
    const {colors, series: palette, fonts} = useAppTheme();
    const [width, setWidth] = useState(0);
    const coloured = series.map((each, index) => ({
        kind: 'bar',
        ...each,
        color: each.color ?? palette[index % palette.length],
    }));
    const bars = coloured.filter(each => each.kind === 'bar');
    const slot = (width - LEFT) / Math.max(1, categories.length);
    const barWidth = Math.min(44, (slot * 0.72) / (stacked ? 1 : bars.length));
    const xOf = (index: number) => LEFT + slot * (index + 0.5);

    const blocks = categories.flatMap((_, index) => {
        const ends = {up: 0, down: 0};
        return bars.map(({values, color}, position) => {
            const value = values[index] ?? 0;
            const side = value < 0 ? 'down' : 'up';
            const from = stacked ? ends[side] : 0;
            ends[side] += value;
            const x = xOf(index) + barWidth * (stacked ? -0.5 : position - bars.length / 2);
            return {x, from, to: from + value, color};
        });
    });
    const reached = [
        0,
        ...blocks.map(block => block.to),
        ...series.flatMap(each => each.values.map(value => value ?? 0)),
    ];
    const ticks = ticksFor(Math.min(...reached), Math.max(...reached), reached.every(Number.isInteger));
    const [low, high] = [ticks[0], ticks[ticks.length - 1]];
    const yOf = (value: number) => TOP + ((high - value) / (high - low)) * (height - TOP - BOTTOM);
    const labelEvery = Math.ceil((Math.max(1, ...categories.map(name => name.length)) * CHARACTER_WIDTH + 6) / slot);
    const ink = {fill: colors.onSurfaceVariant, fontSize: 11, fontFamily: fonts.bodySmall.fontFamily};

    return (
        <View style={layout.stack}>
            <View
                role="img"
                aria-label={label}
                style={{height}}
                onLayout={event => setWidth(event.nativeEvent.layout.width)}>
                {width > LEFT && (
                    <Svg width={width} height={height}>
                        {ticks.map(tick => (
                            <G key={tick}>
                                <Line
                                    x1={LEFT}
                                    x2={width}
                                    y1={yOf(tick)}
                                    y2={yOf(tick)}
                                    stroke={tick === 0 ? colors.outline : colors.outlineVariant}
                                />
                                <Text {...ink} x={LEFT - 6} y={yOf(tick) + 4} textAnchor="end">
                                    {shortNumber(tick)}
                                </Text>
                            </G>
                        ))}
                        {blocks.map(({x, from, to, color}, index) => (
                            <Rect
                                key={index}
                                x={x}
                                y={yOf(Math.max(from, to))}
                                width={Math.max(1, barWidth - 1)}
                                height={Math.abs(yOf(to) - yOf(from))}
                                fill={color}
                            />
                        ))}
                        {coloured
                            .filter(each => each.kind !== 'bar')
                            .map(({values, color, kind}, key) => {
                                const points = values.flatMap((value, index) =>
                                    value === null ? [] : [[xOf(index), yOf(value)]],
                                );
                                return (
                                    <G key={key}>
                                        <Polyline
                                            points={points.join(' ')}
                                            fill="none"
                                            stroke={color}
                                            strokeWidth={2}
                                            strokeDasharray={kind === 'limit' ? '6 4' : undefined}
                                        />
                                        {kind === 'line' &&
                                            slot > 12 &&
                                            points.map(([x, y]) => (
                                                <Circle key={x} cx={x} cy={y} r={3.5} fill={color} />
                                            ))}
                                    </G>
                                );
                            })}
                        {categories.map(
                            (name, index) =>
                                index % labelEvery === 0 && (
                                    <Text {...ink} key={index} x={xOf(index)} y={height - 6} textAnchor="middle">
                                        {name}
                                    </Text>
                                ),
                        )}
                    </Svg>
                )}
            </View>
            <Legend items={coloured} />
        </View>
    );
}
