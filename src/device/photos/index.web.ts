import {assertFileSize, MAX_PICKED_BYTES, type NamedBytes} from '../../rules/files';
import {
    measurePicture,
    PHOTO_QUALITY,
    type PictureUse,
    renamed,
    scaledSize,
    takeEach,
} from '../../rules/files/pictures';
import {refuse} from '../../rules/refusal';
import {chooseFiles} from '../files/fileInput.web';
import type {PhotoResult} from '.';

/** Only the browsers of phones and tablets open the camera from a file input. */
export const hasCamera = 'capture' in HTMLInputElement.prototype;

export async function scaledDown({name, bytes}: NamedBytes, use: PictureUse): Promise<NamedBytes> {
    await measurePicture({name, bytes});
    const image = await createImageBitmap(new Blob([bytes as BufferSource])).catch(() =>
        refuse('files.notAPhoto', '', {name}),
    );
    const {width, height} = scaledSize(image, use);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    // JPEG would turn what is transparent black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    image.close();
    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY});
    return {name: renamed(name, 'jpg'), bytes: new Uint8Array(await jpeg.arrayBuffer())};
}

const photosOf = (files: File[], use: PictureUse) =>
    takeEach(files, async file => {
        assertFileSize(file.size, MAX_PICKED_BYTES, file.name);
        return scaledDown({name: file.name, bytes: new Uint8Array(await file.arrayBuffer())}, use);
    });

export async function isCameraDenied(): Promise<boolean> {
    // Older browsers do not know this permission.
    const permission = await navigator.permissions.query({name: 'camera'}).catch(() => null);
    return hasCamera && permission?.state === 'denied';
}

export async function takePhoto(use: PictureUse): Promise<PhotoResult> {
    return photosOf(await chooseFiles({accept: 'image/*', capture: 'environment'}), use);
}

export async function choosePhotos(limit: number, use: PictureUse): Promise<PhotoResult> {
    const files = await chooseFiles({accept: 'image/*', multiple: limit > 1});
    if (files.length > limit) {
        refuse('errors.tooMany', '', {limit});
    }
    return photosOf(files, use);
}
