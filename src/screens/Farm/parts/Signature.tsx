import {useRef, useState} from 'react';
import {PanResponder, Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Line, Polyline} from 'react-native-svg';
import {Buttons} from '../../../components/Buttons';
import {confirm} from '../../../components/feedback';
import {FieldNote, Form, TextField, useField} from '../../../components/form';
import {Hint} from '../../../components/Hint';
import {Section} from '../../../components/Section';
import {Visit} from '../../../entities/Visit';
import {SIGNATURE_BOX} from '../../../entities/visitRecord';
import {t} from '../../../locales';
import {formatInstant, joinDetails} from '../../../locales/format';
import {updateRecord} from '../../../services/database';
import type {Recorder} from '../../../services/farm/recorder';
import type {VisitFile} from '../../../services/farm/visitFile';
import {RADIUS, useAppTheme} from '../../../styles/theme';

const {width: WIDTH, height: HEIGHT} = SIGNATURE_BOX;
const within = (value: number, max: number) => Math.round(Math.max(0, Math.min(max, value)));

function Ink({strokes}: {strokes: number[][]}) {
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

function Pad({name}: {name: string}) {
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
        <View>
            <View
                role="img"
                aria-label={t('farm.signature.pad')}
                onLayout={({nativeEvent}) => (pen.scale = WIDTH / nativeEvent.layout.width)}
                style={[styles.pad, NO_SCROLLING, {borderColor: field.error ? colors.error : colors.outline}]}
                {...responder.panHandlers}>
                <Ink strokes={drawing.length > 0 ? [...field.value, drawing] : field.value} />
            </View>
            <FieldNote error={field.error} hint={t('farm.signature.hint')} />
            <Buttons quiet actions={[{label: t('common.clear'), icon: 'eraser', onPress: () => field.onChange([])}]} />
        </View>
    );
}

export function Signature({
    file: {visit, customer},
    recorder,
    isEditable,
}: {
    file: VisitFile;
    recorder: Recorder;
    isEditable: boolean;
}) {
    const [isSigning, setSigning] = useState(false);
    const {id, signature} = visit;

    async function start() {
        await recorder.settle();
        setSigning(true);
    }
    // No undo here: it could put the signature back under a record that has changed since.
    async function remove() {
        const yes = t('farm.signature.remove');
        if (await confirm({title: yes, message: t('farm.signature.removeHint'), yes: t('common.remove')})) {
            await updateRecord(Visit, id, {signature: null});
        }
    }

    return (
        <Section title={t('farm.signature.title')}>
            {signature ? (
                <View style={styles.signed}>
                    <Ink strokes={signature.strokes} />
                </View>
            ) : null}
            <Hint>
                {signature
                    ? joinDetails(signature.name, formatInstant(signature.time, visit.zone))
                    : t('farm.signature.optional')}
            </Hint>
            {isEditable && (
                <Buttons
                    quiet
                    actions={[
                        signature
                            ? {label: t('farm.signature.remove'), destructive: true, onPress: remove}
                            : {label: t('farm.signature.collect'), icon: 'draw', onPress: start},
                    ]}
                />
            )}
            {isSigning && (
                <Form
                    title={t('farm.signature.title')}
                    onClose={() => setSigning(false)}
                    load={() => ({signature: {name: customer.name, strokes: [] as number[][]}})}
                    save={values => updateRecord(Visit, id, {signature: {...values.signature, time: Date.now()}})}>
                    <TextField name="signature.name" label={t('farm.signature.name')} />
                    <Pad name="signature.strokes" />
                </Form>
            )}
        </Section>
    );
}

// A browser would otherwise take a finger's stroke as a scroll, and a mouse's as a selection.
const NO_SCROLLING = Platform.select({web: {touchAction: 'none', userSelect: 'none'}}) as ViewStyle | undefined;

const styles = StyleSheet.create({
    pad: {borderWidth: 1, borderRadius: RADIUS},
    ink: {width: '100%', aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none'},
    signed: {maxWidth: 280},
});
