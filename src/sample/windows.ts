import {parseFields} from '../entities/core/parse';
import {PlantingWindow, plantingWindowId} from '../entities/PlantingWindow';
import {starterCropId} from '../rules/harvest/starterCrops';
import {PERIODS} from '../rules/harvest/plantingWindows';
import type {Sample} from './sample';

/** Made up, in the shape that western Paraná's windows have. `from` is the first period of `risks`. */
const EXAMPLES = [
    {crop: 'soybean', secondCrop: false, soil: null, from: 25, risks: [30, 20, 20, 20, 20, 20, 20, 20, 20, 30, 40]},
    {crop: 'maize', secondCrop: false, soil: null, from: 23, risks: [30, 20, 20, 20, 20, 20, 20, 20, 20, 30]},
    {crop: 'maize', secondCrop: true, soil: 'clay', from: 0, risks: [20, 20, 20, 20, 30, 40]},
    {crop: 'maize', secondCrop: true, soil: 'medium', from: 0, risks: [20, 20, 20, 30, 40]},
    {crop: 'wheat', secondCrop: false, soil: null, from: 9, risks: [30, 20, 20, 20, 20, 30, 40]},
] as const;

export function addWindows(sample: Sample, town: string): void {
    for (const {crop, from, risks, ...keys} of EXAMPLES) {
        const window = parseFields(PlantingWindow, {
            ...keys,
            cropId: starterCropId(crop),
            town,
            state: 'PR',
            water: 'rainfed',
            isExample: true,
            risks: Array.from({length: PERIODS}, (_, period) => risks[period - from] ?? 0),
        });
        sample.add(PlantingWindow, {...window, id: plantingWindowId(window)});
    }
}
