import NetInfo from '@react-native-community/netinfo';
import {watchNetwork} from '.';

test('never probes an outside address', () => {
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('an unknown link counts as online', () => {
    const seen = [];
    watchNetwork(isOnline => seen.push(isOnline));
    [true, false, null].forEach(isConnected => NetInfo.addEventListener.mock.lastCall[0]({isConnected}));
    expect(seen).toEqual([true, false, true]);
});
