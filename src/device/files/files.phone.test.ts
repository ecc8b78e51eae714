import {appendFile, files} from '@dr.pogodin/react-native-fs';
import {native} from '../../../testing/phone/nativeModules';
import {MEGABYTE} from '../../rules/files';
import {sha256} from '../crypto/digest';
import {pathOfUri} from './disk';
import {pickFile, shareFile, viewFile} from './files';
import {fileStore} from './fileStore';

const bytes = Uint8Array.of(1, 2, 3);

function offer(document, content) {
    native.RNDocumentPicker.pick.mockResolvedValueOnce([{uri: 'content://1', name: null, size: null, ...document}]);
    native.RNDocumentPicker.keepLocalCopy.mockImplementation(async () => {
        files.set('/caches/a b/picked', content);
        return [content ? {status: 'success', localUri: 'file:///caches/a%20b/picked'} : {status: 'error'}];
    });
}

beforeEach(() => files.clear());

describe('picking', () => {
    test('cancelling gives nothing', async () => {
        expect(await pickFile()).toBeNull();
    });

    test('reads a file of several pieces whole, and leaves no copy', async () => {
        const content = Buffer.alloc(7 * MEGABYTE + 1, 'field');
        offer({name: 'talhões.kml'}, content);
        const file = await pickFile();
        expect([file.name, content.equals(file.bytes), files.size]).toEqual(['talhões.kml', true, 0]);
    });

    test.each([2 * MEGABYTE, null])('refuses a file past the limit when its size is given as %s', async size => {
        offer({size}, Buffer.alloc(2 * MEGABYTE));
        await expect(pickFile(MEGABYTE)).rejects.toThrow('files.tooLarge');
        expect(files.size).toBe(0);
    });

    test('says so when the copy fails', async () => {
        offer({}, null);
        await expect(pickFile()).rejects.toThrow('files.unreadable');
    });
});

describe('sharing', () => {
    test('keeps a name with slashes and signs inside the outbox', async () => {
        expect(await shareFile({name: '../Safra 2026/27 #1 100%.pdf', bytes})).toBe(true);
        const [
            {
                urls: [url],
                type,
            },
        ] = native.RNShare.open.mock.lastCall;
        expect(type).toBe('application/pdf');
        expect(url).not.toMatch(/[# ]/);
        expect(pathOfUri(url)).toMatch(/^\/caches\/outbox\/[\w-]+\/-Safra 2026-27 #1 100%\.pdf$/);
        expect([...files.get(pathOfUri(url))]).toEqual([1, 2, 3]);
    });

    test('tells a dismissed sheet from a shared file', async () => {
        native.RNShare.open.mockResolvedValueOnce({success: false, dismissedAction: true});
        expect(await shareFile({name: 'a.pdf', bytes})).toBe(false);
    });

    test('says so when no app opens the file', async () => {
        native.RNDocumentViewer.viewDocument.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
        await expect(viewFile({name: 'a.kml', bytes})).rejects.toThrow('files.noApp');
    });
});

describe('the file store', () => {
    test('keeps each store apart, and takes the same file twice at once', async () => {
        const hash = await sha256(bytes);
        expect(hash).toBe('039058c6f2c0cb492c533b0a4d14ef77cc0f78abccced5287d84a1a2011cfb81');
        await Promise.all(['demo', 'real', 'real'].map(store => fileStore.write(store, hash, bytes)));
        await fileStore.clear('demo');
        await fileStore.clear('demo');
        expect([await fileStore.read('demo', hash), await fileStore.read('real', hash)]).toEqual([null, bytes]);
    });

    test('a write cut short by a full disk does not count as the file', async () => {
        appendFile.mockRejectedValueOnce(new Error('ENOSPC'));
        await expect(fileStore.write('real', 'cut', bytes)).rejects.toThrow('ENOSPC');
        expect(await fileStore.has('real', 'cut')).toBe(false);
        expect(await fileStore.hashes('real')).toEqual([]);
        await fileStore.write('real', 'cut', bytes);
        expect(await fileStore.read('real', 'cut')).toEqual(bytes);
        expect(await fileStore.hashes('real')).toEqual(['cut']);
    });
});
