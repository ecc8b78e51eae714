import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import {PermissionsAndroid, Platform} from 'react-native';
import {type Asset, type ImagePickerResponse, launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {toByteArray} from 'react-native-quick-base64';
import {type NamedBytes, pictureExtensionOf} from '../../rules/files';
import {newId} from '../../lib/ids';
import {
    LONGER_SIDE,
    measurePicture,
    PHOTO_QUALITY,
    type PictureUse,
    renamed,
    scaledSize,
    takeEach,
} from '../../rules/files/pictures';
import {type Refusal, refuse} from '../../rules/refusal';
import {appendBytes, createEmptyFile, readBytes, removePath, uriOfPath} from '../files/disk';

/** No photos when the user cancels. One that cannot be read does not spoil the others. */
export type PhotoResult = (NamedBytes | Refusal)[] | 'denied';

const optionsFor = (use: PictureUse) =>
    ({
        mediaType: 'photo',
        maxWidth: LONGER_SIDE[use],
        maxHeight: LONGER_SIDE[use],
        quality: PHOTO_QUALITY,
        includeBase64: true,
        // Has iOS hand over a JPEG in place of a HEIC.
        assetRepresentationMode: 'compatible',
    } as const);

export const hasCamera = true;

/** A JPEG, PNG or WebP, scaled down for its use. */
export async function scaledDown({name, bytes}: NamedBytes, use: PictureUse): Promise<NamedBytes> {
    const notAPhoto = () => refuse('files.notAPhoto', '', {name});
    const {type = '', width, height} = await measurePicture({name, bytes});
    if (!['jpg', 'png', 'webp'].includes(type)) {
        notAPhoto();
    }
    // JPEG would turn what is transparent black.
    const [format, extension] = type === 'png' ? (['png', 'png'] as const) : (['jpeg', 'jpg'] as const);
    const paths = [`${CachesDirectoryPath}/${newId()}.${type}`];
    try {
        await createEmptyFile(paths[0]);
        await appendBytes(paths[0], bytes);
        const {path, size} = await ImageEditor.cropImage(uriOfPath(paths[0]), {
            offset: {x: 0, y: 0},
            size: {width, height},
            displaySize: scaledSize({width, height}, use),
            quality: PHOTO_QUALITY,
            format,
        }).catch(notAPhoto);
        paths.push(path);
        return {name: renamed(name, extension), bytes: await readBytes(path, 0, size)};
    } finally {
        await Promise.all(paths.map(removePath));
    }
}

async function photoOf({base64 = '', fileName: name = 'photo'}: Asset, use: PictureUse): Promise<NamedBytes> {
    const picked = {name, bytes: toByteArray(base64, true)};
    const {width, height} = await measurePicture(picked);
    // Android scales a HEIC or WebP into a JPEG and still reports the first type, so the bytes decide. When its
    // scaling fails, it hands over the original.
    const isScaled = pictureExtensionOf(picked.bytes) && Math.max(width, height) <= LONGER_SIDE[use];
    const {bytes} = isScaled ? picked : await scaledDown(picked, use);
    return {name: `photo.${pictureExtensionOf(bytes)}`, bytes};
}

async function resultOf(
    {errorCode, errorMessage, assets = []}: ImagePickerResponse,
    use: PictureUse,
): Promise<PhotoResult> {
    switch (errorCode) {
        case undefined:
            return takeEach(assets, asset => photoOf(asset, use));
        case 'permission':
            return 'denied';
        case 'camera_unavailable':
            return refuse('files.noCamera');
        default:
            throw new Error(errorMessage ?? errorCode);
    }
}

export async function takePhoto(use: PictureUse): Promise<PhotoResult> {
    // With the permission in the manifest, the picker fails on Android unless the app has asked for it.
    if (Platform.OS === 'android' && (await PermissionsAndroid.request('android.permission.CAMERA')) !== 'granted') {
        return 'denied';
    }
    return resultOf(await launchCamera(optionsFor(use)), use);
}

export async function choosePhotos(limit: number, use: PictureUse): Promise<PhotoResult> {
    return resultOf(await launchImageLibrary({...optionsFor(use), selectionLimit: limit}), use);
}

/** Phones tell of a denied camera only when it is asked for. */
export async function isCameraDenied(): Promise<boolean> {
    return false;
}
