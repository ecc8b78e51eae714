import {files} from '@dr.pogodin/react-native-fs';
import {PermissionsAndroid, Platform} from 'react-native';
import {camera, gallery, native} from '../../../testing/phone/nativeModules';
import {blankPng, jpegHeaders} from '../../../testing/pictures';
import {pathOfUri} from '../files/disk';
import {choosePhotos, scaledDown, takePhoto} from '.';

const asset = (bytes, fileName) => ({base64: Buffer.from(bytes).toString('base64'), fileName});

beforeEach(() => {
    native.RNCImageEditor.cropImage
        .mockReset()
        .mockImplementation(async (uri, {displaySize: {width, height}, format}) => {
            expect(files.get(pathOfUri(uri)).length).toBeGreaterThan(0);
            const bytes = (format === 'png' ? blankPng : jpegHeaders)(width, height);
            files.set('/caches/scaled', Buffer.from(bytes));
            return {path: '/caches/scaled', size: bytes.length};
        });
});
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('a cancelled picker gives no photos', async () => {
    expect([await takePhoto('photo'), await choosePhotos(3, 'photo')]).toEqual([[], []]);
});

test.each([
    ['photo', 1600],
    ['scan', 2400],
])('asks for a scaled %s, and names it by its bytes', async (use, side) => {
    const bytes = jpegHeaders(side, 900);
    gallery.mockResolvedValueOnce({assets: [asset(bytes, 'a.heic')]});
    expect(await choosePhotos(2, use)).toEqual([{name: 'photo.jpg', bytes}]);
    expect(gallery.mock.lastCall[0]).toMatchObject({maxWidth: side, maxHeight: side, selectionLimit: 2});
    expect(native.RNCImageEditor.cropImage).not.toHaveBeenCalled();
});

test('a photo that the picker left at full size is scaled', async () => {
    camera.mockResolvedValueOnce({assets: [asset(jpegHeaders(4000, 3000))]});
    expect(await takePhoto('photo')).toEqual([{name: 'photo.jpg', bytes: jpegHeaders(1600, 1200)}]);
});

test('an unreadable picture is named, and the others are kept', async () => {
    gallery.mockResolvedValueOnce({assets: [asset('GIF', 'a.gif'), asset(blankPng(8, 8))]});
    expect(await choosePhotos(2, 'photo')).toMatchObject([
        {problems: [{params: {name: 'a.gif'}}]},
        {name: 'photo.png'},
    ]);
});

test('an attached picture is scaled whole and upright, and leaves no file behind', async () => {
    const scan = await scaledDown({name: 'Deed.jpeg', bytes: jpegHeaders(4000, 3000, 6)}, 'scan');
    expect(scan).toEqual({name: 'Deed.jpg', bytes: jpegHeaders(1800, 2400)});
    expect(native.RNCImageEditor.cropImage.mock.lastCall[1]).toMatchObject({
        offset: {x: 0, y: 0},
        size: {width: 3000, height: 4000},
    });
    expect((await scaledDown({name: 'Map', bytes: blankPng(80, 60)}, 'scan')).name).toBe('Map.png');
    expect([...files.keys()]).toEqual([]);
});

test('a picture of too many pixels is never decoded, and one that cannot be decoded is refused', async () => {
    await expect(scaledDown({name: 'a.jpg', bytes: jpegHeaders(20000, 20000)}, 'scan')).rejects.toThrow(
        'tooManyPixels',
    );
    expect(native.RNCImageEditor.cropImage).not.toHaveBeenCalled();

    native.RNCImageEditor.cropImage.mockRejectedValueOnce(new Error('Image format not supported'));
    await expect(scaledDown({name: 'a.jpg', bytes: jpegHeaders(40, 20)}, 'scan')).rejects.toThrow('notAPhoto');
    expect([...files.keys()]).toEqual([]);
});

test('a denied camera is told apart on both platforms', async () => {
    camera.mockResolvedValueOnce({errorCode: 'permission'});
    expect(await takePhoto('photo')).toBe('denied');

    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('never_ask_again');
    expect(await takePhoto('photo')).toBe('denied');
});

test.each([
    [{errorCode: 'camera_unavailable'}, 'files.noCamera'],
    [{errorCode: 'others', errorMessage: 'Activity error'}, 'Activity error'],
])('%j is an error', async (reply, message) => {
    camera.mockResolvedValueOnce(reply);
    await expect(takePhoto('photo')).rejects.toThrow(message);
});
