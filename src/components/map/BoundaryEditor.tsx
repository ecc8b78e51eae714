import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Position} from '../../entities/core/fields';
import {describeProblem, t, type TextKey} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {areaHaOf, type Boundary, type LatLng, toLatLng, verticesOf} from '../../rules/geo';
import {crossingsOf} from '../../rules/geo/crossings';
import {tidyBoundary} from '../../rules/geo/shapes';
import {
    addPoint,
    handlesOf,
    moveSelected,
    pressHandle,
    removeSelected,
    selectedHandleOf,
    type Sketch,
    sketchOf,
} from '../../rules/geo/sketch';
import {faultOf} from '../../rules/geo/validity';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {ActionSheet} from '../overlays/ActionSheet';
import {Buttons} from '../controls/Buttons';
import {useField} from '../form';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';
import {type MapShape, MapView} from './MapView';
import {PositionEntry, titleOfFailure} from './PositionEntry';
import {Toolbar} from './Toolbar';
import {useSketch, type Walk} from './useSketch';

function measure(drawn: Boundary | null) {
    const boundary = tidyBoundary(drawn ?? []);
    const fault = faultOf(boundary);
    return {
        points: verticesOf(boundary).length,
        areaHa: fault ? null : areaHaOf(boundary),
        // Too few points is no fault yet while they are being placed.
        fault: fault?.key === 'properties.faults.tooFewVertices' ? null : fault,
        crossings: fault?.key === 'properties.faults.crosses' ? crossingsOf(boundary).map(toLatLng) : [],
    };
}

function guidance({boundary, next}: Sketch, walk: Walk, isPlaced: boolean): TextKey {
    if (walk === 'on' || walk === 'weak') {
        return walk === 'on' ? 'map.editor.walking' : 'map.editor.weakSignal';
    }
    if (walk !== 'off') {
        return titleOfFailure(walk);
    }
    if (boundary.length === 0) {
        return isPlaced ? 'map.editor.tapCorners' : 'map.editor.unplaced';
    }
    const steps = {trace: 'tapCorners', nearest: 'dragPoints', part: 'tapPart', hole: 'tapHole'} as const;
    return `map.editor.${steps[next]}`;
}

function PointSheet({
    sketch,
    near,
    onEdit,
    onClose,
}: {
    sketch: Sketch;
    near?: LatLng | null;
    onEdit(edited: Sketch): void;
    onClose(): void;
}) {
    const [position, setPosition] = useState<Position | null>(null);
    const apply = (change: typeof addPoint) => () => {
        onEdit(change(sketch, position as Position));
        onClose();
    };
    return (
        <Sheet padded title={t('map.editor.typePoint')} onClose={onClose}>
            <PositionEntry
                withoutMap
                label={t('map.editor.coordinates')}
                value={position}
                onChange={setPosition}
                near={near}
            />
            <Buttons
                actions={[
                    {label: t('map.editor.addPoint'), disabled: !position, onPress: apply(addPoint)},
                    sketch.selected && {
                        label: t('map.editor.movePoint'),
                        disabled: !position,
                        onPress: apply(moveSelected),
                    },
                ]}
            />
        </Sheet>
    );
}

interface Props {
    /** The form's field that holds the boundary. */
    name: string;
    /** Shown for bearings, and not edited. */
    around: MapShape[];
    near?: LatLng | null;
}

/** Draws and edits a boundary, with its area live and its crossings marked. It fills its parent. */
export function BoundaryEditor({name, around, near}: Props) {
    const {colors} = useAppTheme();
    const {value, onChange, error} = useField<Boundary | null>(name);
    const {sketch, edit, editAndFit, arrivals, canUndo, undo, drag, walk, isWalking, gaps, toggleWalk} = useSketch(
        value,
        onChange,
    );
    const [open, setOpen] = useState<'point' | 'tools' | null>(null);
    const measured = useDeferredValue(value);
    const {points, areaHa, fault, crossings} = useMemo(() => measure(measured), [measured]);

    const color = fault ? colors.error : colors.primary;
    const shapes = useMemo(
        () => [
            ...around.map(shape => ({...shape, color: colors.outline})),
            ...(value ? [{id: name, boundary: value, color}] : []),
        ],
        [around, value, name, color, colors],
    );
    const handles = useMemo(() => handlesOf(value ?? []), [value]);
    const marked = (places: LatLng[], label: string) =>
        places.map((point, index) => ({...point, id: `${label} ${index}`, label, color: colors.error}));
    const markers = [...marked(crossings, '!'), ...marked(gaps, '?')];
    const gapWarning = gaps.length > 0 && walk !== 'weak' ? t('map.editor.gaps', {count: gaps.length}) : undefined;
    const problem = fault ? describeProblem(fault) : error ?? gapWarning;
    const isPlaced = !!near || around.length > 0;

    return (
        <View style={[layout.fill, {backgroundColor: colors.surface}]}>
            <View style={styles.readout}>
                <Text variant="titleMedium" testID="drawn-area" aria-live="polite" style={layout.strong}>
                    {joinDetails(areaHa !== null && formatArea(areaHa), t('map.editor.points', {count: points}))}
                </Text>
                <Text
                    variant="bodySmall"
                    role={problem ? 'alert' : undefined}
                    style={[styles.guidance, {color: problem ? colors.error : colors.onSurfaceVariant}]}>
                    {problem ?? t(guidance(sketch, walk, isPlaced))}
                </Text>
            </View>
            <MapView
                label={t('map.editor.map')}
                near={near}
                fitKey={`${arrivals} ${isPlaced}`}
                shapes={shapes}
                markers={markers}
                handles={handles}
                selectedId={selectedHandleOf(sketch)}
                onPress={point => edit(addPoint(sketch, point))}
                onSelect={id => edit(pressHandle(sketch, id))}
                onDrag={drag}
            />
            <Toolbar
                tools={[
                    {label: t('common.undo'), icon: 'undo', disabled: !canUndo, onPress: undo},
                    {
                        label: t('map.editor.removePoint'),
                        icon: 'map-marker-remove-outline',
                        disabled: !sketch.selected,
                        onPress: () => edit(removeSelected(sketch)),
                    },
                    {label: t('map.editor.typePoint'), icon: 'keyboard-outline', onPress: () => setOpen('point')},
                    {
                        label: t(isWalking ? 'map.editor.stopWalking' : 'map.editor.walk'),
                        icon: isWalking ? 'stop-circle' : 'walk',
                        onPress: toggleWalk,
                    },
                    {
                        label: t('map.editor.tools'),
                        icon: 'dots-horizontal',
                        disabled: !value,
                        onPress: () => setOpen('tools'),
                    },
                ]}
            />
            {open === 'point' && (
                <PointSheet sketch={sketch} near={near} onEdit={editAndFit} onClose={() => setOpen(null)} />
            )}
            {open === 'tools' && (
                <ActionSheet
                    title={t('map.editor.tools')}
                    onClose={() => setOpen(null)}
                    actions={[
                        {
                            label: t('map.editor.addPart'),
                            icon: 'shape-polygon-plus',
                            onPress: () => edit({...sketch, selected: null, next: 'part'}),
                        },
                        {
                            label: t('map.editor.addHole'),
                            icon: 'vector-difference-ab',
                            onPress: () => edit({...sketch, selected: null, next: 'hole'}),
                        },
                        {
                            label: t('map.editor.startOver'),
                            icon: 'eraser',
                            destructive: true,
                            onPress: () => edit(sketchOf(null)),
                        },
                    ]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    readout: {paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4},
    // Two lines are kept for it, so that the map does not jump under the finger when it changes.
    guidance: {minHeight: 32},
});
