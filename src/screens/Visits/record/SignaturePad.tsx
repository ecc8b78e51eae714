import {useRef, useState} from 'react';
import {PanResponder, StyleSheet, View} from 'react-native';
import Svg, {Line, Polyline} from 'react-native-svg';
import {Buttons} from '../../../components/controls/Buttons';
import {FieldNote, useField} from '../../../components/form';
import {SIGNATURE_BOX} from '../../../entities/visitRecord';
import {t} from '../../../locales';
import {holdsTouch, layout} from '../../../styles/layout';
import {RADIUS, useAppTheme} from '../../../styles/theme';

const {width: WIDTH, height: HEIGHT} = SIGNATURE_BOX;
const within = (value: number, max: number) => Math.round(Math.max(0, Math.min(max, value)));

export function Ink({strokes}: {strokes: number[][]}) {
    const {colors} = useAppTheme();
    return (
        <View style={styles.ink}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
                <Line
                    x1={30}
                    x2={WIDTH - 30}
                    y1={HEIGHT - 40}
                    y2={HEIGHT - 40}
                    stroke={colors.outlineVariant}
                    strokeWidth={2}
                />
                {strokes.map((stroke, index) => (
                    <Polyline
                        key={index}
                        points={stroke.join(' ')}
                        fill="none"
                        stroke={colors.onSurface}
                        strokeWidth={4}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                ))}
            </Svg>
        </View>
    );
}

export function SignaturePad({name}: {name: string}) {
    const {colors} = useAppTheme();
    const field = useField<number[][]>(name);
    const [drawing, setDrawing] = useState<number[]>([]);
    const pen = useRef({field, scale: 1, x: 0, y: 0, stroke: [] as number[]}).current;
    pen.field = field;

    const [responder] = useState(() => {
        const reach = (dx: number, dy: number) => {
            pen.stroke = [
                ...pen.stroke,
                within((pen.x + dx) * pen.scale, WIDTH),
                within((pen.y + dy) * pen.scale, HEIGHT),
            ];
            setDrawing(pen.stroke);
        };
        const lift = () => {
            pen.field.onChange([...pen.field.value, pen.stroke]);
            setDrawing([]);
        };
        return PanResponder.create({
            onStartShouldSetPanResponder: () => true,
            onPanResponderTerminationRequest: () => false,
            onPanResponderGrant({nativeEvent}) {
                Object.assign(pen, {x: nativeEvent.locationX, y: nativeEvent.locationY, stroke: []});
                // Twice, so that a dot is a line too.
                [0, 0].forEach(() => reach(0, 0));
            },
            onPanResponderMove: (_, {dx, dy}) => reach(dx, dy),
            onPanResponderRelease: lift,
            onPanResponderTerminate: lift,
        });
    });

    return (
        <View style={layout.stack}>
            <View
                role="img"
                // A browser ends the stroke if the press moves the focus to anything but the pad itself.
                tabIndex={-1}
                aria-label={t('visits.record.signature.pad')}
                onLayout={({nativeEvent}) => (pen.scale = WIDTH / nativeEvent.layout.width)}
                style={[styles.pad, holdsTouch, {borderColor: field.error ? colors.error : colors.outline}]}
                {...responder.panHandlers}>
                <Ink strokes={drawing.length > 0 ? [...field.value, drawing] : field.value} />
            </View>
            <FieldNote error={field.error} hint={t('visits.record.signature.hint')} />
            <Buttons quiet actions={[{label: t('common.clear'), icon: 'eraser', onPress: () => field.onChange([])}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    pad: {borderWidth: 1, borderRadius: RADIUS},
    ink: {width: '100%', aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none'},
});
