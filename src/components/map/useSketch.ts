import {useEffect, useEffectEvent, useState} from 'react';
import {type Fix, watchLocation} from '../../device/location';
import {keepAwake} from '../../device/runtime/keepAwake';
import type {Boundary, LatLng} from '../../rules/geo';
import {addPoint, gapsOf, judgeFix, moveSelected, pressHandle, type Sketch, sketchOf} from '../../rules/geo/sketch';

const UNDO_STEPS = 200;

export type Walk = 'off' | 'on' | 'weak' | 'denied' | 'approximate';

/** Editing, undo and walking with GPS, for a boundary that its form holds. */
export function useSketch(value: Boundary | null, onChange: (boundary: Boundary | null) => void) {
    const [{selected, next}, setCursor] = useState<Omit<Sketch, 'boundary'>>(sketchOf(null));
    const [past, setPast] = useState<Sketch[]>([]);
    const [walk, setWalk] = useState<Walk>('off');
    const [fixes, setFixes] = useState<LatLng[]>([]);
    /** Counts the points that came from outside the map, which may be out of view. */
    const [arrivals, setArrivals] = useState(0);

    // The form may put back another boundary, as when its draft is discarded.
    const isStillThere = selected && value?.[selected[0]]?.[selected[1]]?.[selected[2]];
    const sketch: Sketch = {boundary: value ?? [], selected: isStillThere ? selected : null, next};

    function show(edited: Sketch) {
        setCursor(edited);
        if (edited.boundary !== sketch.boundary) {
            onChange(edited.boundary.length > 0 ? edited.boundary : null);
        }
    }
    function edit(edited: Sketch) {
        if (edited.boundary !== sketch.boundary) {
            setPast([...past.slice(1 - UNDO_STEPS), sketch]);
        }
        show(edited);
    }
    function editAndFit(edited: Sketch) {
        edit(edited);
        setArrivals(arrivals + 1);
    }

    const onFix = useEffectEvent(({position, failure}: Fix) => {
        // Signal comes and goes under trees, so only a refused permission ends the walk.
        const verdict = position ? judgeFix(sketch, position) : 'weak';
        const isRefused = failure === 'denied' || failure === 'approximate';
        setWalk(isRefused ? failure : verdict === 'closed' ? 'off' : verdict === 'weak' ? 'weak' : 'on');
        if (position && verdict === 'add') {
            setFixes(before => [...before, position]);
            editAndFit(addPoint(sketch, position));
        }
    });
    const isWalking = walk === 'on' || walk === 'weak';
    useEffect(() => (isWalking ? watchLocation(fix => onFix(fix)) : undefined), [isWalking]);
    // A locked screen gets no fixes.
    useEffect(() => (isWalking ? keepAwake() : undefined), [isWalking]);

    return {
        sketch,
        edit,
        editAndFit,
        arrivals,
        canUndo: past.length > 0,
        undo() {
            setPast(past.slice(0, -1));
            show(past[past.length - 1]);
        },
        drag: (handleId: string, to: LatLng, isFirstMove: boolean) =>
            isFirstMove ? edit(moveSelected(pressHandle(sketch, handleId), to)) : show(moveSelected(sketch, to)),
        walk,
        isWalking,
        gaps: fixes.length > 0 ? gapsOf(sketch, fixes, isWalking) : [],
        toggleWalk() {
            setWalk(isWalking ? 'off' : 'on');
            // Beside a finished boundary, a walk traces a new part.
            if (!isWalking && next === 'nearest') {
                setCursor({selected: null, next: 'part'});
            }
        },
    };
}
