import {PermissionsAndroid, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {asPhoto, choosePhotos, takePhoto} from './photos';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('a cancelled picker gives no photos', async () => {
    expect([await takePhoto(), await choosePhotos(3)]).toEqual([[], []]);
});

test('asks for a scaled photo, and names it by its bytes', async () => {
    launchImageLibrary.mockResolvedValueOnce({assets: [{base64: '/9j/4A==', type: 'image/heic', fileName: 'a.heic'}]});
    expect(await choosePhotos(2)).toEqual([{name: 'photo.jpg', bytes: Uint8Array.of(255, 216, 255, 224)}]);
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({maxWidth: 1600, maxHeight: 1600, selectionLimit: 2});
});

test('an unreadable picture is named, and the others are kept', async () => {
    launchImageLibrary.mockResolvedValueOnce({assets: [{fileName: 'a.gif', base64: 'R0lG'}, {base64: 'iVBORw=='}]});
    expect(await choosePhotos(2)).toMatchObject([{problems: [{params: {name: 'a.gif'}}]}, {name: 'photo.png'}]);
});

test('a large picture that is attached as a file is sent to the photo picker', async () => {
    const small = {name: 'a.jpg', bytes: new Uint8Array(2 * 1024 * 1024)};
    expect((await asPhoto(small)) === small).toBe(true);
    await expect(asPhoto({name: 'b.jpg', bytes: new Uint8Array(small.bytes.length + 1)})).rejects.toThrow(
        'chooseAsPhoto',
    );
});

test('a denied camera is told apart on both platforms', async () => {
    launchCamera.mockResolvedValueOnce({errorCode: 'permission'});
    expect(await takePhoto()).toBe('denied');

    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('never_ask_again');
    expect(await takePhoto()).toBe('denied');
});

test.each([
    [{errorCode: 'camera_unavailable'}, 'files.noCamera'],
    [{errorCode: 'others', errorMessage: 'Activity error'}, 'Activity error'],
])('%j is an error', async (reply, message) => {
    launchCamera.mockResolvedValueOnce(reply);
    await expect(takePhoto()).rejects.toThrow(message);
});
