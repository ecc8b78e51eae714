import type {DraftOf, FieldsOf} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {Target} from '../../entities/Target';
import type {CountUnit} from '../../entities/visitRecord';
import {derivedId} from '../../lib/ids';
import {memoize} from '../../lib/lists';
import {t} from '../../locales';
import type {targets} from '../../locales/targets';
import {starterCropId, type StarterCropKey} from '../../rules/harvest/starterCrops';
import {PRESENCE} from '../../rules/scouting/verdict';

export type ListedTarget = FieldsOf<typeof Target> & {id: string};
export type StarterTargetKey = keyof typeof targets.starters;

type Level = [fromStage: string, untilStage: string, unit: CountUnit, grain: number, seed?: number];
type Starter = Partial<Omit<DraftOf<typeof Target>, 'levels' | 'source'>> & {
    crop: StarterCropKey;
    source: keyof typeof targets.sources;
    levels: Level[];
};

// prettier-ignore
const STARTERS: Record<StarterTargetKey, Starter> = {
    stinkBugs: {crop: 'soybean', source: 'embrapaQuoted', levels: [['R3', 'R7', 'perMetre', 2, 1]]},
    caterpillars: {crop: 'soybean', source: 'embrapaCaterpillars', levels: [['', '', 'perMetre', 20]]},
    defoliation: {crop: 'soybean', source: 'embrapa',
        levels: [['', 'R1', 'percentOfLeaf', 30], ['R1', '', 'percentOfLeaf', 15]]},
    podsAttacked: {crop: 'soybean', source: 'embrapa', levels: [['', '', 'percentOfPods', 10]]},
    helicoverpa: {crop: 'soybean', source: 'unconfirmed', levels: [['', 'R1', 'perMetre', 4], ['R1', '', 'perMetre', 2]]},
    asianRust: {crop: 'soybean', kind: 'disease', source: 'rust', levels: [['', '', 'percentOfLeaf', PRESENCE]],
        spreadKm: 25, fromStage: 'V4', untilStage: 'R7'},
    horseweed: {crop: 'soybean', kind: 'weed', source: 'noLevel', levels: []},
    sourgrass: {crop: 'soybean', kind: 'weed', source: 'noLevel', levels: []},
    greenBellyStinkBug: {crop: 'maize', source: 'maisSoja', levels: [['', 'V5', 'perPlant', 0.2]]},
    leafhopper: {crop: 'maize', source: 'maisSoja', levels: [['', '', 'perPlant', PRESENCE]]},
    fallArmyworm: {crop: 'maize', source: 'unconfirmed', levels: [['', '', 'percentOfPlants', 20]]},
    aphids: {crop: 'wheat', source: 'agrolink',
        levels: [['', 'Z30', 'percentOfPlants', 10], ['Z30', 'Z50', 'perTiller', 10], ['Z50', 'Z86', 'perEar', 10]]},
};

export const starterTargetId = memoize((key: StarterTargetKey) => derivedId(Target.name, key));

/** In the user's language. */
export function starterTargets(): ListedTarget[] {
    return (Object.keys(STARTERS) as StarterTargetKey[]).map(key => {
        const {crop, source, levels, ...rest} = STARTERS[key];
        const fields = parseFields(Target, {
            ...rest,
            name: t(`targets.starters.${key}`),
            cropId: starterCropId(crop),
            source: t(`targets.sources.${source}`),
            isExample: true,
            levels: levels.map(([fromStage, untilStage, countUnit, grain, seed]) => ({
                fromStage,
                untilStage,
                countUnit,
                grain,
                seed,
            })),
        });
        return {...fields, id: starterTargetId(key)};
    });
}
