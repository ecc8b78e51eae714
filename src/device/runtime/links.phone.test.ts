import {Linking} from 'react-native';
import {callPhone, messagePhone, openInMaps} from './links';

test.each([
    [() => callPhone(' +55 (45) 99912-3456'), 'tel:+5545999123456'],
    [() => callPhone('*21*45#'), 'tel:2145'],
    [() => messagePhone('45 3222', 'Olá & até'), 'sms:453222&body=Ol%C3%A1%20%26%20at%C3%A9'],
    [() => openInMaps({lat: -24.95, lng: 1e-7}, 'A&B (2)'), 'maps://?ll=-24.950000,0.000000&q=A%26B%20%282%29'],
])('link %# keeps typed text out of the address', async (open, url) => {
    Linking.openURL.mockResolvedValueOnce();
    await open();
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('a tablet with no dialler says so', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
    await expect(callPhone('190')).rejects.toThrow('files.noApp');
});
