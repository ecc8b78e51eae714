import {act, renderHook} from '@testing-library/react-native';
import {useState} from 'react';
import {moveTo} from '../../../testing/phone/geolocation';
import {native} from '../../../testing/phone/nativeModules';
import {pressHandle} from '../../rules/geo/sketch';
import {useSketch} from './useSketch';

const {activate, deactivate} = native.ReactNativeKCKeepAwake;
/** About 33 m. */
const STEP = 0.0003;
const pass = steps => steps.split(' ').forEach(([x, y]) => act(() => moveTo(y * STEP, x * STEP)));

function startWalking() {
    const {result} = renderHook(() => useSketch(...useState(null)));
    act(() => result.current.toggleWalk());
    return result;
}

beforeEach(() => jest.clearAllMocks());

test('the screen stays awake until the walk is back at its start', () => {
    const editor = startWalking();
    pass('00 10 20 21 22 12 02 01');
    expect([activate.mock.calls.length, deactivate.mock.calls.length]).toEqual([1, 0]);
    pass('00');
    expect(deactivate).toHaveBeenCalledTimes(1);
    expect(editor.current).toMatchObject({isWalking: false, gaps: []});
});

test('a corner passed without GPS is marked until a point is put there', () => {
    const editor = startWalking();
    pass('00 10 20 21 02 01 00');
    expect(editor.current.gaps).toHaveLength(1);
    act(() => editor.current.edit(pressHandle(editor.current.sketch, '0.0.3+')));
    expect(editor.current.gaps).toEqual([]);
});

test('a walk stopped far from its start has the way back marked', () => {
    const editor = startWalking();
    pass('00 10 20 21 22');
    expect(editor.current.gaps).toEqual([]);
    act(() => editor.current.toggleWalk());
    expect(editor.current.gaps).toHaveLength(1);
});
