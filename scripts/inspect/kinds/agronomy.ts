import {z} from 'zod';
import {parse} from '../../../src/entities/core/parse';
import type {Inspector} from '../main';
import {scoutingAnswer, scoutingCases, tankAnswer, tankCases} from '../scouting';

const cases = z.object({scouting: scoutingCases, tanks: tankCases});

export const inspect: Inspector = file => {
    const {scouting, tanks} = parse(cases, JSON.parse(new TextDecoder().decode(file.bytes)));
    return {scouting: scouting.map(scoutingAnswer), tanks: tanks.map(tankAnswer)};
};
