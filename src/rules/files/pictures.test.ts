import {expect, test} from 'vitest';
import {blankPng, jpegHeaders} from '../../../testing/pictures';
import {isPictureFile, measurePicture, scaledSize} from './pictures';

const text = content => new TextEncoder().encode(content);
const measure = bytes => measurePicture({name: 'a.jpg', bytes});

test.each([
    ['photo', [4000, 3000], [1600, 1200]],
    ['photo', [640, 480], [640, 480]],
    ['photo', [30000, 2], [1600, 1]],
    ['scan', [3000, 4000], [1800, 2400]],
    // A4 at 300 dpi comes down to 211 dpi.
    ['scan', [2480, 3508], [1748, 2472]],
    ['scan', [600, 7000], [600, 7000]],
])('a %s of %j is kept at %j', (use, [width, height], expected) => {
    expect(Object.values(scaledSize({width, height}, use))).toEqual(expected);
});

test('a picture is measured upright', async () => {
    expect(await measure(jpegHeaders(40, 20, 3))).toMatchObject({width: 40, height: 20});
    expect(await measure(jpegHeaders(40, 20, 6))).toMatchObject({width: 20, height: 40});
    expect(await measure(blankPng(7, 9))).toMatchObject({type: 'png', width: 7, height: 9});
});

test('too many pixels are refused', async () => {
    expect(await measure(jpegHeaders(12000, 10000))).toMatchObject({width: 12000});
    await expect(measure(jpegHeaders(12001, 10000))).rejects.toThrow('tooManyPixels');
    await expect(measure(blankPng(1, 30001))).rejects.toThrow('tooManyPixels');
});

test.each([
    ['nothing', text('')],
    ['text', text('not a picture')],
    ['a cut header', jpegHeaders(40, 20).subarray(0, 30)],
    ['no height', jpegHeaders(40, 0)],
])('%s is not a picture', (_, bytes) => expect(measure(bytes)).rejects.toThrow('notAPhoto'));

test.each([
    ['scan.JPG', text('anything'), true],
    ['scan', jpegHeaders(4, 4), true],
    ['scan.jfif', jpegHeaders(4, 4), true],
    ['scan.webp', text('RIFF0000WEBPVP8 '), true],
    ['scan.pdf', text('%PDF-1.7'), false],
    ['scan.tif', text('II*\0'), false],
])('%s is told from other files', (name, bytes, expected) => expect(isPictureFile({name, bytes})).toBe(expected));
