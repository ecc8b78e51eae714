import {z} from 'zod';
import {list, name} from '../../src/entities/core/fields';
import {count, dose, observation, spray} from '../../src/entities/visitRecord';
import {fold} from '../../src/lib/text';
import {cropNamed} from '../../src/rules/harvest/starterCrops';
import {refuse} from '../../src/rules/refusal';
import {stageRank} from '../../src/rules/scouting/stages';
import {tanksFor} from '../../src/rules/scouting/tanks';
import {meanOf, verdictOf} from '../../src/rules/scouting/verdict';
import {starterCrops} from '../../src/services/harvest/starterCatalogue';
import {starterTargets} from '../../src/services/scouting/starterTargets';
import {aimedAt} from '../../src/services/scouting/targets';

export const scoutingCases = list(
    z.looseObject({
        crop: name(),
        pest: name(),
        stage: name(),
        forSeed: z.boolean().default(false),
        counts: z.array(count()).min(1),
    }),
);

export const tankCases = list(
    z.looseObject({areaHa: spray.shape.areaHa, waterLHa: dose(), tankL: dose(), dosePerHa: dose()}),
);

export function scoutingAnswer(given: z.output<typeof scoutingCases>[number]) {
    const crops = starterCrops().map(crop => ({...crop, starterKey: crop.starterKey ?? null}));
    const crop = cropNamed(crops, given.crop) ?? refuse('sprays.leaflets.unknownCrop', '', {name: given.crop});
    const wanted = fold(given.pest).replace(/s$/, '');
    const target =
        starterTargets().find(one => one.cropId === crop.id && fold(one.name).includes(wanted)) ??
        refuse('scouting.errors.unknownTarget', '', {name: given.pest});
    const stages = crop.stages ?? [];
    const stage = stages.find(one => fold(one.name) === fold(given.stage))?.code ?? given.stage;
    if (stageRank(stages, stage) === null) {
        refuse('scouting.errors.unknownStage', 'stage');
    }
    const scouting = {targetId: target.id, forSeed: given.forSeed, pointsNeeded: 1};
    const seen = aimedAt(observation.parse({id: target.id, stage, scouting}), target, stages, null);
    const mean = meanOf(given.counts.map(atPoint => ({count: atPoint})));
    return {...given, mean, act: verdictOf({...seen, count: mean}) === 'act'};
}

export function tankAnswer(given: z.output<typeof tankCases>[number]) {
    const {fullTanks, lastTankL, perFullTank, inLastTank} = tanksFor(given);
    return {
        ...given,
        fullTanks,
        perFullTank: perFullTank(given.dosePerHa),
        lastTankL,
        inLastTank: inLastTank(given.dosePerHa),
    };
}
