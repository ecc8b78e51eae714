import {fireEvent, render, renderHook, screen} from '@testing-library/react-native';
import {isNewTap} from '../controls/doubleTap';
import {Figures} from '../detail/Figures';
import {useMapGestures} from './useMapGestures';

const tapAt = (timeStamp): any => ({timeStamp, nativeEvent: {pageX: 90, pageY: 300, locationX: 90, locationY: 100}});

test('the second half of a double tap drops no point on a map that came up under it', () => {
    const onPress = jest.fn();
    const viewport = {camera: {x: 0.3, y: 0.6, scale: 1e6}, size: {width: 390, height: 400}};
    const map = renderHook(() => useMapGestures(viewport, {onPress}, {} as any, false)).result.current;
    isNewTap(tapAt(1000));
    for (const time of [1200, 2000]) {
        map.onResponderGrant(tapAt(time));
        map.onResponderRelease(tapAt(time));
    }
    expect(onPress).toHaveBeenCalledTimes(1);
});

test('nor does it open a figure', () => {
    const onPress = jest.fn();
    render(<Figures figures={[{label: 'Planted', value: '12 ha', onPress}]} />);
    isNewTap(tapAt(5000));
    [5200, 6000].forEach(time => fireEvent.press(screen.getByRole('button'), tapAt(time)));
    expect(onPress).toHaveBeenCalledTimes(1);
});
