import {z} from 'zod';
import {percent} from '../../../src/entities/core/fields';
import {parse} from '../../../src/entities/core/parse';
import {seedRateOf} from '../../../src/rules/harvest/seed';
import {limeTHa} from '../../../src/rules/soil/doses';
import type {Inspector} from '../main';
import {scoutingAnswer, scoutingCases, tankAnswer, tankCases} from '../scouting';

const positive = z.number().positive();
const seedCase = z.looseObject({
    plantsHa: positive,
    rowSpacingM: positive,
    emergencePct: percent().positive().default(100),
    marginPct: percent().default(0),
    thousandSeedG: positive,
});
const limeCase = z.looseObject({cec: positive, baseSaturation: percent(), target: percent(), prnt: positive});

const cases = z.object({
    scouting: scoutingCases,
    tanks: tankCases,
    seeds: z.array(seedCase).default([]),
    lime: z.array(limeCase).default([]),
});

function seedAnswer(given: z.output<typeof seedCase>) {
    const sowing = {...given, rowSpacingCm: given.rowSpacingM * 100, seedMarginPct: given.marginPct};
    return {...given, ...seedRateOf(sowing, given.thousandSeedG)};
}

export const inspect: Inspector = file => {
    const {scouting, tanks, seeds, lime} = parse(cases, JSON.parse(new TextDecoder().decode(file.bytes)));
    return {
        scouting: scouting.map(scoutingAnswer),
        tanks: tanks.map(tankAnswer),
        seeds: seeds.map(seedAnswer),
        lime: lime.map(given => ({...given, tHa: limeTHa(given, given.target, given.prnt)})),
    };
};
