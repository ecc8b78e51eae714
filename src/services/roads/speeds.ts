import {ROAD_SPEEDS_ID, RoadSpeeds} from '../../entities/RoadSpeeds';
import {type Speeds, STARTER_SPEEDS} from '../../rules/roads/kinds';
import {db, saveRecord} from '../database';

export async function roadSpeeds(): Promise<Speeds> {
    const {classKmh, unpavedKmh} = (await db.get(RoadSpeeds, ROAD_SPEEDS_ID)) ?? STARTER_SPEEDS;
    return {classKmh, unpavedKmh};
}

export const saveRoadSpeeds = (speeds: Speeds) => saveRecord(RoadSpeeds, {...speeds, id: ROAD_SPEEDS_ID});
