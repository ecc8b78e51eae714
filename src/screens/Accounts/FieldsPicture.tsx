import Svg, {Circle, Path} from 'react-native-svg';
import {useAppTheme} from '../../styles/theme';

/** A route across fields, for the Welcome screen. */
export function FieldsPicture() {
    const {colors, series, tones} = useAppTheme();
    const stops = [
        [62, 150],
        [176, 118],
        [292, 146],
    ];
    return (
        <Svg aria-hidden width="100%" height={200} viewBox="0 0 360 200" preserveAspectRatio="xMidYMid slice">
            <Path d="M0 0h360v200H0z" fill={colors.primaryContainer} />
            <Circle cx={286} cy={52} r={22} fill={tones.warning.ground} />
            <Path d="M0 96c70-30 130-26 190-8s120 10 170-10v122H0z" fill={series[0]} opacity={0.45} />
            <Path d="M150 200c20-60 90-92 210-96v96z" fill={series[1]} opacity={0.75} />
            <Path d="M0 122c90-14 170 10 240 78H0z" fill={series[0]} />
            <Path
                d="M0 146c64-8 124 10 176 54M0 172c40-4 78 6 112 28M250 176c26-24 62-38 110-44M290 200c18-18 40-30 70-36"
                fill="none"
                stroke={colors.primaryContainer}
                strokeOpacity={0.4}
                strokeWidth={2}
            />
            <Path
                d={`M${stops.join('L')}`}
                fill="none"
                stroke={colors.surface}
                strokeWidth={3}
                strokeDasharray="2 8"
                strokeLinecap="round"
            />
            {stops.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={8} fill={colors.primary} stroke={colors.surface} strokeWidth={4} />
            ))}
        </Svg>
    );
}
