import {derivedId} from '../../lib/ids';
import {memoize} from '../../lib/lists';
import {fold} from '../../lib/text';

export const STARTER_CROP_KEYS = ['soybean', 'maize', 'wheat', 'beans', 'cotton', 'rice', 'coffee'] as const;
export type StarterCropKey = (typeof STARTER_CROP_KEYS)[number];

const OTHER_NAMES: Record<StarterCropKey, string[]> = {
    soybean: ['soja', 'soy', 'soya', 'soybeans'],
    maize: ['milho', 'corn'],
    wheat: ['trigo'],
    beans: ['feijao', 'bean'],
    cotton: ['algodao'],
    rice: ['arroz'],
    coffee: ['cafe'],
};

export const starterCropId = memoize((key: StarterCropKey) => derivedId('crop', key));

/** The starter crop that a word names, in either language. */
function starterKeyOf(text: string): StarterCropKey | null {
    const name = fold(text);
    return STARTER_CROP_KEYS.find(key => key === name || OTHER_NAMES[key].includes(name)) ?? null;
}

/** The crop that a file means: by its name in the catalogue, else by a starter crop's name in either language. */
export function cropNamed<Crop extends {name: string; starterKey: StarterCropKey | null}>(
    crops: readonly Crop[],
    text: string,
): Crop | undefined {
    const key = starterKeyOf(text);
    return crops.find(crop => fold(crop.name) === fold(text)) ?? crops.find(crop => key && crop.starterKey === key);
}
