import {assertFileSize, MAX_PHOTO_SIDE, MAX_PICKED_BYTES, type NamedBytes, PHOTO_QUALITY} from '../rules/files';
import {Refusal, refuse} from '../rules/refusal';
import {chooseFiles} from './fileInput.web';
import type {PhotoResult} from './photos';

/** Only the browsers of phones and tablets open the camera from a file input. */
export const hasCamera = 'capture' in HTMLInputElement.prototype;

async function scaledDown(file: File): Promise<NamedBytes> {
    assertFileSize(file.size, MAX_PICKED_BYTES, file.name);
    const image = await createImageBitmap(file).catch(() => refuse('files.notAPhoto', '', {name: file.name}));
    const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.width, image.height));
    const [width, height] = [image.width, image.height].map(side => Math.max(1, Math.round(side * scale)));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    // JPEG would turn what is transparent black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    image.close();
    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY});
    return {name: `${file.name.replace(/\.\w+$/, '')}.jpg`, bytes: new Uint8Array(await jpeg.arrayBuffer())};
}

export const asPhoto = ({name, bytes}: NamedBytes) => scaledDown(new File([bytes as BufferSource], name));

const photoOf = (file: File) =>
    scaledDown(file).catch(error => (error instanceof Refusal ? error : Promise.reject(error)));

export async function isCameraDenied(): Promise<boolean> {
    // Older browsers do not know this permission.
    const permission = await navigator.permissions.query({name: 'camera'}).catch(() => null);
    return hasCamera && permission?.state === 'denied';
}

export async function takePhoto(): Promise<PhotoResult> {
    return Promise.all((await chooseFiles({accept: 'image/*', capture: 'environment'})).map(photoOf));
}

export async function choosePhotos(limit: number): Promise<PhotoResult> {
    const files = await chooseFiles({accept: 'image/*', multiple: limit > 1});
    if (files.length > limit) {
        refuse('errors.tooMany', '', {limit});
    }
    return Promise.all(files.map(photoOf));
}
