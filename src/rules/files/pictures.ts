import {isPicture, mimeOf, type NamedBytes, pictureExtensionOf} from '.';
import {Refusal, refuse} from '../refusal';

/** A scan is of a paper, and keeps more detail than a photo so that its small print can be read. */
export type PictureUse = 'photo' | 'scan';

export interface Size {
    width: number;
    height: number;
}

/** The longer side of a 4:3 picture, in pixels, once it is scaled down. For a scan that is about 200 dpi on A4. */
export const LONGER_SIDE = {photo: 1600, scan: 2400};
export const MAX_SCAN_PIXELS = 2400 * 1800;
export const PHOTO_QUALITY = 0.8;
/** A picture is decoded whole before it is scaled, and a small file can hold any number of pixels. */
export const PICTURE_LIMITS = {megapixels: 120, side: 30_000};

/** Whether a picked file is a picture, or says that it is. */
export function isPictureFile({name, bytes}: NamedBytes): boolean {
    const mime = mimeOf(name);
    const isWebP = String.fromCharCode(...bytes.subarray(8, 15)) === 'WEBPVP8';
    return isPicture(mime) || (mime === mimeOf('') && (isWebP || pictureExtensionOf(bytes) !== null));
}

/** A picture's type, its EXIF orientation and its size when upright, read from its header alone. */
export async function measurePicture({name, bytes}: NamedBytes): Promise<Size & {type?: string; orientation: number}> {
    const {imageMeta} = await import('image-meta');
    const header = await Promise.resolve(bytes)
        .then(imageMeta)
        .catch(() => null);
    const {type, width, height, orientation = 1} = header ?? {};
    if (!width || !height) {
        return refuse('files.notAPhoto', '', {name});
    }
    if (width * height > PICTURE_LIMITS.megapixels * 1e6 || Math.max(width, height) > PICTURE_LIMITS.side) {
        refuse('files.tooManyPixels', '', {name, width, height, ...PICTURE_LIMITS});
    }
    const isSideways = orientation >= 5 && orientation <= 8;
    return {type, orientation, ...(isSideways ? {width: height, height: width} : {width, height})};
}

/** The size to keep a picture at. A scan is limited by area, so that a long till receipt keeps its width. */
export function scaledSize({width, height}: Size, use: PictureUse): Size {
    const fit =
        use === 'scan' ? Math.sqrt(MAX_SCAN_PIXELS / (width * height)) : LONGER_SIDE.photo / Math.max(width, height);
    const scaled = (side: number) => Math.max(1, Math.round(side * Math.min(1, fit)));
    return {width: scaled(width), height: scaled(height)};
}

/** The name of a picture that was saved again as this type. */
export const renamed = (name: string, extension: string) => `${name.replace(/\.\w+$/, '')}.${extension}`;

/** Takes pictures in one at a time, to spare memory. One that is refused does not spoil the others. */
export async function takeEach<T>(
    picked: T[],
    take: (one: T) => Promise<NamedBytes>,
): Promise<(NamedBytes | Refusal)[]> {
    const results = [];
    for (const one of picked) {
        results.push(await take(one).catch(error => (error instanceof Refusal ? error : Promise.reject(error))));
    }
    return results;
}
