import type {DraftOf} from '../../entities/core/entity';
import {Crop} from '../../entities/Crop';
import {t} from '../../locales';
import type {crops} from '../../locales/crops';
import {STARTER_CROP_KEYS, starterCropId, type StarterCropKey} from '../../rules/harvest/starterCrops';
import type {Transaction} from '../database';

type StarterStage = [code: string, name: keyof typeof crops.stageNames, day: number, key?: true];
type Starter = Omit<DraftOf<typeof Crop>, 'name' | 'stages'> & {stages: StarterStage[]};

// prettier-ignore
const STARTERS: Record<StarterCropKey, Starter> = {
    soybean: {
        cycleDays: 125, priceCents: 120_00, usualYieldKgHa: 3600, thousandGrainG: 160,
        stages: [
            ['VE', 'emergence', 7, true], ['V4', 'vegetative', 28], ['R1', 'flowering', 48, true],
            ['R3', 'podSet', 62], ['R5', 'grainFill', 78, true], ['R7', 'ripening', 108, true], ['R8', 'maturity', 120],
        ],
    },
    maize: {
        cycleDays: 140, priceCents: 60_00, usualYieldKgHa: 6000, thousandGrainG: 320,
        stages: [
            ['VE', 'emergence', 6, true], ['V4', 'fourLeaves', 22, true], ['V8', 'eightLeaves', 40],
            ['VT', 'tasselling', 62, true], ['R3', 'milk', 84], ['R5', 'dent', 105, true], ['R6', 'maturity', 125],
        ],
    },
    wheat: {
        cycleDays: 125, priceCents: 75_00, usualYieldKgHa: 3000, thousandGrainG: 35,
        stages: [
            ['Z10', 'emergence', 8], ['Z21', 'tillering', 25, true], ['Z31', 'stemElongation', 48],
            ['Z55', 'heading', 70, true], ['Z75', 'milk', 90, true], ['Z92', 'maturity', 120],
        ],
    },
    beans: {
        cycleDays: 90, priceCents: 220_00, usualYieldKgHa: 1800, thousandGrainG: 250,
        stages: [
            ['V1', 'emergence', 6], ['V4', 'vegetative', 22, true], ['R6', 'flowering', 42, true],
            ['R7', 'podSet', 50], ['R8', 'grainFill', 62, true], ['R9', 'maturity', 82],
        ],
    },
    // Seed cotton, by the 15 kg arroba.
    cotton: {
        cycleDays: 180, sackKg: 15, priceCents: 55_00, usualYieldKgHa: 4400,
        stages: [
            ['V0', 'emergence', 7], ['B1', 'firstSquare', 35, true], ['F1', 'flowering', 60, true],
            ['C1', 'openBoll', 120, true], ['Cn', 'maturity', 165],
        ],
    },
    rice: {
        cycleDays: 130, sackKg: 50, priceCents: 80_00, usualYieldKgHa: 7500, thousandGrainG: 26,
        stages: [
            ['S3', 'emergence', 10], ['V4', 'tillering', 28, true], ['R1', 'panicle', 65, true],
            ['R4', 'flowering', 92, true], ['R6', 'grainFill', 105], ['R9', 'maturity', 125],
        ],
    },
    coffee: {
        perennial: true, cycleDays: 330, priceCents: 1800_00, usualYieldKgHa: 1700,
        stages: [
            ['1', 'dormantBud', 0], ['4', 'flowering', 85, true], ['6', 'pinhead', 115],
            ['7', 'fruitGrowth', 150, true], ['8', 'grainFill', 200, true], ['10', 'ripening', 290, true],
        ],
    },
};

/** The crops that a new organisation starts with, named in the user's language. */
export function starterCrops(): (DraftOf<typeof Crop> & {id: string})[] {
    return STARTER_CROP_KEYS.map(starterKey => ({
        ...STARTERS[starterKey],
        id: starterCropId(starterKey),
        starterKey,
        name: t(`crops.starters.${starterKey}`),
        priceIsExample: true,
        stages: STARTERS[starterKey].stages.map(([code, name, day, key]) => ({
            code,
            name: t(`crops.stageNames.${name}`),
            day,
            key,
        })),
    }));
}

export async function addStarterCatalogue(transaction: Transaction): Promise<void> {
    await transaction.saveMany(Crop, starterCrops());
}
