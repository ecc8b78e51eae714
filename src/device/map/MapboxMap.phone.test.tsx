import '@rnmapbox/maps/setup-jest';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {MapView} from '../../components/map/MapView';
import {queryClient} from '../../hooks/useRead';
import {PlaceContext} from '../../navigation/context';
import {lightTheme} from '../../styles/theme';
import {openImagery} from '.';

jest.mock('../runtime/config', () => ({mapboxToken: 'pk.test'}));
// The library's own stand-in lacks this promise and this event, which both native modules have.
NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror';

const ring = [
    [-53.46, -24.96],
    [-53.45, -24.96],
    [-53.45, -24.95],
];
const at = (lng, lat) => ({
    nativeEvent: {payload: JSON.stringify({geometry: {type: 'Point', coordinates: [lng, lat]}})},
});
const LAID_OUT = {nativeEvent: {layout: {width: 400, height: 400}}};
const drawn = (type, id?) => screen.UNSAFE_getAllByType(type).find(node => !id || node.props.id === id).props;

/** As a screen behind another, it reads nothing and so needs no database. */
async function show(scene) {
    render(
        <PaperProvider theme={lightTheme} settings={{icon: () => null}}>
            <QueryClientProvider client={queryClient}>
                <PlaceContext value={{isInFront: () => false}}>
                    <MapView label="Farm" shapes={[{id: 'a', boundary: [[ring]]}]} {...scene} />
                </PlaceContext>
            </QueryClientProvider>
        </PaperProvider>,
    );
    await act(async () => {});
    const frame = screen.UNSAFE_getByType(require('@rnmapbox/maps').MapView).children[0];
    await act(async () => fireEvent(frame, 'layout', LAID_OUT));
}

afterAll(() => queryClient.clear());

it('hands Mapbox closed rings, with telemetry off, and reports taps and drags', async () => {
    const [onPress, onDrag] = [jest.fn(), jest.fn()];
    await show({onPress, onDrag, selectedId: 'h', handles: [{id: 'h', kind: 'vertex', lat: -24.96, lng: -53.46}]});

    expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(JSON.parse(drawn('RNMBXShapeSource', 'shapes').shape).features[0].geometry.coordinates).toEqual([
        [[...ring, ring[0]]],
    ]);
    drawn('RNMBXMapView').onPress(at(-53.4, -24.9));
    drawn('RNMBXPointAnnotation').onMapboxPointAnnotationDragEnd(at(-53.5, -25));
    expect(onPress).toHaveBeenCalledWith({lat: -24.9, lng: -53.4});
    expect(onDrag).toHaveBeenCalledWith('h', {lat: -25, lng: -53.5}, true);
});

it('falls back to the grid when the map does not load, where a tap still selects', async () => {
    const onSelect = jest.fn();
    await show({onSelect});
    fireEvent(screen.UNSAFE_getByType(require('@rnmapbox/maps').MapView), 'layout', LAID_OUT);
    act(() => void drawn('RNMBXMapView').onMapChange({nativeEvent: {type: 'maploadingerror', payload: '{}'}}));

    const {onResponderGrant, onResponderRelease} = screen.getByLabelText('Farm').props;
    onResponderGrant({nativeEvent: {pageX: 300, pageY: 400, locationX: 300, locationY: 300}});
    onResponderRelease();
    expect(onSelect).toHaveBeenCalledWith('a');
    expect(screen.getByText('200 m')).toBeTruthy();

    await act(async () => fireEvent.press(screen.getByLabelText('Try the satellite imagery again')));
    expect(screen.queryByText('200 m')).toBeNull();
});

it('keeps Mapbox when a tile fails after the style has loaded', async () => {
    await show({});
    fireEvent(screen.UNSAFE_getByType(require('@rnmapbox/maps').MapView), 'layout', LAID_OUT);
    for (const type of [NativeModules.RNMBXModule.EventTypes.DidFinishLoadingStyle, 'maploadingerror']) {
        act(() => void drawn('RNMBXMapView').onMapChange({nativeEvent: {type, payload: '{}'}}));
    }
    expect(screen.queryByText('200 m')).toBeNull();
});

it('downloads the imagery square by square, and says why one failed', async () => {
    const {
        RNMBXOfflineModule: offline,
        RNMBXModule: {OfflineCallbackName},
    } = NativeModules;
    const [{createPack}, asked] = [offline, []];
    offline.createPack = options => {
        const event = asked.push(options.name) === 1 ? OfflineCallbackName.Progress : OfflineCallbackName.Error;
        setTimeout(() =>
            DeviceEventEmitter.emit(event, {payload: {name: options.name, percentage: 100, message: 'No signal'}}),
        );
        return createPack(options);
    };
    const failure = await (await openImagery()).download([{lat: -24.87, lng: -53.46}], () => {}).catch(error => error);
    expect([asked, failure.problems[0].params]).toEqual([['-53.75 -25', '-53.5 -25'], {reason: 'No signal'}]);
});
