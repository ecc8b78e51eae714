import {PermissionsAndroid, Platform} from 'react-native';
import {type Asset, type ImagePickerResponse, launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {toByteArray} from 'react-native-quick-base64';
import {
    MAX_PHOTO_SIDE,
    MAX_UNSCALED_PHOTO_BYTES,
    type NamedBytes,
    PHOTO_QUALITY,
    pictureExtensionOf,
} from '../rules/files';
import {Refusal, refuse} from '../rules/refusal';

/** No photos when the user cancels. One that cannot be read does not spoil the others. */
export type PhotoResult = (NamedBytes | Refusal)[] | 'denied';

const OPTIONS = {
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_SIDE,
    maxHeight: MAX_PHOTO_SIDE,
    quality: PHOTO_QUALITY,
    includeBase64: true,
    // Has iOS hand over a JPEG in place of a HEIC.
    assetRepresentationMode: 'compatible',
} as const;

export const hasCamera = true;

function photoOf({base64 = '', fileName = 'photo'}: Asset): NamedBytes | Refusal {
    const bytes = toByteArray(base64, true);
    // Android scales a HEIC or WebP into a JPEG and still reports the first type, so the bytes decide.
    const extension = pictureExtensionOf(bytes);
    return extension
        ? {name: `photo.${extension}`, bytes}
        : new Refusal([{path: '', key: 'files.notAPhoto', params: {name: fileName}}]);
}

function resultOf({errorCode, errorMessage, assets = []}: ImagePickerResponse): PhotoResult {
    switch (errorCode) {
        case undefined:
            return assets.map(photoOf);
        case 'permission':
            return 'denied';
        case 'camera_unavailable':
            return refuse('files.noCamera');
        default:
            throw new Error(errorMessage ?? errorCode);
    }
}

export async function takePhoto(): Promise<PhotoResult> {
    // With the permission in the manifest, the picker fails on Android unless the app has asked for it.
    if (Platform.OS === 'android' && (await PermissionsAndroid.request('android.permission.CAMERA')) !== 'granted') {
        return 'denied';
    }
    return resultOf(await launchCamera(OPTIONS));
}

export async function choosePhotos(limit: number): Promise<PhotoResult> {
    return resultOf(await launchImageLibrary({...OPTIONS, selectionLimit: limit}));
}

/** A picture that was picked as a file. On phones only the photo picker can scale one. */
export async function asPhoto(file: NamedBytes): Promise<NamedBytes> {
    return file.bytes.length > MAX_UNSCALED_PHOTO_BYTES ? refuse('files.chooseAsPhoto', '', {name: file.name}) : file;
}

/** Phones tell of a denied camera only when it is asked for. */
export async function isCameraDenied(): Promise<boolean> {
    return false;
}
